import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button/IconButton.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { Row } from '../../components/Layout/Layout.js';
import { useStyles } from './styles.js';

export function PaywallHeader({ isRestoring = false, onRestore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row justify="space-between" style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      {onRestore && (
        <TextButton
          label={t(isRestoring ? 'plan.restoring' : 'plan.restore')}
          color="textMuted"
          weight="regular"
          onPress={onRestore}
        />
      )}
    </Row>
  );
}
