import { useEffect, useState } from 'react';

const LOADING_RESULT = { status: 'loading' };

/**
 * Calls `loadValue`, a memoized async function, and returns `{ status, value }` with a status of
 * 'loading', 'ready' or 'failed'. The result of an earlier `loadValue` is never returned.
 */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState(LOADING_RESULT);

  useEffect(() => {
    let isCurrent = true;
    loadValue()
      .then(
        value => ({ status: 'ready', value }),
        error => ({ status: 'failed', error }),
      )
      .then(outcome => isCurrent && setResult({ ...outcome, loadValue }));
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result.loadValue === loadValue ? result : LOADING_RESULT;
}
