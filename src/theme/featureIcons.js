export const ICONS_BY_FEATURE = {
  unlimitedItems: 'infinity',
  priceAlerts: 'bell-ring-outline',
  widget: 'widgets-outline',
  invoiceScan: 'line-scan',
  spreadsheetImport: 'file-table-outline',
  pdfExport: 'file-pdf-box',
  taxSummary: 'calculator-variant-outline',
};
