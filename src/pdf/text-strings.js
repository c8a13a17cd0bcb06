import { pdfDocEncodingDecode } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';
import { createDataView } from './bytes.js';

// pdf-lib spreads its input into a call, which overflows the stack for a long string.
const CHUNK_BYTE_COUNT = 4096;

function decodeUtf16(bytes, isLittleEndian) {
  const view = createDataView(bytes);
  let text = '';
  for (let offset = 2; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text;
}

/** Decodes a PDF text string: UTF-16 or UTF-8 after a byte order mark, and otherwise PDFDocEncoding. */
export function decodeTextString(bytes) {
  const byteOrderMark = (bytes[0] << 8) | bytes[1];
  if (byteOrderMark === 0xfeff || byteOrderMark === 0xfffe) {
    return decodeUtf16(bytes, byteOrderMark === 0xfffe);
  }
  if (byteOrderMark === 0xefbb && bytes[2] === 0xbf) {
    return strFromU8(bytes.subarray(3));
  }
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    text += pdfDocEncodingDecode(
      bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    );
  }
  return text;
}
