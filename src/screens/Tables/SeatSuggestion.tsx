import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import {useGuests} from '../../api/guests';
import {useMoveGuest} from '../../api/seating';
import type {Schemas} from '../../api/types';
import {ErrorNotice} from '../../components/indicators/Notice';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {PartyRow} from './PartyRow';
import {countFreeSeats, hasGroup} from './tableLabels';

/** Offers an unseated party that fits the table, from one of its groups if there is one. */
export function SeatSuggestion({eventId, table}: {eventId: string; table: Schemas['Table']}) {
  const {t} = useTranslation();
  const unseated = useGuests(eventId, {filter: 'all', search: '', tableLabel: ''}).data ?? [];
  const moveGuest = useMoveGuest(eventId);
  const fitting = unseated.filter(({seatCount = 1}) => seatCount <= countFreeSeats(table));
  const groupMember = fitting.find(({groupName}) => hasGroup(table, groupName));
  const guest = table.groupName ? groupMember : groupMember ?? fitting[0];
  if (!guest) {
    return null;
  }
  return (
    <>
      <Card variant="brand" hasRows style={styles.card}>
        <Text variant="caption" weight="semibold" color="textBrand">
          {t('tables.unseated.fits', {count: countFreeSeats(table)})}
        </Text>
        <PartyRow
          guest={guest}
          action={{
            label: t('tables.unseated.seatHere'),
            isLoading: moveGuest.isPending,
            onPress: () => moveGuest.mutate({guestId: guest.id, tableId: table.id}),
          }}
        />
      </Card>
      {moveGuest.error && <ErrorNotice message={getErrorMessage(moveGuest.error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.md},
});
