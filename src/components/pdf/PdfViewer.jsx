import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotAvailableError } from '../../api/apiErrors';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ErrorState } from '../ErrorState';
import { IconButton } from '../IconButton';
import { IconText } from '../IconText';
import { LoadFailure } from '../LoadFailure';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';
import { TextSkeleton } from '../TextSkeleton';
import { buildFileName } from './buildFileName';
import { PdfPages } from './PdfPages';
import { usePdfDownload } from './usePdfDownload';

/** A whole screen that downloads and shows the PDF at the API's `path`. */
export function PdfViewer(props) {
  const [attempt, setAttempt] = useState(0);

  return (
    <PdfAttempt
      key={attempt}
      {...props}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

function PdfAttempt({
  title,
  path,
  fileName = buildFileName(title),
  footer,
  onOpen,
  onRetry,
}) {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useToast();
  const { uri, progress, error } = usePdfDownload({ path, fileName });
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [shareFile] = useAction(
    () => files.share(uri),
    () => showToast(t('records:pdf.shareFailed'), { isError: true }),
  );

  if (isNotAvailableError(error)) {
    return (
      <Screen title={title} footer={footer}>
        <ErrorState error={error} />
      </Screen>
    );
  }
  if (error || isUnreadable) {
    return (
      <Screen title={title} footer={footer}>
        <LoadFailure
          title={t('records:pdf.failed')}
          message={error ? getErrorMessage(error) : t('records:pdf.unreadable')}
          offlineTitle={t('records:pdf.offlineTitle')}
          offlineMessage={t('records:pdf.offlineMessage')}
          onRetry={onRetry}
        />
      </Screen>
    );
  }
  if (!uri) {
    return (
      <Screen title={title} footer={footer}>
        <IconText icon="tray-arrow-down">
          {t('records:pdf.downloading')}
        </IconText>
        <ProgressBar progress={progress} label={t('records:pdf.downloading')} />
        <Skeleton>
          <TextSkeleton lineCount={12} />
        </Skeleton>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={footer}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="export-variant"
          label={t('records:pdf.share')}
          onPress={shareFile}
        />
      }
    >
      <PdfPages
        uri={uri}
        onOpen={onOpen}
        onError={() => setIsUnreadable(true)}
      />
    </Screen>
  );
}
