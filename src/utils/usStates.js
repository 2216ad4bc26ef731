import { i18n } from '../i18n/i18n';

/** Returns the name for a postal `code`, such as "NY", in the current language. */
export function getStateName(code) {
  return i18n.t(`onboarding:states.${code}`);
}

/** Returns every state as a SelectField option that its postal code also finds. */
export function getStateOptions() {
  return Object.entries(i18n.t('onboarding:states', { returnObjects: true }))
    .map(([code, name]) => ({ value: code, label: name, keywords: code }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
