import {
  collection,
  limit as limitTo,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import * as rest from 'firebase/firestore/lite';
import { createInboxKey } from '../../functions/shared/routing.js';
import { CodedError } from '../core/coded-error.js';
import { applyRequestTimeout } from './request-timeout.js';
import {
  callFunctionAsUser,
  listDocumentData,
  runAsUser,
  subscribeAsUser,
} from './session.js';

export function createCheckSetApi(firebase) {
  const checkSets = collection(firebase.firestore, 'checkSets');

  const createDetailSubscriber =
    (collectionName, order) => (userId, checkSetId, onChange, onError) =>
      subscribeAsUser(firebase, {
        userId,
        source: query(collection(checkSets, checkSetId, collectionName), order),
        onServerSnapshot: snapshot => onChange(listDocumentData(snapshot)),
        onError,
      });

  return {
    createCheckSet: (userId, creation) =>
      callFunctionAsUser(firebase, userId, 'createCheckSet', creation),

    routeCheckSet: (userId, command) =>
      callFunctionAsUser(firebase, userId, 'routeCheckSet', command),

    async getCheckSet(userId, checkSetId) {
      const checkSetRef = rest.doc(
        firebase.restFirestore,
        'checkSets',
        checkSetId,
      );
      try {
        const snapshot = await runAsUser(firebase, userId, () =>
          applyRequestTimeout(rest.getDoc(checkSetRef)),
        );
        return snapshot.data();
      } catch (error) {
        // The rules deny a missing check set and another route's alike.
        throw error.code === 'PERMISSION_DENIED'
          ? new CodedError(
              'CHECK_SET_NOT_FOUND',
              `checkSetId ${checkSetId} is not readable`,
            )
          : error;
      }
    },

    /** Delivers the `limit` most recently updated check sets of one inbox `group`. */
    subscribeToCheckSets: (userId, { group, limit }, onChange, onError) =>
      subscribeAsUser(firebase, {
        userId,
        source: query(
          checkSets,
          where('inboxKeys', 'array-contains', createInboxKey(userId, group)),
          orderBy('updatedAt', 'desc'),
          limitTo(limit + 1),
        ),
        onServerSnapshot: snapshot =>
          onChange({
            checkSets: listDocumentData(snapshot).slice(0, limit),
            hasMore: snapshot.size > limit,
          }),
        onError,
      }),

    subscribeToWorkOrders: createDetailSubscriber(
      'workOrders',
      orderBy('index'),
    ),

    subscribeToRouteEvents: createDetailSubscriber(
      'routeEvents',
      orderBy('revisionNumber', 'desc'),
    ),
  };
}
