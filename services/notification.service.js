// The calls to expo-notifications that alerts and the ongoing notification share.

import * as Notifications from 'expo-notifications';

import { ALERT_SOUNDS, MIN_TRIGGER_DELAY_MS } from '../constants/alerts';

const ALARM_SOUND_FILE = 'limit_alarm.wav';
const ALARM_VIBRATION_PATTERN = [0, 600, 250, 600, 250, 600];

// Android channels are immutable. A change to a channel's options needs a new id.
export const CHANNEL_IDS = {
  [ALERT_SOUNDS.ALARM]: 'limit-alarms-v1',
  [ALERT_SOUNDS.DEFAULT]: 'reminders-v1',
  [ALERT_SOUNDS.SILENT]: 'silent-notices-v1',
  ONGOING: 'countdown-v1',
};

// iOS plays the default sound unless `sound` is false.
export const SOUND_CONTENT = {
  [ALERT_SOUNDS.ALARM]: {
    sound: ALARM_SOUND_FILE,
    vibrate: ALARM_VIBRATION_PATTERN,
    priority: Notifications.AndroidNotificationPriority.MAX,
    interruptionLevel: 'timeSensitive',
  },
  [ALERT_SOUNDS.DEFAULT]: { sound: true, interruptionLevel: 'timeSensitive' },
  [ALERT_SOUNDS.SILENT]: { sound: false, interruptionLevel: 'passive', data: { isSilent: true } },
};

export async function createAndroidChannels() {
  const { AndroidAudioContentType, AndroidAudioUsage, AndroidImportance } = Notifications;
  const silentOptions = {
    importance: AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  };
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.ALARM, {
    name: 'Limit alarms',
    importance: AndroidImportance.MAX,
    sound: ALARM_SOUND_FILE,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.DEFAULT, {
    name: 'Breaks and reminders',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.SILENT, {
    name: 'Silent notices',
    ...silentOptions,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.ONGOING, {
    name: 'Countdown',
    ...silentOptions,
    // Many phones leave notifications of low importance off the lock screen.
    importance: AndroidImportance.DEFAULT,
  });
}

/** Without a handler, a notification that arrives in the foreground is dropped. */
export function enableForegroundNotifications() {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAudible = !request.content.data?.isSilent;
      return {
        shouldShowList: true,
        shouldShowBanner: isAudible,
        shouldPlaySound: isAudible,
        shouldSetBadge: false,
      };
    },
  });
}

/** Schedules a notification for `fireAt`, or posts it at once if that is too near or omitted. */
export function postNotification({ identifier, content, channelId, fireAt = 0 }) {
  const isImmediate = fireAt - Date.now() < MIN_TRIGGER_DELAY_MS;
  const dateTrigger = {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: fireAt,
    channelId,
  };
  return Notifications.scheduleNotificationAsync({
    identifier,
    content,
    trigger: isImmediate ? { channelId } : dateTrigger,
  });
}
