import { generateEntries } from './generateLog';
import { buildRuleInput } from './testing/buildRuleInput';

const SAMPLE_START = '2027-01-02T06:00Z';
const SAMPLE_NOW = '2027-01-13T13:55Z';

// Ends on Wednesday 13 January at 11:50, after a 36 h weekly rest and one extended day.
const EARLIER_HOURS = [
  'R48:00 5x(W0:20 D4:10 R0:50 W0:40 D3:20 W0:15 R14:25) W0:20 D3:40 R1:00 A6:30 W0:30 R36:00',
  'W0:30 D4:20 R0:45 D4:15 W0:40 R0:45 D1:00 W0:20 R10:55',
  'W0:30 D4:40 R0:45 A1:15 W1:00 D3:40 R12:40',
  'W0:20 D2:00 W0:45 R0:45 D1:45 R0:15',
].join(' ');

export const SAMPLE_LOGS = {
  'Fresh install': {},
  'Mid-shift': { log: `${EARLIER_HOURS} D2:05` },
  'On a break': { log: `${EARLIER_HOURS} D2:40 R0:12` },
  'Over a limit': { log: `${EARLIER_HOURS} D2:53` },
  'Daily rest': { log: `${EARLIER_HOURS} D2:40 R0:30 D3:35 W0:15 R2:10` },
  'Compensation owed': { log: 'R48:00 6x(W0:20 D4:00 R0:45 D3:00 R15:55) R14:05 W0:20' },
  'Forgotten tap': { log: `${EARLIER_HOURS} D19:00` },
  'GB domestic': {
    profile: { ruleSet: 'GB' },
    log: 'R48:00 2x(W0:30 8x(D0:40 W0:20) R15:30) W0:30 4x(D0:45 W0:15) R0:30 A0:40 D1:10',
  },
  'Ten years': { dayCount: 3653 },
};

/** Builds the records of `{ log, start, profile }`, of `{ dayCount }`, or of a fresh install. */
export function buildSample({ log, dayCount, entriesPerDay, start = SAMPLE_START, ...options }) {
  const input = buildRuleInput(log ?? '', {
    ...options,
    start,
    profile: { refPeriodStart: '2026-12-07', ...options.profile },
  });
  if (dayCount) {
    const now = Date.parse(SAMPLE_NOW);
    return { ...input, now, entries: generateEntries({ now, dayCount, entriesPerDay }) };
  }
  return log === undefined ? { ...input, profile: null, now: Date.now() } : input;
}
