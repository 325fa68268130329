import { DRIVE, REST } from '../../constants/modes';
import {
  buildEditContext,
  buildRuleInput,
  getMondayInstant,
} from '../../dev/testing/buildRuleInput';
import { formatActivities } from '../../dev/testing/ruleQueries';
import { formatTimeRange } from '../../utils/format';
import { describeLog } from '../log/describeLog';
import { applyChange } from './change';
import { listDragEdges } from './dragEdges';
import { changeMode, deleteEntry, moveBoundary, splitEntry } from './entryEdits';

const LOG = 'D1:00 R1:00 W1:00';

function formatResult(context, { change }) {
  return formatActivities(applyChange(context, change).entries, context.now);
}

describe('changeMode', () => {
  test('closes the open entry and opens a new one', () => {
    const context = buildEditContext('D1:00');

    expect(formatResult(context, changeMode(context, REST))).toBe('D1:00 R0:00');
  });

  test('does nothing for the active mode', () => {
    expect(changeMode(buildEditContext('D1:00'), DRIVE).change).toBeNull();
  });

  test('replaces an open entry of zero length', () => {
    const context = buildEditContext('D1:00 W0:00');

    expect(formatResult(context, changeMode(context, REST))).toBe('D1:00 R0:00');
  });

  test('starts no earlier than the open entry when the clock moved backwards', () => {
    const context = { ...buildEditContext('D1:00 W1:00'), now: getMondayInstant('06:30') };

    expect(changeMode(context, REST).change.added.entries).toMatchObject([
      { mode: REST, start: getMondayInstant('07:00') },
    ]);
  });
});

describe('splitEntry', () => {
  test('leaves the second part of an open entry open', () => {
    const context = buildEditContext('D3:00');

    const { change } = splitEntry(context, context.entries[0], getMondayInstant('07:30'), REST);

    expect(change.added.entries).toMatchObject([
      { mode: DRIVE, end: getMondayInstant('07:30') },
      { mode: REST, end: null },
    ]);
  });

  test.each(['05:00', '06:00', '07:00', '08:00'])(
    'rejects %s for an entry from 06:00 to 07:00',
    (time) => {
      const context = buildEditContext(LOG);

      expect(splitEntry(context, context.entries[0], getMondayInstant(time)).error.message).toBe(
        'Choose a time between 06:00 and 07:00.',
      );
    },
  );
});

describe('moveBoundary', () => {
  test('moves the shared edge of both entries', () => {
    const context = buildEditContext(LOG);

    const result = moveBoundary(context, getMondayInstant('07:00'), getMondayInstant('07:10'));

    expect(formatResult(context, result)).toBe('D1:10 R0:50 W1:00');
  });

  test('rejects a move that leaves an entry no length', () => {
    const { error } = moveBoundary(
      buildEditContext(LOG),
      getMondayInstant('07:00'),
      getMondayInstant('08:00'),
    );

    expect(error.message).toBe('The end must be after the start.');
  });
});

test('deleteEntry leaves a gap', () => {
  const context = buildEditContext(LOG);

  expect(formatResult(context, deleteEntry(context.entries[1]))).toBe('D1:00 G1:00 W1:00');
});

test('drag bounds keep a minute of each entry and can close a gap', () => {
  const input = buildRuleInput('D1:00 G1:00 W1:00');
  const [day] = describeLog({ ...input, fromDate: '2027-01-04', toDate: '2027-01-04' }).days;

  const bounds = listDragEdges(day, input.now).map(({ min, max }) =>
    formatTimeRange({ start: min, end: max }, 'UTC'),
  );

  expect(bounds).toEqual(['00:00–06:59', '06:01–08:00', '07:00–08:59']);
});
