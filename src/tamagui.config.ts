import { createFont, createTamagui, createTokens, isWeb } from '@tamagui/core';
import { shorthands } from '@tamagui/shorthands/v5';

/** Marker fills. They are the same in both themes, and white icons meet WCAG AA on each. */
const CATEGORY_FILLS = {
  nature: '#4D7C0F',
  cafe_bar: '#B45309',
  stay: '#2563A8',
  story_spot: '#7C3F98',
  corner: '#BE3455',
};

const light = {
  background: '#F7F7F5',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEBE9',
  frost: 'rgba(255, 255, 255, 0.86)',
  border: '#DCDFDE',
  borderStrong: '#838C8E',
  color: '#15191A',
  colorMuted: '#566063',
  accent: '#0B6E75',
  accentSoft: '#DFEBEB',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerSoft: '#FBE9E7',
  warning: '#824500',
  warningSoft: '#FCF0D9',
  success: '#41700A',
  inverse: '#272D2F',
  onInverse: '#FFFFFF',
  ...CATEGORY_FILLS,
  // Drawn over photos and the map, so the dark theme keeps them.
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.66)',
  cluster: '#0B6E75',
  clusterHalo: 'rgba(11, 110, 117, 0.28)',
  position: '#2F7CF6',
  positionHalo: 'rgba(47, 124, 246, 0.2)',
};

const dark: typeof light = {
  ...light,
  background: '#101415',
  surface: '#1C2224',
  surfaceMuted: '#293133',
  frost: 'rgba(44, 53, 56, 0.9)',
  border: '#303A3C',
  borderStrong: '#6F7B7E',
  color: '#F0F3F3',
  colorMuted: '#A7B1B3',
  accent: '#5CC8CF',
  accentSoft: '#173437',
  onAccent: '#06282B',
  danger: '#FF9A90',
  dangerSoft: '#3A1D1A',
  warning: '#F5C26B',
  warningSoft: '#352913',
  success: '#A3D465',
  inverse: '#DDE3E4',
  onInverse: '#15191A',
  nature: '#A3D465',
  cafe_bar: '#F5A54A',
  stay: '#7DB4F5',
  story_spot: '#D39BEE',
  corner: '#FB8CA6',
};

export type ColorName = keyof typeof light;
export const THEME_COLORS = { light, dark };

export const SPACE = { true: 12, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { true: 12, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const SIZE = {
  true: 44,
  touch: 44,
  chip: 34,
  button: 48,
  settingRow: 62,
  tabBar: 60,
  /** The strip at the bottom of a map that stays free for the provider's logo. */
  mapLogo: 32,
  rowPhoto: 104,
  placeRow: 88,
  previewText: 104,
  formPhoto: 96,
  content: 800,
  card: 440,
};
export const ICON_SIZE = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 };
export const AVATAR_SIZE = { sm: 36, md: 44, lg: 76 };
export const SHADOW = { floating: '0 2px 10px rgba(0, 0, 0, 0.16)', card: '0 1px 3px rgba(0, 0, 0, 0.07)' };

const bodyFont = createFont({
  family: isWeb ? '-apple-system, system-ui, Roboto, Helvetica, Arial, sans-serif' : 'System',
  size: { tab: 11, caption: 12, body: 14, true: 14, cardTitle: 15, story: 16, heading: 17, title: 22, display: 28 },
  lineHeight: {
    tab: 14,
    caption: 17,
    body: 20,
    true: 20,
    cardTitle: 20,
    story: 24,
    heading: 22,
    title: 28,
    display: 34,
  },
});

export const tamaguiConfig = createTamagui({
  tokens: createTokens({ space: SPACE, radius: RADIUS, size: SIZE, zIndex: { true: 0 } }),
  themes: THEME_COLORS,
  fonts: { body: bodyFont },
  shorthands,
  settings: {
    defaultFont: 'body',
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    onlyAllowShorthands: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types through interface merging.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
