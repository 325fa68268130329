import { REDUCED_DAILY_REST_MS } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { getDurationMs } from '../../utils/duration';
import {
  appendSegment,
  createSegment,
  createSummarySegment,
  GAP,
  isActivity,
  UNTIMED,
} from './segment';

/** Returns 24 h after the start of the last shift if a day summary began it, otherwise null. */
function findSummaryShiftLimit(segments) {
  const boundary = segments.findLast((segment) => segment.isShiftEnd || segment.summary);
  return boundary?.summary ? boundary.start + DAY_MS : null;
}

function appendShiftEnd(segments, mode, start, end) {
  segments.push({ ...createSegment(mode, start, end, segments.at(-1)), isShiftEnd: true });
}

/** Covers the unrecorded time from the last segment to `end`, where a record or `now` follows. */
function appendUnrecordedTime(segments, end, { isBeforeSummary }) {
  const { end: start, summary: previousSummary } = segments.at(-1);
  const shiftLimit = findSummaryShiftLimit(segments);
  const hasReachedShiftLimit = shiftLimit !== null && start <= shiftLimit && shiftLimit <= end;

  // A summary accounts for the time around it, but not for whole days that have no record.
  if (previousSummary && end - shiftLimit >= DAY_MS) {
    const gapStart = Math.max(start, shiftLimit);
    appendShiftEnd(segments, UNTIMED, start, gapStart);
    appendSegment(segments, GAP, gapStart, end);
    return;
  }

  const mode = previousSummary || (isBeforeSummary && end - start < DAY_MS) ? UNTIMED : GAP;
  if (isBeforeSummary || hasReachedShiftLimit) appendShiftEnd(segments, mode, start, end);
  else appendSegment(segments, mode, start, end);
}

/** Appends a day summary, which always begins a shift and cannot end after `latestEnd`. */
function appendSummary(segments, span, latestEnd) {
  const previousEnd = segments.at(-1)?.end ?? span.start;
  const start = Math.min(Math.max(span.start, previousEnd), latestEnd);
  const end = Math.min(Math.max(span.end, start), latestEnd);

  if (start > previousEnd) appendUnrecordedTime(segments, start, { isBeforeSummary: true });
  if (!segments.at(-1)?.isShiftEnd) appendShiftEnd(segments, UNTIMED, start, start);
  segments.push(createSummarySegment(span.summary, start, end, segments.at(-1)));
}

/**
 * Activity over 24 h after a summary's start belongs to a new shift. That shift starts with the
 * first entry after the summary, provided that the time before that entry can hold a daily rest.
 */
function endExpiredSummaryShift(segment, index, segments) {
  const untimed = segments[index + 1];
  if (
    !segment.summary ||
    untimed.mode !== UNTIMED ||
    getDurationMs(untimed) < REDUCED_DAILY_REST_MS
  ) {
    return;
  }

  const boundary = segments
    .slice(index + 1)
    .find((later) => later.isShiftEnd || (isActivity(later) && later.end > segment.start + DAY_MS));
  if (boundary && !boundary.isShiftEnd) untimed.isShiftEnd = true;
}

/**
 * Merges sorted entries and summary spans, none of which starts after `now`, into segments. The
 * last segment ends at `now` and is in progress. It is unrecorded time when no entry is open.
 */
export function buildSegments(entries, summarySpans, now) {
  const segments = [];
  let spanIndex = 0;
  let isEntryOpen = false;

  entries.forEach(({ mode, start, end }) => {
    isEntryOpen = (end ?? Infinity) > now;
    while (
      spanIndex < summarySpans.length &&
      (isEntryOpen || summarySpans[spanIndex].start <= start)
    ) {
      appendSummary(segments, summarySpans[spanIndex], start);
      spanIndex += 1;
    }
    if (segments.length > 0 && segments[segments.length - 1].end < start) {
      appendUnrecordedTime(segments, start, { isBeforeSummary: false });
    }
    appendSegment(segments, mode, start, isEntryOpen ? now : end);
  });

  summarySpans.slice(spanIndex).forEach((span) => appendSummary(segments, span, now));
  if (segments.length > 0 && !isEntryOpen) {
    appendUnrecordedTime(segments, now, { isBeforeSummary: false });
  }
  if (summarySpans.length > 0) segments.forEach(endExpiredSummaryShift);
  return segments;
}
