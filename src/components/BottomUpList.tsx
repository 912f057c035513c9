import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListQuery } from '../redux/reads/define';
import type { ListHandle } from './List';
import { More } from './More';
import { pageStyles } from './Page';
import { Placeholder } from './states';
import { space } from './theme';

/** A new item moves only a reader who is at the end. */
const KEEP_PLACE = { minIndexForVisible: 1, autoscrollToTopThreshold: 80 };

interface Props<Item> {
  query: ListQuery<unknown>;
  /** Newest first. */
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Above the oldest item, and below the newest. */
  start: ReactNode;
  end: ReactNode;
  listRef: Ref<ListHandle<Item>>;
}

/** A list that opens at its foot, and grows upwards into the past. */
export function BottomUpList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  start,
  end,
  listRef,
}: Props<Item>) {
  const { more } = query;
  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={<View style={styles.note}>{end}</View>}
      ListFooterComponent={
        <View style={styles.note}>
          {!query.data ? <Placeholder query={query} /> : more ? <More more={more} /> : start}
        </View>
      }
      onEndReached={more && !more.isLoading && !more.failure ? more.load : undefined}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      style={pageStyles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l },
  note: { gap: space.s, paddingVertical: space.s },
});
