import { writeBlob } from './file-system.js';

function pickFiles({ accept, multiple }) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    const finishPicking = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
}

export function createIncomingFile(file) {
  return {
    name: file.name,
    size: file.size,
    copyToPath: async destinationPath =>
      writeBlob(destinationPath, new Blob([await file.arrayBuffer()])),
  };
}

export const browserFilePicker = {
  async pickPdfFiles() {
    const files = await pickFiles({
      accept: 'application/pdf',
      multiple: true,
    });
    return files.map(createIncomingFile);
  },
};

export const browserImagePicker = {
  async pickImage() {
    const [file] = await pickFiles({ accept: 'image/*', multiple: false });
    return file ? new Uint8Array(await file.arrayBuffer()) : null;
  },
};
