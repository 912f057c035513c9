import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Cell, SectionTitle } from './Group';
import { pageStyles, useActions } from './Page';
import { itemsOf, type PagedQuery, type Query } from './query';
import { MessageView, Placeholder, type Message } from './states';
import { colors, space } from './theme';
import { useWords } from './useWords';

interface Shared<Item> {
  header: ReactNode;
  /** The heading of the items themselves. */
  title?: string;
  renderItem: (item: Item) => ReactElement;
  empty: Message;
  /** Other queries on the screen, which a pull or a retry refreshes too. */
  also?: Query[];
  actions?: ReactNode;
  /** Items stand apart, not as rows of one group. */
  apart?: boolean;
}

interface ListProps<Item> extends Shared<Item> {
  query: Query;
  items: Item[] | undefined;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list that fills a screen, with its loading, empty and error states. */
export function List<Item extends { id: string }>(props: ListProps<Item>) {
  const { query, items, header, renderItem, empty, also = [], apart, footer, onEndReached } = props;
  const { inline, pinned } = useActions(props.actions);
  const [isPulled, setPulled] = useState(false);
  const list = useRef<FlatList<Item>>(null);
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
        tabIndex={0}
        data={items}
        renderItem={({ item, index }) =>
          apart ? (
            <View style={styles.apart}>{renderItem(item)}</View>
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
          items ? <MessageView {...empty} /> : <Placeholder query={{ ...query, refetch }} />
        }
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshing={isPulled}
        onRefresh={() => void refresh()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
      />
      {pinned}
    </>
  );
}

export interface PagedProps<Item> extends Shared<Item> {
  query: PagedQuery<Item>;
  keep?: (item: Item) => boolean;
}

export function PagedList<Item extends { id: string }>({ query, keep, ...rest }: PagedProps<Item>) {
  const { t } = useWords();
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const loadMore = () => void fetchNextPage();
  const items = itemsOf(query)?.filter(item => keep?.(item) ?? true);

  const footer = (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.tint} />
      ) : (
        <Button
          look="secondary"
          label={t('common.showMore')}
          onPress={loadMore}
          disabled={isFetching}
        />
      )}
    </View>
  );
  return (
    <List
      {...rest}
      query={query}
      items={items}
      footer={items && hasNextPage ? footer : undefined}
      onEndReached={hasNextPage && !isFetching && !isError ? loadMore : undefined}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.m },
  apart: { marginBottom: space.l },
  footer: { paddingTop: space.l },
});
