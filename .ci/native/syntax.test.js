import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import { listFiles, readText, readXmlElements, runProgram } from './files.js';

function listErrorLines(node) {
  if (node.isError || node.isMissing) {
    return [node.startPosition.row + 1];
  }
  return node.children.filter((child) => child.hasError).flatMap(listErrorLines);
}

for (const filePath of listFiles('modules', '.swift')) {
  test(`${filePath} parses`, () => {
    const parser = new Parser();
    parser.setLanguage(Swift);

    const { rootNode } = parser.parse(readText(filePath));

    assert.ok(!rootNode.hasError, `syntax errors on lines ${listErrorLines(rootNode)}`);
  });
}

for (const filePath of listFiles('modules', '.xml', '.plist')) {
  test(`${filePath} parses`, () => {
    assert.doesNotThrow(() => readXmlElements(filePath));
  });
}

test('every Kotlin file parses', () => {
  const configPath = path.join(import.meta.dirname, 'ktlint.editorconfig');

  assert.doesNotThrow(() =>
    runProgram('ktlint', [`--editorconfig=${configPath}`, ...listFiles('modules', '.kt')]),
  );
});
