import { DRIVE, REST } from '../../constants/modes';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import {
  buildEditContext,
  buildRuleInput,
  getMondayInstant,
} from '../../dev/testing/buildRuleInput';
import { formatActivities, listDebts } from '../../dev/testing/ruleQueries';
import { formatInstantInput } from '../../utils/instantInput';
import { applyChange } from '../edits/change';
import { changeMode } from '../edits/entryEdits';
import { evaluateRules } from '../evaluateRules';
import { createFormValues, restoreDraft } from './formValues';
import { saveWeekSoFar } from './saveWeekSoFar';

const THURSDAY_NOON = '2027-01-07T12:00Z';
const WEEKEND = {
  start: { date: '2027-01-02', time: '14:00' },
  end: { date: '2027-01-04', time: '06:00' },
};

function fillForm(context, { weeklyRest, ...fieldsByDate }) {
  const values = createFormValues(context);
  return {
    weeklyRest: { ...values.weeklyRest, ...weeklyRest },
    days: values.days.map((day) => ({ ...day, ...fieldsByDate[day.date] })),
  };
}

function submitForm(form, context = buildEditContext('', { start: THURSDAY_NOON })) {
  const { change, error } = saveWeekSoFar(context, fillForm(context, form));
  return { error, records: change && applyChange(context, change) };
}

function summarizeLimits(input) {
  const { countdowns, remainingExtensionCount, remainingReducedRestCount } = evaluateRules(input);
  const rows = countdowns
    .filter(({ limitKey }) => limitKey !== 'workBreak')
    .map(({ limitKey, remainingMin }) => [limitKey, remainingMin]);
  return {
    ...Object.fromEntries(rows),
    remainingExtensionCount,
    remainingReducedRestCount,
    debts: listDebts(input),
  };
}

test.each([
  ['day', '06:00', '05:00'],
  ['night', '19:00', '18:00'],
])(
  'a %s driver who starts on Thursday gets the countdowns of one who tapped all week',
  (_, firstStart, laterStart) => {
    const tapped = buildRuleInput(
      'R40:00 W1:00 D4:30 R0:45 D4:30 R0:45 D0:40 A0:50 R10:00 2x(W1:00 D4:00 R1:00 D4:00 A2:00 R12:00) W0:30 D4:00 R0:45 D1:00',
      { start: new Date(getMondayInstant(firstStart) - 40 * HOUR_MS).toISOString() },
    );
    const ordinaryDay = { restEnd: laterStart, drive: '8', work: '1', avail: '2' };
    const form = {
      weeklyRest: {
        start: formatInstantInput(tapped.entries[0].start, 'UTC'),
        end: { date: '2027-01-04', time: firstStart },
      },
      '2027-01-04': { restEnd: firstStart, drive: '9.40', work: '1', avail: '050' },
      '2027-01-05': { ...ordinaryDay, hadReducedRest: true },
      '2027-01-06': ordinaryDay,
      '2027-01-07': {
        restEnd: laterStart,
        drive: '5',
        work: '030',
        breaks: '045',
        driveSinceBreak: '1',
      },
    };

    const { records } = submitForm(form, { ...buildEditContext(''), now: tapped.now });

    expect(summarizeLimits(records)).toEqual(summarizeLimits(tapped));
  },
);

test('a shift before days off saves the rest until the next shift', () => {
  const { records } = submitForm({
    '2027-01-05': { drive: '8', shiftEnd: '1600' },
    '2027-01-07': { drive: '2' },
  });

  expect(records.entries).toMatchObject([
    {
      mode: REST,
      source: 'SUMMARY',
      start: Date.parse('2027-01-05T16:00Z'),
      end: Date.parse('2027-01-07T06:00Z'),
    },
  ]);
});

test('a finished last shift saves an open rest, from the next date after a night shift', () => {
  const { records } = submitForm({ '2027-01-06': { restEnd: '19', drive: '8', shiftEnd: '5' } });

  expect(records.entries).toMatchObject([{ start: Date.parse('2027-01-07T05:00Z'), end: null }]);
});

test('saving a reopened form changes no hours', () => {
  const form = {
    weeklyRest: WEEKEND,
    '2027-01-04': { drive: '8', shiftEnd: '16' },
    '2027-01-05': { isLeave: true },
    '2027-01-07': { drive: '3', breaks: '045', driveSinceBreak: '0' },
  };
  const omitIds = ({ entries, summaries }) =>
    [...entries, ...summaries].map(({ id, ...fields }) => fields);
  const { records } = submitForm(form);

  expect(omitIds(submitForm({}, records).records)).toEqual(omitIds(records));
});

test.each([
  [{ '2027-01-06': { drive: '4.5' } }, '2027-01-06', 'is unclear'],
  [
    { '2027-01-05': { drive: '15', work: '10' } },
    '2027-01-05',
    '25:00 from 06:00 is more than fits in a day',
  ],
  [{ '2027-01-07': { drive: '7' } }, '2027-01-07', 'more than fits before now'],
  [
    { '2027-01-06': { restEnd: '23', drive: '8' }, '2027-01-07': { drive: '1' } },
    '2027-01-06',
    'before the next shift',
  ],
  [
    { weeklyRest: WEEKEND, '2027-01-03': { drive: '2' } },
    '2027-01-03',
    'clashes with the weekly rest',
  ],
  [{ '2027-01-05': { drive: '8' } }, '2027-01-05', 'Type the time this shift ended'],
  [{ '2027-01-05': { drive: '8', shiftEnd: '13' } }, '2027-01-05', 'cannot end before 14:00'],
  [
    { '2027-01-07': { drive: '2', driveSinceBreak: '3' } },
    '2027-01-07',
    'more than the day’s driving',
  ],
  [
    { weeklyRest: { ...WEEKEND, end: { date: '2027-01-03', time: '1359' } } },
    null,
    '23:59 is too short',
  ],
])('rejects %j, naming the day and the cause', (form, date, expected) => {
  expect(submitForm(form).error).toMatchObject({
    date,
    message: expect.stringContaining(expected),
  });
});

test('rejects hours that clash with a tapped entry', () => {
  const context = buildEditContext('D1:00', { start: '2027-01-07T09:00Z' });

  expect(submitForm({ '2027-01-07': { drive: '4' } }, context).error.message).toBe(
    '4:00 from 06:00 clashes with 09:00–now driving in your log.',
  );
});

test('a draft keeps its typed days after the date has changed', () => {
  const context = buildEditContext('', { start: THURSDAY_NOON });
  const draft = {
    initialValues: createFormValues(context),
    values: fillForm(context, { '2027-01-06': { drive: '8' } }),
  };

  const { days } = restoreDraft(createFormValues({ ...context, now: context.now + DAY_MS }), draft);

  expect(days.slice(0, 3).map(({ drive }) => drive)).toEqual(['', '', '8']);
});

test('rejects a full break that the breaks so far cannot hold', () => {
  const { error } = submitForm({
    '2027-01-07': { drive: '4', breaks: '015', driveSinceBreak: '1' },
  });

  expect(error.message).toContain('A full break is 45 min');
});

test('a later weekly rest keeps the earlier one and its debt', () => {
  const { records } = submitForm({ weeklyRest: WEEKEND });
  const laterRest = { start: { date: '2027-01-07', time: '09:00' }, isOpen: true };

  expect(listDebts(submitForm({ weeklyRest: laterRest }, records).records)).toEqual([
    '5:00 by 2027-01-25T00:00Z',
  ]);
});

test('a corrected weekly rest replaces the saved one', () => {
  const { records } = submitForm({ weeklyRest: WEEKEND });
  const correction = { start: { date: '2027-01-02', time: '09:00' } };

  expect(formatActivities(submitForm({ weeklyRest: correction }, records).records.entries)).toBe(
    'R45:00',
  );
});

test('a weekly rest that a tap cut short stays in the log', () => {
  const { records } = submitForm({
    weeklyRest: { start: { date: '2027-01-06', time: '14:00' }, isOpen: true },
  });
  const tapped = applyChange(records, changeMode(records, DRIVE).change);

  expect(submitForm({}, tapped).records.entries).toEqual(tapped.entries);
});
