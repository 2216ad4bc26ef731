export function createFakeDocumentPicker() {
  return {
    pickPdf: jest.fn(async () => ({
      uri: 'file:///picked/ECG_report.pdf',
      name: 'ECG_report.pdf',
      size: 48000,
      type: 'application/pdf',
    })),
    releaseFile: jest.fn(async () => {}),
  };
}
