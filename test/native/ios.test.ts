import { parse } from '@bacons/xcode/json';
import { existsSync } from 'node:fs';
import { join, posix } from 'node:path';
import sharp from 'sharp';
import { captures, FONTS, nativeFiles, read, readPlist, ROOT, source } from './files';

const { objects, rootObject } = parse(read('ios/Kiteday.xcodeproj/project.pbxproj'));
const project = objects[rootObject];
const all = (ids) => ids.map((id) => objects[id]);

function pathOf(id) {
  if (id === project.mainGroup) return 'ios';
  const { path = '', sourceTree } = objects[id];
  if (sourceTree === 'SOURCE_ROOT') return posix.join('ios', path);
  const group = Object.keys(objects).find((key) => objects[key].children?.includes(id));
  return posix.join(pathOf(group), path);
}

function target(name) {
  const id = project.targets.find((each) => objects[each].name === name);
  const phases = all(objects[id].buildPhases);
  const files = (isa) =>
    all(phases.find((phase) => phase.isa === isa).files).map(({ fileRef }) => pathOf(fileRef));
  const configurations = all(objects[objects[id].buildConfigurationList].buildConfigurations);
  const settings = configurations.map(({ buildSettings }) => buildSettings);
  return {
    ...objects[id],
    id,
    phases,
    settings,
    sources: files('PBXSourcesBuildPhase'),
    resources: files('PBXResourcesBuildPhase'),
    info: readPlist(`ios/${settings[0].INFOPLIST_FILE}`),
  };
}

const targets = ['Kiteday', 'KitedayWidgets', 'KitedayWatch'].map(target);
const [app, widgets, watch] = targets;
const inBoth = (settings) => [settings, settings];

test("the app has Kiteday's name, id and link scheme, on portrait iPhones", () => {
  expect(app.settings).toMatchObject(inBoth({ PRODUCT_BUNDLE_IDENTIFIER: 'sg.kiteday.app' }));
  expect(app.settings.map((each) => String(each.TARGETED_DEVICE_FAMILY))).toEqual(inBoth('1'));
  expect(app.info).toMatchObject({
    CFBundleDisplayName: 'Kiteday',
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['kiteday'] }],
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    UIUserInterfaceStyle: 'Automatic',
  });
});

test('the app adopts scenes, without which iOS 27 will not launch it', () => {
  const [scene] =
    app.info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, name, parent] = /^class (\w+): (\w+)/m.exec(source('SceneDelegate.swift'));
  expect(scene.UISceneDelegateClassName).toBe(`$(PRODUCT_MODULE_NAME).${name}`);
  expect(read(`node_modules/expo/ios/AppDelegates/${parent}.swift`)).toContain(`open class ${parent}:`);
});

test('the link that opens a scene waits for a notification that React Native posts', () => {
  const [name] = captures(source('SceneDelegate.swift'), /Notification\.Name\("(\w+)"\)/g);
  const react = 'node_modules/react-native/React';
  expect(read(`${react}/Base/RCTRootView.m`)).toContain(`${name} = @"${name}"`);
  expect(read(`${react}/Fabric/Mounting/ComponentViews/Root/RCTRootComponentView.mm`)).toContain(
    `postNotificationName:${name}`,
  );
});

test('the widgets are a WidgetKit extension with all five families', () => {
  expect(widgets.productType).toBe('com.apple.product-type.app-extension');
  expect(widgets.settings).toMatchObject(inBoth({ PRODUCT_BUNDLE_IDENTIFIER: 'sg.kiteday.app.widgets' }));
  expect(widgets.info.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
  expect(source('AirWidget.swift')).toContain(
    '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
  );
});

test("the watch app is built for watchOS as the phone app's companion", () => {
  expect(watch.productType).toBe('com.apple.product-type.application');
  expect(watch.settings).toMatchObject(
    inBoth({ PRODUCT_BUNDLE_IDENTIFIER: 'sg.kiteday.app.watchkitapp', SDKROOT: 'watchos' }),
  );
  expect(watch.info).toMatchObject({ WKApplication: true, WKCompanionAppBundleIdentifier: 'sg.kiteday.app' });
});

test.each([
  { ...widgets, destination: { dstSubfolderSpec: 13, dstPath: '' } },
  { ...watch, destination: { dstSubfolderSpec: 16, dstPath: '$(CONTENTS_FOLDER_PATH)/Watch' } },
])('the app builds and embeds $name', ({ id, productReference, destination }) => {
  expect(all(app.dependencies).map((dependency) => dependency.target)).toContain(id);
  const embed = app.phases.findIndex(({ files }) =>
    all(files).some(({ fileRef }) => fileRef === productReference),
  );
  expect(app.phases[embed]).toMatchObject({ isa: 'PBXCopyFilesBuildPhase', ...destination });
  // Embedding after a script that reads Info.plist gives Xcode a dependency cycle.
  expect(embed).toBeLessThan(
    app.phases.findIndex(({ shellScript }) => shellScript?.includes('INFOPLIST_PATH')),
  );
});

test.each([app, widgets])('$name is entitled to the App Group that holds the snapshot', ({ settings }) => {
  const [group] = captures(source('GlanceStore.swift'), /"(group\.[\w.]+)"/g);
  const entitlements = settings.map((each) => readPlist(`ios/${each.CODE_SIGN_ENTITLEMENTS}`));
  expect(entitlements).toEqual(inBoth({ 'com.apple.security.application-groups': [group] }));
});

test.each([
  { ...app, own: /^ios\/Kiteday\/.*swift$/ },
  { ...widgets, own: /^ios\/(KitedayWidgets|Shared)\/.*swift$|GlanceStore\.swift$/ },
  { ...watch, own: /^ios\/(KitedayWatch|Shared)\/.*swift$/ },
])('$name compiles all its Swift files, with one entry point', ({ sources, own }) => {
  const ours = sources.filter((path) => !path.includes('/Pods/'));
  expect(ours.sort()).toEqual(nativeFiles(own).sort());
  expect(ours.filter((path) => /^@main$/m.test(read(path)))).toHaveLength(1);
});

test.each(targets)('$name carries the fonts and the privacy manifest', ({ resources, info }) => {
  expect(resources.filter((path) => !existsSync(join(ROOT, path)))).toEqual([]);
  const wanted = ['ios/Shared/PrivacyInfo.xcprivacy', ...FONTS.map((font) => `assets/fonts/${font}`)];
  expect(resources).toEqual(expect.arrayContaining(wanted));
  expect(info.UIAppFonts).toEqual(FONTS);
});

test('the app asks for an approximate location and nothing else', () => {
  expect(app.info.NSLocationDefaultAccuracyReduced).toBe(true);
  // The first is never shown. The App Store wants it because the location library could ask for it.
  expect(Object.keys(app.info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('the background check is declared, and no other background mode', () => {
  expect(app.info.UIBackgroundModes).toEqual(['fetch']);
  expect(app.info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
});

test('only a debug build may use http', () => {
  expect(app.info.NSAppTransportSecurity).toBeUndefined();
  const scripts = app.phases.filter(({ shellScript }) => shellScript?.includes('NSAppTransportSecurity'));
  expect(scripts).toMatchObject([
    { shellScript: expect.stringContaining('if [ "$CONFIGURATION" = Debug ]') },
  ]);
});

test("the privacy manifest rules out tracking and covers the App Group's defaults", () => {
  const manifest = readPlist('ios/Shared/PrivacyInfo.xcprivacy');
  expect(manifest.NSPrivacyTracking).toBe(false);
  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons);
  expect(reasons).toContain('1C8F.1');
});

test.each(nativeFiles(/(appiconset|imageset)\/Contents\.json$/))('%s has its images', async (path) => {
  const names = captures(read(path), /"filename" : "(.+)"/g);
  expect(names).not.toEqual([]);
  for (const name of names) {
    const image = await sharp(join(ROOT, path, '..', name)).metadata();
    expect(image).toMatchObject(
      path.includes('AppIcon') ? { width: 1024, hasAlpha: false } : { hasAlpha: true },
    );
  }
});
