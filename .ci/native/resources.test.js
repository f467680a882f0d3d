import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { listFiles, readText, readXmlElements } from './files.js';

const ANDROID_DIRECTORY = 'modules/widget/android/src/main';
const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;
const MANIFEST_PATH = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
const EXTENSION_DIRECTORY = 'modules/widget/ios/Extension';

// A subset of what RemoteViews can inflate. Any view outside its list, even Space, fails at run time.
const REMOTE_VIEW_TAGS = ['FrameLayout', 'LinearLayout', 'ImageView', 'TextView', 'include'];

/** Returns each match of `pattern` in `filePaths`, as its groups joined by a slash. */
function findMatches(filePaths, pattern) {
  const matches = filePaths.flatMap((filePath) => [...readText(filePath).matchAll(pattern)]);
  assert.notEqual(matches.length, 0, `${pattern} matches nothing in ${filePaths}`);
  return matches.map((match) => match.slice(1).join('/'));
}

function assertSubset(values, allowedValues) {
  assert.deepEqual(
    values.filter((value) => !allowedValues.includes(value)),
    [],
  );
}

/** Returns the `type/name` of each resource that a file defines for every configuration. */
function listDefaultResources(filePath) {
  const directoryName = path.basename(path.dirname(filePath));
  if (directoryName !== 'values') {
    return [`${directoryName}/${path.parse(filePath).name}`];
  }
  return readXmlElements(filePath)
    .filter((element) => element.parentNode.nodeName === 'resources')
    .map((element) => `${element.tagName}/${element.getAttribute('name')}`);
}

function listTranslatableStrings(directoryName) {
  return readXmlElements(`${RESOURCE_DIRECTORY}/${directoryName}/strings.xml`, 'string')
    .filter((element) => element.getAttribute('translatable') !== 'false')
    .map((element) => element.getAttribute('name'));
}

test('every Android resource that XML or Kotlin references exists', () => {
  const xmlPaths = listFiles('modules', '.xml');
  const definitions = [
    ...listFiles(RESOURCE_DIRECTORY, '.xml').flatMap(listDefaultResources),
    ...findMatches(xmlPaths, /"@\+(id)\/(\w+)/g),
  ];

  const references = [
    ...findMatches(xmlPaths, /[">]@(\w+)\/([\w.]+)/g),
    ...findMatches(listFiles('modules', '.kt'), /(?<![\w.])R\.(\w+)\.(\w+)/g),
  ];

  assertSubset(references, definitions);
});

test('the widget layouts use only views that RemoteViews supports', () => {
  const tagNames = listFiles(`${RESOURCE_DIRECTORY}/layout`, '.xml')
    .flatMap((filePath) => readXmlElements(filePath))
    .map((element) => element.tagName);

  assertSubset(tagNames, REMOTE_VIEW_TAGS);
});

test('the manifest declares the receiver as an app widget provider', () => {
  const [receiver] = readXmlElements(MANIFEST_PATH, 'receiver');

  const names = ['action', 'meta-data'].map((tagName) =>
    receiver.getElementsByTagName(tagName)[0].getAttribute('android:name'),
  );

  assert.deepEqual(names, [
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android.appwidget.provider',
  ]);
});

for (const [tagName, baseClass] of [
  ['receiver', 'AppWidgetProvider'],
  ['service', 'JobService'],
]) {
  test(`the manifest's ${tagName} names a Kotlin subclass of ${baseClass}`, () => {
    const [element] = readXmlElements(MANIFEST_PATH, tagName);
    const nameParts = element.getAttribute('android:name').split('.');

    const source = readText(`${ANDROID_DIRECTORY}/java/${nameParts.join('/')}.kt`);

    assert.ok(source.includes(`class ${nameParts.at(-1)} : ${baseClass}()`));
  });
}

test('the manifest excludes all app data from device-to-device transfers', () => {
  const [application] = readXmlElements(MANIFEST_PATH, 'application');
  const rulesName = application.getAttribute('android:dataExtractionRules').replace('@', '');

  const excludedDomains = readXmlElements(`${RESOURCE_DIRECTORY}/${rulesName}.xml`, 'exclude')
    .filter((element) => element.parentNode.nodeName === 'device-transfer')
    .map((element) => element.getAttribute('domain'));

  assert.deepEqual(excludedDomains, ['root', 'file', 'database', 'sharedpref', 'external']);
});

test('every Android string has an Italian translation', () => {
  assert.deepEqual(listTranslatableStrings('values-it'), listTranslatableStrings('values'));
});

for (const language of ['en', 'it']) {
  test(`every string key in Swift is defined in ${language}.lproj`, () => {
    const stringsPath = `${EXTENSION_DIRECTORY}/${language}.lproj/Localizable.strings`;

    const keys = findMatches(listFiles(EXTENSION_DIRECTORY, '.swift'), /"(widget_\w+)"/g);

    assertSubset(keys, findMatches([stringsPath], /^"(\w+)" = ".+";$/gm));
  });
}
