// Each edit takes a `context` of `{ profile, entries, summaries, now, createId }`, where `entries`
// covers the edited interval and its neighbours. It returns `{ change }` or `{ error }`.
import { ENTRY_SOURCES } from '../../constants/modes';
import { formatRelativeTime } from '../../utils/format';
import { createEntryChange } from './change';
import { validateEntry } from './validateEntry';

export function createEntry({ now, createId }, fields) {
  return { id: createId(), source: ENTRY_SOURCES.EDIT, createdAt: now, updatedAt: now, ...fields };
}

export function updateEntry({ now }, entry, fields) {
  return { ...entry, ...fields, source: ENTRY_SOURCES.EDIT, updatedAt: now };
}

/** Returns the latest instant that the sorted `entries` record. */
export function getLogEnd(entries) {
  const lastEntry = entries.at(-1);
  return lastEntry?.end ?? lastEntry?.start ?? -Infinity;
}

/** Closes the open entry and opens one in `mode`. `change` is null if that mode is active. */
export function changeMode(context, mode) {
  const openEntry = context.entries.at(-1)?.end === null ? context.entries.at(-1) : null;
  if (openEntry?.mode === mode) return { change: null };

  // A clock that moved backwards must not produce an overlap or a negative length.
  const start = Math.max(context.now, getLogEnd(context.entries));
  const newEntry = createEntry(context, { mode, start, end: null, source: ENTRY_SOURCES.TAP });
  if (!openEntry) return { change: createEntryChange([], [newEntry]) };

  const closedEntry = { ...openEntry, end: start, updatedAt: context.now };
  const addedEntries = start > openEntry.start ? [closedEntry, newEntry] : [newEntry];
  return { change: createEntryChange([openEntry], addedEntries) };
}

/** Splits `entry` at `splitAt`. The second part has `secondMode`. */
export function splitEntry(context, entry, splitAt, secondMode = entry.mode) {
  const isInside =
    splitAt > entry.start && (entry.end === null ? splitAt <= context.now : splitAt < entry.end);
  if (!isInside) {
    const formatInstant = (instant) =>
      formatRelativeTime(instant, context.now, context.profile.timeZone);
    const end = entry.end === null ? 'now' : formatInstant(entry.end);
    return {
      error: { message: `Choose a time between ${formatInstant(entry.start)} and ${end}.` },
    };
  }
  const firstPart = updateEntry(context, entry, { end: splitAt });
  const secondPart = createEntry(context, { mode: secondMode, start: splitAt, end: entry.end });
  return { change: createEntryChange([entry], [firstPart, secondPart]) };
}

export function deleteEntry(entry) {
  return { change: createEntryChange([entry], []) };
}

/** Moves every entry edge at `fromInstant`, so that adjacent entries stay adjacent. */
export function moveBoundary(context, fromInstant, toInstant) {
  const isAtBoundary = ({ start, end }) => start === fromInstant || end === fromInstant;
  const entries = context.entries.filter(isAtBoundary);
  const movedEntries = entries.map((entry) =>
    updateEntry(
      context,
      entry,
      entry.start === fromInstant ? { start: toInstant } : { end: toInstant },
    ),
  );
  const otherContext = {
    ...context,
    entries: context.entries.filter((entry) => !isAtBoundary(entry)),
  };
  const error = movedEntries.map((entry) => validateEntry(otherContext, entry)).find(Boolean);
  return error ? { error } : { change: createEntryChange(entries, movedEntries) };
}
