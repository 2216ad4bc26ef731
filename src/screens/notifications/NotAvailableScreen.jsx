import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

/** Shown for a link that is unknown, or is meant for another user or role. */
export function NotAvailableScreen() {
  return (
    <Screen>
      <ErrorState error={{ status: 404 }} />
    </Screen>
  );
}
