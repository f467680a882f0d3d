import { DocumentItemsScreen } from '../../screens/DocumentItems/DocumentItemsScreen.js';
import { DocumentsScreen } from '../../screens/Documents/DocumentsScreen.js';
import { DocumentViewerScreen } from '../../screens/DocumentViewer/DocumentViewerScreen.js';
import { ReportScreen } from '../../screens/Report/ReportScreen.js';
import { TaxSummaryScreen } from '../../screens/TaxSummary/TaxSummaryScreen.js';

export const DOCUMENT_ROUTES = {
  Documents: { component: DocumentsScreen },
  DocumentViewer: { component: DocumentViewerScreen },
  DocumentItems: { component: DocumentItemsScreen },
  Report: { component: ReportScreen },
  TaxSummary: { component: TaxSummaryScreen },
};
