import { fromBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '../../../core/errors/appError.js';

/**
 * One user's attachment files in memory. It reads these scenario keys:
 *
 *   attachmentFiles     base64 content by attachment id; null keeps that download pending
 *   uploadErrorCode     rejects every upload with this code
 */
export function createFakeFileGateway(records, { requireOnline, scenario }) {
  const { attachmentFiles = {}, uploadErrorCode = null } = scenario;
  const gateway = {
    uploadErrorCode,
    /** The uploaded bytes, by `<attachmentId>.<variant>`. */
    uploadedFiles: new Map(),

    async uploadFile({ attachmentId, variant }, { kind, name, mime, sizeBytes, createdAt, bytes }) {
      requireOnline();
      if (gateway.uploadErrorCode) {
        throw new AppError(gateway.uploadErrorCode, 'the fake file gateway rejected the upload');
      }
      gateway.uploadedFiles.set(`${attachmentId}.${variant}`, bytes);
      const hasThumbnail = variant === 'thumbnail';
      const attachment = { id: attachmentId, kind, name, mime, sizeBytes, hasThumbnail, createdAt };
      records.writeRecords({
        attachments: { ...records.getRecords().attachments, [attachmentId]: attachment },
      });
      return attachment;
    },

    async downloadFile({ attachmentId, variant }, { signal } = {}) {
      requireOnline();
      const base64 = attachmentFiles[attachmentId];
      if (base64 === null) {
        return new Promise((resolve, reject) => signal?.addEventListener('abort', reject));
      }
      const bytes = base64
        ? fromBase64(base64)
        : gateway.uploadedFiles.get(`${attachmentId}.${variant}`);
      if (!bytes) {
        throw new AppError('notFound', `no file has the attachmentId ${attachmentId}`);
      }
      return bytes;
    },

    async deleteAttachment(attachmentId) {
      requireOnline();
      const { [attachmentId]: deletedAttachment, ...attachments } =
        records.getRecords().attachments;
      records.writeRecords({ attachments });
    },
  };
  return gateway;
}
