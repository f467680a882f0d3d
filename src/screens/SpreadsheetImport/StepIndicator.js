import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useStyles } from './styles.js';

const STEP_NUMBERS = [1, 2, 3];

export function StepIndicator({ stepNumber, fileName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row gap="xs">
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[styles.stepBar, number <= stepNumber && styles.reachedStepBar]}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textMuted">
        {t('spreadsheet.step', { stepNumber, fileName: fileName ?? t('spreadsheet.yourFile') })}
      </AppText>
    </Column>
  );
}
