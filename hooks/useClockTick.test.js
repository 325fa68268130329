import { SECOND_MS } from '../constants/time';
import { buildRuleInput } from '../dev/testing/buildRuleInput';
import { evaluateRules } from '../rules';
import { getNextTickDelayMs } from './useClockTick';

test.each([
  ['the wall-clock minute', 'D0:00:50', '06:00:00', 10],
  ['the elapsed minute', 'D0:00:55', '06:00:20', 5],
  ['a countdown minute', 'D0:00:45 W0:00:15 D0:00:00', '06:00:00', 15],
])('the next tick is when %s changes', (_, log, startTime, expectedSeconds) => {
  const evaluation = evaluateRules(buildRuleInput(log, { start: `2027-01-04T${startTime}Z` }));

  expect(getNextTickDelayMs(evaluation)).toBe(expectedSeconds * SECOND_MS);
});
