import {
  asName,
  getArray,
  getDict,
  getEntry,
  getName,
  getNumber,
} from '../../pdf/pdf-objects.js';
import { assertLimit } from '../limits.js';
import { BLACK, createProcessColor, loadColorSpace } from './color.js';
import { concatenateMatrix } from './graphics-state.js';
import { createResourceHandler } from './resources.js';

const OPAQUE_BLEND_MODES = ['Normal', 'Compatible'];

/** Returns the graphics state fields that the /ExtGState dictionary `dict` sets. */
async function loadStatePatch({ pdfFile }, dict) {
  await pdfFile.loadObjectGraph(dict, { skipKeys: ['G', 'Font'] });
  const blendMode = getName(dict, 'BM') ?? asName(getArray(dict, 'BM')?.[0]);
  const patch = {
    lineWidth: getNumber(dict, 'LW'),
    strokeAlpha: getNumber(dict, 'CA'),
    fillAlpha: getNumber(dict, 'ca'),
    isBlended: blendMode && !OPAQUE_BLEND_MODES.includes(blendMode),
    hasSoftMask: getEntry(dict, 'SMask') && Boolean(getDict(dict, 'SMask')),
  };
  return Object.fromEntries(
    Object.entries(patch).filter(([, value]) => value !== undefined),
  );
}

const applyStatePatch = createResourceHandler({
  category: 'ExtGState',
  loadResource: loadStatePatch,
  applyResource({ state }, patch) {
    Object.assign(state, patch);
  },
});

/** Returns an operator that stores its one number in the graphics state's `field`. */
export function createFieldOperator(field) {
  return [
    1,
    ({ state }, numbers) => {
      state[field] = numbers[0];
    },
  ];
}

function createColorHandlers(spaceField, colorField) {
  const applySpace = createResourceHandler({
    category: 'ColorSpace',
    loadResource: loadColorSpace,
    applyResource({ state }, space) {
      state[spaceField] = space;
      state[colorField] = BLACK;
    },
  });
  function setColor({ state }, numbers, { numberCount }) {
    state[colorField] = state[spaceField](numbers.slice(0, numberCount));
  }
  return {
    setColor,
    setSpace: (context, _, tokenizer) =>
      applySpace(context, tokenizer.getName(0)),
    setProcessColor(context, numbers, tokenizer) {
      context.state[spaceField] = createProcessColor;
      setColor(context, numbers, tokenizer);
    },
  };
}

const strokeHandlers = createColorHandlers('strokeSpace', 'strokeColor');
const fillHandlers = createColorHandlers('fillSpace', 'fillColor');

function saveState({ state, savedStates }) {
  savedStates.push({ ...state });
  assertLimit('graphicsStateDepth', savedStates.length);
}

function restoreState(context) {
  context.state = context.savedStates.pop() ?? context.state;
}

export const STATE_OPERATORS = {
  q: [0, saveState],
  Q: [0, restoreState],
  cm: [6, ({ state }, numbers) => concatenateMatrix(state, numbers)],
  w: createFieldOperator('lineWidth'),
  gs: [
    0,
    (context, _, tokenizer) => applyStatePatch(context, tokenizer.getName(0)),
  ],
  CS: [0, strokeHandlers.setSpace],
  SC: [0, strokeHandlers.setColor],
  SCN: [0, strokeHandlers.setColor],
  G: [1, strokeHandlers.setProcessColor],
  RG: [3, strokeHandlers.setProcessColor],
  K: [4, strokeHandlers.setProcessColor],
  cs: [0, fillHandlers.setSpace],
  sc: [0, fillHandlers.setColor],
  scn: [0, fillHandlers.setColor],
  g: [1, fillHandlers.setProcessColor],
  rg: [3, fillHandlers.setProcessColor],
  k: [4, fillHandlers.setProcessColor],
};
