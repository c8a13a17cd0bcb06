import { Linking } from 'react-native';
import { createLinkService } from '../../src/platform/link-service.js';
import { bytesByPath } from '../../test-utils/native-fs-double.js';

/** Returns the service once it has handled `initialUrl` without a subscriber. */
async function launchWithUrl(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const linkService = createLinkService();
  await new Promise(resolve => setImmediate(resolve));
  return linkService;
}

test('delivers the deep link that launched the app to a later subscriber', async () => {
  const linkService = await launchWithUrl('storypole://sign-in?code=123456');

  expect(await new Promise(linkService.subscribeToLinks)).toBe(
    'storypole://sign-in?code=123456',
  );
});

test('describes a file from the iOS share sheet', async () => {
  bytesByPath.set(
    '/private/var/app/Documents/Inbox/Level 2.pdf',
    Buffer.from('%PDF'),
  );
  const linkService = await launchWithUrl(
    'file:///private/var/app/Documents/Inbox/Level%202.pdf',
  );

  expect(await new Promise(linkService.subscribeToFiles)).toMatchObject({
    name: 'Level 2.pdf',
    size: 4,
  });
});

test('delivers a shared file whose size cannot be read', async () => {
  const linkService = await launchWithUrl('file:///var/app/Missing.pdf');
  const listener = jest.fn();

  linkService.subscribeToFiles(listener);

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Missing.pdf', size: null }),
  );
});

test('describes a file from the Android share sheet', async () => {
  const fragment = encodeURIComponent('{"name":"Unit #4.pdf","size":900}');
  const linkService = await launchWithUrl(`content://downloads/7#${fragment}`);

  expect(await new Promise(linkService.subscribeToFiles)).toMatchObject({
    name: 'Unit #4.pdf',
    size: 900,
  });
});

test('delivers a buffered URL only once', async () => {
  const linkService = await launchWithUrl('storypole://check-set?id=1');
  const secondListener = jest.fn();

  linkService.subscribeToLinks(() => {});
  linkService.subscribeToLinks(secondListener);

  expect(secondListener).not.toHaveBeenCalled();
});
