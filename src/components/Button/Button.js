import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors.js';
import { THEMES, ThemeContext, useTheme } from '../../theme/theme.js';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'loss',
  gold: 'onPrimary',
};

/** `variant` is 'primary', 'secondary', 'destructive' or 'gold'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  const theme = useTheme();
  const labelTheme = variant === 'gold' ? THEMES.dark : theme;
  const labelColor =
    variant === 'secondary' && theme === THEMES.hero ? 'text' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {variant === 'gold' && (
        <LinearGradient
          colors={BRAND_COLORS.goldGradient}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.gradient}
        />
      )}
      <ThemeContext value={labelTheme}>
        {isLoading && <ActivityIndicator color={labelTheme.colors[labelColor]} />}
        {icon && !isLoading && <Icon name={icon} color={labelColor} />}
        <AppText
          variant="row"
          weight="semibold"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </ThemeContext>
    </Touchable>
  );
}
