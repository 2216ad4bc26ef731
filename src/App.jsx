import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionGate } from './navigation/SessionGate';
import { AppLock } from './screens/lock/AppLock';

/** `store` is `createStore(services)`. The entry point shares it with background tasks. */
export function App({ services, store }) {
  return (
    <AppProviders services={services} store={store}>
      <SessionGate>
        <AppLock>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </AppLock>
      </SessionGate>
    </AppProviders>
  );
}
