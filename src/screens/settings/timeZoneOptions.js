import moment from 'moment-timezone';

import { matchesSearch } from '../../utils/matchesSearch';
import { createTimeFormat, getZoneCity } from '../../utils/timeFormat';

const MAX_SEARCH_RESULTS = 20;
const MAIN_US_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

/**
 * Returns `[{ timeZone, name, city }]`: the main US zones and `ownZones`, or with `searchText`,
 * the matching zones of the world.
 */
export function getTimeZoneOptions({ ownZones, searchText, t }) {
  const describeZone = timeZone => ({
    timeZone,
    name: createTimeFormat({ timeZone, t }).formatZoneName(),
    city: getZoneCity(timeZone),
  });
  const matchingZones = searchText.trim() === '' ? [] : findZones(searchText);

  return Array.from(
    new Set([...MAIN_US_ZONES, ...matchingZones, ...ownZones]),
    describeZone,
  ).filter(({ name, city }) => matchesSearch(`${name} ${city}`, searchText));
}

/** Only a country's zones are searched, which leaves out aliases such as "EST5EDT". */
function findZones(searchText) {
  const zones = new Set(
    moment.tz
      .countries()
      .flatMap(country => moment.tz.zonesForCountry(country)),
  );
  return [...zones]
    .filter(timeZone => matchesSearch(getZoneCity(timeZone), searchText))
    .slice(0, MAX_SEARCH_RESULTS);
}
