/**
 * Each accent has two tones: `deep` for light pages and `bright` for dark ones. `tint` and `shade`
 * are their backgrounds, each with its border.
 */
// prettier-ignore
const ACCENT_COLORS = {
  teal:   { deep: '#0A4149', tint: ['#DFF8F1', '#A5E8D7'], bright: '#2BDFB1', shade: ['#0D2A25', '#17584A'] },
  green:  { deep: '#12542B', tint: ['#E3F8E6', '#AEE6B8'], bright: '#7BE88B', shade: ['#112A17', '#22592F'] },
  blue:   { deep: '#123F94', tint: ['#E5EFFF', '#B7D1FA'], bright: '#8CC4FF', shade: ['#10223D', '#23487D'] },
  purple: { deep: '#54239C', tint: ['#F1EAFF', '#D6C3F8'], bright: '#CDB0FF', shade: ['#241838', '#4C3478'] },
  pink:   { deep: '#8F0F50', tint: ['#FFEAF4', '#F7BFD9'], bright: '#FFA3CF', shade: ['#351425', '#6E2A4B'] },
  orange: { deep: '#8A2E00', tint: ['#FFF1E5', '#F8CDA8'], bright: '#FFB270', shade: ['#331D0C', '#6B3D17'] },
  slate:  { deep: '#2F3E52', tint: ['#E8EDF4', '#C3CEDC'], bright: '#C2D0E3', shade: ['#1F2731', '#435164'] },
};

export const ACCENTS = Object.keys(ACCENT_COLORS);

/** A large area of these accents' deep tone looks like wine or rust, so they fill with the bright one. */
const FILLS_BRIGHT = ['pink', 'orange'];

export const THEMES = ['system', 'light', 'dark'];

const lightPalette = ({ deep, tint: [background, border] }) => ({
  page: '#F3F5F7',
  panel: '#FFFFFF',
  border: '#E3E7EB',
  fieldBorder: '#7A848D',
  mutedFill: '#E6EAEE',
  text: '#101416',
  softText: '#454C54',
  brand: deep,
  fill: deep,
  onFill: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: '0 2px 10px rgba(10, 30, 40, 0.07)',
  tones: {
    brand: { background, border, text: deep },
    caution: { background: '#FFF3DC', border: '#F3D9A4', text: '#663D00' },
    danger: { background: '#FDEDED', border: '#F5C4C4', text: '#921010' },
  },
});

const darkPalette = ({ bright, shade: [background, border] }) => ({
  page: '#0A0C0D',
  panel: '#1A1D20',
  border: '#2B3034',
  fieldBorder: '#7A848D',
  mutedFill: '#2B3034',
  text: '#F4F6F7',
  softText: '#B9C0C7',
  brand: bright,
  fill: bright,
  onFill: '#0A0C0D',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: undefined,
  tones: {
    brand: { background, border, text: bright },
    caution: { background: '#31240B', border: '#574016', text: '#F8C979' },
    danger: { background: '#351517', border: '#5C2529', text: '#FFB0B0' },
  },
});

/**
 * An accent's palettes. `resting` is for a kiosk that nobody is using, and `filled` for a page in the
 * accent itself. Every text colour has a contrast of 7:1 on the backgrounds that it is used on.
 */
export function palettesOf(accent) {
  const colors = ACCENT_COLORS[accent];
  const [light, dark] = [lightPalette(colors), darkPalette(colors)];
  const [{ fill, onFill }, { brand: otherTone }] = FILLS_BRIGHT.includes(accent)
    ? [dark, light]
    : [light, dark];
  return {
    light: { ...light, fill, onFill },
    dark,
    resting: { ...dark, page: '#000000', panel: '#0E1012', glow: colors.deep },
    filled: {
      ...light,
      page: fill,
      text: onFill,
      softText: onFill,
      fieldBorder: onFill,
      fill: otherTone,
    },
  };
}

/** A logo stands on white in every theme, as most are drawn for paper. */
export const LOGO_BACKGROUND = '#FFFFFF';

export const CONFETTI_COLORS = ['#2BDFB1', '#FFC857', '#FF8577', '#7DB8FF', '#C79BFF'];

/** A QR code is dark on white in both themes, as not every camera reads the reverse. */
export const QR_COLORS = { text: '#000000', background: '#FFFFFF' };

export const GAP = { tiny: 4, small: 8, medium: 12, base: 16, large: 24, extraLarge: 32, huge: 48 };

export const CORNER = { field: 14, panel: 24, hero: 36, round: 999 };

export const MIN_TOUCH_SIZE = 48;

/** Kept clear at the foot of every screen for the offline pill. */
export const STATUS_PILLS_HEIGHT = 64;

/** The kiosk's sizes are drawn for this screen, and scaled to others. */
export const REFERENCE_SCREEN = { long: 1180, short: 820 };

/** The kiosk's roles are read from a step away and scale with the screen. The rest are fixed. */
export const TEXT_ROLES = {
  bigNumber: { size: 136, bold: true, scalesWithScreen: true },
  displayLarge: { size: 88, bold: true, scalesWithScreen: true },
  display: { size: 68, bold: true, scalesWithScreen: true },
  key: { size: 54, bold: true, scalesWithScreen: true },
  heading: { size: 46, bold: true, scalesWithScreen: true },
  subheading: { size: 36, bold: true, scalesWithScreen: true },
  label: { size: 26, bold: true, scalesWithScreen: true },
  detail: { size: 27, scalesWithScreen: true },
  smallDetail: { size: 20, scalesWithScreen: true },

  count: { size: 48, bold: true },
  title: { size: 26, bold: true },
  strong: { size: 17, bold: true },
  plain: { size: 17 },
  note: { size: 14 },
};
