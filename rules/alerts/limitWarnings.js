// A warning is `{ limitKey, fireAt, describe }`. `describe(shownAt)` returns its text for the
// instant at which it is shown, which is earlier than `fireAt` when warnings merge.
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { sortBy } from '../../utils/array';
import { ceilToMinutes } from '../../utils/duration';
import { formatDurationWithUnits } from '../../utils/format';
import { findCountdown, listDueCountdowns } from '../countdown';
import { formatLimitInstruction, formatLimitStatus } from '../limitText';

const HORIZON_MS = 7 * DAY_MS;

function createLimitWarning(countdown, fireAt, createFormatter) {
  const describe = (shownAt) => {
    const remainingMin = ceilToMinutes(countdown.dueAt - shownAt);
    return {
      title: formatLimitStatus(countdown.limitKey, remainingMin),
      body: formatLimitInstruction(countdown, remainingMin <= 0, createFormatter(shownAt)),
    };
  };
  return { limitKey: countdown.limitKey, fireAt, dueAt: countdown.dueAt, describe };
}

/** Lists the instants at which carrying on spends an extension or a reduction. */
function listAllowanceDeadlines(evaluation) {
  const dailyRest = findCountdown(evaluation, 'dailyRest');
  return [
    {
      limitKey: 'dailyDriving',
      dueAt: findCountdown(evaluation, 'dailyDriving').extensionDueAt,
      subject: '9 h of driving',
      formatBody: (time) => `Driving after ${time} uses a 10h day.`,
    },
    {
      limitKey: 'dailyRest',
      dueAt: dailyRest?.dueAt && dailyRest.regularStartAt,
      subject: '13 h shift',
      formatBody: (time) => `Finishing after ${time} uses a reduced rest.`,
    },
  ].filter(({ dueAt }) => dueAt && dueAt >= evaluation.now);
}

function createAllowanceWarning(
  { limitKey, dueAt, subject, formatBody },
  leadMin,
  createFormatter,
) {
  const describe = (shownAt) => {
    const remainingMin = ceilToMinutes(dueAt - shownAt);
    return {
      title:
        remainingMin > 0
          ? `${subject} in ${formatDurationWithUnits(remainingMin)}`
          : `${subject} reached`,
      body: formatBody(createFormatter(shownAt)(dueAt)),
    };
  };
  return { limitKey, fireAt: dueAt - leadMin * MINUTE_MS, dueAt, describe };
}

/** Lists the warnings of every limit that the current mode reaches, past ones too, in order. */
export function listLimitWarnings(evaluation, leadMinutes, createFormatter) {
  const limitWarnings = listDueCountdowns(evaluation)
    .flatMap((countdown) =>
      countdown.recurrence ? [countdown, { ...countdown, ...countdown.recurrence }] : [countdown],
    )
    .filter(({ dueAt }) => dueAt <= evaluation.now + HORIZON_MS)
    .flatMap((countdown) =>
      [...leadMinutes, 0].map((leadMin) =>
        createLimitWarning(countdown, countdown.dueAt - leadMin * MINUTE_MS, createFormatter),
      ),
    );
  const allowanceWarnings = listAllowanceDeadlines(evaluation).map((deadline) =>
    createAllowanceWarning(deadline, Math.min(...leadMinutes), createFormatter),
  );
  return sortBy([...limitWarnings, ...allowanceWarnings], ({ fireAt }) => fireAt);
}
