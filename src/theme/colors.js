const SHARED_COLORS = {
  onGradient: '#FFFFFF',
  onGradientOverlay: 'rgba(255, 255, 255, 0.08)',
  onGradientBorder: 'rgba(255, 255, 255, 0.28)',
  onGradientShade: 'rgba(0, 0, 0, 0.18)',
  callScrim: 'rgba(13, 18, 16, 0.78)',
  callSurface: '#202925',
  callControl: '#4B5563',
  onCallControlOff: '#111827',
  badge: '#D92D20',
  sun: '#FFD787',
  leafLight: '#7ED6A2',
  leaf: '#2FB566',
};

const NEUTRAL_COLORS = {
  light: {
    background: '#F9F9FF',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F1F6',
    border: '#ECECF3',
    controlBorder: '#D5D8E2',
    inputBorder: '#8A93A1',
    text: '#111827',
    textSecondary: '#5B6472',
    success: '#006B2C',
    successContainer: '#E6F6EC',
    info: '#004AC6',
    infoContainer: '#E7EFFD',
    warning: '#92400E',
    warningContainer: '#FFF4E5',
    danger: '#B42318',
    dangerContainer: '#FEECEB',
    scrim: 'rgba(17, 24, 39, 0.5)',
  },
  dark: {
    background: '#0D1210',
    surface: '#161D1A',
    surfaceMuted: '#202925',
    border: '#26302B',
    controlBorder: '#38443E',
    inputBorder: '#6F7C75',
    text: '#F1F5F2',
    textSecondary: '#A3ADA8',
    success: '#5FDC8F',
    successContainer: '#14301F',
    info: '#8DB8FF',
    infoContainer: '#15264A',
    warning: '#FFC979',
    warningContainer: '#38290F',
    danger: '#FF9C92',
    dangerContainer: '#3B1A17',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
};

const ROLE_COLORS = {
  patient: {
    light: {
      primary: '#006B2C',
      primaryContainer: '#E6F6EC',
      gradientStart: '#006B2C',
      gradientEnd: '#00853A',
      accent: '#01CE54',
    },
    dark: {
      primary: '#5FDC8F',
      primaryContainer: '#14301F',
      gradientStart: '#005222',
      gradientEnd: '#007A35',
      accent: '#01CE54',
    },
  },
  clinician: {
    light: {
      primary: '#004AC6',
      primaryContainer: '#E7EFFD',
      gradientStart: '#003A9B',
      gradientEnd: '#0B6BDB',
      accent: '#1490FF',
    },
    dark: {
      primary: '#8DB8FF',
      primaryContainer: '#15264A',
      gradientStart: '#002E7A',
      gradientEnd: '#0A5FC4',
      accent: '#1490FF',
    },
  },
};

/** The color token pair of each tone that pills, tiles and banners accept. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  surface: { foreground: 'primary', background: 'surface' },
};

export const AVATAR_COLORS = [
  { foreground: '#006B2C', background: '#D9F2E3' },
  { foreground: '#9A3412', background: '#FDE8D7' },
  { foreground: '#9D174D', background: '#FBE1EC' },
  { foreground: '#3730A3', background: '#E4E5FC' },
  { foreground: '#155E75', background: '#D6EFF7' },
];

export function getColors(role, appearance) {
  return {
    ...SHARED_COLORS,
    ...NEUTRAL_COLORS[appearance],
    ...ROLE_COLORS[role][appearance],
  };
}
