import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDocuments } from '../../hooks/useDocuments.js';
import { useDocumentTexts } from '../../hooks/useDocumentTexts.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { DocumentThumbnail } from '../DocumentThumbnail/DocumentThumbnail.js';
import { Icon } from '../Icon/Icon.js';
import { ListRow } from '../ListRow/ListRow.js';
import { SectionTitle } from '../SectionTitle/SectionTitle.js';

const MAX_ROW_COUNT = 3;

/** Offers the latest documents of `kind`, since one invoice often covers several items. */
export function RecentDocuments({ kind, excludedId, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getTexts = useDocumentTexts();
  const documents = useDocuments()
    .filter((document) => document.kind === kind && document.id !== excludedId)
    .sort((left, right) => right.createdAt - left.createdAt)
    .slice(0, MAX_ROW_COUNT);
  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('documents.sources.existing')}</SectionTitle>
      <View>
        {documents.map((document) => (
          <ListRow
            key={document.id}
            leading={<DocumentThumbnail document={document} />}
            title={getTexts(document).label}
            subtitle={`${getTexts(document).subject} · ${formatDate(document.date)}`}
            trailing={<Icon name="link-variant" size={20} />}
            onPress={() => onSelect(document.id)}
          />
        ))}
      </View>
    </>
  );
}
