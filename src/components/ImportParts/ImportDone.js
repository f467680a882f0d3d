import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useOpenItemList } from '../../hooks/useOpenItemList.js';
import { Banner } from '../Banner/Banner.js';
import { Button } from '../Button/Button.js';
import { EmptyState } from '../EmptyState/EmptyState.js';
import { Column } from '../Layout/Layout.js';
import { Screen } from '../Screen/Screen.js';

/** The screen after an import. `submission` comes from useImportSubmission. */
export function ImportDone({ submission: { batch, undo }, children }) {
  const { t } = useTranslation();
  const openItemList = useOpenItemList();
  const isOnline = useIsOnline();
  const footer = (
    <>
      <Button label={t('imports.done.seeItems')} onPress={openItemList} />
      <Button
        variant="secondary"
        label={t('imports.undo.action')}
        isLoading={undo.isRunning}
        onPress={() => undo.run(batch.id)}
      />
    </>
  );
  return (
    <Screen title={t('imports.done.screenTitle')} isModal footer={footer}>
      <Column isFlexible gap="md" justify="center">
        <EmptyState
          icon="check"
          tone="success"
          title={t('imports.done.title', { count: batch.itemCount })}
          message={t('imports.done.message')}
        />
        {children}
        {!isOnline && (
          <Banner icon="cloud-off-outline" tone="neutral" message={t('imports.done.offline')} />
        )}
      </Column>
    </Screen>
  );
}
