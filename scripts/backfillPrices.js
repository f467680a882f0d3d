// Writes one series of daily or monthly prices into the history. See docs/prices-and-alerts.md.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getUtcDate } from '../core/dates/calendarDate.js';
import { parsePriceCsv } from '../core/prices/parsePriceCsv.js';
import { SERIES_NAMES } from '../core/prices/quotes.js';
import { createBaseContext } from '../functions/createBaseContext.js';
import { backfillHistory } from '../functions/prices/historyStore.js';

const USAGE = `Usage: node scripts/backfillPrices.js --project ID --series NAME [--overwrite] FILE
NAME is one of ${SERIES_NAMES.join(', ')}.`;

function readArguments() {
  const { values, positionals } = parseArgs({
    options: {
      project: { type: 'string' },
      series: { type: 'string' },
      overwrite: { type: 'boolean', default: false },
    },
    allowPositionals: true,
  });
  if (!values.project || !SERIES_NAMES.includes(values.series) || positionals.length !== 1) {
    throw new Error(USAGE);
  }
  return {
    projectId: values.project,
    seriesName: values.series,
    shouldOverwrite: values.overwrite,
    filePath: positionals[0],
  };
}

try {
  const { projectId, seriesName, shouldOverwrite, filePath } = readArguments();
  const rows = parsePriceCsv(await readFile(filePath, 'utf8'), getUtcDate(Date.now()));
  const context = createBaseContext(initializeApp({ projectId }));
  const counts = await backfillHistory(context, { seriesName, rows, shouldOverwrite });
  console.log(`${seriesName}: ${counts.writtenCount} written, ${counts.keptCount} already stored`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
