import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { formatDateRange, formatDayAndMonth, formatDuration, formatList } from '../../utils/format';

function formatCredits({ isLeaveWeek, leaveCreditMin, assumedWorkMin }) {
  if (isLeaveWeek) return 'A week of leave, left out';
  const credits = [
    leaveCreditMin > 0 && `${formatDuration(leaveCreditMin)} of leave`,
    assumedWorkMin > 0 && `${formatDuration(assumedWorkMin)} assumed`,
  ].filter(Boolean);
  return credits.length > 0 ? `With ${formatList(credits)}` : null;
}

export default function AverageWorkDetails({ countdown }) {
  return (
    <>
      <SectionTitle
        title="What counted"
        detail={formatDateRange(countdown.periodStartDate, countdown.periodLastDate)}
      />
      <RowGroup>
        {countdown.weeks.map((week) => (
          <ListRow
            key={week.startDate}
            label={`Week of ${formatDayAndMonth(week.startDate)}`}
            detail={formatCredits(week)}
            value={week.isLeaveWeek ? '–' : formatDuration(week.totalMin)}
          />
        ))}
      </RowGroup>
    </>
  );
}
