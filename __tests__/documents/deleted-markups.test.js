import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import {
  createDimensionDraft,
  installFakeTimers,
  openTestDocument,
  startLibrary,
} from '../../test-utils/library-fixtures.js';
import { createTemporaryDirectory } from '../../test-utils/pdf-fixtures.js';
import {
  dumpPdf,
  getInkBounds,
  renderPage,
} from '../../test-utils/pdf-tools.js';

installFakeTimers();

/** Returns a PDF with two stamps whose appearances are also in the /AP name tree, as Acrobat saves them. */
async function buildStampedPdf() {
  const pdfDocument = await PDFDocument.create();
  const { context, catalog } = pdfDocument;
  const page = pdfDocument.addPage();
  const rect = [0, 0, 100, 100];
  const names = ['DeletedStamp', 'KeptStamp'].flatMap(name => {
    const formRef = context.register(
      context.stream(`/${name} MP`, { Subtype: 'Form', BBox: rect }),
    );
    page.node.addAnnot(
      context.register(
        context.obj({ Subtype: 'Stamp', Rect: rect, AP: { N: formRef } }),
      ),
    );
    return [PDFString.of(name), formRef];
  });
  catalog.set(PDFName.of('Names'), context.obj({ AP: { Names: names } }));
  return pdfDocument.save();
}

async function writeCheckSetBase({ library, id }) {
  const directory = createTemporaryDirectory();
  const basePath = `${directory}/base`;
  await library.compactDocument(id);
  await library.createSnapshot(id, {
    basePath,
    updatePath: `${directory}/update`,
  });
  return basePath;
}

const createExportWriter =
  mode =>
  ({ library, id }) =>
    library.exportDocument(id, { mode });

test.each([
  ['a flattened export', createExportWriter('flattened')],
  ['an editable export', createExportWriter('editable')],
  ["a check set's base", writeCheckSetBase],
])(
  '%s omits the appearance of a deleted Acrobat stamp',
  async (_, writeFile) => {
    const { library, importPdf } = await startLibrary();
    const { id } = await importPdf(await buildStampedPdf());
    const session = await library.openDocument(id);
    await session.loadAllPages();
    session.document.deleteMarkup(session.document.getContent().markups[0].id);
    await session.closeSession();

    const pdfText = dumpPdf(await writeFile({ library, id }));

    expect(pdfText).not.toContain('DeletedStamp');
    expect(pdfText).toContain('/KeptStamp MP');
  },
);

test("the clean export of a downloaded check set omits the markups in the set's base", async () => {
  const sender = await openTestDocument(['']);
  sender.document.addMarkup(createDimensionDraft());
  await sender.session.closeSession();
  const { library } = await startLibrary();
  const record = await library.installRevision({
    basePath: await writeCheckSetBase(sender),
    title: 'Set',
  });

  const path = await library.exportDocument(record.id, { mode: 'clean' });

  expect(dumpPdf(path)).not.toMatch(/Storypole|\/Annots/);
  expect(getInkBounds(renderPage(path))).toBeNull();
  expect(record.hasOriginalMarkups).toBe(false);
});
