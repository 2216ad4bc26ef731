import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { useUser } from './hooks/useUser';
import { watchDevice } from './store/watchDevice';
import { ThemeProvider } from './theme/ThemeProvider';

export function AppProviders({ services, store, children }) {
  useEffect(() => watchDevice(store, services.network), [services, store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider>
            <RoleTheme>
              <ToastHost>{children}</ToastHost>
            </RoleTheme>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function RoleTheme({ children }) {
  return <ThemeProvider role={useUser()?.role}>{children}</ThemeProvider>;
}
