import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens.js';
import { ScreenFooter } from './ScreenFooter.js';
import { ScreenHeader } from './ScreenHeader.js';
import { ScreenStatusBar } from './ScreenStatusBar.js';
import { useStyles } from './styles.js';

/**
 * A stack screen: header, scrolling content, and a `footer` that stays above the keyboard.
 * `header` replaces the default ScreenHeader, which takes the remaining props. Pass
 * `isScrollable={false}` when `children` is a virtualized list. Wrap it in Hero for a navy screen.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  refreshControl,
  scrollRef,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenStatusBar />
      {header ?? <ScreenHeader {...headerProps} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight - insets.bottom : 0) + SPACING.xxl + SPACING.md}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}
