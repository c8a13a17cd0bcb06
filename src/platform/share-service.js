import Share from 'react-native-share';
import { convertPathToUri } from './file-uri.js';

export const shareService = {
  shareFile: ({ path, mimeType }) =>
    Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    }),
};
