import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { IconTile } from '../Icon/IconTile.js';
import { Column } from '../Layout/Layout.js';
import { Touchable } from '../Touchable/Touchable.js';
import { styles } from './styles.js';

/** `leading` replaces the icon tile, and `trailing` the chevron of a pressable row. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  ...touchableProps
}) {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column isFlexible>
        <AppText variant="row" color={tone === 'error' && onPress ? 'loss' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {Boolean(value) && isCompact && <AppText color="textMuted">{value}</AppText>}
      </Column>
      {Boolean(value) && !isCompact && (
        <AppText color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="textMuted" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}
