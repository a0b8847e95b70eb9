import {PrintCardsSheet} from '../../Announcements/PrintCardsSheet';
import {SendInvitationsSheet} from '../../Announcements/SendInvitationsSheet';
import type {GuestSelection} from '../list/useGuestSelection';
import {EditGuestSheet} from './EditGuestSheet';
import {GuestDetailsSheet} from './GuestDetailsSheet';
import type {GuestOverlay} from './guestOverlay';
import {ListOptionsSheet} from './ListOptionsSheet';
import {RemoveGuestDialog, RemoveSelectionDialog} from './RemovalDialogs';
import {ReplySheet} from './ReplySheet';
import {TableSheet} from './TableSheet';

interface GuestOverlaysProps {
  eventId: string;
  overlay: GuestOverlay;
  selection: GuestSelection;
  onChange: (overlay: GuestOverlay | undefined) => void;
}

export function GuestOverlays({eventId, overlay, selection, onChange}: GuestOverlaysProps) {
  const onClose = () => onChange(undefined);
  const listProps = {eventId, onClose};
  const {endSelection, selectGuests} = selection;

  switch (overlay.name) {
    case 'options':
      return (
        <ListOptionsSheet {...listProps} onSelect={() => selectGuests([])} onOpen={onChange} />
      );
    case 'details':
      return <GuestDetailsSheet guest={overlay.guest} onOpen={onChange} onClose={onClose} />;
    case 'edit':
      return <EditGuestSheet guest={overlay.guest} onClose={onClose} />;
    case 'reply':
      return <ReplySheet guest={overlay.guest} onClose={onClose} />;
    case 'removeGuest':
      return <RemoveGuestDialog guest={overlay.guest} onClose={onClose} />;
    case 'table':
      return <TableSheet {...listProps} guestIds={overlay.guestIds} onAssigned={endSelection} />;
    case 'remove':
      return (
        <RemoveSelectionDialog
          {...listProps}
          guestIds={overlay.guestIds}
          onRemoved={endSelection}
        />
      );
    case 'print':
      return <PrintCardsSheet {...listProps} guestIds={overlay.guestIds} />;
    case 'send':
      return (
        <SendInvitationsSheet
          {...listProps}
          guestIds={overlay.guestIds}
          defaultChannel={overlay.channel}
          onSent={endSelection}
        />
      );
  }
}
