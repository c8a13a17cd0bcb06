import './support/server-environment.js';
import {
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  createTestAccount,
  createTestEmail,
  setAccountDisabled,
} from '../../dev/backend/testing/accounts.js';
import { signInByEmail } from '../../dev/backend/testing/clients.js';
import { getTestAdmin } from '../../dev/backend/testing/test-backend.js';
import { waitUntil } from '../../dev/backend/wait-until.js';
import {
  findAccount,
  readDirectoryEntry,
  synchronizeDirectory,
} from '../../functions/accounts/directory.js';
import { auth, firestore } from '../../functions/admin.js';
import { callFunction } from '../../src/backend/session.js';
import {
  getResultCode,
  setUpTestDevices,
  waitForValue,
} from './support/test-devices.js';

const { openDevice, signInNewUser } = setUpTestDevices();
const EMPLOYEE_FUNCTION_NAMES = [
  'setDisplayName',
  'createCheckSet',
  'routeCheckSet',
];

afterAll(() => firestore.terminate());

function readDirectory(backend, userId) {
  return waitForValue((...callbacks) =>
    backend.subscribeToDirectory(userId, ...callbacks),
  );
}

describe('an issued account', () => {
  test('appears in the directory with initials', async () => {
    const { backend, user } = await signInNewUser('Field Lead');
    const { id, email } = await createTestAccount({
      displayName: 'Shop Foreman',
    });

    const directory = await readDirectory(backend, user.id);

    const entry = directory.find(candidate => candidate.id === id);
    expect(entry).toMatchObject({
      email,
      initials: 'SF',
      role: 'member',
      isDisabled: false,
    });
  });

  test('gets its own ink colour when others are issued at the same time', async () => {
    const accounts = await Promise.all(
      Array.from({ length: 3 }, () => createTestAccount()),
    );

    expect(new Set(accounts.map(({ inkColor }) => inkColor)).size).toBe(3);
  });

  test('has no chosen name at its first sign-in', async () => {
    const { user } = await signInNewUser();

    expect(user.hasChosenName).toBe(false);
  });

  test('takes its initials from the name that the user types', async () => {
    const { backend, user } = await signInNewUser();

    await backend.setDisplayName('  Ébéniste   en chef\n');

    const profile = await waitForValue((...callbacks) =>
      backend.subscribeToProfile(user.id, ...callbacks),
    );
    expect(profile).toEqual({
      ...user,
      displayName: 'Ébéniste en chef',
      initials: 'ÉC',
      hasChosenName: true,
    });
  });

  test.each([' ', 'x'.repeat(61)])('cannot be named %p', async name => {
    const { backend } = await signInNewUser();

    expect(await getResultCode(backend.setDisplayName(name))).toBe(
      'INVALID_REQUEST',
    );
  });

  test('cannot set its role or ink colour along with its name', async () => {
    const { firebase, user } = await signInNewUser('Field Lead');

    await callFunction(firebase, 'setDisplayName', {
      displayName: 'Field Lead',
      role: 'admin',
      inkColor: '#000000',
    });

    expect(await readDirectoryEntry(user.id)).toEqual(user);
  });

  test('gets nothing from a sign-in with the password set in the console', async () => {
    const { backend, firebase } = openDevice();
    const { id, email } = await createTestAccount();
    await auth.updateUser(id, { password: 'console-password' });

    await signInWithEmailAndPassword(firebase.auth, email, 'console-password');

    expect(await getResultCode(readDirectory(backend, id))).toBe(
      'PERMISSION_DENIED',
    );
    expect(await getResultCode(backend.setDisplayName('Field Lead'))).toBe(
      'SIGN_IN_REQUIRED',
    );
  });
});

describe('a client without an issued account', () => {
  test('cannot sign up with a company address', async () => {
    const email = createTestEmail();

    const signUp = createUserWithEmailAndPassword(
      openDevice().firebase.auth,
      email,
      'own-password',
    );

    await expect(signUp).rejects.toThrow('client sign-up is disabled');
    expect(await findAccount({ email })).toBeUndefined();
  });

  test('has its anonymous account disabled and left out of the directory', async () => {
    // An account without an address. A client's own sign-in call would race with the trigger.
    const user = await auth.createUser({});

    await waitUntil(
      async () => (await findAccount({ uid: user.uid })).disabled,
      'the account to be disabled',
    );

    expect(await readDirectoryEntry(user.uid)).toBeUndefined();
  });

  test.each(EMPLOYEE_FUNCTION_NAMES)('cannot call %s', async functionName => {
    const call = callFunction(openDevice().firebase, functionName, {});

    expect(await getResultCode(call)).toBe('SIGN_IN_REQUIRED');
  });
});

describe('a disabled account', () => {
  async function signInAndDisable() {
    const client = await signInNewUser('Field Lead');
    await setAccountDisabled(client.user.id, true);
    return client;
  }

  test.each(EMPLOYEE_FUNCTION_NAMES)(
    'cannot call %s with its unexpired token',
    async functionName => {
      const { firebase } = await signInAndDisable();

      expect(
        await getResultCode(callFunction(firebase, functionName, {})),
      ).toBe('SIGN_IN_REQUIRED');
    },
  );

  test('is signed out by its first refused call', async () => {
    const { backend } = await signInAndDisable();

    await getResultCode(backend.setDisplayName('Field Lead'));

    expect(await waitForValue(backend.subscribeToAuthState)).toBeNull();
  });

  test('cannot read once the directory is synchronized', async () => {
    const { backend, user } = await signInAndDisable();

    await synchronizeDirectory();

    expect(await getResultCode(readDirectory(backend, user.id))).toBe(
      'PERMISSION_DENIED',
    );
  });

  test('is signed out by its first refused listener', async () => {
    const { backend, user } = await signInAndDisable();
    await synchronizeDirectory();

    await getResultCode(readDirectory(backend, user.id));

    expect(
      await waitForValue(
        backend.subscribeToAuthState,
        userId => userId !== user.id,
      ),
    ).toBeNull();
  });
});

test('a revoked session cannot call a function', async () => {
  const { backend, user } = await signInNewUser('Field Lead');
  const validSinceSeconds = Math.ceil(Date.now() / 1000) + 1;
  await getTestAdmin().updateAccount(user.id, {
    validSince: String(validSinceSeconds),
  });

  expect(await getResultCode(backend.setDisplayName('Field Lead'))).toBe(
    'SIGN_IN_REQUIRED',
  );
});

describe('synchronizeDirectory', () => {
  test.each([
    ['disabled', id => setAccountDisabled(id, true)],
    ['deleted', id => auth.deleteUser(id)],
    [
      'moved to another domain',
      id => auth.updateUser(id, { email: `${id}@other.test` }),
    ],
  ])(
    'marks an account that was %s and keeps its name',
    async (description, changeAccount) => {
      const user = await createTestAccount({ displayName: 'Shop Foreman' });
      await changeAccount(user.id);

      await synchronizeDirectory();

      expect(await readDirectoryEntry(user.id)).toEqual({
        ...user,
        isDisabled: true,
      });
    },
  );

  test('restores an account that was enabled again', async () => {
    const user = await createTestAccount();
    await setAccountDisabled(user.id, true);
    await synchronizeDirectory();
    await setAccountDisabled(user.id, false);

    await synchronizeDirectory();

    expect(await readDirectoryEntry(user.id)).toEqual(user);
  });

  test('adds an account that has no entry', async () => {
    const { id, email } = await createTestAccount();
    await firestore.doc(`users/${id}`).delete();

    await synchronizeDirectory();

    expect(await readDirectoryEntry(id)).toMatchObject({ email });
  });
});

describe('a shared device', () => {
  test("does not send one user's request in another's session", async () => {
    const { backend, user } = await signInNewUser('Field Lead');
    await signInByEmail(backend, (await createTestAccount()).email);

    expect(await getResultCode(backend.createCheckSet(user.id, {}))).toBe(
      'SIGN_IN_REQUIRED',
    );
  });

  test('resumes a subscription when its user signs in again', async () => {
    const { backend, user } = await signInNewUser('Field Lead');
    await backend.signOut();
    const directory = readDirectory(backend, user.id);

    await signInByEmail(backend, user.email);

    expect(await directory).toContainEqual(user);
  });
});
