import { basename } from 'node:path';
import { captures, nativeFiles, read, readXml, source } from './files';

const phone = readXml('android/app/src/main/AndroidManifest.xml');
const wear = readXml('android/wear/src/main/AndroidManifest.xml');
const [application] = phone.application;

const names = (elements) => elements.map(({ name }) => name);
const actions = (component) => names(component['intent-filter'].flatMap(({ action }) => action));
const receiver = (name) => application.receiver.find((each) => each.name === `.widgets.${name}`);
const permissions = (node) =>
  names(phone['uses-permission'].filter((each) => each.node === node))
    .map((name) => name.replace('android.permission.', ''))
    .sort();

test('the app asks for coarse location, notifications and background checks, and nothing else', () => {
  expect(permissions(undefined)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(permissions('remove')).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM']),
  );
});

test('the app is portrait, opens kiteday:// links, and leaves http to the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application.activity).toMatchObject([
    {
      screenOrientation: 'portrait',
      launchMode: 'singleTask',
      'intent-filter': [{}, { data: [{ scheme: 'kiteday' }] }],
    },
  ]);
});

test('an activity that the system rebuilds follows the new link, and not its first one again', () => {
  const activity = source('MainActivity.kt');
  expect(activity).toMatch(/override fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/);
  expect(activity).toMatch(/savedInstanceState != null.* intent\.setData\(null\)[^}]+super\.onCreate/);
});

test.each([
  ['SmallWidget', '2'],
  ['MediumWidget', '4'],
])('%s is offered on the home and lock screens, %s cells wide', (name, targetCellWidth) => {
  expect(actions(receiver(name))).toEqual(['android.appwidget.action.APPWIDGET_UPDATE']);
  const [provider] = receiver(name)['meta-data'];
  expect(provider.name).toBe('android.appwidget.provider');
  expect(readXml(`android/app/src/main/res/${provider.resource.slice(1)}.xml`)).toMatchObject({
    targetCellWidth,
    widgetCategory: 'home_screen|keyguard',
    initialLayout: '@layout/glance_invitation',
  });
});

test('widgets are redrawn for a new snapshot, a restart, an update and a clock change', () => {
  expect(actions(receiver('RedrawReceiver'))).toEqual([
    ...captures(source('GlanceStore.kt'), /CHANGED = "(.+)"/g),
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
  ]);
});

test.each(nativeFiles(/res\/layout\//))('%s holds only views that a widget may have', (path) => {
  const allowed = ['FrameLayout', 'LinearLayout', 'ImageView', 'TextView', 'include'];
  expect(allowed).toEqual(expect.arrayContaining(captures(read(path), /<([\w.]+)/g)));
});

test('every release bundles the JavaScript afresh', () => {
  const gradle = read('android/app/build.gradle');
  const [ending] = captures(gradle, /endsWith\('(\w+)'\)\) \{\s+task\.outputs\.upToDateWhen \{ false \}/g);
  const plugin = 'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin';
  expect(read(`${plugin}/com/facebook/react/TaskConfiguration.kt`)).toContain(
    `${ending}", BundleHermesCTask`,
  );
});

test('the watch app is in the build, and says that it needs the phone', () => {
  expect(read('android/settings.gradle')).toContain("include ':app', ':shared', ':wear'");
  expect(names(wear['uses-feature'])).toEqual(['android.hardware.type.watch']);
  expect(wear.application[0]['meta-data']).toEqual([
    { name: 'com.google.android.wearable.standalone', value: 'false' },
  ]);
});

describe.each(['app', 'wear'])('the %s module', (module) => {
  const gradle = read(`android/${module}/build.gradle`);
  const files = nativeFiles(new RegExp(`^android/(${module}|shared)/src/`));

  test("has Kiteday's id and the owner's signature", () => {
    expect(gradle).toContain("applicationId 'sg.kiteday.app'");
    expect(gradle).toContain("apply from: '../signing.gradle'");
    expect(gradle).not.toContain('signingConfig');
  });

  test('has every class that its manifest names', () => {
    const [namespace] = captures(gradle, /namespace '(.+)'/g);
    const classes = files
      .filter((path) => path.endsWith('.kt'))
      .flatMap((path) => {
        const [home, ...declared] = captures(read(path), /^(?:package|class) ([\w.]+)/gm);
        return declared.map((name) => `${home}.${name}`);
      });
    const named = captures(
      read(`android/${module}/src/main/AndroidManifest.xml`),
      /android:name="(\.[\w.]+)"/g,
    );
    expect(named).not.toEqual([]);
    expect(classes).toEqual(expect.arrayContaining(named.map((name) => namespace + name)));
  });

  test('has every resource that its code and XML name', () => {
    const text = files
      .filter((path) => !path.endsWith('.png'))
      .map(read)
      .join('\n');
    const defined = [...files.flatMap(resourcesIn), ...captures(text, /@\+(id\/\w+)/g)];
    const inXml = captures(text, /[">]@(\w+\/[\w.]+)/g);
    const inCode = captures(text, /(?<!android\.)\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/'));
    expect(inCode).not.toEqual([]);
    // AppCompat brings the abc_ resources.
    expect(
      [...inXml, ...inCode].filter((name) => !defined.includes(name) && !name.includes('/abc_')),
    ).toEqual([]);
  });
});

function resourcesIn(path) {
  const [type] = captures(path, /\/res\/([a-z]+)/g);
  if (type !== 'values') return type ? [`${type}/${basename(path).split('.')[0]}`] : [];
  return Object.entries(readXml(path)).flatMap(([tag, values]) =>
    names(values).map((name) => `${tag}/${name}`),
  );
}
