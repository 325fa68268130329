import { FULL_BREAK_MS, MIN_WORK_BREAK_MS, REGULAR_DAILY_REST_MS } from '../../constants/limits';
import { findPartitionIndex, sumBy } from '../../utils/array';
import { ceilToMinutes, getDurationMs } from '../../utils/duration';
import { listDrivingPeriods } from '../driving/continuousDriving';
import { isReducedSoFar } from '../rest/dailyRest';

const DAILY_REST_TYPES = {
  regular: 'dailyRest',
  split: 'splitDailyRest',
  reduced: 'reducedDailyRest',
  insufficient: 'lateDailyRest',
};

function getShiftEndType(record, compensationMs) {
  if (record.weeklyRest) return record.weeklyRest.isRegular ? 'weeklyRest' : 'reducedWeeklyRest';
  const { type, hasSplitPart } = record.periods.at(-1);
  const isUnderRegular = getDurationMs(record.rest) - compensationMs < REGULAR_DAILY_REST_MS;
  if (type !== 'regular' || !isUnderRegular) return DAILY_REST_TYPES[type];
  if (hasSplitPart) return 'splitDailyRest';
  return compensationMs > 0 || isReducedSoFar(record) ? 'reducedDailyRest' : 'dailyRest';
}

function getBreakType(shift, segment) {
  if (getDurationMs(segment) < MIN_WORK_BREAK_MS) return 'shortBreak';
  if (shift.splitParts[0] === segment) return 'splitRestFirstPart';
  const periods = listDrivingPeriods(shift);
  if (periods.some(({ firstPart }) => firstPart === segment)) return 'breakFirstPart';
  const isClosingBreak = periods.some(({ closingBreak }) => closingBreak === segment);
  return isClosingBreak && getDurationMs(segment) < FULL_BREAK_MS ? 'breakSecondPart' : 'break';
}

/**
 * Returns what a REST segment counts as: `restType`, a key of REST_TYPE_LABELS, and the
 * `compensationMin` that it pays. `ledger` is null under GB domestic rules.
 */
export function classifyRestSegment(ledger, segment) {
  if (!ledger) return { restType: segment.isShiftEnd ? 'rest' : 'break', compensationMin: 0 };

  const { records } = ledger;
  const record =
    records[findPartitionIndex(records, ({ rest }) => !rest || rest.end > segment.start)];
  if (record.rest !== segment) {
    return { restType: getBreakType(record.shift, segment), compensationMin: 0 };
  }

  const compensationMs = sumBy(record.paidDebts, (debt) => debt.owedMs);
  return {
    restType: getShiftEndType(record, compensationMs),
    compensationMin: ceilToMinutes(compensationMs),
  };
}
