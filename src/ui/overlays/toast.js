import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { createStore } from 'zustand/vanilla';

const MIN_DURATION_MS = 3000;
const MIN_ACTION_DURATION_MS = 6000;
const DURATION_PER_CHARACTER_MS = 70;

export const toastStore = createStore(() => ({ bottomInsetPx: 0 }));

/** Raises toasts above a bottom sheet of this height, so that they cover none of its keys. */
export function setToastInset(bottomInsetPx) {
  toastStore.setState({ bottomInsetPx });
}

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
