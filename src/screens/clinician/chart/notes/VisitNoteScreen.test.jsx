import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildChartVisit,
  buildDraftNote,
  buildSignedNote,
} from '../../../../../test/factories/records';
import { buildClinicianUser } from '../../../../../test/factories/session';
import { inMemoryServer } from '../../../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { notesApi } from '../../../../api/notesApi';
import { AddendumScreen } from './AddendumScreen';
import { VisitNoteScreen } from './VisitNoteScreen';

const GET_ROUTE = 'GET /appointments/{appointmentId}/note';
const SAVE_ROUTE = 'PUT /appointments/{appointmentId}/note';
const SIGN_ROUTE = 'POST /appointments/{appointmentId}/note/sign';
const ADDENDUM_ROUTE = 'POST /appointments/{appointmentId}/note/addenda';
const AFTER_AUTOSAVE = { timeout: 10000, interval: 500 };

const findAfterAutosave = text => screen.findByText(text, {}, AFTER_AUTOSAVE);
const getSavedDrafts = () =>
  inMemoryServer.getRequests(SAVE_ROUTE).map(request => request.body);

function renderNote() {
  return renderScreen(VisitNoteScreen, {
    user: buildClinicianUser(),
    params: { appointmentId: 'appointment-1' },
    routes: [{ name: 'Addendum', component: AddendumScreen }],
  });
}

beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  test('sends one request after a pause in typing', async () => {
    await renderNote();

    await userEvent.type(await screen.findByLabelText('Note'), 'Calmer');

    await findAfterAutosave('Draft saved');
    expect(getSavedDrafts()).toEqual([
      { body: 'Calmer', nextSteps: '', revision: 0 },
    ]);
  });

  test('sends at once when the editor closes', async () => {
    await renderNote();
    await fillField('Note', 'Calmer');

    await pressButton('Back');

    await waitFor(() =>
      expect(getSavedDrafts()).toMatchObject([{ body: 'Calmer' }]),
    );
  });

  test('retries a failed save', async () => {
    inMemoryServer.failNextRequest(SAVE_ROUTE, { status: 500 });
    await renderNote();

    await fillField('Note', 'Calmer');
    await findAfterAutosave(/Saved on this phone/);

    expect(await findAfterAutosave('Draft saved')).toBeOnTheScreen();
  });

  test('keeps text that is typed during a save', async () => {
    inMemoryServer.setResponse(SAVE_ROUTE, async ({ body }) => {
      await new Promise(resolve => setTimeout(resolve, 2000));
      return buildDraftNote({ ...body, revision: body.revision + 1 });
    });
    await renderNote();
    await fillField('Note', 'Calmer');
    await waitFor(
      () => expect(getSavedDrafts()).toHaveLength(1),
      AFTER_AUTOSAVE,
    );

    await fillField('Note', 'Calmer at work');

    await findAfterAutosave('Draft saved');
    expect(getSavedDrafts()[1]).toMatchObject({
      body: 'Calmer at work',
      revision: 1,
    });
  });

  test('ignores a response that is older than the last save', async () => {
    const { store } = await renderNote();
    await fillField('Note', 'Calmer');
    await findAfterAutosave('Draft saved');

    await act(() =>
      store.dispatch(
        notesApi.endpoints.getNote.initiate('appointment-1', {
          forceRefetch: true,
        }),
      ),
    );
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Calmer');
  });

  test('sends a draft that was left offline when the connection returns', async () => {
    inMemoryServer.failNextRequest(SAVE_ROUTE);
    const { services } = await renderNote();
    await fillField('Note', 'Calmer');
    act(() => services.network.setConnected(false));
    await pressButton('Back');
    await waitFor(() => expect(getSavedDrafts()).toHaveLength(1));

    act(() => services.network.setConnected(true));

    await waitFor(() =>
      expect(getSavedDrafts()[1]).toMatchObject({ body: 'Calmer' }),
    );
  });
});

describe('a change on another device', () => {
  test('is merged with the text on this one', async () => {
    await renderNote();
    await fillField('Note', 'From the phone');

    inMemoryServer.setResponse(
      GET_ROUTE,
      buildDraftNote({ body: 'From the tablet', revision: 3 }),
    );
    inMemoryServer.failNextRequest(SAVE_ROUTE, {
      status: 409,
      code: 'note_changed_elsewhere',
    });

    await findAfterAutosave('Also edited on another device');
    expect(screen.getByLabelText('Note').props.value).toBe(
      'From the tablet\n\nFrom the phone',
    );
  });

  test('closes the signing sheet, so that the merged text is seen', async () => {
    await renderNote();
    await fillField('Note', 'From the phone');
    await pressButton('Sign note');

    inMemoryServer.setResponse(
      GET_ROUTE,
      buildDraftNote({ body: 'From the tablet', revision: 3 }),
    );
    inMemoryServer.failNextRequest(SAVE_ROUTE, {
      status: 409,
      code: 'note_changed_elsewhere',
    });

    await findAfterAutosave('Also edited on another device');
    expect(screen.queryByText('Sign this note?')).toBeNull();
  });

  test('that signed the note turns unsent text into a draft addendum', async () => {
    await renderNote();
    await fillField('Note', 'Worry has eased.\nNaps on weekends.');

    inMemoryServer.setResponse(
      GET_ROUTE,
      buildSignedNote({ body: 'Worry has eased.' }),
    );
    inMemoryServer.failNextRequest(SAVE_ROUTE, {
      status: 409,
      code: 'note_already_signed',
    });
    await userEvent.press(await findAfterAutosave('Continue the addendum'));

    expect(screen.getByLabelText('Correction or addition')).toHaveDisplayValue(
      'Naps on weekends.',
    );
  });
});

describe('signing', () => {
  async function signText(text) {
    await renderNote();
    await fillField('Note', text);
    await pressButton('Sign note');
    await pressButton('Sign and publish');
  }

  test('includes text that autosave has not sent', async () => {
    await signText('Calmer');

    await screen.findByText('Add an addendum');
    expect(inMemoryServer.getRequests(SIGN_ROUTE)[0].body.body).toBe('Calmer');
  });

  test('keeps the text when it fails', async () => {
    inMemoryServer.failNextRequest(SIGN_ROUTE);
    await signText('Calmer');
    await screen.findByText(/We can’t reach Fernwell/);

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Calmer');
  });

  test('refuses an empty note', async () => {
    await renderNote();

    await pressButton('Sign note');

    expect(
      screen.getByText('Write the note before you sign it.'),
    ).toBeOnTheScreen();
  });

  test('is disabled before the visit starts', async () => {
    inMemoryServer.setResponse(
      GET_ROUTE,
      buildDraftNote({
        canSign: false,
        visit: buildChartVisit({ status: 'scheduled' }),
      }),
    );

    await renderNote();

    expect(
      await screen.findByRole('button', { name: 'Sign note' }),
    ).toBeDisabled();
  });
});

test('an addendum is signed with the text typed before leaving it', async () => {
  inMemoryServer.setResponse(GET_ROUTE, buildSignedNote());
  await renderNote();
  await pressButton('Add an addendum');
  await fillField('Correction or addition', 'The dose is 50 mg.');
  await pressButton('Back');

  await pressButton('Continue the addendum');
  await pressButton('Sign addendum');
  await pressButton('Sign and publish');

  await screen.findByText('Addendum signed');
  expect(inMemoryServer.getRequests(ADDENDUM_ROUTE)[0].body).toEqual({
    body: 'The dose is 50 mg.',
  });
});
