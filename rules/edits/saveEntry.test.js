import { AVAIL, DRIVE, REST } from '../../constants/modes';
import { buildEditContext, buildSummary, getMondayInstant } from '../../dev/testing/buildRuleInput';
import { formatActivities } from '../../dev/testing/ruleQueries';
import { applyChange } from './change';
import { saveEntry, snapDraft } from './saveEntry';

// Driving 06:00–08:00, a gap until 09:00, a break until 09:45, then other work until 10:45.
const LOG = 'D2:00 G1:00 R0:45 W1:00';

function saveDraft({ start, end, ...fields }, options) {
  const context = buildEditContext(LOG);
  const draft = {
    mode: AVAIL,
    start: getMondayInstant(start),
    end: end && getMondayInstant(end),
    ...fields,
  };
  const { change, error } = saveEntry(context, draft, options);
  return {
    error,
    log: change && formatActivities(applyChange(context, change).entries, context.now),
  };
}

test.each([
  ['touches both neighbours', '08:00', '09:00', 'D2:00 A1:00 R0:45 W1:00'],
  ['lies outside the log', '04:00', '05:00', 'A1:00 G1:00 D2:00 G1:00 R0:45 W1:00'],
])('inserts an entry that %s', (_, start, end, expected) => {
  expect(saveDraft({ start, end }).log).toBe(expected);
});

test.each([
  ['ends before it starts', '08:30', '08:10', 'The end must be after the start.'],
  ['has zero length', '08:30', '08:30', 'The end must be after the start.'],
  ['starts in the future', '11:00', null, 'The start cannot be in the future.'],
  ['ends in the future', '10:00', '10:46', 'The end cannot be in the future.'],
  ['overlaps by a minute', '07:59', '08:30', 'Overlaps 06:00–08:00 driving'],
  [
    'is a second open entry',
    '10:00',
    null,
    'Only one entry can be running, and 09:45–now other work already is.',
  ],
])('rejects an entry that %s', (_, start, end, expected) => {
  expect(saveDraft({ start, end }).error.message).toBe(expected);
});

describe.each([
  ['07:30', '08:30', 'End driving at 07:30 and save', 'D1:30 A1:00 G0:30 R0:45 W1:00'],
  ['08:30', '09:15', 'Start break at 09:15 and save', 'D2:00 G0:30 A0:45 R0:30 W1:00'],
  [
    '10:00',
    '10:15',
    'Split other work around this and save',
    'D2:00 G1:00 R0:45 W0:15 A0:15 W0:30',
  ],
  [
    '07:00',
    '10:00',
    'End driving at 07:00, start other work at 10:00, remove 09:00–09:45 break and save',
    'D1:00 A3:00 W0:45',
  ],
])('an overlap from %s to %s', (start, end, expectedLabel, expectedLog) => {
  test('says how it would make room', () => {
    expect(saveDraft({ start, end }).error.trimLabel).toBe(expectedLabel);
  });

  test('makes room on request', () => {
    expect(saveDraft({ start, end }, { shouldTrimConflicts: true }).log).toBe(expectedLog);
  });
});

test.each([
  [true, 'D2:00 G1:00 R0:30 W1:15'],
  [false, 'D2:00 G1:00 R0:30 G0:15 W1:00'],
])('shortening an entry with shouldFillGaps %s gives %s', (shouldFillGaps, expected) => {
  expect(
    saveDraft({ id: 'entry-3', mode: REST, start: '09:00', end: '09:30' }, { shouldFillGaps }).log,
  ).toBe(expected);
});

test('a typed minute snaps to the exact boundary of a neighbour', () => {
  const context = buildEditContext('D1:00:40 G0:59:30 W1:00');

  const draft = snapDraft(context, {
    start: getMondayInstant('07:00'),
    end: getMondayInstant('08:00'),
  });

  expect(draft).toEqual({ start: getMondayInstant('07:00:40'), end: getMondayInstant('08:00:10') });
});

test('an entry cannot overlap the hours of a day summary', () => {
  const context = buildEditContext('', {
    start: '2027-01-04T18:00Z',
    summaries: [buildSummary('2027-01-04', { driveMin: 240 })],
  });

  const { error } = saveEntry(context, {
    mode: DRIVE,
    start: getMondayInstant('09:00'),
    end: null,
  });

  expect(error.message).toContain('Overlaps the totals for Mon 4 Jan (06:00–10:00)');
});
