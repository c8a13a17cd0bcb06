import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { CodedError } from '../core/coded-error.js';
import { fileSystem } from './file-system.js';
import { convertUriToPath } from './file-uri.js';
import { removeTemporaryCopy } from './temporary-copy.js';

// Full quality and no resizing keep the bytes and the alpha channel; 'compatible' converts HEIC on iOS.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 1,
  assetRepresentationMode: 'compatible',
};
const ERROR_CODES = {
  camera_unavailable: 'CAMERA_UNAVAILABLE',
  permission: 'PERMISSION_DENIED',
  others: 'PICKER_FAILED',
};

export const imagePicker = {
  async pickImage({ source }) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } =
      await launchPicker(PICKER_OPTIONS);
    if (didCancel) return null;
    if (errorCode) {
      throw new CodedError(
        ERROR_CODES[errorCode],
        `source ${source} failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    const imagePath = convertUriToPath(assets[0].uri);
    const bytes = await fileSystem.readFile(imagePath);
    await removeTemporaryCopy(imagePath);
    return bytes;
  },
};
