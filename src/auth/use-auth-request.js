import { useRef, useState } from 'react';

const ERROR_MESSAGES = {
  NOT_WORK_EMAIL: 'Use your company work email',
  RATE_LIMITED: 'Too many codes were sent to this address. Try again later.',
  WRONG_CODE: "That code isn't right. Check the newest email and try again.",
  CODE_EXPIRED: 'That code has expired. Send a new one.',
  TOO_MANY_ATTEMPTS: 'Too many tries. Send a new code.',
  ACCOUNT_DISABLED: 'This account is disabled. Ask your administrator.',
  SIGN_IN_REQUIRED: 'Your sign-in has expired. Sign in again first.',
  UNAVAILABLE:
    "Couldn't reach the server. Check your connection and try again.",
};
const DEFAULT_ERROR_MESSAGE = "That didn't work. Try again.";

/** Runs one account request at a time. `runRequest(name, request)` sets `pendingRequestName` while it runs. */
export function useAuthRequest() {
  const [pendingRequestName, setPendingRequestName] = useState(null);
  const [error, setError] = useState(null);
  const isPendingRef = useRef(false);

  async function runRequest(name, request) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingRequestName(name);
    setError(null);
    await request().catch(setError);
    isPendingRef.current = false;
    setPendingRequestName(null);
  }

  return {
    runRequest,
    pendingRequestName,
    errorCode: error?.code,
    errorMessage:
      error && (ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE),
    clearError: () => setError(null),
  };
}
