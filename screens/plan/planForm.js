import { formatDuration } from '../../utils/format';
import { parseInstantInput } from '../../utils/instantInput';
import { parseDuration, parseOptionalDuration } from '../../utils/parseTime';
import { getMinuteStart } from '../../utils/timeZone';

const MAX_DRIVE_NEEDED_MIN = 99 * 60 + 59;

export const MAX_DEPARTURE_DAY_COUNT = 14;

/** `departure` is null for "Leave now", otherwise a `{ date, time }` input. */
export const EMPTY_PLAN_FORM = { driveNeeded: '', departure: null };

export function stepDriveNeeded(text, stepMin) {
  const minutes = (parseDuration(text).minutes ?? 0) + stepMin;
  return minutes > 0 ? formatDuration(Math.min(minutes, MAX_DRIVE_NEEDED_MIN)) : '';
}

/** Returns `{ request }` for `planTrip`, `{ error }`, or an empty object while there is no input. */
export function parsePlanForm({ driveNeeded, departure }, now, timeZone) {
  const createError = (field, message) => ({ error: { field, message } });
  const { minutes, error: durationError } = parseOptionalDuration(driveNeeded);
  if (minutes === null) return {};
  if (durationError) return createError('driveNeeded', durationError);
  if (minutes === 0) return createError('driveNeeded', 'Type a driving time from 0:01 to 99:59.');

  const { instant, error } = departure
    ? parseInstantInput(departure, timeZone, { afterInstant: now })
    : { instant: now };
  if (error) return createError('departure', error);
  if (instant < getMinuteStart(now)) {
    return createError('departure', 'That time has passed. Choose a later one, or Leave now.');
  }
  return { request: { driveNeededMin: minutes, departAt: instant } };
}
