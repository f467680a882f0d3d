import { useTranslation } from 'react-i18next';
import { isActiveItem } from '../../../core/items/item.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { HeroBar } from '../../components/Hero/HeroBar.js';
import { HeroScrollView } from '../../components/Hero/HeroScrollView.js';
import { ItemAttachmentRows } from '../../components/ItemAttachmentRows/ItemAttachmentRows.js';
import { QuoteBanner } from '../../components/QuoteStatus/QuoteBanner.js';
import { ScreenHeader } from '../../components/Screen/ScreenHeader.js';
import { ScreenStatusBar } from '../../components/Screen/ScreenStatusBar.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useLinkedItem } from '../../hooks/useLinkedItem.js';
import { useItemSales } from '../../hooks/usePortfolio.js';
import { CalculationCard } from './CalculationCard.js';
import { DetailsCard } from './DetailsCard.js';
import { ItemFooter, ItemMenu } from './ItemActions.js';
import { ItemHero } from './ItemHero.js';
import { MissingItem } from './MissingItem.js';
import { PerformanceCard } from './PerformanceCard.js';
import { SaleRow } from './SaleRow.js';

export function ItemDetailScreen({ route }) {
  const { t } = useTranslation();
  const { item, error, retry } = useLinkedItem(route.params.itemId);
  const sales = useItemSales(route.params.itemId);
  if (!item) {
    return <MissingItem error={error} onRetry={retry} />;
  }

  return (
    <>
      <ScreenStatusBar isOnHero />
      <HeroBar>
        <ScreenHeader title={item.name} trailing={<ItemMenu item={item} />} />
      </HeroBar>
      <HeroScrollView hero={<ItemHero item={item} sales={sales} />}>
        <QuoteBanner />
        {isActiveItem(item) && <CalculationCard item={item} />}
        {isActiveItem(item) && <PerformanceCard item={item} />}
        <SectionTitle>{t('itemDetail.salesAndDocuments')}</SectionTitle>
        <ListCard>
          {sales.map((sale) => (
            <SaleRow key={sale.id} sale={sale} item={item} />
          ))}
          <ItemAttachmentRows item={item} />
        </ListCard>
        <SectionTitle>{t('itemDetail.details')}</SectionTitle>
        <DetailsCard item={item} />
      </HeroScrollView>
      <ItemFooter item={item} />
    </>
  );
}
