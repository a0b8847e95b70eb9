import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {spacing} from '../../../constants/layout';

type Filter = Schemas['GuestFilter'];

const mainFilters: Filter[] = [
  'all',
  'pending_request',
  'accepted',
  'invited',
  'declined',
  'checked_in',
];
const invitationFilters: Filter[] = ['not_sent', 'invite_failed'];
const minWidthForTwoRows = 380;

const countKeys: Record<Filter, keyof Schemas['GuestCounts']> = {
  all: 'all',
  pending_request: 'pendingRequest',
  accepted: 'accepted',
  invited: 'invited',
  declined: 'declined',
  checked_in: 'checkedIn',
  no_show: 'noShow',
  not_sent: 'notSent',
  invite_failed: 'inviteFailed',
};

interface GuestFiltersProps {
  value: Filter;
  counts: Schemas['GuestCounts'] | undefined;
  onChange: (filter: Filter) => void;
}

export function GuestFilters({value, counts, onChange}: GuestFiltersProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const pills = listFilters(value).map(filter => (
    <FilterPill
      key={filter}
      label={t(`guests.filters.${filter}`)}
      count={counts?.[countKeys[filter]]}
      isSelected={filter === value}
      onPress={() => onChange(filter)}
      style={styles.pill}
    />
  ));
  if (width / fontScale < minWidthForTwoRows) {
    return <PillScroller>{pills}</PillScroller>;
  }
  return (
    <View role="radiogroup" style={styles.pills}>
      {pills}
    </View>
  );
}

/** Choosing Invited reveals its two subsets. Only the Command Center opens the no-shows. */
function listFilters(value: Filter): Filter[] {
  if (value === 'invited' || invitationFilters.includes(value)) {
    return [...mainFilters, ...invitationFilters];
  }
  return value === 'no_show' ? [value, ...mainFilters] : mainFilters;
}

const styles = StyleSheet.create({
  // The negative margin offsets the part of each pill's touch target that is not drawn.
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs},
  pill: {flexGrow: 1},
});
