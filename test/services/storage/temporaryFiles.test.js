import { pickFileBytes } from '../../../src/services/storage/pickFile.js';
import { shareContent } from '../../../src/services/storage/shareFile.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';

const PICKED_FILE = { name: 'oro.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2, 3) };

test('the picker’s copy is deleted once it is read', async () => {
  const platform = createFakeBasePlatform({ pickedFile: PICKED_FILE });

  await pickFileBytes(platform, { maxSizeBytes: 3 });

  expect(platform.fileSystem.entries.size).toBe(0);
});

test('the picker’s copy of an oversized file is deleted', async () => {
  const platform = createFakeBasePlatform({ pickedFile: PICKED_FILE });

  await expect(pickFileBytes(platform, { maxSizeBytes: 2 })).rejects.toMatchObject({
    code: 'fileTooLarge',
  });

  expect(platform.fileSystem.entries.size).toBe(0);
});

test('an export deletes the previous one', async () => {
  const platform = createFakeBasePlatform();
  await shareContent(platform, { fileName: 'first.json', content: '{}' });

  await shareContent(platform, { fileName: 'second.json', content: '{}' });

  expect([...platform.fileSystem.entries.keys()]).toEqual([expect.stringContaining('second.json')]);
});
