import { ALERT_KINDS, ALERT_SOUNDS } from '../constants/alerts';

/** A scheduler that throws is treated as a refusal of notifications. */
export const REFUSED_PERMISSIONS = { notifications: false, exactAlarms: true };

export function createPermissionSlice({ set, get, services }) {
  const { alertScheduler, getCurrentTime } = services;

  async function refreshPermissions(requestPermission) {
    try {
      await requestPermission();
      set({ permissions: await alertScheduler.permissions() });
    } catch (error) {
      console.warn('The permission request failed', error);
      set({ permissions: REFUSED_PERMISSIONS });
    }
    // A system prompt does not always leave the foreground, and a grant needs a reschedule.
    get().handleForeground();
  }

  return {
    /** `{ notifications, exactAlarms }`, or null until it is first read. */
    permissions: null,

    requestNotifications: () => refreshPermissions(alertScheduler.requestNotifications),
    requestExactAlarms: () => refreshPermissions(alertScheduler.requestExactAlarms),

    async sendTestAlert() {
      const alert = {
        limitKey: 'test',
        fireAt: getCurrentTime(),
        kind: ALERT_KINDS.STANDARD,
        sound: ALERT_SOUNDS.ALARM,
        title: 'Test alert',
        body: 'This is how a limit warning sounds.',
      };
      const notificationId = await alertScheduler.schedule(alert).catch(() => null);
      const snackbar = notificationId
        ? { text: 'Test alert sent' }
        : { text: 'No alert sent. Turn on notifications first.', isError: true };
      set({ snackbar });
    },
  };
}
