import { Fragment, useState } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import HintText from '../../components/HintText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useAppState } from '../../context/AppContext';
import { listLeaveDays } from '../../rules/workingTime/leaveDays';
import { formatCount, formatDate, formatDuration } from '../../utils/format';
import LeaveDialog from './LeaveDialog';

const EXPLANATION =
  'Mark holiday and sick days, so that time off does not lower your weekly average.';

export default function LeaveScreen() {
  const records = useAppState((state) => state.records);
  const [dialogProps, setDialogProps] = useState(null);
  const leaveDays = listLeaveDays(records).reverse();
  const years = [...new Set(leaveDays.map(({ date }) => date.slice(0, 4)))];

  return (
    <Screen
      title="Leave days"
      footer={<Button label="Add leave" onPress={() => setDialogProps({ leaveDay: null })} />}
    >
      {leaveDays.length === 0 ? (
        <EmptyState icon="sunny-outline" title="No leave marked" body={EXPLANATION} />
      ) : (
        <HintText>{EXPLANATION}</HintText>
      )}
      {years.map((year) => {
        const yearDays = leaveDays.filter(({ date }) => date.startsWith(year));
        return (
          <Fragment key={year}>
            <SectionTitle title={year} detail={formatCount(yearDays.length, 'day')} />
            <RowGroup>
              {yearDays.map((leaveDay) => (
                <ListRow
                  key={leaveDay.date}
                  label={formatDate(leaveDay.date)}
                  value={`${formatDuration(leaveDay.creditMin)} credited`}
                  onPress={() => setDialogProps({ leaveDay })}
                />
              ))}
            </RowGroup>
          </Fragment>
        );
      })}
      {dialogProps && <LeaveDialog {...dialogProps} onClose={() => setDialogProps(null)} />}
    </Screen>
  );
}
