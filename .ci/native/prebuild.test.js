import assert from 'node:assert/strict';
import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { XcodeProject } from '@bacons/xcode';
import { LINK_PREFIX } from '../../core/links/links.js';
import {
  createTemporaryDirectory,
  listFiles,
  readText,
  readXmlElements,
  runProgram,
} from './files.js';

// Not the default id, so that a hard-coded identifier fails.
const APP_ID = 'com.example.gold';
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'modules', 'src/assets', 'src/i18n'];
const MODULE_NAMES = ['store-billing', 'widget'];

// Prebuild writes into its project, so it runs on a copy.
const projectDirectory = createTemporaryDirectory();
const resolvePath = (...segments) => path.join(projectDirectory, ...segments);
for (const input of PREBUILD_INPUTS) {
  cpSync(input, resolvePath(input), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
runProjectTool('expo', ['prebuild', '--no-install']);

const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml');
const xcodeProject = XcodeProject.open(resolvePath('ios/Zecchino.xcodeproj/project.pbxproj'));
const [appTarget, widgetTarget] = ['Zecchino', 'ZecchinoWidget'].map((name) =>
  xcodeProject.rootObject.props.targets.find((target) => target.props.name === name),
);

function runProjectTool(name, parameters) {
  return runProgram(resolvePath('node_modules/.bin', name), parameters, {
    cwd: projectDirectory,
    env: { ...process.env, APP_ID, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns the string or strings under `key` in the property list that a build setting names. */
function readPlistStrings(target, settingName, key) {
  const elements = readXmlElements(resolvePath('ios', target.getDefaultBuildSetting(settingName)));
  const keyIndex = elements.findIndex((element) => element.textContent === key);
  assert.notEqual(keyIndex, -1, `${settingName} of ${target.props.name} has no key ${key}`);
  return elements[keyIndex + 1].textContent.trim().split(/\s+/);
}

function readEntitlement(target, key) {
  return readPlistStrings(target, 'CODE_SIGN_ENTITLEMENTS', key);
}

function findLinkedModule(platform, moduleName) {
  const output = runProjectTool('expo-modules-autolinking', ['resolve', '-p', platform, '--json']);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === moduleName);
}

test('the widget target is a WidgetKit extension', () => {
  assert.deepEqual(readPlistStrings(widgetTarget, 'INFOPLIST_FILE', 'NSExtensionPointIdentifier'), [
    'com.apple.widgetkit-extension',
  ]);
});

test('the widget target compiles the Extension directory', () => {
  const [sourceGroup] = widgetTarget.props.fileSystemSynchronizedGroups;
  const parentGroup = xcodeProject.rootObject.props.mainGroup.props.children.find((group) =>
    group.props.children?.includes(sourceGroup),
  );

  const sourcePath = path.join('ios', parentGroup.props.path, sourceGroup.props.path);

  assert.equal(sourcePath, 'modules/widget/ios/Extension');
});

test('the app embeds the widget', () => {
  const embeddedPaths = appTarget.props.buildPhases
    .filter((phase) => phase.props.isa === 'PBXCopyFilesBuildPhase')
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));

  assert.deepEqual(embeddedPaths, ['ZecchinoWidget.appex']);
});

test("the widget's bundle identifier is the app's plus one component", () => {
  const bundleId = widgetTarget.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER');

  assert.equal(bundleId, `${APP_ID}.widget`);
});

test('the widget supports the same iOS versions as the app', () => {
  const [widgetVersion, appVersion] = [widgetTarget, appTarget].map((target) =>
    String(target.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')),
  );

  assert.equal(widgetVersion, appVersion);
});

test('the app and the widget share one App Group', () => {
  const groups = [appTarget, widgetTarget].map((target) =>
    readEntitlement(target, 'com.apple.security.application-groups'),
  );

  assert.deepEqual(groups, [[`group.${APP_ID}`], [`group.${APP_ID}`]]);
});

test('the widget has the entitlement that redacts it on a locked device', () => {
  assert.deepEqual(readEntitlement(widgetTarget, 'com.apple.developer.default-data-protection'), [
    'NSFileProtectionComplete',
  ]);
});

test("the fonts in the widget's Info.plist are in its directory", () => {
  assert.deepEqual(
    readdirSync(resolvePath('modules/widget/ios/Extension/Fonts')),
    readPlistStrings(widgetTarget, 'INFOPLIST_FILE', 'UIAppFonts'),
  );
});

test('the Android app removes the permissions that it does not use', () => {
  const removedNames = readXmlElements(manifestPath, 'uses-permission')
    .filter((element) => element.getAttribute('tools:node') === 'remove')
    .map((element) => element.getAttribute('android:name'));

  assert.ok(removedNames.includes('android.permission.READ_MEDIA_IMAGES'));
  assert.ok(removedNames.includes('android.permission.RECORD_AUDIO'));
  assert.ok(removedNames.includes('android.permission.SYSTEM_ALERT_WINDOW'));
});

test('the Android app disables backups', () => {
  const [application] = readXmlElements(manifestPath, 'application');

  assert.equal(application.getAttribute('android:allowBackup'), 'false');
});

test("the Android app handles the scheme of the widget's links", () => {
  const prefixes = readXmlElements(manifestPath, 'data').map(
    (element) => `${element.getAttribute('android:scheme')}://`,
  );

  assert.ok(prefixes.includes(LINK_PREFIX));
});

for (const moduleName of MODULE_NAMES) {
  test(`autolinking finds the Swift class of ${moduleName}`, () => {
    const { pods, modules } = findLinkedModule('apple', moduleName);

    const sources = listFiles(pods[0].podspecDir, '.swift').map(readText);

    assert.ok(sources.some((source) => source.includes(`class ${modules[0].class}: Module`)));
  });

  test(`autolinking finds the Kotlin class of ${moduleName}`, () => {
    const [{ sourceDir, modules }] = findLinkedModule('android', moduleName).projects;
    const nameParts = modules[0].classifier.split('.');

    const source = readText(`${sourceDir}/src/main/java/${nameParts.join('/')}.kt`);

    assert.ok(source.includes(`class ${nameParts.at(-1)} : Module()`));
  });
}
