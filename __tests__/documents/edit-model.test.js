import fc from 'fast-check';
import { translateMarkup } from '../../src/markups/markup.js';
import { createScale } from '../../src/scale/scale.js';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import {
  createDimensionDraft,
  installFakeTimers,
  openTestDocument,
  startLibrary,
} from '../../test-utils/library-fixtures.js';

installFakeTimers();

const SEED = 7;
const RUN_COUNT = 40;
const PAGE_COUNT = 3;

// The model: snapshots { dimensions, ratios } in a list, and the index of the current one.
function createModel() {
  return {
    snapshots: [{ dimensions: [], ratios: {} }],
    index: 0,
    nextDNumber: 1,
  };
}

const getSnapshot = model => model.snapshots[model.index];

function pushSnapshot(model, changes) {
  const snapshot = { ...getSnapshot(model), ...changes };
  model.snapshots.splice(++model.index, Infinity, snapshot);
}

function mapDimensions(model, isTarget, getChanges) {
  return getSnapshot(model).dimensions.map(dimension =>
    isTarget(dimension)
      ? { ...dimension, ...getChanges(dimension) }
      : dimension,
  );
}

function readSnapshot({ session }) {
  const { markups, sheetScales } = session.document.getContent();
  return {
    dimensions: markups
      .map(({ id, dNumber, pageIndex, geometry, scale }) => ({
        id,
        dNumber,
        pageIndex,
        x: geometry.points[0][0],
        ratio: scale.ratio,
      }))
      .sort((a, b) => a.dNumber - b.dNumber),
    ratios: Object.fromEntries(
      Object.entries(sheetScales).map(([pageIndex, { scale }]) => [
        pageIndex,
        scale.ratio,
      ]),
    ),
  };
}

function pickDimension(model, choice) {
  const { dimensions } = getSnapshot(model);
  return dimensions[choice % dimensions.length];
}

const COMMANDS = {
  addDimension({ session }, model, choice) {
    const pageIndex = choice % PAGE_COUNT;
    const { id } = session.document.addMarkup(
      createDimensionDraft({ pageIndex }),
    );
    const dimension = {
      id,
      dNumber: model.nextDNumber++,
      pageIndex,
      x: 100,
      ratio: 48,
    };
    pushSnapshot(model, {
      dimensions: [...getSnapshot(model).dimensions, dimension],
    });
  },
  moveDimension({ session }, model, choice) {
    const target = pickDimension(model, choice);
    if (!target) return;
    session.document.updateMarkup(target.id, markup =>
      translateMarkup(markup, [5, 0]),
    );
    const dimensions = mapDimensions(
      model,
      item => item === target,
      ({ x }) => ({ x: x + 5 }),
    );
    pushSnapshot(model, { dimensions });
  },
  deleteDimension({ session }, model, choice) {
    const target = pickDimension(model, choice);
    if (!target) return;
    session.document.deleteMarkup(target.id);
    pushSnapshot(model, {
      dimensions: getSnapshot(model).dimensions.filter(item => item !== target),
    });
  },
  setScale({ session }, model, choice) {
    const pageIndex = choice % PAGE_COUNT;
    const { ratios } = getSnapshot(model);
    const ratio = (ratios[pageIndex] ?? 0) + 10;
    const scale = createScale({ source: 'note', ratio, unit: 'mm' });
    session.document.setSheetScales({ [pageIndex]: createSheetScale(scale) });
    pushSnapshot(model, {
      ratios: { ...ratios, [pageIndex]: ratio },
      dimensions: mapDimensions(
        model,
        item => item.pageIndex === pageIndex,
        () => ({ ratio }),
      ),
    });
  },
  undoEdit({ session }, model) {
    session.document.undo();
    model.index = Math.max(model.index - 1, 0);
  },
  redoEdit({ session }, model) {
    session.document.redo();
    model.index = Math.min(model.index + 1, model.snapshots.length - 1);
  },
  saveDocument: ({ session }) => session.saveNow(),
  async reopenDocument(app, model, choice) {
    await app.session.closeSession();
    const { library } = await startLibrary(app.services);
    if (choice % 4 === 1) await library.compactDocument(app.id);
    app.session = await library.openDocument(app.id);
    await app.session.loadAllPages();
    Object.assign(model, { snapshots: [getSnapshot(model)], index: 0 });
  },
};

test('random sequences of edit, undo, redo, save and reopen agree with a model', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(COMMANDS)),
    fc.nat(100),
  );
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const app = await openTestDocument(Array(PAGE_COUNT).fill(''));
      const model = createModel();
      for (const [name, choice] of [...steps, ['reopenDocument', 0]]) {
        await COMMANDS[name](app, model, choice);
        expect(readSnapshot(app)).toEqual(getSnapshot(model));
      }
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
