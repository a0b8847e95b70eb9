import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import {useGuests} from '../../api/guests';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {TextButton} from '../../components/buttons/TextButton';
import {DividedRows} from '../../components/layout/Divider';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {QueryState} from '../../components/states/QueryState';
import {Text} from '../../components/text/Text';
import {joinDetails} from '../../utils/text';
import {formatTable} from '../Guests/guestLabels';
import {PartyRow} from './PartyRow';
import {SeatSuggestion} from './SeatSuggestion';
import {TableDiagram} from './TableDiagram';
import {useTableTheme} from './useTableTheme';

interface TableDetailsSheetProps {
  eventId: string;
  table: Schemas['Table'];
  onEdit: () => void;
  onMove: (guest: Schemas['Guest']) => void;
  onClose: () => void;
}

export function TableDetailsSheet({
  eventId,
  table,
  onEdit,
  onMove,
  onClose,
}: TableDetailsSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const overlay = useOverlay(onClose);
  const theme = useTableTheme(eventId);
  const guests = useGuests(eventId, {filter: 'all', search: '', tableLabel: table.label});
  const caption = table.groupName
    ? t('tables.reserved', {groupName: table.groupName})
    : joinDetails(...table.seatedGroupNames);

  function renderGuests(seated: Schemas['Guest'][]) {
    if (seated.length === 0) {
      return (
        <Text color="textSecondary" align="center">
          {t('tables.sheet.nobody')}
        </Text>
      );
    }
    return (
      <DividedRows>
        {seated.map(guest => (
          <PartyRow
            key={guest.id}
            guest={guest}
            action={{
              label: t('tables.move.label'),
              accessibilityLabel: t('tables.move.title', {name: guest.name}),
              onPress: () => overlay.close(() => onMove(guest)),
            }}
          />
        ))}
      </DividedRows>
    );
  }

  return (
    <Sheet
      overlay={overlay}
      title={formatTable(table.label)}
      caption={caption}
      action={{
        icon: Pencil,
        label: t('tables.edit.title'),
        requiresNetwork: true,
        onPress: () => overlay.close(onEdit),
      }}
      footer={
        <Button
          label={t('tables.unseated.choose')}
          icon={UserRoundPlus}
          requiresNetwork
          onPress={() =>
            overlay.close(() => navigation.navigate('UnseatedGuests', {eventId, tableId: table.id}))
          }
        />
      }>
      <TableDiagram table={table} guests={guests.data ?? []} theme={theme} />
      <QueryState query={guests}>{renderGuests}</QueryState>
      {guests.hasNextPage && (
        <TextButton label={t('common.loadMore')} onPress={guests.fetchNextPage} />
      )}
      <SeatSuggestion eventId={eventId} table={table} />
    </Sheet>
  );
}
