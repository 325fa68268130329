import { buildLeaveDays, buildSummary } from '../../dev/testing/buildRuleInput';
import { createState, fillFields, selectOption, waitForText } from './createState';

const MIXED_LOG = {
  start: '2027-10-30T19:00Z',
  log: 'W0:30 D4:00 G0:40 R0:45 D3:00 R5:00',
  summaries: [buildSummary('2027-10-29', { driveMin: 480, workMin: 70 })],
  leave: buildLeaveDays('2027-10-28'),
};

const EDITOR_STEPS = ['Log', /^Break, 09:05/];
const PLAN_RESULT = waitForText('Home');

async function dragEdge(app) {
  const touch = await app.touchStrip('2027-01-13', '9:50');
  await app.getElement('drag-time').waitFor();
  await touch.moveFinger(36, 0);
}

async function fillSheet(app) {
  await app.pickDate('Weekly rest start date', '2027-01-09');
  await app.fillFields({ 'Weekly rest start time': '1800', 'Weekly rest end time': '6' });
  await app.fillSheetDay('Mon 11 Jan', { Driving: '935', 'Other work': '130' });
  await app.fillSheetDay('Today', { 'Rest ended': '530', Driving: '420', 'Other work': '1:30' });
}

const EMPTY_WEDNESDAY = { log: '', start: '2027-01-13T13:55Z' };

export const LOG_STATES = {
  'log-empty': createState({ log: '' }, 'Log'),
  'log-today': createState('Mid-shift', 'Log', waitForText('This week')),
  'log-drag': createState('Mid-shift', 'Log', dragEdge),
  'log-mixed': createState(MIXED_LOG, 'Log', waitForText('This week')),
  'log-summary': createState(MIXED_LOG, 'Log', /^Today/, /^Fri 29 Oct/),
  'log-gb': createState('GB domestic', 'Log', /^Today/),
  'editor-entry': createState('Mid-shift', ...EDITOR_STEPS),
  'editor-overlap': createState(
    'Mid-shift',
    ...EDITOR_STEPS,
    fillFields({ 'Start time': '0855' }),
    'Save',
    waitForText('Overlaps'),
  ),
  'editor-split': createState('Mid-shift', ...EDITOR_STEPS, 'Split'),
  'editor-discard': createState('Mid-shift', ...EDITOR_STEPS, 'Start time, plus 5 minutes', 'Back'),
  'sheet-empty': createState(EMPTY_WEDNESDAY, 'Log', 'Week so far'),
  'sheet-filled': createState(EMPTY_WEDNESDAY, 'Log', 'Week so far', fillSheet),
  'sheet-error': createState(EMPTY_WEDNESDAY, 'Log', 'Week so far', fillSheet, 'Save week'),
  'plan-empty': createState('Mid-shift', 'Plan'),
  'plan-home': createState(
    'Mid-shift',
    'Plan',
    fillFields({ 'Driving needed': '2:30' }),
    PLAN_RESULT,
  ),
  'plan-runs-out': createState(
    'Mid-shift',
    'Plan',
    fillFields({ 'Driving needed': '5:20' }),
    selectOption('Leave now'),
    PLAN_RESULT,
  ),
  'plan-later': createState(
    'Daily rest',
    'Plan',
    fillFields({ 'Driving needed': '11:00' }),
    selectOption('Leave later'),
  ),
  'plan-early-rest': createState(
    { log: '' },
    'Plan',
    fillFields({ 'Driving needed': '11:00' }),
    (app) => app.toggleSwitch('Get home 0:45 sooner'),
  ),
  'plan-over': createState(
    'Over a limit',
    'Plan',
    fillFields({ 'Driving needed': '1:00' }),
    PLAN_RESULT,
  ),
  'plan-invalid': createState('Mid-shift', 'Plan', fillFields({ 'Driving needed': '4.5' })),
};
