import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { readDisplayCases } from '../../test/support/widgetCases.js';
import { createTemporaryDirectory, runProgram } from './files.js';

const DISPLAY_DIRECTORY = 'modules/widget/android/src/main/java/app/zecchino/widget/display';

/** Kotlin's standard library has no JSON parser, so the cases reach it as map and list literals. */
function convertToKotlin(value) {
  if (Array.isArray(value)) {
    return `listOf<Any?>(${value.map(convertToKotlin).join(', ')})`;
  }
  if (typeof value === 'object' && value !== null) {
    const pairs = Object.keys(value).map((key) => `"${key}" to ${convertToKotlin(value[key])}`);
    return `mapOf<String, Any?>(${pairs.join(', ')})`;
  }
  return Number.isInteger(value) ? `${value}.0` : JSON.stringify(value).replaceAll('$', '\\$');
}

// One lambda per case keeps each method under the JVM's limit of 64 KB.
function buildMainSource(displayCases) {
  const lambdas = displayCases.map((displayCase) => `{ ${convertToKotlin(displayCase)} }`);
  return `fun main() = runDisplayCases(listOf(\n${lambdas.join(',\n')}\n))\n`;
}

test('the Kotlin display function passes every case', () => {
  const displayCases = readDisplayCases();
  const outputDirectory = createTemporaryDirectory();
  const mainPath = path.join(outputDirectory, 'Main.kt');
  const runnerPath = path.join(import.meta.dirname, 'DisplayCaseRunner.kt');
  writeFileSync(mainPath, buildMainSource(displayCases));

  runProgram('kotlinc', [DISPLAY_DIRECTORY, runnerPath, mainPath, '-d', outputDirectory]);
  const output = runProgram('kotlin', ['-classpath', outputDirectory, 'MainKt']);

  assert.deepEqual(
    output.trim().split('\n'),
    displayCases.map(({ name }) => `passed: ${name}`),
  );
});
