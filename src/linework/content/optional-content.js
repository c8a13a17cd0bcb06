// Optional content: the layers of a drawing, in the document's default configuration.
import {
  asArray,
  asDict,
  asName,
  getArray,
  getDict,
  getEntry,
  getName,
} from '../../pdf/pdf-objects.js';
import { assertLimit } from '../limits.js';
import { createResourceHandler } from './resources.js';

function isGroupVisible(configuration, group) {
  const isListed = key => getArray(configuration, key)?.includes(group);
  const viewUsage = getDict(getDict(group, 'Usage'), 'View');
  if (isListed('OFF') || getName(viewUsage, 'ViewState') === 'OFF') {
    return false;
  }
  return getName(configuration, 'BaseState') !== 'OFF' || isListed('ON');
}

function evaluateExpression(configuration, rootExpression) {
  let termCount = 0;
  function evaluateTerm(term) {
    assertLimit('layerTermCount', ++termCount);
    const [operator, ...operands] = asArray(term) ?? [];
    switch (asName(operator)) {
      case 'And':
        return operands.every(evaluateTerm);
      case 'Or':
        return operands.some(evaluateTerm);
      case 'Not':
        return !evaluateTerm(operands[0]);
      default:
        return isGroupVisible(configuration, term);
    }
  }
  return evaluateTerm(rootExpression);
}

function isMembershipVisible(configuration, membership) {
  if (getArray(membership, 'VE')) {
    return evaluateExpression(configuration, getEntry(membership, 'VE'));
  }
  const groups = getArray(membership, 'OCGs') ?? [getEntry(membership, 'OCGs')];
  const states = groups
    .filter(asDict)
    .map(group => isGroupVisible(configuration, group));
  if (states.length === 0) return true;
  switch (getName(membership, 'P')) {
    case 'AllOn':
      return states.every(Boolean);
    case 'AnyOff':
      return !states.every(Boolean);
    case 'AllOff':
      return !states.some(Boolean);
    default:
      return states.some(Boolean);
  }
}

/** `layer` is an optional content group, a membership dictionary or undefined. */
export async function isLayerHidden({ pdfFile }, layer) {
  if (!asDict(layer)) return false;
  const properties = await pdfFile.resolveEntry(
    pdfFile.catalog,
    'OCProperties',
  );
  const configuration = await pdfFile.resolveEntry(properties, 'D');
  // A set can have thousands of groups, so only those of `layer` are loaded.
  await pdfFile.resolveEntry(configuration, 'ON');
  await pdfFile.resolveEntry(configuration, 'OFF');
  await pdfFile.loadObjectGraph(layer);
  return getName(layer, 'Type') === 'OCMD'
    ? !isMembershipVisible(configuration, layer)
    : !isGroupVisible(configuration, layer);
}

const enterLayer = createResourceHandler({
  category: 'Properties',
  loadResource: isLayerHidden,
  applyResource(context, isHidden) {
    if (isHidden) context.hiddenDepth = 1;
  },
});

function beginMarkedContent(context) {
  if (context.hiddenDepth > 0) context.hiddenDepth++;
}

function beginMarkedContentWithProperties(context, _, tokenizer) {
  return context.hiddenDepth === 0 && tokenizer.getName(0) === 'OC'
    ? enterLayer(context, tokenizer.getName(1))
    : beginMarkedContent(context);
}

function endMarkedContent(context) {
  if (context.hiddenDepth > 0) context.hiddenDepth--;
}

export const MARKED_CONTENT_OPERATORS = {
  BMC: [0, beginMarkedContent],
  BDC: [0, beginMarkedContentWithProperties],
  EMC: [0, endMarkedContent],
};
