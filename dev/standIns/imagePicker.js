import { chooseFile } from './chooseFile';

/** The browser's file chooser stands in for both the camera and the library. */
export const imagePicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*,.heic');
    return file && { uri: URL.createObjectURL(file), file };
  },
  deletePhoto: async uri => URL.revokeObjectURL(uri),
};
