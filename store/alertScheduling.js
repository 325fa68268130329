import { ALERT_KINDS, MIN_TRIGGER_DELAY_MS } from '../constants/alerts';
import { planAlerts } from '../rules/alerts/planAlerts';
import { formatZoneNote } from '../utils/format';
import { createSerialQueue } from '../utils/serialQueue';
import { REFUSED_PERMISSIONS } from './permissionSlice';

/** Schedules `alerts`, and appends an AlertSchedule row to `rows` for each one left pending. */
async function scheduleAlerts({ alertScheduler, createId, getCurrentTime }, alerts, kind, rows) {
  for (const alert of alerts) {
    const { limitKey, fireAt } = alert;
    const isPending = fireAt - getCurrentTime() >= MIN_TRIGGER_DELAY_MS;
    const osNotificationId = await alertScheduler.schedule({ ...alert, kind });
    if (osNotificationId && isPending)
      rows.push({ id: createId(), limitKey, fireAt, kind, osNotificationId });
  }
}

async function rescheduleAlerts(store, services, isActivityChange) {
  const { alertScheduler, database } = services;
  const rows = [];
  try {
    const permissions = await alertScheduler.permissions();
    const { records, evaluation, deviceTimeZone } = store.getState();
    if (records) {
      const { profile } = records;
      const zoneNote = formatZoneNote(profile.timeZone, deviceTimeZone, evaluation.now);
      const { alerts, ongoing } = planAlerts({ evaluation, profile, isActivityChange, zoneNote });
      const kind = permissions.exactAlarms ? ALERT_KINDS.EXACT : ALERT_KINDS.STANDARD;
      await alertScheduler.cancelAll();
      await scheduleAlerts(services, alerts, kind, rows);
      await alertScheduler.setOngoing(ongoing.text, ongoing.deadline);
    }
    store.setState({ permissions });
  } catch (error) {
    console.warn('Alert scheduling failed', error);
    store.setState({ permissions: REFUSED_PERMISSIONS });
  }
  await database.replaceTables({ alerts: rows });
}

/**
 * The only place that schedules alerts. It runs after launch, after every change to the records and
 * on every return to the foreground, because Android deletes alarms without notice.
 */
export function subscribeAlertScheduling(store, services) {
  const enqueueRun = createSerialQueue();
  store.subscribe((state, previous) => {
    const hasNewRecords = state.records !== previous.records;
    const isTriggered =
      hasNewRecords ||
      state.launchStatus !== previous.launchStatus ||
      state.foregroundCount !== previous.foregroundCount;
    if (state.launchStatus !== 'ready' || !isTriggered) return;

    enqueueRun(async () => {
      const isSuperseded = store.getState().records !== state.records;
      if (!isSuperseded)
        await rescheduleAlerts(store, services, hasNewRecords && state.isActivityChange);
    }).catch((error) => console.warn('The AlertSchedule rows could not be written', error));
  });
}
