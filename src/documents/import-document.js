import { CodedError } from '../core/coded-error.js';
import { throwIfAborted } from '../core/time-slicer.js';
import { createFileSource } from '../pdf/byte-source.js';
import { checkFileMarkers, checkObjectOffsets } from '../pdf/file-check.js';
import { openPdfSource } from '../pdf/pdf-file.js';
import { rewritePdfFile } from '../pdf/rewrite-file.js';
import { summarizeDocument } from './document-summary.js';
import { createProgressStages } from './progress.js';
import { toStorageError } from './storage-errors.js';
import {
  applyUpdate,
  EMPTY_UPDATE,
  ORIGINAL_FILE_NAME,
} from './working-copy.js';

const MAX_FILE_BYTE_COUNT = 1024 ** 3;
const DEFAULT_TITLE = 'Untitled drawing';

function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new CodedError(
      'FILE_TOO_LARGE',
      `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`,
    );
  }
}

const getTitle = fileName =>
  fileName?.replace(/\.pdf$/i, '').trim() || DEFAULT_TITLE;

/** Copies `file` to `path` and returns a byte source of the copy. */
async function copyOriginal({ fileSystem, file, path }) {
  await file.copyToPath(path);
  const length = await fileSystem.getFileSize(path);
  assertFileSize(length);
  if (length < file.size) {
    throw new Error(`copied ${length} bytes of size ${file.size}`);
  }
  const source = createFileSource({ fileSystem, path, length });
  await checkFileMarkers(source);
  return source;
}

/** Tells whether the original is encrypted or has a broken cross-reference, and so cannot be the base. */
async function needsRewrite({ source, onProgress, signal }) {
  try {
    const pdfFile = await openPdfSource(source);
    await checkObjectOffsets({ pdfFile, onProgress, signal });
    return false;
  } catch (error) {
    if (error.code === 'PDF_MALFORMED' || error.code === 'PDF_ENCRYPTED') {
      return true;
    }
    throw error;
  }
}

async function writeDocumentFiles(storage, id, options) {
  const { file, requestPassword, onProgress, signal } = options;
  const { services, paths, workingCopies } = storage;
  const { fileSystem } = services;
  const getStageReporter = createProgressStages(onProgress);

  const originalPath = paths.getRelativePath(id, ORIGINAL_FILE_NAME);
  const source = await copyOriginal({
    fileSystem,
    file,
    path: paths.resolvePath(originalPath),
  });
  const original = await workingCopies.describeBase(originalPath);
  getStageReporter(0, 0.2)(1);

  let base = original;
  if (
    await needsRewrite({
      source,
      onProgress: getStageReporter(0.2, 0.4),
      signal,
    })
  ) {
    const basePath = paths.getRelativePath(id, 'base-0.pdf');
    await rewritePdfFile({
      source,
      fileSystem,
      path: paths.resolvePath(basePath),
      requestPassword: ({ isRetry }) =>
        requestPassword?.({ fileName: file.name, isRetry }),
      onProgress: getStageReporter(0.4, 0.8),
      signal,
    });
    base = await workingCopies.describeBase(basePath);
  }

  const fields = await writeFirstVersion(storage, {
    id,
    original,
    base,
    updateBytes: EMPTY_UPDATE,
    onProgress: getStageReporter(0.8, 0.9),
    signal,
  });
  throwIfAborted(signal);
  getStageReporter(0.9, 1)(1);
  return { ...fields, title: getTitle(file.name) };
}

/** Checks a new document's pages, writes its first working copy and returns its record's fields. */
export async function writeFirstVersion(
  { workingCopies },
  { id, original, base, updateBytes, onProgress, signal },
) {
  const basePdfFile = await workingCopies.openBase(base);
  const pdfFile = await applyUpdate(basePdfFile, updateBytes);
  return {
    ...(await summarizeDocument({ basePdfFile, pdfFile, onProgress, signal })),
    ...(await workingCopies.writeVersion({
      id,
      base,
      updateBytes,
      generation: 0,
    })),
    previousVersion: null,
    originalPath: original.basePath,
    originalHash: original.baseHash,
    originalByteCount: original.baseLength,
  };
}

/** Copies `file` into the library and returns its record. docs/storage.md lists the error codes. */
export async function importDocument(storage, options) {
  try {
    assertFileSize(options.file.size);
    return await storage.records.createRecord(id =>
      writeDocumentFiles(storage, id, options),
    );
  } catch (error) {
    throw error.code === 'PDF_MALFORMED'
      ? new CodedError('FILE_DAMAGED', error.message, { cause: error })
      : toStorageError(error);
  }
}
