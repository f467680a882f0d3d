import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { FUNCTIONS_REGION } from '../../core/account/documentPaths.js';
import { createFirebaseClient } from '../../src/services/firebase/createFirebaseClient.js';
import { DEV_PORTS, LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings.js';

export function createEmulatorClient({
  host = LOOPBACK_HOST,
  ports = DEV_PORTS,
  projectId = PROJECT_ID,
  functionsUrl = `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`,
  ...clientOptions
}) {
  const client = createFirebaseClient({
    options: { apiKey: 'emulator', projectId },
    functionsUrl,
    ...clientOptions,
  });
  for (const auth of [client.auth, client.confirmationAuth]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  return client;
}
