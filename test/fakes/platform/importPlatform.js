import { useEffect, useImperativeHandle } from 'react';
import { INVOICE_PHOTO } from '../sampleInvoice.js';
import { copyPickedFile } from './fileTransfer.js';

/** The camera photographs INVOICE_PHOTO, unless `isCameraDenied` refuses its permission. */
export function createFakeImportPlatform({ isCameraDenied = false }, { fileSystem }) {
  function Viewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => (await copyPickedFile(fileSystem, INVOICE_PHOTO)).uri,
    }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  const hasPermission = async () => !camera.isDenied;
  const camera = {
    Viewfinder,
    isDenied: isCameraDenied,
    hasPermission,
    requestPermission: hasPermission,
  };
  return { camera };
}
