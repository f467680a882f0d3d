import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useEuroFormatter } from '../../hooks/useTaxSummary.js';
import { useTheme } from '../../theme/theme.js';
import { styles } from './styles.js';

const TEXT_PROPS = { variant: 'caption', color: 'accentText' };

/** The estimate without proof of cost. The whole notice is the button that adds a document. */
export function ProofNotice({ summary, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatEuros = useEuroFormatter();
  const count = summary.saleCountWithoutProof;
  const amount = formatEuros(summary.taxWithoutProofCents);
  return (
    <Touchable
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors.accentBackground }]}
    >
      <Icon name="file-alert-outline" size={20} color="accentText" />
      <AppText {...TEXT_PROPS} style={styles.noticeText}>
        <AppText {...TEXT_PROPS} weight="semibold">
          {t('tax.withoutProof.title', { count })}.
        </AppText>
        {` ${t('tax.withoutProof.message', { count, amount })} `}
        <AppText {...TEXT_PROPS} weight="semibold" style={styles.link}>
          {t('tax.withoutProof.action')}
        </AppText>
      </AppText>
    </Touchable>
  );
}
