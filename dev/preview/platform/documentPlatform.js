import { PDF_MIME_TYPE } from '../../../core/attachments/attachment.js';

/** A browser makes a PDF only through its print dialog, so this resolves to no bytes. */
async function renderPdf(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => frame.remove();
  frame.contentWindow.print();
  return new Uint8Array();
}

export function createPreviewDocumentPlatform({ isInteractive }, { fileSystem }) {
  async function openInOtherApp(uri) {
    const blob = new Blob([await fileSystem.readBytes(uri)], { type: PDF_MIME_TYPE });
    window.open(URL.createObjectURL(blob), '_blank');
  }

  return isInteractive ? { printer: { renderPdf }, pdfViewer: { openInOtherApp } } : {};
}
