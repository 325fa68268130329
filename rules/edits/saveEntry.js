import { capitalizeText, formatList, formatTime } from '../../utils/format';
import { getMinuteStart } from '../../utils/timeZone';
import { createEntryChange } from './change';
import { createEntry, updateEntry } from './entryEdits';
import { formatEntry, getEntryNoun, hasOverlap, validateEntry } from './validateEntry';

/** Returns the parts of `entry` that lie outside `interval`: none, one or two. */
function trimEntry(context, entry, interval) {
  const hasHead = entry.start < interval.start;
  const hasTail = interval.end !== null && interval.end < (entry.end ?? Infinity);
  if (!hasHead) return hasTail ? [updateEntry(context, entry, { start: interval.end })] : [];

  const head = updateEntry(context, entry, { end: interval.start });
  if (!hasTail) return [head];
  return [head, createEntry(context, { mode: entry.mode, start: interval.end, end: entry.end })];
}

/** Returns the label of the button that makes room: "End other work at 08:55 and save". */
function formatTrimLabel(context, conflicts, interval) {
  const { now, profile } = context;
  const trims = conflicts.map((entry) => ({ entry, parts: trimEntry(context, entry, interval) }));
  const phrases = trims
    .filter(({ parts }) => parts.length > 0)
    .map(({ entry, parts }) => {
      const noun = getEntryNoun(entry, now);
      if (parts.length === 2) return `split ${noun} around this`;
      return entry.start < interval.start
        ? `end ${noun} at ${formatTime(interval.start, profile.timeZone)}`
        : `start ${noun} at ${formatTime(interval.end, profile.timeZone)}`;
    });

  const removals = trims.filter(({ parts }) => parts.length === 0);
  if (removals.length === 1) phrases.push(`remove ${formatEntry(context, removals[0].entry)}`);
  if (removals.length > 1) phrases.push(`remove ${removals.length} entries`);
  return capitalizeText(formatList([...phrases, 'save']));
}

/** Lists the adjacent entries of another mode, extended over the time that `original` gives up. */
function listGapFills(context, original, entry) {
  const others = context.entries.filter(({ id, mode }) => id !== entry.id && mode !== entry.mode);
  const previous = others.find(({ end }) => end === original.start && end < entry.start);
  const next = others.find(
    ({ start }) => start === original.end && start > (entry.end ?? Infinity),
  );
  return [
    previous && { before: previous, after: updateEntry(context, previous, { end: entry.start }) },
    next && { before: next, after: updateEntry(context, next, { start: entry.end }) },
  ].filter(Boolean);
}

/**
 * Updates the entry with `draft.id`, or inserts one. `draft` is `{ id, mode, start, end }`.
 *
 * An overlap is an error with a `trimLabel`, unless `shouldTrimConflicts`. With `shouldFillGaps`,
 * the neighbours of a shortened entry grow to meet it.
 */
export function saveEntry(context, draft, { shouldTrimConflicts, shouldFillGaps } = {}) {
  const { id, ...fields } = draft;
  const original = context.entries.find((other) => other.id === id);
  const entry = original ? updateEntry(context, original, fields) : createEntry(context, fields);

  const error = validateEntry(context, entry);
  const conflicts = error?.conflicts ?? [];
  if (error && !(shouldTrimConflicts && conflicts.length > 0)) {
    const trimLabel = conflicts.length > 0 ? formatTrimLabel(context, conflicts, entry) : null;
    return { error: { field: error.field, message: error.message, trimLabel } };
  }

  const isFillable = shouldFillGaps && original && hasOverlap(original, entry);
  const fills = isFillable ? listGapFills(context, original, entry) : [];
  const removedEntries = [original, ...conflicts, ...fills.map(({ before }) => before)];
  const trimmedEntries = conflicts.flatMap((conflict) => trimEntry(context, conflict, entry));
  const addedEntries = [entry, ...trimmedEntries, ...fills.map(({ after }) => after)];
  return { change: createEntryChange(removedEntries.filter(Boolean), addedEntries) };
}

/** Returns the boundary among `boundaries` that lies in the minute of a typed `instant`, if any. */
function snapInstant(instant, boundaries) {
  return (
    boundaries.find((boundary) => boundary !== null && getMinuteStart(boundary) === instant) ??
    instant
  );
}

/** Snaps the changed times of `draft`. Taps keep their seconds, which the editor does not show. */
export function snapDraft({ entries }, draft) {
  const original = entries.find(({ id }) => id === draft.id);
  const others = entries.filter((entry) => entry !== original);
  const starts = others.map(({ start }) => start);
  const ends = others.map(({ end }) => end).reverse();
  return {
    ...draft,
    start:
      draft.start === original?.start
        ? draft.start
        : snapInstant(draft.start, [...ends, ...starts]),
    end: draft.end === original?.end ? draft.end : snapInstant(draft.end, [...starts, ...ends]),
  };
}
