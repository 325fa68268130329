// The text built from any valid log has no missing value, fraction or negative duration.
import * as fc from 'fast-check';

import { assertProperty, ruleInputArbitrary } from '../dev/testing/arbitraries';
import { evaluateRules, planTrip } from '../rules';
import { planAlerts } from '../rules/alerts/planAlerts';
import { formatInfringement } from '../rules/limitText';
import { describeLog } from '../rules/log/describeLog';
import { getItemLabel } from '../rules/log/itemText';
import { addDays } from '../utils/calendarDate';
import { getLocalDate } from '../utils/timeZone';
import { formatCountdownDetail } from './dashboard/countdownText';
import { describeNextLimit } from './dashboard/nextLimitContent';
import { describeStep, formatMargin } from './plan/planText';

const MALFORMED_TEXT_PATTERN = /undefined|null|NaN|Infinity|\d\.\d|(^| )-\d/;

const TEXT_BUILDERS = {
  dashboard(input) {
    const evaluation = evaluateRules(input);
    const { valueMin, overline, title, body } = describeNextLimit(evaluation, input.profile);
    const details = evaluation.countdowns.map((countdown) =>
      formatCountdownDetail(countdown, input.profile, input.now),
    );
    return [Math.abs(valueMin), overline, title, body, ...details];
  },

  alerts(input) {
    const { alerts, ongoing } = planAlerts({
      evaluation: evaluateRules(input),
      profile: input.profile,
      isActivityChange: true,
    });
    return [...alerts, ongoing.text, ongoing.deadline?.text]
      .filter(Boolean)
      .flatMap(({ title, body }) => [title, body]);
  },

  plan(input) {
    const { steps, margin } = planTrip({ ...input, driveNeededMin: 660 });
    return [formatMargin(margin), ...steps.map(describeStep).flatMap(Object.values)];
  },

  log(input) {
    const toDate = getLocalDate(input.now, input.profile.timeZone);
    const { days } = describeLog({ ...input, fromDate: addDays(toDate, -27), toDate });
    return days.flatMap((day) => [
      ...day.items.map(getItemLabel),
      ...day.infringements.map(formatInfringement),
    ]);
  },
};

test.each(Object.entries(TEXT_BUILDERS))(
  'the text of the %s is well formed for any log',
  (_, buildTexts) => {
    const property = fc.property(ruleInputArbitrary, (input) => {
      expect(buildTexts(input).filter((text) => MALFORMED_TEXT_PATTERN.test(text))).toEqual([]);
    });

    assertProperty(property, 150);
  },
);
