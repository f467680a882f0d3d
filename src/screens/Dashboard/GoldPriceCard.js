import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../core/dates/calendarDate.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Row } from '../../components/Layout/Layout.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useToday } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMetalPrice } from '../../hooks/usePrices.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { getGainColor } from '../../theme/tones.js';
import { styles } from './styles.js';

export function GoldPriceCard() {
  const { openRoute } = useRouteAccess();
  const price = useMetalPrice('gold');
  return (
    <Touchable onPress={() => openRoute('MetalDetail', { metal: 'gold' })}>
      <Card gap="xs" style={styles.priceCard}>
        <Row canWrap justify="space-between" style={styles.compactRows}>
          <QuoteStatus />
          {price && price.dayChangePct !== null && <DayChange price={price} />}
        </Row>
        <Row canWrap justify="space-between" style={styles.compactRows}>
          <UnitPrice value={price?.eurPerGram} currency="EUR" unit="/g" />
          <UnitPrice value={price?.usdPerOz} currency="USD" unit="/oz" />
        </Row>
      </Card>
    </Touchable>
  );
}

function DayChange({ price: { dayChangePct, quotedAt } }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isFromToday = getLocalDate(quotedAt) === useToday();
  return (
    <AppText variant="caption" weight="medium" color={getGainColor(dayChangePct)}>
      {t(isFromToday ? 'dashboard.dayChange' : 'dashboard.lastDayChange', {
        percent: formatPercent(dayChangePct, { isSigned: true, fractionDigits: 2 }),
      })}
    </AppText>
  );
}

function UnitPrice({ value, currency, unit }) {
  const { formatPrice } = useFormatters();
  if (!value) {
    return <Skeleton width={104} height={24} />;
  }
  return (
    <AppText variant="heading">
      {formatPrice(value, currency)}
      <AppText variant="caption" weight="medium" color="textMuted">
        {` ${unit}`}
      </AppText>
    </AppText>
  );
}
