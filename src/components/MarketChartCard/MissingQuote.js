import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useQuoteStatus, useRefreshPrices } from '../../hooks/usePrices.js';
import { Button } from '../Button/Button.js';
import { Card } from '../Card/Card.js';
import { DisplayAmount } from '../DisplayAmount/DisplayAmount.js';
import { EmptyState } from '../EmptyState/EmptyState.js';
import { HeroCard } from '../Hero/HeroCard.js';
import { Column, Row } from '../Layout/Layout.js';
import { Skeleton } from '../Skeleton/Skeleton.js';
import { CHART_HEIGHT, styles } from './styles.js';

const SKELETON_LABEL_WIDTHS = [130, 70, 100, 90];

/** The content of a price screen without its quote: a skeleton while loading, then an error. */
export function MissingQuote() {
  const { t } = useTranslation();
  const refresh = useAsyncAction(useRefreshPrices());

  if (useQuoteStatus('gold').status === 'loading') {
    return (
      <Column accessible role="progressbar" aria-label={t('tools.pricesLoading')} gap="md">
        <HeroCard>
          <Skeleton width={120} />
          <DisplayAmount cents={null} />
          <Skeleton height={CHART_HEIGHT} style={styles.chartSkeleton} />
        </HeroCard>
        <Card gap="xl">
          {SKELETON_LABEL_WIDTHS.map((width) => (
            <Row key={width} justify="space-between">
              <Skeleton width={width} />
              <Skeleton width={72} />
            </Row>
          ))}
        </Card>
      </Column>
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={t('tools.noPrice')}
      message={t('marketChart.unavailableMessage')}
    >
      <Button
        label={t('common.retry')}
        variant="secondary"
        isLoading={refresh.isRunning}
        onPress={refresh.run}
      />
    </EmptyState>
  );
}
