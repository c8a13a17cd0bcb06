import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAuthSession } from '../auth/auth-context.js';
import { useAsyncValue } from '../ui/hooks/use-async-value.js';
import { useServices } from '../ui/services-context.js';
import { WorkspaceContext } from '../ui/workspace-context.js';
import { LaunchScreen } from './LaunchScreen.js';
import { loadWorkspace } from './workspace.js';

function startWorkspace({ library, importQueue, settings, sync }) {
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState !== 'active') library.saveOpenDocuments();
  });
  const unsubscribeFromSettings = settings.subscribeToServer();
  sync.startSync();
  return () => {
    sync.stopSync();
    importQueue.store.getState().jobs.forEach(importQueue.removeJob);
    unsubscribeFromSettings();
    appStateSubscription.remove();
  };
}

/** Mount with `key={user.id}`, so that no store outlives its user. */
export function WorkspaceProvider({ user, children }) {
  const services = useServices();
  const authSession = useAuthSession();
  // The stores keep this one object. A changed name is copied into it, so that open documents stay open.
  const [author] = useState(() => ({ ...user }));
  const { value: stores, error } = useAsyncValue(
    useCallback(
      () => loadWorkspace({ services, user: author }),
      [services, author],
    ),
  );
  const workspace = useMemo(
    () => stores && { ...stores, user },
    [stores, user],
  );

  useEffect(() => {
    Object.assign(author, user);
  }, [author, user]);
  useEffect(() => authSession.subscribeToUser(user.id), [authSession, user.id]);
  useEffect(() => stores && startWorkspace(stores), [stores]);

  if (error) throw error;
  if (!workspace) return <LaunchScreen />;
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}
