import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** Shows the local PDF at `uri`. `onPageChange` receives `{ page, pageCount }`, first on load. */
export function PdfView({ uri, style, onPageChange, onError, onPressLink }) {
  return (
    <Pdf
      source={{ uri }}
      // The default, true, turns off certificate validation on iOS.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onLoadComplete={pageCount => onPageChange({ page: 1, pageCount })}
      onPageChanged={(page, pageCount) => onPageChange({ page, pageCount })}
      onError={onError}
      onPressLink={onPressLink}
      style={style}
    />
  );
}
