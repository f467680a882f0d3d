import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { Sheet } from '../../components/Sheet/Sheet.js';

const ADD_ACTIONS = {
  addItem: { routeName: 'ItemEditor', icon: 'plus' },
  scanInvoice: { routeName: 'InvoiceScan', icon: 'line-scan' },
  importSpreadsheet: { routeName: 'SpreadsheetImport', icon: 'file-table-outline' },
};

export function AddSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('common.addGold')} onClose={onClose}>
      <View>
        {Object.keys(ADD_ACTIONS).map((action) => (
          <AddActionRow key={action} action={action} onBeforeOpen={onClose} />
        ))}
      </View>
    </Sheet>
  );
}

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
