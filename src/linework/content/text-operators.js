import { IDENTITY_MATRIX, multiplyMatrices } from '../../geometry/matrix.js';
import { loadFont } from '../text/font.js';
import { createResourceHandler } from './resources.js';
import { createFieldOperator } from './state-operators.js';

const ADJUSTMENT_UNITS_PER_EM = 1000;

const selectFont = createResourceHandler({
  category: 'Font',
  loadResource: loadFont,
  applyResource({ state }, font) {
    state.font = font;
  },
});

function setFont(context, numbers, tokenizer) {
  context.state.fontSize = numbers[0];
  return selectFont(context, tokenizer.getName(0));
}

function startLine(context, lineMatrix) {
  context.lineMatrix = lineMatrix;
  context.lineAdvance = 0;
}

function moveLine(context, x, y) {
  startLine(context, multiplyMatrices([1, 0, 0, 1, x, y], context.lineMatrix));
}

function moveLineWithLeading(context, numbers) {
  context.state.leading = -numbers[1];
  moveLine(context, numbers[0], numbers[1]);
}

const moveToNextLine = context => moveLine(context, 0, -context.state.leading);

/** Returns the matrix from em units at the current text position to default user space. */
function getGlyphMatrix({ state, lineMatrix, lineAdvance }) {
  const { fontSize, rise } = state;
  const emWidth = getEmWidth(state);
  return multiplyMatrices(
    multiplyMatrices([emWidth, 0, 0, fontSize, lineAdvance, rise], lineMatrix),
    state.matrix,
  );
}

const getEmWidth = state =>
  (state.fontSize * state.horizontalScalePercent) / 100;

function showString(context, bytes) {
  const { state, textRunBuilder } = context;
  const { font, fontSize, characterSpacing, wordSpacing } = state;
  if (!font || fontSize === 0) return;

  const isVisible = context.hiddenDepth === 0;
  if (isVisible)
    textRunBuilder.beginString(getGlyphMatrix(context), state.clip);
  let advanceEm = 0;
  for (const glyph of font.decodeGlyphs(bytes)) {
    if (isVisible) textRunBuilder.addGlyph(glyph, advanceEm);
    const spacing = characterSpacing + (glyph.isWordSpace ? wordSpacing : 0);
    advanceEm += glyph.widthEm + spacing / fontSize;
  }
  context.lineAdvance += advanceEm * getEmWidth(state);
}

const showText = (context, _, tokenizer) =>
  showString(context, tokenizer.getStringBytes(0));

function showAdjustedText(context, numbers, tokenizer) {
  const unitWidth = getEmWidth(context.state) / ADJUSTMENT_UNITS_PER_EM;
  let numberIndex = 0;
  function applyAdjustments(endIndex) {
    while (numberIndex < endIndex) {
      context.lineAdvance -= numbers[numberIndex++] * unitWidth;
    }
  }
  for (let tokenIndex = 0; tokenIndex < tokenizer.tokenCount; tokenIndex++) {
    applyAdjustments(tokenizer.tokenNumberCounts[tokenIndex]);
    showString(context, tokenizer.getStringBytes(tokenIndex));
  }
  applyAdjustments(tokenizer.numberCount);
}

function showTextOnNextLine(context, numbers, tokenizer) {
  moveToNextLine(context);
  showText(context, numbers, tokenizer);
}

function showSpacedTextOnNextLine(context, numbers, tokenizer) {
  context.state.wordSpacing = numbers[0];
  context.state.characterSpacing = numbers[1];
  showTextOnNextLine(context, numbers, tokenizer);
}

// Tr is ignored: invisible text is the searchable copy of stroked lettering or of a scan.
export const TEXT_OPERATORS = {
  BT: [0, context => startLine(context, IDENTITY_MATRIX)],
  Tf: [1, setFont],
  Tc: createFieldOperator('characterSpacing'),
  Tw: createFieldOperator('wordSpacing'),
  Tz: createFieldOperator('horizontalScalePercent'),
  TL: createFieldOperator('leading'),
  Ts: createFieldOperator('rise'),
  Tm: [6, (context, numbers) => startLine(context, numbers.slice(0, 6))],
  Td: [2, (context, numbers) => moveLine(context, numbers[0], numbers[1])],
  TD: [2, moveLineWithLeading],
  'T*': [0, moveToNextLine],
  Tj: [0, showText],
  TJ: [0, showAdjustedText],
  "'": [0, showTextOnNextLine],
  '"': [2, showSpacedTextOnNextLine],
};
