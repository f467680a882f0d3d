import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { THEMES, ThemeContext } from '../../theme/theme.js';
import { AppText } from '../AppText/AppText.js';
import { TextButton } from '../Button/TextButton.js';
import { Icon } from '../Icon/Icon.js';
import { styles } from './styles.js';

// Clears the bottom bar and a screen's footer button.
const BOTTOM_OFFSET = 92;
const NO_ANIMATION = { type: 'timing', duration: 0 };

function renderToast({ isVisible, text1, props: { isError, actionLabel, onAction }, hide }) {
  function handleAction() {
    hide();
    onAction();
  }

  return (
    <ThemeContext value={THEMES.dark}>
      <View aria-hidden={!isVisible} style={[styles.toast, !isVisible && styles.inactive]}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
          color={isError ? 'loss' : 'gain'}
        />
        <AppText style={styles.message}>{text1}</AppText>
        {Boolean(actionLabel) && <TextButton label={actionLabel} onPress={handleAction} />}
      </View>
    </ThemeContext>
  );
}

const TOAST_CONFIG = { message: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
