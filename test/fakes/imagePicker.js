export const FAKE_PHOTO_URI = 'file:///cache/card.jpg';

export function createFakeImagePicker() {
  return {
    pickPhoto: jest.fn(async () => ({
      uri: FAKE_PHOTO_URI,
      file: 'photo bytes',
    })),
    deletePhoto: jest.fn(async () => {}),
  };
}
