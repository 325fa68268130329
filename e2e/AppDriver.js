import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { MODE_LABELS } from '../constants/modes';
import { DAY_MS } from '../constants/time';
import { parseActivities, parseDurationMs } from '../dev/activityLog';
import { PREVIEW_SETTINGS_KEY } from '../dev/previewSettings';
import { DEFAULT_LOG_START } from '../dev/testing/buildRuleInput';

/** Operates the app through its screens. Only the clock and sample logs use the preview's controls. */
export default class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Opens a fresh install with the clock frozen at `time`. */
  async openFreshInstall(time = DEFAULT_LOG_START, switches = {}) {
    const settings = JSON.stringify({ frozenAt: Date.parse(time), switches });
    await this.page.addInitScript(
      ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      [PREVIEW_SETTINGS_KEY, settings],
    );
    await this.page.goto('/?app');
    await this.getButton('I understand').waitFor();
  }

  /** Opens the dashboard on a sample in the form that `buildSample` takes. */
  async openSample(sample, switches) {
    await this.openFreshInstall(DEFAULT_LOG_START, switches);
    await this.callControl('storeSample', sample);
    await this.relaunchApp();
  }

  async relaunchApp() {
    await this.page.reload();
    await this.getButton('Settings').waitFor();
  }

  callControl(name, argument) {
    return this.page.evaluate(
      ([method, value]) => window.previewControls[method](value),
      [name, argument],
    );
  }

  advanceClock(duration) {
    return this.callControl('advanceClock', parseDurationMs(duration));
  }

  async listDeliveredTitles() {
    return (await this.callControl('getStatus')).delivered.map(({ title }) => title);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getElement(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getRemaining(limitKey) {
    return this.getElement(`remaining-${limitKey}`);
  }

  /** Presses each named button in turn. */
  async pressButtons(...names) {
    for (const name of names) await this.getButton(name).first().click();
  }

  selectOption(name) {
    return this.getControl('radio', name).click();
  }

  toggleSwitch(name) {
    return this.getControl('switch', name).click();
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.getControl('textbox', label).fill(text);
    }
  }

  async pickDate(label, date) {
    await this.pressButtons(new RegExp(`^${label},`));
    await this.page.getByLabel('Calendar').fill(date);
    await this.pressButtons('Use this date');
  }

  /** Completes the first-run setup of a fresh install. */
  async completeSetup({ time, ruleSet, lastButton = 'Start now' } = {}) {
    await this.openFreshInstall(time);
    await this.pressButtons('I understand');
    if (ruleSet) await this.selectOption(new RegExp(`^${ruleSet}`));
    await this.pressButtons('Continue', 'Continue', 'Continue', lastButton);
  }

  async tapMode(mode) {
    await this.selectOption(MODE_LABELS[mode]);
    await expect(this.getControl('radio', MODE_LABELS[mode])).toBeChecked();
  }

  /** Taps each mode of `notation` and lets its time pass. */
  async recordActivities(notation) {
    for (const [mode, duration] of parseActivities(notation)) {
      await this.tapMode(mode);
      await this.advanceClock(duration);
    }
  }

  /** Adds an entry and returns to the dashboard. `start` and `end` are "YYYY-MM-DD hh:mm". */
  async addEntry(mode, start, end) {
    await this.pressButtons('Log', 'Add entry');
    await this.selectOption(MODE_LABELS[mode]);
    for (const [label, [date, time]] of [
      ['Start', start.split(' ')],
      ['End', end.split(' ')],
    ]) {
      await this.pickDate(`${label} date`, date);
      await this.fillFields({ [`${label} time`]: time });
    }
    await this.pressButtons('Save');
    await this.getButton('Add entry').waitFor();
    await this.pressButtons('Back');
  }

  async fillSheetDay(dayLabel, textsByLabel) {
    await this.pressButtons(new RegExp(`^${dayLabel}`));
    await this.fillFields(textsByLabel);
  }

  async saveSheet() {
    await this.pressButtons('Save week');
    await this.getButton('Save week').waitFor({ state: 'detached' });
  }

  /** Presses a share button and returns the `{ name, text }` of the file. */
  async shareFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 0 }),
      this.pressButtons(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      text: readFileSync(await download.path(), 'utf8'),
    };
  }

  async pickBackup(text) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons('Restore from backup'),
    ]);
    await chooser.setFiles(
      {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      },
      { timeout: 0 },
    );
  }

  /** Puts a finger on the strip of `date` at `time`. The result moves and lifts it. */
  async touchStrip(date, time) {
    const box = await this.getElement(`strip-${date}`).boundingBox();
    const origin = {
      x: box.x + (box.width * parseDurationMs(time)) / DAY_MS,
      y: box.y + box.height / 3,
    };
    const session = await this.page.context().newCDPSession(this.page);
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await dispatchTouch('touchStart', [origin]);
    return {
      async moveFinger(offsetX, offsetY) {
        for (const fraction of [0.25, 0.5, 0.75, 1]) {
          await dispatchTouch('touchMove', [
            { x: origin.x + offsetX * fraction, y: origin.y + offsetY * fraction },
          ]);
        }
      },
      liftFinger: () => dispatchTouch('touchEnd', []),
    };
  }

  async setScreenSize({ width, height, insets }) {
    await this.page.setViewportSize({ width, height });
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
}
