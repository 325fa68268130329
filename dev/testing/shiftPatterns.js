// Lawful shifts in the notation of `parseActivities`. Each `_DAY` pattern lasts 24 h.

/** 13 h long, with 8 h of work. */
const SHIFT = 'W4:00 R1:00 A4:00 W4:00';
export const REGULAR_REST_DAY = `${SHIFT} R11:00`;
export const REDUCED_REST_DAY = 'W4:00 R1:00 A6:00 W4:00 R9:00';
export const NINE_HOUR_DAY = 'D4:30 R0:45 D4:30 R14:15';
export const TEN_HOUR_DAY = 'D4:30 R0:45 D4:30 R0:45 D1:00 R12:30';
