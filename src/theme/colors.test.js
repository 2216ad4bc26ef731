import { AVATAR_COLORS, getColors, TONES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...['text', 'textSecondary', 'primary', 'danger'].flatMap(foreground => [
    { foreground, background: 'background' },
    { foreground, background: 'surface' },
  ]),
  { foreground: 'onGradient', background: 'gradientStart' },
  { foreground: 'onGradient', background: 'gradientEnd' },
  { foreground: 'onGradient', background: 'badge' },
];

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isLowContrast(foreground, background) {
  const luminances = [foreground, background].map(
    color => getLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
}

test.each([
  ['patient', 'light'],
  ['patient', 'dark'],
  ['clinician', 'light'],
  ['clinician', 'dark'],
])('text in the %s %s theme has 4.5:1 contrast', (role, appearance) => {
  const colors = getColors(role, appearance);

  expect(
    TEXT_PAIRS.filter(pair =>
      isLowContrast(colors[pair.foreground], colors[pair.background]),
    ),
  ).toEqual([]);
});

test('avatar initials have 4.5:1 contrast', () => {
  expect(
    AVATAR_COLORS.filter(pair =>
      isLowContrast(pair.foreground, pair.background),
    ),
  ).toEqual([]);
});
