import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { getFirstName } from '../../../../utils/names';

const RECORD_FORMS = [
  { screen: 'PostLabResult', icon: 'flask-outline', textKey: 'chart:lab' },
  {
    screen: 'UploadDocument',
    icon: 'file-upload-outline',
    textKey: 'chart:upload',
  },
  {
    screen: 'ShareEducation',
    icon: 'book-open-page-variant-outline',
    textKey: 'chart:education',
  },
];

/** Offers the forms that add a record. `onSelect` is called as one opens. */
export function AddRecordButton({ patient, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  function openForm(screen) {
    setIsChoosing(false);
    onSelect();
    navigation.navigate(screen, { patient });
  }

  return (
    <>
      <Button
        label={t('chart:records.add')}
        icon="tray-arrow-up"
        variant="tonal"
        requiresConnection
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title={t('chart:records.addTitle', {
          name: getFirstName(patient.name),
        })}
        onClose={() => setIsChoosing(false)}
      >
        <ListCard>
          {RECORD_FORMS.map(({ screen, icon, textKey }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={t(`${textKey}.title`)}
              subtitle={t(`${textKey}.description`)}
              onPress={() => openForm(screen)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
