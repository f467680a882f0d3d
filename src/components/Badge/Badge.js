import { useTheme } from '../../theme/theme.js';
import { RADIUS } from '../../theme/tokens.js';
import { TONES } from '../../theme/tones.js';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Row } from '../Layout/Layout.js';

const BADGE_STYLE = {
  maxWidth: '100%',
  paddingHorizontal: 10,
  paddingVertical: 4,
  borderRadius: RADIUS.pill,
};

export function Badge({ label, icon, iconSize = 13, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[BADGE_STYLE, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} style={{ flexShrink: 1 }}>
        {label}
      </AppText>
    </Row>
  );
}
