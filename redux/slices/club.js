import { createSelector, createSlice } from '@reduxjs/toolkit';
import { ACCENTS, THEMES } from '../../constants/tokens';
import { isTimeZone } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { isCurrency } from '../../domain/money.js';
import { isRegion } from '../../domain/phone.js';
import { LANGUAGES } from '../../locales/translators';

/** The club as the server last gave it, less the PIN's hash, which is in the keychain. */
export const clubSlice = createSlice({
  name: 'club',
  initialState: { settings: null },
  reducers: {
    clubReceived: (club, { payload: settings }) =>
      JSON.stringify(settings) === JSON.stringify(club.settings) ? club : { settings },
  },
});

export const { clubReceived } = clubSlice.actions;

export const selectClub = (state) => state.club.settings;

/**
 * The zone to show the club's times in. A tablet whose own zone data is older than the club's zone
 * uses the offset that the server last gave.
 */
export const selectTimeZone = createSelector([selectClub], (club) => {
  if (club && isTimeZone(club.timeZone)) return club.timeZone;
  return /^[+-][01]\d:[0-5]\d$/.test(club?.utcOffset) ? club.utcOffset : 'UTC';
});

const oneOf = (choices, value) => (choices.includes(value) ? value : choices[0]);

/** The club's look. A club that an older release stored has none, and a newer server may know more choices. */
export const selectLook = createSelector([selectClub], (club) => ({
  accent: oneOf(ACCENTS, club?.accent),
  theme: oneOf(THEMES, club?.theme),
  language: oneOf([null, ...LANGUAGES], club?.language),
  sound: club?.sound !== false,
  notice: typeof club?.notice === 'string' ? club.notice : '',
}));

const isWithin = (value, { min, max }) => Number.isInteger(value) && value >= min && value <= max;

const isPackage = ({ visits, validityDays, priceMinor, currency }) =>
  isWithin(visits, LIMITS.packageVisits) &&
  isWithin(validityDays, LIMITS.validityDays) &&
  isWithin(priceMinor, LIMITS.priceMinor) &&
  isCurrency(currency);

export const storedClub = {
  settings: (club) =>
    [club?.id, club?.name, club?.timeZone, club?.region, club?.package?.name].every(
      (text) => typeof text === 'string',
    ) &&
    isRegion(club.region) &&
    isWithin(club.idleTimeoutSec, LIMITS.idleTimeoutSec) &&
    isPackage(club.package),
};
