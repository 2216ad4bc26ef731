import { act, screen } from '@testing-library/react-native';

import { buildClinicianUser } from '../../../../../test/factories/session';
import { inMemoryServer } from '../../../../../test/inMemoryServer';
import { pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { localValueChanged } from '../../../../store/localValuesSlice';
import {
  editNoteDraft,
  getAddendumName,
  saveNoteDraft,
} from '../../../../store/noteDrafts';
import { signOut } from '../../../../store/sessionThunks';
import { SignOutButton } from '../../../settings/SignOutButton';

const WARNING = 'Some note text is only on this phone';
const NOTE = { id: 'appointment-1', body: '', nextSteps: '', revision: 0 };
const editNote = editNoteDraft(NOTE, { body: 'Sleeping better.' });
const editAddendum = localValueChanged({
  name: getAddendumName(NOTE.id),
  value: 'The dose is 50 mg.',
});

async function renderAfterEdit(editAction) {
  const { store } = await renderScreen(SignOutButton, {
    user: buildClinicianUser(),
  });
  await act(async () => store.dispatch(editAction));
  return store;
}

test.each([
  ['note', editNote],
  ['addendum', editAddendum],
])('sign-out warns of an unsent %s', async (name, editAction) => {
  await renderAfterEdit(editAction);

  await pressButton('Sign out');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('sign-out does not warn of a saved draft', async () => {
  const store = await renderAfterEdit(editNote);
  await act(() => store.dispatch(saveNoteDraft(NOTE.id)));

  await pressButton('Sign out');

  expect(screen.queryByText(WARNING)).toBeNull();
});

test('sign-out saves an unsent draft first', async () => {
  const store = await renderAfterEdit(editNote);

  await act(() => store.dispatch(signOut()));

  const [request] = inMemoryServer.getRequests(
    'PUT /appointments/{appointmentId}/note',
  );
  expect(request.body.body).toBe('Sleeping better.');
});
