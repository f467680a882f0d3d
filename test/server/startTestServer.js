import { randomUUID } from 'node:crypto';
import express from 'express';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LATEST_PRICES_PATH } from '../../core/account/documentPaths.js';
import {
  clearFirestore,
  pointAdminSdkAtEmulators,
  uploadFirestoreRules,
} from '../../dev/emulators/emulatorAdmin.js';
import { PROJECT_ID, TEST_PORTS } from '../../dev/emulators/emulatorSettings.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createFakeAdapters } from '../fakes/adapters/createFakeAdapters.js';
import { createFakeClock } from '../fakes/platform/device.js';
import { buildQuotes } from '../support/builders.js';
import { listenOnLoopback } from '../support/loopbackServer.js';
import { seedUser } from './seedUser.js';

/** Parses request bodies as the Cloud Functions runtime does. */
function createFunctionsHost(functions, runningRequests) {
  const parserOptions = {
    limit: '32mb',
    verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
  };
  return express()
    .use(express.json(parserOptions), express.raw({ ...parserOptions, type: '*/*' }))
    .use('/api-:name', (request, response) => {
      const result = functions[request.params.name](request, response);
      runningRequests.push(result);
      return result;
    });
}

/**
 * Serves the real functions over HTTP, in this process, on the Auth emulator and an empty project
 * of the Firestore emulator. Tests therefore run in parallel and reach the fake adapters in `context`.
 */
export async function startTestServer(adapterOverrides = {}) {
  if (getApps().length === 0) {
    pointAdminSdkAtEmulators(TEST_PORTS);
    initializeApp({ projectId: PROJECT_ID });
  }
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  await uploadFirestoreRules(TEST_PORTS, projectId);
  const firestoreApp = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(firestoreApp);
  const baseContext = { firestore, auth: getAuth(), clock: createFakeClock() };
  const context = { ...baseContext, ...createFakeAdapters(baseContext), ...adapterOverrides };
  const functions = createFunctions(context);
  const runningRequests = [];
  const host = await listenOnLoopback(createFunctionsHost(functions, runningRequests));

  return {
    projectId,
    functionsUrl: host.url,
    context,
    /** Call `.run(event)` on a scheduled or triggered function to invoke it. */
    functions,
    seedUser: (options) => seedUser(context, options),
    seedPrices: (options) =>
      firestore
        .doc(LATEST_PRICES_PATH)
        .set({ quotes: buildQuotes({ quotedAt: context.clock.now(), ...options }) }),
    readDocument: async (path) => (await firestore.doc(path).get()).data(),
    readCollection: async (path) =>
      (await firestore.collection(path).get()).docs.map((snapshot) => snapshot.data()),

    async stop() {
      await host.stop();
      await Promise.allSettled(runningRequests);
      await firestore.terminate();
      await deleteApp(firestoreApp);
      // This only frees memory. The emulator returns HTTP 500 if it notifies a closed listen stream.
      await clearFirestore(TEST_PORTS, projectId).catch(() => {});
    },
  };
}
