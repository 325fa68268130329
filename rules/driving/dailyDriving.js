// Regulation (EC) 561/2006, Art. 6(1): 9 h of driving between rests, or 10 h twice a week.
import {
  DAILY_DRIVING_LIMIT_MS,
  EXTENDED_DAILY_DRIVING_LIMIT_MS,
  MAX_EXTENSION_COUNT,
} from '../../constants/limits';
import { ceilToMinutes, floorToMinutes } from '../../utils/duration';
import { createCountdown } from '../countdown';
import { listUsageInfringements } from '../infringement';
import {
  DRIVE_COUNTER,
  findExceededAt,
  isCounterRunning,
  measureUsage,
} from '../timeline/counters';
import { getFixedWeek } from '../timeline/fixedWeek';
import { getShiftInterval } from '../timeline/shifts';

/** Lists the shifts that passed 9:00 of driving, with the instant at which each did. */
function listExtensions(timeline) {
  return timeline.shifts
    .filter((shift) => shift.driveMs > DAILY_DRIVING_LIMIT_MS)
    .map((shift) => ({
      shift,
      usedAt: findExceededAt(timeline, DRIVE_COUNTER, shift.start, DAILY_DRIVING_LIMIT_MS),
    }));
}

/**
 * Enforcers assign a shift across the week boundary either to the week in which it began or to the
 * week in which it passed 9:00. An extension must be available under both readings.
 */
function getLimitMs(profile, { shift, usedAt }, earlierExtensions) {
  const oldest = earlierExtensions.at(-MAX_EXTENSION_COUNT);
  const isAvailable =
    !oldest ||
    (oldest.shift.start < getFixedWeek(profile, shift.start).start &&
      oldest.usedAt < getFixedWeek(profile, usedAt).start);
  return isAvailable ? EXTENDED_DAILY_DRIVING_LIMIT_MS : DAILY_DRIVING_LIMIT_MS;
}

/** `requiredRestMs` is the length of the shortest lawful daily rest after the current shift. */
export function getDailyDrivingCountdown(timeline, requiredRestMs) {
  const { profile, now, currentShift: shift } = timeline;
  const week = getFixedWeek(profile, now);
  const extensions = listExtensions(timeline);
  const ownExtension = extensions.find((extension) => extension.shift === shift);
  const earlierExtensions = extensions.filter((extension) => extension !== ownExtension);
  const getLimitAt = (usedAt) =>
    getLimitMs(profile, ownExtension ?? { shift, usedAt }, earlierExtensions);

  const limitMs = getLimitAt(now);
  const isRaisedNextWeek = getLimitAt(week.end) > limitMs;

  const untilExtensionMs = DAILY_DRIVING_LIMIT_MS - shift.driveMs;
  const projectedLimitMs = getLimitAt(now + untilExtensionMs);
  const isExtensionAhead = !ownExtension && projectedLimitMs > DAILY_DRIVING_LIMIT_MS;
  const isDriving = isCounterRunning(timeline, DRIVE_COUNTER);
  const weekExtensions = extensions.filter(({ usedAt }) => usedAt >= week.start);
  const restEnd = timeline.restStart + requiredRestMs;
  const usage = measureUsage(timeline, DRIVE_COUNTER, getShiftInterval(shift), limitMs);

  return createCountdown(
    'dailyDriving',
    { limitMs, remainingMs: limitMs - usage.usedMs },
    {
      dueAt: isDriving ? (usage.exceededAt ?? now + projectedLimitMs - usage.usedMs) : null,
      countedFrom: shift.start,
      clearsAt: isRaisedNextWeek ? Math.min(restEnd, week.end) : restEnd,
      requiredRestMin: ceilToMinutes(requiredRestMs),
      isExtended: Boolean(ownExtension),
      untilExtensionMin: isExtensionAhead ? ceilToMinutes(untilExtensionMs) : null,
      extensionDueAt: isExtensionAhead && isDriving ? now + untilExtensionMs : null,
      remainingExtensionCount: Math.max(0, MAX_EXTENSION_COUNT - weekExtensions.length),
      extensions: weekExtensions.map((extension) => ({
        start: extension.shift.start,
        driveMin: floorToMinutes(extension.shift.driveMs),
      })),
    },
  );
}

export function findDailyDrivingInfringements(timeline) {
  const usages = listExtensions(timeline).map((extension, index, extensions) => {
    const earlierExtensions = extensions.slice(Math.max(0, index - MAX_EXTENSION_COUNT), index);
    const limitMs = getLimitMs(timeline.profile, extension, earlierExtensions);
    return measureUsage(timeline, DRIVE_COUNTER, getShiftInterval(extension.shift), limitMs);
  });
  return listUsageInfringements('dailyDriving', usages);
}
