import { formatInstant } from '../dev/testing/ruleQueries';
import { formatTime } from './format';
import { getDayStart, isValidTimeZone, resolveLocalTime } from './timeZone';

const LONDON = 'Europe/London';

test.each([
  ['2027-03-28', LONDON, '2027-03-28T00:00Z'],
  ['2027-03-29', LONDON, '2027-03-28T23:00Z'],
  ['2027-03-28', 'Atlantic/Azores', '2027-03-28T01:00Z'],
  ['2027-10-31', 'Atlantic/Azores', '2027-10-31T00:00Z'],
])('%s in %s starts at %s', (date, timeZone, expected) => {
  expect(formatInstant(getDayStart(date, timeZone))).toBe(expected);
});

test('a time inside the DST gap of the device zone is formatted in the home zone', () => {
  expect(formatTime(Date.parse('2027-03-14T02:30Z'), LONDON)).toBe('02:30');
});

test('a skipped time has no instant', () => {
  expect(resolveLocalTime({ date: '2027-03-28', minuteOfDay: 90, timeZone: LONDON })).toBeNull();
});

test.each([
  [LONDON, true],
  ['Europe/Atlantis', false],
  [undefined, false],
])('isValidTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
