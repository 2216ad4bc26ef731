const INSTRUMENTS = ['phq9', 'gad7'];
const SCORE_TICKS = [0, 10, 20];
const MOOD_TICKS = [1, 3, 5];

/** Converts the API's `trends` to the series that TrendChart draws. Empty series are omitted. */
export function buildTrendSeries(trends, t) {
  const scoreSeries = INSTRUMENTS.filter(key => trends[key]).map(key =>
    buildScoreSeries(key, trends[key], t),
  );
  return trends.moods.length > 0
    ? [...scoreSeries, buildMoodSeries(trends.moods, t)]
    : scoreSeries;
}

function buildScoreSeries(key, scoreTrend, t) {
  const { points, maxScore } = scoreTrend;
  return {
    key,
    label: t(`checkIn:trends.series.${key}`),
    scoreTrend,
    points,
    minValue: 0,
    maxValue: maxScore,
    ticks: SCORE_TICKS.map(value => ({ value, label: String(value) })),
    formatValue: score => t('checkIn:scoreOutOf', { score, maxScore }),
  };
}

function buildMoodSeries(points, t) {
  const formatValue = mood => t(`checkIn:mood.levels.${mood}`);
  return {
    key: 'mood',
    label: t('checkIn:trends.series.mood'),
    points,
    minValue: MOOD_TICKS[0],
    maxValue: MOOD_TICKS.at(-1),
    ticks: MOOD_TICKS.map(value => ({ value, label: formatValue(value) })),
    formatValue,
  };
}
