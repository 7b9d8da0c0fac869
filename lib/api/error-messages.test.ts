import { ApiError } from './api-error';
import { getErrorMessage } from './error-messages';

const GENERIC_MESSAGE = 'Something went wrong. Try again in a moment.';

test('maps an error code to its user text', () => {
  expect(getErrorMessage(new ApiError('not_found', 'detail', 404))).toBe('This no longer exists.');
});

test('uses the generic text for a code that this version does not know', () => {
  expect(getErrorMessage(new ApiError('future_code', 'detail', 409))).toBe(GENERIC_MESSAGE);
});

test('hides the message of an error that is not from the API', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(GENERIC_MESSAGE);
});
