import { spawnSync } from 'node:child_process';

function runPreviewImport(...parameters) {
  return spawnSync(process.execPath, ['dev/scripts/previewImport.js', ...parameters], {
    encoding: 'utf8',
  });
}

test('prints the items and the invalid row numbers as JSON', () => {
  const { stdout } = runPreviewImport(
    'test/fixtures/import/three-rows-one-invalid.csv',
    '--locale',
    'en',
  );

  expect(JSON.parse(stdout)).toMatchObject({
    items: [{ costCents: 100_000 }, { costCents: 161_050 }],
    invalidRowNumbers: [4],
  });
});

test('prints the cause and exits with 1 for an unreadable file', () => {
  expect(runPreviewImport('src/assets/icon.png')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('neither text nor a workbook'),
  });
});
