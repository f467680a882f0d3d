import { File } from 'expo-file-system';

/** Returns the bytes of a file that a native module wrote to the cache, and leaves no copy there. */
export async function readAndDeleteFile(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
