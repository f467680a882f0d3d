/**
 * Resolves to the parsed body of a successful response. The message of a rejection holds no part of
 * the URL, headers or body, since those may contain credentials or user content.
 */
export async function fetchJson(url, { timeoutMs, ...requestOptions }) {
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { ...requestOptions, signal }).catch(throwRedactedError);
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`the request returned HTTP ${response.status}`);
  }
  return response.json().catch(throwRedactedError);
}

function throwRedactedError(error) {
  throw new Error(`the request failed with ${error.cause?.code ?? error.name}`);
}
