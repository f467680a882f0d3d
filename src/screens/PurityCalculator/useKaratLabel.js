import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters.js';

/** Returns a function from karats to their label: 21.6 gives "21.6K". */
export function useKaratLabel() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (karats) => t('purityCalculator.karats', { karats: formatNumber(karats, 1) });
}
