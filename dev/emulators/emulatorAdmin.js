import { readFile } from 'node:fs/promises';
import { LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings.js';

async function sendAdminRequest(method, port, path, body) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${path}`, {
    method,
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned HTTP ${response.status}: ${responseText}`);
  }
}

export function pointAdminSdkAtEmulators(ports) {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.METADATA_SERVER_DETECTION = 'none';
}

export async function uploadFirestoreRules(ports, projectId) {
  const content = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  await sendAdminRequest('PUT', ports.firestore, `${projectId}:securityRules`, {
    rules: { files: [{ name: 'firestore.rules', content }] },
  });
}

export function clearFirestore(ports, projectId) {
  return sendAdminRequest('DELETE', ports.firestore, `${projectId}/databases/(default)/documents`);
}

/** Production projects have this protection on by default; the emulator does not. */
export function enableEmailEnumerationProtection(ports) {
  return sendAdminRequest('PATCH', ports.auth, `${PROJECT_ID}/config`, {
    emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
  });
}
