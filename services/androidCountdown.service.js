// The only user of react-native-notify-kit, which is linked on Android alone.
import { CHANNEL_IDS } from './notification.service';

const NOTIFICATION_ID = 'countdown';
// The first notification's timeout would cancel a replacement that had the same id.
const REPLACEMENT_ID = 'countdown-replacement';

export function createAndroidCountdown() {
  const {
    default: notifyKit,
    AlarmType,
    AndroidNotificationSetting,
    AndroidVisibility,
    TriggerType,
  } = require('react-native-notify-kit');
  // The library requires a background handler. The countdown has no actions to handle.
  notifyKit.onBackgroundEvent(async () => {});

  function createNotification(id, text, { countdownTo, timeoutMs }) {
    return {
      id,
      ...text,
      android: {
        channelId: CHANNEL_IDS.ONGOING,
        smallIcon: 'notification_icon',
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        ...(countdownTo && {
          timestamp: countdownTo,
          showChronometer: true,
          chronometerDirection: 'down',
        }),
        ...(timeoutMs > 0 && { timeoutAfter: timeoutMs }),
      },
    };
  }

  async function hasExactAlarmPermission() {
    const settings = await notifyKit.getNotificationSettings();
    return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
  }

  return {
    hasExactAlarmPermission,

    openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),

    clearCountdown: () => notifyKit.cancelAllNotifications([NOTIFICATION_ID, REPLACEMENT_ID]),

    async showCountdown(text, deadline) {
      const timing = deadline
        ? { countdownTo: deadline.at, timeoutMs: deadline.at - Date.now() }
        : {};
      await notifyKit.displayNotification(createNotification(NOTIFICATION_ID, text, timing));
      if (!deadline?.text) return;

      const replacement = createNotification(REPLACEMENT_ID, deadline.text, {
        countdownTo: deadline.nextAt,
        timeoutMs: deadline.clearAt && deadline.clearAt - deadline.at,
      });
      // Both alarm types wait for Doze to end, which leaves its alarm quota to the audible alerts.
      await notifyKit.createTriggerNotification(replacement, {
        type: TriggerType.TIMESTAMP,
        timestamp: deadline.at,
        alarmManager: {
          type: (await hasExactAlarmPermission()) ? AlarmType.SET_EXACT : AlarmType.SET,
        },
      });
    },
  };
}
