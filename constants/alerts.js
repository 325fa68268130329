export const ALERT_KINDS = { EXACT: 'EXACT', STANDARD: 'STANDARD' };

/** ALARM is the app's own alarm tone. DEFAULT is the system's notification sound. */
export const ALERT_SOUNDS = { ALARM: 'ALARM', DEFAULT: 'DEFAULT', SILENT: 'SILENT' };

/** The platforms drop or reject a trigger this close to the present, so it is posted at once. */
export const MIN_TRIGGER_DELAY_MS = 2000;
