import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { importItems, undoImport } from '../services/portfolio/portfolioActions.js';
import { selectImportBatches } from '../store/importSelectors.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useEntitlement } from './useEntitlement.js';
import { useRouteAccess } from './useRouteAccess.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

export function useImportBatches() {
  return useSelector(selectImportBatches);
}

/** Returns an async action whose `run(batchId)` undoes an import and says what was removed. */
export function useUndoImport(onUndone) {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToast();
  return useAsyncAction(async (batchId) => {
    const { deletedCount, keptCount } = await undoImport(services, batchId);
    const sentences = [
      t('imports.undo.removed', { count: deletedCount }),
      keptCount > 0 && t('imports.undo.kept', { count: keptCount }),
    ];
    showToast(sentences.filter(Boolean).join(' '));
    onUndone?.();
  });
}

/**
 * The last step of an import. `submit.run()` imports the `{ source, fileName, rows }` that
 * `buildImport` resolves to, after which `batch` is `{ id, itemCount }` until `undo.run(id)`.
 */
export function useImportSubmission(feature, buildImport) {
  const services = useServices();
  const { isEntitledTo } = useEntitlement();
  const { openRoute } = useRouteAccess();
  const [batch, setBatch] = useState(null);
  const undo = useUndoImport(() => setBatch(null));

  const submit = useAsyncAction(async () => {
    if (!isEntitledTo(feature)) {
      openRoute('Paywall', { feature });
      return;
    }
    const request = await buildImport();
    setBatch({ id: await importItems(services, request), itemCount: request.rows.length });
    services.haptics.playSuccess();
  });

  return { batch, submit, undo };
}
