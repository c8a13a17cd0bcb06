import { browserFileSystem } from './file-system.js';
import { createIncomingFile } from './pickers.js';

function subscribeToWindow(listenersByEventName) {
  const controller = new AbortController();
  for (const [eventName, listener] of Object.entries(listenersByEventName)) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

/** Sharing downloads the file. */
export const browserShareService = {
  async shareFile({ path }) {
    const href = await browserFileSystem.getFileUri(path);
    Object.assign(document.createElement('a'), {
      href,
      download: path.split('/').pop(),
    }).click();
  },
};

/** A file dropped on the window stands in for the share sheet, and the URL fragment for a deep link. */
export const browserLinkService = {
  subscribeToFiles: onFile =>
    subscribeToWindow({
      dragover: event => event.preventDefault(),
      drop(event) {
        event.preventDefault();
        for (const file of event.dataTransfer.files)
          onFile(createIncomingFile(file));
      },
    }),
  subscribeToLinks: onLink =>
    subscribeToWindow({ hashchange: () => onLink(location.hash.slice(1)) }),
};

export const browserNetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe: onChange =>
    subscribeToWindow({
      online: () => onChange(true),
      offline: () => onChange(false),
    }),
};

export const browserDeviceInfo = { getDeviceName: async () => 'iPad' };
