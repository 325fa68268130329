import { WORK } from '../../constants/modes';
import { HOUR_MS } from '../../constants/time';
import { buildSummary } from '../../dev/testing/buildRuleInput';
import { createState, waitForText } from './createState';

const HOLIDAY = { log: 'R48:00 W1:00 D4:00 R235:00 W0:10' };

export const DASHBOARD_STATES = {
  'dashboard-empty': createState({ log: '' }),
  'dashboard-driving': createState('Mid-shift'),
  'dashboard-break': createState('On a break'),
  'dashboard-over': createState('Over a limit', (app) =>
    app.callControl('setSwitches', { notifications: false }),
  ),
  'dashboard-daily-rest': createState('Daily rest'),
  'dashboard-rested': createState('Daily rest', (app) => app.advanceClock('60:00')),
  'dashboard-compensation': createState('Compensation owed'),
  'dashboard-van-undo': createState(
    { log: '', profile: { vanMode: true, timeZone: 'Europe/Warsaw' } },
    (app) => app.tapMode(WORK),
  ),
  'dashboard-gb': createState('GB domestic'),
  'dashboard-gb-rest': createState('GB domestic', (app) => app.recordActivities('R2:00')),
  'dashboard-night': createState({
    start: '2027-01-12T19:00Z',
    log: 'W0:30 D4:00 R0:45 D4:10',
    profile: { weekStartDay: 7 },
  }),
  'dashboard-gap': createState({ log: 'R48:00 W0:20 D3:00 G0:50 A1:00' }, (app) =>
    app.callControl('setSwitches', { exactAlarms: false }),
  ),
  'dashboard-forgotten-tap': createState('Forgotten tap'),
  'dashboard-summary-shift': createState({
    start: '2027-01-05T05:00Z',
    log: 'D0:10',
    summaries: [buildSummary('2027-01-04', { driveMin: 240 })],
  }),
  'dashboard-leave-prompt': createState(HOLIDAY),
  'dashboard-clock-behind': createState('Mid-shift', (app) =>
    app.callControl('advanceClock', -5 * HOUR_MS),
  ),
  'dialog-finish': createState('Forgotten tap', 'Answer'),
  'dialog-leave': createState(HOLIDAY, 'Mark leave'),
  'dialog-started-earlier': createState('Mid-shift', 'Started earlier?'),
  'explanation-continuous': createState(
    'Mid-shift',
    /^Continuous driving/,
    waitForText('What counted'),
  ),
  'explanation-daily-rest': createState('Daily rest', /^Daily rest/, waitForText('What counted')),
  'explanation-weekly-rest': createState('Mid-shift', /^Weekly rest/, waitForText('What counted')),
  'explanation-fortnight': createState('Mid-shift', /^Fortnight driving/, /^Tue 5 Jan/),
  'explanation-average': createState('Mid-shift', /^48-hour average/),
  'explanation-break-as-weekly-rest': createState(
    { log: 'R45:00 5x(W5:00 R19:00) W5:00 R14:00 D1:00' },
    /^Continuous driving/,
    waitForText('What counted'),
  ),
  'explanation-work-break': createState('Mid-shift', /^Work.* break/, waitForText('What counted')),
  'explanation-extensions': createState('Mid-shift', /^10h days left/),
  'explanation-van-mode': createState({ log: 'D1:00', profile: { vanMode: true } }, 'Van mode'),
  'explanation-reductions': createState('Mid-shift', /^9h rests left/),
  'explanation-compensation': createState('Mid-shift', /^Owe/),
  'explanation-infringement': createState(
    'Mid-shift',
    'Log',
    'Break 0:10 late',
    waitForText('Leading up to it'),
  ),
};
