import { z } from 'zod';
import { synchronizeEmployee } from '../accounts/directory.js';
import { auth, firestore } from '../admin.js';
import { createRefusal, parseRequestData } from '../refusal.js';
import { idSchema } from '../schemas.js';
import { COMPANY_DOMAIN } from '../shared/deployment.js';
import { areHashesEqual, hashSignInCode, hashText } from './hashes.js';

const MAX_ATTEMPT_COUNT = 5;

const attemptSchema = z.object({
  requestId: idSchema,
  verifier: z.string(),
  code: z.string(),
});

/**
 * Consumes one attempt and returns `{ userId }` or `{ refusalCode }`.
 * A refusal is returned because throwing would roll the attempt count back.
 */
async function consumeAttempt(transaction, { requestId, verifier, code }) {
  const requestRef = firestore.doc(`signInRequests/${requestId}`);
  const request = (await transaction.get(requestRef)).data();
  if (!request || request.expiresAt.toMillis() <= Date.now()) {
    return { refusalCode: 'CODE_EXPIRED' };
  }
  if (request.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
    return { refusalCode: 'TOO_MANY_ATTEMPTS' };
  }
  const codeHash = hashSignInCode(requestId, code);
  const isCorrect =
    areHashesEqual(request.verifierHash, hashText(verifier)) &&
    request.codeHash !== null &&
    areHashesEqual(request.codeHash, codeHash);
  if (isCorrect) {
    transaction.delete(requestRef);
    return { userId: request.userId };
  }
  const failedAttemptCount = request.failedAttemptCount + 1;
  transaction.update(requestRef, { failedAttemptCount });
  const hasAttemptsLeft = failedAttemptCount < MAX_ATTEMPT_COUNT;
  return { refusalCode: hasAttemptsLeft ? 'WRONG_CODE' : 'TOO_MANY_ATTEMPTS' };
}

/** Exchanges an emailed code and the requesting device's verifier for `{ customToken, user }`. */
export async function handleVerifySignInCode(data) {
  const attempt = parseRequestData(attemptSchema, data);
  const { userId, refusalCode } = await firestore.runTransaction(transaction =>
    consumeAttempt(transaction, attempt),
  );
  if (refusalCode) {
    throw createRefusal(
      refusalCode,
      `code was not accepted for requestId ${attempt.requestId}`,
    );
  }
  const employee = await synchronizeEmployee(userId);
  if (!employee) {
    throw createRefusal('ACCOUNT_DISABLED', `account ${userId} is inactive`);
  }
  // The claim is never stored on the account, so a password or any other sign-in method lacks it.
  const customToken = await auth.createCustomToken(userId, {
    companyDomain: COMPANY_DOMAIN,
  });
  return { customToken, user: employee.entry };
}
