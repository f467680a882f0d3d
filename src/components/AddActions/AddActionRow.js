import { useTranslation } from 'react-i18next';
import { RouteRow } from '../RouteRow/RouteRow.js';

export const ADD_ACTIONS = {
  addItem: { routeName: 'ItemEditor', icon: 'plus' },
  scanInvoice: { routeName: 'InvoiceScan', icon: 'line-scan' },
  importSpreadsheet: { routeName: 'SpreadsheetImport', icon: 'file-table-outline' },
};

export function AddActionRow({ action, onBeforeOpen }) {
  const { t } = useTranslation();
  return (
    <RouteRow
      title={t(`common.addActions.${action}.title`)}
      subtitle={t(`common.addActions.${action}.subtitle`)}
      onBeforeOpen={onBeforeOpen}
      {...ADD_ACTIONS[action]}
    />
  );
}
