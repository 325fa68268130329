import { MINUTE_MS } from '../../constants/time';
import { sortBy } from '../../utils/array';
import { resolveLocalTime } from '../../utils/timeZone';

export const DEFAULT_REST_END_MINUTE_OF_DAY = 6 * 60;

function sumActivityMin({ driveMin, workMin, availMin }) {
  return driveMin + workMin + availMin;
}

export function hasHours(summary) {
  return sumActivityMin(summary) > 0;
}

/** Returns the shortest interval that the summary's totals can occupy. */
export function getSummarySpan(summary, timeZone) {
  const start =
    summary.restEndAt ??
    resolveLocalTime({ date: summary.date, minuteOfDay: DEFAULT_REST_END_MINUTE_OF_DAY, timeZone });
  const durationMin = sumActivityMin(summary) + (summary.breakMin ?? 0);
  return { summary, start, end: start + durationMin * MINUTE_MS };
}

/** Lists `{ summary, start, end }` for each summary that has hours, in order of `start`. */
export function listSummarySpans(summaries, timeZone) {
  const spans = summaries.filter(hasHours).map((summary) => getSummarySpan(summary, timeZone));
  return sortBy(spans, (span) => span.start);
}

/** Returns the driving that followed the summary's last break. A blank value means no break. */
export function getDriveSinceBreakMs({ driveSinceBreakMin, driveMin }) {
  return (driveSinceBreakMin ?? driveMin) * MINUTE_MS;
}
