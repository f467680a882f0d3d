import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CUSTOM_TYPE_ID } from '../../../core/itemTypes/itemTypes.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { AppText } from '../AppText/AppText.js';
import { AttachmentFields } from '../AttachmentFields/AttachmentFields.js';
import { ListCard } from '../Card/ListCard.js';
import { FormFooter } from '../FormFooter/FormFooter.js';
import { Screen } from '../Screen/Screen.js';
import { AcquisitionFields } from './AcquisitionFields.js';
import { CustomTypeFields } from './CustomTypeFields.js';
import { ExtraFields } from './ExtraFields.js';
import { styles } from './styles.js';
import { TypePicker } from './TypePicker.js';
import { TypeRow } from './TypeRow.js';
import { useItemForm } from './useItemForm.js';

/**
 * A whole screen that edits an item's fields, for the editor and the importers. `initialFields` may
 * be partial or invalid. The screen closes once `onSubmit(fields)` resolves.
 */
export function ItemForm({ title, submitLabel, hasAttachments = true, ...formOptions }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { form, fields, value, setType } = useItemForm(formOptions);
  const typePicker = useDisclosure(!fields.typeId);
  const hasType = Boolean(fields.typeId);
  useBackHandler(typePicker.isOpen && hasType, typePicker.close);

  function selectType(typeId) {
    setType(typeId);
    typePicker.close();
  }

  const preview = value && {
    label: t('itemForm.sellsToday', { amount: formatMoney(value.saleValueCents) }),
    gainCents: value.gainCents,
  };
  return (
    <>
      {typePicker.isOpen && (
        <TypePicker onSelect={selectType} onBack={hasType ? typePicker.close : undefined} />
      )}
      <View style={typePicker.isOpen ? styles.hiddenForm : styles.form}>
        <Screen
          title={title}
          isModal
          footer={<FormFooter form={form} submitLabel={submitLabel} preview={preview} />}
        >
          <ListCard>
            <TypeRow
              typeId={fields.typeId}
              artSize={isCompact ? 32 : 52}
              trailing={
                <AppText weight="semibold" color="primary">
                  {t('itemForm.changeType')}
                </AppText>
              }
              onPress={typePicker.open}
            />
          </ListCard>
          {fields.typeId === CUSTOM_TYPE_ID && <CustomTypeFields form={form} fields={fields} />}
          <AcquisitionFields form={form} fields={fields} />
          {hasAttachments && (
            <AttachmentFields
              origin={fields.origin}
              photoId={fields.photoId}
              documentId={fields.documentId}
              onChange={(attachmentIds) =>
                form.setValues((values) => ({ ...values, ...attachmentIds }))
              }
            />
          )}
          <ExtraFields form={form} />
        </Screen>
      </View>
    </>
  );
}
