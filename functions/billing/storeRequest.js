import { AppError } from '../../core/errors/appError.js';

export const STORE_TIMEOUT_MS = 8000;

export function createStoreError(message) {
  return new AppError('serviceUnavailable', message);
}

export function requireSuccess(response, requestName) {
  if (!response.ok) {
    throw createStoreError(`${requestName} returned HTTP ${response.status}`);
  }
}

/**
 * Runs `sendRequest`, and reports a timeout, a network error or a malformed response as
 * `serviceUnavailable`. The original message is dropped because it can quote a purchase token.
 */
export async function runStoreRequest(requestName, sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    throw error instanceof AppError
      ? error
      : createStoreError(`${requestName} failed with ${error.name}`);
  }
}
