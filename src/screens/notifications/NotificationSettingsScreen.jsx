import { useTranslation } from 'react-i18next';

import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../api/notificationsApi';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUser } from '../../hooks/useUser';
import { NotificationsOffBanner } from './NotificationsOffBanner';

const PREFERENCES_BY_ROLE = {
  patient: ['reminders', 'refills', 'results', 'messages'],
  clinician: ['refills', 'messages'],
};
const PREFERENCE_ICONS = {
  reminders: 'calendar-clock-outline',
  refills: 'medication-outline',
  results: 'flask-outline',
  messages: 'message-text-outline',
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const preferencesQuery = useGetNotificationPreferencesQuery();

  return (
    <Screen title={t('notifications:settings.title')} query={preferencesQuery}>
      <NotificationsOffBanner />
      <QueryState query={preferencesQuery}>
        {preferences => (
          <>
            <SectionHeader title={t('notifications:settings.heading')} />
            <ListCard>
              {PREFERENCES_BY_ROLE[role].map(name => (
                <PreferenceRow
                  key={name}
                  name={name}
                  role={role}
                  isOn={preferences[name]}
                />
              ))}
            </ListCard>
            <SectionHeader title={t('notifications:settings.aboutHeading')} />
            <ListCard>
              <ListRow
                icon="bell-ring-outline"
                tone="neutral"
                title={t('notifications:settings.alwaysOnTitle')}
                subtitle={t(`notifications:settings.${role}.alwaysOn`)}
              />
              <ListRow
                icon="lock-outline"
                tone="neutral"
                title={t('notifications:settings.privacy.title')}
                subtitle={t('notifications:settings.privacy.subtitle')}
              />
              <ListRow
                icon="email-outline"
                tone="neutral"
                title={t('notifications:settings.email.title')}
                subtitle={t('notifications:settings.email.subtitle')}
              />
            </ListCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function PreferenceRow({ name, role, isOn }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();
  const [savePreference] = useAction(value =>
    updatePreferences({ [name]: value }).unwrap(),
  );

  return (
    <SwitchRow
      icon={PREFERENCE_ICONS[name]}
      title={t(`notifications:settings.${role}.${name}.title`)}
      subtitle={t(`notifications:settings.${role}.${name}.subtitle`)}
      isOn={isOn}
      isDisabled={isOffline}
      onChange={savePreference}
    />
  );
}
