/** PHQ-9's wording is imported and may be absent, so its answer is given as a score. */
export function formatSelfHarmAnswer({ kind, answer }, t) {
  return kind === 'weekly'
    ? t(`checkIn:weekly.selfHarm.${answer}`)
    : t('checkIn:alerts.itemScore', { score: answer });
}
