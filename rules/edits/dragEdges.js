import { MINUTE_MS } from '../../constants/time';
import { getMinuteStart } from '../../utils/timeZone';
import { GAP } from '../timeline/segment';

/**
 * Lists the entry edges inside a day of `describeLog` as `{ at, min, max }`. The bounds leave each
 * entry at least a minute, and stop at a day summary and at `now`.
 */
export function listDragEdges(day, now) {
  const records = day.items.filter(({ mode }) => mode !== GAP);
  const instants = records.flatMap(({ entry }) => (entry ? [entry.start, entry.end] : []));
  return [...new Set(instants)]
    .filter((at) => at !== null && at >= day.start && at <= day.end)
    .map((at) => {
      const previous = records.findLast(({ start }) => start < at);
      const next = records.find(({ start }) => start >= at);
      const min =
        previous?.entry?.end === at ? previous.start + MINUTE_MS : (previous?.end ?? day.start);
      const max =
        next?.entry?.start === at ? next.end - MINUTE_MS : (next?.start ?? Math.min(day.end, now));
      return { at, min: Math.min(min, at), max: Math.max(max, at) };
    });
}

/** Returns where `edge` lands when dragged by `offsetMin`: on a whole minute, within its bounds. */
export function getDraggedInstant(edge, offsetMin) {
  if (offsetMin === 0) return edge.at;
  return Math.min(edge.max, Math.max(edge.min, getMinuteStart(edge.at) + offsetMin * MINUTE_MS));
}
