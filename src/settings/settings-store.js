import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../core/task-queue.js';

const DEFAULT_SETTINGS = {
  units: { unit: 'ft-in', precision: 16 },
  toolStyles: {},
  notifications: { isPushEnabled: true, isEmailEnabled: true },
  hasUnsentNotificationChange: false,
};

/** One user's settings on this device. Only the notification toggles go to the server, which acts on them. */
export function createSettings({
  services: { keyValueStore, backend },
  userId,
  onSaveError,
}) {
  const storageKey = `users/${userId}/settings`;
  const store = createStore(() => DEFAULT_SETTINGS);
  const enqueueWrite = createTaskQueue();

  function saveSettings(patch) {
    store.setState(patch);
    return enqueueWrite(() =>
      keyValueStore.setItem(storageKey, store.getState()),
    ).catch(onSaveError);
  }

  // Stays pending while offline. After a failure, the next delivery from the server sends it again.
  async function uploadNotifications() {
    const { notifications } = store.getState();
    try {
      await backend.savePreferences(userId, { notifications });
    } catch (error) {
      console.warn(`savePreferences failed with code ${error.code}`);
      return;
    }
    if (store.getState().notifications === notifications) {
      await saveSettings({ hasUnsentNotificationChange: false });
    }
  }

  function receivePreferences(preferences) {
    if (store.getState().hasUnsentNotificationChange) {
      uploadNotifications();
    } else if (preferences.notifications) {
      saveSettings({ notifications: preferences.notifications });
    }
  }

  return {
    store,
    async loadSettings() {
      store.setState({ ...(await keyValueStore.getItem(storageKey)) });
    },
    subscribeToServer: () =>
      backend.subscribeToPreferences(userId, receivePreferences),
    setUnits: patch =>
      saveSettings({ units: { ...store.getState().units, ...patch } }),
    setToolStyle(toolId, patch) {
      const { toolStyles } = store.getState();
      return saveSettings({
        toolStyles: {
          ...toolStyles,
          [toolId]: { ...toolStyles[toolId], ...patch },
        },
      });
    },
    async setNotifications(patch) {
      await saveSettings({
        notifications: { ...store.getState().notifications, ...patch },
        hasUnsentNotificationChange: true,
      });
      uploadNotifications();
    },
  };
}
