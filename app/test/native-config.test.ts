import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

function introspect(settings: Record<string, string>) {
  const output = execFileSync('node', [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '..'),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    stdio: 'pipe',
  });
  return JSON.parse(String(output));
}

const config = introspect({ EXPO_PUBLIC_SERVER_URL: 'https://berlina.example.com/' });

test('hands the app its server’s address', () => {
  expect(config.extra).toEqual({ serverUrl: 'https://berlina.example.com', hasGoogleMapsKey: false });
});

test('refuses to build a release without that address', () => {
  expect(() => introspect({ NODE_ENV: 'production' })).toThrow(/A release needs EXPO_PUBLIC_SERVER_URL/);
});

function iosProject() {
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const purposes = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const shipped = purposes.filter((key) => key !== 'NSLocalNetworkUsageDescription');

  test('names only the permissions that it needs', () => {
    expect(purposes.sort()).toEqual([
      'NSCameraUsageDescription',
      // The development client's own, which its build phase strips from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never asked for, but expo-location links Core Motion, and the App Store refuses that without a text.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(shipped)('explains %s in English and Italian', (purpose) => {
    const { en, it } = config.locales;
    expect(infoPlist[purpose]).toBe(en.ios[purpose]);
    expect(it.ios[purpose]).toContain('Berlina');
    expect(it.ios[purpose]).not.toBe(en.ios[purpose]);
  });

  test('may track and fetch in the background', () => {
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
  });

  test('may ask which navigation apps are installed', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['comgooglemaps', 'waze', 'maps']);
  });

  test('opens its own and its server’s links, and claims no push service', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('berlina');
    expect(entitlements).toEqual({ 'com.apple.developer.associated-domains': ['applinks:berlina.example.com'] });
  });
}

function androidProject() {
  const { manifest } = config._internal.modResults.android.manifest;
  const [application] = manifest.application;
  const permissions = (rule: string | undefined) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === rule)
      .map(({ $ }) => $['android:name'].split('android.permission.')[1])
      .sort();
  const dataOf = (filters) => filters.flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($).join(' ')));

  test('names only the permissions that it needs', () => {
    expect(permissions(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('strikes out the ones that libraries would add', () => {
    expect(permissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('may ask which navigation apps are installed', () => {
    expect(dataOf(manifest.queries.flatMap(({ intent }) => intent))).toEqual(['https', 'google.navigation', 'waze']);
  });

  test('opens its own and its server’s links', () => {
    const filters = application.activity[0]['intent-filter'];
    expect(dataOf(filters)).toContain('berlina');
    expect(dataOf(filters.filter(({ $ }) => $?.['android:autoVerify']))).toEqual(
      ['/invite', '/my-jobs', '/alerts'].map((path) => `https berlina.example.com ${path}`),
    );
  });

  test('keeps its data out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
}

describe('the generated project', Platform.select({ ios: iosProject, android: androidProject }));
