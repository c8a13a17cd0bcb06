/**
 * Returns a PushService that records its sends in `sentMessages` and fires one on `sendMessage`.
 * With a `source` PushService it also sends each message of that service.
 */
export function createFakePushService({ source } = {}) {
  const sentMessages = [];
  let listeners = [];
  let isRegistered = false;
  let isUnreachable = false;

  function sendMessage(message) {
    if (isUnreachable) {
      console.warn(
        `push message ${message.id} failed: PushService is unreachable`,
      );
      return;
    }
    sentMessages.push(message);
    if (isRegistered) {
      listeners.forEach(listener => listener(message));
    }
  }

  source?.onMessage(sendMessage);
  return {
    async register() {
      isRegistered = true;
      await source?.register();
    },
    onMessage(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
    sentMessages,
    sendMessage,
    setUnreachable(value) {
      isUnreachable = value;
    },
  };
}
