import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { CodedError } from '../core/coded-error.js';
import { writePdfFile } from './file-writer.js';

// pdf-lib decrypts in memory and holds about three copies of the file.
const MAX_ENCRYPTED_BYTE_COUNT = 200_000_000;
// pdf-lib has no error class for "NEEDS PASSWORD" and "Password incorrect".
const PASSWORD_ERROR_PATTERN = /password/i;

async function loadDecryptedContext(bytes, password) {
  try {
    const { context } = await PDFDocument.load(bytes, {
      password,
      parseSpeed: ParseSpeeds.Slow,
      updateMetadata: false,
    });
    return context;
  } catch (error) {
    const code = PASSWORD_ERROR_PATTERN.test(error.message)
      ? 'PASSWORD_REQUIRED'
      : 'UNSUPPORTED_ENCRYPTION';
    throw new CodedError(code, error.message, { cause: error });
  }
}

/** Writes an unencrypted copy. Rejects with PASSWORD_REQUIRED, UNSUPPORTED_ENCRYPTION or ENCRYPTED_FILE_TOO_LARGE. */
export async function decryptPdfFile({ source, password, ...output }) {
  if (source.length > MAX_ENCRYPTED_BYTE_COUNT) {
    throw new CodedError(
      'ENCRYPTED_FILE_TOO_LARGE',
      `length ${source.length} exceeds ${MAX_ENCRYPTED_BYTE_COUNT}`,
    );
  }
  const bytes = await source.readBytes(0, source.length);
  const context = await loadDecryptedContext(bytes, password);
  await writePdfFile({
    pdfFile: {
      source,
      context,
      trailer: context.obj(context.trailerInfo),
      readObject: async ref => context.lookup(ref),
    },
    ...output,
  });
}
