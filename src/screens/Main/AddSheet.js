import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ADD_ACTIONS, AddActionRow } from '../../components/AddActions/AddActionRow.js';
import { Sheet } from '../../components/Sheet/Sheet.js';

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
