// The lists behind Time zone, Country and Currency. Hermes cannot list any of them itself.
import { getAllTimezones, getCountry } from 'countries-and-timezones';
import { CURRENCIES } from '../../domain/money.js';
import { cleanName, foldText } from '../../domain/names.js';
import { allRegions } from '../../domain/phone.js';

/** These have telephone codes of their own, but no ISO 3166 entry. */
const UNLISTED_COUNTRIES = { AC: 'Ascension Island', TA: 'Tristan da Cunha', XK: 'Kosovo' };

const byLabel = (a, b) => (foldText(a.label) < foldText(b.label) ? -1 : 1);

export const countryName = (region) => getCountry(region)?.name ?? UNLISTED_COUNTRIES[region];

export const zoneName = (timeZone) => timeZone.replace(/_/g, ' ');

export const countryChoices = () =>
  allRegions()
    .map((value) => ({ value, label: countryName(value), detail: value }))
    .sort(byLabel);

export const currencyChoices = () =>
  CURRENCIES.map(({ code, name }) => ({ value: code, label: code, detail: name }));

/** Aliases stay in, since people look for Oslo and not for Berlin. `extra` zones are always there. */
export function zoneChoices(extra) {
  const zones = getAllTimezones({ deprecated: true });
  const places = Object.keys(zones).filter((name) => /^(?!Etc).+\/|^UTC$/.test(name));
  return [...new Set([...places, ...extra])]
    .map((value) => ({
      value,
      label: zoneName(value),
      detail: zones[value]?.countries.slice(0, 1).map(countryName)[0],
    }))
    .sort(byLabel);
}

const searchable = (text) => foldText(cleanName(zoneName(text)));

export function matchingChoices(choices, search) {
  const words = searchable(search).split(' ');
  return choices.filter(({ label, detail = '' }) => {
    const text = searchable(`${label} ${detail}`);
    return words.every((word) => text.includes(word));
  });
}
