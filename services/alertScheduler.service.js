import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createAndroidCountdown } from './androidCountdown.service';
import {
  CHANNEL_IDS,
  createAndroidChannels,
  enableForegroundNotifications,
  postNotification,
  SOUND_CONTENT,
} from './notification.service';

const ONGOING_IDENTIFIER = 'ongoing';

/** One identifier names both the displayed notification and the trigger that replaces it. */
async function showStaticOngoing(text, deadline) {
  const postText = (content, fireAt) =>
    postNotification({
      identifier: ONGOING_IDENTIFIER,
      content: { ...content, ...SOUND_CONTENT.SILENT, sticky: true, autoDismiss: false },
      channelId: CHANNEL_IDS.ONGOING,
      fireAt,
    });
  await postText(text);
  if (deadline?.text) await postText(deadline.text, deadline.at);
}

async function clearStaticOngoing() {
  await Notifications.cancelScheduledNotificationAsync(ONGOING_IDENTIFIER);
  await Notifications.dismissNotificationAsync(ONGOING_IDENTIFIER);
}

/** Resolves to false if react-native-notify-kit fails, so that the caller can fall back. */
async function setLiveOngoing(androidCountdown, text, deadline) {
  try {
    await androidCountdown.clearCountdown();
    if (text) await androidCountdown.showCountdown(text, deadline);
    return true;
  } catch (error) {
    console.warn('The live countdown notification failed', error);
    return false;
  }
}

async function isAlarmChannelAudible() {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_IDS.ALARM);
  // Android 7 has no channels.
  return channel === null || channel.importance >= Notifications.AndroidImportance.DEFAULT;
}

/** Creates the AlertScheduler that uses the operating system's local notifications. */
export function createAlertScheduler() {
  const isAndroid = Platform.OS === 'android';
  const androidCountdown = isAndroid ? createAndroidCountdown() : null;
  let hasChannels = false;
  enableForegroundNotifications();

  async function ensureChannels() {
    if (isAndroid && !hasChannels) await createAndroidChannels();
    hasChannels = true;
  }

  return {
    hasExactAlarmSetting: isAndroid,

    async permissions() {
      await ensureChannels();
      // `granted` stays true when the user turns notifications off on Android. `status` does not.
      const { status, ios } = await Notifications.getPermissionsAsync();
      const isGranted = status === 'granted';
      if (!isAndroid) {
        return { notifications: isGranted && ios.allowsSound !== false, exactAlarms: true };
      }
      return {
        notifications: isGranted && (await isAlarmChannelAudible()),
        exactAlarms: await androidCountdown.hasExactAlarmPermission().catch(() => false),
      };
    },

    /** Shows the system prompt if it can still be shown, and the system settings otherwise. */
    async requestNotifications() {
      await ensureChannels();
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
      else await Linking.openSettings();
    },

    requestExactAlarms: () => androidCountdown.openExactAlarmSettings(),

    /**
     * Scheduling the same `limitKey` and `fireAt` again replaces that alert. Expo sets an exact
     * alarm whenever it is permitted, so `kind` needs no handling here.
     */
    async schedule({ limitKey, fireAt, sound, title, body }) {
      await ensureChannels();
      if ((await Notifications.getPermissionsAsync()).status !== 'granted') return null;
      return postNotification({
        identifier: `${limitKey}-${fireAt}`,
        content: { title, body, ...SOUND_CONTENT[sound] },
        channelId: CHANNEL_IDS[sound],
        fireAt,
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    /** A null `text` clears the notification. See `planOngoingNotification` for `deadline`. */
    async setOngoing(text, deadline) {
      await ensureChannels();
      const isLive = isAndroid && (await setLiveOngoing(androidCountdown, text, deadline));
      await clearStaticOngoing();
      if (text && !isLive) await showStaticOngoing(text, deadline);
    },
  };
}
