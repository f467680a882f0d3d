import { useTranslation } from 'react-i18next';
import { findPresetType, getTypeGroup } from '../../../core/itemTypes/itemTypes.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { AppText } from '../AppText/AppText.js';
import { ItemArt } from '../ItemArt/ItemArt.js';
import { Column } from '../Layout/Layout.js';
import { Touchable } from '../Touchable/Touchable.js';
import { styles } from './styles.js';

/** Shows how a valid row was read: its matched type, weight, date and cost. */
export function RowSummary({ fields, onPress, children }) {
  const { t } = useTranslation();
  const { language, formatAmount, formatDate, formatGrams, formatNumber } = useFormatters();
  const typeName = findPresetType(fields.typeId)?.names[language] ?? t('imports.customType');
  const cost = fields.unitPrice * fields.quantity + fields.totalFees;
  return (
    <Touchable onPress={() => onPress()} style={styles.summary}>
      <ItemArt group={getTypeGroup(fields.typeId)} size={40} />
      <Column isFlexible>
        <AppText variant="row" numberOfLines={2}>
          {`${formatNumber(fields.quantity)} × ${fields.name}`}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {[
            typeName !== fields.name && typeName,
            t('imports.fineWeight', {
              count: fields.quantity,
              weight: formatGrams(fields.fineGoldGrams, 3),
            }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          <AppText variant="caption" weight="semibold">
            {fields.unitPrice === null ? t('imports.noCost') : formatAmount(cost, fields.currency)}
          </AppText>
          {` · ${formatDate(fields.purchaseDate)}`}
        </AppText>
        {children}
      </Column>
    </Touchable>
  );
}
