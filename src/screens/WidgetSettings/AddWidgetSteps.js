import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useStyles } from './styles.js';

const STEP_NAMES = ['open', 'find', 'add'];

export function AddWidgetSteps({ osName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SectionTitle>{t('widget.addTitle')}</SectionTitle>
      <Card gap="lg">
        {STEP_NAMES.map((stepName, index) => (
          <Row key={stepName} accessible gap="md">
            <View style={styles.stepNumber}>
              <AppText weight="semibold" color="primary">
                {index + 1}
              </AppText>
            </View>
            <Column isFlexible>
              <AppText>{t(`widget.steps.${osName}.${stepName}`)}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <AppText variant="caption" color="textMuted" style={styles.footnote}>
        {t('widget.otherDevicesNote')}
      </AppText>
    </>
  );
}
