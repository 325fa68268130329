import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorCard from '../../components/ErrorCard';
import HintText from '../../components/HintText';
import InstantField from '../../components/InstantField';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TimeStepper from '../../components/TimeStepper';
import { HOUR_MS } from '../../constants/time';
import { useActions, useAppState, useNow, useToday } from '../../context/AppContext';
import { planTrip } from '../../rules';
import { spacing } from '../../styles/layout';
import { addDays } from '../../utils/calendarDate';
import { formatInstantInput } from '../../utils/instantInput';
import {
  EMPTY_PLAN_FORM,
  MAX_DEPARTURE_DAY_COUNT,
  parsePlanForm,
  stepDriveNeeded,
} from './planForm';
import PlanResult from './PlanResult';
import { formatDepartureAssumption } from './planText';

const DEPARTURE_OPTIONS = [
  { value: false, label: 'Leave now' },
  { value: true, label: 'Leave later' },
];

function computePlan(form, records, now) {
  const { request, error } = parsePlanForm(form, now, records.profile.timeZone);
  return { error, plan: request && planTrip({ ...records, now, ...request }) };
}

export default function PlanScreen() {
  const form = useAppState((state) => state.planForm) ?? EMPTY_PLAN_FORM;
  const records = useAppState((state) => state.records);
  const now = useNow();
  const today = useToday();
  const { setPlanForm } = useActions();
  const updateForm = (fields) => setPlanForm({ ...form, ...fields });

  // A keystroke is drawn before its plan is computed.
  const deferredForm = useDeferredValue(form);
  const { plan, error } = useMemo(
    () => computePlan(deferredForm, records, now),
    [deferredForm, records, now],
  );

  return (
    <Screen title="Plan home">
      <Card>
        <AppText variant="strong">Driving left to get home</AppText>
        <TimeStepper
          isDuration
          label="Driving needed"
          value={form.driveNeeded}
          hasError={error?.field === 'driveNeeded'}
          stepsMin={[15]}
          onChange={(driveNeeded) => updateForm({ driveNeeded })}
          onStep={(stepMin) =>
            updateForm({ driveNeeded: stepDriveNeeded(form.driveNeeded, stepMin) })
          }
        />
      </Card>
      <SegmentedControl
        label="Departure"
        options={DEPARTURE_OPTIONS}
        value={form.departure !== null}
        onChange={(isLater) =>
          updateForm({
            departure: isLater
              ? (form.departure ?? formatInstantInput(now + HOUR_MS, records.profile.timeZone))
              : null,
          })
        }
      />
      {form.departure && (
        <Card style={styles.departure}>
          <InstantField
            label="Departure"
            value={form.departure}
            stepsMin={[15]}
            minDate={today}
            maxDate={addDays(today, MAX_DEPARTURE_DAY_COUNT)}
            hasError={error?.field === 'departure'}
            onChange={(departure) => updateForm({ departure })}
          />
          {plan && <HintText>{formatDepartureAssumption(plan.modeBeforeDeparture)}</HintText>}
        </Card>
      )}

      {error && <ErrorCard message={error.message} />}
      {plan && <PlanResult plan={plan} />}
      {!error && !plan && (
        <EmptyState
          icon="navigate-outline"
          title="Will you make it home?"
          body="Type the driving time from your sat nav to see your breaks and when you arrive."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  departure: { paddingTop: spacing.xs },
});
