import path from 'node:path';
import { createDirectoryFileStore } from '../../../test/fakes/adapters/directoryFileStore.js';
import { DATA_DIRECTORY } from '../../scripts/directories.js';

export function createDevAttachmentAdapters() {
  return { fileStore: createDirectoryFileStore(path.join(DATA_DIRECTORY, 'files')) };
}
