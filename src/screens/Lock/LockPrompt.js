import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { Column } from '../../components/Layout/Layout.js';
import { RosetteMessage } from '../../components/Rosette/RosetteMessage.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useErrorText } from '../../hooks/useErrorText.js';

/** A full-screen question. Sheets and toasts are below the lock, so it cannot use them. */
export function LockPrompt({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const getErrorText = useErrorText();
  const answer = useAsyncAction((handleAnswer) => handleAnswer(), { showsErrorInline: true });
  return (
    <>
      <RosetteMessage icon={icon} title={title} message={message} />
      <Column gap="md">
        {answer.error && <Banner tone="error" message={getErrorText(answer.error)} />}
        <Button
          variant="gold"
          label={confirmLabel}
          isLoading={answer.isRunning}
          onPress={() => answer.run(onConfirm)}
        />
        <Button variant="secondary" label={cancelLabel} onPress={() => answer.run(onCancel)} />
      </Column>
    </>
  );
}
