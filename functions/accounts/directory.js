import { z } from 'zod';
import { auth, firestore } from '../admin.js';
import { parseRequestData } from '../refusal.js';
import { createLineSchema } from '../schemas.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../shared/limits.js';
import { isWorkEmail, normalizeEmail } from '../shared/work-email.js';
import { getInkColor } from './ink-color.js';
import { deriveDisplayName, getInitials } from './names.js';

const users = firestore.collection('users');
const accountCounterRef = firestore.doc('counters/accounts');

const displayNameSchema = z.object({
  displayName: createLineSchema(MAX_DISPLAY_NAME_LENGTH).min(1),
});

const getAccountEmail = account => normalizeEmail(account.email ?? '');

const getNameFields = displayName => ({
  displayName,
  initials: getInitials(displayName),
});

/** Returns the Authentication account with the given `{ uid }` or `{ email }`, or undefined. */
export async function findAccount(identifier) {
  const { users: accounts } = await auth.getUsers([identifier]);
  return accounts[0];
}

export function isActiveAccount(account) {
  return (
    account !== undefined &&
    !account.disabled &&
    isWorkEmail(getAccountEmail(account))
  );
}

export async function readDirectoryEntry(userId) {
  return (await users.doc(userId).get()).data();
}

function createEntry(account) {
  const entryRef = users.doc(account.uid);
  return firestore.runTransaction(async transaction => {
    const [existingEntry, counter] = await transaction.getAll(
      entryRef,
      accountCounterRef,
    );
    if (existingEntry.exists) {
      return existingEntry.data();
    }
    const accountIndex = counter.get('count') ?? 0;
    const email = getAccountEmail(account);
    const entry = {
      id: account.uid,
      email,
      ...getNameFields(account.displayName || deriveDisplayName(email)),
      hasChosenName: Boolean(account.displayName),
      inkColor: getInkColor(accountIndex),
      role: 'member',
      isDisabled: false,
    };
    transaction.create(entryRef, entry);
    transaction.set(accountCounterRef, { count: accountIndex + 1 });
    return entry;
  });
}

/** Makes `entry` agree with `account` and returns it. Either can be undefined. Entries are never deleted, since route history shows their names. */
async function reconcileEntry(entry, account) {
  const isActive = isActiveAccount(account);
  if (!entry) {
    return isActive ? createEntry(account) : undefined;
  }
  const fields = {
    email: isActive ? getAccountEmail(account) : entry.email,
    isDisabled: !isActive,
  };
  if (fields.email !== entry.email || fields.isDisabled !== entry.isDisabled) {
    await users.doc(entry.id).update(fields);
  }
  return { ...entry, ...fields };
}

/** Looks the account up and updates its directory entry. Returns `{ account, entry }`, or null unless the account is active. */
export async function findEmployee(userId) {
  const storedEntry = await readDirectoryEntry(userId);
  const account = await findAccount({ uid: userId });
  const entry = await reconcileEntry(storedEntry, account);
  return isActiveAccount(account) ? { account, entry } : null;
}

export async function registerAccount({ uid, email }) {
  if (email) {
    await findEmployee(uid);
  } else {
    // Anonymous sign-up bypasses blocking functions, and the account could link a company address later.
    await auth.updateUser(uid, { disabled: true });
  }
}

async function listAccountsById() {
  const accountsById = new Map();
  let pageToken;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    page.users.forEach(account => accountsById.set(account.uid, account));
    pageToken = page.pageToken;
  } while (pageToken);
  return accountsById;
}

export async function synchronizeDirectory() {
  // Entries are read first, so an account created meanwhile is not mistaken for a deleted one.
  const { docs } = await users.get();
  const entriesById = new Map(docs.map(entry => [entry.id, entry.data()]));
  const accountsById = await listAccountsById();
  const userIds = new Set([...entriesById.keys(), ...accountsById.keys()]);
  for (const userId of userIds) {
    await reconcileEntry(entriesById.get(userId), accountsById.get(userId));
  }
}

export async function handleSetDisplayName(data, caller) {
  const { displayName } = parseRequestData(displayNameSchema, data);
  const fields = { ...getNameFields(displayName), hasChosenName: true };
  await users.doc(caller.id).update(fields);
  return { ...caller, ...fields };
}
