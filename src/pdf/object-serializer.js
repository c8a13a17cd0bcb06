import { PDFArray, PDFDict, PDFRef, PDFStream } from '@cantoo/pdf-lib';
import { encodeLatin1 } from './bytes.js';
import { patchDict } from './pdf-objects.js';

export const STREAM_FOOTER = encodeLatin1('\nendstream\nendobj\n');

/** Returns the PDF syntax of a direct object. `formatRef` can renumber references. */
export function formatObject(object, formatRef = String) {
  if (object instanceof PDFRef) {
    return formatRef(object);
  }
  if (object instanceof PDFArray) {
    const elements = object.asArray();
    return `[${elements.map(item => formatObject(item, formatRef)).join(' ')}]`;
  }
  if (object instanceof PDFDict) {
    let text = '<<';
    object.asMap().forEach((value, name) => {
      text += `${name.asString()} ${formatObject(value, formatRef)} `;
    });
    return `${text}>>`;
  }
  return object?.toString() ?? 'null';
}

const formatHeader = ({ objectNumber, generationNumber }) =>
  `${objectNumber} ${generationNumber} obj\n`;

/** Returns the bytes that precede the `byteCount` data bytes of a stream. */
export function serializeStreamHeader({ ref, dict, byteCount, formatRef }) {
  const text = formatObject(patchDict(dict, { Length: byteCount }), formatRef);
  return encodeLatin1(`${formatHeader(ref)}${text}\nstream\n`);
}

/** Returns the byte chunks of an indirect object that is wholly in memory. */
export function serializeIndirectObject({ ref, object, formatRef }) {
  if (!(object instanceof PDFStream)) {
    const text = formatObject(object, formatRef);
    return [encodeLatin1(`${formatHeader(ref)}${text}\nendobj\n`)];
  }
  // pdf-lib's compressing streams add their /Filter here.
  object.updateDict();
  const data = object.getContents();
  const { dict } = object;
  return [
    serializeStreamHeader({ ref, dict, byteCount: data.length, formatRef }),
    data,
    STREAM_FOOTER,
  ];
}
