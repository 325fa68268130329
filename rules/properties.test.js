import * as fc from 'fast-check';

import { evaluateRules, findInfringements } from '.';
import { DRIVE, REST } from '../constants/modes';
import { DAY_MS, MINUTE_MS } from '../constants/time';
import { generateEntries } from '../dev/generateLog';
import { assertProperty, ruleInputArbitrary } from '../dev/testing/arbitraries';
import { appendActivities, buildProfile } from '../dev/testing/buildRuleInput';
import { getCountdown } from '../dev/testing/ruleQueries';
import { findCountdown } from './countdown';
import { getHistoryStart } from './timeline/historyStart';

function splitEntry(input, seed) {
  const index = seed % input.entries.length;
  const entry = input.entries[index];
  const splitAt = entry.start + 1 + (seed % ((entry.end ?? input.now) - entry.start - 1));
  const parts = [
    { ...entry, end: splitAt },
    { ...entry, id: 'second-part', start: splitAt },
  ];
  return { ...input, entries: input.entries.toSpliced(index, 1, ...parts) };
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

test('splitting an entry changes no result', () => {
  const property = fc.property(ruleInputArbitrary, fc.nat(), (input, seed) => {
    fc.pre(input.entries.length > 0);
    const splitInput = splitEntry(input, seed);

    expect(evaluateRules(splitInput)).toEqual(evaluateRules(input));
    expect(findInfringements(splitInput)).toEqual(findInfringements(input));
  });

  assertProperty(property, 200);
});

test('a countdown is 0 at its dueAt', () => {
  const property = fc.property(ruleInputArbitrary, (input) => {
    const result = evaluateRules(input);
    // Passing the weekly deadline can turn an optional rest into the weekly rest, which restores
    // the reductions and so postpones the daily deadline.
    const weeklyDueAt = findCountdown(result, 'weeklyRest')?.dueAt;
    // The shift of a day summary ends after 24 h, which no dueAt anticipates.
    const summaryShiftLimit = input.summaries.at(-1)?.restEndAt + DAY_MS;
    for (const { limitKey, dueAt } of result.countdowns) {
      if (dueAt === null || dueAt < input.now) continue;
      if (input.now <= summaryShiftLimit && summaryShiftLimit < dueAt) continue;
      if (limitKey === 'dailyRest' && input.now <= weeklyDueAt && weeklyDueAt < dueAt) continue;
      expect(getCountdown({ ...input, now: dueAt }, limitKey)).toMatchObject({
        limitKey,
        remainingMin: 0,
      });
    }
  });

  assertProperty(property, 300);
});

test('no valid log yields a number that is not finite', () => {
  const property = fc.property(ruleInputArbitrary, (input) => {
    const numbers = listNumbers([evaluateRules(input), findInfringements(input)]);

    expect(numbers.filter((number) => !Number.isFinite(number))).toEqual([]);
  });

  assertProperty(property, 300);
});

test('every infringement lies in the past and has a positive amount', () => {
  const property = fc.property(ruleInputArbitrary, (input) => {
    const invalidInfringements = findInfringements(input).filter(
      ({ occurredAt, amountMin }) => occurredAt > input.now || amountMin <= 0,
    );

    expect(invalidInfringements).toEqual([]);
  });

  assertProperty(property, 300);
});

test('driving that starts at driveAvailableAt has time left on every limit', () => {
  const property = fc.property(ruleInputArbitrary, (input) => {
    const { driveAvailableAt } = evaluateRules(input);
    const rest =
      driveAvailableAt > input.now ? [{ mode: REST, start: input.now, end: driveAvailableAt }] : [];
    const drive = { mode: DRIVE, start: driveAvailableAt, end: driveAvailableAt };

    const { countdowns } = evaluateRules(appendActivities(input, [...rest, drive]));

    expect(
      countdowns.filter((row) => row.remainingMin <= 0 && row.limitKey !== 'averageWork'),
    ).toEqual([]);
  });

  assertProperty(property, 300);
});

test('the history from getHistoryStart gives the same result as the full log', () => {
  const property = fc.property(fc.nat(365 * 24 * 60), (offsetMin) => {
    const now = Date.parse('2027-01-04') + offsetMin * MINUTE_MS;
    const entries = generateEntries({ now, dayCount: 300, entriesPerDay: 8 });
    const input = { profile: buildProfile(), entries, summaries: [], leave: [], now };
    const historyStart = getHistoryStart(input.profile, now);
    const recentEntries = entries.filter((entry) => (entry.end ?? now) > historyStart);

    const result = evaluateRules({
      ...input,
      entries: recentEntries,
      firstRecordAt: entries[0].start,
    });

    expect(result).toEqual(evaluateRules(input));
  });

  assertProperty(property, 30);
});
