import { DAY_MS } from '../../constants/time';
import { buildLeaveDays, buildRuleInput } from '../../dev/testing/buildRuleInput';
import { parseBackup } from './readBackup';
import { serializeBackup } from './serializeBackup';

const INPUT = buildRuleInput('D1:00 R0:45 W1:00', { leave: buildLeaveDays('2027-01-01') });
const TEXT = serializeBackup({ ...INPUT, exportedAt: INPUT.now });

function mutateBackup(mutate) {
  const json = JSON.parse(TEXT);
  mutate(json);
  return JSON.stringify(json);
}

test('instants are written as ISO 8601 UTC', () => {
  expect(JSON.parse(TEXT).entries[0]).toMatchObject({
    start: '2027-01-04T06:00:00.000Z',
    end: '2027-01-04T07:00:00.000Z',
  });
});

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['indentation and CRLF', JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')],
  ['reordered entries', mutateBackup((json) => json.entries.reverse())],
  ['an instant with an offset', TEXT.replace('06:00:00.000Z', '07:00:00+01:00')],
  ['an unknown field', mutateBackup((json) => Object.assign(json.entries[0], { note: 1 }))],
])('a file with %s restores the same', (_, text) => {
  expect(parseBackup(text, INPUT.now).backup).toEqual(parseBackup(TEXT, INPUT.now).backup);
});

test.each([
  ['', 'The file is damaged or is not a JSON file.'],
  [TEXT.slice(0, 20), 'The file is damaged or is not a JSON file.'],
  ['null', 'This is not a Hourhaul backup.'],
  ['[1]', 'This is not a Hourhaul backup.'],
])('the text %j is unreadable', (text, cause) => {
  expect(parseBackup(text, INPUT.now).error).toEqual({
    title: 'Backup unreadable, nothing changed',
    cause,
  });
});

test.each([
  [{ mode: 'SLEEP' }, '“mode” is not valid in item 1 of “entries”.'],
  [{ start: undefined }, '“start” is missing in item 1 of “entries”.'],
  [
    { start: '2027-01-04T06:00:00' },
    '“start” is not a time such as 2027-01-13T06:00:00Z in item 1 of “entries”.',
  ],
  [{ id: 'entry-2' }, 'Two entries have the same id.'],
  [{ end: null }, 'The entry from Mon 4 Jan, 06:00 has no end, but later entries follow it.'],
  [
    { end: '2027-01-04T05:00:00Z' },
    'The entry from Mon 4 Jan, 06:00 does not end after it starts.',
  ],
  [{ end: '2027-01-04T07:01:00Z' }, 'The entry from Mon 4 Jan, 06:00 overlaps the next one.'],
])('a first entry with %j is refused with its cause', (fields, expected) => {
  const text = mutateBackup((json) => Object.assign(json.entries[0], fields));

  expect(parseBackup(text, INPUT.now).error.cause).toBe(expected);
});

test('an unknown zone is refused', () => {
  expect(parseBackup(TEXT.replace('London', 'Atlantis'), INPUT.now).error.cause).toContain(
    'home time zone',
  );
});

test('entries in the future are refused', () => {
  expect(parseBackup(TEXT, INPUT.now - DAY_MS).error.cause).toContain('is in the future');
});

test('a newer schemaVersion has its own message', () => {
  expect(parseBackup('{"schemaVersion": 2}', INPUT.now).error.title).toBe(
    'Backup is from a newer version',
  );
});
