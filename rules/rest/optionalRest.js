// A rest of 24:00 to 44:59 is optional when the weekly rests before and after it satisfy
// Regulation (EC) 561/2006, Art. 8(4) and 8(6) without it.
import {
  MAX_REDUCTION_COUNT,
  REDUCED_WEEKLY_REST_MS,
  WEEKLY_REST_INTERVAL_MS,
} from '../../constants/limits';
import { REST } from '../../constants/modes';
import { getDurationMs } from '../../utils/duration';
import { getFixedWeek } from '../timeline/fixedWeek';
import { isReduction } from './classifyDailyRests';
import { listUnpaidDebts } from './debts';
import { assignWeeklyRests, getLastMinute } from './weeklyRestPattern';

function isCycleLawful({ cycleStart, skippedRest, nextRestStart, reductionCount }) {
  return (
    cycleStart !== null &&
    cycleStart <= skippedRest.start &&
    nextRestStart <= cycleStart + WEEKLY_REST_INTERVAL_MS &&
    reductionCount <= MAX_REDUCTION_COUNT
  );
}

/** Finds when the next weekly rest starts, or can start, and counts the reductions until then. */
function findNextWeeklyRest(timeline, records, recordIndex) {
  // Another rest can only start after an open one has ended.
  if (records[recordIndex].isOpen) return { start: timeline.now + 1, reductionCount: 0 };

  let reductionCount = 0;
  for (let index = recordIndex + 1; records[index].rest; index += 1) {
    const { rest, periods } = records[index];
    reductionCount += periods.filter(isReduction).length;
    if (rest.mode === REST && getDurationMs(rest) >= REDUCED_WEEKLY_REST_MS) {
      return { start: rest.start, reductionCount };
    }
  }
  return { start: timeline.restStart, reductionCount };
}

/**
 * Returns `{ laterReductionCount }` if a debt is unpaid and the rest of the record at
 * `recordIndex` is free to pay it as a daily rest. Otherwise returns null.
 */
export function findOptionalRestContext(timeline, ledger, recordIndex) {
  const { rest } = ledger.records[recordIndex];
  if (listUnpaidDebts(ledger.debts, rest.start).length === 0) return null;

  const next = findNextWeeklyRest(timeline, ledger.records, recordIndex);
  const isOptional = isCycleLawful({
    cycleStart: ledger.cycleStart,
    skippedRest: rest,
    nextRestStart: next.start,
    reductionCount: ledger.reductions.length + next.reductionCount,
  });
  if (!isOptional) return null;

  const isNeededByFixedWeek =
    next.start > getLastMinute(getFixedWeek(timeline.profile, rest.start)) &&
    assignWeeklyRests(timeline, ledger.weeklyRests, rest.start).at(-1).rests.length === 0;
  return isNeededByFixedWeek ? null : { laterReductionCount: next.reductionCount };
}

/** Reports whether `regularRest` makes the ledger's last weekly rest owe nothing. */
export function isDebtWaivedBy(timeline, ledger, regularRest) {
  const reducedRest = ledger.weeklyRests.at(-1);
  return (
    regularRest.start < getFixedWeek(timeline.profile, reducedRest.start).end &&
    isCycleLawful({
      cycleStart: reducedRest.previousCycleStart,
      skippedRest: reducedRest,
      nextRestStart: regularRest.start,
      reductionCount: reducedRest.previousReductionCount + ledger.reductions.length,
    })
  );
}
