export const DRIVE = 'DRIVE';
export const WORK = 'WORK';
export const AVAIL = 'AVAIL';
export const REST = 'REST';

export const MODES = [DRIVE, WORK, AVAIL, REST];

export const MODE_LABELS = {
  [DRIVE]: 'Driving',
  [WORK]: 'Other work',
  [AVAIL]: 'Availability',
  [REST]: 'Break / Rest',
};

export const ENTRY_SOURCES = { TAP: 'TAP', EDIT: 'EDIT', SUMMARY: 'SUMMARY' };
