import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { useUser } from './hooks/useUser';
import { i18n } from './i18n/i18n';
import { watchDevice } from './store/watchDevice';
import { ThemeProvider } from './theme/ThemeProvider';

export function AppProviders({ services, store, children }) {
  useEffect(() => watchDevice(store, services.network), [services, store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <RoleTheme>
                <ToastHost>{children}</ToastHost>
              </RoleTheme>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function RoleTheme({ children }) {
  return <ThemeProvider role={useUser()?.role}>{children}</ThemeProvider>;
}
