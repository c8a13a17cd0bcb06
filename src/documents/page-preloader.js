import { createTimeSlicer, throwIfAborted } from '../core/time-slicer.js';

const PRELOAD_DELAY_MS = 300;
const RETRY_DELAY_MS = 5000;

/** Loads every page's markups in the background, pausing while work for the visible sheet runs. */
export function createPagePreloader({ pageCount, loadPage, onLoaded }) {
  const abortController = new AbortController();
  const priorityTasks = new Set();
  let timerId = setTimeout(preloadPages, PRELOAD_DELAY_MS);

  async function loadAllPages({ onProgress, signal, pausingTasks = [] } = {}) {
    const slicer = createTimeSlicer();
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      throwIfAborted(signal);
      await loadPage(pageIndex);
      onProgress?.((pageIndex + 1) / pageCount);
      if (slicer.isSliceExpired()) {
        await Promise.allSettled([...pausingTasks]);
        await slicer.yieldToEventLoop();
      }
    }
    onLoaded();
  }

  function preloadPages() {
    const { signal } = abortController;
    loadAllPages({ signal, pausingTasks: priorityTasks }).catch(() => {
      if (!signal.aborted) {
        timerId = setTimeout(preloadPages, RETRY_DELAY_MS);
      }
    });
  }

  return {
    loadAllPages,
    prioritizeTask(promise) {
      priorityTasks.add(promise);
      return promise.finally(() => priorityTasks.delete(promise));
    },
    stopPreloading() {
      clearTimeout(timerId);
      abortController.abort();
    },
  };
}
