import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button/IconButton.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { Sheet } from '../../components/Sheet/Sheet.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useDocumentActions } from '../../hooks/useDocuments.js';
import { useToast } from '../../hooks/useToast.js';

export function DocumentMenu({ document, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const { deleteDocument } = useDocumentActions();
  const sheet = useDisclosure();
  const { id: attachmentId, items } = document;

  const deletion = useAsyncAction(async () => {
    sheet.close();
    const isConfirmed = await requestConfirmation({
      title: t('documents.deletion.title'),
      message: t('documents.deletion.message', { count: items.length }),
      confirmLabel: t('documents.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDocument(document);
      showToast(t('documents.deletion.done'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        isDisabled={deletion.isRunning}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={title} onClose={sheet.close}>
        <View>
          {items.length === 1 && (
            <RouteRow
              routeName="ItemDetail"
              params={{ itemId: items[0].id }}
              icon="gold"
              title={t('documents.openItem')}
              subtitle={items[0].name}
              onBeforeOpen={sheet.close}
            />
          )}
          <RouteRow
            routeName="DocumentItems"
            params={{ attachmentId }}
            icon="link-variant"
            title={t('documents.linkedItems.title')}
            subtitle={t('documents.linkedItems.count', { count: items.length })}
            onBeforeOpen={sheet.close}
          />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={t('documents.deletion.action')}
            onPress={deletion.run}
          />
        </View>
      </Sheet>
    </>
  );
}
