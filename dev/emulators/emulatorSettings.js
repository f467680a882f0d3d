export const PROJECT_ID = 'demo-zecchino';
export const LOOPBACK_HOST = '127.0.0.1';

// Separate ports let `npm test` run while `npm run dev` does.
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
};
export const TEST_PORTS = {
  auth: 9198,
  firestore: 8180,
  firestoreWebsocket: 9250,
  hub: 4410,
  logging: 4510,
};
