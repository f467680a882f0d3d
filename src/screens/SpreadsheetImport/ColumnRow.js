import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCellText } from '../../../core/import/cells/cell.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ColumnFormats } from './ColumnFormats.js';
import { useStyles } from './styles.js';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SHOWN_SAMPLE_COUNT = 3;

/** Returns the spreadsheet's name of a column: 0 gives "A" and 26 gives "AA". */
function getColumnLetters(index) {
  const prefix =
    index < LETTERS.length ? '' : getColumnLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

export function ColumnRow({ column, onPress, onChangeFormat }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const letters = getColumnLetters(column.index);
  const title = column.header || t('spreadsheet.mapping.column', { letters });
  const fieldName = t(`imports.fields.${column.field ?? 'ignored'}`);
  const fieldColor = column.field ? 'primary' : 'textMuted';
  const sampleText = column.samples
    .slice(0, SHOWN_SAMPLE_COUNT)
    .map((cell) => (typeof cell === 'number' ? formatNumber(cell, 4) : getCellText(cell)))
    .join(' · ');
  return (
    <View>
      <Touchable aria-label={`${title}: ${fieldName}`} onPress={onPress} style={styles.columnRow}>
        <View style={styles.columnLetter}>
          <AppText variant="caption" weight="semibold" color={fieldColor} maxFontSizeMultiplier={1}>
            {letters}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {sampleText || t('spreadsheet.mapping.emptyColumn')}
          </AppText>
        </Column>
        <Row gap="xs" style={styles.columnField}>
          <AppText
            variant="caption"
            weight={column.field ? 'semibold' : 'regular'}
            color={fieldColor}
            align="right"
            style={styles.shrinkable}
          >
            {fieldName}
          </AppText>
          <Icon name="chevron-down" size={18} color={fieldColor} />
        </Row>
      </Touchable>
      {column.field && <ColumnFormats column={column} onChange={onChangeFormat} />}
    </View>
  );
}
