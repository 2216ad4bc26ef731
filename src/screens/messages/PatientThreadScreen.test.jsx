import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPage } from '../../../test/factories/buildPage';
import {
  buildClinicianMessage,
  buildMessage,
} from '../../../test/factories/messages';
import { buildNotification } from '../../../test/factories/notifications';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PatientThreadScreen } from './PatientThreadScreen';

// FlatList renders on a timer.
jest.useFakeTimers();

const LIST_ROUTE = 'GET /threads/{patientId}/messages';
const SEND_ROUTE = 'POST /threads/{patientId}/messages';

const getComposer = () => screen.getByLabelText('Write a message');

async function renderEmptyThread(options) {
  const view = await renderScreen(PatientThreadScreen, options);
  await screen.findByText('How can we help?');
  return view;
}

async function sendMessage(body) {
  fireEvent.changeText(getComposer(), body);
  await pressButton('Send');
}

describe('reading', () => {
  beforeEach(() => {
    inMemoryServer.setResponse(
      LIST_ROUTE,
      buildPage([
        buildClinicianMessage(),
        buildMessage({ readAt: '2027-01-06T13:39:00Z' }),
      ]),
    );
  });

  test('names the sender of a received message', async () => {
    await renderScreen(PatientThreadScreen);

    expect(await screen.findByText('Dr. Okafor · 8:40 AM')).toBeOnTheScreen();
  });

  test('shows that a sent message was read', async () => {
    await renderScreen(PatientThreadScreen);

    expect(await screen.findByText('4:12 PM · Read')).toBeOnTheScreen();
  });

  test('marks the thread read up to its newest message', async () => {
    await renderScreen(PatientThreadScreen);

    await waitFor(() =>
      expect(
        inMemoryServer.getRequests('POST /threads/{patientId}/read'),
      ).toMatchObject([{ body: { lastMessageId: 'message-2' } }]),
    );
  });

  test('shows no notification for the open thread', async () => {
    const { services } = await renderScreen(PatientThreadScreen);
    await screen.findByText('It usually settles.');

    await services.pushGateway.emitMessage(
      buildNotification({ target: { type: 'messages', id: 'patient-1' } }),
    );

    expect(services.notifier.displayed).toEqual([]);
  });
});

test('older messages can be requested again after a failure', async () => {
  inMemoryServer.setResponse(
    LIST_ROUTE,
    buildPage([buildClinicianMessage()], 'page-2'),
  );
  await renderScreen(PatientThreadScreen);
  await screen.findByText('It usually settles.');
  inMemoryServer.failNextRequest(LIST_ROUTE);
  await pressButton('Show older messages');
  inMemoryServer.setResponse(
    LIST_ROUTE,
    buildPage([buildMessage({ body: 'My first question' })]),
  );

  await pressButton('Show older messages');

  expect(await screen.findByText('My first question')).toBeOnTheScreen();
  expect(screen.getByText('It usually settles.')).toBeOnTheScreen();
});

test('calls the practice in one tap', async () => {
  await renderEmptyThread();

  await pressButton('Call the care team');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15185550142');
});

describe('composer', () => {
  test('starts from the context that opened the thread', async () => {
    await renderEmptyThread({ params: { draft: 'I need to move my visit.' } });

    expect(getComposer()).toHaveDisplayValue('I need to move my visit.');
  });

  test('keeps a saved draft ahead of a new context', async () => {
    const { services } = await renderEmptyThread();
    await userEvent.paste(getComposer(), 'About my sleep');
    screen.unmount();

    await renderEmptyThread({
      services,
      params: { draft: 'I need to move my visit.' },
    });

    expect(getComposer()).toHaveDisplayValue(
      /^About my sleep\s+I need to move my visit\./,
    );
  });

  test('shares its draft with another open screen of the thread', async () => {
    await renderScreen(props => (
      <>
        <PatientThreadScreen {...props} />
        <PatientThreadScreen {...props} />
      </>
    ));
    await screen.findAllByText('How can we help?');
    const [first, second] = screen.getAllByLabelText('Write a message');

    fireEvent.changeText(second, 'About my sleep');

    expect(first).toHaveDisplayValue('About my sleep');
  });

  test('states the limit when the text is too long', async () => {
    await renderEmptyThread();

    fireEvent.changeText(getComposer(), 'a'.repeat(4001));

    expect(
      screen.getByText('Use at most 4000 characters. This has 4001.'),
    ).toBeOnTheScreen();
  });

  test('cannot send while offline', async () => {
    await renderEmptyThread({ isOffline: true, params: { draft: 'Hello' } });

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('failed send', () => {
  test('a retry repeats the text and its idempotency key', async () => {
    inMemoryServer.failNextRequest(SEND_ROUTE);
    await renderEmptyThread();
    await sendMessage('Hello');

    await pressButton('Retry');

    await screen.findByText('Sent');
    const [firstRequest, retry] = inMemoryServer.getRequests(SEND_ROUTE);
    expect(retry.body).toEqual(firstRequest.body);
  });

  test('the message is kept across a restart', async () => {
    inMemoryServer.failNextRequest(SEND_ROUTE);
    const { services } = await renderEmptyThread();
    await sendMessage('Hello');
    await screen.findByText('Not sent');
    screen.unmount();

    await renderScreen(PatientThreadScreen, { services });
    await screen.findByRole('button', { name: 'Call the care team' });

    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  test('"Edit" returns the text to the composer', async () => {
    inMemoryServer.failNextRequest(SEND_ROUTE);
    await renderEmptyThread();
    await sendMessage('Hello');

    await pressButton('Edit');

    expect(getComposer()).toHaveDisplayValue('Hello');
  });

  test('a message whose response was lost appears once, as sent', async () => {
    inMemoryServer.setResponse(SEND_ROUTE, ({ body }) => {
      inMemoryServer.setResponse(LIST_ROUTE, buildPage([buildMessage(body)]));
      throw new Error('Network Error');
    });
    await renderEmptyThread();

    await sendMessage('Hello');

    await screen.findByText('4:12 PM · Sent');
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });
});
