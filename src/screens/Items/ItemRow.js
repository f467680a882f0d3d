import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isActiveItem } from '../../../core/items/item.js';
import { getTypeGroup, getTypeKind } from '../../../core/itemTypes/itemTypes.js';
import { calculateGainPct } from '../../../core/valuation/itemValue.js';
import { calculateSalesTotal } from '../../../core/valuation/saleGain.js';
import { AppText } from '../../components/AppText/AppText.js';
import { GainText } from '../../components/GainText/GainText.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { CheckMark } from '../../components/Toggle/CheckMark.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useItemValue } from '../../hooks/useItemValue.js';
import { useItemSales } from '../../hooks/usePortfolio.js';
import { styles } from './styles.js';

export const ItemRow = memo(function ItemRow({ item, isSelecting, isSelected, onOpen, onToggle }) {
  const artSize = useIsCompactLayout() ? 32 : 44;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={() => (isSelecting ? onToggle(item.id) : onOpen(item.id))}
      onLongPress={() => onToggle(item.id)}
      style={styles.row}
    >
      <Column align="center" style={{ width: artSize }}>
        {isSelecting ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <ItemArt group={getTypeGroup(item.typeId)} size={artSize} />
        )}
      </Column>
      {isActiveItem(item) ? <HeldItemSummary item={item} /> : <SoldItemSummary item={item} />}
    </Touchable>
  );
});

/** Each row reads the price itself, so a price tick re-renders only the rows that are mounted. */
function HeldItemSummary({ item }) {
  const { formatMoney } = useFormatters();
  const value = useItemValue(item);
  return (
    <ItemSummary item={item} quantity={item.quantityRemaining} gain={value}>
      {value ? (
        <AppText variant="row">{formatMoney(value.saleValueCents)}</AppText>
      ) : (
        <Skeleton width={72} />
      )}
    </ItemSummary>
  );
}

function SoldItemSummary({ item }) {
  const { t } = useTranslation();
  const total = calculateSalesTotal(useItemSales(item.id), { [item.id]: item });
  const gain = { gainCents: total.gainCents, gainPct: calculateGainPct(total) };
  return (
    <ItemSummary item={item} quantity={item.quantity} gain={gain}>
      <AppText color="textMuted">{t('items.soldOut')}</AppText>
    </ItemSummary>
  );
}

/** `children` go beside the name. The date and seller distinguish lots that share a name. */
function ItemSummary({ item, quantity, gain, children }) {
  const { t } = useTranslation();
  const { formatDate, formatGrams, formatQuantity } = useFormatters();
  const isCompact = useIsCompactLayout();
  const kind = getTypeKind(item.typeId);
  const weightText = formatGrams(item.fineGoldGrams, kind === 'bar' ? 4 : 2);
  return (
    <Column isFlexible>
      <Row canWrap={isCompact} align="flex-start" justify="flex-end" style={styles.nameRow}>
        <AppText variant="row" numberOfLines={2} style={styles.name}>
          {item.name}
        </AppText>
        {children}
      </Row>
      <Row align="flex-start">
        <AppText variant="caption" color="textMuted" style={styles.flexible}>
          {`${t(`items.kinds.${kind}`)} · ${formatQuantity(quantity)} × ${weightText}`}
        </AppText>
        {gain && (
          <GainText
            variant="caption"
            weight="medium"
            gainCents={gain.gainCents}
            fractionDigits={0}
          />
        )}
      </Row>
      <Row align="flex-start">
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.flexible}>
          {[formatDate(item.purchaseDate), item.seller].filter(Boolean).join(' · ')}
        </AppText>
        {gain && <GainText variant="caption" weight="regular" gainPct={gain.gainPct} />}
      </Row>
    </Column>
  );
}
