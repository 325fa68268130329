/**
 * The user-facing names of each limit key: `label` titles its row, `subject` starts a sentence
 * about it, and `isStop` marks a break or rest that falls due rather than a maximum.
 */
export const LIMIT_LABELS = {
  continuousDriving: { label: 'Continuous driving', subject: 'Break', isStop: true },
  workBreak: { label: 'Working-time break', subject: 'Working-time break', isStop: true },
  workBreakTotal: { label: 'Working-time breaks', subject: 'Breaks', isStop: true },
  dailyDriving: { label: 'Daily driving', subject: 'Daily driving limit' },
  dailyDuty: { label: 'Daily duty', subject: 'Daily duty limit' },
  dailyRest: { label: 'Daily rest', subject: 'Daily rest', isStop: true },
  nightWork: { label: 'Night work', subject: 'Night work limit' },
  weeklyRest: { label: 'Weekly rest', subject: 'Weekly rest', isStop: true },
  weeklyRestPattern: { label: 'Weekly rest pattern', subject: 'Weekly rest', isStop: true },
  weeklyDriving: { label: 'Weekly driving', subject: 'Weekly driving limit' },
  fortnightDriving: { label: 'Fortnight driving', subject: 'Fortnight driving limit' },
  weeklyWork: { label: 'Weekly working time', subject: 'Weekly working time limit' },
  averageWork: { label: '48-hour average', subject: '48-hour average limit' },
  compensation: { label: 'Compensation', subject: 'Compensation', isStop: true },
};

export const REST_TYPE_LABELS = {
  shortBreak: 'Short stop',
  break: 'Break',
  breakFirstPart: 'Break, first part',
  breakSecondPart: 'Break, second part',
  splitRestFirstPart: 'Split rest, first part',
  splitDailyRest: 'Split daily rest',
  dailyRest: 'Daily rest',
  reducedDailyRest: 'Reduced daily rest',
  lateDailyRest: 'Daily rest, late',
  weeklyRest: 'Weekly rest',
  reducedWeeklyRest: 'Reduced weekly rest',
  compensation: 'Rest with compensation',
  rest: 'Rest',
};
