// A job finishes its other work before it fails, so that one user's data cannot block the others.

/** Waits until all of `promises` have settled, then rejects with the first failure, if any. */
export async function settleAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** Awaits `handleValue` for each of `values` in order, then rejects with all the failures, if any. */
export async function forEachInSequence(values, handleValue) {
  const errors = [];
  for await (const value of values) {
    await handleValue(value).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, errors.map(({ message }) => message).join('; '));
  }
}
