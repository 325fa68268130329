// A change is `{ removed, added }`, each holding records by collection. An update removes the old
// record and adds the new one, so the inverse of any change swaps the two.
import { sortBy } from '../../utils/array';

const EMPTY_COLLECTIONS = { entries: [], summaries: [], leave: [] };

export function createChange({ removed, added }) {
  return {
    removed: { ...EMPTY_COLLECTIONS, ...removed },
    added: { ...EMPTY_COLLECTIONS, ...added },
  };
}

export function createEntryChange(removedEntries, addedEntries) {
  return createChange({ removed: { entries: removedEntries }, added: { entries: addedEntries } });
}

export function invertChange({ removed, added }) {
  return { removed: added, added: removed };
}

export function sortRecords(records) {
  return {
    ...records,
    entries: sortBy(records.entries, ({ start }) => start),
    summaries: sortBy(records.summaries, ({ date }) => date),
    leave: sortBy(records.leave, ({ date }) => date),
  };
}

export function applyChange(records, { removed, added }) {
  const applyToCollection = (name, idField) => {
    const removedIds = new Set(removed[name].map((record) => record[idField]));
    return [...records[name].filter((record) => !removedIds.has(record[idField])), ...added[name]];
  };
  return sortRecords({
    ...records,
    entries: applyToCollection('entries', 'id'),
    summaries: applyToCollection('summaries', 'id'),
    leave: applyToCollection('leave', 'date'),
  });
}
