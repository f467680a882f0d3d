import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDocumentActions } from '../../hooks/useDocuments.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../Banner/Banner.js';
import { Button } from '../Button/Button.js';
import { ListRow } from '../ListRow/ListRow.js';
import { Sheet } from '../Sheet/Sheet.js';
import { RecentDocuments } from './RecentDocuments.js';

/**
 * Gets a file of `kind` from the camera, the gallery, the device's files or the user's documents,
 * and passes its id to `onAttach`. `children` are further rows below the sources.
 */
export function AttachmentSheet({ isOpen, title, onClose, ...contentProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AttachmentSources onClose={onClose} {...contentProps} />
    </Sheet>
  );
}

function AttachmentSources({ kind, attachmentId = null, onAttach, onClose, children }) {
  const { t } = useTranslation();
  const { pickAttachment } = useDocumentActions();

  const attachment = useAsyncAction(
    async ({ source, existingId }) => {
      const newId = existingId ?? (await pickAttachment({ kind, source }));
      if (newId) {
        await onAttach(newId);
        onClose();
      }
    },
    { showsErrorInline: true },
  );

  return (
    <>
      <StatusBanner isRunning={attachment.isRunning} error={attachment.error} />
      <View>
        <ListRow
          icon="camera-outline"
          title={t('documents.sources.camera')}
          onPress={() => attachment.run({ source: 'camera' })}
        />
        <ListRow
          icon="image-outline"
          title={t('documents.sources.gallery')}
          onPress={() => attachment.run({ source: 'gallery' })}
        />
        <ListRow
          icon="folder-outline"
          title={t('documents.sources.files')}
          subtitle={t(
            kind === 'photo' ? 'documents.sources.imageTypes' : 'documents.sources.allTypes',
          )}
          onPress={() => attachment.run({ source: 'files' })}
        />
        {children}
      </View>
      {kind !== 'photo' && (
        <RecentDocuments
          kind={kind}
          excludedId={attachmentId}
          onSelect={(existingId) => attachment.run({ existingId })}
        />
      )}
    </>
  );
}

function StatusBanner({ isRunning, error }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const getErrorText = useErrorText();
  if (error?.code === 'cameraDenied') {
    return (
      <>
        <Banner icon="camera-off-outline" message={getErrorText(error)} />
        <Button
          label={t('documents.sources.openSettings')}
          variant="secondary"
          onPress={links.openSystemSettings}
        />
      </>
    );
  }
  if (error) {
    return <Banner icon="alert-circle-outline" tone="error" message={getErrorText(error)} />;
  }
  return (
    <Banner
      icon={isRunning ? 'timer-sand' : 'map-marker-off-outline'}
      tone="neutral"
      message={t(isRunning ? 'documents.sources.preparing' : 'documents.sources.privacy')}
    />
  );
}
