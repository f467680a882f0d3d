/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(() => reject(new Error(`no result within ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
