import { Hero } from './Hero.js';
import { useStyles } from './styles.js';

/** A navy card for a screen's leading number. */
export function HeroCard({ children }) {
  const styles = useStyles();
  return <Hero style={styles.card}>{children}</Hero>;
}
