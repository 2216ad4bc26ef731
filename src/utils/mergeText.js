const splitLines = text => text.split('\n').map(line => line.trim());

/** Returns the lines of `localText` that `savedText` does not have. */
export function getMissingText({ savedText, localText }) {
  const savedLines = splitLines(savedText);
  return splitLines(localText)
    .filter(line => !savedLines.some(savedLine => savedLine.startsWith(line)))
    .join('\n');
}

export function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Combines two versions of a text so that no line of either is lost. */
export function mergeText({ savedText, localText }) {
  return localText.startsWith(savedText)
    ? localText
    : joinParagraphs([savedText, getMissingText({ savedText, localText })]);
}
