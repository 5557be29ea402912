import { createSearchMatcher, isValidTimeZone, normalizeSearchText } from '@putlog/domain';
import { rawTimeZones } from '@vvo/tzdb';

const MAX_RESULT_COUNT = 8;

/** Hermes has no `Intl.supportedValuesOf`, and users know their city better than its zone. */
const SEARCH_INDEX = rawTimeZones.map(
  ({ name, group, countryName, mainCities, alternativeName }) => {
    const locationNames = [countryName, ...mainCities].map(normalizeSearchText);
    const zoneNames = normalizeSearchText([alternativeName, name, ...group].join(' '));
    return { name, locationNames, searchText: [...locationNames, zoneNames].join(' ') };
  },
);

/** Returns zone names: exact matches of a city or country if there are any, or else partial ones. */
export function searchTimeZones(query: string): string[] {
  const locationName = normalizeSearchText(query).trim();
  const matchesQuery = createSearchMatcher(query);
  const exactMatches = SEARCH_INDEX.filter(({ locationNames }) =>
    locationNames.includes(locationName),
  );
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : SEARCH_INDEX.filter(({ searchText }) => matchesQuery(searchText)).slice(
          0,
          MAX_RESULT_COUNT,
        );
  return matches.map(({ name }) => name).filter(isValidTimeZone);
}

/** Returns "New York, United States" for `America/New_York`. */
export function getTimeZoneLabel(timeZone: string): string {
  const cityName = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  const countryName = rawTimeZones.find(({ name }) => name === timeZone)?.countryName;
  return countryName ? `${cityName}, ${countryName}` : cityName;
}
