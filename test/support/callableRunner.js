/** The decoded ID token of a password sign-in at the server's current time. */
export function buildToken(server, { userId }, claims = {}) {
  return { uid: userId, auth_time: Math.floor(server.context.clock.now() / 1000), ...claims };
}

/**
 * Runs a callable as the runtime does after it has verified `token`, or with no token if it is null.
 * Over HTTP the emulator rejects a deleted or revoked user's token first, which production does not.
 */
export function runCallable(server, name, token, data = {}) {
  return server.functions[name].run({ auth: token && { uid: token.uid, token }, data });
}

/** Resolves to the AppError code with which `callablePromise` rejects, or to null. */
export function getRejectionCode(callablePromise) {
  return callablePromise.then(
    () => null,
    (error) => error.details?.code ?? Promise.reject(error),
  );
}
