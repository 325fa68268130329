import {
  MAX_REDUCTION_COUNT,
  REDUCED_DAILY_REST_MS,
  REGULAR_DAILY_REST_MS,
} from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { ceilToMinutes, floorToMinutes } from '../../utils/duration';
import { formatDateTime, formatDuration } from '../../utils/format';
import AllowanceSummary from './AllowanceSummary';

function formatReason({ shiftStart, start, end, hasCompensation }) {
  if (hasCompensation) return 'Part of it paid compensation';
  if (start - shiftStart > DAY_MS - REGULAR_DAILY_REST_MS) {
    return `The shift lasted ${formatDuration(ceilToMinutes(start - shiftStart))}`;
  }
  const isShort = end - start >= REDUCED_DAILY_REST_MS && end - start < REGULAR_DAILY_REST_MS;
  return isShort
    ? `The rest lasted ${formatDuration(floorToMinutes(end - start))}`
    : 'Marked as reduced in Week so far';
}

export default function ReductionDetails({ evaluation, timeZone }) {
  return (
    <AllowanceSummary
      remainingCount={evaluation.remainingReducedRestCount}
      maxCount={MAX_REDUCTION_COUNT}
      body="You have three again after your next weekly rest."
      uses={evaluation.reducedRests.map((rest) => ({
        label: `Rest until ${formatDateTime(rest.end, timeZone)}`,
        detail: formatReason(rest),
      }))}
    />
  );
}
