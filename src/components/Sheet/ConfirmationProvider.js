import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationContext } from '../../hooks/useConfirmation.js';
import { AppText } from '../AppText/AppText.js';
import { Button } from '../Button/Button.js';
import { Sheet } from './Sheet.js';

/** Shows confirmations in a sheet. A system alert would appear above the lock overlay. */
export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback(
    (options) =>
      new Promise((resolve) => {
        setRequest((previous) => ({ ...options, resolve, id: (previous?.id ?? 0) + 1 }));
      }),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && <ConfirmationSheet key={request.id} {...request} />}
    </ConfirmationContext>
  );
}

function ConfirmationSheet({ title, message, confirmLabel, cancelLabel, isDestructive, resolve }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);

  function submitAnswer(isConfirmed) {
    setIsOpen(false);
    resolve(isConfirmed);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => submitAnswer(false)}>
      <AppText color="textMuted">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => submitAnswer(false)}
      />
    </Sheet>
  );
}
