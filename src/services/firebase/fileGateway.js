import { UPLOAD_FIELDS_HEADER } from '../../../core/attachments/attachment.js';
import { AppError } from '../../../core/errors/appError.js';
import { convertFirebaseError } from './firebaseErrors.js';

// Enough for 15 MB at 0.5 Mbit/s.
const TRANSFER_TIMEOUT_MS = 300_000;

/** Transfers attachment files. `target` is `{ attachmentId, variant }`. */
export function createFileGateway({ auth, getFunctionUrl }) {
  async function sendRequest(target, { headers, signal, ...options }, readBody) {
    const authorization = `Bearer ${await auth.getIdToken()}`;
    const url = `${getFunctionUrl('transferAttachment')}?${new URLSearchParams(target)}`;
    const timeoutSignal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        ...options,
        headers: { ...headers, authorization },
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      if (!response.ok) {
        throw await readError(response);
      }
      return await readBody?.(response);
    } catch (error) {
      throw error instanceof AppError ? error : new AppError('networkUnavailable', error.message);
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
    downloadFile: (target, { signal } = {}) => sendRequest(target, { signal }, readBytes),
    deleteAttachment: (attachmentId) => sendRequest({ attachmentId }, { method: 'DELETE' }),
  };
}

/** On Android, Expo's fetch resolves to the bytes received so far if the connection drops. */
async function readBytes(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const expectedLength = Number(response.headers.get('Content-Length'));
  if (bytes.length < expectedLength) {
    throw new AppError('networkUnavailable', `received ${bytes.length} of ${expectedLength} bytes`);
  }
  return bytes;
}

async function readError(response) {
  const body = await response.json().catch(() => null);
  return body?.error
    ? convertFirebaseError(body.error)
    : new AppError('serviceUnavailable', `transferAttachment responded with ${response.status}`);
}
