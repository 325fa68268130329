// Regulation (EC) 561/2006, Art. 8(4), 8(6) and 8(7). Reductions, weekly rests and compensation
// depend on each other, so one chronological pass over the rests settles all three.
import {
  MAX_REDUCTION_COUNT,
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_DAILY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from '../../constants/limits';
import { REST } from '../../constants/modes';
import { sumBy } from '../../utils/array';
import { getDurationMs } from '../../utils/duration';
import { isActivity } from '../timeline/segment';
import { classifyDailyRests, isReduction } from './classifyDailyRests';
import { createDebt, listUnpaidDebts, payDebts } from './debts';
import { findOptionalRestContext, isDebtWaivedBy } from './optionalRest';

/** Reverses the latest payment that used a reduction, which frees that reduction. */
function undoPayment(ledger) {
  const record = ledger.reducingPayments.pop();
  for (const debt of record.paidDebts) debt.paidAt = null;
  record.paidDebts = [];
  ledger.reductions = ledger.reductions.filter((reduction) => reduction !== record);
}

function countReductions(ledger, record) {
  for (const period of record.periods) {
    period.hasReductionLeft = ledger.reductions.length < MAX_REDUCTION_COUNT;
    const isExcess = period.type === 'reduced' && !period.hasReductionLeft;
    const isCoveredByUndo = isExcess && ledger.reducingPayments.length > 0;
    period.isInfringement = period.type === 'insufficient' || (isExcess && !isCoveredByUndo);

    const isPending = period.type === 'reduced' && record.rest === null;
    if (isReduction(period) && !isPending) {
      if (isCoveredByUndo) undoPayment(ledger);
      ledger.reductions = [...ledger.reductions, record];
    }
  }
}

/** Returns the part of a daily rest that cannot count as compensation. */
export function getDailyBaseMs({ hasSplitPart, hasReductionLeft }) {
  return hasSplitPart || hasReductionLeft ? REDUCED_DAILY_REST_MS : REGULAR_DAILY_REST_MS;
}

/** `laterReductionCount` reductions stay reserved for the rests that follow this one. */
function payFromDailyRest(ledger, record, laterReductionCount = 0) {
  const period = record.periods.at(-1);
  const isUnsplitRegular = !period.hasSplitPart && !isReduction(period);
  const hasSpareReduction = ledger.reductions.length + laterReductionCount < MAX_REDUCTION_COUNT;
  const baseMs =
    isUnsplitRegular && !hasSpareReduction ? REGULAR_DAILY_REST_MS : getDailyBaseMs(period);
  record.paidDebts = payDebts(ledger.debts, record.rest, baseMs);

  const ownRestMs = getDurationMs(record.rest) - sumBy(record.paidDebts, (debt) => debt.owedMs);
  if (record.paidDebts.length > 0 && isUnsplitRegular && ownRestMs < REGULAR_DAILY_REST_MS) {
    ledger.reductions = [...ledger.reductions, record];
    ledger.reducingPayments.push(record);
  }
}

function addWeeklyRest(ledger, record, { isRegular, debt = null }) {
  const { start, end } = record.rest;
  record.weeklyRest = {
    start,
    end,
    isRegular,
    isOpen: record.isOpen,
    debt,
    previousCycleStart: ledger.cycleStart,
    previousReductionCount: ledger.reductions.length,
  };
  ledger.weeklyRests.push(record.weeklyRest);
  if (debt) ledger.debts.push(debt);
  Object.assign(ledger, { cycleStart: end, reductions: [], reducingPayments: [] });
}

function applyRegularWeeklyRest(timeline, ledger, record) {
  const previous = ledger.weeklyRests.at(-1);
  if (previous?.debt?.paidAt === null && isDebtWaivedBy(timeline, ledger, record.rest)) {
    previous.debt.isWaived = true;
  }
  record.paidDebts = payDebts(ledger.debts, record.rest, REGULAR_WEEKLY_REST_MS);
  addWeeklyRest(ledger, record, { isRegular: true });
}

function applyReducedWeeklyRest(timeline, ledger, recordIndex) {
  const record = ledger.records[recordIndex];
  const optionalContext = findOptionalRestContext(timeline, ledger, recordIndex);
  if (optionalContext) payFromDailyRest(ledger, record, optionalContext.laterReductionCount);
  if (record.paidDebts.length > 0) return;

  const debt = record.isOpen ? null : createDebt(timeline.profile, record.rest);
  addWeeklyRest(ledger, record, { isRegular: false, debt });
}

function findFirstActivityStart(shifts) {
  const shift = shifts.find(({ segments }) => segments.some(isActivity));
  return shift?.segments.find(isActivity).start ?? null;
}

/**
 * Builds the ledger as it would stand if an open rest ended at `now`:
 * - `records`: the result of `classifyDailyRests`, each with its `weeklyRest` and `paidDebts`;
 * - `cycleStart`: the instant from which the 144 h run, or null before any activity;
 * - `reductions`: one record per reduction used since `cycleStart`;
 * - `settled`: the state without the effects that an open rest has only once it ends.
 */
export function buildRestLedger(timeline) {
  const firstActivityStart = findFirstActivityStart(timeline.shifts);
  const ledger = {
    records: classifyDailyRests(timeline),
    firstActivityStart,
    cycleStart: firstActivityStart,
    reductions: [],
    reducingPayments: [],
    weeklyRests: [],
    debts: [],
    settled: null,
  };
  const createSnapshot = () => ({
    cycleStart: ledger.cycleStart,
    reductions: ledger.reductions,
    weeklyRests: [...ledger.weeklyRests],
    unpaidDebts: listUnpaidDebts(ledger.debts, timeline.now),
  });

  ledger.records.forEach((record, index) => {
    record.weeklyRest = null;
    record.paidDebts = [];
    countReductions(ledger, record);
    if (record.isOpen) ledger.settled = createSnapshot();
    if (record.rest?.mode !== REST) return;

    const durationMs = getDurationMs(record.rest);
    if (durationMs >= REGULAR_WEEKLY_REST_MS) applyRegularWeeklyRest(timeline, ledger, record);
    else if (durationMs >= REDUCED_WEEKLY_REST_MS) applyReducedWeeklyRest(timeline, ledger, index);
    else payFromDailyRest(ledger, record);
  });
  ledger.settled ??= createSnapshot();
  return ledger;
}

/** Returns the record of the open daily or weekly rest, or else that of the current shift. */
export function getActiveRecord({ records }) {
  return records.at(-2)?.isOpen ? records.at(-2) : records.at(-1);
}
