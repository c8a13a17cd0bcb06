import { createMemoryStore } from '../../dev/node/services.js';
import { createAuthSession } from '../../src/auth/auth-session.js';

const USER = { id: 'field-lead', displayName: 'Field Lead' };

test('signs the user out, also for the next start, while the backend does not respond', async () => {
  const backend = {
    verifySignInCode: async () => USER,
    subscribeToAuthState: jest.fn(),
    subscribeToProfile: jest.fn(),
    signOut: () => new Promise(() => {}),
  };
  const services = { backend, secureStore: createMemoryStore() };
  const authSession = createAuthSession(services);
  await authSession.verifyCode('123456');
  authSession.subscribeToUser(USER.id);
  const [, deliverProfile] = backend.subscribeToProfile.mock.calls[0];

  authSession.signOut();
  deliverProfile(USER);
  await new Promise(setImmediate);

  const restartedSession = createAuthSession(services);
  await restartedSession.loadSession();
  expect(authSession.store.getState().user).toBeNull();
  expect(restartedSession.store.getState().user).toBeNull();
});
