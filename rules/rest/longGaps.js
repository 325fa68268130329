import { REDUCED_WEEKLY_REST_MS } from '../../constants/limits';
import { getDurationMs } from '../../utils/duration';
import { isActivity, isUnrecorded } from '../timeline/segment';

/**
 * Lists the unrecorded intervals that could hide a weekly rest, each extended over an adjacent
 * rest. No weekly rest infringement is reported across one.
 */
export function listLongGaps({ segments }) {
  const gaps = [];
  segments.forEach((segment, index) => {
    if (!isUnrecorded(segment) || getDurationMs(segment) < REDUCED_WEEKLY_REST_MS) return;
    const parts = segments
      .slice(Math.max(0, index - 1), index + 2)
      .filter((part) => !isActivity(part));
    gaps.push({ start: parts[0].start, end: parts.at(-1).end });
  });
  return gaps;
}
