import { createRefusal } from '../refusal.js';
import { COMPANY_DOMAIN } from '../shared/deployment.js';
import { synchronizeEmployee } from './directory.js';

function isIssuedBySignIn(token) {
  return (
    token?.firebase.sign_in_provider === 'custom' &&
    token.companyDomain === COMPANY_DOMAIN
  );
}

function isRevoked(token, account) {
  return token.auth_time * 1000 < Date.parse(account.tokensValidAfterTime);
}

/**
 * Returns the caller's directory entry, or throws SIGN_IN_REQUIRED.
 * An ID token outlives the disabling of its account, so every call looks the account up.
 */
export async function authenticateCaller(callerAuth) {
  const token = callerAuth?.token;
  if (!isIssuedBySignIn(token)) {
    throw createRefusal(
      'SIGN_IN_REQUIRED',
      'the call has no ID token that originates from verifySignInCode',
    );
  }
  const employee = await synchronizeEmployee(callerAuth.uid);
  if (!employee || isRevoked(token, employee.account)) {
    throw createRefusal(
      'SIGN_IN_REQUIRED',
      `account ${callerAuth.uid} is inactive or its session was revoked`,
    );
  }
  return employee.entry;
}
