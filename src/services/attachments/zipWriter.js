/*
 * JSZip reads only Node.js streams lazily, and keeps any other input in memory until the whole
 * archive is generated. So each file is zipped on its own, its entry is appended to the output
 * file, and the central directory is written last.
 * Offsets are from sections 4.3.12 and 4.3.16 of the ZIP specification (APPNOTE.TXT).
 */
const ENTRY_OFFSET_POSITION = 42;
const END_RECORD = {
  length: 22,
  signature: 0x06054b50,
  diskEntryCountPosition: 8,
  entryCountPosition: 10,
  directorySizePosition: 12,
  directoryOffsetPosition: 16,
};
const IS_LITTLE_ENDIAN = true;

/** Writes a ZIP archive to `uri` with one file in memory at a time. */
export async function createZipWriter(fileSystem, uri) {
  const { default: JSZip } = await import('jszip');
  const directoryRecords = [];
  let entriesSizeBytes = 0;
  await fileSystem.writeBytes(uri, new Uint8Array());

  return {
    async addFile(fileName, bytes) {
      const archive = await new JSZip().file(fileName, bytes).generateAsync({ type: 'uint8array' });
      const { entry, directoryRecord } = splitArchive(archive);
      createView(directoryRecord).setUint32(
        ENTRY_OFFSET_POSITION,
        entriesSizeBytes,
        IS_LITTLE_ENDIAN,
      );
      await fileSystem.appendBytes(uri, entry);
      directoryRecords.push(directoryRecord);
      entriesSizeBytes += entry.length;
    },

    async finishArchive() {
      for (const record of [
        ...directoryRecords,
        buildEndRecord(directoryRecords, entriesSizeBytes),
      ]) {
        await fileSystem.appendBytes(uri, record);
      }
    },
  };
}

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** `directoryRecord` is a copy, so keeping it does not keep the file's bytes in memory. */
function splitArchive(archive) {
  const endRecord = createView(archive.subarray(-END_RECORD.length));
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffsetPosition, IS_LITTLE_ENDIAN);
  return {
    entry: archive.subarray(0, directoryOffset),
    directoryRecord: archive.slice(directoryOffset, -END_RECORD.length),
  };
}

function buildEndRecord(directoryRecords, directoryOffset) {
  const directorySize = directoryRecords.reduce((sum, record) => sum + record.length, 0);
  const record = new Uint8Array(END_RECORD.length);
  const view = createView(record);
  view.setUint32(0, END_RECORD.signature, IS_LITTLE_ENDIAN);
  view.setUint16(END_RECORD.diskEntryCountPosition, directoryRecords.length, IS_LITTLE_ENDIAN);
  view.setUint16(END_RECORD.entryCountPosition, directoryRecords.length, IS_LITTLE_ENDIAN);
  view.setUint32(END_RECORD.directorySizePosition, directorySize, IS_LITTLE_ENDIAN);
  view.setUint32(END_RECORD.directoryOffsetPosition, directoryOffset, IS_LITTLE_ENDIAN);
  return record;
}
