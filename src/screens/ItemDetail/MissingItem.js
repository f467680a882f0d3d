import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useOpenItemList } from '../../hooks/useOpenItemList.js';

/** The loading, not-found and error states of an item that is not on this device. */
export function MissingItem({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const openItemList = useOpenItemList();
  const isNotFound = error?.code === 'notFound';
  return (
    <Screen title={t('itemDetail.title')}>
      {!error && <SkeletonList />}
      {isNotFound && (
        <EmptyState
          icon="magnify-close"
          title={t('itemDetail.notFoundTitle')}
          message={t('itemDetail.notFoundMessage')}
        >
          <Button label={t('items.showAll')} variant="secondary" onPress={() => openItemList()} />
        </EmptyState>
      )}
      {error && !isNotFound && (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('itemDetail.loadFailedTitle')}
          message={getErrorText(error)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
