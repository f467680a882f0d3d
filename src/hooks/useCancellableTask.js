import { useEffect, useRef, useState } from 'react';
import { AppError } from '../../core/errors/appError.js';
import { createProgressReporter } from '../services/imports/progressReporter.js';
import { useServices } from './useServices.js';

const IDLE_STATE = { name: null, fraction: 0, error: null };

/**
 * Runs one long operation at a time. `run(name, operation, onSuccess)` calls
 * `operation(onProgress)` and passes its result to `onSuccess`, unless it was cancelled or replaced
 * meanwhile. `name` is that of the running operation, and `error` the last failure.
 */
export function useCancellableTask() {
  const { reportError } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(name, operation, onSuccess) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const showProgress = (fraction) => setState({ name, fraction, error: null });
    showProgress(0);
    try {
      const result = await operation(createProgressReporter(signal, showProgress));
      if (!signal.aborted) {
        setState(IDLE_STATE);
        onSuccess(result);
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        reportError(error);
      }
      if (!signal.aborted) {
        setState({ ...IDLE_STATE, error });
      }
    }
  }

  function cancel() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { ...state, run, cancel };
}
