/**
 * Returns `getOrLoad(key, load)`, which keeps the promises of the `capacity` most
 * recently used keys. A rejected promise is evicted, so the next call retries.
 */
export function createPromiseCache(capacity = Infinity) {
  const promisesByKey = new Map();
  return function getOrLoad(key, load) {
    let promise = promisesByKey.get(key);
    if (!promise) {
      promise = load();
      promise.catch(() => promisesByKey.delete(key));
    }
    promisesByKey.delete(key);
    promisesByKey.set(key, promise);
    if (promisesByKey.size > capacity) {
      promisesByKey.delete(promisesByKey.keys().next().value);
    }
    return promise;
  };
}
