import { MAX_EXTENSION_COUNT } from '../../constants/limits';
import { findCountdown } from '../../rules/countdown';
import { formatDateTime, formatDuration } from '../../utils/format';
import AllowanceSummary from './AllowanceSummary';

export default function ExtensionDetails({ evaluation, timeZone }) {
  const { weekEnd } = findCountdown(evaluation, 'weeklyDriving');
  return (
    <AllowanceSummary
      remainingCount={evaluation.remainingExtensionCount}
      maxCount={MAX_EXTENSION_COUNT}
      body={`You have two again from ${formatDateTime(weekEnd, timeZone)}.`}
      uses={findCountdown(evaluation, 'dailyDriving').extensions.map(({ start, driveMin }) => ({
        label: `Shift from ${formatDateTime(start, timeZone)}`,
        value: formatDuration(driveMin),
      }))}
    />
  );
}
