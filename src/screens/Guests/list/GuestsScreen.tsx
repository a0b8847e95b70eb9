import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGuestCounts, useGuests, type GuestSegment} from '../../../api/guests';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {EventHeader} from '../../../components/layout/EventHeader';
import type {HeaderProps} from '../../../components/layout/Header';
import {IconButton} from '../../../components/buttons/IconButton';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {SearchField} from '../../../components/inputs/SearchField';
import {spacing} from '../../../constants/layout';
import type {ScreenProps} from '../../../navigation/types';
import {formatCount} from '../../../utils/text';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';
import {SegmentPills} from '../groups/SegmentPills';
import {describeSegment} from '../guestLabels';
import {InvitationProgress} from '../invite/InvitationProgress';
import type {GuestOverlay} from '../sheets/guestOverlay';
import {GuestOverlays} from '../sheets/GuestOverlays';
import {AddGuestButtons} from './AddGuestButtons';
import {countKeys, listExtraFilters} from './guestFilters';
import {GuestRow} from './GuestRow';
import {GuestTotals} from './GuestTotals';
import {NoGuestsState} from './NoGuestsState';
import {RequestsCard} from './RequestsCard';
import {SelectAllButton, SelectionActions} from './SelectionActions';
import {useGuestSelection} from './useGuestSelection';

export function GuestsScreen({route, navigation}: ScreenProps<'Guests'>) {
  const {eventId, filter = 'all', subEventId} = route.params;
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [overlay, setOverlay] = useState<GuestOverlay>();
  const [segment, setSegment] = useState<GuestSegment>({subEventId});
  const subEvents = useSubEventSummaries(eventId);
  const criteria = {filter, search: useDebouncedValue(searchText.trim()), ...segment};
  const guests = useGuests(eventId, criteria);
  const overallCounts = useGuestCounts(eventId).data;
  const counts = useGuestCounts(eventId, segment).data;
  const selection = useGuestSelection();
  const requestCount = counts?.pendingRequest ?? 0;
  const hasSegment = describeSegment(segment) !== '';
  const isOverview = filter === 'all' && criteria.search === '' && !hasSegment;

  function changeFilter(newFilter: Schemas['GuestFilter']) {
    navigation.setParams({filter: newFilter});
  }

  function showAllGuests() {
    changeFilter('all');
    setSearchText('');
    setSegment({});
  }

  const headerProps: HeaderProps = selection.isActive
    ? {
        title: t('guests.selection.title', {total: formatCount(selection.guestIds.size)}),
        backIcon: 'close',
        onBack: selection.endSelection,
      }
    : {
        title: t('guests.title'),
        actions: [
          {
            icon: Send,
            label: t('guests.sendInvitations'),
            requiresNetwork: true,
            onPress: () => setOverlay({name: 'send'}),
          },
        ],
      };

  const listHeader = (
    <>
      {overallCounts?.all !== 0 && (
        <GuestTotals
          counts={counts}
          overallCounts={hasSegment ? overallCounts : undefined}
          filter={filter}
          onChange={changeFilter}
        />
      )}
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label={t(selection.isActive ? 'guests.selection.search' : 'guests.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
        {selection.isActive ? (
          <SelectAllButton eventId={eventId} criteria={criteria} selection={selection} />
        ) : (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setOverlay({name: 'options'})}
          />
        )}
      </View>
      <SegmentPills eventId={eventId} segment={segment} onChange={setSegment}>
        {listExtraFilters(filter)?.map(extraFilter => (
          <FilterPill
            key={extraFilter}
            label={t(`guests.filters.${extraFilter}`)}
            count={counts?.[countKeys[extraFilter]]}
            isSelected={extraFilter === filter}
            onPress={() => changeFilter(extraFilter)}
          />
        ))}
      </SegmentPills>
      <InvitationProgress eventId={eventId} />
      {isOverview && requestCount > 0 && (
        <RequestsCard
          eventId={eventId}
          requestCount={requestCount}
          onReviewAll={() => changeFilter('pending_request')}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<EventHeader eventId={eventId} {...headerProps} />}
      footer={
        selection.isActive ? (
          <SelectionActions
            hasSubEvents={subEvents.length > 0}
            selection={selection}
            onOpen={setOverlay}
          />
        ) : (
          <AddGuestButtons eventId={eventId} />
        )
      }>
      <PagedList
        query={guests}
        header={listHeader}
        renderItem={guest => (
          <GuestRow
            guest={guest}
            subEvents={subEvents}
            subEventId={filter === 'checked_in' ? undefined : segment.subEventId}
            selection={selection}
            onOpen={setOverlay}
          />
        )}
        empty={<NoGuestsState eventId={eventId} criteria={criteria} onShowAll={showAllGuests} />}
      />
      {overlay && (
        <GuestOverlays
          eventId={eventId}
          overlay={overlay}
          segment={segment}
          selection={selection}
          onGroupRenamed={() => setSegment({...segment, groupName: undefined})}
          onChange={setOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  search: {flex: 1},
});
