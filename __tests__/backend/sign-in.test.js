import { createHash } from 'node:crypto';
import { startHttpServer } from '../../dev/backend/ports.js';
import {
  createTestAccount,
  createTestEmail,
  setAccountDisabled,
} from '../../dev/backend/testing/accounts.js';
import { requestEmailedCode } from '../../dev/backend/testing/clients.js';
import {
  listMail,
  waitForMail,
  waitForSignInCode,
} from '../../dev/backend/testing/mail.js';
import {
  getTestAddresses,
  getTestAdmin,
} from '../../dev/backend/testing/test-backend.js';
import { COMPANY_DOMAIN } from '../../functions/shared/deployment.js';
import { callFunction } from '../../src/backend/session.js';
import {
  getResultCode,
  setUpTestDevices,
  waitForValue,
} from './support/test-devices.js';

const { openDevice } = setUpTestDevices();

let backend;
let firebase;

beforeEach(() => {
  ({ backend, firebase } = openDevice());
});

async function startSignIn() {
  const account = await createTestAccount({ displayName: 'Field Lead' });
  const attempt = await requestEmailedCode(backend, account.email);
  const wrongCode = attempt.code === '000000' ? '000001' : '000000';
  return {
    account,
    attempt,
    wrongAttempt: { ...attempt, code: wrongCode },
    requestPath: `signInRequests/${attempt.signInRequest.requestId}`,
  };
}

const verifyAttempt = attempt =>
  getResultCode(backend.verifySignInCode(attempt));
const requestCode = email =>
  getResultCode(backend.requestSignInCode({ email }));

async function repeatSequentially(count, runTask) {
  const results = [];
  while (results.length < count) {
    results.push(await runTask());
  }
  return results;
}

const SIX_WRONG_ATTEMPT_RESULTS = [
  'WRONG_CODE',
  'WRONG_CODE',
  'WRONG_CODE',
  'WRONG_CODE',
  'TOO_MANY_ATTEMPTS',
  'TOO_MANY_ATTEMPTS',
];

describe('requesting a code', () => {
  test('accepts an address with upper case and stray spaces', async () => {
    const { id, email } = await createTestAccount();
    const signInRequest = await backend.requestSignInCode({
      email: ` ${email.toUpperCase()}\u00a0`,
    });
    const code = await waitForSignInCode(email);

    await backend.verifySignInCode({ signInRequest, code });

    expect(await waitForValue(backend.subscribeToAuthState)).toBe(id);
  });

  test('emails a link to the hosted page with the code in its fragment', async () => {
    const { account, attempt } = await startSignIn();

    const { text } = await waitForMail(account.email);

    expect(text).toContain(`/openApp#sign-in?code=${attempt.code}`);
  });

  test('is refused by the server for another domain', async () => {
    const call = callFunction(firebase, 'requestSignInCode', {
      email: 'field.lead@other.test',
      verifierHash: 'a'.repeat(64),
    });

    expect(await getResultCode(call)).toBe('NOT_WORK_EMAIL');
  });

  test('is limited to five requests in 15 minutes per address', async () => {
    const email = createTestEmail();

    const results = await repeatSequentially(5, () => requestCode(email));
    results.push(await requestCode(email.toUpperCase()));

    expect(results).toEqual(['OK', 'OK', 'OK', 'OK', 'OK', 'RATE_LIMITED']);
  });

  test.each([
    [19, 1, 'OK'],
    [20, 1, 'RATE_LIMITED'],
    [20, 25, 'OK'],
  ])(
    'after %i requests %i h ago is %s',
    async (requestCount, ageHours, expectedResult) => {
      const email = createTestEmail();
      const emailHash = createHash('sha256').update(email).digest('hex');
      await getTestAdmin().mergeDocument(`signInLimits/${emailHash}`, {
        requestTimes: Array(requestCount).fill(
          Date.now() - ageHours * 3_600_000,
        ),
      });

      expect(await requestCode(email)).toBe(expectedResult);
    },
  );

  test('sends nothing to an unknown or a disabled account', async () => {
    const unknownEmail = createTestEmail();
    const disabledAccount = await createTestAccount();
    await setAccountDisabled(disabledAccount.id, true);

    const results = [
      await requestCode(unknownEmail),
      await requestCode(disabledAccount.email),
    ];
    await startSignIn();

    expect(results).toEqual(['OK', 'OK']);
    expect(await listMail(unknownEmail)).toEqual([]);
    expect(await listMail(disabledAccount.email)).toEqual([]);
  });

  test('stores only hashes of the code and the verifier', async () => {
    const { account, requestPath } = await startSignIn();

    expect(await getTestAdmin().readDocument(requestPath)).toEqual({
      email: account.email,
      userId: account.id,
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      verifierHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      failedAttemptCount: 0,
      expiresAt: expect.anything(),
    });
  });
});

describe('verifying a code', () => {
  test('ignores spaces in the code', async () => {
    const { attempt } = await startSignIn();
    const code = `${attempt.code.slice(0, 3)} ${attempt.code.slice(3)} `;

    expect(await verifyAttempt({ ...attempt, code })).toBe('OK');
  });

  test('accepts the right code on the fifth attempt', async () => {
    const { attempt, wrongAttempt } = await startSignIn();
    await repeatSequentially(4, () => verifyAttempt(wrongAttempt));

    expect(await verifyAttempt(attempt)).toBe('OK');
  });

  test('refuses the right code after five wrong ones', async () => {
    const { attempt, wrongAttempt } = await startSignIn();
    await repeatSequentially(5, () => verifyAttempt(wrongAttempt));

    expect(await verifyAttempt(attempt)).toBe('TOO_MANY_ATTEMPTS');
  });

  test('counts parallel attempts', async () => {
    const { wrongAttempt, requestPath } = await startSignIn();

    const results = await Promise.all(
      Array.from({ length: 6 }, () => verifyAttempt(wrongAttempt)),
    );

    expect(results.sort().reverse()).toEqual(SIX_WRONG_ATTEMPT_RESULTS);
    expect(await getTestAdmin().readDocument(requestPath)).toMatchObject({
      failedAttemptCount: 5,
    });
  });

  test('answers for an unknown account as for wrong codes', async () => {
    const signInRequest = await backend.requestSignInCode({
      email: createTestEmail(),
    });

    const results = await repeatSequentially(6, () =>
      verifyAttempt({ signInRequest, code: '123456' }),
    );

    expect(results).toEqual(SIX_WRONG_ATTEMPT_RESULTS);
  });

  test('accepts a code once, also under parallel requests', async () => {
    const { attempt } = await startSignIn();

    const results = await Promise.all([
      verifyAttempt(attempt),
      verifyAttempt(attempt),
    ]);

    expect(results.sort()).toEqual(['CODE_EXPIRED', 'OK']);
  });

  test('refuses an expired code', async () => {
    const { attempt, requestPath } = await startSignIn();
    await getTestAdmin().mergeDocument(requestPath, { expiresAt: new Date() });

    expect(await verifyAttempt(attempt)).toBe('CODE_EXPIRED');
  });

  test("refuses the right code without the requesting device's verifier", async () => {
    const { attempt } = await startSignIn();
    const signInRequest = { ...attempt.signInRequest, verifier: 'other' };

    expect(await verifyAttempt({ ...attempt, signInRequest })).toBe(
      'WRONG_CODE',
    );
  });

  test('refuses an account that was disabled after the code was sent', async () => {
    const { account, attempt } = await startSignIn();
    await setAccountDisabled(account.id, true);

    expect(await verifyAttempt(attempt)).toBe('ACCOUNT_DISABLED');
  });
});

describe('with a failing functions server', () => {
  async function requestCodeFrom(handleRequest, email) {
    const addresses = getTestAddresses();
    const server = await startHttpServer({
      host: addresses.host,
      port: 0,
      handleRequest,
    });
    const ports = { ...addresses.ports, functions: server.port };
    ({ backend } = openDevice({ addresses: { ...addresses, ports } }));
    return requestCode(email).finally(server.stopServer);
  }

  const dropConnection = request => request.destroy();

  test.each([
    'field.lead@other.test',
    `field.lead@${COMPANY_DOMAIN}.other.test`,
    `field.lead@not${COMPANY_DOMAIN}`,
    `field.lead@other.test@${COMPANY_DOMAIN}`,
    `outsider,field.lead@${COMPANY_DOMAIN}`,
    `@${COMPANY_DOMAIN}`,
    '',
  ])('rejects %p before any call', async email => {
    expect(await requestCodeFrom(dropConnection, email)).toBe('NOT_WORK_EMAIL');
  });

  test('reports a dropped connection as UNAVAILABLE', async () => {
    expect(await requestCodeFrom(dropConnection, createTestEmail())).toBe(
      'UNAVAILABLE',
    );
  });

  test("does not take a proxy's 403 for a refusal", async () => {
    const sendForbidden = (request, response) => response.writeHead(403).end();

    expect(await requestCodeFrom(sendForbidden, createTestEmail())).toBe(
      'UNAVAILABLE',
    );
  });
});
