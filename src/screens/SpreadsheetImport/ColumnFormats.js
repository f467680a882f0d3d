import { useTranslation } from 'react-i18next';
import { getCellText } from '../../../core/import/cells/cell.js';
import { COLUMN_FIELDS } from '../../../core/import/mapping/columnFields.js';
import { listFormatChoices } from '../../../core/import/mapping/formatChoices.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Column } from '../../components/Layout/Layout.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useStyles } from './styles.js';

const FORMAT_KEYS = { ',': 'decimalComma', '.': 'decimalPoint' };

/** Shows how a sample of the column is read under each format that the user can change. */
export function ColumnFormats({ column, onChange }) {
  return listFormatChoices(column).map((choice) => (
    <FormatButton key={choice.name} column={column} choice={choice} onChange={onChange} />
  ));
}

function FormatButton({ column, choice: { name, sample, isAssumed, options }, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatGrams, formatNumber } = useFormatters();
  const styles = useStyles();
  const sheet = useDisclosure();

  function formatReading(reading) {
    if (name === 'dateOrder') {
      return formatDate(reading, 'long');
    }
    return COLUMN_FIELDS[column.field].isWeight
      ? formatGrams(reading, 4)
      : formatNumber(reading.value ?? reading, 4, 2);
  }

  function describeReading(reading) {
    const text = getCellText(sample);
    return reading === null
      ? t('spreadsheet.formats.unreadable', { text })
      : t('spreadsheet.formats.reading', { text, reading: formatReading(reading) });
  }

  const getFormatLabel = (value) => t(`spreadsheet.formats.values.${FORMAT_KEYS[value] ?? value}`);
  const selectedOption = options.find(({ value }) => value === column[name]);
  return (
    <>
      <Touchable
        onPress={sheet.open}
        style={[styles.formatButton, isAssumed && styles.assumedFormatButton]}
      >
        <Column isFlexible>
          <AppText
            variant="caption"
            weight={isAssumed ? 'semibold' : 'medium'}
            color={isAssumed ? 'accentText' : 'text'}
          >
            {isAssumed ? t('spreadsheet.formats.assumed') : getFormatLabel(column[name])}
          </AppText>
          <AppText variant="caption" color={isAssumed ? 'accentText' : 'textMuted'}>
            {describeReading(selectedOption.reading)}
          </AppText>
        </Column>
        <AppText variant="caption" weight="semibold" color={isAssumed ? 'accentText' : 'primary'}>
          {t('spreadsheet.formats.change')}
        </AppText>
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        title={t(`spreadsheet.formats.titles.${name}`)}
        options={options.map(({ value, reading }) => ({
          value,
          label: getFormatLabel(value),
          subtitle: describeReading(reading),
        }))}
        value={column[name]}
        onSelect={(value) => onChange(name, value)}
        onClose={sheet.close}
      />
    </>
  );
}
