import { screen } from '@testing-library/react-native';

import {
  addMinutes,
  buildAppointment,
} from '../../../test/factories/appointments';
import { buildHome } from '../../../test/factories/home';
import { buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

function renderHome(overrides, options) {
  inMemoryServer.setResponse('GET /home', buildHome(overrides));
  return renderScreen(HomeScreen, options);
}

const findButton = name => screen.findByRole('button', { name });

test('a patient without visits is asked to book the evaluation', async () => {
  await renderHome();

  expect(
    await screen.findByText('No visits yet — book your evaluation.'),
  ).toBeOnTheScreen();
});

test('a returning patient without a visit is offered a follow-up', async () => {
  await renderHome({ nextVisitType: 'follow_up' });

  expect(await findButton('Book a follow-up')).toBeEnabled();
});

test('the next visit is shown in the patient’s time zone', async () => {
  await renderHome(
    { nextVisit: buildAppointment({ start: '2027-01-15T01:30:00Z' }) },
    { user: buildUser({ timeZone: 'America/Los_Angeles' }) },
  );

  expect(await screen.findByText(/5:30 PM PST/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday, January 14')).toBeOnTheScreen();
});

test('a visit whose join window has closed is not shown as happening now', async () => {
  await renderHome({ nextVisit: buildAppointment({ start: addMinutes(-40) }) });

  expect(
    await screen.findByText('Your visit · 40 minutes ago'),
  ).toBeOnTheScreen();
});

test('Join opens the visit room', async () => {
  const nextVisit = buildAppointment({ start: addMinutes(5) });
  const { onNavigate } = await renderHome({ nextVisit });

  await pressButton('Join visit');

  expect(onNavigate).toHaveBeenCalledWith('VisitRoom', { id: nextVisit.id });
});

test('the unread result count is shown', async () => {
  await renderHome({
    labResults: { unreadCount: 2, lastPostedAt: addMinutes(-60) },
  });

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});

test('the health history prompt opens its form', async () => {
  const { onNavigate } = await renderHome({ isHealthHistoryDue: true });

  await pressButton(/Before your evaluation/);

  expect(onNavigate).toHaveBeenCalledWith('HealthHistory', undefined);
});

test('the health history prompt asks only for the pharmacy once the rest is saved', async () => {
  inMemoryServer.setResponse('GET /health-history', {
    allergies: '',
    currentMedications: '',
  });
  await renderHome({ isHealthHistoryDue: true });

  expect(
    await screen.findByText('One thing left: add your pharmacy'),
  ).toBeOnTheScreen();
});

test('a practice without a portal has no portal shortcut', async () => {
  await renderHome({ hasPortal: false });
  await screen.findByText('Maya');

  expect(screen.queryByText('Patient portal')).toBeNull();
});

test('crisis lines stay reachable when Home fails to load', async () => {
  inMemoryServer.failNextRequest('GET /home', { status: 500 });
  await renderHome();
  await findButton('Retry');

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('Retry loads Home after a failure', async () => {
  inMemoryServer.failNextRequest('GET /home');
  await renderHome();

  await pressButton('Retry');

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});
