// The rules in drivers' words, by limit key or dashboard chip.

const REGULATION = 'Regulation 561/2006';
const WORKING_TIME = 'Road Transport (Working Time) Regulations 2005';
const DOMESTIC = 'Transport Act 1968, section 96, and the 1986 Modifications Order';

const EUROPEAN_RULES = {
  continuousDriving: {
    title: 'Continuous driving',
    paragraphs: [
      'After 4½ hours of driving, take a 45-minute break. You can split it into at least 15 minutes, then at least 30, in that order.',
      'Availability is not a break, even if your tachograph display resets.',
    ],
    source: `${REGULATION}, Article 7`,
  },
  dailyDriving: {
    title: 'Daily driving',
    paragraphs: [
      'Drive up to 9 hours between two daily rests. Twice a week you can drive up to 10.',
      'Only a rest of 9 hours or more starts a new day. Midnight does not, and nor does the 3-hour part of a split rest.',
    ],
    source: `${REGULATION}, Article 6(1)`,
  },
  extensions: {
    title: '10-hour days',
    paragraphs: [
      'Twice a week you can extend your daily driving from 9 hours to 10. One minute over 9 hours uses a whole extension.',
      'Inspectors differ on which week a shift across Sunday midnight belongs to, so that shift gets 10 hours only if both weeks allow it.',
    ],
    source: `${REGULATION}, Article 6(1)`,
  },
  dailyRest: {
    title: 'Daily rest',
    paragraphs: [
      'Finish an 11-hour rest within 24 hours of starting your shift, so start it within 13 hours.',
      'Three times between weekly rests you can cut it to 9 hours, which allows a 15-hour shift. An unbroken 3 hours during the shift, then 9 hours, counts as a full rest.',
    ],
    source: `${REGULATION}, Article 8(2)`,
  },
  reductions: {
    title: '9-hour rests',
    paragraphs: [
      'You can take three reduced daily rests, of at least 9 hours, between two weekly rests.',
      'Only the rest inside the 24 hours from the start of your shift counts. A shift of over 13 hours uses a reduction however long you then rest, even before a weekly rest.',
    ],
    source: `${REGULATION}, Articles 8(2) and 8(4)`,
  },
  weeklyRest: {
    title: 'Weekly rest',
    paragraphs: [
      'Start a weekly rest within six 24-hour periods (144 hours) of the end of your last one.',
      'A regular weekly rest is 45 hours. Every other week you can reduce it to no less than 24 hours, and pay the difference back.',
    ],
    source: `${REGULATION}, Article 8(6)`,
  },
  weeklyRestPattern: {
    title: 'Weekly rest pattern',
    paragraphs: [
      'Each week needs a weekly rest of its own, and a regular 45-hour one if the week before had none.',
      'A rest across Sunday midnight counts for one week or the other, not both, unless it is long enough to give 45 hours to each.',
    ],
    source: `${REGULATION}, Articles 8(6) and 8(9)`,
  },
  compensation: {
    title: 'Compensation',
    paragraphs: [
      'A weekly rest of under 45 hours leaves you owing the difference. Pay it back by the end of the third week after it.',
      'It must be in one block, added to another rest of at least 9 hours. Instalments do not count.',
    ],
    source: `${REGULATION}, Articles 8(6b) and 8(7)`,
  },
  weeklyDriving: {
    title: 'Weekly driving',
    paragraphs: [
      'Drive up to 56 hours in a week, from Monday 00:00 to Sunday 24:00. A weekly rest does not reset the total.',
    ],
    source: `${REGULATION}, Article 6(2)`,
  },
  fortnightDriving: {
    title: 'Fortnight driving',
    paragraphs: [
      'Drive up to 90 hours in any two weeks in a row. After a 56-hour week, you have 34 hours for the next.',
    ],
    source: `${REGULATION}, Article 6(3)`,
  },
  vanMode: {
    title: 'Van mode',
    paragraphs: [
      'Vans of 2.5 to 3.5 tonnes, with any trailer, follow the same limits as lorries on international work for hire or reward.',
    ],
    source: `${REGULATION}, Article 2(1)(aa)`,
  },
};

const WORKING_TIME_RULES = {
  workBreak: {
    title: 'Working-time break',
    paragraphs: [
      'Working time is driving plus other work. Never work more than 6 hours without a break.',
      'A shift with over 6 hours of work needs 30 minutes of breaks, and one with over 9 hours needs 45. Each break must be at least 15 minutes and have work before and after it.',
    ],
    source: `${WORKING_TIME}, regulation 7`,
  },
  nightWork: {
    title: 'Night work',
    paragraphs: [
      'If you do any work between 00:00 and 04:00, the whole shift is limited to 10 hours of working time.',
      'A workforce or collective agreement can lift this limit. If you have one, turn it on in Settings.',
    ],
    source: `${WORKING_TIME}, regulation 9`,
  },
  weeklyWork: {
    title: 'Weekly working time',
    paragraphs: [
      'Driving and other work can total up to 60 hours in a week. Availability and breaks do not count.',
    ],
    source: `${WORKING_TIME}, regulation 4(1)`,
  },
  averageWork: {
    title: '48-hour average',
    paragraphs: [
      'Your working time must average no more than 48 hours a week over the reference period.',
      'A leave day counts as 8 hours unless you change it, and a whole week of leave is left out.',
      'Weeks before your first record are left out too. Each earlier Monday to Friday of your first week counts as 9:36.',
    ],
    source: `${WORKING_TIME}, regulation 4(2)`,
  },
};

const DOMESTIC_DAY =
  'A day is the 24 hours from when you start duty. No rest starts a new one early.';

export const DOMESTIC_RULES = {
  dailyDriving: {
    title: 'Daily driving',
    paragraphs: ['Drive up to 10 hours in a day.', DOMESTIC_DAY],
    source: DOMESTIC,
  },
  dailyDuty: {
    title: 'Daily duty',
    paragraphs: [
      'On a day when you drive, driving and other work can total up to 11 hours.',
      DOMESTIC_DAY,
      'Availability is not counted, so log waiting on your employer’s time as other work.',
    ],
    source: DOMESTIC,
  },
};

export const GENERAL_RULES = {
  ...EUROPEAN_RULES,
  ...WORKING_TIME_RULES,
  workBreakTotal: WORKING_TIME_RULES.workBreak,
};

export const RULE_GROUPS = [
  { title: 'EU and AETR rules', rules: EUROPEAN_RULES },
  { title: 'Working time', rules: WORKING_TIME_RULES },
  { title: 'GB domestic rules', rules: DOMESTIC_RULES },
];
