import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PillScroller} from '../../components/inputs/PillScroller';
import {useRefreshControl} from '../../components/layout/useRefreshControl';
import {EmptyState} from '../../components/states/EmptyState';
import {Text} from '../../components/text/Text';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {TableCard} from './TableCard';
import {getTableState, type TableState} from './tableLabels';

type TableFilter = 'all' | TableState;

const filters: TableFilter[] = ['all', 'hasRoom', 'full', 'over'];

interface TableGridProps {
  tables: Schemas['Table'][];
  color: string;
  header: ReactNode;
  onOpen: (table: Schemas['Table']) => void;
}

export function TableGrid({tables, color, header, onOpen}: TableGridProps) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl();
  const columnCount = useIsCompactWidth() ? 2 : 3;
  const [selectedFilter, setSelectedFilter] = useState<TableFilter>('all');
  const filterTables = (filter: TableFilter) =>
    tables.filter(table => filter === 'all' || getTableState(table) === filter);

  const pills = (
    <PillScroller>
      {filters.map(filter => (
        <FilterPill
          key={filter}
          label={t(`tables.filters.${filter}`)}
          count={filterTables(filter).length}
          isSelected={filter === selectedFilter}
          onPress={() => setSelectedFilter(filter)}
        />
      ))}
    </PillScroller>
  );
  const empty =
    tables.length === 0 ? (
      <EmptyState
        illustration="guests"
        title={t('tables.empty.title')}
        message={t('tables.empty.message')}
      />
    ) : (
      <Text color="textSecondary" align="center" style={styles.noMatch}>
        {t('tables.noMatch', {filter: t(`tables.filters.${selectedFilter}`)})}
      </Text>
    );

  return (
    <View style={styles.frame}>
      <FlashList
        key={columnCount}
        data={filterTables(selectedFilter)}
        numColumns={columnCount}
        keyExtractor={table => table.id}
        renderItem={({item}) => (
          <TableCard table={item} color={color} onPress={() => onOpen(item)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {tables.length > 0 && pills}
          </View>
        }
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, flex: 1},
  // Each card has a margin of spacing.xs.
  content: {paddingHorizontal: screenPadding - spacing.xs, paddingBottom: spacing.sm},
  header: {gap: spacing.sm, padding: spacing.xs, paddingTop: spacing.sm},
  noMatch: {paddingVertical: spacing.xxl},
});
