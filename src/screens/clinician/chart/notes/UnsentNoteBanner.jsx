import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../../components/Banner';
import { selectHasUnsentNoteText } from '../../../../store/noteDrafts';

/** Renders nothing unless signing out could erase the text of a note or an addendum. */
export function UnsentNoteBanner() {
  const { t } = useTranslation();
  const hasUnsentText = useSelector(selectHasUnsentNoteText);

  if (!hasUnsentText) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="clipboard-edit-outline"
      title={t('chart:notes.unsentTitle')}
      message={t('chart:notes.unsentMessage')}
    />
  );
}
