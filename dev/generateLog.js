// Generates a seeded, realistic log: five- and six-day weeks with reduced rests and debts.
import { AVAIL, DRIVE, ENTRY_SOURCES, REST, WORK } from '../constants/modes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';

/** Returns a function that yields integers from `min` to `max` (Park-Miller generator). */
function createRandomInteger(seed) {
  let state = (seed * 2654435761) % 2147483647;
  return (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
}

/** Returns `[mode, durationMin]` pairs that alternate other work and driving. */
function generateDeliveryRun(dropCount, getRandomInteger) {
  const driveMin = Math.floor(getRandomInteger(200, 255) / dropCount);
  const workMin = Math.ceil(getRandomInteger(25, 45) / dropCount);
  return Array.from({ length: dropCount }).flatMap(() => [
    [WORK, workMin],
    [DRIVE, driveMin - getRandomInteger(0, Math.floor(driveMin / 6))],
  ]);
}

function generateShift(entriesPerDay, getRandomInteger) {
  const dropCount = Math.max(1, Math.round((entriesPerDay - 4) / 4));
  const isLongDay = getRandomInteger(1, 5) === 1;
  return [
    ...generateDeliveryRun(dropCount, getRandomInteger),
    [REST, getRandomInteger(45, 60)],
    [AVAIL, isLongDay ? getRandomInteger(200, 230) : getRandomInteger(10, 60)],
    ...generateDeliveryRun(dropCount, getRandomInteger),
    [WORK, getRandomInteger(10, 20)],
  ];
}

/** Every third week includes Saturday, which makes that weekly rest a reduced one. */
function isWorkingDay(epochDay) {
  const weekday = new Date(epochDay * DAY_MS).getUTCDay();
  return weekday === 6 ? Math.floor(epochDay / 7) % 3 === 2 : weekday !== 0;
}

/** Returns the entries of the `dayCount` days before `now`. The last entry is open. */
export function generateEntries({ now, dayCount, entriesPerDay = 20, seed = 1 }) {
  const modeChanges = [];
  const lastEpochDay = Math.floor(now / DAY_MS);
  for (let epochDay = lastEpochDay - dayCount + 1; epochDay <= lastEpochDay; epochDay += 1) {
    if (!isWorkingDay(epochDay)) continue;
    // Each day has its own seed, so logs of different lengths end with the same weeks.
    const getRandomInteger = createRandomInteger(seed * 100000 + epochDay);
    let start = epochDay * DAY_MS + 5.5 * HOUR_MS + getRandomInteger(0, 45) * MINUTE_MS;
    for (const [mode, durationMin] of generateShift(entriesPerDay, getRandomInteger)) {
      modeChanges.push({ mode, start });
      start += durationMin * MINUTE_MS;
    }
    modeChanges.push({ mode: REST, start });
  }

  return modeChanges
    .filter(({ start }) => start <= now)
    .map(({ mode, start }, index, changes) => ({
      id: `entry-${index + 1}`,
      mode,
      start,
      end: changes[index + 1]?.start ?? null,
      source: ENTRY_SOURCES.TAP,
      createdAt: start,
      updatedAt: start,
    }));
}
