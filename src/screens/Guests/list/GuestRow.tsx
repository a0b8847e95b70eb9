import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import type {SubEventSummary} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {Button} from '../../../components/buttons/Button';
import {ListRow} from '../../../components/lists/ListRow';
import {SelectionMark} from '../../../components/inputs/SelectionMark';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {describeGuest, getGuestChip, hasFailedInvitation} from '../guestLabels';
import {buildSendOverlay, type GuestOverlay} from '../sheets/guestOverlay';
import {RequestButtons} from './RequestButtons';
import type {GuestSelection} from './useGuestSelection';

interface GuestRowProps {
  guest: Schemas['Guest'];
  subEvents: SubEventSummary[];
  /** Makes the chip show the reply to this sub-event. */
  subEventId?: string;
  selection: GuestSelection;
  onOpen: (overlay: GuestOverlay) => void;
}

export function GuestRow({guest, subEvents, subEventId, selection, onOpen}: GuestRowProps) {
  const {t} = useTranslation();
  const hasFailedInvite = hasFailedInvitation(guest);
  const rsvp = subEventId && guest.subEventReplies?.[subEventId];
  // `checkedInAt` is the first entry, which can be to another sub-event.
  const chip = (
    <StatusChip {...getGuestChip(rsvp ? {...guest, rsvp, checkedInAt: undefined} : guest)} />
  );
  const toggleGuest = () => selection.toggleGuest(guest.id);
  const texts = {
    title: guest.name,
    caption: describeGuest(guest, subEvents),
    captionColor: hasFailedInvite ? 'error' : undefined,
  } as const;

  function renderAction() {
    if (guest.rsvp === 'pending_request') {
      // The list recycles rows, and the key keeps a pending answer from moving to another guest.
      return <RequestButtons key={guest.id} guest={guest} />;
    }
    return (
      hasFailedInvite && (
        <Button
          label={t('common.retry')}
          accessibilityLabel={t('guests.retryInvite', {name: guest.name})}
          icon={RotateCw}
          variant="outline"
          size="small"
          requiresNetwork
          onPress={() => onOpen(buildSendOverlay(guest))}
        />
      )
    );
  }

  if (selection.isActive) {
    const isSelected = selection.guestIds.has(guest.id);
    return (
      <ListRow
        {...texts}
        role="checkbox"
        aria-checked={isSelected}
        leading={<SelectionMark isSelected={isSelected} />}
        trailing={chip}
        onPress={toggleGuest}
        onLongPress={toggleGuest}
      />
    );
  }
  const action = renderAction();
  return (
    <ListRow
      {...texts}
      avatar={<Avatar name={guest.name} />}
      trailing={!action && chip}
      action={action}
      onPress={() => onOpen({name: 'details', guest})}
      onLongPress={toggleGuest}
    />
  );
}
