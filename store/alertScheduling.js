import { ALERT_KINDS, MIN_TRIGGER_DELAY_MS } from '../constants/alerts';
import { planAlerts } from '../rules/alerts/planAlerts';
import { formatZoneNote } from '../utils/format';
import { createSerialQueue } from '../utils/serialQueue';
import { REFUSED_PERMISSIONS } from './permissionSlice';

/**
 * An alert that is still planned is replaced rather than cancelled, so it survives if the app is
 * killed during a run. Null `previousRows` means that the pending alerts are unknown.
 */
function cancelObsoleteAlerts({ alertScheduler }, previousRows, alerts) {
  if (previousRows === null) return alertScheduler.cancelAll();
  const obsoleteRows = previousRows.filter(
    (row) =>
      !alerts.some(({ limitKey, fireAt }) => limitKey === row.limitKey && fireAt === row.fireAt),
  );
  return Promise.all(obsoleteRows.map((row) => alertScheduler.cancel(row.osNotificationId)));
}

/** Resolves to the alert's AlertSchedule row, or to null if it was refused or posted at once. */
async function scheduleAlert({ alertScheduler, createId, getCurrentTime }, alert) {
  const { limitKey, fireAt, kind } = alert;
  const isPending = fireAt - getCurrentTime() >= MIN_TRIGGER_DELAY_MS;
  const osNotificationId = await alertScheduler.schedule(alert);
  return osNotificationId && isPending
    ? { id: createId(), limitKey, fireAt, kind, osNotificationId }
    : null;
}

function planFromState({ records, evaluation, deviceTimeZone }, isActivityChange) {
  if (!records) return { alerts: [], ongoing: { text: null, deadline: null } };
  const { profile } = records;
  const zoneNote = formatZoneNote(profile.timeZone, deviceTimeZone, evaluation.now);
  return planAlerts({ evaluation, profile, isActivityChange, zoneNote });
}

/** Resolves to the rows of the pending alerts, or to null if the scheduler threw. */
async function rescheduleAlerts(store, services, { previousRows, isActivityChange }) {
  try {
    const permissions = await services.alertScheduler.permissions();
    const kind = permissions.exactAlarms ? ALERT_KINDS.EXACT : ALERT_KINDS.STANDARD;
    const { alerts, ongoing } = planFromState(store.getState(), isActivityChange);

    await cancelObsoleteAlerts(services, previousRows, alerts);
    const requests = alerts.map((alert) => scheduleAlert(services, { ...alert, kind }));
    // One rejection must not end the run while other requests are in flight.
    await Promise.allSettled(requests);
    await services.alertScheduler.setOngoing(ongoing.text, ongoing.deadline);

    const rows = (await Promise.all(requests)).filter(Boolean);
    store.setState({ permissions });
    return rows;
  } catch (error) {
    console.warn('Alert scheduling failed', error);
    store.setState({ permissions: REFUSED_PERMISSIONS });
    return null;
  }
}

/**
 * The only place that schedules alerts. It runs after launch, after every change to the records and
 * on every return to the foreground, because Android deletes alarms without notice.
 */
export function subscribeAlertScheduling(store, services) {
  const enqueueRun = createSerialQueue();
  let rows = null;

  store.subscribe((state, previous) => {
    const hasNewRecords = state.records !== previous.records;
    const isTriggered =
      hasNewRecords ||
      state.launchStatus !== previous.launchStatus ||
      state.foregroundCount !== previous.foregroundCount;
    if (state.launchStatus !== 'ready' || !isTriggered) return;

    enqueueRun(async () => {
      const isSuperseded = store.getState().records !== state.records;
      if (isSuperseded) return;
      const isActivityChange = hasNewRecords && state.isActivityChange;
      rows = await rescheduleAlerts(store, services, { previousRows: rows, isActivityChange });
      await services.database.replaceTables({ alerts: rows ?? [] });
    }).catch((error) => console.warn('The AlertSchedule rows could not be written', error));
  });
}
