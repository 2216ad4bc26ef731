import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { TextLink } from '../../../components/TextLink';
import { useTheme } from '../../../theme/useTheme';
import { LicenseNotice } from '../LicenseNotice';
import { PatientInfoSheet } from './PatientInfoSheet';
import { useIsShortScreen } from '../../../theme/useIsShortScreen';

export function ClinicianTools({ room }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  // Without icons the tools fit one row, which leaves more of the video in view.
  const hasIcons = !useIsShortScreen();
  const [isInfoVisible, setIsInfoVisible] = useState(false);
  const [acknowledgedState, setAcknowledgedState] = useState(null);
  const patientState = room.location?.state;
  const { id: appointmentId, patientId } = room.appointment;
  const tools = [
    {
      name: 'patient',
      icon: 'account-outline',
      onPress: () => setIsInfoVisible(true),
    },
    {
      name: 'chart',
      icon: 'clipboard-text-outline',
      onPress: () => navigate('Chart', { patientId }),
    },
    {
      name: 'note',
      icon: 'note-edit-outline',
      onPress: () => navigate('VisitNote', { appointmentId }),
    },
  ];

  return (
    <>
      {patientState !== acknowledgedState && (
        <LicenseNotice
          room={room}
          action={
            <TextLink
              label={t('actions.continue')}
              color="warning"
              onPress={() => setAcknowledgedState(patientState)}
            />
          }
        />
      )}
      <ButtonRow>
        {tools.map(({ name, icon, onPress }) => (
          <Button
            key={name}
            label={t(`visit:tools.${name}`)}
            variant="tonal"
            isCompact
            style={{ backgroundColor: colors.callScrim }}
            icon={hasIcons ? icon : undefined}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
      {isInfoVisible && (
        <PatientInfoSheet room={room} onClose={() => setIsInfoVisible(false)} />
      )}
    </>
  );
}
