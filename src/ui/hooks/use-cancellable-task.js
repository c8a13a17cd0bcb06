import { useEffect, useRef, useState } from 'react';

const IDLE_STATE = { status: 'idle', progress: null, error: null };

/**
 * Runs one long task at a time and returns its `status` ('idle', 'running' or 'failed'),
 * `progress` and `error`. The task receives `{ signal, onProgress }` and is aborted on unmount.
 */
export function useCancellableTask() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  async function runTask(task) {
    cancelTask();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = patch =>
      !signal.aborted && setState({ ...IDLE_STATE, ...patch });

    updateState({ status: 'running' });
    try {
      await task({
        signal,
        onProgress: progress => updateState({ status: 'running', progress }),
      });
      updateState({ status: 'idle' });
    } catch (error) {
      updateState({ status: 'failed', error });
    }
  }

  return { ...state, runTask, cancelTask };
}
