import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isActiveItem } from '../../../core/items/item.js';
import { canDeleteItem } from '../../../core/sync/itemMutations.js';
import { Button } from '../../components/Button/Button.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { Row } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { ScreenFooter } from '../../components/Screen/ScreenFooter.js';
import { Sheet } from '../../components/Sheet/Sheet.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useToast } from '../../hooks/useToast.js';

export function ItemFooter({ item }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  const mainAction = isActiveItem(item)
    ? { label: t('sale.title'), onPress: () => openRoute('RecordSale', { itemId: item.id }) }
    : {
        label: t('itemDetail.buyAgain'),
        onPress: () => openRoute('ItemEditor', { copyFromItemId: item.id }),
      };
  return (
    <ScreenFooter>
      <Row gap="md" align="stretch">
        <Button
          label={t('common.edit')}
          variant="secondary"
          onPress={() => openRoute('ItemEditor', { itemId: item.id })}
          style={{ minWidth: '30%' }}
        />
        <Button {...mainAction} style={{ flex: 1 }} />
      </Row>
    </ScreenFooter>
  );
}

export function ItemMenu({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { deleteItemWithUndo } = useItemActions();
  const { showError } = useToast();
  const menu = useDisclosure();

  const deletion = useAsyncAction(async () => {
    menu.close();
    if (!canDeleteItem(item)) {
      showError('itemHasSales');
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('itemDetail.deleteQuestion', { name: item.name }),
      message: t('itemDetail.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await deleteItemWithUndo(item);
    }
  });

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={menu.open} />
      <Sheet isOpen={menu.isOpen} title={item.name} onClose={menu.close}>
        <View>
          <RouteRow
            icon="repeat"
            title={t('itemDetail.buyAgain')}
            routeName="ItemEditor"
            params={{ copyFromItemId: item.id }}
            onBeforeOpen={menu.close}
          />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={t('itemDetail.delete')}
            onPress={deletion.run}
          />
        </View>
      </Sheet>
    </>
  );
}
