import { FILE_VARIANTS, UPLOAD_FIELDS_HEADER } from '../../core/attachments/attachment.js';
import { AppError } from '../../core/errors/appError.js';
import { isRecordId } from '../../core/items/fieldValidators.js';
import { convertToHttpsError } from '../callables/defineCallable.js';
import { requireArgument } from '../callables/guards.js';
import { requireValidSession } from '../sessions/sessionStatus.js';
import { deleteAttachment, downloadFile } from './storedAttachments.js';
import { uploadFile } from './uploadFile.js';

/**
 * Serves GET, PUT and DELETE of `?attachmentId=…&variant=original|thumbnail` for the bearer of an
 * ID token. An error has the status and JSON body that a callable would give it.
 */
export async function handleFileRequest(context, request, response) {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    const token = await verifyBearerToken(context, request);
    await requireValidSession(context, token);
    await routeRequest(context, { userId: token.uid, request, response });
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const httpsError = convertToHttpsError(error);
    response.status(httpsError.httpErrorCode.status).json({ error: httpsError.toJSON() });
  }
}

async function verifyBearerToken({ auth }, request) {
  const idToken = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    throw new AppError('signedOut', `the request has no valid ID token: ${error.code}`);
  }
}

async function routeRequest(context, { userId, request, response }) {
  const { attachmentId, variant = 'original' } = request.query;
  requireArgument(isRecordId(attachmentId), 'attachmentId must be a record id');
  requireArgument(FILE_VARIANTS.includes(variant), `variant must be one of ${FILE_VARIANTS}`);
  const target = { userId, attachmentId, variant };

  if (request.method === 'GET') {
    const { bytes, mimeType } = await downloadFile(context, target);
    // Cloud Functions caps a streamed response at 10 MB and a buffered one at 32 MB.
    response.attachment().type(mimeType).send(bytes);
  } else if (request.method === 'PUT') {
    response.json(await uploadFile(context, { ...target, ...readUpload(request) }));
  } else {
    requireArgument(request.method === 'DELETE', 'method must be GET, PUT or DELETE');
    await deleteAttachment(context, target);
    response.status(204).end();
  }
}

function readUpload(request) {
  const fields = new URLSearchParams(request.get(UPLOAD_FIELDS_HEADER));
  return {
    kind: fields.get('kind'),
    name: fields.get('name') || null,
    mimeType: request.get('Content-Type'),
    bytes: request.rawBody ?? Buffer.alloc(0),
  };
}
