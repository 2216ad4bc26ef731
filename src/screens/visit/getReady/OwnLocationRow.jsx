import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { TextLink } from '../../../components/TextLink';
import { getStateName } from '../../../utils/usStates';
import { LocationSheet } from './LocationSheet';

export function OwnLocationRow({ room: { appointment, location } }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { state, streetAddress, emergencyContactPhone } = location;

  function getSubtitle() {
    if (!streetAddress) {
      return t(
        emergencyContactPhone
          ? 'visit:location.addAddress'
          : 'visit:location.addBoth',
      );
    }
    return emergencyContactPhone
      ? streetAddress
      : `${streetAddress}\n${t('visit:location.addContact')}`;
  }

  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={t('visit:location.own', { state: getStateName(state) })}
        subtitle={getSubtitle()}
        trailing={
          <TextLink
            label={t('visit:location.change')}
            aria-label={t('visit:location.changeLabel')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <LocationSheet
        appointmentId={appointment.id}
        location={location}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
