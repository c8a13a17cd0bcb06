import { defineSecret, defineString } from 'firebase-functions/params';
import { FIREBASE_OPTIONS, FUNCTIONS_REGION } from './shared/deployment.js';

/** For example `smtps://user:password@smtp.example.com:465`. */
export const smtpUrl = defineSecret('SMTP_URL');

/** The HMAC key of stored sign-in codes. An unkeyed hash of six digits is trivial to reverse. */
export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');

export const hostedPageUrl = defineString('HOSTED_PAGE_URL', {
  description: 'The public address of the openApp function, used in emails.',
  default: `https://${FUNCTIONS_REGION}-${FIREBASE_OPTIONS.projectId}.cloudfunctions.net/openApp`,
});
