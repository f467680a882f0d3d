import { useTranslation } from 'react-i18next';
import { isActiveItem } from '../../../core/items/item.js';
import { getTypeGroup } from '../../../core/itemTypes/itemTypes.js';
import { calculateSalesTotal } from '../../../core/valuation/saleGain.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Badge } from '../../components/Badge/Badge.js';
import { GainBadge } from '../../components/Badge/GainBadge.js';
import { DisplayAmount } from '../../components/DisplayAmount/DisplayAmount.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useItemValue } from '../../hooks/useItemValue.js';
import { SPACING } from '../../theme/tokens.js';

export function ItemHero({ item, sales }) {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="lg" style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.gutter }}>
      <ItemArt group={getTypeGroup(item.typeId)} size={isCompact ? 64 : 86} />
      <Column isFlexible>
        {isActiveItem(item) ? (
          <SaleValue item={item} />
        ) : (
          <RealizedGain item={item} sales={sales} />
        )}
      </Column>
    </Row>
  );
}

function SaleValue({ item }) {
  const { t } = useTranslation();
  const value = useItemValue(item);
  return (
    <>
      <AppText color="textMuted">{t('itemDetail.saleValue')}</AppText>
      <DisplayAmount cents={value?.saleValueCents ?? null} />
      <Row>{value && <GainBadge gainCents={value.gainCents} gainPct={value.gainPct} />}</Row>
    </>
  );
}

function RealizedGain({ item, sales }) {
  const { t } = useTranslation();
  const { formatGain } = useFormatters();
  return (
    <>
      <AppText color="textMuted">{t('itemDetail.realizedGain')}</AppText>
      <DisplayAmount
        cents={calculateSalesTotal(sales, { [item.id]: item }).gainCents}
        formatCents={(gainCents) => formatGain({ gainCents })}
      />
      <Row>
        <Badge label={t('items.soldOut')} tone="warning" />
      </Row>
    </>
  );
}
