import { useTheme } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';
import { TONES } from '../../theme/tones.js';
import { AppText } from '../AppText/AppText.js';
import { TextButton } from '../Button/TextButton.js';
import { Icon } from '../Icon/Icon.js';
import { Column, Row } from '../Layout/Layout.js';

const BANNER_STYLE = { paddingHorizontal: SPACING.md, borderRadius: RADIUS.button };

export function Banner({
  icon = 'information-outline',
  tone = 'warning',
  title,
  message,
  actionLabel,
  onAction,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row style={[BANNER_STYLE, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Column isFlexible accessible aria-live="polite" style={{ paddingVertical: SPACING.md }}>
        {Boolean(title) && (
          <AppText weight="semibold" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
      </Column>
      {Boolean(actionLabel) && (
        <TextButton
          label={actionLabel}
          variant="caption"
          color={foreground}
          onPress={onAction}
          style={{ maxWidth: '35%' }}
        />
      )}
    </Row>
  );
}
