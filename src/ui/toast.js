import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const MIN_DURATION_MS = 3000;
const MIN_ACTION_DURATION_MS = 6000;
const DURATION_PER_CHARACTER_MS = 70;

/** `tone` is 'info', 'success' or 'danger'; `action` is `{ label, onPress }`. */
export function showToast(message, { tone = 'info', action } = {}) {
  const minDurationMs = action ? MIN_ACTION_DURATION_MS : MIN_DURATION_MS;
  const duration = Math.max(
    minDurationMs,
    message.length * DURATION_PER_CHARACTER_MS,
  );
  showMessage({ message, type: tone, action, duration });
  AccessibilityInfo.announceForAccessibility(message);
}
