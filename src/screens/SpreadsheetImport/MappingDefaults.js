import { useTranslation } from 'react-i18next';
import { ORIGINS } from '../../../core/items/item.js';
import { TRANSACTION_CURRENCIES } from '../../../core/money/currencies.js';
import { DateField } from '../../components/Field/DateField.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { OptionField } from './OptionField.js';

/** The values for rows that state none. */
export function MappingDefaults({ mapping, onChange }) {
  const { t } = useTranslation();
  const { defaults } = mapping;
  return (
    <>
      <SectionTitle>{t('spreadsheet.mapping.defaults')}</SectionTitle>
      <OptionField
        label={t('imports.fields.currency')}
        options={TRANSACTION_CURRENCIES.map((value) => ({
          value,
          label: t(`common.currencies.${value}`),
        }))}
        value={defaults.currency}
        onSelect={(currency) => onChange({ currency })}
      />
      <OptionField
        label={t('imports.fields.origin')}
        options={ORIGINS.map((value) => ({ value, label: t(`common.origins.${value}`) }))}
        value={defaults.origin}
        onSelect={(origin) => onChange({ origin })}
      />

      <DateField
        label={t('imports.fields.purchaseDate')}
        value={defaults.purchaseDate}
        onChange={(purchaseDate) => onChange({ purchaseDate })}
      />
    </>
  );
}
