import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGuestCounts, useGuests} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {EventHeader} from '../../../components/layout/EventHeader';
import type {HeaderProps} from '../../../components/layout/Header';
import {IconButton} from '../../../components/buttons/IconButton';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {SearchField} from '../../../components/inputs/SearchField';
import {spacing} from '../../../constants/layout';
import type {ScreenProps} from '../../../navigation/types';
import {formatCount} from '../../../utils/text';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';
import {InvitationProgress} from '../../Announcements/InvitationProgress';
import type {GuestOverlay} from '../sheets/guestOverlay';
import {GuestOverlays} from '../sheets/GuestOverlays';
import {AddGuestButtons} from './AddGuestButtons';
import {GuestFilters} from './GuestFilters';
import {GuestRow} from './GuestRow';
import {NoGuestsState} from './NoGuestsState';
import {RequestsCard} from './RequestsCard';
import {SelectAllButton, SelectionActions} from './SelectionActions';
import {useGuestSelection} from './useGuestSelection';

export function GuestsScreen({route, navigation}: ScreenProps<'Guests'>) {
  const {eventId, filter = 'all'} = route.params;
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [overlay, setOverlay] = useState<GuestOverlay>();
  const criteria = {filter, search: useDebouncedValue(searchText.trim())};
  const guests = useGuests(eventId, criteria);
  const counts = useGuestCounts(eventId).data;
  const selection = useGuestSelection();
  const requestCount = counts?.pendingRequest ?? 0;
  const isOverview = filter === 'all' && criteria.search === '';

  function changeFilter(newFilter: Schemas['GuestFilter']) {
    navigation.setParams({filter: newFilter});
  }

  function showAllGuests() {
    changeFilter('all');
    setSearchText('');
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
      {counts?.all !== 0 && <GuestFilters value={filter} counts={counts} onChange={changeFilter} />}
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
          <SelectionActions selection={selection} onOpen={setOverlay} />
        ) : (
          <AddGuestButtons eventId={eventId} />
        )
      }>
      <PagedList
        query={guests}
        header={listHeader}
        renderItem={guest => <GuestRow guest={guest} selection={selection} onOpen={setOverlay} />}
        empty={<NoGuestsState eventId={eventId} criteria={criteria} onShowAll={showAllGuests} />}
      />
      {overlay && (
        <GuestOverlays
          eventId={eventId}
          overlay={overlay}
          selection={selection}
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
