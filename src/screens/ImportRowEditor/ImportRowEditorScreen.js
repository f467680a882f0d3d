import { useTranslation } from 'react-i18next';
import { ItemForm } from '../../components/ItemForm/ItemForm.js';
import { useSaveRowEdit } from '../../hooks/useRowEdits.js';

/** Edits a spreadsheet row or an invoice line before it is imported. */
export function ImportRowEditorScreen({ route }) {
  const { t } = useTranslation();
  const saveRowEdit = useSaveRowEdit();
  return (
    <ItemForm
      title={route.params.title}
      submitLabel={t('common.save')}
      initialFields={route.params.fields}
      showsErrorsInitially
      hasAttachments={false}
      onSubmit={saveRowEdit}
    />
  );
}
