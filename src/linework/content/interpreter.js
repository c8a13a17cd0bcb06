import { PDFStream } from '@cantoo/pdf-lib';
import { IDENTITY_MATRIX } from '../../geometry/matrix.js';
import { asArray, getRawEntry } from '../../pdf/pdf-objects.js';
import { createLimitedCounter } from '../limits.js';
import { TextRunBuilder } from '../text/text-run-builder.js';
import { readContentBytes } from './content-bytes.js';
import { createDryRunFormCaller, createFormCaller } from './form-calls.js';
import { createGraphicsState } from './graphics-state.js';
import { INLINE_IMAGE_OPERATORS } from './images.js';
import { MARKED_CONTENT_OPERATORS } from './optional-content.js';
import { PathBuilder } from './path-builder.js';
import { PATH_OPERATORS } from './path-operators.js';
import { Scene } from './scene.js';
import { STATE_OPERATORS } from './state-operators.js';
import { TEXT_OPERATORS } from './text-operators.js';
import { END_OF_STREAM, getOperatorCode, Tokenizer } from './tokenizer.js';
import { X_OBJECT_OPERATORS } from './x-objects.js';

const BATCH_OPERATOR_COUNT = 256;

// Each table maps an operator to [numberCount, handler]. The handler is called as
// handler(context, numbers, tokenizer) and returns a promise only if it has to read the file.
// A numberCount of 0 accepts any count. Operators that affect no linework are absent.
const OPERATORS_BY_CODE = new Map(
  Object.entries({
    ...STATE_OPERATORS,
    ...PATH_OPERATORS,
    ...TEXT_OPERATORS,
    ...MARKED_CONTENT_OPERATORS,
    ...X_OBJECT_OPERATORS,
    ...INLINE_IMAGE_OPERATORS,
  }).map(([name, [numberCount, handler]]) => [
    getOperatorCode(name),
    { numberCount, handler },
  ]),
);

/** As viewers do, drops surplus leading numbers. Returns false if there are too few. */
function trimNumbers(tokenizer, expectedCount) {
  if (expectedCount === 0) return true;
  if (tokenizer.numberCount < expectedCount) return false;
  tokenizer.numbers.splice(0, tokenizer.numberCount - expectedCount);
  tokenizer.numberCount = expectedCount;
  return true;
}

/** Stops early at an operator that returns a promise, and returns that promise. */
function executeBatch(context, tokenizer) {
  const { numbers } = tokenizer;
  for (let count = BATCH_OPERATOR_COUNT; count > 0; count--) {
    const code = tokenizer.readOperator();
    const operator = OPERATORS_BY_CODE.get(code);
    if (operator === undefined) {
      if (code === END_OF_STREAM) break;
    } else if (
      tokenizer.numberCount === operator.numberCount ||
      trimNumbers(tokenizer, operator.numberCount)
    ) {
      const promise = operator.handler(context, numbers, tokenizer);
      if (promise !== undefined) return promise;
    }
  }
  return undefined;
}

async function executeContent(context, bytes) {
  const { slicer } = context;
  context.countContentBytes(bytes.length);
  const tokenizer = new Tokenizer(bytes);
  while (tokenizer.offset < bytes.length) {
    const promise = executeBatch(context, tokenizer);
    if (promise) await promise;
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  context.path.discardPath();
}

async function executePage({ sharedContext, page, bytes, callForm }) {
  const scene = new Scene();
  const context = {
    // Shared by the page and its forms.
    ...sharedContext,
    scene,
    executeContent,
    callForm,
    path: new PathBuilder(scene.segments),
    textRunBuilder: new TextRunBuilder(scene),
    countContentBytes: createLimitedCounter('contentByteCount'),
    countFormCalls: createLimitedCounter('formCallCount'),
    // Owned by one content stream. A form works on a copy.
    formDepth: 0,
    resources: page.resources,
    state: createGraphicsState(page.cropBox),
    savedStates: [],
    clipRule: null,
    hiddenDepth: 0,
    lineMatrix: IDENTITY_MATRIX,
    lineAdvance: 0,
  };
  await executeContent(context, bytes);
  context.textRunBuilder.endRun();
  return scene;
}

/** Executes the page's content streams and resolves to the Scene that they paint. */
export async function interpretPage({ pdfFile, page, signal, slicer }) {
  const sharedContext = {
    pdfFile,
    signal,
    slicer,
    resourcesByName: new Map(),
    resourcesByObject: new Map(),
  };
  const contents = await pdfFile.loadObjectGraph(
    getRawEntry(page.dict, 'Contents'),
  );
  const streams = (asArray(contents) ?? [contents]).filter(
    stream => stream instanceof PDFStream,
  );
  const bytes = await readContentBytes(sharedContext, streams);
  const pageContent = { sharedContext, page, bytes };
  const callForm = createFormCaller({
    pageByteCount: bytes.length,
    executeDryRun: () =>
      executePage({ ...pageContent, callForm: createDryRunFormCaller() }),
  });
  return executePage({ ...pageContent, callForm });
}
