import { useRetractDocumentMutation } from '../../../../api/chartApi';
import { PdfViewer } from '../../../../components/pdf/PdfViewer';
import { RecordFooter } from './RecordFooter';

export function ChartDocumentScreen({ route }) {
  const { document } = route.params;
  const [retractDocument] = useRetractDocumentMutation();

  return (
    <PdfViewer
      title={document.title}
      path={document.fileUrl}
      footer={
        <RecordFooter record={document} retractRecord={retractDocument} />
      }
    />
  );
}
