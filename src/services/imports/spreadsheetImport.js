import { MAX_FILE_SIZE_BYTES } from '../../../core/import/files/fileLimits.js';
import { buildTemplateCsv } from '../../../core/import/template.js';
import { MAX_TEXT_LENGTH } from '../../../core/items/fieldValidators.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectItems } from '../../store/portfolioSelectors.js';
import { selectLanguage } from '../../store/preferencesSlice.js';
import { selectDailyRows } from '../../store/priceSelectors.js';
import { pickFileBytes } from '../storage/pickFile.js';
import { shareContent } from '../storage/shareFile.js';
import { yieldToEventLoop } from './progressReporter.js';

// Android's file providers label a CSV file with any of the first five.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.oasis.opendocument.spreadsheet',
];

function loadImporter() {
  return import('../../../core/import/index.js');
}

/** Resolves to `{ name, bytes }`, or null on cancellation. The parsers load behind the open picker. */
export async function pickSpreadsheet(services) {
  const [file] = await Promise.all([
    pickFileBytes(services, { mimeTypes: MIME_TYPES, maxSizeBytes: MAX_FILE_SIZE_BYTES }),
    loadImporter(),
  ]);
  return file;
}

/** Resolves to a draft, `{ fileName, sheets, sheet, mapping }`, for the file's likeliest sheet. */
export async function openSpreadsheet(services, { name, bytes }, onProgress) {
  const { readSheets, suggestSheet } = await loadImporter();
  // Parsing blocks the thread, so the progress screen has to be drawn first.
  await new Promise(requestAnimationFrame);
  await yieldToEventLoop();
  const sheets = readSheets(bytes);
  const draft = { fileName: name.slice(0, MAX_TEXT_LENGTH), sheets, sheet: suggestSheet(sheets) };
  return suggestDraftMapping(services, draft, onProgress);
}

export async function suggestDraftMapping({ locale }, draft, onProgress) {
  const { suggestMapping } = await loadImporter();
  const options = { locale: locale.getLanguageTag(), onProgress };
  return { ...draft, mapping: await suggestMapping(draft.sheet, options) };
}

export async function inferDraftFormats({ locale }, draft, onProgress) {
  const { inferFormats } = await loadImporter();
  const options = { locale: locale.getLanguageTag(), onProgress };
  return { ...draft, mapping: await inferFormats(draft.sheet, draft.mapping, options) };
}

/** Resolves to `{ rows, duplicateRowNumbers }`. */
export async function buildPreview({ store }, { sheet, mapping }, onProgress) {
  const { findDuplicateRowNumbers, readRows } = await loadImporter();
  const state = store.getState();
  const rows = await readRows(sheet, mapping, {
    today: selectToday(state),
    dailyRows: selectDailyRows(state),
    onProgress,
  });
  const duplicateRowNumbers = await findDuplicateRowNumbers(rows, selectItems(state), () =>
    onProgress(1),
  );
  return { rows, duplicateRowNumbers };
}

export function shareTemplate(services) {
  return shareContent(services, {
    fileName: services.i18n.t('spreadsheet.templateFileName'),
    mimeType: 'text/csv',
    content: buildTemplateCsv(selectLanguage(services.store.getState())),
  });
}
