import { errorCodes, pick, types } from '@react-native-documents/picker';
import { createIncomingFile } from './incoming-file.js';

export const filePicker = {
  async pickPdfFiles() {
    try {
      const results = await pick({
        mode: 'import',
        type: [types.pdf],
        allowMultiSelection: true,
      });
      return results.map(createIncomingFile);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
