import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useUser } from '../../hooks/useUser';
import { LanguageSheet } from './LanguageSheet';

export function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, language } = useUser();
  const { formatZoneName } = useTimeFormat();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <SectionHeader title={t('settings:sections.preferences')} />
      <ListCard>
        {role === 'clinician' && (
          <ListRow
            icon="calendar-clock-outline"
            title={t('settings:availability.title')}
            subtitle={t('settings:availability.hint')}
            onPress={() => navigation.navigate('Availability')}
          />
        )}
        <ListRow
          icon="bell-outline"
          title={t('settings:notifications.title')}
          subtitle={t('settings:notifications.hint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="earth"
          title={t('settings:timeZone.title')}
          subtitle={formatZoneName()}
          onPress={() => navigation.navigate('TimeZone')}
        />
        <ListRow
          icon="translate"
          title={t('settings:language.title')}
          subtitle={t(`settings:language.names.${language}`)}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </ListCard>
      {isChoosingLanguage && (
        <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />
      )}
    </>
  );
}
