const TEAL = '#0A4149';
const MINT = '#2BDFB1';

/** Every text colour has a contrast of 7:1 on the backgrounds that it is used on. */
export const PALETTES = {
  light: {
    page: '#F3F5F7',
    panel: '#FFFFFF',
    border: '#E3E7EB',
    fieldBorder: '#7A848D',
    mutedFill: '#E6EAEE',
    text: '#101416',
    softText: '#454C54',
    brand: TEAL,
    onBrand: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.45)',
    shadow: '0 2px 10px rgba(10, 30, 40, 0.07)',
    tones: {
      brand: { background: '#DFF8F1', border: '#A5E8D7', text: TEAL },
      caution: { background: '#FFF3DC', border: '#F3D9A4', text: '#663D00' },
      danger: { background: '#FDEDED', border: '#F5C4C4', text: '#921010' },
    },
  },
  dark: {
    page: '#0A0C0D',
    panel: '#1A1D20',
    border: '#2B3034',
    fieldBorder: '#7A848D',
    mutedFill: '#2B3034',
    text: '#F4F6F7',
    softText: '#B9C0C7',
    brand: MINT,
    onBrand: '#06181A',
    scrim: 'rgba(0, 0, 0, 0.55)',
    shadow: undefined,
    tones: {
      brand: { background: '#0D2A25', border: '#17584A', text: MINT },
      caution: { background: '#31240B', border: '#574016', text: '#F8C979' },
      danger: { background: '#351517', border: '#5C2529', text: '#FFB0B0' },
    },
  },
};

export const CONFETTI_COLORS = [MINT, '#FFC857', '#FF8577', '#7DB8FF', '#C79BFF'];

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
