import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPortfolio } from '../../components/AddActions/EmptyPortfolio.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { HeroScrollView } from '../../components/Hero/HeroScrollView.js';
import { PlanNotice } from '../../components/PlanNotice/PlanNotice.js';
import { PortfolioNotices } from '../../components/PortfolioNotices/PortfolioNotices.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { PullToRefresh } from '../../components/Screen/PullToRefresh.js';
import {
  useActiveItems,
  useIsPortfolioLoaded,
  usePortfolioValue,
} from '../../hooks/usePortfolio.js';
import { useRefreshPrices } from '../../hooks/usePrices.js';
import { HERO_COLORS } from '../../theme/colors.js';
import { ComparisonCard } from './ComparisonCard.js';
import { GoldPriceCard } from './GoldPriceCard.js';
import { EmptyHero, PendingHero, PortfolioHero } from './PortfolioHero.js';
import { RealizedGainCard, SaleValueCard, SaleValueSkeleton } from './SaleValueCard.js';
import { TopBar } from './TopBar.js';
import { TypeBreakdownCard } from './TypeBreakdownCard.js';

const HEADLINE_HEIGHT = 72;

export function DashboardScreen() {
  const { t } = useTranslation();
  const value = usePortfolioValue();
  const activeItems = useActiveItems();
  const isEmpty = useIsPortfolioLoaded() && activeItems.length === 0;
  const isPending = !isEmpty && !value;
  const hasValue = !isEmpty && !isPending;
  const refreshPrices = useRefreshPrices();
  const [isHeadlineVisible, setIsHeadlineVisible] = useState(true);

  return (
    <>
      <TopBar value={hasValue && !isHeadlineVisible ? value : null} />
      <HeroScrollView
        refreshControl={
          <PullToRefresh
            onRefresh={refreshPrices}
            tintColor={HERO_COLORS.text}
            style={{ zIndex: 1 }}
          />
        }
        scrollEventThrottle={64}
        onScroll={(event) =>
          setIsHeadlineVisible(event.nativeEvent.contentOffset.y < HEADLINE_HEIGHT)
        }
        hero={
          <>
            {isPending && <PendingHero />}
            {isEmpty && <EmptyHero />}
            {hasValue && <PortfolioHero value={value} />}
          </>
        }
      >
        <PortfolioNotices />
        <PlanNotice />
        <GoldPriceCard />
        {isPending && <SaleValueSkeleton />}
        {hasValue && <SaleValueCard value={value} />}
        <RealizedGainCard />
        {isEmpty && (
          <EmptyPortfolio title={t('dashboard.emptyTitle')} message={t('dashboard.emptyMessage')} />
        )}
        {hasValue && (
          <>
            <TypeBreakdownCard fineGoldGrams={value.fineGoldGrams} />
            <ComparisonCard />
            <ListCard>
              <RouteRow
                icon="tune-variant"
                title={t('priceScenario.title')}
                subtitle={t('priceScenario.subtitle')}
                routeName="PriceScenario"
              />
            </ListCard>
          </>
        )}
      </HeroScrollView>
    </>
  );
}
