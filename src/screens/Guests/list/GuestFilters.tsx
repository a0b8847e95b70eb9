import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FilterPill} from '../../../components/FilterPill';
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
/** Choosing one of these reveals the others. */
const invitationFilters: Filter[] = ['invited', 'not_sent', 'invite_failed'];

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
  const extraFilters = invitationFilters.includes(value) ? invitationFilters : [value];
  return (
    <View role="radiogroup" style={styles.pills}>
      {[...new Set([...mainFilters, ...extraFilters])].map(filter => (
        <FilterPill
          key={filter}
          label={t(`guests.filters.${filter}`)}
          count={counts?.[countKeys[filter]]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
          style={styles.pill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the part of each pill's touch target that is not drawn.
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs},
  pill: {flexGrow: 1},
});
