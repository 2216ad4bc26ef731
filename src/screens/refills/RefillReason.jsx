import { useTranslation } from 'react-i18next';

import { Quote } from '../../components/Quote';

/** Why a request was not filled: the clinician's words, or what happened to the medication. */
export function RefillReason({ refill }) {
  const { t } = useTranslation();

  if (refill.denialCause) {
    return <Quote>{t(`refills:denialCauses.${refill.denialCause}`)}</Quote>;
  }
  if (refill.reason) {
    return (
      <Quote>
        {t('refills:signedQuote', {
          text: refill.reason,
          author: refill.decidedBy.shortName,
        })}
      </Quote>
    );
  }
  return null;
}
