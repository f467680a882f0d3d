import { utf8fromString } from '@exodus/bytes/utf8.js';

/** Records the HTML of each printed PDF, and opens PDFs as Android does. */
export function createFakeDocumentPlatform(scenario, { fileSystem }) {
  const printedHtml = [];
  const openedFiles = [];
  return {
    printer: {
      printedHtml,
      async renderPdf(html) {
        printedHtml.push(html);
        return utf8fromString('%PDF-1.7');
      },
    },
    pdfViewer: {
      openedFiles,
      async openInOtherApp(uri) {
        openedFiles.push({ uri, bytes: await fileSystem.readBytes(uri) });
      },
    },
  };
}
