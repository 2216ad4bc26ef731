/** Opens the browser's file chooser for `accept`. Resolves to a File, or to null on cancel. */
export function chooseFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
