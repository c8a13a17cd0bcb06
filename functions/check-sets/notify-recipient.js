import {
  synchronizeEmployee,
  readDirectoryEntry,
} from '../accounts/directory.js';
import { firestore } from '../admin.js';
import { renderRouteEmail } from '../mail/route-email.js';
import { sendEmail } from '../mail/send-email.js';
import { getCheckSetRef } from './check-set-document.js';

const NOTIFICATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const PREDICATE_BY_ACTION = {
  sent: 'sent you a check set',
  returned: 'returned a check set to you',
  completed: 'completed your check set',
};

async function readNotificationToggles(userId) {
  const preferences = await firestore
    .doc(`users/${userId}/settings/preferences`)
    .get();
  return {
    isPushEnabled: true,
    isEmailEnabled: true,
    ...preferences.get('notifications'),
  };
}

function sendPushNotification({ recipient, routeEvent, checkSet, summary }) {
  return firestore
    .doc(`users/${recipient.id}/notifications/${routeEvent.id}`)
    .set({
      title: checkSet.title,
      body: summary,
      checkSetId: checkSet.id,
      createdAt: Date.now(),
      expiresAt: new Date(routeEvent.at + NOTIFICATION_LIFETIME_MS),
    });
}

async function sendEmailNotification(notification) {
  const { recipient, actor, routeEvent, checkSet, summary } = notification;
  const workOrders = await getCheckSetRef(checkSet.id)
    .collection('workOrders')
    .orderBy('index')
    .get();
  const message = renderRouteEmail({
    summary,
    checkSet,
    note: routeEvent.note,
    workOrders: workOrders.docs.map(workOrder => workOrder.data()),
  });
  await sendEmail(recipient.email, {
    ...message,
    replyTo: { name: actor.displayName, address: actor.email },
  });
}

/** Notifies the next person, or the owner on completion. A failed channel is logged and does not affect the other. */
export async function notifyRecipient(routeEvent, logger) {
  const checkSet = (await getCheckSetRef(routeEvent.checkSetId).get()).data();
  const recipientId = routeEvent.recipientId ?? checkSet.ownerId;
  const [employee, actor, toggles] = await Promise.all([
    synchronizeEmployee(recipientId),
    readDirectoryEntry(routeEvent.actorId),
    readNotificationToggles(recipientId),
  ]);
  if (!employee || recipientId === actor.id) {
    return;
  }
  const notification = {
    recipient: employee.entry,
    actor,
    routeEvent,
    checkSet,
    summary: `${actor.displayName} ${PREDICATE_BY_ACTION[routeEvent.action]}`,
  };
  const createFailureLogger = channel => error =>
    logger.error(`${channel} failed for route event ${routeEvent.id}`, error);
  if (toggles.isPushEnabled) {
    await sendPushNotification(notification).catch(createFailureLogger('push'));
  }
  if (toggles.isEmailEnabled) {
    await sendEmailNotification(notification).catch(
      createFailureLogger('email'),
    );
  }
}
