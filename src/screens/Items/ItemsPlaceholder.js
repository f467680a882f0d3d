import { useTranslation } from 'react-i18next';
import { DEFAULT_ITEM_FILTERS } from '../../../core/items/itemList.js';
import { Button } from '../../components/Button/Button.js';
import { EmptyPortfolio } from '../../components/AddActions/EmptyPortfolio.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';

/** What the list shows while it is loading, has no items, or has none that match. */
export function ItemsPlaceholder({ hasAnyItem, onChangeFilters }) {
  const { t } = useTranslation();
  if (!useIsPortfolioLoaded()) {
    return <SkeletonList rowCount={6} />;
  }
  if (!hasAnyItem) {
    return <EmptyPortfolio title={t('items.emptyTitle')} message={t('items.emptyMessage')} />;
  }
  return (
    <EmptyState icon="magnify" title={t('items.noMatchTitle')} message={t('items.noMatchMessage')}>
      <Button
        label={t('items.showAll')}
        variant="secondary"
        onPress={() => onChangeFilters({ ...DEFAULT_ITEM_FILTERS, status: 'all' })}
      />
    </EmptyState>
  );
}
