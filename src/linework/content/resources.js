function getOrCreateMap(mapsByKey, key) {
  if (!mapsByKey.has(key)) mapsByKey.set(key, new Map());
  return mapsByKey.get(key);
}

/**
 * Returns `applyNamedResource(context, name)` for one `category` of the resource dictionary. It calls
 * `applyResource(context, resource)` with the result of `loadResource(context, object, name)`,
 * where `object` is undefined if the resource is missing.
 *
 * Only the first use of a name is asynchronous, which keeps promises out of the interpreter's loop.
 */
export function createResourceHandler({
  category,
  loadResource,
  applyResource,
}) {
  async function loadNamedResource(context, name) {
    const { pdfFile, resources } = context;
    const entries = await pdfFile.resolveEntry(resources, category);
    const object = await pdfFile.resolveEntry(entries, name);
    // Forms with separate resource dictionaries often share one object, such as a font.
    const cache = getOrCreateMap(context.resourcesByObject, category);
    const key = object ?? name;
    if (!cache.has(key))
      cache.set(key, await loadResource(context, object, name));
    return cache.get(key);
  }

  return function applyNamedResource(context, name) {
    const scope = getOrCreateMap(context.resourcesByName, context.resources);
    const cache = getOrCreateMap(scope, category);
    if (cache.has(name)) return applyResource(context, cache.get(name));
    return loadNamedResource(context, name).then(resource => {
      cache.set(name, resource);
      return applyResource(context, resource);
    });
  };
}
