import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sumSizeBytes } from '../../../core/attachments/documents.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Column } from '../../components/Layout/Layout.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { SPACING } from '../../theme/tokens.js';
import { DocumentTile } from './DocumentTile.js';
import { useStyles } from './styles.js';

export function DocumentGrid({ documents, selection, onClearFilters }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openRoute } = useRouteAccess();
  return (
    <FlashList
      data={documents}
      extraData={selection}
      numColumns={2}
      keyExtractor={(document) => document.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.grid, paddingBottom: insets.bottom + SPACING.lg }}
      ListHeaderComponent={documents.length > 0 ? <GridSummary documents={documents} /> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          <EmptyState
            icon="file-search-outline"
            title={t('documents.noMatch.title')}
            message={t('documents.noMatch.message')}
          >
            <Button
              label={t('documents.noMatch.action')}
              variant="secondary"
              onPress={onClearFilters}
            />
          </EmptyState>
        </View>
      }
      renderItem={({ item: document }) => (
        <DocumentTile
          document={document}
          isSelecting={selection.isSelecting}
          isSelected={selection.selectedIds?.has(document.id)}
          onOpen={() => openRoute('DocumentViewer', { attachmentId: document.id })}
          onToggle={() => selection.toggleItem(document.id)}
        />
      )}
    />
  );
}

function GridSummary({ documents }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm" style={styles.gridText}>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('documents.offline')} />}
      <AppText color="textMuted">
        {t('documents.fileCount', { count: documents.length })} ·{' '}
        {formatFileSize(sumSizeBytes(documents))}
      </AppText>
    </Column>
  );
}
