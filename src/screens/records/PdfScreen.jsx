import { PdfViewer } from '../../components/pdf/PdfViewer';

export function PdfScreen({ route }) {
  const { title, path, fileName } = route.params;

  return <PdfViewer title={title} path={path} fileName={fileName} />;
}
