import { useTranslation } from 'react-i18next';
import { findPresetType, getTypeGroup } from '../../../core/itemTypes/itemTypes.js';
import { convertPurityToKarats } from '../../../core/units/purity.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ItemArt } from '../ItemArt/ItemArt.js';
import { ListRow } from '../ListRow/ListRow.js';

/** Returns a function that gives text such as "7.32 g fine gold · 22K". */
export function useGoldContentText() {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormatters();
  return ({ fineGoldGrams, purity }) =>
    t('itemForm.goldContent', {
      grams: formatGrams(fineGoldGrams, 3),
      karats: formatNumber(convertPurityToKarats(purity), 1),
    });
}

export function TypeRow({ typeId, artSize, ...rowProps }) {
  const { t, i18n } = useTranslation();
  const getGoldContentText = useGoldContentText();
  const preset = findPresetType(typeId);
  return (
    <ListRow
      leading={<ItemArt group={getTypeGroup(typeId)} size={artSize} />}
      title={preset ? preset.names[i18n.language] : t('itemForm.custom')}
      subtitle={preset ? getGoldContentText(preset) : t('itemForm.customHint')}
      {...rowProps}
    />
  );
}
