import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useTheme } from '../../theme/theme.js';
import { TONES } from '../../theme/tones.js';
import { AppText } from '../AppText/AppText.js';
import { TextButton } from '../Button/TextButton.js';
import { Icon } from '../Icon/Icon.js';
import { Column, Row } from '../Layout/Layout.js';
import { styles } from './styles.js';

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
  const isCompact = useIsCompactLayout();
  const action = Boolean(actionLabel) && (
    <TextButton
      label={actionLabel}
      variant="caption"
      color={foreground}
      onPress={onAction}
      style={isCompact ? styles.actionBelow : styles.actionBeside}
    />
  );
  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Column isFlexible>
        <Column accessible aria-live="polite" style={styles.text}>
          {Boolean(title) && (
            <AppText weight="semibold" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        </Column>
        {isCompact && action}
      </Column>
      {!isCompact && action}
    </Row>
  );
}
