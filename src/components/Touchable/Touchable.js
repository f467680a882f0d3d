import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** A button that dims while it is pressed. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
