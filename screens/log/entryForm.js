// Converts between an entry and the values of the editor's form.
import { formatInstantInput, parseInstantInput } from '../../utils/instantInput';

export function createEntryFormValues({ mode, start, end }, now, timeZone) {
  return {
    mode,
    start: formatInstantInput(start, timeZone),
    end: formatInstantInput(end ?? now, timeZone),
    isOpen: end === null,
    shouldFillGaps: true,
  };
}

/** Returns `{ draft }` or `{ error }`. A time that the driver did not change keeps its instant. */
export function parseEntryForm(values, original, timeZone) {
  const start = parseInstantInput(values.start, timeZone, { originalInstant: original.start });
  const endOptions = { originalInstant: original.end, afterInstant: start.instant };
  const end = values.isOpen
    ? { instant: null }
    : parseInstantInput(values.end, timeZone, endOptions);
  if (start.error) return { error: { field: 'start', message: start.error } };
  if (end.error) return { error: { field: 'end', message: end.error } };
  return { draft: { id: original.id, mode: values.mode, start: start.instant, end: end.instant } };
}

export function isShortened(draft, original) {
  return draft.start > original.start || (draft.end !== null && draft.end < original.end);
}
