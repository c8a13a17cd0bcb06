import { readFileSync } from 'node:fs';
import { AppRegistry } from 'react-native';
import { registerBackgroundTimers } from '../../src/platform/background-timers.js';

test('registers the headless task that the Android activity starts', () => {
  const kotlinSource = readFileSync(
    'android/app/src/main/java/com/storypole/BackgroundTimers.kt',
    'utf8',
  );
  const [, expectedKey] = /TASK_KEY = "(\w+)"/.exec(kotlinSource);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  registerBackgroundTimers();

  expect(registerTask).toHaveBeenCalledWith(expectedKey, expect.any(Function));
});
