import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { AuthContext } from '../auth/auth-context.js';
import { createAuthSession } from '../auth/auth-session.js';
import { SignInScreen } from '../auth/SignInScreen.js';
import { useAsyncValue } from '../ui/hooks/use-async-value.js';
import { useServices } from '../ui/services-context.js';
import { LaunchScreen } from './LaunchScreen.js';
import { RecoveryScreen } from './RecoveryScreen.js';
import { WorkspaceNavigator } from './WorkspaceNavigator.js';
import { WorkspaceProvider } from './WorkspaceProvider.js';

/** Shows the stored user's workspace, or sign-in if there is none. */
export function AuthGate() {
  const services = useServices();
  const [authSession] = useState(() => createAuthSession(services));
  const { status, error } = useAsyncValue(authSession.loadSession);
  const user = useStore(authSession.store, state => state.user);

  if (error) throw error;
  if (status === 'loading') return <LaunchScreen />;
  return (
    <AuthContext value={authSession}>
      {user?.hasChosenName ? (
        <WorkspaceProvider key={user.id} user={user}>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <WorkspaceNavigator />
          </ErrorBoundary>
        </WorkspaceProvider>
      ) : (
        <SignInScreen />
      )}
    </AuthContext>
  );
}
