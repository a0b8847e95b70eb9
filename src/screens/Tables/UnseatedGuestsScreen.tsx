import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGuests} from '../../api/guests';
import {useMoveGuest, useSeatingPlan} from '../../api/seating';
import type {Schemas} from '../../api/types';
import {SearchField} from '../../components/inputs/SearchField';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {PagedList} from '../../components/lists/PagedList';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/text';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {formatTable} from '../Guests/guestLabels';
import {MovePartySheet} from './MovePartySheet';
import {PartyRow} from './PartyRow';
import {describeRoom} from './tableLabels';

export function UnseatedGuestsScreen({route}: ScreenProps<'UnseatedGuests'>) {
  const {eventId, tableId} = route.params;
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [chosenGuest, setChosenGuest] = useState<Schemas['Guest']>();
  const search = useDebouncedValue(searchText.trim());
  const guests = useGuests(eventId, {filter: 'all', search, tableLabel: ''});
  const table = useSeatingPlan(eventId).data?.tables.find(({id}) => id === tableId);
  const moveGuest = useMoveGuest(eventId);

  function renderGuest(guest: Schemas['Guest']) {
    return (
      <PartyRow
        guest={guest}
        action={{
          label: t(table ? 'tables.unseated.seatHere' : 'tables.unseated.seat'),
          accessibilityLabel: t('tables.unseated.seatGuest', {name: guest.name}),
          isLoading: moveGuest.isPending && moveGuest.variables.guestId === guest.id,
          onPress: () =>
            table ? moveGuest.mutate({guestId: guest.id, tableId}) : setChosenGuest(guest),
        }}
      />
    );
  }

  const caption = table && joinDetails(formatTable(table.label), describeRoom(table));
  return (
    <Screen header={<Header title={t('tables.unseated.title')} caption={caption} />}>
      <PagedList
        query={guests}
        header={
          <SearchField label={t('guests.search')} value={searchText} onChange={setSearchText} />
        }
        renderItem={renderGuest}
        empty={
          <EmptyState
            illustration="guests"
            title={t(search ? 'guests.empty.searchTitle' : 'tables.unseated.noneTitle')}
            message={t(search ? 'guests.empty.searchMessage' : 'tables.unseated.noneMessage')}
          />
        }
      />
      {chosenGuest && (
        <MovePartySheet guest={chosenGuest} onClose={() => setChosenGuest(undefined)} />
      )}
    </Screen>
  );
}
