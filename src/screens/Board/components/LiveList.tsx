import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {Banner, QueryPlaceholder, SkeletonRows} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {useTask} from '../../../hooks/useTask';
import {selectOnline} from '../../../redux/selectors';
import {space, useTheme} from '../../../theme';

interface LiveListProps<Item> {
  /** Undefined until they have loaded. */
  items: Item[] | undefined;
  /** Why the last fetch failed. */
  error: unknown;
  empty: ReactElement;
  renderItem: ListRenderItem<Item>;
  keyOf(item: Item): string;
  refetch(): {unwrap(): Promise<unknown>};
  /** Given while there is another page. */
  loadMore?(): void;
}

// What is new goes on top, and must not hide above the first row in view.
const SHOW_NEW_ROWS = {disabled: true};

/** Cards from the server, which say so when they may be out of date. */
export function LiveList<Item>({
  items,
  error,
  empty,
  renderItem,
  keyOf,
  refetch,
  loadMore,
}: LiveListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const online = useAppSelector(selectOnline);
  // With no room every row measures nothing, and the list would draw them all.
  const [hasRoom, setHasRoom] = useState(true);
  const refresh = useTask(() => refetch().unwrap());
  const placeholder = <QueryPlaceholder error={error} refetch={refresh.run} />;

  return (
    <View
      style={styles.fill}
      onLayout={event => setHasRoom(event.nativeEvent.layout.width > 0)}>
      {items && (Boolean(error) || !online) && (
        <View style={styles.notice}>
          <Banner
            tone="amber"
            icon="cloud-offline"
            message={t('board.outdated')}
          />
        </View>
      )}
      {hasRoom && (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={keyOf}
          tabIndex={0}
          maintainVisibleContentPosition={SHOW_NEW_ROWS}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          refreshControl={
            <RefreshControl
              refreshing={refresh.busy}
              onRefresh={refresh.run}
              tintColor={colors.muted}
            />
          }
          onEndReached={loadMore}
          ListEmptyComponent={items && !loadMore ? empty : placeholder}
          ListFooterComponent={
            loadMore && !error ? <SkeletonRows count={1} /> : null
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  notice: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
