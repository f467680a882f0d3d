import { UPLOAD_FIELDS_HEADER } from '../../../core/attachments/attachment.js';
import { AppError } from '../../../core/errors/appError.js';
import { convertFirebaseError } from './firebaseErrors.js';

// Enough for 15 MB at 0.5 Mbit/s.
const TRANSFER_TIMEOUT_MS = 300_000;

/** Transfers attachment files. `target` is `{ attachmentId, variant }`. */
export function createFileGateway({ auth, getFunctionUrl }) {
  async function sendRequest(target, { headers, ...options }, readBody) {
    const authorization = `Bearer ${await auth.getIdToken()}`;
    const url = `${getFunctionUrl('transferAttachment')}?${new URLSearchParams(target)}`;
    const controller = new AbortController();
    const timerId = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        ...options,
        headers: { ...headers, authorization },
        signal: controller.signal,
      });
      if (!response.ok) {
        throw await readError(response);
      }
      return await readBody?.(response);
    } catch (error) {
      throw error instanceof AppError ? error : new AppError('networkUnavailable', error.message);
    } finally {
      clearTimeout(timerId);
    }
  }

  return {
    /** Resolves to the attachment record. */
    uploadFile(target, { kind, name, mime, bytes }) {
      const fields = new URLSearchParams({ kind, name: name ?? '' }).toString();
      const headers = { 'Content-Type': mime, [UPLOAD_FIELDS_HEADER]: fields };
      const options = { method: 'PUT', headers, body: bytes };
      return sendRequest(target, options, (response) => response.json());
    },
    downloadFile: async (target) =>
      new Uint8Array(await sendRequest(target, {}, (response) => response.arrayBuffer())),
    deleteAttachment: (attachmentId) => sendRequest({ attachmentId }, { method: 'DELETE' }),
  };
}

async function readError(response) {
  const body = await response.json().catch(() => null);
  return body?.error
    ? convertFirebaseError(body.error)
    : new AppError('serviceUnavailable', `transferAttachment responded with ${response.status}`);
}
