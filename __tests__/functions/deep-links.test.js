import { parseDeepLink } from '../../functions/shared/deep-links.js';

test.each([
  ['storypole://sign-in?code=012345', { kind: 'sign-in', code: '012345' }],
  ['storypole://sign-in/?code=012345', { kind: 'sign-in', code: '012345' }],
  [
    'storypole://check-set?id=1f-2e',
    { kind: 'check-set', checkSetId: '1f-2e' },
  ],
  ['storypole://check-set?id=../users', null],
  ['storypole://sign-in?code=', null],
  ['file:///Inbox/sign-in?code=012345', null],
])('parses %s as %j', (url, expectedTarget) => {
  expect(parseDeepLink(url)).toEqual(expectedTarget);
});
