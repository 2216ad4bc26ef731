export const documentPicker = {
  pickPdf() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'application/pdf';
    return new Promise(resolve => {
      input.addEventListener('change', () => resolve(input.files[0] ?? null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },

  // A browser makes no copy of a picked file.
  async releaseFile() {},
};
