import { useEffect, useState } from 'react';

const LOADING_RESULT = { status: 'loading' };

/**
 * Calls `loadValue({ signal })`, a memoized async function, and returns `{ status, value, error }`
 * with a status of 'loading', 'ready' or 'failed'. A replaced `loadValue` is aborted and ignored.
 */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState(LOADING_RESULT);

  useEffect(() => {
    const controller = new AbortController();
    loadValue({ signal: controller.signal })
      .then(
        value => ({ status: 'ready', value }),
        error => ({ status: 'failed', error }),
      )
      .then(
        outcome =>
          !controller.signal.aborted && setResult({ ...outcome, loadValue }),
      );
    return () => controller.abort();
  }, [loadValue]);

  return result.loadValue === loadValue ? result : LOADING_RESULT;
}
