// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './locales/en';
import { es } from './locales/es';
import { addDayArticle, addTimeArticle } from './spanishArticles';

export function getDeviceLanguage() {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es')
    ? 'es'
    : 'en';
}

export const i18n = createInstance();

i18n.init({
  resources: { en, es },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

// Formats of the Spanish catalog, as in "a {{time, timeArticle}}".
i18n.services.formatter.add('timeArticle', addTimeArticle);
i18n.services.formatter.add('dayArticle', addDayArticle);
