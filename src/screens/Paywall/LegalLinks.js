import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { Row } from '../../components/Layout/Layout.js';
import { useStyles } from './styles.js';

const TEXT_PROPS = { variant: 'caption', weight: 'regular', color: 'textMuted' };

export function LegalLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <Row gap="xs" justify="center" style={styles.legalLinks}>
      <TextButton label={t('paywall.terms')} onPress={() => navigate('Terms')} {...TEXT_PROPS} />
      <AppText aria-hidden {...TEXT_PROPS}>
        ·
      </AppText>
      <TextButton
        label={t('paywall.privacy')}
        onPress={() => navigate('Privacy')}
        {...TEXT_PROPS}
      />
    </Row>
  );
}
