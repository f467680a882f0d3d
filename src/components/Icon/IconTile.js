import { View } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import { TONES } from '../../theme/tones.js';
import { Icon } from './Icon.js';

export function IconTile({ name, tone = 'neutral', size = 40 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon name={name} size={size * 0.53} color={foreground} />
    </View>
  );
}
