import { AppError } from '../../../core/errors/appError.js';

const TIME_SLICE_MS = 20;

/** Lets the UI render and handle touches. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns the `onProgress` of a chunked operation. Once per time slice it calls `showProgress` and
 * yields to the UI. It throws once `signal` is aborted, which stops the operation.
 */
export function createProgressReporter(signal, showProgress) {
  let sliceStartMs = performance.now();
  return async function reportProgress(fraction) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS && !signal.aborted) {
      showProgress(fraction);
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    if (signal.aborted) {
      throw new AppError('cancelled', 'signal was aborted');
    }
  };
}
