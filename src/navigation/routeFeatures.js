/** The Premium feature that each route needs. */
export const FEATURES_BY_ROUTE_NAME = {
  AlertEditor: 'priceAlerts',
  InvoiceScan: 'invoiceScan',
  Report: 'pdfExport',
  SpreadsheetImport: 'spreadsheetImport',
  TaxSummary: 'taxSummary',
  WidgetSettings: 'widget',
};
