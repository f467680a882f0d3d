import { Directory, File, Paths } from 'expo-file-system';

function createEmptyFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Reads return null for a missing file. Writes replace the file and create its directories. */
export const fileSystem = {
  getPrivateUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getTemporaryUri: (relativePath) => Paths.join(Paths.cache, relativePath),

  async readBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.bytes() : null;
  },
  async readText(uri) {
    const file = new File(uri);
    return file.exists ? file.text() : null;
  },
  writeBytes: async (uri, bytes) => createEmptyFile(uri).write(bytes),
  writeText: async (uri, text) => createEmptyFile(uri).write(text),
  /** The file must exist. */
  appendBytes: async (uri, bytes) => new File(uri).write(bytes, { append: true }),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),
};
