import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button.js';
import { ListCardSegment } from '../../components/Card/ListCard.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useQueuedMutations, useRequestSync } from '../../hooks/useSyncStatus.js';
import { PendingMutationRow } from './PendingMutationRow.js';
import { RejectedMutationCard } from './RejectedMutationCard.js';
import { useStyles } from './styles.js';
import { SyncExplanation } from './SyncExplanation.js';
import { SyncSummary } from './SyncSummary.js';

function listSectionRows(mutations) {
  return mutations.map((mutation, index) => ({
    mutation,
    isFirst: index === 0,
    isLast: index === mutations.length - 1,
  }));
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pendingMutations, rejectedMutations } = useQueuedMutations();
  const requestSync = useRequestSync();

  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      footer={
        <Button label={t('sync.syncNow')} icon="sync" variant="secondary" onPress={requestSync} />
      }
    >
      <FlashList
        data={[...listSectionRows(rejectedMutations), ...listSectionRows(pendingMutations)]}
        keyExtractor={({ mutation }) => mutation.id}
        getItemType={({ mutation }) => mutation.status}
        renderItem={({ item: row }) => <MutationRow {...row} />}
        ListHeaderComponent={<SyncSummary />}
        ListEmptyComponent={<SyncExplanation />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function MutationRow({ mutation, isFirst, isLast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {isFirst && (
        <View style={styles.section}>
          <SectionTitle>{t(`sync.sections.${mutation.status}`)}</SectionTitle>
        </View>
      )}
      {mutation.status === 'rejected' ? (
        <View style={!isFirst && styles.cardSpacing}>
          <RejectedMutationCard mutation={mutation} />
        </View>
      ) : (
        <ListCardSegment isFirst={isFirst} isLast={isLast}>
          <PendingMutationRow mutation={mutation} />
        </ListCardSegment>
      )}
    </>
  );
}
