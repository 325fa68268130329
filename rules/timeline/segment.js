// A segment is a maximal interval of one mode. Segments are contiguous and carry running totals.
import { MAX_SHIFT_MS, REDUCED_DAILY_REST_MS } from '../../constants/limits';
import { DRIVE, REST, WORK } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';

/** Time that no record covers. */
export const GAP = 'GAP';
/** The totals of a day summary. */
export const SUMMARY = 'SUMMARY';
/** Time before or after a day summary. It has no record but is not reported as a gap. */
export const UNTIMED = 'UNTIMED';

const ZERO_TOTALS = { totalDriveMs: 0, totalWorkMs: 0 };

/** `workMs` is working time: driving plus other work. */
export function createSegment(mode, start, end, previous = ZERO_TOTALS) {
  const durationMs = end - start;
  const driveMs = mode === DRIVE ? durationMs : 0;
  const workMs = mode === WORK ? durationMs : driveMs;
  return {
    mode,
    start,
    end,
    driveMs,
    workMs,
    totalDriveMs: previous.totalDriveMs + driveMs,
    totalWorkMs: previous.totalWorkMs + workMs,
    isShiftEnd: durationMs >= REDUCED_DAILY_REST_MS && (mode === REST || mode === GAP),
    summary: null,
  };
}

export function createSummarySegment(summary, start, end, previous = ZERO_TOTALS) {
  const driveMs = summary.driveMin * MINUTE_MS;
  const workMs = driveMs + summary.workMin * MINUTE_MS;
  return {
    ...createSegment(SUMMARY, start, end),
    driveMs,
    workMs,
    totalDriveMs: previous.totalDriveMs + driveMs,
    totalWorkMs: previous.totalWorkMs + workMs,
    summary,
  };
}

/** Appends an interval that starts where `segments` ends, merging it into a segment of its mode. */
export function appendSegment(segments, mode, start, end) {
  const previous = segments[segments.length - 1];
  if (previous?.mode === mode) {
    segments.pop();
    segments.push(createSegment(mode, previous.start, end, segments.at(-1)));
  } else {
    segments.push(createSegment(mode, start, end, previous));
  }
}

export function isUnrecorded({ mode }) {
  return mode === GAP || mode === UNTIMED;
}

export function isActivity(segment) {
  return segment.mode !== REST && !isUnrecorded(segment);
}

/** The hours of a summary can lie anywhere up to the next record of its shift. */
export function getLatestActivityEnd(segment, nextSegment) {
  const isOpenEnded = segment.summary && nextSegment?.mode === UNTIMED && !nextSegment.isShiftEnd;
  if (!isOpenEnded) return segment.end;
  return Math.max(segment.end, Math.min(nextSegment.end, segment.start + MAX_SHIFT_MS));
}
