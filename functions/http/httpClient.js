import { AppError } from '../../core/errors/appError.js';

/** `message` reaches the logs and the app, so it must quote no request or response content. */
export function createServiceError(message) {
  return new AppError('serviceUnavailable', message);
}

/**
 * `fetch` with a timeout. By default it follows no redirect, which would send the headers and the
 * body to a host that the operator did not configure.
 */
export function sendRequest(url, { timeoutMs, ...requestOptions }) {
  const signal = AbortSignal.timeout(timeoutMs);
  return fetch(url, { redirect: 'manual', ...requestOptions, signal });
}

export function requireSuccess(response) {
  if (!response.ok) {
    throw createServiceError(`the response status is HTTP ${response.status}`);
  }
}

export async function fetchJson(url, requestOptions) {
  const response = await sendRequest(url, requestOptions);
  requireSuccess(response);
  return response.json();
}

/**
 * Runs the async `operation` and reports any failure as `serviceUnavailable`. Only an AppError keeps
 * its message: those of `fetch` and of parsers can quote a credential or user content.
 */
export async function callService(serviceName, operation) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AppError) {
      throw createServiceError(`${serviceName}: ${error.message}`);
    }
    throw createServiceError(`${serviceName} failed with ${error.cause?.code ?? error.name}`);
  }
}
