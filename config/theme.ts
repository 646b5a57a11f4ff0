const LIGHT_COLORS = {
  background: '#ffffff',
  surface: '#f8f3f0',
  surfacePressed: '#ece2de',
  text: '#221514',
  textSecondary: '#655553',
  outline: '#8f7e7b',
  divider: '#ebe2de',
  primary: '#5d0201',
  onPrimary: '#ffffff',
  primaryContainer: '#f6e6e5',
  call: '#12803f',
  onCall: '#ffffff',
  success: '#0e6b36',
  successContainer: '#e4f4e9',
  danger: '#d02a12',
  dangerButton: '#d02a12',
  onDanger: '#ffffff',
  dangerContainer: '#fff2ec',
  warning: '#744700',
  warningContainer: '#fdf1d8',
  info: '#1f4b7d',
  infoContainer: '#e6eef8',
  highlight: '#ffe29a',
  toast: '#2e201f',
  onToast: '#ffffff',
  toastAction: '#f2c9cd',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#161010',
  surface: '#261d1c',
  surfacePressed: '#382c2a',
  text: '#f6edea',
  textSecondary: '#c2b2ae',
  outline: '#8b7a77',
  divider: '#352a29',
  primary: '#f2c9cd',
  onPrimary: '#45060a',
  primaryContainer: '#402229',
  call: '#12803f',
  onCall: '#ffffff',
  success: '#7fdba3',
  successContainer: '#15301f',
  danger: '#ff8159',
  dangerButton: '#ff8159',
  onDanger: '#2b0900',
  dangerContainer: '#38190f',
  warning: '#f3c977',
  warningContainer: '#35280e',
  info: '#abcdf5',
  infoContainer: '#1a2a3d',
  highlight: '#5f4710',
  toast: '#f1e6e2',
  onToast: '#221514',
  toastAction: '#5d0201',
};

/**
 * The call screens look the same in both system themes. `surface` is a control, `primary` an
 * active control, `call` Answer, `dangerButton` Decline and End, and `warning` a hold.
 */
const CALL_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#100506',
  surface: '#3a2526',
  surfacePressed: '#553a3b',
  text: '#ffffff',
  textSecondary: '#dfc8c5',
  primary: '#fbf1ef',
  onPrimary: '#5d0201',
  call: '#148743',
  dangerButton: '#dc2f18',
  onDanger: '#ffffff',
};

export const CALL_GRADIENT = ['#3d090b', '#1f0708', '#100506'] as const;

export interface ColorPair {
  background: string;
  foreground: string;
}

const LIGHT_AVATAR_COLORS: ColorPair[] = [
  { background: '#f7e0e2', foreground: '#7c1f2e' },
  { background: '#f9e8cb', foreground: '#6d4300' },
  { background: '#e1edd9', foreground: '#34561f' },
  { background: '#d8edec', foreground: '#125655' },
  { background: '#dfe7f7', foreground: '#284782' },
  { background: '#ebe1f4', foreground: '#583480' },
];

const DARK_AVATAR_COLORS: ColorPair[] = [
  { background: '#4d232a', foreground: '#f8cdd3' },
  { background: '#463314', foreground: '#f6d9a4' },
  { background: '#293b20', foreground: '#c8e3b6' },
  { background: '#183b3a', foreground: '#aee2df' },
  { background: '#232f4d', foreground: '#c3d4f8' },
  { background: '#392a4b', foreground: '#ddc9f3' },
];

export const PALETTES = {
  light: { colors: LIGHT_COLORS, avatarColors: LIGHT_AVATAR_COLORS },
  dark: { colors: DARK_COLORS, avatarColors: DARK_AVATAR_COLORS },
  call: { colors: CALL_COLORS, avatarColors: LIGHT_AVATAR_COLORS },
};

export type PaletteName = keyof typeof PALETTES;

/** The tinted container of each meaning, and the colour that is readable on it. */
export const TONES = {
  neutral: { background: 'surface', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  success: { background: 'successContainer', foreground: 'success' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  info: { background: 'infoContainer', foreground: 'info' },
  solid: { background: 'primary', foreground: 'onPrimary' },
  call: { background: 'call', foreground: 'onCall' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

/** For the logo and illustrations, which do not change with the theme. */
export const BRAND_COLORS = {
  wine: '#5d0201',
  brick: '#8a3533',
  clay: '#a85a55',
  rose: '#c98f8b',
  gold: '#dcae62',
  cream: '#ffe29a',
  white: '#ffffff',
};

export const SCRIM = { color: '#160a0a', opacity: 0.56 };
export const TOAST_SHADOW = '0 4px 12px rgba(22, 10, 10, 0.24)';
export const OPACITY = { pressed: 0.8, disabled: 0.4 };

export type FontWeight = 500 | 600 | 700;

/** Rubik is darker than Quicksand, so each weight maps to a lighter Rubik. */
export const FONTS = {
  latin: { 500: 'Quicksand_500Medium', 600: 'Quicksand_600SemiBold', 700: 'Quicksand_700Bold' },
  hebrew: { 500: 'Rubik_400Regular', 600: 'Rubik_400Regular', 700: 'Rubik_500Medium' },
} as const;

export const TYPOGRAPHY = {
  number: { fontSize: 36, lineHeight: 44, weight: 600 },
  display: { fontSize: 32, lineHeight: 38, weight: 700 },
  title: { fontSize: 28, lineHeight: 34, weight: 700 },
  heading: { fontSize: 22, lineHeight: 28, weight: 700 },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 700 },
  body: { fontSize: 16, lineHeight: 24, weight: 500 },
  label: { fontSize: 14, lineHeight: 20, weight: 700 },
  secondary: { fontSize: 14, lineHeight: 20, weight: 600 },
  caption: { fontSize: 12, lineHeight: 16, weight: 600 },
  key: { fontSize: 26, lineHeight: 26, weight: 600 },
  micro: { fontSize: 11, lineHeight: 14, weight: 700 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest font scale of keys, tabs and header buttons, whose containers cannot grow. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** A window lower than this uses the compact layout. */
export const COMPACT_HEIGHT_LIMIT = 600;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };

export const RADII = { highlight: 4, checkbox: 8, tile: 16, card: 20, sheet: 28, pill: 999 };

export const SIZES = {
  touchTarget: 48,
  focusRing: 2,
  gutter: { regular: 20, compact: 12 },
  header: { regular: 72, compact: 52 },
  appBar: 56,
  tabBar: { regular: 70, compact: 56 },
  button: { regular: 52, small: 36 },
  roundButton: { header: 36, regular: 40, action: 52, callControl: 72 },
  row: { picker: 56, detail: 60, compact: 60, standard: 64, recents: 68, threeLine: 80 },
  sectionHeader: 36,
  avatar: { list: 44, favourite: 56, sheet: 64, detail: 80, inCall: 96, incoming: 112 },
  icon: { badge: 12, small: 16, header: 18, regular: 20, tab: 22, large: 24, callControl: 28 },
  badge: 24,
  key: { compact: 48, regular: 52, inCall: 60 },
  keypadCallButton: 56,
  callControlColumn: 96,
  swipeAction: 72,
  dateTile: { width: 48, height: 56 },
  unreadDot: 10,
  progressBar: 6,
};

export const DURATIONS_MS = {
  keyRelease: 120,
  transition: 160,
  reducedMotion: 100,
  sheetEnter: 280,
  sheetExit: 200,
  toastEnter: 180,
  toastVisible: 4000,
  toastWithActionVisible: 6000,
  rowCollapse: 200,
  ringPulse: 1600,
  answerCrossFade: 240,
  skeletonDelay: 150,
  skeletonPulse: 1200,
};

/** Control points of the cubic Bézier curve that all transitions use. */
export const EASING = [0.2, 0, 0, 1] as const;
