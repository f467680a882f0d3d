/*
 * Fails if a production bundle holds a module from dev/ or test/, a fake or a test login.
 *
 *   node .ci/checkBundles.js [distDirectory]
 *
 * It reads the output of `expo export --source-maps --output-dir dist/app` and of
 * scripts/bundleFunctions.js. Hermes bytecode stores ASCII strings verbatim, so they can be searched.
 */
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { FAKE_TOKEN_PREFIX } from '../dev/billing/fakePurchaseToken.js';
import { PROJECT_ID } from '../dev/emulators/emulatorSettings.js';
import { PROJECT_DIRECTORY } from '../dev/scripts/directories.js';
import { DEV_ACCOUNTS, DEV_PASSWORD } from '../dev/seed/seedDevData.js';
import { USER } from '../test/support/builders.js';

const FORBIDDEN_MODULE_PATTERN = /^(dev|test)\//;
const FORBIDDEN_STRINGS = [
  FAKE_TOKEN_PREFIX,
  PROJECT_ID,
  DEV_PASSWORD,
  USER.password,
  ...DEV_ACCOUNTS.map(({ email }) => email),
];

const TARGETS = [
  ...['ios', 'android'].map((platform) => ({
    directory: `app/_expo/static/js/${platform}`,
    extension: '.hbc',
    requiredModule: 'src/App.js',
    listModules: listSourceMapModules,
  })),
  {
    directory: 'functions',
    extension: '.js',
    requiredModule: 'functions/createFunctions.js',
    listModules: listEsbuildModules,
  },
];

function listSourceMapModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source) => source.replace(`${PROJECT_DIRECTORY}/`, '').replace(/^\//, ''));
}

/** esbuild starts each module with a comment that holds its path. */
function listEsbuildModules(bundlePath) {
  return [...readFileSync(bundlePath, 'utf8').matchAll(/^\/\/ (\S+)$/gm)].map((match) => match[1]);
}

function listViolations(distDirectory, { directory, extension, requiredModule, listModules }) {
  const bundleDirectory = path.join(distDirectory, directory);
  const bundlePaths = (existsSync(bundleDirectory) ? readdirSync(bundleDirectory) : [])
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(bundleDirectory, fileName));
  const modulePaths = bundlePaths.flatMap(listModules);
  if (!modulePaths.includes(requiredModule)) {
    return [`${directory} has no ${extension} bundle with the module ${requiredModule}`];
  }
  const content = Buffer.concat(bundlePaths.map((bundlePath) => readFileSync(bundlePath)));
  return [
    ...modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath)),
    ...FORBIDDEN_STRINGS.filter((text) => content.includes(text)),
  ].map((match) => `${directory} contains ${match}`);
}

const distDirectory = process.argv[2] ?? path.join(PROJECT_DIRECTORY, 'dist');
const violations = TARGETS.flatMap((target) => listViolations(distDirectory, target));
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The production bundles hold no fake and no test login.');
}
