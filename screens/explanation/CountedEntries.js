import ActivityRow from '../../components/ActivityRow';
import ExpandableRow from '../../components/ExpandableRow';
import ListRow from '../../components/ListRow';
import LogReadStatus from '../../components/LogReadStatus';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { DRIVE, MODES, REST, WORK } from '../../constants/modes';
import { useProfile } from '../../context/AppContext';
import { useLog } from '../../hooks/useLog';
import { GAP, SUMMARY } from '../../rules/timeline/segment';
import { sumBy } from '../../utils/array';
import { formatDate, formatDuration } from '../../utils/format';
import { getLocalDate } from '../../utils/timeZone';

const MAX_FLAT_DAY_COUNT = 2;

// Every mode counts towards the limits that are not listed.
const COUNTED_MODES = {
  continuousDriving: [DRIVE, REST],
  dailyDriving: [DRIVE],
  weeklyDriving: [DRIVE],
  fortnightDriving: [DRIVE],
  workBreak: [DRIVE, WORK, REST],
  workBreakTotal: [DRIVE, WORK, REST],
  dailyDuty: [DRIVE, WORK],
  nightWork: [DRIVE, WORK],
  weeklyWork: [DRIVE, WORK],
};

/** Lists the entries in `interval` that count towards `limitKey`, by day if there are many days. */
export default function CountedEntries({ title = 'What counted', limitKey, interval }) {
  const { timeZone } = useProfile();
  const { log, hasFailed, retryRead } = useLog(
    getLocalDate(interval.start, timeZone),
    getLocalDate(interval.end, timeZone),
  );
  if (!log) return <LogReadStatus hasFailed={hasFailed} onRetry={retryRead} />;

  const modes = COUNTED_MODES[limitKey] ?? [...MODES, GAP];
  const isCounted = (item) =>
    (item.mode === SUMMARY || modes.includes(item.mode)) &&
    item.end > interval.start &&
    item.start <= interval.end;
  const days = log.days
    .map((day) => ({ ...day, items: day.items.filter(isCounted) }))
    .filter(({ items }) => items.length > 0);
  const renderRows = (items, day) =>
    items.map((item) => <ActivityRow key={item.start} item={item} day={day} />);
  const formatDayTotal = (day) =>
    COUNTED_MODES[limitKey] && formatDuration(sumBy(modes, (mode) => day.totals[mode]));

  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {days.length === 0 && <ListRow label="Nothing yet" />}
        {log.days.length <= MAX_FLAT_DAY_COUNT
          ? renderRows([...new Set(days.flatMap(({ items }) => items))], log.days.at(-1))
          : days.map((day) => (
              <ExpandableRow
                key={day.date}
                label={formatDate(day.date)}
                value={formatDayTotal(day)}
              >
                {renderRows(day.items, day)}
              </ExpandableRow>
            ))}
      </RowGroup>
    </>
  );
}
