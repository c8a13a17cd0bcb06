import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { COMPANY_DOMAIN } from '../../functions/shared/deployment.js';
import {
  isWorkEmail,
  normalizeEmail,
} from '../../functions/shared/work-email.js';
import { CodedError } from '../core/coded-error.js';
import { throwConvertedError } from './backend-error.js';
import {
  callFunction,
  callFunctionAsUser,
  getSessionUserId,
} from './session.js';

const VERIFIER_BYTE_COUNT = 32;

export function createAuthApi({ firebase, crypto, base64 }) {
  const { auth } = firebase;
  return {
    companyDomain: COMPANY_DOMAIN,

    /** Returns the `signInRequest` for `verifySignInCode`. Its verifier binds the emailed code to this device. */
    async requestSignInCode({ email: typedEmail }) {
      const email = normalizeEmail(typedEmail);
      if (!isWorkEmail(email)) {
        throw new CodedError(
          'NOT_WORK_EMAIL',
          `email is not an address at ${COMPANY_DOMAIN}`,
        );
      }
      const verifier = base64.encodeBytes(
        crypto.getRandomBytes(VERIFIER_BYTE_COUNT),
      );
      const { requestId } = await callFunction(firebase, 'requestSignInCode', {
        email,
        verifierHash: await crypto.hashBytes(
          new TextEncoder().encode(verifier),
        ),
      });
      return { requestId, verifier, email };
    },

    /** Signs in and returns the user's directory entry. */
    async verifySignInCode({ signInRequest: { requestId, verifier }, code }) {
      const { customToken, user } = await callFunction(
        firebase,
        'verifySignInCode',
        { requestId, verifier, code: code.replace(/\s/g, '') },
      );
      await signInWithCustomToken(auth, customToken).catch(throwConvertedError);
      return user;
    },

    async setDisplayName(displayName) {
      const userId = await getSessionUserId(firebase);
      return callFunctionAsUser(firebase, userId, 'setDisplayName', {
        displayName,
      });
    },

    subscribeToAuthState: onChange =>
      onAuthStateChanged(auth, user => onChange(user?.uid ?? null)),

    signOut: () => signOut(auth),
  };
}
