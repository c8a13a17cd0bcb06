import { getServiceUrl } from '../addresses.js';
import { waitUntil } from '../wait-until.js';
import { getTestAddresses } from './test-backend.js';

export const SIGN_IN_SUBJECT = /^(\d+) is your Storypole sign-in code$/;

/** Returns the messages sent to `email` whose subject matches, oldest first. */
export async function listMail(email, { subject = /^/ } = {}) {
  const mailboxUrl = getServiceUrl(getTestAddresses(), 'mailbox');
  const response = await fetch(
    `${mailboxUrl}/api/messages?to=${encodeURIComponent(email)}`,
  );
  const messages = await response.json();
  return messages.filter(message => subject.test(message.subject));
}

export function waitForMail(email, { subject, index = 0 } = {}) {
  return waitUntil(
    async () => (await listMail(email, { subject }))[index],
    `message ${index} to ${email}`,
  );
}

/** Returns the code in the `index`-th sign-in message to `email`. */
export async function waitForSignInCode(email, { index } = {}) {
  const message = await waitForMail(email, { subject: SIGN_IN_SUBJECT, index });
  return SIGN_IN_SUBJECT.exec(message.subject)[1];
}

/** Runs `requestCode` and returns the code that it causes to be mailed to `email`. */
export async function receiveCode(email, requestCode) {
  const earlierMail = await listMail(email, { subject: SIGN_IN_SUBJECT });
  await requestCode();
  return waitForSignInCode(email, { index: earlierMail.length });
}
