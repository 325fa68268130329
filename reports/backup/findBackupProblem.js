// Checks the meaning of a backup whose shape is valid. Each check returns a sentence or null.
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { hasOverlap } from '../../rules/edits/validateEntry';
import { listSummarySpans } from '../../rules/timeline/daySummary';
import { findPartitionIndex } from '../../utils/array';
import { formatDateTime, formatDateWithYear } from '../../utils/format';
import { getLocalDate, isValidTimeZone } from '../../utils/timeZone';

function findDuplicate(records, field, collectionName) {
  const values = records.map((record) => record[field]);
  return new Set(values).size < values.length
    ? `Two ${collectionName} have the same ${field}.`
    : null;
}

function findEntryProblem({ entries, profile }, now) {
  for (const [index, entry] of entries.entries()) {
    const describeProblem = (problem) =>
      `The entry from ${formatDateTime(entry.start, profile.timeZone)} ${problem}.`;
    const next = entries[index + 1];
    if (entry.end === null && next) {
      return describeProblem('has no end, but later entries follow it');
    }
    if (entry.end !== null && entry.end <= entry.start) {
      return describeProblem('does not end after it starts');
    }
    if (next && hasOverlap(entry, next)) return describeProblem('overlaps the next one');
    // The clocks of two phones can differ by a little.
    if ((entry.end ?? entry.start) > now + HOUR_MS) {
      return describeProblem('is in the future. Check this phone’s date');
    }
  }
  return null;
}

function findSummaryProblem({ summaries, entries, profile }) {
  const invalidSpan = listSummarySpans(summaries, profile.timeZone).find((span, index, spans) => {
    const entry = entries[findPartitionIndex(entries, ({ end }) => (end ?? Infinity) > span.start)];
    return (
      getLocalDate(span.start - DAY_MS, profile.timeZone) > span.summary.date ||
      getLocalDate(span.start + DAY_MS, profile.timeZone) < span.summary.date ||
      [entry, spans[index + 1]].some((record) => record && hasOverlap(span, record))
    );
  });
  return invalidSpan
    ? `The totals for ${formatDateWithYear(invalidSpan.summary.date)} do not fit that day.`
    : null;
}

/** `backup.entries` must be sorted by `start`. */
export function findBackupProblem(backup, now) {
  if (!isValidTimeZone(backup.profile.timeZone)) {
    return 'This phone does not know the backup’s home time zone.';
  }
  return (
    findDuplicate(backup.entries, 'id', 'entries') ??
    findDuplicate(backup.summaries, 'id', 'day totals') ??
    findDuplicate(backup.summaries, 'date', 'day totals') ??
    findDuplicate(backup.leave, 'date', 'leave days') ??
    findEntryProblem(backup, now) ??
    findSummaryProblem(backup)
  );
}
