import { SPLIT_REST_FIRST_PART_MS } from '../../constants/limits';
import { MODE_LABELS, REST } from '../../constants/modes';
import { formatDate, formatTimeRange } from '../../utils/format';
import { listSummarySpans } from '../timeline/daySummary';

export function hasOverlap(first, second) {
  return first.start < (second.end ?? Infinity) && second.start < (first.end ?? Infinity);
}

/** Returns the mode of `entry` for use inside a sentence: "driving", "break" or "rest". */
export function getEntryNoun({ mode, start, end }, now) {
  if (mode !== REST) return MODE_LABELS[mode].toLowerCase();
  return (end ?? now) - start < SPLIT_REST_FIRST_PART_MS ? 'break' : 'rest';
}

/** Returns "14:00–14:45 driving". */
export function formatEntry({ profile, now }, entry) {
  return `${formatTimeRange(entry, profile.timeZone)} ${getEntryNoun(entry, now)}`;
}

function validateTimes({ start, end }, now) {
  if (start > now) return { field: 'start', message: 'The start cannot be in the future.' };
  if (end === null) return null;
  if (end <= start) return { field: 'end', message: 'The end must be after the start.' };
  if (end > now) return { field: 'end', message: 'The end cannot be in the future.' };
  return null;
}

function validateAgainstSummaries({ summaries, profile }, entry) {
  const span = listSummarySpans(summaries, profile.timeZone).find((other) =>
    hasOverlap(entry, other),
  );
  if (!span) return null;
  const times = formatTimeRange(span, profile.timeZone);
  return {
    field: span.start <= entry.start ? 'start' : 'end',
    message: `Overlaps the totals for ${formatDate(span.summary.date)} (${times}). Change them in Week so far.`,
  };
}

function validateAgainstEntries(context, entry) {
  const conflicts = context.entries.filter(
    (other) => other.id !== entry.id && hasOverlap(entry, other),
  );
  if (conflicts.length === 0) return null;

  if (entry.end === null && conflicts.at(-1).end === null) {
    return {
      field: 'end',
      message: `Only one entry can be running, and ${formatEntry(context, conflicts.at(-1))} already is.`,
      conflicts: conflicts.length === 1 ? conflicts : undefined,
    };
  }
  return {
    field: conflicts[0].start <= entry.start ? 'start' : 'end',
    message: `Overlaps ${formatEntry(context, conflicts[0])}`,
    conflicts,
  };
}

/**
 * Returns null for a valid entry, otherwise `{ field, message }`. The error also lists the
 * `conflicts` if trimming those entries would resolve it.
 */
export function validateEntry(context, entry) {
  return (
    validateTimes(entry, context.now) ??
    validateAgainstSummaries(context, entry) ??
    validateAgainstEntries(context, entry)
  );
}
