import { useTranslation } from 'react-i18next';
import { ORIGINS } from '../../../core/items/item.js';
import { ITEM_STATUSES } from '../../../core/items/itemList.js';
import { TYPE_GROUPS } from '../../../core/itemTypes/itemTypes.js';
import { Chip, ChipRow } from '../../components/Chip/Chip.js';
import { SearchField } from '../../components/Field/SearchField.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column } from '../../components/Layout/Layout.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { styles } from './styles.js';

export function ItemFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const optionsByFilter = {
    status: ITEM_STATUSES.map((value) => ({ value, label: t(`items.statuses.${value}`) })),
    typeGroup: [
      { value: null, label: t('items.anyType'), leading: <IconTile name="gold" size={32} /> },
      ...TYPE_GROUPS.map((value) => ({
        value,
        label: t(`common.typeGroups.${value}`),
        leading: <ItemArt group={value} size={32} />,
      })),
    ],
    origin: [
      { value: null, label: t('items.anyOrigin') },
      ...ORIGINS.map((value) => ({ value, label: t(`common.origins.${value}`) })),
    ],
  };

  return (
    <Column gap="sm" style={styles.filters}>
      <SearchField
        placeholder={t('items.search')}
        value={filters.query}
        onChangeText={(query) => onChange({ query })}
      />
      <ChipRow>
        {Object.entries(optionsByFilter).map(([name, options]) => (
          <FilterChip
            key={name}
            title={t(`items.filters.${name}`)}
            options={options}
            value={filters[name]}
            onSelect={(value) => onChange({ [name]: value })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

function FilterChip({ title, options, value, onSelect }) {
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={value === null ? title : options.find((option) => option.value === value).label}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </>
  );
}
