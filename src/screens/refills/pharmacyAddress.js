/** Splits "214 Elm St\nAlbany, NY 12202" into its first line and the rest. */
export function splitAddress(address) {
  const [street, ...otherLines] = address.split('\n');
  return { street, locality: otherLines.join(', ') };
}

/** Appends the city of `address` to `text`, as in "Harbor Drug, Troy". */
export function appendCity(text, address) {
  const [city] = splitAddress(address).locality.split(',');
  return city ? `${text}, ${city}` : text;
}

export function formatShortAddress(address) {
  return appendCity(splitAddress(address).street, address);
}
