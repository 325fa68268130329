import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import notifyKit, { AlarmType, AndroidNotificationSetting } from 'react-native-notify-kit';

import { DAY_MS, HOUR_MS } from '../constants/time';
import { suppressWarnings } from '../dev/testing/createTestServices';
import { createAlertScheduler } from './alertScheduler.service';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const NOW = Date.parse('2027-01-04T06:00Z');
const FIRE_AT = NOW + HOUR_MS;
const ALERT = {
  limitKey: 'dailyRest',
  fireAt: FIRE_AT,
  sound: 'ALARM',
  title: 'Title',
  body: 'Body',
};
const TEXT = { title: 'Break by 07:00', body: 'Take 45 min.' };
const DEADLINE = {
  at: FIRE_AT,
  text: { title: 'Reached', body: 'Next' },
  nextAt: FIRE_AT + HOUR_MS,
};
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, ios: { allowsSound: true } };

const listRequests = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const mockPermission = (fields) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ ...GRANTED, ...fields });
const mockExactAlarmSetting = (alarm) =>
  notifyKit.getNotificationSettings.mockResolvedValue({ android: { alarm } });

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  mockPermission();
  mockExactAlarmSetting(AndroidNotificationSetting.ENABLED);
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.MAX,
  });
  scheduler = createAlertScheduler();
});

test('an alarm has a date trigger, the alarm channel and the bundled sound', async () => {
  await scheduler.schedule(ALERT);

  expect(listRequests()).toEqual([
    {
      identifier: `dailyRest-${FIRE_AT}`,
      trigger: { type: 'date', date: FIRE_AT, channelId: 'limit-alarms-v1' },
      content: {
        title: 'Title',
        body: 'Body',
        sound: 'limit_alarm.wav',
        vibrate: [0, 600, 250, 600, 250, 600],
        priority: 'max',
        interruptionLevel: 'timeSensitive',
      },
    },
  ]);
});

test('an alert due within 2 seconds is posted at once', async () => {
  await scheduler.schedule({ ...ALERT, fireAt: NOW + 1999 });

  expect(listRequests()[0].trigger).toEqual({ channelId: 'limit-alarms-v1' });
});

test('a silent notice turns the sound off explicitly', async () => {
  await scheduler.schedule({ ...ALERT, sound: 'SILENT' });

  expect(listRequests()[0]).toMatchObject({
    content: { sound: false, interruptionLevel: 'passive' },
    trigger: { channelId: 'silent-notices-v1' },
  });
});

test.each([
  ['ALARM', true],
  ['SILENT', false],
])('in the foreground, a %s alert has shouldPlaySound %s', async (sound, shouldPlaySound) => {
  await scheduler.schedule({ ...ALERT, sound });
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification({ request: listRequests()[0] })).toMatchObject({
    shouldShowList: true,
    shouldPlaySound,
  });
});

test('schedule returns null when the status is denied although granted is true', async () => {
  mockPermission({ status: 'denied' });

  expect(await scheduler.schedule(ALERT)).toBeNull();
});

test('cancel passes on the id that schedule returned', async () => {
  await scheduler.cancel(await scheduler.schedule(ALERT));

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    `dailyRest-${FIRE_AT}`,
  );
});

test.each([
  [true, 1, 0],
  [false, 0, 1],
])(
  'with canAskAgain %s, a request prompts %i times and opens settings %i times',
  async (canAskAgain, promptCount, settingsCount) => {
    mockPermission({ status: 'denied', granted: false, canAskAgain });

    await scheduler.requestNotifications();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
    expect(Linking.openSettings).toHaveBeenCalledTimes(settingsCount);
  },
);

const STATIC_ONGOING_REQUESTS = [
  {
    identifier: 'ongoing',
    content: { ...TEXT, sound: false },
    trigger: { channelId: 'countdown-v1' },
  },
  { identifier: 'ongoing', content: DEADLINE.text, trigger: { type: 'date', date: FIRE_AT } },
];

if (Platform.OS === 'ios') {
  test('the ongoing notification and its replacement share one identifier', async () => {
    await scheduler.setOngoing(TEXT, DEADLINE);

    expect(listRequests()).toMatchObject(STATIC_ONGOING_REQUESTS);
  });

  test('react-native-notify-kit is not started', () => {
    expect(notifyKit.onBackgroundEvent).not.toHaveBeenCalled();
  });

  test('notifications without sound count as refused', async () => {
    mockPermission({ ios: { allowsSound: false } });

    expect(await scheduler.permissions()).toEqual({ notifications: false, exactAlarms: true });
  });
}

if (Platform.OS === 'android') {
  test('the alarm channel uses the alarm audio stream', async () => {
    await scheduler.permissions();

    expect(Notifications.setNotificationChannelAsync.mock.calls[0]).toMatchObject([
      'limit-alarms-v1',
      {
        sound: 'limit_alarm.wav',
        enableVibrate: true,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      },
    ]);
  });

  test.each([
    ['a silenced alarm channel', { importance: Notifications.AndroidImportance.LOW }, false],
    ['no channel, as on Android 7', null, true],
  ])('with %s (%j), notifications is %s', async (_, channel, expected) => {
    Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    expect((await scheduler.permissions()).notifications).toBe(expected);
  });

  test('a disabled exact alarm setting is reported', async () => {
    mockExactAlarmSetting(AndroidNotificationSetting.DISABLED);

    expect((await scheduler.permissions()).exactAlarms).toBe(false);
  });

  test('the ongoing notification counts down and times out at its deadline', async () => {
    await scheduler.setOngoing(TEXT, DEADLINE);

    expect(notifyKit.displayNotification.mock.lastCall[0]).toMatchObject({
      ...TEXT,
      android: {
        channelId: 'countdown-v1',
        smallIcon: 'notification_icon',
        ongoing: true,
        timestamp: FIRE_AT,
        showChronometer: true,
        chronometerDirection: 'down',
        timeoutAfter: HOUR_MS,
      },
    });
  });

  test.each([
    ['ENABLED', 'SET_EXACT'],
    ['DISABLED', 'SET'],
  ])('with exact alarms %s, the replacement uses a %s trigger', async (setting, alarmType) => {
    mockExactAlarmSetting(AndroidNotificationSetting[setting]);

    await scheduler.setOngoing(TEXT, DEADLINE);

    expect(notifyKit.createTriggerNotification.mock.lastCall).toMatchObject([
      { ...DEADLINE.text, android: { timestamp: DEADLINE.nextAt } },
      { timestamp: FIRE_AT, alarmManager: { type: AlarmType[alarmType] } },
    ]);
  });

  test('the replacement times out at clearAt', async () => {
    await scheduler.setOngoing(TEXT, { ...DEADLINE, clearAt: FIRE_AT + DAY_MS });

    expect(notifyKit.createTriggerNotification.mock.lastCall[0].android.timeoutAfter).toBe(DAY_MS);
  });

  test('a failure of the live countdown falls back to clock times', async () => {
    suppressWarnings();
    notifyKit.displayNotification.mockRejectedValueOnce(new Error('Native module not found'));

    await scheduler.setOngoing(TEXT, DEADLINE);

    expect(listRequests()).toMatchObject(STATIC_ONGOING_REQUESTS);
  });
}
