import {
  findTimezone,
  foldText,
  holdsWords,
  type CityTimezone,
} from '@dayhaul/core';
import {cityMapping} from 'city-timezones';

const MOST_CITIES = 4;

/** Largest first. The list weighs 2 MB, which is why the app does not carry it. */
const CITIES = cityMapping
  .filter(city => city.timezone)
  .sort((a, b) => b.pop - a.pop)
  .map(({city: name, province, country, timezone}) => {
    const names = [...new Set([name, province, country])].filter(Boolean);
    return {city: names.join(', '), timezone, folded: names.map(foldText)};
  });

/** The best matches first: a whole name of a city, region or country, the start of one, and any part. */
export function findCities(search: string): CityTimezone[] {
  const wanted = foldText(search);
  const matches = holdsWords(search);
  const found = new Set([
    ...CITIES.filter(({folded}) => folded.includes(wanted)),
    ...CITIES.filter(({folded}) =>
      folded.some(name => name.startsWith(wanted)),
    ),
    ...CITIES.filter(({folded}) => matches(folded.join())),
  ]);
  return [...found]
    .slice(0, MOST_CITIES)
    .filter(({timezone}) => findTimezone(timezone))
    .map(({city, timezone}) => ({city, timezone}));
}
