import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { LANGUAGES } from '@tickover/domain';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/scripts/expo-cli';

const PREBUILD_TIMEOUT_MS = 120_000;
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'modules', 'plugins'];
const ANDROID_MAIN = 'android/app/src/main';
// AsyncStorage 3 keeps its SQLite files under async-storage/ in Android's database directory.
const DATABASES_ONLY = { include: [{ $: { domain: 'database', path: 'async-storage' } }] };

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'tickover-prebuild-'));

function resolveOutput(...segments: string[]): string {
  return path.join(projectDirectory, ...segments);
}

function runExpo(...expoArguments: string[]): string {
  return execFileSync(process.execPath, expoArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readAndroidManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    resolveOutput(ANDROID_MAIN, 'AndroidManifest.xml'),
  );
}

/** `isRemoved` selects the permissions that the manifest merger strips from libraries. */
async function readAndroidPermissions({ isRemoved }: { isRemoved: boolean }): Promise<string[]> {
  const { manifest } = await readAndroidManifest();
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

/** Reads the XML resource that the manifest's application element names in `attributeName`. */
async function readBackupRules(attributeName: string): Promise<XML.XMLObject> {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());
  const resourceName = String(application.$[attributeName]).replace('@', '');
  return XML.readXMLAsync({ path: resolveOutput(ANDROID_MAIN, 'res', `${resourceName}.xml`) });
}

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readFileSync(resolveOutput('ios/Tickover', fileName), 'utf8'));
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS) cpSync(input, resolveOutput(input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), resolveOutput('node_modules'), 'junction');
  runExpo(EXPO_CLI_PATH, 'prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android project', () => {
  test('requests only the permissions for sync, reminders and haptics', async () => {
    expect(await readAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the other permissions that libraries declare', async () => {
    expect(await readAndroidPermissions({ isRemoved: true })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows backups', async () => {
    expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(await readAndroidManifest())).toBe(
      true,
    );
  });

  test('backs up the task databases and not the session token on Android 12 and higher', async () => {
    expect(await readBackupRules('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [DATABASES_ONLY],
        'device-transfer': [DATABASES_ONLY],
      },
    });
  });

  test('backs up the task databases and not the session token on Android 11 and lower', async () => {
    expect(await readBackupRules('android:fullBackupContent')).toEqual({
      'full-backup-content': DATABASES_ONLY,
    });
  });

  test.each(['drawable-xxxhdpi/ic_notification.png', 'mipmap-xxxhdpi/ic_launcher_monochrome.webp'])(
    'has the icon %s',
    (resourcePath) => {
      expect(existsSync(resolveOutput(ANDROID_MAIN, 'res', resourcePath))).toBe(true);
    },
  );
});

describe('iOS project', () => {
  test("asks for no permission but the development client's local network access", () => {
    const keys = Object.keys(readPlist('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('declares every language of the app', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('declares the account data, and no tracking, in its privacy manifest', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress' },
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeUserID' },
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeOtherUserContent' },
      ],
    });
  });

  test('links the module that includes the task databases in backups', () => {
    const autolinkingPath = require.resolve('expo/bin/autolinking');

    const output = runExpo(autolinkingPath, 'resolve', '--platform', 'apple', '--json');

    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({ packageName: 'database-backup' }),
    );
  });
});
