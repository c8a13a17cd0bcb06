// Synchronous accessors for the entries of a dictionary or of a stream's dictionary.
// They follow a reference once pdfFile.resolveObject or pdfFile.loadObjectGraph has loaded
// its target, and return undefined for a missing container, a missing entry or another type.
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFStream,
  PDFString,
} from '@cantoo/pdf-lib';
import { getBoundingRect } from '../geometry/rect.js';
import { decodeTextString } from './text-strings.js';

// Printable ASCII without the backslash. Such a string has no escape and no byte order mark.
const PLAIN_TEXT_PATTERN = /^[ -[\]-~]*$/;

const namesByText = new Map();
const textsByName = new Map();

/** PDFName.of without its regular expression on repeated calls. */
export function toPdfName(text) {
  let name = namesByText.get(text);
  if (!name) {
    // PDFName.of decodes uppercase escapes only.
    name = PDFName.of(text.replace(/#[\da-f]{2}/gi, hex => hex.toUpperCase()));
    namesByText.set(text, name);
  }
  return name;
}

/** PDFName.decodeText, computed once per name. */
function decodeName(name) {
  if (!textsByName.has(name)) {
    textsByName.set(name, name.decodeText());
  }
  return textsByName.get(name);
}

export function asDict(object) {
  if (object instanceof PDFDict) {
    return object;
  }
  return object instanceof PDFStream ? object.dict : undefined;
}

export const asNumber = object =>
  object instanceof PDFNumber ? object.asNumber() : undefined;

/** Returns the name without its slash. */
export const asName = object =>
  object instanceof PDFName ? decodeName(object) : undefined;

export const asBytes = object =>
  object instanceof PDFString || object instanceof PDFHexString
    ? object.asBytes()
    : undefined;

export function asText(object) {
  if (
    object instanceof PDFString &&
    PLAIN_TEXT_PATTERN.test(object.asString())
  ) {
    return object.asString();
  }
  const bytes = asBytes(object);
  return bytes && decodeTextString(bytes);
}

/** Returns the elements with loaded references followed. */
export const asArray = object =>
  object instanceof PDFArray
    ? object.asArray().map((element, index) => object.lookup(index))
    : undefined;

export function asNumbers(object) {
  const numbers = asArray(object)?.map(asNumber);
  return numbers?.includes(undefined) ? undefined : numbers;
}

/** Returns the entry as stored, which can be a reference. */
export const getRawEntry = (container, key) =>
  asDict(container)?.get(toPdfName(key));

export const getEntry = (container, key) =>
  asDict(container)?.lookup(toPdfName(key));

/** Returns [key, value] pairs with loaded references followed. */
export function getEntries(container) {
  const dict = asDict(container);
  return dict?.keys().map(key => [decodeName(key), dict.lookup(key)]) ?? [];
}

export const getDict = (container, key) => asDict(getEntry(container, key));

export const getNumber = (container, key) => asNumber(getEntry(container, key));

export const getName = (container, key) => asName(getEntry(container, key));

export const getText = (container, key) => asText(getEntry(container, key));

export const getArray = (container, key) => asArray(getEntry(container, key));

export const getNumbers = (container, key) =>
  asNumbers(getEntry(container, key));

export function getBoolean(container, key) {
  const entry = getEntry(container, key);
  return entry instanceof PDFBool ? entry.asBoolean() : undefined;
}

/** Returns [minX, minY, maxX, maxY] for either order of corners. */
export function getRect(container, key) {
  const numbers = getNumbers(container, key);
  return numbers?.length === 4
    ? getBoundingRect([numbers.slice(0, 2), numbers.slice(2)])
    : undefined;
}

/** Returns a shallow copy of `dict` with `changes` ({ key: literal }) applied; undefined removes a key. */
export function patchDict(dict, changes) {
  const copy = PDFDict.fromMapWithContext(dict.asMap(), dict.context);
  for (const [key, literal] of Object.entries(changes)) {
    if (literal === undefined) {
      copy.delete(toPdfName(key));
    } else {
      copy.set(toPdfName(key), dict.context.obj(literal));
    }
  }
  return copy;
}
