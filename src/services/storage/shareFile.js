import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const EXPORT_DIRECTORY = 'exports';

/** Returns a URI for a file to share. `fileName` must be built by the app, not typed by a user. */
export function getExportUri({ fileSystem }, fileName) {
  return fileSystem.getTemporaryUri(`${EXPORT_DIRECTORY}/${fileName}`);
}

/**
 * Deletes every exported file. This runs at launch, at sign-out and before each export, and not
 * when the share sheet closes: on Android the receiving app may read the file after that.
 */
export function deleteExportedFiles({ fileSystem }) {
  return fileSystem.deleteDirectory(fileSystem.getTemporaryUri(EXPORT_DIRECTORY));
}

/** Opens the share sheet for `content`, which is text or bytes. */
export async function shareContent(services, { fileName, mimeType, content }) {
  await deleteExportedFiles(services);
  const uri = getExportUri(services, fileName);
  const bytes = typeof content === 'string' ? utf8fromStringLoose(content) : content;
  await services.fileSystem.writeBytes(uri, bytes);
  await services.sharing.shareFile({ uri, mimeType });
}
