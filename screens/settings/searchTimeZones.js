import zoneNames from '@vvo/tzdb/time-zones-names.json';

const isEuropean = (zone) => zone.startsWith('Europe/');

const ZONES = [
  ...zoneNames.filter(isEuropean),
  'UTC',
  ...zoneNames.filter((zone) => !isEuropean(zone)),
];

/** Drops case, accents, spaces and punctuation. */
function toSearchKey(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_/.'-]/g, '');
}

/** Lists the zones that match `query`: `currentZone` first, then Europe, then the others. */
export function searchTimeZones(query, currentZone) {
  const key = toSearchKey(query);
  return [...new Set([currentZone, ...ZONES])].filter((zone) => toSearchKey(zone).includes(key));
}
