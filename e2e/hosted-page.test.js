import { getHostedPageUrl } from '../dev/backend/addresses.js';
import { getTestAddresses } from '../dev/backend/testing/test-backend.js';
import { launchBrowser } from './support/browser.js';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function openHostedPage(fragment) {
  const page = await browser.newPage();
  await page.goto(`${getHostedPageUrl(getTestAddresses())}#${fragment}`, {
    timeout: 0,
  });
  return page;
}

test.each(['sign-in?code=012345', 'check-set?id=1f-2e'])(
  'the hosted page hands %s to the app',
  async linkPath => {
    const page = await openHostedPage(linkPath);

    expect(await page.getByRole('link').getAttribute('href')).toBe(
      `storypole://${linkPath}`,
    );
  },
);

test('the hosted page shows the code for typing on another device', async () => {
  const page = await openHostedPage('sign-in?code=012345');

  expect(await page.getByText('012345').isVisible()).toBe(true);
});

test('the hosted page offers no link for any other fragment', async () => {
  const page = await openHostedPage('sign-in?code=<b>1</b>');

  expect(await page.getByRole('heading').innerText()).toBe(
    'This link is incomplete',
  );
  expect(await page.getByRole('link').count()).toBe(0);
});
