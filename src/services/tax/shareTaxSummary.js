import { createFormatters } from '../../../core/format/formatters.js';
import { buildTaxCsv } from '../../../core/tax/taxCsv.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectSession } from '../../store/sessionSlice.js';
import { sharePdf } from '../printing/printDocument.js';
import { shareContent } from '../storage/shareFile.js';
import { buildTaxHtml } from './taxHtml.js';

/** `extension` is 'pdf' or 'csv'. Both are in EUR and show their amounts even while the app hides them. */
export async function shareTaxSummary(services, summary, extension) {
  const { t, language } = services.i18n;
  const fileName = t('tax.export.fileName', { year: summary.year, extension });
  if (extension === 'csv') {
    const content = buildTaxCsv(summary, { t, language });
    await shareContent(services, { fileName, mimeType: 'text/csv', content });
    return;
  }
  const state = services.store.getState();
  const html = buildTaxHtml(
    { summary, today: selectToday(state), email: selectSession(state).email },
    { t, formatters: createFormatters({ language }) },
  );
  await sharePdf(services, { fileName, html });
}
