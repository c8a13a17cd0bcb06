import { projectOntoAxis } from '../../geometry/point.js';
import {
  findDimensionTexts,
  parseTagLine,
} from '../../units/dimension-text.js';
import { getTextBox } from '../text/text-lines.js';

const MAX_TAG_DISTANCE_EM = 2.4;

function isBelowLabel(tagLine, { center, direction, width, fontSize }) {
  const { along, across } = projectOntoAxis(
    { origin: center, direction },
    tagLine.center,
  );
  return (
    Math.abs(along) <= width / 2 &&
    across < 0 &&
    across >= -MAX_TAG_DISTANCE_EM * fontSize
  );
}

/** Returns each dimension-like text in `lines` with its text box. Its tags include those on the line below it. */
export async function findLabels(lines, slicer) {
  const labelsByKey = new Map();
  const tagLines = [];
  for (const line of lines) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const tags = parseTagLine(line.text);
    if (tags.length > 0)
      tagLines.push({ tags, center: getTextBox(line).center });
    for (const { startIndex, endIndex, ...value } of findDimensionTexts(
      line.text,
    )) {
      const text = line.text.slice(startIndex, endIndex);
      const box = getTextBox(line, startIndex, endIndex);
      // Text that is printed twice to look bold is one label.
      labelsByKey.set(`${text} ${box.center.map(Math.round)}`, {
        ...value,
        ...box,
        text,
      });
    }
  }
  const labels = [...labelsByKey.values()];
  for (const tagLine of tagLines) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    labels
      .find(label => isBelowLabel(tagLine, label))
      ?.tags.push(...tagLine.tags);
  }
  return labels;
}
