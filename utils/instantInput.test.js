import { formatInstant } from '../dev/testing/ruleQueries';
import { parseInstantInput, stepInstantInput } from './instantInput';

const LONDON = 'Europe/London';
const REPEATED_TIME = { date: '2027-10-31', time: '01:30' };

test('an unchanged time keeps its seconds in the repeated hour', () => {
  const originalInstant = Date.parse('2027-10-31T01:30:42Z');

  expect(parseInstantInput(REPEATED_TIME, LONDON, { originalInstant })).toEqual({
    instant: originalInstant,
  });
});

test.each([
  ['2027-10-31T00:10Z', '2027-10-31T00:30Z'],
  ['2027-10-31T01:10Z', '2027-10-31T01:30Z'],
])('the repeated 01:30 nearest %s is %s', (original, expected) => {
  const { instant } = parseInstantInput(REPEATED_TIME, LONDON, {
    originalInstant: Date.parse(original),
  });

  expect(formatInstant(instant)).toBe(expected);
});

test('a repeated end time resolves to the occurrence after the start', () => {
  const { instant } = parseInstantInput(REPEATED_TIME, LONDON, {
    afterInstant: Date.parse('2027-10-31T00:45Z'),
  });

  expect(formatInstant(instant)).toBe('2027-10-31T01:30Z');
});

test('a skipped time names the clock change', () => {
  expect(parseInstantInput({ date: '2027-03-28', time: '0130' }, LONDON).error).toBe(
    'There is no 01:30 on Sun 28 Mar: the clocks went forward.',
  );
});

test('a step across midnight changes the date', () => {
  expect(stepInstantInput({ date: '2027-01-01', time: '00:02' }, -5)).toEqual({
    date: '2026-12-31',
    time: '23:57',
  });
});
