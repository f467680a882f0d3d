import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isActiveItem } from '../../../core/items/item.js';
import { getTypeGroup, getTypeKind } from '../../../core/itemTypes/itemTypes.js';
import { AppText } from '../../components/AppText/AppText.js';
import { GainText } from '../../components/GainText/GainText.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { CheckMark } from '../../components/Toggle/CheckMark.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemValue } from '../../hooks/useItemValue.js';
import { styles } from './styles.js';

/** Each row reads the price itself, so a price tick re-renders only the rows that are mounted. */
export const ItemRow = memo(function ItemRow({ item, isSelecting, isSelected, onOpen, onToggle }) {
  const { t } = useTranslation();
  const { formatGrams, formatMoney, formatQuantity } = useFormatters();
  const isHeld = isActiveItem(item);
  const value = useItemValue(isHeld ? item : null);
  const quantity = formatQuantity(isHeld ? item.quantityRemaining : item.quantity);
  const kind = getTypeKind(item.typeId);

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={() => (isSelecting ? onToggle(item.id) : onOpen(item.id))}
      onLongPress={() => onToggle(item.id)}
      style={styles.row}
    >
      <Column align="center" style={styles.rowLeading}>
        {isSelecting ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <ItemArt group={getTypeGroup(item.typeId)} />
        )}
      </Column>
      <Column isFlexible>
        <Row align="flex-start">
          <AppText variant="row" numberOfLines={2} style={styles.flexible}>
            {item.name}
          </AppText>
          {value && <AppText variant="row">{formatMoney(value.saleValueCents)}</AppText>}
          {isHeld && !value && <Skeleton width={72} />}
          {!isHeld && <AppText color="textMuted">{t('items.soldOut')}</AppText>}
        </Row>
        <Row canWrap justify="space-between" style={styles.rowDetails}>
          <AppText variant="caption" color="textMuted">
            {`${t(`items.kinds.${kind}`)} · ${quantity} × ${formatGrams(item.fineGoldGrams, kind === 'bar' ? 4 : 2)}`}
          </AppText>
          {value && (
            <GainText
              variant="caption"
              weight="medium"
              gainCents={value.gainCents}
              gainPct={value.gainPct}
              fractionDigits={0}
            />
          )}
        </Row>
      </Column>
    </Touchable>
  );
});
