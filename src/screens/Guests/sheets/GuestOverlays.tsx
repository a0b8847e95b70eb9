import type {GuestSegment} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {PrintCardsSheet} from '../invite/PrintCardsSheet';
import {GuestAnswersSheet} from '../../Questions/host/GuestAnswers';
import {GuestSessionsSheet} from '../../Sessions/guests/GuestSessionsSheet';
import {SelectionSessionSheet} from '../../Sessions/guests/SelectionSessionSheet';
import {MovePartySheet} from '../../Tables/MovePartySheet';
import {PrintListSheet} from '../../Tables/PrintListSheet';
import {GroupsSheet} from '../groups/GroupsSheet';
import {RenameGroupSheet} from '../groups/RenameGroupSheet';
import {SendInvitationsSheet} from '../invite/SendInvitationsSheet';
import type {GuestSelection} from '../list/useGuestSelection';
import {EditGuestSheet} from './EditGuestSheet';
import {GuestDetailsSheet} from './GuestDetailsSheet';
import type {GuestOverlay, NewLinkCause} from './guestOverlay';
import {ListOptionsSheet} from './ListOptionsSheet';
import {ReissueDialog} from './ReissueDialog';
import {RemoveGuestDialog, RemoveSelectionDialog} from './RemovalDialogs';
import {ReplySheet} from './ReplySheet';
import {TableSheet} from './TableSheet';

interface GuestOverlaysProps {
  eventId: string;
  overlay: GuestOverlay;
  segment: GuestSegment;
  selection: GuestSelection;
  onGroupRenamed: () => void;
  onChange: (overlay: GuestOverlay | undefined) => void;
}

export function GuestOverlays({
  eventId,
  overlay,
  segment,
  selection,
  onGroupRenamed,
  onChange,
}: GuestOverlaysProps) {
  const onClose = () => onChange(undefined);
  const listProps = {eventId, onClose};
  const {endSelection, selectGuests} = selection;
  const selectTarget = (guestIds?: string[]) => (guestIds ? {guestIds} : {segment});

  function showNewLink(guest: Schemas['Guest'], newLinkCause: NewLinkCause) {
    onChange({name: 'details', guest, newLinkCause});
  }

  switch (overlay.name) {
    case 'options':
      return (
        <ListOptionsSheet
          {...listProps}
          segment={segment}
          onSelect={() => selectGuests([])}
          onOpen={onChange}
        />
      );
    case 'groups':
      return (
        <GroupsSheet
          {...listProps}
          onChosen={groupName => onChange({name: 'renameGroup', groupName})}
        />
      );
    case 'renameGroup':
      return (
        <RenameGroupSheet {...listProps} groupName={overlay.groupName} onRenamed={onGroupRenamed} />
      );
    case 'printList':
      return <PrintListSheet {...listProps} segment={segment} />;
    case 'move':
      return <MovePartySheet guest={overlay.guest} onClose={onClose} />;
    case 'details':
      return (
        <GuestDetailsSheet
          guest={overlay.guest}
          newLinkCause={overlay.newLinkCause}
          onOpen={onChange}
          onClose={onClose}
        />
      );
    case 'edit':
      return (
        <EditGuestSheet
          guest={overlay.guest}
          onLinkReplaced={guest =>
            showNewLink(guest, guest.passCode ? 'correctedWithPass' : 'corrected')
          }
          onClose={onClose}
        />
      );
    case 'reissue':
    case 'discardReply':
      return (
        <ReissueDialog
          guest={overlay.guest}
          discardsReply={overlay.name === 'discardReply'}
          onReissued={guest => showNewLink(guest, 'reissued')}
          onClose={onClose}
        />
      );
    case 'answers':
      return <GuestAnswersSheet guest={overlay.guest} onClose={onClose} />;
    case 'guestSessions':
      return <GuestSessionsSheet guest={overlay.guest} onClose={onClose} />;
    case 'session':
      return (
        <SelectionSessionSheet {...listProps} guestIds={overlay.guestIds} onSaved={endSelection} />
      );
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
      return <PrintCardsSheet {...listProps} {...selectTarget(overlay.guestIds)} />;
    case 'send':
      return (
        <SendInvitationsSheet
          {...listProps}
          {...selectTarget(overlay.guestIds)}
          defaultChannel={overlay.channel}
          onSent={endSelection}
        />
      );
  }
}
