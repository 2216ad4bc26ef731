import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { inMemoryServer } from './inMemoryServer';

export async function pressControl(role, name) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Resolves to the first request that the in-memory server receives on `route`. */
export async function waitForRequest(route) {
  await waitFor(() =>
    expect(inMemoryServer.getRequests(route)).not.toHaveLength(0),
  );
  return inMemoryServer.getRequests(route)[0];
}
