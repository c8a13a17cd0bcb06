const getFirstCharacter = word => [...word][0];

/** Returns the name to show until the user chooses one: `shop.foreman@…` gives "Shop Foreman". */
export function deriveDisplayName(email) {
  return email
    .split('@')[0]
    .replace(/(?<=.)[._]+(?=.)/g, ' ')
    .replace(/(?<=^|[ -])\p{L}/gu, letter => letter.toUpperCase());
}

/** Returns the first characters of the first and last words, or the first two of a single word. */
export function getInitials(displayName) {
  const words = displayName
    .normalize()
    .split(' ')
    .map(word => word.replace(/[^\p{L}\p{N}]/gu, ''))
    .filter(Boolean);
  const characters =
    words.length > 1
      ? [words[0], words.at(-1)].map(getFirstCharacter)
      : [...(words[0] ?? displayName)].slice(0, 2);
  return characters.join('').toUpperCase();
}
