import { AppRegistry } from 'react-native';

// BackgroundTimers.kt starts the task with this key when the Android activity pauses.
const TASK_KEY = 'BackgroundTimers';

// The native timeout ends the task. Timers run until then.
const waitForNativeTimeout = () => new Promise(() => {});

export function registerBackgroundTimers() {
  AppRegistry.registerHeadlessTask(TASK_KEY, () => waitForNativeTimeout);
}
