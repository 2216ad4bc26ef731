const fileNamesByUri = new Map();

async function deleteDownload(uri) {
  URL.revokeObjectURL(uri);
  fileNamesByUri.delete(uri);
}

export const files = {
  async download({ url, headers, fileName, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (response.status !== 200) {
      return { status: response.status };
    }
    const blob = await response.blob();
    onProgress(blob.size, blob.size);
    const uri = URL.createObjectURL(blob);
    fileNamesByUri.set(uri, fileName);
    return { status: 200, uri };
  },

  /** A browser download stands in for the phone's share menu. */
  async share(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNamesByUri.get(uri);
    link.click();
  },

  deleteDownload,

  deleteDownloads: () =>
    Promise.all([...fileNamesByUri.keys()].map(deleteDownload)),
};
