export function createFakeFiles() {
  return {
    download: jest.fn(async ({ fileName }) => ({
      status: 200,
      uri: `file:///downloads/${fileName}`,
    })),
    share: jest.fn(async () => {}),
    deleteDownload: jest.fn(async () => {}),
    deleteDownloads: jest.fn(async () => {}),
  };
}
