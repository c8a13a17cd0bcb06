function getOrCreateMap(mapsByKey, key) {
  if (!mapsByKey.has(key)) mapsByKey.set(key, new Map());
  return mapsByKey.get(key);
}

/**
 * Returns `applyResource(context, name)` for one `category` of the resource dictionary. It calls
 * `apply(context, resource)` with the result of `load(context, object, name)`, where `object`
 * is undefined if the resource is missing.
 *
 * Only the first use of a name is asynchronous, which keeps promises out of the interpreter's loop.
 */
export function createResourceHandler({ category, load, apply }) {
  async function loadResource(context, name) {
    const { pdfFile, resources } = context;
    const entries = await pdfFile.resolveEntry(resources, category);
    const object = await pdfFile.resolveEntry(entries, name);
    // Forms with separate resource dictionaries often share one object, such as a font.
    const cache = getOrCreateMap(context.resourcesByObject, category);
    const key = object ?? name;
    if (!cache.has(key)) cache.set(key, await load(context, object, name));
    return cache.get(key);
  }

  return function applyResource(context, name) {
    const scope = getOrCreateMap(context.resourcesByName, context.resources);
    const cache = getOrCreateMap(scope, category);
    if (cache.has(name)) return apply(context, cache.get(name));
    return loadResource(context, name).then(resource => {
      cache.set(name, resource);
      return apply(context, resource);
    });
  };
}
