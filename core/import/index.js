// The spreadsheet reader. It includes the parsers, so the app loads it with `import()`.
export { readSheets } from './files/readSheets.js';
export { inferFormats } from './mapping/inferFormats.js';
export { suggestMapping, suggestSheet } from './mapping/suggestMapping.js';
export { findDuplicateRowNumbers } from './rows/itemRow.js';
export { readRows } from './rows/readRows.js';
