import { useTranslation } from 'react-i18next';
import { useQuoteStatus } from '../../hooks/usePrices.js';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Row } from '../Layout/Layout.js';

/** A dot and a line such as "Gold · live 09:41". */
export function QuoteStatus({ metal = 'gold' }) {
  const { t } = useTranslation();
  const { status, timeText, isSimulated } = useQuoteStatus(metal);
  const statusKey = status === 'live' && isSimulated ? 'simulated' : status;
  return (
    <Row gap="xs">
      <Icon name="circle" size={9} color={statusKey === 'live' ? 'gain' : 'accentText'} />
      <AppText variant="caption" color="textMuted" style={{ flexShrink: 1 }}>
        {t(`common.series.${metal}`)} · {t(`common.quoteStatus.${statusKey}`, { time: timeText })}
      </AppText>
    </Row>
  );
}
