import { SAMPLE_LOGS } from '../../dev/sampleLogs';

/**
 * Creates a function that brings the app into one state. `sample` is a name in SAMPLE_LOGS, a
 * sample, or null for a fresh install. A step is a button's name or a function of the AppDriver.
 */
export function createState(sample, ...steps) {
  return async (app) => {
    if (sample === null) {
      await app.openFreshInstall('2027-01-13T13:55Z', { notifications: false, exactAlarms: false });
    } else await app.openSample(SAMPLE_LOGS[sample] ?? sample);
    for (const step of steps) {
      await (typeof step === 'function' ? step(app) : app.pressButtons(step));
    }
  };
}

export const fillFields = (textsByLabel) => (app) => app.fillFields(textsByLabel);
export const selectOption = (name) => (app) => app.selectOption(name);
export const waitForText = (text) => (app) => app.getText(text).first().waitFor();
export const scrollToText = (text) => (app) => app.getText(text).last().scrollIntoViewIfNeeded();
