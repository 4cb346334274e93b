const TEAL = '#0A4149';
const MINT = '#2BDFB1';

/** Every text colour has a contrast of 7:1 on the grounds that it is used on. */
export const PALETTES = {
  light: {
    page: '#F3F5F7',
    panel: '#FFFFFF',
    hairline: '#E3E7EB',
    outline: '#7A848D',
    well: '#E6EAEE',
    ink: '#101416',
    softInk: '#454C54',
    brand: TEAL,
    onBrand: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.45)',
    lift: '0 2px 10px rgba(10, 30, 40, 0.07)',
    tones: {
      brand: { ground: '#DFF8F1', edge: '#A5E8D7', ink: TEAL },
      caution: { ground: '#FFF3DC', edge: '#F3D9A4', ink: '#663D00' },
      danger: { ground: '#FDEDED', edge: '#F5C4C4', ink: '#921010' },
    },
  },
  dark: {
    page: '#0A0C0D',
    panel: '#1A1D20',
    hairline: '#2B3034',
    outline: '#7A848D',
    well: '#2B3034',
    ink: '#F4F6F7',
    softInk: '#B9C0C7',
    brand: MINT,
    onBrand: '#06181A',
    scrim: 'rgba(0, 0, 0, 0.55)',
    lift: undefined,
    tones: {
      brand: { ground: '#0D2A25', edge: '#17584A', ink: MINT },
      caution: { ground: '#31240B', edge: '#574016', ink: '#F8C979' },
      danger: { ground: '#351517', edge: '#5C2529', ink: '#FFB0B0' },
    },
  },
};

export const CONFETTI_COLORS = [MINT, '#FFC857', '#FF8577', '#7DB8FF', '#C79BFF'];

/** A QR code is dark on white in both themes, as not every camera reads the reverse. */
export const QR_COLORS = { ink: '#000000', ground: '#FFFFFF' };

export const GAP = { hair: 4, tight: 8, snug: 12, base: 16, wide: 24, loose: 32, vast: 48 };

export const CORNER = { field: 14, panel: 24, hero: 36, round: 999 };

export const THUMB_SIZE = 48;

/** Kept clear at the foot of every screen for the offline pill. */
export const PILL_ROOM = 64;

/** The kiosk's sizes are drawn for this screen, and scaled to others. */
export const DRAWN_FOR = { long: 1180, short: 820 };

/** `standing` roles are read from a step away and scale with the screen; the rest are fixed. */
export const TEXT_ROLES = {
  figure: { size: 136, bold: true, standing: true },
  banner: { size: 88, bold: true, standing: true },
  display: { size: 68, bold: true, standing: true },
  key: { size: 54, bold: true, standing: true },
  prompt: { size: 46, bold: true, standing: true },
  lead: { size: 36, bold: true, standing: true },
  cue: { size: 26, bold: true, standing: true },
  aside: { size: 27, standing: true },
  tick: { size: 20, standing: true },

  count: { size: 48, bold: true },
  title: { size: 26, bold: true },
  strong: { size: 17, bold: true },
  plain: { size: 17 },
  note: { size: 14 },
};
