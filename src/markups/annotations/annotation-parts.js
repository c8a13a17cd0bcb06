// A part describes one annotation of a new or edited markup:
// { source?, entries, privateData, displayList?, rect? }, where `source` is the loaded annotation
// whose other keys are kept.
import { transformPoint } from '../../geometry/matrix.js';
import { transformRect } from '../../geometry/rect.js';
import {
  asNumbers,
  getArray,
  getDict,
  getNumbers,
  getRawEntry,
  patchDict,
} from '../../pdf/pdf-objects.js';
import { isSameScale } from '../../scale/scale.js';
import {
  getAppearanceMatrix,
  matchesAppearance,
} from '../desktop-appearance.js';
import { getDisplayListBounds } from '../display-list.js';
import { KINDS } from '../kind-registry.js';
import { getUnitsKey } from '../markup-cache.js';
import {
  decodePoints,
  encodeContents,
  encodeRectDifferences,
  encodeText,
  readContents,
} from './entry-values.js';
import { readMeasure } from './measure.js';
import { getSourceGroup } from './read-page.js';
import { readCurves } from './vertex-entries.js';

const POINT_ARRAY_KEYS = ['L', 'Vertices', 'CL', 'QuadPoints'];

/** Returns the entries that move a loaded annotation by `matrix`. Its appearance follows its /Rect. */
function transformEntries({ dict, rect }, matrix) {
  const transformNumbers = numbers =>
    decodePoints(numbers).flatMap(point => transformPoint(matrix, point));
  const entries = { Rect: transformRect(matrix, rect) };
  for (const key of POINT_ARRAY_KEYS.filter(candidate =>
    getNumbers(dict, candidate),
  )) {
    entries[key] = transformNumbers(getNumbers(dict, key));
  }
  entries.InkList = getArray(dict, 'InkList')?.map(stroke =>
    transformNumbers(asNumbers(stroke)),
  );
  const curves = readCurves(dict).flatMap(([vertexIndex, ...numbers]) => [
    vertexIndex,
    ...transformNumbers(numbers),
  ]);
  return curves.length > 0 ? { ...entries, Curves: curves } : entries;
}

/** Returns the parts that show `markup` with the appearance streams of `appearanceSource`. */
function createMovedParts(markup, appearanceSource) {
  const matrix = getAppearanceMatrix(
    markup,
    appearanceSource.markup.appearance,
  );
  const { dNumber, previousDNumber } = markup;
  return getSourceGroup(appearanceSource).map(source => ({
    source,
    entries: transformEntries(source, matrix),
    privateData: {
      ...source.privateData,
      appearanceSourceId: appearanceSource.markup.appearance.sourceId,
      ...(markup.kind === 'dimension' && { dNumber, previousDNumber }),
    },
  }));
}

/** Returns the stored markup whose appearance streams depict `markup`: itself, or one that shares its `sourceId`. */
const findAppearanceSource = (markup, { sources, appearanceSources }) =>
  [
    sources.get(markup.id),
    appearanceSources.get(markup.appearance?.sourceId),
  ].find(source => matchesAppearance(markup, source?.markup.appearance));

/** Returns the annotation dictionaries that draw the desktop appearance of `markup` at its current position. */
export function listAppearanceDicts(markup, sourceMaps) {
  const appearanceSource = findAppearanceSource(markup, sourceMaps);
  if (!appearanceSource) return [];
  return markup.geometry === appearanceSource.markup.geometry
    ? getSourceGroup(appearanceSource).map(({ dict }) => dict)
    : createMovedParts(markup, appearanceSource).map(({ source, entries }) =>
        patchDict(source.dict, entries),
      );
}

/** A desktop measurement keeps the /Measure, and with it the units, that its author chose. */
const hasOwnMeasure = ({ isFromDesktop, scale }, source, page) =>
  isFromDesktop &&
  isSameScale(readMeasure(getDict(source?.dict, 'Measure'), page), scale);

function createDrawnParts(markup, sourceGroup, context) {
  const kind = KINDS[markup.kind];
  const text = kind.getText(markup, context.units);
  return [kind.writeAnnotation(markup, context)].flat().map((part, index) => {
    const source = sourceGroup[index];
    const displayList =
      part.displayList ?? kind.buildDisplayList(markup, context);
    const rect =
      part.rect ??
      getDisplayListBounds(displayList, [
        ...markup.geometry.points,
        ...decodePoints(part.innerRect),
      ]);
    const entries = {
      Subj: getRawEntry(source?.dict, 'Subj') ?? encodeText(kind.label),
      Contents: encodeContents(text),
      // Desktop programs prefer the rich text to /Contents.
      ...(readContents(source?.dict) !== text && { RC: undefined }),
      Rect: rect,
      RD: part.innerRect && encodeRectDifferences(rect, part.innerRect),
      ...part.entries,
    };
    if (entries.Measure && hasOwnMeasure(markup, source, context.page)) {
      delete entries.Measure;
    }
    const privateData = {
      ...part.privateData,
      kind: markup.kind,
      units: kind.getValueText && getUnitsKey(context.units),
      position: { point: markup.geometry.points[0], rect },
    };
    return { source, entries, privateData, displayList, rect };
  });
}

function addDefaultAppearance(part, markup) {
  const displayList = KINDS.desktop.buildDisplayList(markup);
  const rect = getDisplayListBounds(displayList, markup.geometry.points);
  return {
    ...part,
    displayList,
    rect,
    entries: { ...part.entries, Rect: rect },
  };
}

export function createParts(markup, options) {
  const { sources, page, units, isAppearanceRequired } = options;
  const appearanceSource = findAppearanceSource(markup, options);
  if (appearanceSource) {
    const parts = createMovedParts(markup, appearanceSource);
    return isAppearanceRequired && markup.hasAppearanceStream === false
      ? parts.map(part => addDefaultAppearance(part, markup))
      : parts;
  }
  return createDrawnParts(markup, getSourceGroup(sources.get(markup.id)), {
    page,
    units,
  });
}
