export const files = { deleteDownloads: async () => {} };
