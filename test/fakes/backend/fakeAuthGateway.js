import { USER } from '../../support/builders.js';

export function createFakeAuthGateway() {
  const identity = { userId: USER.userId, email: USER.email };
  return {
    signUp: async () => identity,
    signIn: async () => identity,
    sendPasswordReset: async () => {},
    signOut: async () => {},
    getIdToken: async () => 'fake-id-token',
  };
}
