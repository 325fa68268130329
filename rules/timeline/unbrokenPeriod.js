// The driving or working time between two breaks, in the form that `measureUsage` returns.

export function createUnbrokenPeriod(start, limitMs) {
  return { start, limitMs, usedMs: 0, exceededAt: null };
}

/** Adds `amountMs` of `segment`. A day summary has no inner times and never sets `exceededAt`. */
export function addToUnbrokenPeriod(period, segment, amountMs) {
  period.usedMs += amountMs;
  const excessMs = period.usedMs - period.limitMs;
  if (excessMs > 0 && excessMs <= amountMs && !segment.summary) {
    period.exceededAt = segment.end - excessMs;
  }
}
