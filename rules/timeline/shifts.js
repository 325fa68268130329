import { SPLIT_REST_FIRST_PART_MS } from '../../constants/limits';
import { REST } from '../../constants/modes';
import { isActivity } from './segment';

/** Reports whether a segment is long enough to be the first part of a split daily rest. */
function isSplitPart(segment) {
  return segment.end - segment.start >= SPLIT_REST_FIRST_PART_MS && segment.mode === REST;
}

function createShift(segments, startIndex, endIndex, now) {
  const shiftSegments = segments.slice(startIndex, endIndex);
  const first = shiftSegments[0];
  const last = shiftSegments.at(-1);
  return {
    startIndex,
    start: segments[startIndex]?.start ?? now,
    segments: shiftSegments,
    splitParts: shiftSegments.filter(isSplitPart),
    rest: segments[endIndex] ?? null,
    driveMs: first ? last.totalDriveMs - first.totalDriveMs + first.driveMs : 0,
    workMs: first ? last.totalWorkMs - first.totalWorkMs + first.workMs : 0,
  };
}

/**
 * Groups the segments from `fromIndex` into shifts: the time between two rests of 9 h or more.
 *
 * `rest` is the segment that ends a shift. The last shift is the current one and has no `rest`.
 * A shift has no segments between two adjacent rests, or while such a rest is still open.
 */
export function groupShifts(segments, fromIndex, now) {
  const shifts = [];
  let startIndex = fromIndex;
  for (let index = fromIndex; index < segments.length; index += 1) {
    if (segments[index].isShiftEnd) {
      shifts.push(createShift(segments, startIndex, index, now));
      startIndex = index + 1;
    }
  }
  shifts.push(createShift(segments, startIndex, segments.length, now));
  return shifts;
}

/** Skips short rests and gaps from `fromIndex`: the driver is assumed rested before any activity. */
export function findFirstShiftIndex(segments, fromIndex) {
  let index = fromIndex;
  while (index < segments.length && !segments[index].isShiftEnd && !isActivity(segments[index])) {
    index += 1;
  }
  return index;
}

export function getShiftInterval(shift) {
  return { start: shift.start, end: shift.rest?.end ?? Infinity };
}
