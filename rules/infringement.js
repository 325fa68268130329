import { ceilToMinutes } from '../utils/duration';

/** `amountMs` is the time over a limit, or the time by which a break or rest is short. */
export function createInfringement(limitKey, occurredAt, amountMs) {
  return { limitKey, occurredAt, amountMin: ceilToMinutes(amountMs) };
}

/** Creates one infringement for each usage that passed its limit. */
export function listUsageInfringements(limitKey, usages) {
  return usages
    .filter((usage) => usage.exceededAt !== null)
    .map((usage) => createInfringement(limitKey, usage.exceededAt, usage.usedMs - usage.limitMs));
}
