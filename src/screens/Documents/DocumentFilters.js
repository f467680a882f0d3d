import { useTranslation } from 'react-i18next';
import { ATTACHMENT_KINDS } from '../../../core/attachments/attachment.js';
import { getYear } from '../../../core/dates/calendarDate.js';
import { Chip, ChipRow } from '../../components/Chip/Chip.js';
import { SearchField } from '../../components/Field/SearchField.js';
import { Column } from '../../components/Layout/Layout.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useStyles } from './styles.js';

export function DocumentFilters({ documents, filters, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const yearSheet = useDisclosure();
  const years = [...new Set(documents.map((document) => getYear(document.date)))];
  return (
    <Column gap="sm" style={styles.filters}>
      <SearchField
        placeholder={t('documents.search')}
        value={filters.query}
        onChangeText={(query) => onChange({ ...filters, query })}
      />
      <ChipRow>
        <Chip
          label={String(filters.year ?? t('documents.year'))}
          trailingIcon="chevron-down"
          isSelected={filters.year !== null}
          onPress={yearSheet.open}
        />
        {ATTACHMENT_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`documents.kindFilters.${kind}`)}
            isSelected={filters.kind === kind}
            onPress={() => onChange({ ...filters, kind: filters.kind === kind ? null : kind })}
          />
        ))}
      </ChipRow>
      <OptionSheet
        isOpen={yearSheet.isOpen}
        title={t('documents.year')}
        options={[
          { value: null, label: t('documents.allYears') },
          ...years.map((year) => ({ value: year, label: String(year) })),
        ]}
        value={filters.year}
        onSelect={(year) => onChange({ ...filters, year })}
        onClose={yearSheet.close}
      />
    </Column>
  );
}
