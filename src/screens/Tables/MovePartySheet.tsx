import {useTranslation} from 'react-i18next';
import {useMoveGuest, useSeatingPlan} from '../../api/seating';
import type {Schemas} from '../../api/types';
import {ChoiceSheet, type Choice} from '../../components/overlays/ChoiceSheet';
import {showSuccessToast} from '../../components/overlays/Toast';
import {listMoveChoices} from './listMoveChoices';

export function MovePartySheet({guest, onClose}: {guest: Schemas['Guest']; onClose: () => void}) {
  const {t} = useTranslation();
  const {name, eventId} = guest;
  const tables = useSeatingPlan(eventId).data?.tables ?? [];
  const moveGuest = useMoveGuest(eventId);

  function confirmMove({value, title}: Choice) {
    showSuccessToast(
      value ? t('tables.move.moved', {name, table: title}) : t('tables.move.unseated', {name}),
    );
  }

  return (
    <ChoiceSheet
      title={t(guest.tableLabel ? 'tables.move.title' : 'tables.unseated.seatGuest', {name})}
      choices={listMoveChoices(guest, tables)}
      sendWrite={tableId => moveGuest.mutateAsync({guestId: guest.id, tableId})}
      onChosen={confirmMove}
      onClose={onClose}
    />
  );
}
