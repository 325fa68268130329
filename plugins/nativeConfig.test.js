// Asserts on the native projects that `expo prebuild` generates in a temporary copy.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ENTITLEMENTS = 'ios/Hourhaul/Hourhaul.entitlements';

let outputDirectory;
const readOutput = (file) => readFileSync(path.join(outputDirectory, file), 'utf8');

function runExpoTool(script, commandArguments) {
  return execFileSync(process.execPath, [require.resolve(script), ...commandArguments], {
    cwd: outputDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: 'production',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'hourhaul-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpoTool('expo/bin/cli', ['prebuild', '--no-install']);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('declares SCHEDULE_EXACT_ALARM and not USE_EXACT_ALARM', () => {
    expect(readOutput(MAIN_MANIFEST).match(/\w+_EXACT_ALARM/g)).toEqual(['SCHEDULE_EXACT_ALARM']);
  });

  test('turns system backup off', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test.each([
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'c2dm.permission.RECEIVE',
  ])('removes %s', (permission) => {
    expect(readOutput(MAIN_MANIFEST)).toMatch(new RegExp(`${permission}"[^>]*tools:node="remove"`));
  });

  test('removes INTERNET from the release build only', () => {
    const removal = 'android.permission.INTERNET" tools:node="remove"';

    expect(readOutput('android/app/src/release/AndroidManifest.xml')).toContain(removal);
    expect(readOutput(MAIN_MANIFEST)).not.toContain(removal);
  });

  test.each(['raw/limit_alarm.wav', 'drawable-xxhdpi/notification_icon.png'])(
    'bundles %s',
    (resource) => {
      expect(existsSync(path.join(outputDirectory, 'android/app/src/main/res', resource))).toBe(
        true,
      );
    },
  );
});

describe('iOS', () => {
  test('has the time-sensitive entitlement', () => {
    expect(readOutput(ENTITLEMENTS)).toContain(
      'com.apple.developer.usernotifications.time-sensitive',
    );
  });

  test('has no push entitlement', () => {
    expect(readOutput(ENTITLEMENTS)).not.toContain('aps-environment');
  });

  test('bundles the alarm sound', () => {
    expect(readOutput('ios/Hourhaul.xcodeproj/project.pbxproj')).toContain(
      'limit_alarm.wav in Resources',
    );
  });
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, linking of react-native-notify-kit is %s', (platform, expected) => {
  const output = runExpoTool('expo/bin/autolinking', [
    'react-native-config',
    '--platform',
    platform,
    '--json',
  ]);

  expect('react-native-notify-kit' in JSON.parse(output).dependencies).toBe(expected);
});
