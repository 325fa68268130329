import { Fragment } from 'react';

import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RingCard from '../../components/RingCard';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { getLastPaymentDate } from '../../rules/limitText';
import { colors } from '../../styles/colors';
import { floorToMinutes, getDurationMs } from '../../utils/duration';
import { formatDate, formatDateTime, formatDuration } from '../../utils/format';
import { getLocalDate } from '../../utils/timeZone';

function formatTitle({ isCoveredByOpenRest, isOverdue, deadline }, timeZone) {
  const date = formatDate(getLastPaymentDate(deadline, timeZone));
  if (isCoveredByOpenRest) return 'This rest pays it';
  return isOverdue ? `Was due by ${date}` : `Pay back by ${date}`;
}

export default function DebtDetails({ evaluation: { compensationDebts, now }, timeZone }) {
  if (compensationDebts.length === 0) {
    return <Notice icon="checkmark-circle" text="You owe no compensation." />;
  }

  const renderOption = (label, { restMin, latestStartAt }) => (
    <ListRow
      label={label}
      detail={
        latestStartAt < now
          ? `Had to start by ${formatDateTime(latestStartAt, timeZone)}`
          : `Start by ${formatDateTime(latestStartAt, timeZone)}`
      }
      value={formatDuration(restMin)}
    />
  );

  return compensationDebts.map((debt) => (
    <Fragment key={debt.reducedRest.start}>
      <RingCard
        valueMin={debt.owedMin}
        valueCaption="owed"
        fraction={(debt.deadline - now) / (debt.deadline - debt.reducedRest.end)}
        color={debt.isOverdue ? colors.danger : colors.accent}
        overline="Compensation"
        title={formatTitle(debt, timeZone)}
        body={`Your weekly rest from ${formatDate(getLocalDate(debt.reducedRest.start, timeZone))} was ${formatDuration(floorToMinutes(getDurationMs(debt.reducedRest)))}.`}
      />
      <SectionTitle title="Ways to pay it" />
      <RowGroup>
        {renderOption('One longer daily rest', debt.dailyOption)}
        {renderOption('One longer weekly rest', debt.weeklyOption)}
      </RowGroup>
    </Fragment>
  ));
}
