import { useTranslation } from 'react-i18next';
import { isActiveItem } from '../../../core/items/item.js';
import { getTypeGroup } from '../../../core/itemTypes/itemTypes.js';
import { calculateRealizedGainCents } from '../../../core/valuation/saleGain.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Badge } from '../../components/Badge/Badge.js';
import { GainBadge } from '../../components/Badge/GainBadge.js';
import { DisplayAmount } from '../../components/DisplayAmount/DisplayAmount.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useItemValue } from '../../hooks/useItemValue.js';
import { SPACING } from '../../theme/tokens.js';

export function ItemHero({ item, sales }) {
  const { t } = useTranslation();
  const value = useItemValue(item);
  const isHeld = isActiveItem(item);
  return (
    <Row gap="lg" style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.gutter }}>
      <ItemArt group={getTypeGroup(item.typeId)} size={86} />
      <Column isFlexible>
        <AppText color="textMuted">
          {t(isHeld ? 'itemDetail.saleValue' : 'itemDetail.realizedGain')}
        </AppText>
        <DisplayAmount
          cents={
            isHeld
              ? (value?.saleValueCents ?? null)
              : calculateRealizedGainCents(sales, { [item.id]: item })
          }
        />
        <Row>
          {isHeld && value && <GainBadge gainCents={value.gainCents} gainPct={value.gainPct} />}
          {!isHeld && <Badge label={t('items.soldOut')} tone="warning" />}
        </Row>
      </Column>
    </Row>
  );
}
