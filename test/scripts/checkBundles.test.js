import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const IOS_BUNDLE = 'app/_expo/static/js/ios/index.hbc';
const ANDROID_BUNDLE = 'app/_expo/static/js/android/index.hbc';

const buildSourceMap = (...sources) => JSON.stringify({ sources: ['/src/App.js', ...sources] });

const CLEAN_FILES = {
  [IOS_BUNDLE]: 'bytecode',
  [`${IOS_BUNDLE}.map`]: buildSourceMap('/node_modules/library/dev/index.js'),
  [ANDROID_BUNDLE]: 'bytecode',
  [`${ANDROID_BUNDLE}.map`]: buildSourceMap(),
  'functions/index.js': '// functions/createFunctions.js\n',
};

function checkBundles(files) {
  const distDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(distDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  const { status, stderr } = spawnSync(process.execPath, ['.ci/checkBundles.js', distDirectory]);
  rmSync(distDirectory, { recursive: true });
  return { status, stderr: stderr.toString() };
}

const buildFailure = (text) => ({ status: 1, stderr: expect.stringContaining(text) });

test('accepts bundles of production code', () => {
  expect(checkBundles(CLEAN_FILES).status).toBe(0);
});

test('rejects an app bundle with a module from dev/', () => {
  const sourceMap = buildSourceMap('/dev/billing/fakeAppStore.js');

  const result = checkBundles({ ...CLEAN_FILES, [`${ANDROID_BUNDLE}.map`]: sourceMap });

  expect(result).toEqual(buildFailure('android contains dev/billing/fakeAppStore.js'));
});

test('rejects a functions bundle with a module from test/', () => {
  const bundle = '// test/fakes/simulatedPrices.js\n// functions/createFunctions.js\n';

  const result = checkBundles({ ...CLEAN_FILES, 'functions/index.js': bundle });

  expect(result).toEqual(buildFailure('functions contains test/fakes/simulatedPrices.js'));
});

test('rejects a test login in bytecode', () => {
  const result = checkBundles({ ...CLEAN_FILES, [IOS_BUNDLE]: '\0titledemo@example.comlabel\0' });

  expect(result).toEqual(buildFailure('ios contains demo@example.com'));
});

test('fails when there is no bundle to check', () => {
  expect(checkBundles({})).toEqual(buildFailure('has no .hbc bundle'));
});
