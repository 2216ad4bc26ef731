import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { LabFlagPill } from './LabFlagPill';
import { appendUnit } from './labValues';

export function EarlierResults({ results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useTimeFormat();

  return (
    <>
      <SectionHeader title={t('records:labs.earlier')} />
      <ListCard>
        {results.map(({ id, value, unit, flag, collectedAt }) => (
          <ListRow
            key={id}
            title={appendUnit(value, unit)}
            subtitle={formatDate(collectedAt)}
            trailing={<LabFlagPill flag={flag} />}
            onPress={() => navigation.push('LabResult', { id })}
          />
        ))}
      </ListCard>
    </>
  );
}
