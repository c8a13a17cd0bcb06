// Writes a display list as a form XObject in page coordinates.
import { strToU8 } from 'fflate';
import { encodeColor, roundNumber } from './entry-values.js';
import { encodeGlyphString } from './font-objects.js';

const PATH_OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };

const formatNumbers = numbers => numbers.map(roundNumber).join(' ');

const formatColor = color => encodeColor(color).join(' ');

function formatPath(commands) {
  let content = '';
  commands.forEach(command => {
    for (let index = 1; index < command.length; index++)
      content += `${roundNumber(command[index])} `;
    content += `${PATH_OPERATORS[command[0]]} `;
  });
  return content;
}

function formatPathItem({ commands, fill, stroke }) {
  if (fill) return `${formatColor(fill.color)} rg ${formatPath(commands)}f`;
  const capAndJoin = stroke.isRound ? '1 J 1 j' : '0 J 0 j';
  const dash = `[${formatNumbers(stroke.dash ?? [])}] 0 d`;
  return `${formatColor(stroke.color)} RG ${roundNumber(stroke.width)} w ${capAndJoin} ${dash} ${formatPath(commands)}S`;
}

function formatTextItem(
  { text, matrix, fontSize, weight, color },
  addResource,
  sharedObjects,
) {
  const fontName = addResource(
    'Font',
    weight,
    sharedObjects.getFontRef(weight),
  );
  return `${formatColor(color)} rg BT ${fontName} ${roundNumber(fontSize)} Tf ${formatNumbers(matrix)} Tm ${encodeGlyphString(text)} Tj ET`;
}

function formatImageItem({ imageId, matrix }, addResource, sharedObjects) {
  const imageName = addResource(
    'XObject',
    'photo',
    sharedObjects.getImageRefs(imageId).xObject,
  );
  return `${formatNumbers(matrix)} cm ${imageName} Do`;
}

const ITEM_FORMATTERS = {
  path: formatPathItem,
  text: formatTextItem,
  image: formatImageItem,
};

function formatTransparency(item, addResource) {
  const { opacity } = item.fill ?? item.stroke ?? item;
  const blendMode = item.blendMode === 'multiply' ? 'Multiply' : 'Normal';
  if (opacity === 1 && blendMode === 'Normal') return '';
  const alpha = roundNumber(opacity);
  return `${addResource('ExtGState', `${blendMode}${alpha}`, { CA: alpha, ca: alpha, BM: blendMode })} gs `;
}

/** Returns the stream for an annotation whose /Rect is `rect`. `context` is the file's PDFContext. */
export function createAppearanceStream({
  displayList,
  rect,
  context,
  sharedObjects,
}) {
  const resources = {};
  function addResource(category, name, value) {
    resources[category] = { ...resources[category], [name]: value };
    return `/${name}`;
  }
  const content = displayList
    .map(
      item =>
        `q ${formatTransparency(item, addResource)}${ITEM_FORMATTERS[item.type](item, addResource, sharedObjects)} Q`,
    )
    .join('\n');
  // The content is ASCII, and UTF-8 is the one encoding that the engine converts natively.
  return context.stream(strToU8(content), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: rect,
    Resources: resources,
  });
}
