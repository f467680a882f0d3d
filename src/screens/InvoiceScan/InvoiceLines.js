import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button/TextButton.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { Icon } from '../../components/Icon/Icon.js';
import { ProblemCard } from '../../components/ImportParts/ProblemCard.js';
import { RowSummary } from '../../components/ImportParts/RowSummary.js';
import { Row } from '../../components/Layout/Layout.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { styles } from './styles.js';

export function InvoiceLines({
  review: { rows, removedRowCount, editRow, removeRow, restoreRows },
}) {
  const { t } = useTranslation();
  const validRows = rows.filter(({ status }) => status === 'valid');
  const invalidRows = rows.filter(({ status }) => status === 'invalid');
  const editLine = (row) => editRow(row, t('invoiceScan.review.editLine'));
  return (
    <>
      {invalidRows.map((row) => (
        <ProblemCard
          key={row.rowNumber}
          title={row.fields.name}
          problems={row.problems}
          onFix={() => editLine(row)}
        >
          <TextButton
            label={t('invoiceScan.review.remove')}
            color="loss"
            onPress={() => removeRow(row.rowNumber)}
          />
        </ProblemCard>
      ))}
      {validRows.length > 0 && (
        <ListCard>
          {validRows.map((row) => (
            <Row key={row.rowNumber} gap="xs">
              <RowSummary fields={row.fields} onPress={() => editLine(row)} />
              <Touchable
                aria-label={t('invoiceScan.review.removeLine', { name: row.fields.name })}
                onPress={() => removeRow(row.rowNumber)}
                style={styles.removeButton}
              >
                <Icon name="trash-can-outline" color="textMuted" />
              </Touchable>
            </Row>
          ))}
        </ListCard>
      )}
      {removedRowCount > 0 && (
        <TextButton
          label={t('invoiceScan.review.restore', { count: removedRowCount })}
          onPress={restoreRows}
        />
      )}
    </>
  );
}
