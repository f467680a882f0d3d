import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from '../Layout/Layout.js';
import { useStyles } from './styles.js';

/** A card whose children are rows with dividers between them. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a ListCard. */
export function ListCardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
