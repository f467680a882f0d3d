import { useRef, useState } from 'react';
import { AppError } from '../../core/errors/appError.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/**
 * Wraps an async event handler as `{ run, isRunning, error }`. `run` ignores a second press and
 * never rejects. A failure shows as a toast, unless the screen shows `error` itself.
 */
export function useAsyncAction(action, { showsErrorInline = false } = {}) {
  const { reportError } = useServices();
  const { showError } = useToast();
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...parameters);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
      if (!(error instanceof AppError)) {
        reportError(error);
      }
      if (!showsErrorInline) {
        showError(error);
      }
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, ...state };
}
