import { initializeApp } from 'firebase/app';
import { inMemoryPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../../core/account/documentPaths.js';

/** Initializes the Firebase SDK. `functionsUrl` is the base URL of the deployed functions. */
export function createFirebaseClient({
  options,
  persistence,
  appName = 'zecchino',
  functionsUrl = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
}) {
  const app = initializeApp(options, appName);
  // Reauthenticating drops the second-factor claim, so passwords are confirmed on another instance.
  const confirmationApp = initializeApp(options, `${appName}-confirmation`);
  return {
    auth: initializeAuth(app, { persistence }),
    confirmationAuth: initializeAuth(confirmationApp, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl,
  };
}
