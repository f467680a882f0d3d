import { useEffect, useState } from 'react';
import { useIsOnline } from './useDevice.js';

const LOAD_TIMEOUT_MS = 30_000;

/**
 * Tracks a web page or a video: `status` is 'offline', 'loading', 'ready' or 'failed'. Render the
 * embed, with `callbacks`, only while `isMounted`. Content that has loaded stays while offline.
 */
export function useEmbedStatus() {
  const isOnline = useIsOnline();
  const [loadStatus, setLoadStatus] = useState('loading');
  const status = isOnline || loadStatus === 'ready' ? loadStatus : 'offline';

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timerId = setTimeout(() => setLoadStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [status]);

  return {
    status,
    isMounted: status === 'loading' || status === 'ready',
    retry: () => setLoadStatus('loading'),
    callbacks: {
      // Android reports full progress for its own error page, after the error.
      onReady: () => setLoadStatus((current) => (current === 'failed' ? current : 'ready')),
      onError: () => setLoadStatus('failed'),
    },
  };
}
