import { randomBytes } from 'node:crypto';
import { COMPANY_DOMAIN } from '../../../functions/shared/deployment.js';
import { getTestAdmin } from './test-backend.js';

/** Returns a work email that no other test uses. */
export function createTestEmail(displayName = 'New Hire') {
  const words = displayName.toLowerCase().match(/[a-z]+/g) ?? [];
  const suffix = randomBytes(4).toString('hex');
  return `${[...words.slice(0, 2), suffix].join('.')}@${COMPANY_DOMAIN}`;
}

/** Issues an account with a unique address and returns its directory entry. `inkColor` replaces the assigned colour. */
export async function createTestAccount({ displayName, inkColor } = {}) {
  const admin = getTestAdmin();
  const user = await admin.createAccount({
    id: randomBytes(14).toString('hex'),
    email: createTestEmail(displayName),
    displayName,
  });
  if (!inkColor) {
    return user;
  }
  await admin.mergeDocument(`users/${user.id}`, { inkColor });
  return { ...user, inkColor };
}

export function setAccountDisabled(userId, isDisabled) {
  return getTestAdmin().updateAccount(userId, { disableUser: isDisabled });
}
