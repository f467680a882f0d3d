import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDirectoryFileStore } from './directoryFileStore.js';

const processDirectory = path.join(tmpdir(), `zecchino-files-${randomUUID()}`);
process.once('exit', () => rmSync(processDirectory, { recursive: true, force: true }));

export function createFakeAttachmentAdapters() {
  return { fileStore: createDirectoryFileStore(path.join(processDirectory, randomUUID())) };
}
