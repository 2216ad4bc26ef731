import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatPhoneNumber } from '../../../utils/formatPhoneNumber';
import { getStateName } from '../../../utils/usStates';

export function AlertContactCard({
  alert: { patient, patientPhone, emergencyContact },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();

  return (
    <Card>
      <ListRow
        leading={<Avatar name={patient.name} />}
        title={patient.name}
        subtitle={`${patient.age} · ${getStateName(patient.state)}\n${formatPhoneNumber(patientPhone)}`}
      />
      <ButtonRow>
        <Button
          label={t('checkIn:alerts.chart')}
          variant="tonal"
          isCompact
          onPress={() =>
            navigation.navigate('Chart', { patientId: patient.id })
          }
        />
        <Button
          label={t('checkIn:alerts.message')}
          variant="tonal"
          isCompact
          onPress={() =>
            navigation.navigate('Messages', { patientId: patient.id })
          }
        />
        <Button
          label={t('checkIn:alerts.call')}
          icon="phone-outline"
          isCompact
          onPress={() => openUrl(`tel:${patientPhone}`)}
        />
      </ButtonRow>
      {emergencyContact?.phone ? (
        <ListRow
          icon="phone-alert-outline"
          tone="neutral"
          title={t('checkIn:alerts.callEmergencyContact')}
          subtitle={[
            emergencyContact.name,
            formatPhoneNumber(emergencyContact.phone),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => openUrl(`tel:${emergencyContact.phone}`)}
        />
      ) : null}
    </Card>
  );
}
