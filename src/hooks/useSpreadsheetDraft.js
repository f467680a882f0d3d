import { useState } from 'react';
import { assignField, chooseFormat } from '../../core/import/mapping/editMapping.js';
import {
  buildPreview,
  inferDraftFormats,
  openSpreadsheet,
  pickSpreadsheet,
  shareTemplate,
  suggestDraftMapping,
} from '../services/imports/spreadsheetImport.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useCancellableTask } from './useCancellableTask.js';
import { useServiceAction, useServices } from './useServices.js';

/**
 * The state of a spreadsheet import up to its preview. `draft` is null until a file is open, and
 * `preview` until its rows are checked. `task.name` is 'picking', 'reading', 'mapping' or 'checking'.
 */
export function useSpreadsheetDraft() {
  const services = useServices();
  const task = useCancellableTask();
  const [draft, setDraft] = useState(null);
  const [preview, setPreview] = useState(null);

  function updateDraft(taskName, operation, input) {
    return task.run(taskName, (onProgress) => operation(services, input, onProgress), setDraft);
  }

  function setMapping(mapping) {
    setDraft({ ...draft, mapping });
  }

  return {
    task,
    draft,
    preview,
    chooseFile: () =>
      task.run(
        'picking',
        () => pickSpreadsheet(services),
        (file) => file && updateDraft('reading', openSpreadsheet, file),
      ),
    chooseSheet: (sheet) => updateDraft('mapping', suggestDraftMapping, { ...draft, sheet }),
    setColumnField: (columnIndex, field) =>
      updateDraft('mapping', inferDraftFormats, {
        ...draft,
        mapping: assignField(draft.mapping, columnIndex, field),
      }),
    setColumnFormat: (columnIndex, name, value) =>
      setMapping(chooseFormat(draft.mapping, columnIndex, name, value)),
    setDefaults: (defaults) =>
      setMapping({ ...draft.mapping, defaults: { ...draft.mapping.defaults, ...defaults } }),
    checkRows: () =>
      task.run('checking', (onProgress) => buildPreview(services, draft, onProgress), setPreview),
    closePreview: () => setPreview(null),
    closeFile() {
      task.cancel();
      setDraft(null);
    },
  };
}

export function useShareTemplate() {
  return useAsyncAction(useServiceAction(shareTemplate));
}
