import { parseDuration, parseTimeOfDay } from './parseTime';

test.each([
  '4:30',
  '4.30',
  '4,30',
  '430',
  '0430',
  '4h30',
  '4 h 30 min',
  ' 04:30 ',
  '4H30M',
  '4 30',
  '270m',
])('parses the duration %j as 270 minutes', (text) => {
  expect(parseDuration(text)).toEqual({ minutes: 270 });
});

test.each([
  ['4', 240],
  ['045', 45],
  [':45', 45],
  ['45 min', 45],
  ['45h', 2700],
  ['9959', 5999],
])('parses the duration %j as %i minutes', (text, minutes) => {
  expect(parseDuration(text)).toEqual({ minutes });
});

test.each([
  ['4.5', 'Type two digits for the minutes, such as 430 for 4:30'],
  ['45', 'Type 045 for 45 minutes, or 4500 for 45 hours'],
  ['4:75', 'Minutes go up to 59, not 75'],
  ['-1', 'Type hours and minutes'],
  ['100:00', 'Type hours and minutes'],
  ['', 'Type hours and minutes'],
])('rejects the duration %j and says how to type it', (text, expected) => {
  expect(parseDuration(text).error).toContain(expected);
});

test.each(['24:00', '2400', '45'])('rejects the time of day %j', (text) => {
  expect(parseTimeOfDay(text)).toEqual({ error: 'Type a time from 00:00 to 23:59.' });
});
