import { addDays } from 'date-fns/addDays';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
} from 'firebase/firestore';
import { listDocumentData, runAsUser, subscribeAsUser } from './session.js';

const HANDOFF_LIFETIME_DAYS = 30;
const MAX_HANDOFF_COUNT = 50;

const omitExpiry = ({ expiresAt, ...handoff }) => handoff;

/** A user has one handoff record per device and check set. Writes stay pending while offline. */
export function createHandoffApi(firebase) {
  const getHandoffs = userId =>
    collection(firebase.firestore, 'users', userId, 'handoffs');
  const getHandoffRef = (userId, { deviceId, checkSetId }) =>
    doc(getHandoffs(userId), `${deviceId}_${checkSetId}`);
  return {
    saveHandoff(userId, handoff) {
      const updatedAt = Date.now();
      const expiresAt = addDays(updatedAt, HANDOFF_LIFETIME_DAYS);
      return runAsUser(firebase, userId, () =>
        setDoc(getHandoffRef(userId, handoff), {
          ...handoff,
          updatedAt,
          expiresAt,
        }),
      );
    },

    deleteHandoff: (userId, handoff) =>
      runAsUser(firebase, userId, () =>
        deleteDoc(getHandoffRef(userId, handoff)),
      ),

    subscribeToHandoffs: (userId, onChange, onError) =>
      subscribeAsUser(firebase, {
        userId,
        source: query(
          getHandoffs(userId),
          orderBy('updatedAt', 'desc'),
          limit(MAX_HANDOFF_COUNT),
        ),
        onServerSnapshot: snapshot =>
          onChange(listDocumentData(snapshot).map(omitExpiry)),
        onError,
      }),
  };
}
