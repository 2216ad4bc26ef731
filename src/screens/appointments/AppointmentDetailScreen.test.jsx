import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  addMinutes,
  buildAppointment,
} from '../../../test/factories/appointments';
import { buildPage } from '../../../test/factories/buildPage';
import { buildClinicianUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { AppointmentsScreen } from './AppointmentsScreen';

const DETAIL_ROUTE = 'GET /appointments/{appointmentId}';
const CANCEL_ROUTE = 'POST /appointments/{appointmentId}/cancel';

async function renderDetail(overrides, options) {
  const appointment = buildAppointment(overrides);
  inMemoryServer.setResponse(DETAIL_ROUTE, appointment);
  const result = await renderScreen(AppointmentDetailScreen, {
    params: { id: appointment.id },
    ...options,
  });
  return { ...result, appointment };
}

describe('for a patient', () => {
  test('cancels after confirmation', async () => {
    await renderDetail();

    await pressButton('Cancel visit');
    await pressButton('Yes, cancel visit');

    expect(await screen.findByText('Visit cancelled')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel visit', 'I need to cancel my visit'],
    ['Reschedule', 'I need to move my visit'],
  ])(
    '"%s" inside 24 hours leads to the care team',
    async (action, expectedDraft) => {
      const { onNavigate } = await renderDetail({ start: addMinutes(20 * 60) });

      await pressButton(action);
      await pressButton('Contact care team');

      expect(onNavigate).toHaveBeenCalledWith('Messages', {
        draft: expect.stringContaining(expectedDraft),
      });
    },
  );

  test('shows the contact message when the server finds the cancellation late', async () => {
    inMemoryServer.failNextRequest(CANCEL_ROUTE, {
      status: 422,
      code: 'change_deadline_passed',
    });
    await renderDetail();

    await pressButton('Cancel visit');
    await pressButton('Yes, cancel visit');

    expect(
      await screen.findByText(/Please contact your care team/),
    ).toBeOnTheScreen();
  });

  test('adds an event with neutral text to the calendar', async () => {
    const { services, appointment } = await renderDetail();

    await pressButton('Add to calendar');

    expect(services.calendar.saveEvent).toHaveBeenCalledWith({
      title: 'Appointment',
      notes: 'Open the Fernwell app to join.',
      start: appointment.start,
      end: appointment.end,
    });
  });

  test('updates the calendar event when the visit is added again', async () => {
    const { services } = await renderDetail();

    await pressButton('Add to calendar');
    await pressButton('Add to calendar');

    expect(services.calendar.saveEvent).toHaveBeenLastCalledWith(
      expect.objectContaining({ id: 'event-1' }),
    );
  });

  test('explains denied calendar access', async () => {
    const { services } = await renderDetail();
    services.calendar.saveEvent.mockRejectedValue({
      code: 'calendar_permission_denied',
    });

    await pressButton('Add to calendar');

    expect(
      await screen.findByText(/Allow full calendar access/),
    ).toBeOnTheScreen();
  });

  test('turns the earlier-opening switch back off when saving fails', async () => {
    inMemoryServer.failNextRequest(
      'PUT /appointments/{appointmentId}/earlier-opening',
    );
    await renderDetail();

    await userEvent.press(await screen.findByRole('switch'));

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  });

  test('shows who cancelled and why', async () => {
    await renderDetail({
      status: 'cancelled',
      cancellationReason: 'clinician',
      cancellationNote: 'Out sick.',
    });

    expect(
      await screen.findByText('Cancelled by Dr. Okafor'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Out sick.')).toBeOnTheScreen();
  });

  test('says that the summary of a completed visit is not signed yet', async () => {
    inMemoryServer.failNextRequest('GET /visit-summaries/{appointmentId}', {
      status: 404,
      code: 'not_found',
    });

    await renderDetail({ status: 'completed' });

    expect(
      await screen.findByText('It appears once Dr. Okafor signs it'),
    ).toBeOnTheScreen();
  });

  test('offers the care team once joining has closed', async () => {
    await renderDetail({ start: addMinutes(-40) });

    expect(
      await screen.findByRole('button', { name: 'Contact care team' }),
    ).toBeEnabled();
  });

  test('shows the row of the list when the detail request fails', async () => {
    inMemoryServer.setResponse(
      'GET /appointments',
      buildPage([buildAppointment()]),
    );
    inMemoryServer.failNextRequest(DETAIL_ROUTE);
    await renderScreen(AppointmentsScreen, {
      routes: [
        { name: 'AppointmentDetail', component: AppointmentDetailScreen },
      ],
    });

    await pressButton('Details');

    expect(
      await screen.findByText('Video visit in this app'),
    ).toBeOnTheScreen();
  });
});

describe('for a clinician', () => {
  const options = { user: buildClinicianUser() };

  test('cancels inside 24 hours with a reason', async () => {
    await renderDetail({ start: addMinutes(120) }, options);

    await pressButton('Cancel visit');
    await userEvent.paste(screen.getByLabelText('Reason'), 'Out sick.');
    await pressButton('Yes, cancel visit');

    await screen.findByText('Visit cancelled');
    expect(inMemoryServer.getRequests(CANCEL_ROUTE)[0].body).toEqual({
      note: 'Out sick.',
    });
  });

  test.each([
    [14, 0],
    [16, 1],
  ])(
    '%i minutes after the start, offers %i no-show actions',
    async (minutes, expectedCount) => {
      await renderDetail({ start: addMinutes(-minutes) }, options);
      await screen.findByText('Maya Reyes');

      expect(
        screen.queryAllByRole('button', { name: 'Mark as no-show' }),
      ).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['End visit', 'in_progress', 'end', { isHeldByPhone: false }],
    ['Record as held by phone', 'scheduled', 'end', { isHeldByPhone: true }],
    ['Mark as no-show', 'scheduled', 'no-show', undefined],
  ])(
    '"%s" closes the visit after confirmation',
    async (name, status, path, expectedBody) => {
      await renderDetail({ start: addMinutes(-16), status }, options);

      await pressButton(name);
      await userEvent.press(screen.getByLabelText(name));

      await screen.findByText(/Visit completed|Marked as a no-show/);
      expect(
        inMemoryServer.getRequests(
          `POST /appointments/{appointmentId}/${path}`,
        ),
      ).toMatchObject([{ body: expectedBody }]);
    },
  );

  test('offers no chart or note for a patient who was transferred', async () => {
    await renderDetail(
      { status: 'completed', isPatientAssigned: false },
      options,
    );
    await screen.findByText('Maya Reyes');

    expect(
      screen.queryByRole('button', { name: /Maya Reyes|Visit note/ }),
    ).toBeNull();
  });
});
