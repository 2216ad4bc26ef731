import { i18n } from '../../i18n/i18n';

// Every clinician speaks English, so it sets none of them apart.
const DEFAULT_LANGUAGE = 'en';

/** Amara Okafor, MD */
export function formatNameWithCredential({ name, credential }) {
  return `${name}, ${credential}`;
}

/** Psychiatrist · English, Spanish */
export function formatProfessionAndLanguages({ credential, languages }) {
  const profession = i18n.t(`booking:professions.${credential}`);
  return `${profession} · ${languages.map(getLanguageName).join(', ')}`;
}

/** Treats anxiety and sleep. Speaks Spanish. Free mornings. */
export function formatMatchReasons({ reasons, gender }) {
  const sentences = [
    formatListSentence(
      'specialties',
      reasons.specialties.map(id =>
        i18n.t(`booking:specialties.${id}`).toLowerCase(),
      ),
    ),
    formatListSentence(
      'languages',
      reasons.languages
        .filter(code => code !== DEFAULT_LANGUAGE)
        .map(getLanguageName),
    ),
    reasons.isPreferredGender && i18n.t(`booking:reasons.genders.${gender}`),
    formatListSentence(
      'times',
      reasons.times.map(id => i18n.t(`booking:reasons.timesOfDay.${id}`)),
    ),
  ];
  return (
    sentences.filter(Boolean).join(' ') || i18n.t('booking:reasons.default')
  );
}

function getLanguageName(code) {
  return i18n.t(`booking:languages.${code}`);
}

// Hermes has no Intl.ListFormat.
function formatListSentence(reason, words) {
  if (words.length === 0) {
    return null;
  }
  const list =
    words.length === 1
      ? words[0]
      : i18n.t('booking:reasons.list', {
          others: words.slice(0, -1).join(', '),
          last: words.at(-1),
        });
  return i18n.t(`booking:reasons.${reason}`, { list });
}
