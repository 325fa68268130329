import * as fc from 'fast-check';

import { LIMIT_LABELS } from '../constants/limitLabels';
import { AVAIL, DRIVE, MODES, REST, WORK } from '../constants/modes';
import { HOUR_MS, WEEK_MS } from '../constants/time';
import { assertProperty, ruleInputArbitrary } from '../dev/testing/arbitraries';
import { buildRuleInput } from '../dev/testing/buildRuleInput';
import { flushTasks, launchTestStore, suppressWarnings } from '../dev/testing/createTestServices';
import { evaluateRules } from '../rules';
import { listDueCountdowns } from '../rules/countdown';

function readAlertRows({ connection }) {
  return connection.getAllAsync('SELECT * FROM alerts ORDER BY fireAt');
}

async function tapMode({ getState }, mode) {
  await getState().selectMode(mode);
  await flushTasks();
}

test('launch schedules the alerts of the stored log', async () => {
  const { services } = await launchTestStore(buildRuleInput('D1:00'));

  expect(services.alertScheduler.state.pending[0]).toMatchObject({
    title: 'Break due in 30 min',
    kind: 'EXACT',
  });
});

test('rows record kind STANDARD without the exact alarm permission', async () => {
  const { services } = await launchTestStore(buildRuleInput('D1:00'), {
    switches: { exactAlarms: false },
  });

  expect(new Set((await readAlertRows(services)).map(({ kind }) => kind))).toEqual(
    new Set(['STANDARD']),
  );
});

test('a return to the foreground restores alarms that the system deleted', async () => {
  const { services, getState } = await launchTestStore(buildRuleInput('D1:00'));
  await services.alertScheduler.cancelAll();

  getState().handleForeground();
  await flushTasks();

  expect(services.alertScheduler.state.pending[0].title).toBe('Break due in 30 min');
});

test('a return to the foreground does not repeat the immediate alert of a tap', async () => {
  const app = await launchTestStore(buildRuleInput('D4:20 W0:05'));
  await tapMode(app, DRIVE);

  app.getState().handleForeground();
  await flushTasks();

  expect(app.services.alertScheduler.state.delivered).toMatchObject([
    { title: 'Break due in 10 min' },
  ]);
});

test('a changed lead time reschedules', async () => {
  const { services, getState } = await launchTestStore(buildRuleInput('D1:00'));

  await getState().updateProfile({ alertLeadMinutes: [45] });
  await flushTasks();

  expect(services.alertScheduler.state.pending[0].title).toBe('Break due in 45 min');
});

test('an undo reschedules the previous mode', async () => {
  const app = await launchTestStore(buildRuleInput('D1:00'));
  await tapMode(app, REST);

  await app.getState().undoLastChange();
  await flushTasks();

  expect(app.services.alertScheduler.state.pending[0].title).toBe('Break due in 30 min');
});

test('a scheduler that throws counts as a refusal', async () => {
  suppressWarnings();

  const { getState } = await launchTestStore(buildRuleInput('D1:00'), {
    switches: { shouldThrow: true },
  });

  expect(getState().permissions.notifications).toBe(false);
});

test('a mode tap does not wait for the scheduler', async () => {
  const app = await launchTestStore(buildRuleInput('D1:00'));
  app.services.alertScheduler.cancelAll = () => new Promise(() => {});

  await tapMode(app, WORK);
  await tapMode(app, REST);

  expect(app.getState().evaluation.currentMode).toBe(REST);
});

test('rapid taps leave only the alerts of the last mode', async () => {
  const { services, getState } = await launchTestStore(buildRuleInput('D1:00'));

  await Promise.all([WORK, DRIVE, AVAIL, REST].map(getState().selectMode));
  await flushTasks();

  expect(
    services.alertScheduler.state.pending.filter(({ title }) => !title.endsWith('complete')),
  ).toEqual([]);
});

function assertAfterRandomTap(checkApp) {
  const property = fc.asyncProperty(
    ruleInputArbitrary,
    fc.constantFrom(...MODES),
    async (input, mode) => {
      fc.pre(evaluateRules(input).currentMode !== mode);
      const app = await launchTestStore(input);
      const earlierAlerts = app.services.alertScheduler.state.pending;
      await tapMode(app, mode);
      await checkApp(app, earlierAlerts);
      app.services.connection.close();
    },
  );
  return assertProperty(property, 80);
}

test('no limit is reached without an earlier alert that names it', () =>
  assertAfterRandomTap(({ services, getState }) => {
    const { evaluation, now } = getState();
    const { pending, delivered } = services.alertScheduler.state;
    const hasEarlierAlert = ({ limitKey, dueAt }) =>
      [...delivered, ...pending].some(
        ({ fireAt, title, body }) =>
          fireAt < dueAt &&
          fireAt >= dueAt - HOUR_MS &&
          `${title} ${body}`.includes(LIMIT_LABELS[limitKey].subject),
      );

    const reachedLimits = listDueCountdowns(evaluation).filter(
      ({ dueAt }) => dueAt > now && dueAt <= now + WEEK_MS,
    );

    expect(reachedLimits.filter((countdown) => !hasEarlierAlert(countdown))).toEqual([]);
  }));

test('no obsolete alert survives a change', () =>
  assertAfterRandomTap(({ services }, earlierAlerts) => {
    expect(
      services.alertScheduler.state.pending.filter((alert) => earlierAlerts.includes(alert)),
    ).toEqual([]);
  }));

test('the stored rows match the pending alerts', () =>
  assertAfterRandomTap(async ({ services }) => {
    const rowIds = (await readAlertRows(services)).map((row) => row.osNotificationId);

    expect(new Set(rowIds)).toEqual(
      new Set(services.alertScheduler.state.pending.map(({ id }) => id)),
    );
  }));
