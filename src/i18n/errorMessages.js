import { i18n } from './i18n';
import { en } from './locales/en';

// Each area's catalog translates the codes of its own endpoints.
const NAMESPACES = Object.keys(en);

/** Returns the user's wording of an API error: `{ code, retryAfterSeconds? }`. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown'], {
    ns: NAMESPACES,
    wait: i18n.t('minuteCount', {
      count: Math.ceil((error.retryAfterSeconds ?? 60) / 60),
    }),
  });
}

export function getFieldErrorMessage(code) {
  return i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid'], {
    ns: NAMESPACES,
  });
}
