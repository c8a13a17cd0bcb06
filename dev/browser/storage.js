/** The `keyValueStore` and `secureStore` services on localStorage, under `namespace`. */
export function createBrowserStore(namespace) {
  const readValue = storageKey => JSON.parse(localStorage.getItem(storageKey));
  return {
    getItem: async key => readValue(`${namespace}:${key}`),
    getItemsByPrefix: async prefix =>
      Object.keys(localStorage)
        .filter(storageKey => storageKey.startsWith(`${namespace}:${prefix}`))
        .map(readValue),
    setItem: async (key, value) =>
      localStorage.setItem(`${namespace}:${key}`, JSON.stringify(value)),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  };
}
