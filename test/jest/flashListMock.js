import { Fragment, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

const MOUNTED_ROW_COUNT = 30;

/** Mounts the first rows of `data`. FlashList decides that from layout, which Jest does not have. */
export function FlashList({
  ref,
  data,
  renderItem,
  refreshControl,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
}) {
  useImperativeHandle(ref, () => ({ scrollToTop() {}, scrollToEnd() {} }));
  return (
    <ScrollView refreshControl={refreshControl}>
      {ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      {data.slice(0, MOUNTED_ROW_COUNT).map((item, index) => (
        <Fragment key={index}>{renderItem({ item, index })}</Fragment>
      ))}
      {ListFooterComponent}
    </ScrollView>
  );
}
