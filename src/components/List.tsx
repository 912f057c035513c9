import { useScrollToTop } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListQuery, Query } from '../redux/reads/define';
import { Cell, SectionTitle } from './Group';
import { More } from './More';
import { pageStyles, useActions } from './Page';
import { MessageView, Placeholder, type Message } from './states';
import { useLargeText } from './Text';
import { space } from './theme';

/** Rows that a refresh adds above do not move a reader who is further down. */
const KEEP_PLACE = { minIndexForVisible: 0 };

/** How far down the reader has left the top. */
const AWAY = 40;

export type ListHandle<Item> = FlatList<Item>;

interface Shared<Item> {
  header: ReactNode;
  /** The heading of the items themselves. */
  title?: string;
  renderItem: (item: Item) => ReactElement;
  /** Left out where the header already answers the user. */
  empty?: Message;
  /** Other queries on the screen, which a pull or a retry refreshes too. */
  also?: Query[];
  actions?: ReactNode;
  /** Items stand apart, not as rows of one group. */
  apart?: boolean;
  /** Items stand apart, two abreast unless the text is large. */
  isGrid?: boolean;
  listRef?: RefObject<ListHandle<Item> | null>;
  /** Told as the reader leaves the top, and comes back to it. */
  onAwayFromTop?: (isAway: boolean) => void;
}

interface ListProps<Item> extends Shared<Item> {
  query: Omit<Query<Item[]>, 'refetch'> & Pick<Query, 'refetch'>;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list that fills a screen, with its loading, empty and error states. */
export function List<Item extends { id: string }>(props: ListProps<Item>) {
  const { query, header, renderItem, empty, also = [], apart, footer, onEndReached } = props;
  const items = query.data;
  const columns = !useLargeText() && props.isGrid ? 2 : 1;
  const { inline, pinned } = useActions(props.actions);
  const [isPulled, setPulled] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const ownRef = useRef<FlatList<Item>>(null);
  const list = props.listRef ?? ownRef;
  useScrollToTop(list);

  const refetch = () => Promise.all([query, ...also].map(each => each.refetch()));
  const refresh = async () => {
    setPulled(true);
    await refetch();
    setPulled(false);
  };

  return (
    <>
      <FlatList
        ref={list}
        key={columns}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? styles.pair : undefined}
        tabIndex={0}
        data={items}
        renderItem={({ item, index }) =>
          (apart ?? props.isGrid) ? (
            <View style={columns > 1 ? styles.half : styles.apart}>{renderItem(item)}</View>
          ) : (
            <Cell index={index} count={items?.length ?? 0}>
              {renderItem(item)}
            </Cell>
          )
        }
        ListHeaderComponent={
          <View style={[pageStyles.stack, styles.header]}>
            {header}
            {inline}
            {props.title && <SectionTitle>{props.title}</SectionTitle>}
          </View>
        }
        ListEmptyComponent={
          items ? (
            empty && <MessageView {...empty} />
          ) : (
            <Placeholder query={{ ...query, refetch }} />
          )
        }
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          setScrolled(contentOffset.y > layoutMeasurement.height);
          props.onAwayFromTop?.(contentOffset.y > AWAY);
        }}
        maintainVisibleContentPosition={isScrolled ? KEEP_PLACE : undefined}
        refreshing={isPulled}
        onRefresh={() => void refresh()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={pageStyles.list}
        contentContainerStyle={pageStyles.content}
      />
      {pinned}
    </>
  );
}

export interface PagedProps<Item> extends Shared<Item> {
  query: ListQuery<Item>;
  keep?: (item: Item) => boolean;
}

export function PagedList<Item extends { id: string }>({ query, keep, ...rest }: PagedProps<Item>) {
  const { more } = query;
  const items = query.data?.filter(item => keep?.(item) ?? true);
  const loadMore = more && !more.isLoading && !more.failure ? more.load : undefined;

  // A list reports its end once for each length. It may be reached during a refresh, or stay reached
  // because a page held nothing to show.
  const [endReachedAt, setEndReachedAt] = useState(0);
  const isDue = loadMore !== undefined && (items?.length === 0 || items?.length === endReachedAt);
  const load = useEffectEvent(() => loadMore?.());
  useEffect(() => {
    if (isDue) load();
  }, [isDue, query.data]);

  return (
    <List
      {...rest}
      query={{ ...query, data: items }}
      empty={more ? undefined : rest.empty}
      footer={more && <More more={more} />}
      onEndReached={() => setEndReachedAt(items?.length ?? 0)}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.m },
  apart: { marginBottom: space.l },
  pair: { marginHorizontal: -space.m / 2, marginBottom: space.m },
  half: { width: '50%', paddingHorizontal: space.m / 2 },
});
