export const PREVIEW_SETTINGS_KEY = 'previewSettings';

/**
 * Reads `{ clockOffsetMs, frozenAt, switches }`, which survive a reload. With `frozenAt`, the clock
 * moves only when it is advanced.
 */
export function readPreviewSettings() {
  return { clockOffsetMs: 0, ...JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY)) };
}

export function writePreviewSettings(settings) {
  localStorage.setItem(
    PREVIEW_SETTINGS_KEY,
    JSON.stringify({ ...readPreviewSettings(), ...settings }),
  );
}
