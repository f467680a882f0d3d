// Relative paths start at the project root, the working directory of .ci/checkNative.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

const BUILD_OUTPUT_PATTERN = /(^|\/)\.?build\//;

/** Lists the source files under `directory` whose names end in one of `suffixes`. */
export function listFiles(directory, ...suffixes) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => suffixes.some((suffix) => name.endsWith(suffix)))
    .filter((name) => !BUILD_OUTPUT_PATTERN.test(name))
    .map((name) => path.join(directory, name));
}

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the elements named `tagName`. Throws unless the file is well-formed XML. */
export function readXmlElements(filePath, tagName = '*') {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return [...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)];
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'zecchino-native-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the program's standard output. Throws, with all its output, unless it exits with 0. */
export function runProgram(program, parameters, options) {
  const { status, stdout, stderr } = spawnSync(program, parameters, {
    encoding: 'utf8',
    ...options,
  });
  if (status !== 0) {
    throw new Error(`${program} exited with status ${status}\n${stdout}\n${stderr}`);
  }
  return stdout;
}
