import { useState } from 'react';

import ErrorCard from '../../components/ErrorCard';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ToggleRow from '../../components/ToggleRow';
import { LIMIT_LABELS } from '../../constants/limitLabels';
import { useNow, useProfile } from '../../context/AppContext';
import { ceilToMinutes } from '../../utils/duration';
import { formatDuration, formatList, formatRelativeTime } from '../../utils/format';
import PlanSummaryCard from './PlanSummaryCard';
import { listCostRows } from './planText';
import PlanTimeline from './PlanTimeline';

export default function PlanResult({ plan }) {
  const { timeZone } = useProfile();
  const now = useNow();
  const [isEarlyRestChosen, setIsEarlyRestChosen] = useState(false);
  const { earlyRestPlan, exceededLimits } = plan;
  const shownPlan = isEarlyRestChosen && earlyRestPlan ? earlyRestPlan : plan;
  const costRows = listCostRows(shownPlan.costs, timeZone);
  const excesses = exceededLimits.map(
    ({ limitKey, remainingMin }) =>
      `${LIMIT_LABELS[limitKey].label.toLowerCase()} by ${formatDuration(-remainingMin)}`,
  );

  return (
    <>
      {excesses.length > 0 && (
        <ErrorCard message={`Already over: ${formatList(excesses)}. Stop before you drive on.`} />
      )}
      <PlanSummaryCard
        isEarlyRest={shownPlan === earlyRestPlan}
        plan={shownPlan}
        formatInstant={(instant) => formatRelativeTime(instant, now, timeZone)}
      />
      {earlyRestPlan && (
        <RowGroup>
          <ToggleRow
            label={`Get home ${formatDuration(ceilToMinutes(plan.arriveAt - earlyRestPlan.arriveAt))} sooner`}
            detail="Start your rest instead of taking one more break"
            isOn={isEarlyRestChosen}
            onChange={setIsEarlyRestChosen}
          />
        </RowGroup>
      )}
      <PlanTimeline plan={shownPlan} now={now} timeZone={timeZone} />
      {costRows.length > 0 && (
        <RowGroup>
          {costRows.map((row) => (
            <ListRow key={row.label} {...row} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
