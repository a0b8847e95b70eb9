import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Touchable} from '../../../components/buttons/Touchable';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {minTouchSize, radii, shadows, spacing} from '../../../constants/layout';
import {formatCount} from '../../../utils/text';
import {countKeys, mainFilters} from './guestFilters';

interface GuestTotalsProps {
  /** The counts of the chosen group and table. */
  counts: Schemas['GuestCounts'] | undefined;
  /** The counts of the whole list, while a group or a table is chosen. */
  overallCounts: Schemas['GuestCounts'] | undefined;
  filter: Schemas['GuestFilter'];
  onChange: (filter: Schemas['GuestFilter']) => void;
}

/** The total counts people. The tabs under it count the guests on the list, and filter them. */
export function GuestTotals({counts, overallCounts, filter, onChange}: GuestTotalsProps) {
  const {t} = useTranslation();
  const formatTotal = (key: keyof Schemas['GuestCounts']) =>
    counts ? formatCount(counts[key]) : '–';

  function renderTab(tabFilter: Schemas['GuestFilter']) {
    const isSelected = tabFilter === filter;
    return (
      <Touchable
        key={tabFilter}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(tabFilter)}
        style={[styles.tab, isSelected && styles.selectedTab]}>
        <Text
          variant="caption"
          color={isSelected ? 'textBrand' : 'textSecondary'}
          style={styles.tabLabel}>
          {t(`guests.filters.${tabFilter}`)}
        </Text>
        <Text variant="bodyLarge" weight="bold">
          {formatTotal(countKeys[tabFilter])}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.totals}>
        <Text variant="headingLarge">{formatTotal('expectedPeople')}</Text>
        <Text weight="semibold" style={styles.unit}>
          {t('guests.peopleComing', {count: counts?.expectedPeople ?? 0})}
        </Text>
        {overallCounts && (
          <Text color="textSecondary">
            {t('guests.ofAll', {total: formatCount(overallCounts.expectedPeople)})}
          </Text>
        )}
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}>
        {mainFilters.map(renderTab)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.primarySubtle},
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  unit: {flexGrow: 1},
  tabs: {flexGrow: 1, padding: 6},
  // The reversed column lets a screen reader start with the filter's name.
  tab: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    minWidth: minTouchSize,
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  selectedTab: {backgroundColor: colors.surface, boxShadow: shadows.card},
  tabLabel: {letterSpacing: -0.2},
});
