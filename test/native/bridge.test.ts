import { execFileSync } from 'node:child_process';
import { HOME_LINK } from '../../src/utils/links';
import { captures, read, ROOT, source } from './files';

/** Asks as the Podfile and settings.gradle do. */
function autolinking(command, platform) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' }));
}

test('autolinking finds the module and the splash screen for iOS', () => {
  const { modules } = autolinking('resolve', 'apple');
  expect(modules.find(({ packageName }) => packageName === 'kiteday-native')).toMatchObject({
    pods: [{ podName: 'KitedayNative' }],
    modules: [{ class: captures(source('KitedayNativeModule.swift'), /public class (\w+): Module/g)[0] }],
  });
  expect(modules.map(({ packageName }) => packageName)).toContain('expo-splash-screen');
});

test('autolinking finds the module for Android', () => {
  const classifier = captures(source('KitedayNativeModule.kt'), /^(?:package|class) ([\w.]+)/gm).join('.');
  const { modules } = autolinking('resolve', 'android');
  expect(modules.find(({ packageName }) => packageName === 'kiteday-native')).toMatchObject({
    projects: [{ modules: [{ classifier }] }],
  });
});

test.each(['ios', 'android'])("autolinking finds the adapters' libraries for %s", (platform) => {
  const { dependencies } = autolinking('react-native-config', platform);
  expect(Object.keys(dependencies)).toEqual(
    expect.arrayContaining([
      '@notifee/react-native',
      '@react-native-community/datetimepicker',
      '@react-native-community/geolocation',
      'react-native-background-fetch',
      'react-native-mmkv',
    ]),
  );
});

test.each(['KitedayNativeModule.swift', 'KitedayNativeModule.kt'])(
  '%s offers what the adapter calls',
  (file) => {
    const adapter = read('adapters/native.ts');
    const module = source(file);
    expect(captures(module, /\bName\("(\w+)"\)/g)).toEqual(
      captures(adapter, /requireNativeModule<\w+>\('(\w+)'/g),
    );
    expect(captures(adapter, /\bnative\.(\w+)\(/g)).toEqual(['publishGlance', 'privateDirectory']);
    expect(captures(module, /\bAsyncFunction\("(\w+)"\)/g)).toEqual(['publishGlance']);
    expect(captures(module, /\bFunction\("(\w+)"\)/g)).toEqual(['privateDirectory']);
  },
);

test('the private directory is outside backups on both platforms', () => {
  expect(source('KitedayNativeModule.swift')).toContain('isExcludedFromBackup = true');
  expect(source('KitedayNativeModule.kt')).toContain('noBackupFilesDir.absolutePath');
});

test('the Apple Watch reads the key that the phone sends', () => {
  const [key] = captures(source('WatchLink.swift'), /updateApplicationContext\(\["(\w+)": json/g);
  expect(source('PhoneLink.swift')).toContain(`context["${key}"]`);
});

test.each(['AirWidgetView.swift', 'Redraw.kt'])('a tap on the widget in %s opens Home', (file) => {
  expect(captures(source(file), /"(\w+:\/\/.*?)"/g)).toEqual([HOME_LINK]);
});
