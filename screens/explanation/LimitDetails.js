import RingCard from '../../components/RingCard';
import { BREAK_FIRST_PART_MS } from '../../constants/limits';
import { findCountdown } from '../../rules/countdown';
import { WEEKLY_TOTAL_KEYS } from '../../rules/weeklyTotals';
import { floorToMinutes } from '../../utils/duration';
import { formatDate, formatDuration, formatRelativeTime } from '../../utils/format';
import { describePausedLimit, describeRunningLimit } from '../dashboard/limitCardContent';
import AverageWorkDetails from './AverageWorkDetails';
import BreakProgress from './BreakProgress';
import CountedEntries from './CountedEntries';
import WeeklyRestDetails from './WeeklyRestDetails';

function describeCountdown(countdown, now, timeZone) {
  const { limitKey, limitMin, remainingMin, dueAt } = countdown;
  const formatInstant = (instant) => formatRelativeTime(instant, now, timeZone);
  const overline = `${formatDuration(limitMin - remainingMin)} of ${formatDuration(limitMin)} used`;
  const pausedContent = { ...describePausedLimit(countdown, formatInstant), overline };

  if (limitKey === 'averageWork') {
    const title = `Averaging ${formatDuration(countdown.averageWorkMin)} a week`;
    return {
      ...pausedContent,
      title,
      body: `The period ends on ${formatDate(countdown.periodLastDate)}.`,
    };
  }
  // A clock time for a weekly total would assume days of driving without a stop.
  if (WEEKLY_TOTAL_KEYS.includes(limitKey) && remainingMin > 0) {
    return {
      ...pausedContent,
      title: `${formatDuration(remainingMin)} left this week`,
      body: `The next week starts ${formatInstant(countdown.weekEnd)}.`,
    };
  }
  return dueAt === null
    ? pausedContent
    : { ...describeRunningLimit(countdown, now, formatInstant), overline };
}

export default function LimitDetails({ topic, evaluation, timeZone }) {
  const countdown = findCountdown(evaluation, topic);
  if (!countdown) return null;
  const { limitKey, requiredRestMin, countedFrom } = countdown;
  const firstPartMin = countdown.firstPartAt ? floorToMinutes(BREAK_FIRST_PART_MS) : 0;

  return (
    <>
      <RingCard {...describeCountdown(countdown, evaluation.now, timeZone)} />
      {limitKey === 'continuousDriving' && (
        <BreakProgress takenMin={firstPartMin} requiredMin={requiredRestMin} />
      )}
      {limitKey === 'workBreak' && (
        <BreakProgress takenMin={countdown.shiftBreakMin} requiredMin={requiredRestMin} />
      )}
      {limitKey === 'weeklyRest' && (
        <WeeklyRestDetails countdown={countdown} evaluation={evaluation} timeZone={timeZone} />
      )}
      {limitKey === 'averageWork' ? (
        <AverageWorkDetails countdown={countdown} />
      ) : (
        <CountedEntries
          limitKey={limitKey}
          interval={{ start: countedFrom, end: evaluation.now }}
        />
      )}
    </>
  );
}
