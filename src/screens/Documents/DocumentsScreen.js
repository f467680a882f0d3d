import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterDocuments } from '../../../core/attachments/documents.js';
import { Button } from '../../components/Button/Button.js';
import { PdfArt } from '../../components/DocumentThumbnail/PdfArt.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SyncNotice } from '../../components/SyncNotice/SyncNotice.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useDocuments } from '../../hooks/useDocuments.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useSelection } from '../../hooks/useSelection.js';
import { DocumentFilters } from './DocumentFilters.js';
import { DocumentGrid } from './DocumentGrid.js';
import { DocumentsHeader } from './DocumentsHeader.js';
import { DocumentsSkeleton } from './DocumentsSkeleton.js';
import { ZipFooter } from './ZipFooter.js';

const NO_FILTERS = { year: null, kind: null, query: '' };

export function DocumentsScreen({ route }) {
  const { t } = useTranslation();
  const isLoaded = useIsPortfolioLoaded();
  const documents = useDocuments();
  if (!isLoaded) {
    return (
      <Screen title={t('documents.title')}>
        <SyncNotice />
        <DocumentsSkeleton />
      </Screen>
    );
  }
  if (documents.length === 0) {
    return <EmptyGallery />;
  }
  return <Gallery documents={documents} isAllSelected={route.params?.isAllSelected} />;
}

function Gallery({ documents, isAllSelected }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const visibleDocuments = useMemo(() => filterDocuments(documents, filters), [documents, filters]);
  const selection = useSelection(visibleDocuments, isAllSelected);
  useBackHandler(selection.isSelecting, selection.endSelection);
  return (
    <Screen
      isScrollable={false}
      header={<DocumentsHeader selection={selection} />}
      footer={selection.isSelecting && <ZipFooter documents={selection.selectedItems} />}
    >
      <DocumentFilters documents={documents} filters={filters} onChange={setFilters} />
      <DocumentGrid
        documents={visibleDocuments}
        selection={selection}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    </Screen>
  );
}

function EmptyGallery() {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <Screen title={t('documents.title')}>
      <EmptyState
        illustration={<PdfArt size={112} />}
        title={t('documents.empty.title')}
        message={t('documents.empty.message')}
      >
        <Button
          label={t('documents.empty.action')}
          onPress={() => openRoute('Main', { tab: 'items' })}
        />
      </EmptyState>
    </Screen>
  );
}
