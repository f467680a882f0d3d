import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText/AppText.js';
import { useStyles } from './styles.js';

/** A screen above the bottom bar, with a large title and `actions` beside it. */
export function TabScreen({
  title,
  actions,
  header,
  isScrollable = true,
  refreshControl,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header ?? (
        <View style={styles.header}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
      )}
      {isScrollable ? (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </View>
  );
}
