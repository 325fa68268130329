// Positions on a day strip as fractions of its width and height, shared by the Log and the PDF.
import { AVAIL, DRIVE, REST, WORK } from '../../constants/modes';
import { HOUR_MS } from '../../constants/time';
import { getDurationMs, sliceOverlapping } from '../../utils/duration';
import { getMinuteOfDay } from '../../utils/timeZone';
import { GAP, SUMMARY } from '../timeline/segment';

const HEIGHT_FRACTIONS = {
  [DRIVE]: 1,
  [WORK]: 0.7,
  [AVAIL]: 0.46,
  [REST]: 0.22,
  [SUMMARY]: 1,
  [GAP]: 0.22,
};

export function getStripFraction(instant, interval) {
  return Math.min(1, Math.max(0, (instant - interval.start) / getDurationMs(interval)));
}

export function listStripBars(items, interval) {
  return sliceOverlapping(items, interval).map((item) => {
    const left = getStripFraction(item.start, interval);
    const width = getStripFraction(item.end, interval) - left;
    return { mode: item.mode, start: item.start, left, width, height: HEIGHT_FRACTIONS[item.mode] };
  });
}

/** Lists each wall-clock hour of a day, so a 23 h day skips one and a 25 h day repeats one. */
export function listHourMarks(day, timeZone) {
  const marks = [];
  for (let instant = day.start; instant < day.end; instant += HOUR_MS) {
    const hour = Math.floor(getMinuteOfDay(instant, timeZone) / 60);
    marks.push({ hour, fraction: getStripFraction(instant, day) });
  }
  return [...marks, { hour: 24, fraction: 1 }].map((mark) => ({
    ...mark,
    label: String(mark.hour).padStart(2, '0'),
  }));
}
