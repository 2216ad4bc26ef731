import { chooseFile } from './chooseFile';

export const documentPicker = {
  pickPdf: () => chooseFile('application/pdf'),

  // A browser makes no copy of a picked file.
  async releaseFile() {},
};
