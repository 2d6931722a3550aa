/** Ignores case, accents, spaces and hyphens, so that "ab123" finds "AB-123-CD" and "lucia" finds "Lucía". */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s-]/g, '')
    .toLowerCase();
}

/** The items whose texts, from `getTexts(item)`, hold every word of `searchText`. */
export function searchItems(items, searchText, getTexts) {
  const words = searchText.split(/\s+/).map(normalizeText).filter(Boolean);
  if (words.length === 0) return items;

  return items.filter((item) => {
    const searchedText = normalizeText(getTexts(item).join('|'));
    return words.every((word) => searchedText.includes(word));
  });
}
