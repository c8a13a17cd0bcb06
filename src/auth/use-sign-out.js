import { showToast } from '../ui/overlays/toast.js';
import { useAuthSession } from './auth-context.js';

/** Returns a function that signs the user out and shows a toast if that fails. */
export function useSignOut() {
  const authSession = useAuthSession();
  return () =>
    authSession
      .signOut()
      .catch(() =>
        showToast("Couldn't sign out. Try again.", { tone: 'danger' }),
      );
}
