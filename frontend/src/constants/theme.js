import { StyleSheet } from 'react-native';

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

const radii = { sm: 8, md: 16, lg: 24, xl: 28, pill: 999 };

const sizes = { touchTarget: 44, tabBar: 64, contentWidth: 640 };

const fonts = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const MAX_FONT_SCALE = 2;

const priceFont = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'], letterSpacing: -0.5 };

const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.2 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  microStrong: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  priceLarge: { ...priceFont, fontSize: 28, lineHeight: 36 },
  price: { ...priceFont, fontSize: 19, lineHeight: 26 },
  priceSmall: { ...priceFont, fontSize: 15, lineHeight: 21 },
});

const lightColors = {
  page: '#F5F2EE',
  card: '#FFFFFF',
  strip: '#F7F5F2',
  border: '#E9E5DF',
  control: '#8B909A',
  text: '#111827',
  muted: '#5F6673',
  mutedTint: '#EDEAE5',
  band: '#0F766E',
  onBand: '#FFFFFF',
  onBandMuted: '#DDF3F0',
  // Any more opaque, and white text on the frosted band falls below 4.5:1.
  frost: 'rgba(255, 255, 255, 0.09)',
  frostBorder: 'rgba(255, 255, 255, 0.2)',
  primary: '#0F766E',
  primaryEdge: '#0A4F4A',
  onPrimary: '#FFFFFF',
  destructive: '#B91C1C',
  destructiveEdge: '#7F1D1D',
  brand: '#0F766E',
  brandTint: '#E3F3F0',
  brandEdge: '#B9DDD7',
  accent: '#F97316',
  low: '#C2410C',
  lowTint: '#FFEFE3',
  good: '#166534',
  goodTint: '#DCFCE7',
  fair: '#854D0E',
  fairTint: '#FEF3C7',
  wait: '#B91C1C',
  waitTint: '#FEE2E2',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  inverse: '#111827',
  onInverse: '#FFFFFF',
};

const darkColors = {
  ...lightColors,
  page: '#0A0A0A',
  card: '#181818',
  strip: '#202020',
  border: '#2C2C2C',
  control: '#6B6B6B',
  text: '#F5F5F5',
  muted: '#A3A3A3',
  mutedTint: '#2A2A2A',
  band: '#123B38',
  onBandMuted: '#C5DEDA',
  frost: 'rgba(255, 255, 255, 0.15)',
  frostBorder: 'rgba(255, 255, 255, 0.06)',
  brand: '#5EEAD4',
  brandTint: '#12312E',
  brandEdge: '#0B211F',
  low: '#FDBA74',
  lowTint: '#3D1F0B',
  good: '#86EFAC',
  goodTint: '#12301C',
  fair: '#FCD34D',
  fairTint: '#382A08',
  wait: '#FCA5A5',
  waitTint: '#3F1515',
  error: '#FCA5A5',
  errorTint: '#3F1515',
  inverse: '#F5F5F5',
  onInverse: '#111827',
};

const lightShadows = {
  chip: '0 2px 6px rgba(60, 45, 20, 0.07)',
  card: '0 4px 14px rgba(60, 45, 20, 0.08)',
  band: '0 6px 14px rgba(15, 118, 110, 0.2)',
  floating: '0 8px 20px rgba(17, 24, 39, 0.22)',
  footer: '0 -4px 18px rgba(60, 45, 20, 0.12)',
};

const darkShadows = {
  chip: '0 2px 6px rgba(0, 0, 0, 0.3)',
  card: '0 4px 14px rgba(0, 0, 0, 0.35)',
  band: '0 6px 14px rgba(0, 0, 0, 0.4)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.6)',
  footer: '0 -4px 18px rgba(0, 0, 0, 0.6)',
};

/** The hues of the drawn product tiles, each in five shades from light to dark. */
const tilePalettes = {
  indigo: { tint: '#E2E5FC', light: '#B4BCF8', main: '#7280EE', deep: '#3F49B0', shade: '#22254A' },
  orange: { tint: '#FDEBCF', light: '#FBC77F', main: '#F58F3B', deep: '#BC5716', shade: '#432C13' },
  blue: { tint: '#D6EDFB', light: '#A3D6F6', main: '#45A6E6', deep: '#1C6CA6', shade: '#153246' },
  green: { tint: '#D9F1E1', light: '#A0DDB8', main: '#4DB880', deep: '#247A52', shade: '#173526' },
  pink: { tint: '#FCE0EA', light: '#F9B4CD', main: '#EF709D', deep: '#B23563', shade: '#451E2D' },
  teal: { tint: '#D3F1F1', light: '#95DEDF', main: '#2FB3BB', deep: '#13747F', shade: '#123538' },
  purple: { tint: '#ECE0FC', light: '#CFB5F8', main: '#9C6EEB', deep: '#6238B0', shade: '#302049' },
  red: { tint: '#FDE0DC', light: '#F9B3AA', main: '#EE6A5E', deep: '#B0342D', shade: '#48201D' },
  brown: { tint: '#F1E8DC', light: '#E6CBA4', main: '#CFA068', deep: '#8D6134', shade: '#362C20' },
};

const tokens = { spacing, radii, sizes, fonts, typography, tilePalettes };

export const themes = {
  light: { ...tokens, isDark: false, colors: lightColors, shadows: lightShadows },
  dark: { ...tokens, isDark: true, colors: darkColors, shadows: darkShadows },
};
