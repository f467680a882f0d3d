import { View } from 'react-native';
import { useTheme } from '../../theme/theme.js';

const BAR_STYLE = { height: 6, borderRadius: 3 };

/** `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, label }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR_STYLE, { alignSelf: 'stretch', backgroundColor: colors.surfaceTint }]}
    >
      <View style={[BAR_STYLE, { width: `${percent}%`, backgroundColor: colors.series.gold }]} />
    </View>
  );
}
