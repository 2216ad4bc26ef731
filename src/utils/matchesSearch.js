/** True if `text` contains every word of `searchText`, ignoring case, accents and punctuation. */
export function matchesSearch(text, searchText) {
  const normalizedText = normalizeText(text).replace(/\s/g, '');
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/['’.,&()/-]/g, '')
    .toLowerCase();
}
