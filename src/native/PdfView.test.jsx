import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const getPdfProps = () => Pdf.mock.lastCall[0];

test('keeps certificate validation on', () => {
  render(<PdfView uri="file:///guide.pdf" />);

  expect(getPdfProps().trustAllCerts).toBe(false);
});

test('reports the first page once the file has loaded', () => {
  const onPageChange = jest.fn();
  render(<PdfView uri="file:///guide.pdf" onPageChange={onPageChange} />);

  getPdfProps().onLoadComplete(3, '/guide.pdf');

  expect(onPageChange).toHaveBeenCalledWith({ page: 1, pageCount: 3 });
});
