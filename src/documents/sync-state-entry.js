// A check set's merge state is stored in the update's trailer. So it is saved atomically with
// the marks, and an export, which writes a new trailer, leaves it out.
import { PDFHexString } from '@cantoo/pdf-lib';
import { getText } from '../pdf/pdf-objects.js';

const TRAILER_KEY = 'StorypoleSync';

export const readSyncState = pdfFile =>
  JSON.parse(getText(pdfFile.trailer, TRAILER_KEY) ?? 'null');

export const buildSyncStateEntries = syncState =>
  syncState && {
    [TRAILER_KEY]: PDFHexString.fromText(JSON.stringify(syncState)),
  };
