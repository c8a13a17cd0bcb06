import { createStore } from 'zustand/vanilla';

const PROFILE_KEY = 'profile';
// The request outlives the process: the system can end the app while the user reads their mail.
const SIGN_IN_REQUEST_KEY = 'sign-in-request';

/** True once the backend reports that it no longer accepts the stored user. Editing continues. */
export function selectIsSignInExpired({ user, backendUserId }) {
  return (
    user !== null && backendUserId !== undefined && backendUserId !== user.id
  );
}

/** The signed-in user, read from `secureStore` so that a start needs no network. */
export function createAuthSession({ backend, secureStore }) {
  const store = createStore(() => ({
    user: null,
    signInRequest: null,
    // Undefined until the backend has restored its session, which can take a minute offline.
    backendUserId: undefined,
  }));

  const readStoredJson = async key =>
    JSON.parse(await secureStore.getItem(key));
  const writeStoredJson = (key, value) =>
    secureStore.setItem(key, JSON.stringify(value));

  async function saveUser(user) {
    await writeStoredJson(PROFILE_KEY, user);
    store.setState({ user });
  }

  async function clearSignInRequest() {
    await secureStore.removeItem(SIGN_IN_REQUEST_KEY);
    store.setState({ signInRequest: null });
  }

  return {
    store,

    async loadSession() {
      const [user, signInRequest] = await Promise.all([
        readStoredJson(PROFILE_KEY),
        readStoredJson(SIGN_IN_REQUEST_KEY),
      ]);
      store.setState({ user, signInRequest });
    },

    /** Tracks expiry and profile changes of `userId`. Returns the function that unsubscribes. */
    subscribeToUser(userId) {
      const unsubscribeFromAuthState = backend.subscribeToAuthState(
        backendUserId => store.setState({ backendUserId }),
      );
      const unsubscribeFromProfile = backend.subscribeToProfile(
        userId,
        user => store.getState().user?.id === userId && saveUser(user),
      );
      return () => {
        unsubscribeFromAuthState();
        unsubscribeFromProfile();
      };
    },

    async requestCode(email) {
      const signInRequest = await backend.requestSignInCode({ email });
      await writeStoredJson(SIGN_IN_REQUEST_KEY, signInRequest);
      store.setState({ signInRequest });
    },

    async verifyCode(code) {
      const user = await backend.verifySignInCode({
        signInRequest: store.getState().signInRequest,
        code,
      });
      store.setState({ backendUserId: user.id });
      await saveUser(user);
      await clearSignInRequest();
    },

    saveDisplayName: async displayName =>
      saveUser(await backend.setDisplayName(displayName)),

    /** Closes the workspace first: `backend.signOut` waits until the backend has restored its session. */
    async signOut() {
      store.setState({ user: null, signInRequest: null });
      await secureStore.removeItem(PROFILE_KEY);
      await clearSignInRequest();
      await backend.signOut();
    },
  };
}
