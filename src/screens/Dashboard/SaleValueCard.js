import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { Card } from '../../components/Card/Card.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { GainText } from '../../components/GainText/GainText.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column, Divider, Row } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { Stat, StatRow } from '../../components/Stat/Stat.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useOpenItemList } from '../../hooks/useOpenItemList.js';
import { useSalesTotal } from '../../hooks/usePortfolioHistory.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { styles } from './styles.js';

export function SaleValueCard({ value }) {
  const { t } = useTranslation();
  const { formatHeldGrams, formatMoney, formatPricePerGram } = useFormatters();
  const { openRoute } = useRouteAccess();
  return (
    <Card>
      <Row canWrap justify="space-between" style={styles.compactRows}>
        <Column accessible>
          <AppText variant="caption" color="textMuted">
            {t('dashboard.saleValue')}
          </AppText>
          <AppText variant="amount">{formatMoney(value.saleValueCents)}</AppText>
        </Column>
        <TextButton
          label={t('dashboard.seeBreakdown')}
          variant="caption"
          trailingIcon="chevron-right"
          onPress={() => openRoute('GainBreakdown')}
        />
      </Row>
      <Divider />
      <StatRow>
        <Stat
          label={t('dashboard.paid')}
          value={formatMoney(value.costCents, { fractionDigits: 0 })}
        />
        <Stat label={t('dashboard.fineGold')} value={formatHeldGrams(value.fineGoldGrams)} />
        {value.costCents > 0 && (
          <Stat
            label={t('dashboard.breakEven')}
            value={formatPricePerGram(value.breakEvenEurPerGram)}
          />
        )}
      </StatRow>
      {value.unknownCostGainCents > 0 && (
        <Banner
          message={t('dashboard.unknownCost', { amount: formatMoney(value.unknownCostGainCents) })}
        />
      )}
    </Card>
  );
}

export function SaleValueSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width={120} height={12} />
      <Skeleton width={160} height={26} />
      <Divider />
      <Row justify="space-between">
        <Skeleton width="28%" height={34} />
        <Skeleton width="28%" height={34} />
        <Skeleton width="28%" height={34} />
      </Row>
    </Card>
  );
}

export function RealizedGainCard() {
  const { t } = useTranslation();
  const salesTotal = useSalesTotal();
  const openItemList = useOpenItemList();
  return (
    salesTotal && (
      <ListCard>
        <ListRow
          title={t('dashboard.realizedGain')}
          trailing={
            <Row gap="xs">
              <GainText gainCents={salesTotal.gainCents} />
              <Icon name="chevron-right" size={20} color="textMuted" />
            </Row>
          }
          onPress={() => openItemList({ status: 'withSales' })}
        />
      </ListCard>
    )
  );
}
