import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { ListCardSegment } from '../../components/Card/ListCard.js';
import { ProblemCard } from '../../components/ImportParts/ProblemCard.js';
import { RowSummary } from '../../components/ImportParts/RowSummary.js';
import { Row } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { CheckMark } from '../../components/Toggle/CheckMark.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useStyles } from './styles.js';

const SKIP_REASON_ICONS = {
  title: 'format-title',
  total: 'sigma',
  empty: 'table-row',
  header: 'table-row',
  otherHeader: 'table-row',
  soldOut: 'tag-outline',
};

export function PreviewRow({ row, review, isDuplicate, isFirst, isLast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowName = t('spreadsheet.preview.row', { rowNumber: row.rowNumber });
  const editRow = () => review.editRow(row, rowName);

  if (row.status === 'invalid') {
    return (
      <View style={styles.listBlock}>
        <ProblemCard
          title={[rowName, row.fields.name].filter(Boolean).join(' · ')}
          problems={row.problems}
          onFix={editRow}
        />
      </View>
    );
  }
  if (row.status === 'skipped') {
    return (
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow
          icon={SKIP_REASON_ICONS[row.reason]}
          title={`${rowName} · ${t(`spreadsheet.preview.skipReasons.${row.reason}`)}`}
          subtitle={row.label}
        />
      </ListCardSegment>
    );
  }
  const isChecked = !review.excludedRowNumbers.has(row.rowNumber);
  return (
    <ListCardSegment isFirst={isFirst} isLast={isLast}>
      <Row gap="xs">
        <RowSummary fields={row.fields} onPress={editRow}>
          {isDuplicate && (
            <AppText variant="caption" weight="semibold" color="accentText">
              {t('spreadsheet.preview.likelyDuplicate')}
            </AppText>
          )}
        </RowSummary>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={`${rowName}, ${row.fields.name}`}
          onPress={() => review.toggleRow(row.rowNumber)}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isChecked} />
        </Touchable>
      </Row>
    </ListCardSegment>
  );
}
