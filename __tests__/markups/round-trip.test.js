import { readFileSync } from 'node:fs';
import { getPageTransform } from '../../src/geometry/page-transform.js';
import { transformRect } from '../../src/geometry/rect.js';
import { getMarkupBounds } from '../../src/markups/markup.js';
import { FEET_AND_INCHES } from '../../test-utils/constants.js';
import { buildRgbaPng } from '../../test-utils/image-fixtures.js';
import {
  openTestDocument,
  readAfterRestart,
} from '../../test-utils/library-fixtures.js';
import {
  countDifferentPixels,
  createEveryKind,
  getPixel,
  openMarkupPdf,
  prepareTestPhoto,
  roundNumbers,
} from '../../test-utils/markup-fixtures.js';
import { writeTemporaryFile } from '../../test-utils/pdf-fixtures.js';
import {
  dumpPdf,
  findPdfFaults,
  renderPage,
} from '../../test-utils/pdf-tools.js';

function hasInk(pageImage, [left, top, right, bottom]) {
  const y = Math.round((top + bottom) / 2);
  const row = Array.from({ length: Math.ceil(right - left) }, (_, index) =>
    getPixel(pageImage, [Math.floor(left) + index, y]),
  );
  return row.some(pixel => Math.min(...pixel) < 200);
}

/** The library deletes its own exports on a restart. */
async function exportToTemporaryFile({ library, id }, mode) {
  return writeTemporaryFile(
    readFileSync(await library.exportDocument(id, { mode })),
  );
}

describe.each([0, 90, 180, 270])(
  'every kind on a page rotated by %i',
  rotation => {
    let app, page, markups, editablePath, flattenedPath;

    beforeAll(async () => {
      app = await openTestDocument([
        {
          mediaBox: [-320, -330, 320, 330],
          cropBox: [-300, -310, 300, 310],
          rotation,
        },
      ]);
      page = await app.session.loadPage(0);
      const photo = await prepareTestPhoto(
        buildRgbaPng(40, 30, (x, y) => [x * 6, y * 8, 90, x < 20 ? 255 : 60]),
      );
      app.session.addPhoto(photo);
      markups = createEveryKind(page, photo.image).map(draft =>
        app.document.addMarkup(draft),
      );
      await app.session.closeSession();
      editablePath = await exportToTemporaryFile(app, 'editable');
      flattenedPath = await exportToTemporaryFile(app, 'flattened');
    });

    test('is the same after saving and reopening', async () => {
      const content = await readAfterRestart(app.services, app.id);

      expect(roundNumbers(content.markups)).toEqual(roundNumbers(markups));
    });

    test('is the same in the editable export', async () => {
      const exported = await openMarkupPdf(readFileSync(editablePath));

      expect(roundNumbers(exported.markups)).toEqual(roundNumbers(markups));
    });

    test('is drawn by poppler where the app draws it', () => {
      const pageImage = renderPage(editablePath);
      const { userToDisplay } = getPageTransform(page);
      const context = { page, units: FEET_AND_INCHES };

      const missing = markups.filter(
        markup =>
          !hasInk(
            pageImage,
            transformRect(userToDisplay, getMarkupBounds(markup, context)),
          ),
      );

      expect(missing).toEqual([]);
    });

    test('is drawn alike in the editable and the flattened export', () => {
      expect(
        countDifferentPixels(
          renderPage(editablePath),
          renderPage(flattenedPath),
        ),
      ).toBe(0);
    });

    test('gives exports in which qpdf finds no fault', () => {
      expect(findPdfFaults(editablePath) + findPdfFaults(flattenedPath)).toBe(
        '',
      );
    });

    test('leaves no annotation or private data in the flattened export', () => {
      expect(dumpPdf(flattenedPath)).not.toMatch(
        /\/Annots|Storypole|field-lead/,
      );
    });
  },
);
