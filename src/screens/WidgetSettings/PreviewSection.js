import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { WidgetPreview } from './WidgetPreview.js';

// With less room than this, the note wraps below the small widget.
const MIN_NOTE_WIDTH = 100;

export function PreviewSection() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="md">
      <WidgetPreview size="medium" />
      <Row gap="lg" canWrap>
        <WidgetPreview size="small" />
        <Column isFlexible gap="xs" style={{ minWidth: MIN_NOTE_WIDTH * fontScale }}>
          <AppText variant="row">{t('widget.previewTitle')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('widget.previewNote')}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}
