import { MINUTE_MS } from '../constants/time';
import { findPartitionIndex } from './array';

/** Converts milliseconds to minutes, rounding up. It never returns negative zero. */
export function ceilToMinutes(durationMs) {
  return Math.ceil(durationMs / MINUTE_MS) + 0;
}

/** Converts milliseconds to completed minutes. */
export function floorToMinutes(durationMs) {
  return Math.floor(durationMs / MINUTE_MS);
}

export function getDurationMs({ start, end }) {
  return end - start;
}

/** Returns the length of the intersection of two `{ start, end }` intervals. */
export function getOverlapMs(first, second) {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

/** Returns the items of sorted, disjoint `intervals` that overlap `{ start, end }`. */
export function sliceOverlapping(intervals, { start, end }) {
  return intervals.slice(
    findPartitionIndex(intervals, (interval) => interval.end > start),
    findPartitionIndex(intervals, (interval) => interval.start >= end),
  );
}
