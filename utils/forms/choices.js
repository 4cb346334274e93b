// The lists behind Time zone, Country and Currency. Hermes cannot list any of them itself.
import { getAllTimezones, getCountry } from 'countries-and-timezones';
import spanish from 'i18n-iso-countries/langs/es.json';
import portuguese from 'i18n-iso-countries/langs/pt.json';
import CITIES from '../../constants/cities.json';
import { CURRENCIES } from '../../domain/money.js';
import { cleanName, foldText } from '../../domain/names.js';
import { allRegions } from '../../domain/phone.js';

/** These have telephone codes of their own, but no ISO 3166 entry. */
const UNLISTED_COUNTRIES = { AC: 'Ascension Island', TA: 'Tristan da Cunha', XK: 'Kosovo' };

const byLabel = (a, b) => (foldText(a.label) < foldText(b.label) ? -1 : 1);

const TRANSLATED_COUNTRIES = { es: spanish.countries, pt: portuguese.countries };

/** A country with several names has its usual one first. */
export const countryName = (t, region) =>
  [TRANSLATED_COUNTRIES[t.language]?.[region]].flat()[0] ??
  getCountry(region)?.name ??
  UNLISTED_COUNTRIES[region];

export const zoneName = (timeZone) => timeZone.replace(/_/g, ' ');

export const countryChoices = (t) =>
  allRegions()
    .map((value) => ({ value, label: countryName(t, value), detail: value }))
    .sort(byLabel);

/** An amount with its currency in words, less the amount. Hermes has no other way to name one. */
const currencyName = (t, currency) =>
  new Intl.NumberFormat(t.language, { style: 'currency', currency, currencyDisplay: 'name' })
    .format(2)
    .replace(/^[\d.,\s]+/, '');

export const currencyChoices = (t) =>
  CURRENCIES.map(({ code }) => ({ value: code, label: code, detail: currencyName(t, code) }));

/** Aliases stay in, since people look for Oslo and not for Berlin. `extra` zones are always there. */
export function zoneChoices(t, extra) {
  const zones = getAllTimezones({ deprecated: true });
  const places = Object.keys(zones).filter((name) => /^(?!Etc).+\/|^UTC$/.test(name));
  return [...new Set([...places, ...extra])]
    .map((value) => ({
      value,
      label: zoneName(value),
      aliases: CITIES[value]?.split('; '),
      detail: zones[value]?.countries.slice(0, 1).map((region) => countryName(t, region))[0],
    }))
    .sort(byLabel);
}

const searchable = (text) => foldText(cleanName(zoneName(text)));

/** A choice that is found by one of its `aliases` shows that before its detail. */
export function matchingChoices(choices, search) {
  const words = searchable(search).split(' ');
  const matches = (text) => words.every((word) => searchable(text).includes(word));
  return choices.flatMap(({ aliases = [], ...choice }) => {
    const { label, detail = '' } = choice;
    if (matches(`${label} ${detail}`)) return choice;
    const alias = aliases.find((name) => matches(`${name} ${detail}`));
    return alias ? { ...choice, detail: `${alias}, ${detail}` } : [];
  });
}
