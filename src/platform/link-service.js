import { Linking } from 'react-native';
import { fileSystem } from './file-system.js';
import { convertUriToPath, isFileUri } from './file-uri.js';
import { createIncomingFile } from './incoming-file.js';

/** Holds values until there is a listener, since a URL can launch the app or arrive before sign-in. */
function createBufferedChannel() {
  const listeners = new Set();
  const bufferedValues = [];
  return {
    publishValue(value) {
      if (listeners.size === 0) bufferedValues.push(value);
      listeners.forEach(listener => listener(value));
    },
    addListener(listener) {
      listeners.add(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

// MainActivity appends the file's name and size to its content URI as a JSON fragment.
function parseContentUrl(url) {
  const [uri, fragment] = url.split('#');
  const { name, size } = JSON.parse(decodeURIComponent(fragment));
  return { uri, name, size };
}

export function createLinkService() {
  const fileChannel = createBufferedChannel();
  const linkChannel = createBufferedChannel();

  async function dispatchUrl(url) {
    if (isFileUri(url)) {
      // An unreadable file is still delivered, so that its import reports the failure.
      const size = await fileSystem
        .getFileSize(convertUriToPath(url))
        .catch(() => null);
      fileChannel.publishValue(createIncomingFile({ uri: url, size }));
    } else if (url.startsWith('content://')) {
      fileChannel.publishValue(createIncomingFile(parseContentUrl(url)));
    } else {
      linkChannel.publishValue(url);
    }
  }

  Linking.getInitialURL().then(url => url && dispatchUrl(url));
  Linking.addEventListener('url', ({ url }) => dispatchUrl(url));
  return {
    subscribeToFiles: fileChannel.addListener,
    subscribeToLinks: linkChannel.addListener,
  };
}
