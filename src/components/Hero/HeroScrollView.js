import { ScrollView, View } from 'react-native';
import { Hero } from './Hero.js';
import { useStyles } from './styles.js';

/** Scrolls `hero`, on navy with a rounded foot, above `children` on the screen's background. */
export function HeroScrollView({ hero, children, ...scrollProps }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.scrollView} {...scrollProps}>
      <View style={styles.overscrollFill} />
      <Hero start={[0.5, 0]} end={[0.5, 1]} style={styles.header}>
        {hero}
      </Hero>
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}
