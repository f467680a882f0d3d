import { Switch } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors.js';
import { useTheme } from '../../theme/theme.js';

export function Toggle({ label, value, isDisabled = false, onChange }) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      hitSlop={10}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={BRAND_COLORS.white}
      activeThumbColor={BRAND_COLORS.white}
      style={{ height: 28, alignSelf: 'center' }}
    />
  );
}
