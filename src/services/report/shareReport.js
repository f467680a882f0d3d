import { createFormatters } from '../../../core/format/formatters.js';
import { selectPrices } from '../../store/priceSelectors.js';
import { selectSession } from '../../store/sessionSlice.js';
import { sharePdf } from '../printing/printDocument.js';
import { buildReportHtml } from './reportHtml.js';

/** The PDF shows its amounts even while the app hides them. */
export async function shareReport(services, report) {
  const { t, language } = services.i18n;
  const state = services.store.getState();
  const { isSimulated } = selectPrices(state);
  const email = report.showsEmail ? selectSession(state).email : null;
  const formatters = createFormatters({
    language,
    currency: report.settings.currency,
    eurUsd: report.price.eurUsd,
  });
  await sharePdf(services, {
    fileName: t('report.fileName', { date: report.today }),
    html: buildReportHtml({ ...report, isSimulated, email }, { t, formatters }),
  });
}
