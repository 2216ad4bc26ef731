import { removeAccents } from './removeAccents';

/** True if `text` contains every word of `searchText`, ignoring case, accents and punctuation. */
export function matchesSearch(text, searchText) {
  const normalizedText = normalizeText(text).replace(/\s/g, '');
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

function normalizeText(text) {
  return removeAccents(text)
    .replace(/['’.,&()/-]/g, '')
    .toLowerCase();
}
