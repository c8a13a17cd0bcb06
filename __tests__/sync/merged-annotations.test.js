import { readFileSync, writeFileSync } from 'node:fs';
import { PDFDocument, PDFString } from '@cantoo/pdf-lib';
import {
  buildSyncStateEntries,
  readSyncState,
} from '../../src/documents/sync-state-entry.js';
import { applyUpdate } from '../../src/documents/working-copy.js';
import { translateMarkup } from '../../src/markups/markup.js';
import { listRawElements } from '../../src/pdf/page-content.js';
import { openPdfFile } from '../../src/pdf/pdf-file.js';
import {
  getArray,
  getDict,
  getEntry,
  getName,
  getNumber,
  getText,
  patchDict,
} from '../../src/pdf/pdf-objects.js';
import { createUpdateWriter } from '../../src/pdf/update-writer.js';
import { createCheckSetDocuments } from '../../src/sync/check-set-documents.js';
import {
  MARKER_ANNOTATION,
  POLYGON_ANNOTATION,
} from '../../test-utils/desktop-annotation-fixtures.js';
import {
  createDimensionDraft,
  installFakeTimers,
  startLibrary,
  TEST_USER,
} from '../../test-utils/library-fixtures.js';
import {
  buildPdf,
  createTemporaryDirectory,
} from '../../test-utils/pdf-fixtures.js';

installFakeTimers();

async function startDevice() {
  const app = await startLibrary();
  const documents = createCheckSetDocuments({ ...app, user: TEST_USER });
  return { ...app, documents };
}

async function takeSnapshot({ library, id }) {
  const basePath = `${createTemporaryDirectory()}/base`;
  const paths = { basePath, updatePath: `${basePath}.update` };
  await library.createSnapshot(id, paths);
  return paths;
}

/** Returns two devices with a check set made from `pdfBytes`. */
async function shareCheckSet(pdfBytes) {
  const [local, remote] = [await startDevice(), await startDevice()];
  local.id = (await local.importPdf(pdfBytes)).id;
  await local.documents.prepareDocument(local.id, {});
  await remote.documents.installDocument(
    { id: 'set', title: 'Set', revisionNumber: 1 },
    await takeSnapshot(local),
  );
  remote.id = remote.documents.findRecord('set').id;
  return { local, remote };
}

async function openSession({ library, id }) {
  const session = await library.openDocument(id);
  await session.loadAllPages();
  return session;
}

async function editDocument(device, applyEdit) {
  jest.advanceTimersByTime(1000);
  const session = await openSession(device);
  applyEdit(session.document);
  await session.closeSession();
}

const getFirstId = document => document.getContent().markups[0].id;
const addDimension = document => document.addMarkup(createDimensionDraft());
const deleteMarkup = document => document.deleteMarkup(getFirstId(document));
const moveMarkup = document =>
  document.updateMarkup(getFirstId(document), () =>
    translateMarkup(document.getContent().markups[0], [10, 0]),
  );

const mergeSnapshot = ({ documents, id }, { updatePath }) =>
  documents.mergeUpdate(id, { updatePath, revisionNumber: 2 });

/** Returns the first page's annotation dictionaries, as pdf-lib reads them from an editable export. */
async function exportAnnotations({ library, id }) {
  const path = await library.exportDocument(id, { mode: 'editable' });
  const pdf = await PDFDocument.load(new Uint8Array(readFileSync(path)), {
    parseSpeed: Infinity,
  });
  return getArray(pdf.getPage(0).node, 'Annots') ?? [];
}

describe('keys of a newer format version', () => {
  const EXPECTED_VALUES = {
    version: 2,
    privateValue: 'Oak',
    annotationValue: 7,
    streamText: 'attached data',
  };

  /** Returns a snapshot whose first annotation has EXPECTED_VALUES, one of them in an added object. */
  async function takeNewerSnapshot(device) {
    const snapshot = await takeSnapshot(device);
    const { fileSystem } = device.services;
    const { basePath: path, updatePath } = snapshot;
    const basePdfFile = await openPdfFile({ fileSystem, path });
    const updateBytes = await fileSystem.readFile(updatePath);
    const pdfFile = await applyUpdate(basePdfFile, updateBytes);
    const writer = createUpdateWriter({ basePdfFile, pdfFile });
    const page = await pdfFile.getPage(0);
    const [ref] = await listRawElements(pdfFile, page.dict, 'Annots');
    const dict = await pdfFile.resolveObject(ref);
    const streamRef = writer.allocateRef();
    const newerDict = patchDict(dict, {
      Priority: 7,
      Storypole: patchDict(getDict(dict, 'Storypole'), {
        version: 2,
        material: 'Oak',
        attachments: [streamRef],
      }),
    });
    const objects = [
      [ref, newerDict],
      [streamRef, pdfFile.context.stream('attached data', { Self: streamRef })],
    ];
    const trailerEntries = buildSyncStateEntries(readSyncState(pdfFile));
    writeFileSync(
      updatePath,
      await writer.buildUpdate(objects, { trailerEntries }),
    );
    return snapshot;
  }

  async function exportNewerValues(device) {
    const [dict] = await exportAnnotations(device);
    const privateDict = getDict(dict, 'Storypole');
    return {
      version: getNumber(privateDict, 'version'),
      privateValue: getName(privateDict, 'material'),
      annotationValue: getNumber(dict, 'Priority'),
      streamText: getArray(privateDict, 'attachments')?.[0].getContentsString(),
    };
  }

  const exportRect = async device =>
    String(getEntry((await exportAnnotations(device))[0], 'Rect'));

  async function shareDimension() {
    const { local, remote } = await shareCheckSet(await buildPdf());
    await editDocument(remote, addDimension);
    await mergeSnapshot(local, await takeSnapshot(remote));
    return { local, remote };
  }

  const shareDesktopPolygon = async () =>
    shareCheckSet(await buildPdf([{ annotations: [POLYGON_ANNOTATION] }]));

  test('stay on a markup that the revision added', async () => {
    const { local, remote } = await shareCheckSet(await buildPdf());
    await editDocument(remote, addDimension);

    await mergeSnapshot(local, await takeNewerSnapshot(remote));

    expect(await exportNewerValues(local)).toEqual(EXPECTED_VALUES);
  });

  describe.each([
    ['a dimension', shareDimension],
    ['a desktop markup', shareDesktopPolygon],
  ])('on %s', (_, shareMarkup) => {
    test('stay when the revision has the later edit', async () => {
      const { local, remote } = await shareMarkup();
      await editDocument(remote, moveMarkup);

      await mergeSnapshot(local, await takeNewerSnapshot(remote));

      expect(await exportNewerValues(local)).toEqual(EXPECTED_VALUES);
    });

    test('stay when this device has the later edit, which wins', async () => {
      const { local, remote } = await shareMarkup();
      await editDocument(remote, moveMarkup);
      await editDocument(local, moveMarkup);
      await editDocument(local, moveMarkup);
      const expectedRect = await exportRect(local);

      await mergeSnapshot(local, await takeNewerSnapshot(remote));

      expect(await exportNewerValues(local)).toEqual(EXPECTED_VALUES);
      expect(await exportRect(local)).toBe(expectedRect);
    });

    test('stay when a later edit of a lower format version is merged', async () => {
      const { local, remote } = await shareMarkup();
      await editDocument(remote, moveMarkup);
      await mergeSnapshot(local, await takeNewerSnapshot(remote));
      await editDocument(remote, moveMarkup);

      await mergeSnapshot(local, await takeSnapshot(remote));

      expect(await exportNewerValues(local)).toEqual(EXPECTED_VALUES);
      expect(await exportRect(local)).toBe(await exportRect(remote));
    });

    test('stay through an edit in the session that merged them', async () => {
      const { local, remote } = await shareMarkup();
      await editDocument(remote, moveMarkup);
      const session = await openSession(local);

      await mergeSnapshot(local, await takeNewerSnapshot(remote));
      moveMarkup(session.document);
      await session.closeSession();

      expect(await exportNewerValues(local)).toEqual(EXPECTED_VALUES);
    });
  });
});

describe('the popup and replies of a desktop markup', () => {
  /** Groups `annotations`, and gives the last a popup, a reply and a reply to that reply. */
  async function shareThread(annotations) {
    const pdf = await PDFDocument.load(await buildPdf([{ annotations }]));
    const { context } = pdf;
    const elements = pdf.getPage(0).node.Annots();
    const refs = elements.asArray();
    const ownerRef = refs.at(-1);
    const patchObject = (ref, entries) =>
      context.assign(ref, patchDict(context.lookup(ref), entries));
    function addAnnotation(entries) {
      const ref = context.register(
        context.obj({ Rect: [0, 0, 9, 9], ...entries }),
      );
      elements.push(ref);
      return ref;
    }
    const addReply = (IRT, text) =>
      addAnnotation({ Subtype: 'Text', IRT, Contents: PDFString.of(text) });
    refs
      .slice(1)
      .forEach(ref => patchObject(ref, { IRT: refs[0], RT: 'Group' }));
    patchObject(ownerRef, {
      Popup: addAnnotation({ Subtype: 'Popup', Parent: ownerRef }),
    });
    addReply(addReply(ownerRef, 'Verify'), 'Verified');
    return shareCheckSet(await pdf.save());
  }

  /** Expects the annotations that shareThread adds, linked to their owner. */
  function expectThread([owner, ...dependents]) {
    const findReply = parent =>
      dependents.find(dict => getDict(dict, 'IRT') === parent);
    expect(dependents).toHaveLength(3);
    expect(dependents.includes(getDict(owner, 'Popup'))).toBe(true);
    expect(getDict(getDict(owner, 'Popup'), 'Parent') === owner).toBe(true);
    expect(getText(findReply(owner), 'Contents')).toBe('Verify');
    expect(getText(findReply(findReply(owner)), 'Contents')).toBe('Verified');
  }

  async function mergeEditAndUndo({ local, remote }, applyEdit) {
    const { document } = await openSession(remote);
    applyEdit(document);
    await mergeSnapshot(local, await takeSnapshot(remote));
    document.undo();
    await mergeSnapshot(local, await takeSnapshot(remote));
  }

  test('return when a merged deletion is undone', async () => {
    const devices = await shareThread([POLYGON_ANNOTATION]);

    await mergeEditAndUndo(devices, deleteMarkup);

    expectThread(await exportAnnotations(devices.local));
  });

  test('are not duplicated in a session that stayed open', async () => {
    const devices = await shareThread([POLYGON_ANNOTATION]);
    await openSession(devices.local);

    await mergeEditAndUndo(devices, deleteMarkup);

    expectThread(await exportAnnotations(devices.local));
  });

  test('return with a count marker', async () => {
    const devices = await shareThread([
      MARKER_ANNOTATION,
      {
        ...MARKER_ANNOTATION,
        Rect: [300, 0, 500, 200],
        Vertices: [300, 0, 480, 0, 480, 180, 300, 180],
      },
    ]);

    await mergeEditAndUndo(devices, document =>
      document.updateMarkup(getFirstId(document), draft => {
        draft.geometry.points.pop();
      }),
    );

    expectThread((await exportAnnotations(devices.local)).slice(1));
  });

  test('stay deleted when the revision predates the deletion', async () => {
    const { local, remote } = await shareThread([POLYGON_ANNOTATION]);
    await editDocument(local, deleteMarkup);

    await mergeSnapshot(local, await takeSnapshot(remote));

    expect(await exportAnnotations(local)).toHaveLength(0);
  });
});
