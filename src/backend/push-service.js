import { collection, limit, orderBy, query } from 'firebase/firestore';
import { subscribeAsUser, subscribePerSession } from './session.js';

// Bounds the banners that a device shows when it reconnects.
const MAX_NOTIFICATION_COUNT = 5;

function toMessage(notification) {
  const { title, body, checkSetId } = notification.data();
  return { id: notification.id, title, body, checkSetId };
}

/** Delivers the notifications that the server writes for `userId` after the first snapshot. */
function subscribeToNewNotifications(
  firebase,
  { userId, onListening, onMessage },
) {
  const notifications = collection(
    firebase.firestore,
    'users',
    userId,
    'notifications',
  );
  let seenIds = null;
  return subscribeAsUser(firebase, {
    userId,
    source: query(
      notifications,
      orderBy('createdAt', 'desc'),
      limit(MAX_NOTIFICATION_COUNT),
    ),
    onServerSnapshot(snapshot) {
      const messages = snapshot.docs.map(toMessage).reverse();
      seenIds ??= new Set(messages.map(message => message.id));
      onListening();
      for (const message of messages.filter(({ id }) => !seenIds.has(id))) {
        seenIds.add(message.id);
        onMessage(message);
      }
    },
  });
}

/** Returns the production PushService. It reaches a running app only; email reaches a closed one. */
export function createPushService(firebase) {
  const listeners = new Set();
  const emitMessage = message =>
    listeners.forEach(listener => listener(message));
  let registration;
  return {
    /** Resolves once messages are being received. From then on the service follows the signed-in user. */
    register() {
      registration ??= new Promise(resolve => {
        subscribePerSession(firebase, userId =>
          subscribeToNewNotifications(firebase, {
            userId,
            onListening: resolve,
            onMessage: emitMessage,
          }),
        );
      });
      return registration;
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
