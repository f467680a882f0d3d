import { httpsCallableFromURL } from 'firebase/functions';
import { createAuthGateway } from './authGateway.js';
import { createFileGateway } from './fileGateway.js';
import { rethrowAsAppError } from './firebaseErrors.js';
import { createPriceGateway } from './priceGateway.js';
import { createRecordGateway } from './recordGateway.js';

const DEFAULT_CALL_TIMEOUT_MS = 30_000;

/** The app's whole interface to Firebase. Every method rejects with an AppError. */
export function createFirebaseBackend(client) {
  function getFunctionUrl(name) {
    return `${client.functionsUrl}/api-${name}`;
  }

  async function callFunction(name, data = {}, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
    // The Functions SDK sends the request without a token when refreshing the token fails.
    await auth.getIdToken();
    const callable = httpsCallableFromURL(client.functions, getFunctionUrl(name), {
      timeout: timeoutMs,
    });
    const response = await callable(data).catch(rethrowAsAppError);
    return response.data;
  }

  const auth = createAuthGateway(client);
  return {
    auth,
    files: createFileGateway({ auth, getFunctionUrl }),
    prices: createPriceGateway(client),
    records: createRecordGateway(client, callFunction),
    getFunctionUrl,
    callFunction,
  };
}
