import { ALERT_SOUNDS } from '../../constants/alerts';
import { buildRuleInput, getMondayInstant } from '../../dev/testing/buildRuleInput';
import { formatInstant } from '../../dev/testing/ruleQueries';
import { formatTime } from '../../utils/format';
import { evaluateRules } from '../evaluateRules';
import { planAlerts } from './planAlerts';

function planFromLog(log, { isActivityChange, zoneNote, ...options } = {}) {
  const input = buildRuleInput(log, options);
  return planAlerts({
    evaluation: evaluateRules(input),
    profile: input.profile,
    isActivityChange,
    zoneNote,
  });
}

/** Lists alerts as "10:15 Break due in 15 min". */
function listAlertLines(log, options) {
  return planFromLog(log, options).alerts.map(
    ({ fireAt, title }) => `${formatTime(fireAt, 'UTC')} ${title}`,
  );
}

function findAlert(log, title, options) {
  return planFromLog(log, options).alerts.find((alert) => alert.title === title);
}

describe('while active', () => {
  test('one tap schedules each lead time and the limit', () => {
    expect(listAlertLines('D0:00').slice(0, 3)).toEqual([
      '10:00 Break due in 30 min',
      '10:15 Break due in 15 min',
      '10:30 Break due now',
    ]);
  });

  test('the body says when to stop and what to take', () => {
    expect(findAlert('D1:00 R0:15 D0:00', 'Break due in 15 min').body).toBe(
      'Stop by 10:45 and take 30 min.',
    );
  });

  test('the body names the home zone when the phone is in another', () => {
    expect(findAlert('D0:00', 'Break due in 15 min', { zoneNote: 'London time' }).body).toBe(
      'Stop by 10:30 London time and take 45 min.',
    );
  });

  test('the shortest lead warns before an extension is used', () => {
    expect(listAlertLines('D0:00')).toContain('14:45 9 h of driving in 15 min');
  });

  test('the shortest lead warns before a reduction is used', () => {
    expect(listAlertLines('A0:00')).toContain('18:45 13 h shift in 15 min');
  });

  test('warnings within 10 minutes merge and name each limit', () => {
    expect(findAlert('W1:20 D0:00', 'Break due in 30 min').body).toContain(
      'Working-time break due in 40 min.',
    );
  });

  test('warnings 11 minutes apart stay separate', () => {
    expect(findAlert('W1:19 D0:00', 'Break due in 30 min').body).not.toContain('Working-time');
  });

  test('at most 60 alerts are planned', () => {
    const profile = { alertLeadMinutes: [120, 105, 90, 75, 60, 45, 30, 15] };

    expect(planFromLog('D0:00', { profile }).alerts).toHaveLength(60);
  });

  test('a reminder comes a day before the last chance to pay compensation', () => {
    const { alerts } = planFromLog('R40:00 W0:10', { start: '2027-01-09T14:00Z' });

    expect(formatInstant(alerts.at(-1).fireAt)).toBe('2027-01-30T10:00Z');
  });
});

describe('immediate alerts', () => {
  test.each([
    ['D4:20', '10:20 Break due in 10 min'],
    ['D4:40', '10:40 Break overdue'],
  ])('a change that lands at %s posts %s', (log, expected) => {
    expect(listAlertLines(log, { isActivityChange: true })[0]).toBe(expected);
  });

  test('an immediate alert does not absorb the alert at the limit', () => {
    expect(listAlertLines('D4:25', { isActivityChange: true })[1]).toBe('10:30 Break due now');
  });

  test('any other reschedule plans future alerts only', () => {
    expect(listAlertLines('D4:20')[0]).toBe('10:30 Break due now');
  });
});

describe('while resting', () => {
  test('a completed break uses the ordinary sound', () => {
    expect(findAlert('D4:30 R0:00', 'Break complete')).toMatchObject({
      fireAt: getMondayInstant('11:15'),
      sound: ALERT_SOUNDS.DEFAULT,
    });
  });

  test('there is no break notice when driving would still be unlawful', () => {
    expect(findAlert('2x(D4:30 R0:45) D1:00 R0:00', 'Break complete')).toBeUndefined();
  });

  test('every notice during a daily rest is silent', () => {
    const sounds = planFromLog('A14:50 R0:00', { isActivityChange: true }).alerts.map(
      ({ sound }) => sound,
    );

    expect(new Set(sounds)).toEqual(new Set([ALERT_SOUNDS.SILENT]));
  });

  test('a GB driver is told when the next day can start', () => {
    expect(listAlertLines('D10:00 R0:00', { profile: { ruleSet: 'GB' } })).toEqual([
      '06:00 You can drive again',
    ]);
  });
});

describe('a forgotten tap', () => {
  test.each([
    ['EU', '21:00 Still working?'],
    ['GB', '17:00 Still working?'],
  ])('under %s rules asks once, at %s', (ruleSet, expected) => {
    expect(
      listAlertLines('W0:00', { profile: { ruleSet } }).filter((line) => line.includes('Still')),
    ).toEqual([expected]);
  });

  test('is silent from 5 hours after the latest daily rest start', () => {
    const laterAlerts = planFromLog('D0:00').alerts.filter(
      ({ fireAt }) => fireAt > Date.parse('2027-01-05T02:00Z'),
    );

    expect(new Set(laterAlerts.map(({ sound }) => sound))).toEqual(new Set([ALERT_SOUNDS.SILENT]));
  });

  test('a later tap makes the next 5 hours audible again', () => {
    expect(findAlert('A22:00 D0:00', 'Break due now').sound).toBe(ALERT_SOUNDS.ALARM);
  });
});

describe('the ongoing notification', () => {
  test('shows the next limit as a clock time', () => {
    expect(planFromLog('D1:00').ongoing.text).toEqual({
      title: 'Break by 10:30',
      body: 'Continuous driving. Take 45 min.',
    });
  });

  test('is replaced at its deadline by the limit reached and the next one', () => {
    expect(planFromLog('D1:00').ongoing.deadline).toEqual({
      at: getMondayInstant('10:30'),
      text: {
        title: 'Continuous driving: limit reached at 10:30',
        body: 'Next: working-time break at 12:00.',
      },
      nextAt: getMondayInstant('12:00'),
    });
  });

  test('is set to clear 45 hours into a rest', () => {
    expect(formatInstant(planFromLog('D1:00 R0:10').ongoing.deadline.clearAt)).toBe(
      '2027-01-06T04:00Z',
    );
  });

  test('rounds the end of a rest up to the minute', () => {
    expect(planFromLog('D4:30:10 R0:00').ongoing.text.title).toBe('Drive again at 11:16');
  });

  test('is absent after a regular weekly rest', () => {
    expect(planFromLog('D1:00 R45:00').ongoing.text).toBeNull();
  });
});

describe('when the weekly rest falls due overnight', () => {
  const FIVE_DAYS = '5x(D4:00 R1:00 D3:00 R18:00)';

  test('the daily rest alarm asks for the weekly length', () => {
    expect(findAlert('5x(D4:00 R1:00 D3:00 R17:00) A1:00', 'Daily rest due in 15 min').body).toBe(
      'Stop by 02:00 and take 24 h.',
    );
  });

  test('no notice says that a daily rest is complete', () => {
    expect(listAlertLines(`${FIVE_DAYS} D4:00 R1:00 D3:00 R0:00`).join()).not.toMatch(
      /daily rest/i,
    );
  });
});

test('a GB tap just before the day ends also covers the limit of the next day', () => {
  expect(listAlertLines('D9:50 R13:40 D0:00', { profile: { ruleSet: 'GB' } })).toContain(
    '15:45 Daily driving limit in 15 min',
  );
});

test('a passed 48 h average does not displace a break in an immediate alert', () => {
  const options = { start: '2027-04-26T06:00Z', isActivityChange: true };

  expect(planFromLog('5x(W5:00 R0:45 W5:00 R13:15) D4:20', options).alerts[0].title).toBe(
    'Break due in 10 min',
  );
});

test('a working-time break that was due is complete after 30 minutes', () => {
  expect(findAlert('W5:00 D1:00 R0:00', 'Break complete')).toMatchObject({
    fireAt: getMondayInstant('12:30'),
    body: 'You have had 30 min. You can drive for 3 h.',
  });
});

test('no notice announces compensation that would be paid after its deadline', () => {
  const log = `A13:00 R42:00 3x(4x(A13:00 R11:00) A13:00 R45:00) A13:00 R11:00 A13:00 R0:00`;

  const { alerts } = planFromLog(log, { start: '2027-01-07T06:00Z' });

  expect(alerts.filter(({ limitKey }) => limitKey === 'compensationComplete')).toMatchObject([
    { body: expect.stringMatching(/^You have had 12 h\. It pays what you owe if it ends before/) },
  ]);
});
