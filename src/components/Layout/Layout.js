import { View } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import { SPACING } from '../../theme/tokens.js';

/** A flex column. `gap` is a key of SPACING; `isFlexible` makes it take the remaining space. */
export function Column({ gap, align, justify, isFlexible = false, style, ...viewProps }) {
  return (
    <View
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', canWrap = false, style, ...columnProps }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...columnProps}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
