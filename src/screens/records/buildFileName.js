/** Returns a PDF file name for `title` that is safe in a path and in a file: URI. */
export function buildFileName(title) {
  const words = title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-z0-9]+/gi);
  return `${words?.join('-') ?? 'document'}.pdf`;
}
