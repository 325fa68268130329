// Regulation (EC) 561/2006, Art. 8(2) and 8(4): a daily rest within each 24 h, reduced at most
// three times between weekly rests.
import {
  MAX_REDUCTION_COUNT,
  REDUCED_DAILY_REST_MS,
  REGULAR_DAILY_REST_MS,
  SPLIT_REST_FIRST_PART_MS,
} from '../../constants/limits';
import { REST } from '../../constants/modes';
import { DAY_MS } from '../../constants/time';
import { ceilToMinutes, getDurationMs, getOverlapMs } from '../../utils/duration';
import { createCountdown } from '../countdown';
import { createInfringement } from '../infringement';
import { GAP } from '../timeline/segment';
import { getActiveRecord, getDailyBaseMs } from './restLedger';

function getLatestStart(periodStart, restMs) {
  return periodStart + DAY_MS - restMs;
}

/** Returns the shortest lawful rest for a record. A rest that started too late needs 9 h. */
export function getRequiredDailyRestMs(record) {
  const period = record.periods.at(-1);
  const isRegularPossible = period.type === 'regular' && record.shift.segments.length > 0;
  return isRegularPossible ? getDailyBaseMs(period) : REDUCED_DAILY_REST_MS;
}

/** Reports whether an open rest that can still become regular would be reduced if it ended now. */
export function isReducedSoFar({ isOpen, periods, rest, shift }) {
  const { type, hasSplitPart } = periods.at(-1);
  return (
    isOpen &&
    shift.segments.length > 0 &&
    type === 'regular' &&
    !hasSplitPart &&
    getDurationMs(rest) < REGULAR_DAILY_REST_MS
  );
}

/** Returns the first period of the current shift as it would be if an open rest ended now. */
function getCurrentPeriod({ currentShift }, ledger) {
  const activeRecord = getActiveRecord(ledger);
  const [period] = ledger.records.at(-1).periods;
  const isLastReductionPending =
    isReducedSoFar(activeRecord) && ledger.settled.reductions.length + 1 >= MAX_REDUCTION_COUNT;
  return {
    start: period.start,
    hasSplitPart: currentShift.splitParts.length > 0,
    hasReductionLeft: period.hasReductionLeft && !isLastReductionPending,
  };
}

/** Reaching 3 h moves the latest start from 13 h to 15 h, which can leave time to drive. */
function getEarliestLawfulEnd(period, restStart, requiredRestMs, now) {
  const splitPartEnd = restStart + SPLIT_REST_FIRST_PART_MS;
  const isSplitUseful =
    now < splitPartEnd && splitPartEnd < getLatestStart(period.start, REDUCED_DAILY_REST_MS);
  return isSplitUseful ? splitPartEnd : restStart + requiredRestMs;
}

/** A rest stops the countdown, and a gap becomes an assumed rest after 9 h. */
function isDeadlineReachable({ currentShift }, latestStartAt) {
  const segment = currentShift.segments.at(-1);
  if (!segment || segment.mode === REST) return false;
  return segment.mode !== GAP || segment.start + REDUCED_DAILY_REST_MS > latestStartAt;
}

export function getDailyRestCountdown(timeline, ledger) {
  const { now } = timeline;
  const record = getActiveRecord(ledger);
  const requiredRestMs = getRequiredDailyRestMs(record);
  const restStart = record.rest?.start ?? timeline.restStart;
  const currentPeriod = getCurrentPeriod(timeline, ledger);

  const isPastLatestStart =
    now >= getLatestStart(currentPeriod.start, getDailyBaseMs(currentPeriod));
  const isRestIncomplete = record.isOpen
    ? now < restStart + requiredRestMs
    : timeline.openRest !== null && isPastLatestStart;

  const period = isRestIncomplete ? record.periods[0] : currentPeriod;
  const latestStartAt = getLatestStart(period.start, getDailyBaseMs(period));
  const isReductionNeeded = period.hasReductionLeft && !period.hasSplitPart;
  const clearsAt = getEarliestLawfulEnd(period, restStart, requiredRestMs, now);
  return createCountdown(
    'dailyRest',
    {
      limitMs: latestStartAt - period.start,
      remainingMs: latestStartAt - (isRestIncomplete ? restStart : now),
    },
    {
      dueAt: isDeadlineReachable(timeline, latestStartAt) ? latestStartAt : null,
      countedFrom: period.start,
      clearsAt,
      latestStartAt,
      regularStartAt: isReductionNeeded
        ? getLatestStart(period.start, REGULAR_DAILY_REST_MS)
        : null,
      requiredRestMin: ceilToMinutes(isRestIncomplete ? requiredRestMs : getDailyBaseMs(period)),
      restNeededMin: isRestIncomplete ? ceilToMinutes(clearsAt - now) : null,
      hasStarted: isRestIncomplete || timeline.currentShift.segments.length > 0,
    },
  );
}

/** Lists the records that used a reduction since the last weekly rest. */
export function listCurrentReductions(ledger) {
  return getActiveRecord(ledger).weeklyRest ? [] : ledger.settled.reductions;
}

function createPeriodInfringement({ shift, rest }, period) {
  const requiredMs = getDailyBaseMs(period);
  const interval = { start: period.start, end: period.start + DAY_MS };
  const restDurationsMs = shift.segments
    .filter((segment) => segment.mode === REST)
    .map((segment) => getOverlapMs(segment, interval));
  const latestStartAt = getLatestStart(period.start, requiredMs);
  const occurredAt = rest && rest.start <= latestStartAt ? rest.end : latestStartAt;
  const shortfallMs = requiredMs - Math.max(period.restMs, ...restDurationsMs);
  return createInfringement('dailyRest', occurredAt, shortfallMs);
}

export function findDailyRestInfringements(ledger) {
  return ledger.records.flatMap((record) =>
    record.periods
      .filter((period) => period.isInfringement)
      .map((period) => createPeriodInfringement(record, period)),
  );
}
