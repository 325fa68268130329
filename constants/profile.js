export const RULE_SETS = { EU: 'EU', AETR: 'AETR', GB: 'GB' };

export const RULE_SET_LABELS = { EU: 'EU rules', AETR: 'AETR', GB: 'GB domestic' };

export const REFERENCE_PERIOD_WEEK_COUNTS = [17, 26];
export const DEFAULT_ALERT_LEAD_MINUTES = [30, 15];
export const MAX_ALERT_LEAD_MIN = 120;
export const DEFAULT_LEAVE_CREDIT_MIN = 480;
export const MAX_DRIVER_NAME_LENGTH = 80;
