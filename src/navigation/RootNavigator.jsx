import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useGetAccountQuery } from '../api/accountApi';
import { useUser } from '../hooks/useUser';
import { SelfHarmAnswerSender } from '../screens/checkIn/SelfHarmAnswerSender';
import { CallProvider } from '../screens/visit/CallProvider';
import { useTheme } from '../theme/useTheme';
import { navigationContainer } from './navigationContainer';
import { NotificationHost } from './NotificationHost';
import { PatientNavigator } from './PatientNavigator';
import { getRoutes } from './routes/getRoutes';
import { NativeStack, renderRoutes, STACK_OPTIONS } from './stack';
import { ClinicianTabs } from './tabs';

export function RootNavigator() {
  const user = useUser();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  // The key discards one user's navigation state before the next user's screens mount.
  return (
    <NavigationContainer
      key={user?.id}
      ref={navigationContainer}
      theme={navigationTheme}
    >
      {user ? <SignedInNavigator role={user.role} /> : <SignedOutNavigator />}
      <NotificationHost />
    </NavigationContainer>
  );
}

function SignedOutNavigator() {
  return (
    <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
      {renderRoutes(getRoutes('signedOut'))}
    </NativeStack.Navigator>
  );
}

function SignedInNavigator({ role }) {
  // Applies account changes made on another device to the session's user.
  useGetAccountQuery();

  return (
    <CallProvider>
      {role === 'patient' ? <PatientNavigator /> : <ClinicianNavigator />}
      {role === 'patient' && <SelfHarmAnswerSender />}
    </CallProvider>
  );
}

function ClinicianNavigator() {
  return (
    <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
      <NativeStack.Screen name="Tabs" component={ClinicianTabs} />
      {renderRoutes(getRoutes('clinician'))}
    </NativeStack.Navigator>
  );
}
