import { randomUUID } from 'node:crypto';
import { waitForValue } from './test-devices.js';

/** Describes a revision file of `uploader`. Routing never reads a file's bytes. */
export function describeFile(checkSet, uploader, hash = 'a'.repeat(64)) {
  return {
    key: `${checkSet.id}/${uploader.user.id}/${hash}`,
    hash,
    byteCount: 1,
  };
}

/** `route` holds clients, or other objects with a `user`. */
export function createTestCheckSet(owner, route, fields) {
  return owner.backend.createCheckSet(owner.user.id, {
    checkSetId: randomUUID(),
    documentId: randomUUID(),
    title: 'Reception desk',
    sheetCount: 3,
    route: route.map(client => client.user.id),
    workOrders: [
      { number: 'WO-4417', title: 'Break room bases' },
      { number: 'WO-4418', title: 'Break room uppers' },
    ],
    ...fields,
  });
}

/** Posts `action` on the revision that `checkSet` holds. Returns `{ routeEvent, checkSet }`. */
export function postAction(actor, checkSet, action, fields) {
  return actor.backend.routeCheckSet(actor.user.id, {
    checkSetId: checkSet.id,
    actionId: randomUUID(),
    action,
    note: '',
    baseRevisionNumber: checkSet.revisionNumber,
    revision: checkSet.revision ?? {
      base: describeFile(checkSet, actor),
      update: null,
    },
    ...fields,
  });
}

/** Creates a check set that `route[0]` owns and sends it to `route[1]`. */
export async function createSentCheckSet(route, { note = '', ...fields } = {}) {
  const openCheckSet = await createTestCheckSet(route[0], route, fields);
  const { checkSet } = await postAction(route[0], openCheckSet, 'sent', {
    note,
  });
  return checkSet;
}

export function readRouteEvents({ backend, user }, checkSet) {
  return waitForValue((...callbacks) =>
    backend.subscribeToRouteEvents(user.id, checkSet.id, ...callbacks),
  );
}

export function readWorkOrders({ backend, user }, checkSet) {
  return waitForValue((...callbacks) =>
    backend.subscribeToWorkOrders(user.id, checkSet.id, ...callbacks),
  );
}
