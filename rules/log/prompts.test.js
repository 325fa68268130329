import { buildLeaveDays, buildRuleInput, buildSummary } from '../../dev/testing/buildRuleInput';
import { listPrompts } from './prompts';

function listPromptTypes(log, options) {
  return listPrompts(buildRuleInput(log, options)).map(({ type }) => type);
}

test.each([
  ['R11:00 D6:00', []],
  ['R11:00 D6:01', ['longEntry']],
  ['R11:00 D6:01 R11:00', ['longEntry']],
  ['R11:00 D6:01 R340:00', []],
  ['R11:00 A15:00', []],
  ['R11:00 W15:01', ['longEntry']],
  ['R11:00 D1:00 G0:30 D1:00', ['gap']],
  ['W1:00 R119:59 W1:00', []],
  ['W1:00 R120:00 W1:00', ['leave']],
  ['W1:00', ['freshStart']],
  ['', []],
])('the log %j prompts %j', (log, expected) => {
  expect(listPromptTypes(log)).toEqual(expected);
});

test('GB driving prompts only after 11 hours', () => {
  expect(listPromptTypes('R11:00 D11:00', { profile: { ruleSet: 'GB' } })).toEqual([]);
});

test('a long rest with leave marked does not prompt', () => {
  expect(listPromptTypes('W1:00 R120:00 W1:00', { leave: buildLeaveDays('2027-01-06') })).toEqual(
    [],
  );
});

test('a tap on the morning after a summary asks whether that shift is over', () => {
  const summaries = [buildSummary('2027-01-04', { driveMin: 240 })];

  expect(listPromptTypes('D0:10', { summaries, start: '2027-01-05T05:00Z' })).toEqual([
    'summaryShift',
  ]);
});
