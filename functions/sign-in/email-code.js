import { randomInt } from 'node:crypto';
import { findAccount, isActiveAccount } from '../accounts/directory.js';
import { firestore } from '../admin.js';
import { sendEmail } from '../mail/send-email.js';
import { renderSignInEmail } from '../mail/sign-in-email.js';
import { SIGN_IN_CODE_LENGTH } from '../shared/limits.js';
import { hashSignInCode } from './hashes.js';

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Returns false if the request already has a code, since a trigger can be delivered twice. */
function storeCode(requestRef, userId, code) {
  return firestore.runTransaction(async transaction => {
    const request = await transaction.get(requestRef);
    if (!request.exists || request.get('codeHash') !== null) {
      return false;
    }
    transaction.update(requestRef, {
      userId,
      codeHash: hashSignInCode(requestRef.id, code),
    });
    return true;
  });
}

/** Emails a code for a new sign-in request, if its address belongs to an active account. */
export async function emailSignInCode(requestSnapshot) {
  const email = requestSnapshot.get('email');
  const account = await findAccount({ email });
  if (!isActiveAccount(account)) {
    return;
  }
  const code = generateCode();
  if (await storeCode(requestSnapshot.ref, account.uid, code)) {
    await sendEmail(email, renderSignInEmail(code));
  }
}
