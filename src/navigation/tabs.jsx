import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useGetOpenSafetyAlertsQuery } from '../api/safetyAlertsApi';
import { useOfflineSubscriptions } from '../hooks/useOfflineSubscriptions';
import { usePendingRefillCount } from '../hooks/usePendingRefillCount';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { PatientsScreen } from '../screens/clinician/patients/PatientsScreen';
import { RefillQueueScreen } from '../screens/clinician/refillQueue/RefillQueueScreen';
import { ScheduleScreen } from '../screens/clinician/schedule/ScheduleScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxScreen } from '../screens/messages/InboxScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { RefillsScreen } from '../screens/refills/RefillsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const BottomTabs = createBottomTabNavigator();

export function PatientTabs() {
  useOfflineSubscriptions();

  return (
    <Tabs
      tabs={[
        { name: 'Home', component: HomeScreen, icon: 'home-variant' },
        {
          name: 'Appointments',
          component: AppointmentsScreen,
          icon: 'calendar-month',
        },
        {
          name: 'CheckIn',
          component: CheckInScreen,
          icon: 'emoticon-happy',
          isRaised: true,
        },
        { name: 'Refills', component: RefillsScreen, icon: 'medication' },
        { name: 'Records', component: RecordsScreen, icon: 'folder-heart' },
      ]}
    />
  );
}

export function ClinicianTabs() {
  const { data: openAlerts = [] } = useGetOpenSafetyAlertsQuery();
  const pendingRefillCount = usePendingRefillCount();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tabs
      tabs={[
        {
          name: 'Schedule',
          component: ScheduleScreen,
          icon: 'calendar-month',
          tabBarBadge: openAlerts.length,
        },
        {
          name: 'RefillQueue',
          component: RefillQueueScreen,
          icon: 'medication',
          tabBarBadge: pendingRefillCount,
        },
        {
          name: 'Patients',
          component: PatientsScreen,
          icon: 'account-multiple',
        },
        {
          name: 'Inbox',
          component: InboxScreen,
          icon: 'message-text',
          tabBarBadge: unreadMessageCount,
        },
        { name: 'Settings', component: SettingsScreen, icon: 'cog' },
      ]}
    />
  );
}

function Tabs({ tabs }) {
  const { t } = useTranslation();

  return (
    <BottomTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      {tabs.map(({ name, component, ...options }) => (
        <BottomTabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`tabs.${name}`), ...options }}
        />
      ))}
    </BottomTabs.Navigator>
  );
}
