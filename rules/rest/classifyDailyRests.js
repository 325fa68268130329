// Regulation (EC) 561/2006, Art. 4(g) and 8(2): only the part of a rest inside the 24 h from the
// shift's start classifies it. A longer shift is judged in consecutive 24 h periods (Commission
// Guidance Note 7).
import {
  REDUCED_DAILY_REST_MS,
  REGULAR_DAILY_REST_MS,
  SPLIT_REST_FIRST_PART_MS,
} from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { getOverlapMs } from '../../utils/duration';

function getRestType(restMs, hasSplitPart) {
  if (restMs >= REGULAR_DAILY_REST_MS) return 'regular';
  if (restMs < REDUCED_DAILY_REST_MS) return 'insufficient';
  return hasSplitPart ? 'split' : 'reduced';
}

function listPeriods(shift, rest) {
  const splitParts = shift.splitParts.filter((part) => part.start < rest.start);
  const periods = [];
  for (let start = shift.start; start < rest.start; start += DAY_MS) {
    const interval = { start, end: start + DAY_MS };
    const restMs = getOverlapMs(rest, interval);
    const hasSplitPart = splitParts.some(
      (part) => getOverlapMs(part, interval) >= SPLIT_REST_FIRST_PART_MS,
    );
    periods.push({ start, restMs, hasSplitPart, type: getRestType(restMs, hasSplitPart) });
  }
  // A rest that follows no activity has no minimum length.
  if (periods.length > 0) return periods;
  return [{ start: shift.start, restMs: DAY_MS, hasSplitPart: false, type: 'regular' }];
}

export function isReduction({ type }) {
  return type === 'reduced' || type === 'insufficient';
}

/**
 * Returns `{ shift, rest, isOpen, periods }` for each shift. A rest that is open or has not begun
 * is classified as the best type that it can still become.
 */
export function classifyDailyRests({ shifts, segments, restStart }) {
  return shifts.map((shift, index) => {
    const { rest } = shift;
    const isOpen = rest === segments.at(-1);
    const isComplete = rest !== null && !isOpen;
    const interval = isComplete ? rest : { start: rest?.start ?? restStart, end: Infinity };
    const periods = listPeriods(shift, interval);

    const isDeclaredReduced = shifts[index + 1]?.segments[0]?.summary?.hadReducedRest;
    if (isDeclaredReduced && !isReduction(periods.at(-1))) {
      Object.assign(periods.at(-1), { type: 'reduced', restMs: REDUCED_DAILY_REST_MS });
    }
    return { shift, rest, isOpen, periods };
  });
}
