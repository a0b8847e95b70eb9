import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {spacing} from '../../../constants/layout';
import {toggleFilter, type GiftFilter} from './giftFilters';

export type SourceChoice = Schemas['GiftSource'] | 'all';

const sourceChoices: SourceChoice[] = ['all', 'paid', 'recorded'];

interface FilterBarProps {
  /** Gives the pills their counts. */
  totals?: Schemas['GiftTotals'];
  source: SourceChoice;
  activeFilters: GiftFilter[];
  onSourceChange: (source: SourceChoice) => void;
  onFiltersChange: (activeFilters: GiftFilter[]) => void;
  onOpenPledges: () => void;
}

/** The source pills, above a removable pill for each active filter. */
export function FilterBar({
  totals,
  source,
  activeFilters,
  onSourceChange,
  onFiltersChange,
  onOpenPledges,
}: FilterBarProps) {
  const {t} = useTranslation();
  const counts = totals && {
    all: totals.paidCount + totals.recordedCount,
    paid: totals.paidCount,
    recorded: totals.recordedCount,
  };
  return (
    <View style={styles.bar}>
      <PillScroller>
        {sourceChoices.map(choice => (
          <FilterPill
            key={choice}
            label={t(`giftBook.sources.${choice}`)}
            count={counts?.[choice]}
            isSelected={choice === source}
            onPress={() => onSourceChange(choice)}
          />
        ))}
        <FilterPill
          role="button"
          label={t('pledges.title')}
          count={totals?.pledgeCount}
          isSelected={false}
          onPress={onOpenPledges}
        />
      </PillScroller>
      <View style={styles.filters}>
        {activeFilters.map(filter => (
          <FilterPill
            key={filter.id}
            role="button"
            label={filter.label}
            accessibilityLabel={t('giftBook.filters.remove', {label: filter.label})}
            trailingIcon={X}
            isSelected
            onPress={() => onFiltersChange(toggleFilter(activeFilters, filter))}
            style={styles.filter}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A pill's touch target is taller than the pill.
  bar: {marginTop: -spacing.xs, marginBottom: -spacing.sm},
  filters: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  filter: {maxWidth: '100%'},
});
