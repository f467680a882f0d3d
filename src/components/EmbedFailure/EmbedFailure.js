import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button.js';
import { EmptyState } from '../EmptyState/EmptyState.js';

/** Replaces an 'article' or a 'video' that is offline or failed. `embed` is from useEmbedStatus. */
export function EmbedFailure({ kind, embed, onOpenExternally }) {
  const { t } = useTranslation();
  if (embed.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('embeddedContent.offlineTitle')}
        message={t(`embeddedContent.${kind}.offlineMessage`)}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={t(`embeddedContent.${kind}.failedTitle`)}
      message={t(`embeddedContent.${kind}.failedMessage`)}
    >
      <Button label={t('common.retry')} onPress={embed.retry} />
      <Button
        label={t(`embeddedContent.${kind}.openExternally`)}
        variant="secondary"
        onPress={onOpenExternally}
      />
    </EmptyState>
  );
}
