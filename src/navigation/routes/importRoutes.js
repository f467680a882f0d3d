import { ImportHistoryScreen } from '../../screens/ImportHistory/ImportHistoryScreen.js';
import { ImportRowEditorScreen } from '../../screens/ImportRowEditor/ImportRowEditorScreen.js';
import { InvoiceScanScreen } from '../../screens/InvoiceScan/InvoiceScanScreen.js';
import { SpreadsheetImportScreen } from '../../screens/SpreadsheetImport/SpreadsheetImportScreen.js';
import { MODAL_OPTIONS } from '../screenOptions.js';

export const IMPORT_ROUTES = {
  SpreadsheetImport: { component: SpreadsheetImportScreen },
  InvoiceScan: { component: InvoiceScanScreen },
  ImportRowEditor: { component: ImportRowEditorScreen, options: MODAL_OPTIONS },
  ImportHistory: { component: ImportHistoryScreen },
};
