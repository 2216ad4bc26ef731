import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useNow } from '../../../hooks/useNow';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatPhoneNumber } from '../../../utils/formatPhoneNumber';
import {
  CLOCK_INTERVAL_MS,
  getAvailableOutcomes,
} from '../../appointments/appointmentState';
import {
  OUTCOME_ICONS,
  VisitOutcomeSheet,
} from '../../appointments/VisitOutcomeSheet';
import { LicenseNotice } from '../LicenseNotice';
import { PatientLocationRow } from '../PatientLocationRow';

// iOS cannot present a modal while it is dismissing another.
const SHEET_SWITCH_DELAY_MS = 100;

/** What a clinician needs if the call drops or the patient is at risk, and the ways to close the visit. */
export function PatientInfoSheet({ room, onClose }) {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [selectedOutcome, setSelectedOutcome] = useState(null);
  const shownOutcome = useDebouncedValue(
    selectedOutcome,
    SHEET_SWITCH_DELAY_MS,
  );
  const { appointment, location, patientPhone } = room;
  const { name, age } = appointment.patient;

  if (shownOutcome !== selectedOutcome) {
    return null;
  }
  // The sheets are not nested: iOS leaves the outer modal open when a call's end closes both.
  if (shownOutcome) {
    return (
      <VisitOutcomeSheet
        appointment={appointment}
        outcome={shownOutcome}
        onClose={() => setSelectedOutcome(null)}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={name}
      message={t('visit:patientInfo.summary', {
        age,
        type: t(`visitTypes.${appointment.type}`),
      })}
      onClose={onClose}
    >
      <LicenseNotice room={room} />
      <ListCard>
        <PatientLocationRow location={location} />
        <PhoneRow
          icon="cellphone"
          label={t('visit:patientInfo.phone')}
          phone={patientPhone}
        />
        <PhoneRow
          icon="account-heart-outline"
          label={t('visit:patientInfo.emergencyContact')}
          name={location?.emergencyContactName}
          phone={location?.emergencyContactPhone}
        />
      </ListCard>
      {getAvailableOutcomes(appointment, now).map(outcome => (
        <Button
          key={outcome}
          label={t(`appointments:outcomes.${outcome}.action`)}
          icon={OUTCOME_ICONS[outcome]}
          variant={outcome === 'heldByPhone' ? 'tonal' : 'danger'}
          requiresConnection
          onPress={() => setSelectedOutcome(outcome)}
        />
      ))}
    </Sheet>
  );
}

function PhoneRow({ icon, label, name, phone }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const formattedPhone = phone && formatPhoneNumber(phone);

  return (
    <ListRow
      icon={icon}
      title={
        [name, formattedPhone].filter(Boolean).join('\n') ||
        t('visit:patientInfo.notGiven')
      }
      subtitle={label}
      accessory={
        phone ? (
          <IconButton
            icon="phone-outline"
            color="primary"
            label={t('visit:patientInfo.call', { phone: formattedPhone })}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        ) : null
      }
    />
  );
}
