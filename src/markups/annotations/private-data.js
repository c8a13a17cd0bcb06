// The /Storypole dictionary, which holds what standard keys cannot. The schema drives both
// directions: a value of the wrong type reads as absent, and keys outside the schema are kept.
import { PDFBool, PDFName, PDFRef } from '@cantoo/pdf-lib';
import {
  asArray,
  asDict,
  asNumber,
  asNumbers,
  asText,
  getDict,
  getEntry,
  getRawEntry,
  getText,
  patchDict,
} from '../../pdf/pdf-objects.js';
import { encodeText } from './entry-values.js';

const PRIVATE_KEY_TEXT = 'Storypole';
const FORMAT_VERSION = 1;

export const PRIVATE_KEY = PDFName.of(PRIVATE_KEY_TEXT);

// A type is { decode(object), encode(value, previousObject, context) }.
const createScalarType = (decode, encode = value => value) => ({
  decode,
  encode,
});

const NUMBER = createScalarType(asNumber);
const TEXT = createScalarType(asText, encodeText);
const BOOLEAN = createScalarType(
  object => (object === PDFBool.True ? true : undefined),
  value => value || undefined,
);
const createNumbersType = length =>
  createScalarType(object => {
    const numbers = asNumbers(object);
    return numbers?.length === length ? numbers : undefined;
  });
const POINT = createNumbersType(2);
const RECT = createNumbersType(4);
const REFERENCE = createScalarType(object =>
  object instanceof PDFRef ? object : undefined,
);

function findPreviousElement(previousArray, value, index) {
  const elements = asArray(previousArray) ?? [];
  return value.id
    ? elements.find(element => getText(element, 'id') === value.id)
    : elements[index];
}

const createArrayType = elementType => ({
  decode: object =>
    asArray(object)
      ?.map(elementType.decode)
      .filter(value => value !== undefined),
  encode: (values, previous, context) =>
    values.map((value, index) =>
      elementType.encode(
        value,
        findPreviousElement(previous, value, index),
        context,
      ),
    ),
});

function createDictType(typesByKey) {
  const keys = Object.keys(typesByKey);
  return {
    decode(object) {
      if (!asDict(object)) return undefined;
      const values = {};
      keys.forEach(key => {
        const type = typesByKey[key];
        const entry = getRawEntry(object, key);
        const value =
          entry &&
          type.decode(type === REFERENCE ? entry : getEntry(object, key));
        if (value !== undefined) values[key] = value;
      });
      return values;
    },
    encode(values, previous, context) {
      const changes = {};
      keys.forEach(key => {
        const value = values[key] ?? null;
        changes[key] =
          value === null
            ? undefined
            : typesByKey[key].encode(value, getEntry(previous, key), context);
      });
      return patchDict(asDict(previous) ?? context.obj({}), changes);
    },
  };
}

const SCALE = createDictType({
  source: TEXT,
  mmPerPoint: NUMBER,
  ratio: NUMBER,
  unit: TEXT,
  noteRatio: NUMBER,
  dimensionCount: NUMBER,
  calibrationPoints: createArrayType(POINT),
  knownLengthMm: NUMBER,
});

// docs/pdf-format.md describes each key.
const SCHEMA = createDictType({
  version: NUMBER,
  // Catalog
  nextDNumber: NUMBER,
  fontRefs: createDictType({ regular: REFERENCE, bold: REFERENCE }),
  // Page
  dNumbers: createArrayType(createDictType({ id: TEXT, dNumber: NUMBER })),
  // Viewport
  regionId: TEXT,
  scale: SCALE,
  // Any annotation
  id: TEXT,
  name: TEXT,
  kind: TEXT,
  authorId: TEXT,
  authorInitials: TEXT,
  createdAt: NUMBER,
  updatedAt: NUMBER,
  isFromDesktop: BOOLEAN,
  appearanceSourceId: TEXT,
  units: TEXT,
  position: createDictType({ point: POINT, rect: RECT }),
  // Dimension
  dNumber: NUMBER,
  previousDNumber: NUMBER,
  projection: createDictType({ axis: POINT, endOffset: NUMBER }),
  labelPosition: createDictType({ offset: POINT, isPinned: BOOLEAN }),
  legs: createArrayType(
    createDictType({ trim: NUMBER, tags: createArrayType(TEXT) }),
  ),
  readings: createArrayType(
    createDictType({
      id: TEXT,
      label: TEXT,
      lengthMm: NUMBER,
      source: TEXT,
      createdAt: NUMBER,
      updatedAt: NUMBER,
      printedText: createDictType({
        bounds: RECT,
        centerline: createArrayType(POINT),
        witnessPoints: createArrayType(POINT),
      }),
    }),
  ),
  governingReadingId: TEXT,
  caption: createDictType({ text: TEXT, unit: TEXT }),
  // Dimension and area
  isOverPhoto: BOOLEAN,
  // Text and callout
  anchor: TEXT,
  hasAutomaticWidth: BOOLEAN,
  // Stamp and photo
  rotation: NUMBER,
  stampId: TEXT,
  byline: TEXT,
  image: createDictType({
    id: TEXT,
    width: NUMBER,
    height: NUMBER,
    orientation: NUMBER,
    hasAlpha: BOOLEAN,
  }),
  imageRefs: createDictType({ xObject: REFERENCE, file: REFERENCE }),
});

/** Returns the private values of a catalog, page, viewport or annotation, or {} if it has none. */
export const readPrivateData = dict =>
  SCHEMA.decode(getDict(dict, PRIVATE_KEY_TEXT)) ?? {};

/** Like `readPrivateData`, for a dictionary whose references are not loaded yet. */
export async function loadPrivateData(pdfFile, dict) {
  await pdfFile.loadObjectGraph(getRawEntry(dict, PRIVATE_KEY_TEXT), {
    skipKeys: ['DescendantFonts', 'ToUnicode'],
  });
  return readPrivateData(dict);
}

/** Returns the entry that replaces the known private values of `dict` by `values`. A higher version is kept. */
export function writePrivateData(dict, values) {
  const previous = getDict(dict, PRIVATE_KEY_TEXT);
  const version = Math.max(
    NUMBER.decode(getEntry(previous, 'version')) ?? 0,
    FORMAT_VERSION,
  );
  return {
    [PRIVATE_KEY_TEXT]: SCHEMA.encode(
      { ...values, version },
      previous,
      dict.context,
    ),
  };
}
