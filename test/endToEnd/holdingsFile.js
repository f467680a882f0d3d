export const ROW_COUNT = 140;
const INHERITED_ROW_COUNT = 30;
const LIRA_ROW_COUNT = 21;

// Derived from the rows below, independently of the importer:
// 21 × 2 sovereigns at 150,000 lire (€154.94 a row) and 89 × 3 marenghi at €310.50.
export const EXPECTED_COST_TEXT = '86.157 €';
// 21 × 2 × 7.32 g + 89 × 3 × 5.8064 g + 30 × 31.1035 g.
export const EXPECTED_WEIGHT_TEXT = '2.790,85 g';

function buildRow(index) {
  const invoiceNumber = `F-${String(index + 1).padStart(3, '0')}`;
  if (index < LIRA_ROW_COUNT) {
    return [
      'Sterlina v.c.',
      2,
      `15/03/${1995 + (index % 7)}`,
      'L. 150.000',
      'Acquisto',
      invoiceNumber,
    ];
  }
  if (index < ROW_COUNT - INHERITED_ROW_COUNT) {
    return ['Marengo', 3, `03/04/${2003 + (index % 22)}`, '€ 310,50', 'Acquisto', invoiceNumber];
  }
  return ['Krugerrand', 1, '20/11/2019', '', 'Eredità', ''];
}

/** A CSV file as Italian Excel saves it: semicolons, CRLF and Windows-1252. */
export function buildHoldingsFile() {
  const header = [
    'Descrizione',
    'Quantità',
    'Data',
    'Prezzo unitario',
    'Provenienza',
    'N. fattura',
  ];
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => buildRow(index));
  const text = [header, ...rows].map((row) => row.join(';')).join('\r\n');
  return {
    name: 'oro.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text.replaceAll('€', '\x80'), 'latin1'),
  };
}
