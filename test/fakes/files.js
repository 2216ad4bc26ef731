export function createFakeFiles() {
  return { deleteDownloads: async () => {} };
}
