// A page's /VP array: our sheet scale and scale regions, and the viewports of other programs.
import {
  getRectArea,
  getRectHeight,
  getRectUnion,
  getRectWidth,
  transformRect,
} from '../../geometry/rect.js';
import {
  asArray,
  asDict,
  getDict,
  getRawEntry,
  getRect,
  patchDict,
} from '../../pdf/pdf-objects.js';
import { formatScale } from '../../scale/scale.js';
import { createTranslation } from '../frames.js';
import { encodeText } from './entry-values.js';
import { readMeasure, readScale, writeMeasure } from './measure.js';
import { readPrivateData, writePrivateData } from './private-data.js';

const FULL_SIZE_TOLERANCE = 0.001;
const MIN_WHOLE_SHEET_FRACTION = 0.99;
const PAPER_UNIT_LABELS = ['in', 'mm'];

const isFullSize = scale => Math.abs(scale?.ratio - 1) < FULL_SIZE_TOLERANCE;

/** AutoCAD leaves the unit blank. Its viewport for the paper itself is full size in just one unit. */
const inferBlankLabel = (measures, page) =>
  PAPER_UNIT_LABELS.find(label =>
    measures.some(measure => isFullSize(readMeasure(measure, page, label))),
  );

function getDesktopRect({ dict, rect }, { mediaBox }) {
  if (getRectArea(rect) >= MIN_WHOLE_SHEET_FRACTION * getRectArea(mediaBox))
    return mediaBox;
  // Revu, which alone gives a viewport an /NM, measures /BBox from the MediaBox origin.
  return getRawEntry(dict, 'NM')
    ? transformRect(createTranslation(mediaBox), rect)
    : rect;
}

function readDesktopViewports(viewports, page) {
  const measures = viewports.map(({ dict }) => getDict(dict, 'Measure'));
  const blankLabel = inferBlankLabel(measures, page);
  const viewportsByValue = new Map();
  viewports.forEach((viewport, index) => {
    const scale = readMeasure(measures[index], page, blankLabel);
    if (viewport.rect && scale && !isFullSize(scale)) {
      const rect = getDesktopRect(viewport, page);
      viewportsByValue.set(`${rect} ${scale.ratio}`, { rect, scale });
    }
  });
  return [...viewportsByValue.values()];
}

function readSheetScale(viewports, page) {
  const entries = viewports
    .map(viewport => ({
      id: viewport.privateData.regionId,
      rect: viewport.rect,
      scale: readScale(viewport, page),
    }))
    .filter(({ rect, scale }) => rect && scale);
  if (entries.length === 0) return undefined;
  return {
    scale: entries.findLast(({ id }) => !id)?.scale ?? null,
    regions: entries.filter(({ id }) => id),
  };
}

/** Returns our `sheetScale`, the scales that other programs claim, and those programs' dictionaries. */
export async function readViewports(pdfFile, page) {
  const elements =
    asArray(await pdfFile.loadObjectGraph(getRawEntry(page.dict, 'VP'))) ?? [];
  const viewports = elements
    .map(asDict)
    .filter(Boolean)
    .map(dict => ({
      dict,
      rect: getRect(dict, 'BBox'),
      privateData: readPrivateData(dict),
    }));
  const ownViewports = viewports.filter(({ privateData }) => privateData.scale);
  const otherViewports = viewports.filter(
    ({ privateData }) => !privateData.scale,
  );
  return {
    sheetScale: readSheetScale(ownViewports, page),
    desktopViewports: readDesktopViewports(otherViewports, page),
    ownViewports,
    otherViewports,
  };
}

/** Returns the /VP literal for `sheetScale`. The last viewport that contains a point applies, so ours follow the others. */
export function writeViewports({
  sheetScale,
  viewports: { ownViewports, otherViewports },
  page,
  units,
}) {
  const { mediaBox } = page;
  // This covers the page whether a reader measures it in user space or, like Revu, from the MediaBox origin.
  const sheetRect = getRectUnion(mediaBox, [
    0,
    0,
    getRectWidth(mediaBox),
    getRectHeight(mediaBox),
  ]);
  const entries = [
    { rect: sheetRect, scale: sheetScale?.scale },
    ...(sheetScale?.regions ?? []),
  ].filter(({ scale }) => scale);
  const ownDicts = entries.map(({ id, rect, scale }) => {
    const dict =
      ownViewports.find(({ privateData }) => privateData.regionId === id)
        ?.dict ?? page.dict.context.obj({});
    return patchDict(dict, {
      Type: 'Viewport',
      BBox: rect,
      Name: encodeText(formatScale(scale)),
      Measure: writeMeasure(scale, units),
      ...writePrivateData(dict, { regionId: id, scale }),
    });
  });
  const dicts = [...otherViewports.map(({ dict }) => dict), ...ownDicts];
  return dicts.length > 0 ? dicts : undefined;
}
