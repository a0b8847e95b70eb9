import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {PagedQuery} from '../../api/hooks';
import {colors} from '../../constants/colors';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {Divider} from '../layout/Divider';
import {getVisibleData, QueryPlaceholder} from '../states/QueryState';
import {StaleDataBanner} from '../states/StaleDataBanner';
import {TextButton} from '../buttons/TextButton';
import {useRefreshControl} from '../layout/useRefreshControl';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Defaults to the item's id. */
  getKey?: (item: Item) => string;
  /** Scrolls with the list and stays mounted in every state. */
  header?: ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
  separator?: keyof typeof separators;
}

function Gap() {
  return <View style={styles.gap} />;
}

const separators = {line: Divider, gap: Gap, none: undefined};

/** The virtualized body of a Screen, with every state of a paged read and pull to refresh. */
export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  getKey = item => item.id,
  header,
  empty,
  skeleton,
  separator = 'line',
}: PagedListProps<Item>) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl();
  const items = getVisibleData(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <View style={styles.frame}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({item, index}) => renderItem(item, index)}
        ItemSeparatorComponent={separators[separator]}
        ListHeaderComponent={
          <View style={styles.header}>
            {items && <StaleDataBanner query={query} />}
            {header}
          </View>
        }
        ListEmptyComponent={items ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} />}
            {query.isFetchNextPageError && (
              <TextButton label={t('common.loadMore')} onPress={loadNextPage} />
            )}
          </View>
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, flex: 1},
  content: {paddingHorizontal: screenPadding},
  header: {gap: spacing.md, paddingVertical: spacing.sm},
  footer: {paddingVertical: spacing.sm},
  gap: {height: spacing.md},
});
