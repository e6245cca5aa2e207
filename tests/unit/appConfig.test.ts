import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android does not copy the data to the cloud', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS does not copy the data to the cloud', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the Android database may grow to 64 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});

test('the Android manifest requests only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(permissions.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('iOS has no entitlements', () => {
  expect(ios.entitlements).toEqual({});
});

test('iOS asks for no protected resource', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the native interface follows the colour scheme', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});
