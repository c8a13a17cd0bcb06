import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AuthGate } from './shell/AuthGate.js';
import { RecoveryScreen } from './shell/RecoveryScreen.js';
import { ToastHost } from './ui/overlays/ToastHost.js';
import { ServicesContext } from './ui/services-context.js';

/** `services` holds every adapter to the device and the backend; docs/architecture.md lists them. */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <AuthGate />
          </ErrorBoundary>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
