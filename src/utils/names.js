function splitWords(name) {
  return name.trim().split(/\s+/);
}

export function getFirstName(name) {
  return splitWords(name)[0];
}

export function getInitials(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
