// Regulation (EC) 561/2006, Art. 8(6b) and 8(7): what is owed, and the last chance to pay it.
import { MAX_REDUCTION_COUNT, REGULAR_WEEKLY_REST_MS } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { sumBy } from '../../utils/array';
import { ceilToMinutes } from '../../utils/duration';
import { createInfringement } from '../infringement';
import { getDailyBaseMs } from './restLedger';

/** A daily rest must end before the weekly rest falls due, unless it fits after that rest. */
function getLatestDailyStart(deadline, durationMs, weeklyRestDue) {
  const isAfterWeeklyRest = weeklyRestDue.at + weeklyRestDue.requiredMs + durationMs < deadline;
  const end = isAfterWeeklyRest ? deadline : Math.min(deadline, weeklyRestDue.at - MINUTE_MS);
  return end - durationMs;
}

/**
 * Lists the outstanding debts. `dailyOption` and `weeklyOption` give the length and latest start
 * of a daily or weekly rest that pays in time. `lastChance` is the later of the two.
 */
export function listCompensationDebts(timeline, ledger, weeklyRestDue) {
  const debts = ledger.settled.unpaidDebts.filter((debt) => !debt.isWaived);
  const hasReductionLeft = ledger.reductions.length < MAX_REDUCTION_COUNT;

  return debts.map((debt, index) => {
    const { deadline } = debt;
    const debtsDueTogether = debts
      .slice(0, index + 1)
      .filter((other) => other.deadline === deadline);
    const totalOwedMs = sumBy(debtsDueTogether, ({ owedMs }) => owedMs);
    const dailyMs = getDailyBaseMs({ hasReductionLeft }) + totalOwedMs;
    const weeklyMs = REGULAR_WEEKLY_REST_MS + totalOwedMs;
    const dailyOption = {
      restMin: ceilToMinutes(dailyMs),
      latestStartAt: getLatestDailyStart(deadline, dailyMs, weeklyRestDue),
    };
    const weeklyOption = { restMin: ceilToMinutes(weeklyMs), latestStartAt: deadline - weeklyMs };
    return {
      owedMin: ceilToMinutes(debt.owedMs),
      deadline,
      reducedRest: { start: debt.reducedRest.start, end: debt.reducedRest.end },
      isOverdue: isDebtLate(debt, timeline.now),
      isCoveredByOpenRest: debt.paidAt !== null,
      dailyOption,
      weeklyOption,
      lastChance:
        weeklyOption.latestStartAt > dailyOption.latestStartAt ? weeklyOption : dailyOption,
    };
  });
}

function isDebtLate({ paidAt, deadline, isWaived }, now) {
  if (isWaived) return false;
  return paidAt === null ? now >= deadline : paidAt > deadline;
}

export function findCompensationInfringements(timeline, ledger) {
  return ledger.debts
    .filter((debt) => debt.reducedRest.end > (timeline.profile.ruleSetChangedAt ?? -Infinity))
    .filter((debt) => isDebtLate(debt, timeline.now))
    .map((debt) => createInfringement('compensation', debt.deadline, debt.owedMs));
}

/** Lists the ledger's weekly rests as WeeklyRestRecord values. */
export function listWeeklyRestRecords(ledger) {
  return ledger.weeklyRests.map(({ start, end, isRegular, isOpen, debt }) => {
    const hasDebt = debt !== null && !debt.isWaived;
    const compensationMin = hasDebt ? ceilToMinutes(debt.owedMs) : 0;
    return {
      id: String(start),
      start,
      end: isOpen ? null : end,
      type: isRegular ? 'REGULAR' : 'REDUCED',
      compensationMin,
      compensationDeadline: hasDebt ? debt.deadline : null,
      compensatedMin: hasDebt && debt.paidAt !== null ? compensationMin : 0,
    };
  });
}
