import { buildLeaveDays } from '../../dev/testing/buildRuleInput';
import { createState, fillFields, scrollToText, selectOption, waitForText } from './createState';

async function pickOwnBackup(app) {
  const { text } = await app.shareFile('Share backup file');
  await app.advanceClock('3:00');
  await app.pickBackup(text);
  await app.getButton('Restore').waitFor();
}

/** Drops the messages to SQLite's worker, so that the next query stays pending. */
function suspendDatabase(app) {
  return app.page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
}

const LEAVE_SAMPLE = { log: 'R48:00', leave: buildLeaveDays('2026-12-29', '2027-01-01') };

export const SETUP_STATES = {
  'setup-welcome': createState(null),
  'setup-rules': createState(null, 'I understand'),
  'setup-week': createState(null, 'I understand', 'Continue'),
  'setup-zone': createState(null, 'I understand', 'Continue', /^Home time zone/),
  'setup-zone-empty': createState(
    null,
    'I understand',
    'Continue',
    /^Home time zone/,
    fillFields({ 'Search for a city': 'Leeds' }),
  ),
  'setup-permissions': createState(
    null,
    'I understand',
    'Continue',
    'Continue',
    'Allow notifications',
  ),
  'setup-start': createState(null, 'I understand', 'Continue', 'Continue', 'Skip for now'),
  'failure-launch': createState(
    'Mid-shift',
    (app) => app.callControl('runSql', 'PRAGMA user_version = 99'),
    (app) => app.page.reload(),
    waitForText('could not be opened'),
  ),
  'failure-write': createState(
    'Mid-shift',
    (app) => app.callControl('runSql', 'PRAGMA query_only = ON'),
    selectOption('Other work'),
    waitForText('Not saved'),
  ),
  'failure-export': createState(
    'Mid-shift',
    'Export',
    waitForText('17 Dec'),
    (app) => app.callControl('runSql', 'DROP TABLE entries'),
    'Share CSV',
    waitForText('could not be made'),
  ),
  'failure-log': createState(
    'Mid-shift',
    (app) => app.callControl('runSql', 'DROP TABLE entries'),
    'Log',
    waitForText('could not be read'),
  ),
  'export-default': createState({ dayCount: 60 }, 'Export', waitForText('17 Dec')),
  'export-empty': createState({ log: '' }, 'Export', selectOption('Dates')),
  'restore-confirm': createState('Mid-shift', 'Export', pickOwnBackup),
  'restore-finish': createState('Mid-shift', 'Export', pickOwnBackup, 'Restore'),
  'restore-done': createState(
    'Mid-shift',
    'Export',
    pickOwnBackup,
    'Restore',
    'Save and restore',
    waitForText('Backup restored'),
  ),
  'restore-unreadable': createState(
    'Mid-shift',
    'Export',
    (app) => app.pickBackup('{'),
    waitForText('unreadable'),
  ),
  'export-busy': createState(
    'Mid-shift',
    'Export',
    waitForText('17 Dec'),
    suspendDatabase,
    'Share CSV',
  ),
  'restore-progress': createState(
    'Mid-shift',
    'Export',
    pickOwnBackup,
    'Restore',
    suspendDatabase,
    'Save and restore',
    waitForText('Keep the app open'),
  ),
  'settings-top': createState(
    'Mid-shift',
    (app) => app.callControl('setSwitches', { exactAlarms: false }),
    'Settings',
  ),
  'settings-bottom': createState('Mid-shift', 'Settings', scrollToText('Version')),
  'settings-rule-set': createState('Mid-shift', 'Settings', /^Rule set/),
  'settings-leads': createState('Mid-shift', 'Settings', /^Warn me/),
  'settings-week-start': createState('Mid-shift', 'Settings', /^Week starts/),
  'settings-period': createState('Mid-shift', 'Settings', /^Reference period/),
  'settings-privacy': createState('Mid-shift', 'Settings', 'Privacy'),
  'leave-empty': createState('Mid-shift', 'Settings', /^Leave days/),
  'leave-list': createState(LEAVE_SAMPLE, 'Settings', /^Leave days/),
  'leave-add': createState('Mid-shift', 'Settings', /^Leave days/, 'Add leave', (app) =>
    app.pickDate('Last day', '2027-01-20'),
  ),
  'help-rules': createState('Mid-shift', 'Settings', 'Help and rules', 'Daily rest'),
  'help-limits': createState(
    'Mid-shift',
    'Settings',
    'Help and rules',
    scrollToText('GB exemptions'),
  ),
};
