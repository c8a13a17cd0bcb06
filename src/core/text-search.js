const normalizeText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Returns the `items` whose text holds every word of `query`, ignoring case and accents. */
export function filterByQuery(items, query, getText) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return items.filter(item =>
    words.every(word => normalizeText(getText(item)).includes(word)),
  );
}
