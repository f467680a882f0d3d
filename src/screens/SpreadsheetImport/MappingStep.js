import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLUMN_FIELDS } from '../../../core/import/mapping/columnFields.js';
import { hasField } from '../../../core/import/mapping/editMapping.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { Screen } from '../../components/Screen/Screen.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { ColumnRow } from './ColumnRow.js';
import { MappingDefaults } from './MappingDefaults.js';
import { OptionField } from './OptionField.js';
import { StepIndicator } from './StepIndicator.js';

/** Returns the most important thing that no column holds: 'name', 'price', 'quantity' or null. */
function findMissingColumn(mapping) {
  const hasPrice = hasField(mapping, 'unitPrice') || hasField(mapping, 'totalPrice');
  if (!hasField(mapping, 'name') && !hasField(mapping, 'type')) return 'name';
  if (!hasPrice && mapping.defaults.origin === 'purchase') return 'price';
  return hasField(mapping, 'quantity') ? null : 'quantity';
}

export function MappingStep({ task, draft: { fileName, sheets, sheet, mapping }, actions }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const fieldSheet = useDisclosure();
  const [editedColumn, setEditedColumn] = useState(mapping.columns[0]);
  const missingColumn = findMissingColumn(mapping);
  useBackHandler(true, actions.closeFile);

  function openFieldSheet(column) {
    setEditedColumn(column);
    fieldSheet.open();
  }

  const footer = (
    <Button
      label={t('spreadsheet.mapping.checkRows')}
      isLoading={task.name === 'mapping'}
      isDisabled={missingColumn === 'name'}
      onPress={actions.checkRows}
    />
  );
  return (
    <Screen title={t('spreadsheet.mapping.title')} onBack={actions.closeFile} footer={footer}>
      <StepIndicator stepNumber={2} fileName={fileName} />
      {sheets.length > 1 && (
        <OptionField
          label={t('spreadsheet.mapping.sheet')}
          hint={t('spreadsheet.mapping.sheetHint', { sheetCount: sheets.length })}
          options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={sheets.indexOf(sheet)}
          onSelect={(index) => actions.chooseSheet(sheets[index])}
        />
      )}
      {task.error && (
        <Banner icon="alert-circle-outline" tone="error" message={getErrorText(task.error)} />
      )}
      {missingColumn && <Banner message={t(`spreadsheet.mapping.missing.${missingColumn}`)} />}
      <ListCard>
        {mapping.columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            onPress={() => openFieldSheet(column)}
            onChangeFormat={(name, value) => actions.setColumnFormat(column.index, name, value)}
          />
        ))}
      </ListCard>
      <MappingDefaults mapping={mapping} onChange={actions.setDefaults} />
      <OptionSheet
        isOpen={fieldSheet.isOpen}
        title={t('spreadsheet.mapping.chooseField')}
        options={[null, ...Object.keys(COLUMN_FIELDS)].map((field) => ({
          value: field,
          label: t(`imports.fields.${field ?? 'ignored'}`),
        }))}
        value={editedColumn.field}
        onSelect={(field) => actions.setColumnField(editedColumn.index, field)}
        onClose={fieldSheet.close}
      />
    </Screen>
  );
}
