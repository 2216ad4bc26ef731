export const CHART_HEIGHT = 150;
export const PLOT_TOP = 30;
export const PLOT_BOTTOM = 124;

const HORIZONTAL_INSET = 22;
const MIN_DATE_LABEL_DISTANCE = 50;

/**
 * Positions `series` and `markers` on a time axis between the x coordinates `left` and `right`.
 * The axis starts at the first point and ends at the last point or marker.
 */
export function computeChartLayout({ series, markers, left, right }) {
  const times = [...series.points, ...markers].map(({ date }) =>
    Date.parse(date),
  );
  const startTime = Math.min(...times);
  const duration = Math.max(...times) - startTime;

  function getX(date) {
    const fraction =
      duration === 0 ? 0.5 : (Date.parse(date) - startTime) / duration;
    return interpolate(
      left + HORIZONTAL_INSET,
      right - HORIZONTAL_INSET,
      fraction,
    );
  }

  function getY(value) {
    const fraction =
      (value - series.minValue) / (series.maxValue - series.minValue);
    return interpolate(PLOT_BOTTOM, PLOT_TOP, fraction);
  }

  const points = series.points.map(({ date, value }) => ({
    date,
    x: getX(date),
    y: getY(value),
  }));
  return {
    points,
    dateLabels: selectDateLabels(points),
    ticks: series.ticks.map(({ label, value }) => ({ label, y: getY(value) })),
    markers: markers.map(marker => ({ ...marker, x: getX(marker.date) })),
  };
}

/** Returns the latest point, and each earlier one whose label would not overlap the next. */
function selectDateLabels(points) {
  const labels = [];
  for (const point of [...points].reverse()) {
    if (
      labels.length === 0 ||
      labels[0].x - point.x >= MIN_DATE_LABEL_DISTANCE
    ) {
      labels.unshift(point);
    }
  }
  return labels;
}

function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}
