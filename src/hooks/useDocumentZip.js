import { useEffect, useRef, useState } from 'react';
import { shareDocumentZip } from '../services/attachments/shareDocuments.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

/** `progress` is `{ writtenCount, totalCount }` while a ZIP is being written. Unmounting cancels. */
export function useDocumentZip() {
  const services = useServices();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  const { run, isRunning } = useAsyncAction(async (documents) => {
    const onProgress = (writtenCount) =>
      setProgress({ writtenCount, totalCount: documents.length });
    controllerRef.current = new AbortController();
    onProgress(0);
    try {
      await shareDocumentZip(services, documents, {
        onProgress,
        signal: controllerRef.current.signal,
      });
    } finally {
      setProgress(null);
    }
  });

  function cancelZip() {
    controllerRef.current.abort();
    setProgress(null);
  }

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { shareZip: run, cancelZip, progress, isRunning };
}
