import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../core/task-queue.js';
import { throwIfAborted } from '../core/time-slicer.js';

// The outcome of the import does not depend on this, so a failure is only logged.
async function releaseSource(file) {
  try {
    await file.releaseSource?.();
  } catch (error) {
    console.warn(`releaseSource of file ${file.name} failed`, error);
  }
}

/**
 * Imports files one at a time. A job is `{ id, fileName, progress, error, passwordPrompt }`.
 * It leaves the store when it succeeds or is removed; a failed job stays until it is removed.
 */
export function createImportQueue(library) {
  const store = createStore(() => ({ jobs: [] }));
  const enqueueTask = createTaskQueue();
  let nextJobId = 1;

  function updateJob(jobId, patch) {
    store.setState(({ jobs }) => ({
      jobs: jobs.map(job => (job.id === jobId ? { ...job, ...patch } : job)),
    }));
  }

  function deleteJob(jobId) {
    store.setState(({ jobs }) => ({
      jobs: jobs.filter(job => job.id !== jobId),
    }));
  }

  async function runJob({ id, abortController: { signal } }, file) {
    // The prompt stays until there is progress, since iOS cannot present a dialog while it dismisses one.
    function requestPassword({ isRetry }) {
      return new Promise(submitPassword =>
        updateJob(id, { passwordPrompt: { submitPassword, isRetry } }),
      );
    }

    try {
      throwIfAborted(signal);
      await library.importDocument({
        file,
        signal,
        requestPassword,
        onProgress: progress =>
          updateJob(id, { progress, passwordPrompt: null }),
      });
      deleteJob(id);
    } catch (error) {
      updateJob(id, { error });
    }
    await releaseSource(file);
  }

  return {
    store,
    importFile(file) {
      const job = {
        id: nextJobId++,
        fileName: file.name,
        progress: 0,
        abortController: new AbortController(),
      };
      store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
      return enqueueTask(() => runJob(job, file));
    },
    /** Cancels a running or queued job, or dismisses a failed one. */
    removeJob(job) {
      job.abortController.abort();
      job.passwordPrompt?.submitPassword(null);
      deleteJob(job.id);
    },
  };
}
