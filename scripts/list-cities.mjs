// Lists each time zone's large cities, so that an owner can search for their own.
import { writeFile } from 'node:fs/promises';
import { cityMapping } from 'city-timezones';
import { getAllTimezones } from 'countries-and-timezones';
import { inRoot } from './lib/project.mjs';

const LEAST_PEOPLE = 200_000;

// A city that has a zone named after it is found by that, which may be newer than this data.
const zoneNames = Object.keys(getAllTimezones()).join(' ').replaceAll('_', ' ');
const hasOwnZone = ({ city_ascii: name, timezone }) =>
  zoneNames.includes(`${timezone.split('/')[0]}/${name} `);

const cities = {};
for (const city of cityMapping.toSorted((a, b) => b.pop - a.pop)) {
  if (city.pop >= LEAST_PEOPLE && city.timezone && !hasOwnZone(city))
    (cities[city.timezone] ??= []).push(city.city_ascii);
}
const lines = Object.entries(cities)
  .sort()
  .map(([zone, names]) => [zone, [...new Set(names)].join('; ')]);
await writeFile(
  inRoot('constants/cities.json'),
  `${JSON.stringify(Object.fromEntries(lines), null, 2)}\n`,
);
