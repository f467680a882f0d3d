import { buildItemCsv } from '../../../core/csv/itemCsv.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectSettings } from '../../store/portfolioSelectors.js';
import { selectLanguage } from '../../store/preferencesSlice.js';
import { selectGoldEurPerGram } from '../../store/priceSelectors.js';
import { shareContent } from '../storage/shareFile.js';

export function exportItemsAsCsv(services, items) {
  const state = services.store.getState();
  return shareContent(services, {
    fileName: `zecchino-${selectToday(state)}.csv`,
    mimeType: 'text/csv',
    content: buildItemCsv(items, {
      language: selectLanguage(state),
      eurPerGram: selectGoldEurPerGram(state),
      settings: selectSettings(state),
    }),
  });
}
