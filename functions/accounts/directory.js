import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';
import { auth, firestore } from '../admin.js';
import { parseRequestData } from '../refusal.js';
import { createLineSchema } from '../schemas.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../shared/limits.js';
import { isWorkEmail, normalizeEmail } from '../shared/work-email.js';
import { chooseInkColor } from './ink-color.js';
import { deriveDisplayName, getInitials } from './names.js';

const users = firestore.collection('users');
const inkColors = firestore.collection('inkColors');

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

/** Returns false if the document exists. Unlike a transaction, this holds no lock for other callers to wait on. */
async function createIfAbsent(documentRef, data) {
  try {
    await documentRef.create(data);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}

async function reserveInkColor(userId) {
  const assignedColors = (await inkColors.get()).docs.map(({ id }) => id);
  const inkColor = chooseInkColor(assignedColors);
  const areAllColorsAssigned = assignedColors.includes(inkColor);
  const isReserved = await createIfAbsent(inkColors.doc(inkColor), { userId });
  return isReserved || areAllColorsAssigned
    ? inkColor
    : reserveInkColor(userId);
}

async function createEntry(account) {
  const email = getAccountEmail(account);
  const entry = {
    id: account.uid,
    email,
    ...getNameFields(account.displayName || deriveDisplayName(email)),
    hasChosenName: Boolean(account.displayName),
    inkColor: await reserveInkColor(account.uid),
    role: 'member',
    isDisabled: false,
  };
  const isCreated = await createIfAbsent(users.doc(entry.id), entry);
  return isCreated ? entry : readDirectoryEntry(entry.id);
}

/** `entry` and `account` can each be undefined. */
function isEntryCurrent(entry, account) {
  return isActiveAccount(account)
    ? entry?.email === getAccountEmail(account) && !entry.isDisabled
    : !entry || entry.isDisabled;
}

/** Makes `entry` agree with `account` and returns it. Entries are never deleted, since route history shows their names. */
async function reconcileEntry(entry, account) {
  if (isEntryCurrent(entry, account)) {
    return entry;
  }
  if (!entry) {
    return createEntry(account);
  }
  const fields = isActiveAccount(account)
    ? { isDisabled: false, email: getAccountEmail(account) }
    : { isDisabled: true };
  await users.doc(entry.id).update(fields);
  return { ...entry, ...fields };
}

/** Looks the account up and updates its directory entry. Returns `{ account, entry }`, or null unless the account is active. */
export async function synchronizeEmployee(userId) {
  const storedEntry = await readDirectoryEntry(userId);
  const account = await findAccount({ uid: userId });
  const entry = await reconcileEntry(storedEntry, account);
  return isActiveAccount(account) ? { account, entry } : null;
}

export async function registerAccount({ uid, email }) {
  if (email) {
    await synchronizeEmployee(uid);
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
  const { docs } = await users.get();
  const entriesById = new Map(docs.map(entry => [entry.id, entry.data()]));
  const accountsById = await listAccountsById();
  const userIds = new Set([...entriesById.keys(), ...accountsById.keys()]);
  for (const userId of userIds) {
    if (!isEntryCurrent(entriesById.get(userId), accountsById.get(userId))) {
      await synchronizeEmployee(userId);
    }
  }
}

export async function handleSetDisplayName(data, caller) {
  const { displayName } = parseRequestData(displayNameSchema, data);
  const fields = { ...getNameFields(displayName), hasChosenName: true };
  await users.doc(caller.id).update(fields);
  return { ...caller, ...fields };
}
