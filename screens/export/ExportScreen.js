import { useState } from 'react';

import ActionCard from '../../components/ActionCard';
import DateRangeField from '../../components/DateRangeField';
import ErrorCard from '../../components/ErrorCard';
import LogReadStatus from '../../components/LogReadStatus';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SegmentedControl from '../../components/SegmentedControl';
import { useActions, useAppState, useProfile, useToday } from '../../context/AppContext';
import { useLog } from '../../hooks/useLog';
import { addDays, countDaysBetween } from '../../utils/calendarDate';
import { formatDateTime, formatDateWithYear } from '../../utils/format';
import DriverNameRow from './DriverNameRow';
import DrivingChart from './DrivingChart';

const DEFAULT_DAY_COUNT = 28;
const MAX_DAY_COUNT = 366;

// A null value selects the chosen dates.
const PERIOD_OPTIONS = [
  ...[7, DEFAULT_DAY_COUNT, 56].map((value) => ({ value, label: `${value} days` })),
  { value: null, label: 'Dates' },
];

export default function ExportScreen() {
  const today = useToday();
  const { timeZone } = useProfile();
  const lastBackupAt = useAppState((state) => state.preferences.lastBackupAt);
  const { sharePdfReport, shareCsv, shareBackup, pickBackup } = useActions();

  const getLastDays = (count) => ({ fromDate: addDays(today, 1 - count), toDate: today });
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [chosenPeriod, setChosenPeriod] = useState(getLastDays(DEFAULT_DAY_COUNT));
  const period = dayCount ? getLastDays(dayCount) : chosenPeriod;
  const isTooLong = countDaysBetween(period.fromDate, period.toDate) >= MAX_DAY_COUNT;
  const { log, hasFailed, retryRead } = useLog(
    isTooLong ? period.toDate : period.fromDate,
    period.toDate,
  );

  // The platform allows one share or pick at a time.
  const [task, setTask] = useState(null);

  function renderTaskCard({ runTask, isAvailable = true, ...cardProps }) {
    const { label } = cardProps;
    const ownTask = task?.label === label ? task : null;

    async function startTask() {
      setTask({ label, isBusy: true });
      try {
        await runTask((progress) => setTask({ label, isBusy: true, progress }));
        setTask(null);
      } catch (error) {
        console.warn('The export failed', error);
        setTask({ label, hasFailed: true });
      }
    }

    return (
      <>
        <ActionCard
          {...cardProps}
          isBusy={ownTask?.isBusy}
          progress={ownTask?.progress}
          isDisabled={!isAvailable || task?.isBusy}
          onPress={startTask}
        />
        {ownTask?.hasFailed && (
          <ErrorCard message="The file could not be made. Check your phone’s storage and try again." />
        )}
      </>
    );
  }

  const isAvailable = !isTooLong && !log?.isEmpty;
  return (
    <Screen title="Export">
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {dayCount === null && (
        <DateRangeField value={chosenPeriod} maxDate={today} onChange={setChosenPeriod} />
      )}
      {isTooLong && <ErrorCard message="Choose a period of up to one year." />}
      {!log && <LogReadStatus hasFailed={hasFailed} onRetry={retryRead} />}
      {log && !isTooLong && <DrivingChart log={log} />}
      {log?.isEmpty && !isTooLong && (
        <Notice
          icon="information-circle"
          text="Nothing is recorded in this period. Choose other dates."
        />
      )}

      {renderTaskCard({
        icon: 'document-text-outline',
        label: 'Share PDF report',
        detail: 'Daily strips, totals and working time',
        isAvailable,
        runTask: () => sharePdfReport(period),
      })}
      {renderTaskCard({
        icon: 'grid-outline',
        label: 'Share CSV',
        detail: 'Every entry, for a spreadsheet',
        isAvailable,
        runTask: () => shareCsv(period),
      })}
      <DriverNameRow />

      <SectionTitle title="Moving to a new phone" />
      {renderTaskCard({
        icon: 'archive-outline',
        label: 'Share backup file',
        detail: lastBackupAt
          ? `Last made ${formatDateTime(lastBackupAt, timeZone, formatDateWithYear)}`
          : 'No backup made yet',
        runTask: shareBackup,
      })}
      {renderTaskCard({
        icon: 'refresh',
        label: 'Restore from backup',
        detail: 'Replaces everything on this phone',
        runTask: pickBackup,
      })}
    </Screen>
  );
}
