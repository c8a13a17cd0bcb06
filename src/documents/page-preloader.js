import { createTimeSlicer, throwIfAborted } from '../core/time-slicer.js';

const PRELOAD_DELAY_MS = 300;
const RETRY_DELAY_MS = 5000;

/** Loads every page's markups in the background, pausing while work for the visible sheet runs. */
export function createPagePreloader({ pageCount, loadPage, onLoaded }) {
  const abortController = new AbortController();
  const priorityTasks = new Set();
  let timerId = setTimeout(preloadPages, PRELOAD_DELAY_MS);

  async function loadPages({ signal, pausingTasks = [] } = {}) {
    const slicer = createTimeSlicer();
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      throwIfAborted(signal);
      await loadPage(pageIndex);
      if (slicer.isSliceExpired()) {
        await Promise.allSettled([...pausingTasks]);
        await slicer.yieldToEventLoop();
      }
    }
    onLoaded();
  }

  function preloadPages() {
    const { signal } = abortController;
    loadPages({ signal, pausingTasks: priorityTasks }).catch(() => {
      if (!signal.aborted) {
        timerId = setTimeout(preloadPages, RETRY_DELAY_MS);
      }
    });
  }

  return {
    loadAllPages: () => loadPages(),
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
