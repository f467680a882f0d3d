import { View } from 'react-native';
import { THEMES, useTheme } from '../../theme/theme.js';
import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

export function IconButton({ icon, label, hasBadge = false, isDisabled = false, onPress }) {
  const styles = useStyles();
  const isOnHero = useTheme() === THEMES.hero;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isOnHero ? 'text' : 'primary'} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}
