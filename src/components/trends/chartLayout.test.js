import { computeChartLayout } from './chartLayout';

function computeLayout(days, markerDays = []) {
  const buildPoint = day => ({ date: `2027-01-${day}`, value: 5 });
  return computeChartLayout({
    series: {
      points: days.map(buildPoint),
      minValue: 0,
      maxValue: 27,
      ticks: [],
    },
    markers: markerDays.map(buildPoint),
    left: 0,
    right: 300,
  });
}

test('a single point is centered', () => {
  expect(computeLayout([10]).points[0].x).toBe(150);
});

test('points are spaced by date', () => {
  const [first, second, third] = computeLayout([10, 11, 14]).points;

  expect(third.x - second.x).toBeCloseTo(3 * (second.x - first.x));
});

test('a marker after the last point extends the axis', () => {
  expect(computeLayout([10, 20], [30]).points[1].x).toBe(150);
});

test('a date label that would overlap the next is omitted', () => {
  const { dateLabels } = computeLayout([10, 29, 30]);

  expect(dateLabels.map(({ date }) => date)).toEqual([
    '2027-01-10',
    '2027-01-30',
  ]);
});
