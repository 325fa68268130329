// Sums driving or working time over any interval from the segments' running totals.
import { DRIVE, WORK } from '../../constants/modes';
import { findPartitionIndex } from '../../utils/array';

export const DRIVE_COUNTER = { modes: [DRIVE], amountKey: 'driveMs', totalKey: 'totalDriveMs' };
export const WORK_COUNTER = { modes: [DRIVE, WORK], amountKey: 'workMs', totalKey: 'totalWorkMs' };

/** A day summary has no inner times, so its whole amount counts at its end. */
function getRunningTotalMs({ segments }, { amountKey, totalKey }, instant) {
  const segment = segments[findPartitionIndex(segments, ({ start }) => start >= instant) - 1];
  if (!segment) return 0;
  if (instant >= segment.end || segment[amountKey] === 0) return segment[totalKey];
  return segment[totalKey] - (segment.summary ? segment[amountKey] : segment.end - instant);
}

export function sumCounterMs(timeline, counter, { start, end }) {
  return getRunningTotalMs(timeline, counter, end) - getRunningTotalMs(timeline, counter, start);
}

/** Returns the instant at which the amount counted from `start` passed `limitMs`, or null. */
export function findExceededAt(timeline, counter, start, limitMs) {
  const { segments } = timeline;
  const maxTotalMs = getRunningTotalMs(timeline, counter, start) + limitMs;
  const index = findPartitionIndex(segments, (segment) => segment[counter.totalKey] > maxTotalMs);
  const segment = segments[index];
  if (!segment) return null;
  if (segment.summary) return Math.max(segment.start, segment.end - 1);
  return segment.end - (segment[counter.totalKey] - maxTotalMs);
}

/** Measures `interval` against `limitMs`. `exceededAt` is null while the limit is kept. */
export function measureUsage(timeline, counter, interval, limitMs) {
  const usedMs = sumCounterMs(timeline, counter, interval);
  const exceededAt =
    usedMs > limitMs ? findExceededAt(timeline, counter, interval.start, limitMs) : null;
  return { start: interval.start, usedMs, limitMs, exceededAt };
}

export function isCounterRunning(timeline, counter) {
  return counter.modes.includes(timeline.currentMode);
}
