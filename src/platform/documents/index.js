import { pdfViewer } from './pdfViewer.js';
import { printer } from './printer.js';

export const documentPlatform = { pdfViewer, printer };
