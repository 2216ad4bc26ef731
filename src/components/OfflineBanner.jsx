import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../hooks/useIsOffline';
import { Banner } from './Banner';

/** Explains a disabled button in a sheet, which can cover the screen's ConnectionNotice. */
export function OfflineBanner() {
  const { t } = useTranslation();

  return useIsOffline() ? (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('offline.title')}
    />
  ) : null;
}
