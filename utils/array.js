/**
 * Binary search for the first item that satisfies `predicate`, which must be false for a prefix
 * of `items` and true for the remainder. Returns `items.length` if no item satisfies it.
 */
export function findPartitionIndex(items, predicate) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the smallest value, or undefined if `items` is empty. */
export function findMinBy(items, getValue) {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best), items[0]);
}

/** Returns a copy of `items` in ascending order of a number or string key. */
export function sortBy(items, getKey) {
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });
}

/** Returns `items` without `item` if it is present, otherwise with it appended. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
