import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

/** Keeps restored edits from being mistaken for the saved values. */
export function RestoredDraftNotice() {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon="pencil-outline"
      title={t('onboarding:restoredDraft.title')}
      message={t('onboarding:restoredDraft.message')}
    />
  );
}
