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
  load: loadStatePatch,
  apply({ state }, patch) {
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
    load: loadColorSpace,
    apply({ state }, space) {
      state[spaceField] = space;
      state[colorField] = BLACK;
    },
  });
  function setColor({ state }, numbers, { numberCount }) {
    state[colorField] = state[spaceField](numbers.slice(0, numberCount));
  }
  return {
    setColor,
    setSpace: (context, _, tokens) => applySpace(context, tokens.getName(0)),
    setProcessColor(context, numbers, tokens) {
      context.state[spaceField] = createProcessColor;
      setColor(context, numbers, tokens);
    },
  };
}

const stroke = createColorHandlers('strokeSpace', 'strokeColor');
const fill = createColorHandlers('fillSpace', 'fillColor');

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
  gs: [0, (context, _, tokens) => applyStatePatch(context, tokens.getName(0))],
  CS: [0, stroke.setSpace],
  SC: [0, stroke.setColor],
  SCN: [0, stroke.setColor],
  G: [1, stroke.setProcessColor],
  RG: [3, stroke.setProcessColor],
  K: [4, stroke.setProcessColor],
  cs: [0, fill.setSpace],
  sc: [0, fill.setColor],
  scn: [0, fill.setColor],
  g: [1, fill.setProcessColor],
  rg: [3, fill.setProcessColor],
  k: [4, fill.setProcessColor],
};
