import fc from 'fast-check';
import { zipSync } from 'fflate';
import { CFB } from 'xlsx';
import { AppError } from '../../../core/errors/appError.js';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_UNPACKED_SIZE_BYTES,
} from '../../../core/import/files/fileLimits.js';
import { createRandom } from '../../support/random.js';
import {
  buildWorkbook,
  encodeLines,
  previewFile,
  previewLines,
} from '../../support/spreadsheets.js';

const HEADER = ['Moneta', 'Quantità', 'Data', 'Prezzo'];
const NEW_YEAR_2026 = { t: 'n', v: 46023, z: 'dd/mm/yyyy' };
const ROW = ['Sterlina', 2, NEW_YEAR_2026, 890.125];

describe('a workbook', () => {
  test.each(['xlsx', 'xls', 'ods'])(
    'in the %s format keeps its numbers and dates',
    async (bookType) => {
      const { items } = await previewFile(buildWorkbook({ Oro: [HEADER, ROW] }, { bookType }));

      expect(items).toMatchObject([{ purchaseDate: '2026-01-01', unitPrice: 890.125 }]);
    },
  );

  test('may count its dates from 1904', async () => {
    const row = ['Sterlina', 2, { ...NEW_YEAR_2026, v: 44561 }, 890];

    const { items } = await previewFile(buildWorkbook({ Oro: [HEADER, row] }, { date1904: true }));

    expect(items[0].purchaseDate).toBe('2026-01-01');
  });

  test.each([
    ['#,##0.00\\ [$€-410]', 'EUR'],
    ['[$$-409]#,##0.00', 'USD'],
    ['"L."\\ #,##0', 'ITL'],
  ])('states a currency through the number format %s', async (z, currency) => {
    const { rows } = await previewFile(
      buildWorkbook({ Oro: [HEADER, ['Sterlina', 2, '14/03/2000', { t: 'n', v: 90, z }]] }),
    );

    expect(rows[0].fields.currency).toBe(currency);
  });

  test('applies a merged date to each of its rows', async () => {
    const { items } = await previewFile(
      buildWorkbook({ Oro: [HEADER, ROW, ['Marengo', 1, null, 700]] }, { merges: ['C2:C3'] }),
    );

    expect(items[1].purchaseDate).toBe('2026-01-01');
  });

  test('numbers its rows as Excel does when the first ones are empty', async () => {
    const { rows } = await previewFile(buildWorkbook({ Oro: [[], [], HEADER, ROW] }));

    expect(rows[0].rowNumber).toBe(4);
  });

  test('opens on the sheet that holds the purchases', async () => {
    const { sheet } = await previewFile(
      buildWorkbook({ Riepilogo: [['Valore', 1780]], Acquisti: [HEADER, ROW] }),
    );

    expect(sheet.name).toBe('Acquisti');
  });

  test('does not import a sheet named after another metal as gold', async () => {
    const { problems } = await previewFile(
      buildWorkbook({ Argento: [HEADER, ['Maple Leaf', 25, NEW_YEAR_2026, 40]] }),
    );

    expect(problems).toMatchObject([{ code: 'otherMetalSection' }]);
  });
});

test('an accent far into a UTF-8 file is decoded', async () => {
  const lines = [
    'Moneta;Data;Prezzo;Note',
    ...Array(200).fill(`Sterlina;14/03/2024;500;${'x'.repeat(1500)}`),
    'Sterlina;14/03/2024;500;Forlì',
  ];

  expect((await previewLines(lines)).items.at(-1).notes).toBe('Forlì');
});

function buildEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0]);
  CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3, 4]);
  return Uint8Array.from(CFB.write(container, { type: 'array' }));
}

function buildArchiveThatDeclares(unpackedSizeBytes) {
  // A smaller entry could not inflate to that size, and would count as damaged.
  const getRandomFraction = createRandom(1);
  const incompressibleBytes = new Uint8Array(300_000).map(() => getRandomFraction() * 256);
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': incompressibleBytes }));
  const unpackedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(unpackedSizeBytes, unpackedSizeOffset);
  return archive;
}

test.each([
  ['no bytes', 'spreadsheetEmpty', () => new Uint8Array()],
  ['only separators', 'spreadsheetEmpty', () => encodeLines([';;;', ';;;'])],
  ['only a header', 'spreadsheetHeaderOnly', () => encodeLines([HEADER.join(';')])],
  [
    'an unclosed quote',
    'spreadsheetBadQuote',
    () => encodeLines([HEADER.join(';'), '"Sterlina;1', 'Marengo;1']),
  ],
  [
    'an image',
    'spreadsheetUnsupported',
    () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13),
  ],
  [
    'half a workbook',
    'spreadsheetDamaged',
    () => buildWorkbook({ Oro: [HEADER, ROW] }).slice(0, 3000),
  ],
  [
    'another kind of archive',
    'spreadsheetDamaged',
    () => zipSync({ 'photo.jpg': new Uint8Array(10) }),
  ],
  ['a password', 'spreadsheetProtected', buildEncryptedWorkbook],
  ['over 50 MB', 'fileTooLarge', () => new Uint8Array(MAX_FILE_SIZE_BYTES + 1)],
  [
    'over 250 MB unpacked',
    'spreadsheetUnpacksTooLarge',
    () => buildArchiveThatDeclares(MAX_UNPACKED_SIZE_BYTES + 1),
  ],
])('a file with %s is rejected with %s', async (_, code, buildBytes) => {
  await expect(previewFile(buildBytes())).rejects.toMatchObject({ code });
});

test('a workbook with a corrupt byte is read or rejected with a cause', () => {
  const bytes = buildWorkbook({ Oro: [HEADER, ROW] });
  return fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (index) => {
      const corruptBytes = bytes.map((byte, byteIndex) => (byteIndex === index ? ~byte : byte));

      const outcome = await previewFile(corruptBytes).catch((error) => error);

      expect(outcome instanceof AppError || 'rows' in outcome).toBe(true);
    }),
    { numRuns: 40 },
  );
});
