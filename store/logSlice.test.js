import * as fc from 'fast-check';

import { MODES, REST, WORK } from '../constants/modes';
import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { generateEntries } from '../dev/generateLog';
import { assertProperty } from '../dev/testing/arbitraries';
import { buildRuleInput, buildSummary, getMondayInstant } from '../dev/testing/buildRuleInput';
import {
  flushTasks,
  launchTestStore,
  readStoredRecords,
  suppressWarnings,
} from '../dev/testing/createTestServices';
import { formatActivities } from '../dev/testing/ruleQueries';
import { findBackupProblem } from '../reports/backup/findBackupProblem';
import { evaluateRules } from '../rules';
import { describeLog } from '../rules/log/describeLog';
import { createAppStore } from './createAppStore';

test('a tap survives a relaunch', async () => {
  const { services, getState } = await launchTestStore(buildRuleInput('D1:00'));
  await getState().selectMode(REST);
  services.advanceClock(20 * MINUTE_MS);

  const relaunchedStore = createAppStore(services);
  await relaunchedStore.getState().launchApp();

  const { records, now } = relaunchedStore.getState();
  expect(formatActivities(records.entries, now)).toBe('D1:00 R0:20');
});

test('undo restores the entries exactly', async () => {
  const input = buildRuleInput('D1:00');
  const { services, getState } = await launchTestStore(input);
  await getState().selectMode(REST);

  await getState().undoLastChange();

  expect(await services.database.readAllEntries()).toEqual(input.entries);
});

test.each([1, 2])(
  'a failure at statement %i of an edit changes nothing',
  async (statementNumber) => {
    suppressWarnings();
    const input = buildRuleInput('W0:05 D1:00');
    const { services, getState } = await launchTestStore(input);
    services.connection.failStatement(statementNumber);
    const draft = { ...input.entries[1], start: getMondayInstant('05:50') };

    await getState().saveEntry(draft, { shouldTrimConflicts: true });

    expect(await services.database.readAllEntries()).toEqual(input.entries);
    expect(getState().records.entries).toEqual(input.entries);
  },
);

describe('with a year of history', () => {
  const now = Date.parse('2027-01-13T13:55Z');
  const input = { ...buildRuleInput(''), now, entries: generateEntries({ now, dayCount: 365 }) };

  test('launch loads under a third of it and evaluates as the full log does', async () => {
    const { getState } = await launchTestStore(input);

    expect(getState().records.entries.length).toBeLessThan(input.entries.length / 3);
    expect(getState().evaluation).toEqual(evaluateRules(input));
  });

  test('an edit is validated against entries that are not in memory', async () => {
    const { getState } = await launchTestStore(input);
    const entry = input.entries[5];

    const { error } = await getState().saveEntry(
      { ...entry, end: entry.end + HOUR_MS },
      { original: entry },
    );

    expect(error.message).toMatch(/^Overlaps/);
  });

  test('a page of the log equals the same dates of the full log', async () => {
    const { getState } = await launchTestStore(input);

    const page = await getState().readLog('2026-08-03', '2026-08-30');

    expect(page).toEqual(describeLog({ ...input, fromDate: '2026-08-03', toDate: '2026-08-30' }));
  });
});

test('the weekly rest cache follows the log', async () => {
  const { services, getState } = await launchTestStore(buildRuleInput('R30:00'));

  await getState().selectMode(WORK);
  await flushTasks();

  expect(await services.connection.getAllAsync('SELECT * FROM weeklyRests')).toMatchObject([
    { type: 'REDUCED', compensationMin: 900 },
  ]);
});

test.each([
  ['GB', Date.parse('2027-01-04T07:00Z')],
  ['AETR', null],
])('a change from EU to %s stores ruleSetChangedAt %s', async (ruleSet, expected) => {
  const { services, getState } = await launchTestStore(buildRuleInput('D1:00'));

  await getState().updateProfile({ ruleSet });

  expect((await readStoredRecords(services)).profile.ruleSetChangedAt).toBe(expected);
});

const OPERATIONS = {
  tap: (state, { mode }) => state.selectMode(mode),
  undo: (state) => state.undoLastChange(),
  insert: (state, { mode, offsetMs, isFlagSet }) =>
    state.saveEntry(
      {
        mode,
        start: state.now - Math.abs(offsetMs),
        end: isFlagSet ? null : state.now - Math.abs(offsetMs) / 2,
      },
      { shouldTrimConflicts: true },
    ),
  update: (state, { entry, mode, offsetMs, isFlagSet }) =>
    state.saveEntry(
      {
        id: entry.id,
        mode,
        start: entry.start + offsetMs,
        end: entry.end && entry.end + offsetMs / 2,
      },
      { original: entry, shouldTrimConflicts: isFlagSet, shouldFillGaps: true },
    ),
  split: (state, { entry, offsetMs }) => state.splitEntry(entry, entry.start + offsetMs),
  move: (state, { entry, offsetMs }) => state.moveBoundary(entry.start, entry.start + offsetMs),
  delete: (state, { entry }) => state.deleteEntry(entry),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  mode: fc.constantFrom(...MODES),
  entrySeed: fc.nat(),
  offsetMs: fc.integer({ min: -200, max: 200 }).map((minutes) => minutes * MINUTE_MS),
  isFlagSet: fc.boolean(),
  clockStepMs: fc.oneof(fc.constant(0), fc.integer({ min: -HOUR_MS, max: 4 * HOUR_MS })),
});

test('any sequence of taps, edits and undos leaves a valid log equal to the database', () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const summaries = [buildSummary('2027-01-04', { restEnd: '02:00', driveMin: 180 })];
      const { services, getState } = await launchTestStore(
        buildRuleInput('W1:00 D2:00 R0:45 D1:00', { summaries }),
      );

      for (const step of steps) {
        services.advanceClock(step.clockStepMs);
        getState().refreshClock();
        const { entries } = getState().records;
        const entry = entries[step.entrySeed % entries.length];
        await OPERATIONS[entry ? step.operation : 'tap'](getState(), { ...step, entry });
        expect(getState().snackbar?.isError).toBeUndefined();
      }

      await flushTasks();
      const storedRecords = await readStoredRecords(services);
      expect(getState().records.entries).toEqual(storedRecords.entries);
      expect(getState().records.firstEntryStart).toBe(storedRecords.entries[0]?.start ?? null);
      expect(findBackupProblem(storedRecords, Infinity)).toBeNull();
      services.connection.close();
    },
  );

  return assertProperty(property, 80);
});
