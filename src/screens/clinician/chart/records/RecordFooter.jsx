import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ReasonSheet } from '../../../../components/forms/ReasonSheet';
import { useTimeFormat } from '../../../../hooks/useTimeFormat';
import { useToast } from '../../../../hooks/useToast';
import { StatusFooter } from '../StatusFooter';

/** Whether the patient has opened `record`, and Retract. `retractRecord` is a mutation trigger. */
export function RecordFooter({ record, retractRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatShortDate } = useTimeFormat();
  const [isRetracting, setIsRetracting] = useState(false);

  async function confirmRetraction({ reason }) {
    await retractRecord({ id: record.id, reason }).unwrap();
    showToast(t('chart:retraction.done'));
    navigation.goBack();
  }

  if (record.retractedAt) {
    return (
      <Banner
        tone="danger"
        icon="undo-variant"
        title={t('chart:retraction.retractedOn', {
          date: formatShortDate(record.retractedAt),
        })}
        message={record.retractionReason}
      />
    );
  }
  return (
    <>
      <StatusFooter
        icon={record.isUnread ? 'eye-off-outline' : 'eye-check-outline'}
        status={t(
          record.isUnread ? 'chart:records.unread' : 'chart:records.read',
          {
            date: formatShortDate(record.createdAt),
          },
        )}
      >
        <Button
          label={t('chart:retraction.action')}
          variant="danger"
          isCompact
          requiresConnection
          onPress={() => setIsRetracting(true)}
        />
      </StatusFooter>
      <ReasonSheet
        isVisible={isRetracting}
        icon="undo-variant"
        tone="danger"
        title={t('chart:retraction.title')}
        message={t('chart:retraction.message')}
        field={{
          name: 'reason',
          label: t('chart:retraction.reason'),
          hint: t('chart:retraction.reasonHint'),
          isRequired: true,
          maxLength: 500,
        }}
        confirmLabel={t('chart:retraction.confirm')}
        isDestructive
        onConfirm={confirmRetraction}
        onClose={() => setIsRetracting(false)}
      />
    </>
  );
}
