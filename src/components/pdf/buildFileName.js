import { removeAccents } from '../../utils/removeAccents';

/** Returns a PDF file name for `title` that is safe in a path and in a file: URI. */
export function buildFileName(title) {
  const words = removeAccents(title).match(/[a-z0-9]+/gi);
  return `${words?.join('-') ?? 'document'}.pdf`;
}
