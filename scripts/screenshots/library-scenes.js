import {
  generateSampleSet,
  SAMPLE_SET_TITLE,
} from '../../dev/sample-set/sample-set.js';
import {
  chooseTileAction,
  injectRenderError,
} from '../../e2e/support/library-driver.js';
import { removeTemporaryDirectories } from '../../test-utils/pdf-fixtures.js';
import { rewriteWithQpdf } from '../../test-utils/pdf-tools.js';

const PAGE_RANGES_BY_TITLE = {
  'Pantry uppers': '4',
  'Level 2 nurse station and medication room casework, revised after the site visit':
    '3,1',
  'Level 1 plan': '1',
  [SAMPLE_SET_TITLE]: '2,1,3,4',
};

export const scenes = {
  async library({ openApp, saveScreenshot }) {
    const sampleBytes = await generateSampleSet();
    const app = await openApp();
    await saveScreenshot(app, 'library-empty');

    for (const [title, pageRange] of Object.entries(PAGE_RANGES_BY_TITLE)) {
      await app.importDocument({
        title,
        bytes: rewriteWithQpdf(sampleBytes, ['--pages', '.', pageRange, '--']),
      });
    }
    await app
      .getButton(`Open ${SAMPLE_SET_TITLE}`)
      .locator('img')
      .waitFor({ state: 'attached' });
    await saveScreenshot(app, 'library');

    await app.tapButton(`More for ${SAMPLE_SET_TITLE}`);
    await saveScreenshot(app, 'library-menu');
    await app.tapMenuItem('Rename');
    await saveScreenshot(app, 'library-rename');
    await app.tapButton('Cancel');
    await chooseTileAction(app, SAMPLE_SET_TITLE, 'Delete');
    await saveScreenshot(app, 'library-delete');
    await app.tapButton('Cancel');

    await app.page.getByLabel('Search drawings').fill('vanity');
    await saveScreenshot(app, 'library-no-match');
    await app.startImport({
      name: 'Reception desk.pdf',
      bytes: sampleBytes.subarray(0, sampleBytes.length / 2),
    });
    await app.page.getByRole('alert').waitFor();
    await saveScreenshot(app, 'library-import-failed');

    await app.startImport({
      name: 'Tender set.pdf',
      bytes: rewriteWithQpdf(sampleBytes, [
        '--encrypt',
        'maple',
        'owner',
        '256',
        '--',
      ]),
    });
    await app.waitForText('This PDF needs a password');
    await saveScreenshot(app, 'library-import-password');
    await app.tapDialogButton('Cancel');

    await injectRenderError(app);
    await app.openDocument(SAMPLE_SET_TITLE);
    await app.waitForText('Your work is saved.');
    await saveScreenshot(app, 'recovery');
    removeTemporaryDirectories();
  },
};
