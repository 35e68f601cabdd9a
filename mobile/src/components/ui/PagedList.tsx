import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useRefresh } from '../../api/freshness';
import { palette, sizes } from '../../theme';
import { ListCell } from './ListCell';
import { Failed, Loaded, type Read } from './Loaded';
import { useColumnStyle } from './Screen';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { Text } from './Text';

interface Props<Item> {
  /** From `usePagedRead`, or any read of a long array. */
  list: Read<readonly Item[]> & { hasMore?: boolean; loadMore?: () => void };
  renderRow: (item: Item) => ReactNode;
  /** Neighbours with the same heading share one outline under it. */
  headingOf?: (item: Item) => string;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: SkeletonShape;
}

/** A virtualised list in outlined groups, with its loading, failed and empty states. */
export function PagedList<Item extends { id: string }>({
  list,
  renderRow,
  headingOf = () => '',
  header,
  empty,
  skeleton,
}: Props<Item>) {
  const column = useColumnStyle();
  const refresh = useRefresh();
  const items = list.data ?? [];

  function renderItem({ item, index }: { item: Item; index: number }) {
    const heading = headingOf(item);
    const differs = (other: Item | undefined) => !other || headingOf(other) !== heading;
    const isFirst = differs(items[index - 1]);
    const isLast = differs(items[index + 1]);
    return (
      <View style={[column, isFirst && styles.group]}>
        {isFirst && !!heading && (
          <Text variant="label" role="heading" aria-level={2}>
            {heading}
          </Text>
        )}
        <View
          style={[styles.row, isFirst && styles.first, isLast ? styles.last : styles.overlapping]}
        >
          {!isFirst && <View style={styles.divider} />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  const nextPage = list.error ? (
    <Failed error={list.error} onRetry={list.loadMore ?? list.refetch} />
  ) : (
    <View aria-hidden>
      <Skeleton rows={2} isAnimated={false} />
    </View>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refresh} />}
      ListHeaderComponent={header ? <View style={[column, styles.header]}>{header}</View> : null}
      ListFooterComponent={
        <View style={[column, styles.footer]}>
          {items.length === 0 ? (
            <Loaded read={list} skeleton={skeleton}>
              {() => empty}
            </Loaded>
          ) : (
            list.hasMore && nextPage
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: sizes.gutter, gap: 14 },
  group: { paddingTop: 14, gap: 8 },
  row: {
    borderColor: palette.ink,
    borderLeftWidth: sizes.outline,
    borderRightWidth: sizes.outline,
  },
  first: { borderTopWidth: sizes.outline },
  last: { borderBottomWidth: sizes.outline },
  // FlashList ignores a height change of one pixel, which would leave a gap in the outline.
  overlapping: { paddingBottom: 1, marginBottom: -1 },
  divider: { height: 1, backgroundColor: palette.line },
  footer: { paddingTop: 14, paddingBottom: 78 },
});
