import { act, renderHook } from '@testing-library/react-native';

import { useAction } from './useAction';

async function runFailingAction(error) {
  const { result } = renderHook(() =>
    useAction(
      () => Promise.reject(error),
      () => {},
    ),
  );
  const [runAction] = result.current;
  await act(runAction);
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('logs a programming error', async () => {
  const error = new TypeError('slot is undefined.');

  await runFailingAction(error);

  expect(console.error).toHaveBeenCalledWith(error);
});

test.each([
  ['an API error', { status: 409, code: 'slot_taken' }],
  [
    'an adapter error',
    Object.assign(new Error(), { code: 'calendar_unavailable' }),
  ],
])('does not log %s', async (description, error) => {
  await runFailingAction(error);

  expect(console.error).not.toHaveBeenCalled();
});
