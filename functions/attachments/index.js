import { onRequest } from 'firebase-functions/https';
import { handleFileRequest } from './handleFileRequest.js';

// Any origin may call, because the only credential is a bearer token that no browser adds by itself.
// Each request buffers up to 15 MB, which limits how many one instance can serve at a time.
const OPTIONS = { cors: true, memory: '1GiB', concurrency: 16, timeoutSeconds: 300 };

export function createAttachmentFunctions(context) {
  return {
    transferAttachment: onRequest(OPTIONS, (request, response) =>
      handleFileRequest(context, request, response),
    ),
  };
}
