import { getErrorMessage } from './errorMessages';

test('an unknown code gets the general message', () => {
  expect(getErrorMessage({ code: 'added_in_a_later_release' })).toBe(
    'Something went wrong on our side. Please try again.',
  );
});

test('a rate limit names the wait in whole minutes', () => {
  expect(getErrorMessage({ code: 'rate_limited', retryAfterSeconds: 61 })).toBe(
    'Too many tries. Please try again in 2 minutes.',
  );
});
