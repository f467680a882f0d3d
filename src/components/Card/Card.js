import { Column } from '../Layout/Layout.js';
import { useStyles } from './styles.js';

export function Card({ gap = 'md', style, ...columnProps }) {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, style]} {...columnProps} />;
}
