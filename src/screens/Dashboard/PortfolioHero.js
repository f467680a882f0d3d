import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../../core/dates/calendarDate.js';
import { AppText } from '../../components/AppText/AppText.js';
import { GainBadge } from '../../components/Badge/GainBadge.js';
import { DisplayAmount } from '../../components/DisplayAmount/DisplayAmount.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLatestSnapshot } from '../../hooks/useLatestSnapshot.js';
import { RADIUS } from '../../theme/tokens.js';
import { TREND_CHART_HEIGHT, styles } from './styles.js';
import { TrendChart } from './TrendChart.js';

/** The live value and its trend. Scrubbing the chart shows the value at the touched point. */
export function PortfolioHero({ value }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant, formatMoney } = useFormatters();
  const [point, setPoint] = useState(null);
  const isDailyPoint = point?.timeMs % DAY_MS === 0;
  const dateText = point && (isDailyPoint ? formatDate(point.date) : formatInstant(point.timeMs));

  return (
    <Column style={styles.hero}>
      <Headline cents={(point ?? value).marketValueCents} dateText={dateText} />
      <Row canWrap style={[styles.gainLine, styles.compactRows]}>
        {!point && <GainBadge gainCents={value.gainCents} gainPct={value.gainPct} />}
        <AppText variant="caption" color="textMuted">
          {point
            ? t('dashboard.paidByThen', { amount: formatMoney(point.costCents) })
            : t('dashboard.ifSoldToday')}
        </AppText>
      </Row>
      <TrendChart onScrub={setPoint} />
    </Column>
  );
}

export function EmptyHero() {
  return (
    <Column style={[styles.hero, styles.heroWithoutTrend]}>
      <Headline cents={0} />
    </Column>
  );
}

/** Before items and a price are loaded: the latest snapshot with its date, or a skeleton. */
export function PendingHero() {
  const { formatDate } = useFormatters();
  const snapshot = useLatestSnapshot();
  return (
    <Column style={[styles.hero, styles.heroWithoutTrend]}>
      <Headline
        cents={snapshot?.marketValueCents ?? null}
        dateText={snapshot && formatDate(snapshot.date)}
      />
      <Column gap="lg">
        <Skeleton width={150} height={25} radius={RADIUS.pill} />
        <Skeleton height={TREND_CHART_HEIGHT} radius={RADIUS.card} />
        <Skeleton height={32} radius={RADIUS.pill} />
      </Column>
    </Column>
  );
}

function Headline({ cents, dateText }) {
  const { t } = useTranslation();
  return (
    <Column accessible>
      <AppText color="textMuted">
        {dateText ? t('dashboard.valueOn', { date: dateText }) : t('dashboard.marketValue')}
      </AppText>
      <DisplayAmount cents={cents} />
    </Column>
  );
}
