import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { JPEG_MIME_TYPE, isPdf } from '../../core/attachments/attachment.js';
import { loadAttachmentFile } from '../services/attachments/attachmentFiles.js';
import { writeViewableFile } from '../services/attachments/shareDocuments.js';
import { useIsOnline } from './useDevice.js';
import { useServices } from './useServices.js';

/** An image becomes a data URI, so that it is never on disk unencrypted. */
async function loadUri(services, document, variant) {
  if (isPdf(document)) {
    return writeViewableFile(services, document);
  }
  const bytes = await loadAttachmentFile(services, { attachmentId: document.id, variant });
  const mimeType = variant === 'original' ? document.mime : JPEG_MIME_TYPE;
  return `data:${mimeType};base64,${toBase64(bytes)}`;
}

/** Returns `{ uri, error, retry }` for a file of `document`. It retries when the network returns. */
export function useDocumentUri(document, variant) {
  const services = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});
  const requestKey = `${document.id} ${variant} ${attemptCount}`;
  const { uri = null, error = null } = result.requestKey === requestKey ? result : {};

  const requestUri = useEffectEvent(async () => uri ?? loadUri(services, document, variant));

  useEffect(() => {
    let isCurrent = true;
    const saveResult = (fields) => isCurrent && setResult({ requestKey, ...fields });
    requestUri().then(
      (loadedUri) => saveResult({ uri: loadedUri }),
      (loadError) => saveResult({ error: loadError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey, isOnline]);

  return { uri, error, retry: () => setAttemptCount(attemptCount + 1) };
}
