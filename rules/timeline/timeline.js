// The timeline is the normalised form of the log that every rule reads.
import { REGULAR_WEEKLY_REST_MS } from '../../constants/limits';
import { MODES, REST } from '../../constants/modes';
import { findPartitionIndex } from '../../utils/array';
import { getDurationMs } from '../../utils/duration';
import { getLocalDate } from '../../utils/timeZone';
import { listLeaveDays } from '../workingTime/leaveDays';
import { buildSegments } from './buildSegments';
import { listSummarySpans } from './daySummary';
import { getHistoryStart, getShiftHistoryBounds } from './historyStart';
import { appendSegment } from './segment';
import { findFirstShiftIndex, groupShifts } from './shifts';

/** Returns the entries between `from` and `now`, without clipping the segment that spans `from`. */
export function sliceEntries(entries, from, now) {
  let index = findPartitionIndex(entries, (entry) => (entry.end ?? Infinity) > from);
  while (
    index > 0 &&
    entries[index - 1].mode === entries[index]?.mode &&
    entries[index - 1].end === entries[index].start
  ) {
    index -= 1;
  }
  const endIndex = findPartitionIndex(entries, (entry) => entry.start > now);
  return entries.slice(index, endIndex);
}

/** Returns the start of the earliest entry or day summary, or null if there is none. */
export function findFirstRecordAt({ profile, entries, summaries = [] }) {
  const [firstSpan] = listSummarySpans(summaries, profile.timeZone);
  const start = Math.min(entries[0]?.start ?? Infinity, firstSpan?.start ?? Infinity);
  return start === Infinity ? null : start;
}

function readRecords(input, from) {
  const { profile, entries, summaries = [], leave = [], now } = input;
  const spans = listSummarySpans(summaries, profile.timeZone).filter(
    (span) => span.end > from && span.start <= now,
  );
  const fromDate = getLocalDate(from, profile.timeZone);
  return {
    profile,
    firstRecordAt: input.firstRecordAt ?? findFirstRecordAt(input),
    leaveDays: listLeaveDays({ summaries, leave: leave.filter(({ date }) => date >= fromDate) }),
    segments: buildSegments(sliceEntries(entries, from, now), spans, now),
  };
}

function createTimeline(records, shifts, now) {
  const lastSegment = records.segments.at(-1);
  const openRest = lastSegment?.mode === REST ? lastSegment : null;
  return {
    ...records,
    now,
    shifts,
    currentShift: shifts.at(-1),
    currentMode: MODES.includes(lastSegment?.mode) ? lastSegment.mode : null,
    openRest,
    // The start of the rest that results from resting from `now` on.
    restStart: openRest?.start ?? now,
  };
}

function createTimelineFromIndex(records, historyIndex, now) {
  const { segments } = records;
  const shifts = groupShifts(segments, findFirstShiftIndex(segments, historyIndex), now);
  return createTimeline({ ...records, historyIndex }, shifts, now);
}

/** Finds the last regular weekly rest within the history bounds, or else the earliest bound. */
function findHistoryIndex({ profile, segments }, now) {
  const { earliestStart, latestStart } = getShiftHistoryBounds(profile, now);
  const earliestIndex = findPartitionIndex(segments, (segment) => segment.end > earliestStart);
  const endIndex = findPartitionIndex(segments, (segment) => segment.start >= latestStart);
  const restOffset = segments
    .slice(earliestIndex, endIndex)
    .findLastIndex(
      (segment) => segment.mode === REST && getDurationMs(segment) >= REGULAR_WEEKLY_REST_MS,
    );
  return earliestIndex + Math.max(restOffset, 0);
}

/** Builds the timeline of the history that the countdowns need, whatever the log's length. */
export function buildRecentTimeline(input) {
  const records = readRecords(input, getHistoryStart(input.profile, input.now));
  return createTimelineFromIndex(records, findHistoryIndex(records, input.now), input.now);
}

/** Builds the timeline of every supplied record. */
export function buildFullTimeline(input) {
  const from = getHistoryStart(input.profile, findFirstRecordAt(input) ?? input.now);
  return createTimelineFromIndex(readRecords(input, from), 0, input.now);
}

/**
 * Returns the timeline that results from spending the time until `end` in `mode`. If `mode` is the
 * current mode, `end` may be any instant from the start of the current segment on.
 */
export function extendTimeline(timeline, mode, end) {
  const segments = timeline.segments.slice();
  appendSegment(segments, mode, timeline.now, end);
  const records = { ...timeline, segments };
  if (timeline.shifts.length < 2) {
    return createTimelineFromIndex(records, timeline.historyIndex, end);
  }

  // The last segment belongs to the current shift or ends the previous one.
  const changedShifts = groupShifts(segments, timeline.shifts.at(-2).startIndex, end);
  return createTimeline(records, timeline.shifts.slice(0, -2).concat(changedShifts), end);
}
