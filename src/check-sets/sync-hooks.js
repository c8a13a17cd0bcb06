import { useMemo } from 'react';
import { useStore } from 'zustand';
import { findCheckSetRecord } from '../sync/check-set-documents.js';
import { selectAction, selectCheckSet } from '../sync/selectors.js';
import { useWorkspace } from '../ui/workspace-context.js';

const UNKNOWN_USER = { displayName: 'A colleague', initials: '?' };

export function useSyncState(selector) {
  return useStore(useWorkspace().sync.store, selector);
}

export const useCheckSet = checkSetId =>
  useSyncState(state => selectCheckSet(state, checkSetId));

export const useQueuedAction = checkSetId =>
  useSyncState(state => selectAction(state, checkSetId));

export function useCheckSetRecord(checkSetId) {
  return useStore(useWorkspace().library.store, ({ records }) =>
    findCheckSetRecord(records, checkSetId),
  );
}

/** Returns `getUser(userId)`, whose result has `isSelf` and is never undefined. */
export function useUserLookup() {
  const { user } = useWorkspace();
  const directory = useSyncState(state => state.directory);
  return useMemo(() => {
    const usersById = new Map(directory.map(entry => [entry.id, entry]));
    usersById.set(user.id, { ...user, isSelf: true });
    return userId => usersById.get(userId) ?? UNKNOWN_USER;
  }, [directory, user]);
}
