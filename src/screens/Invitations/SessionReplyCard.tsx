import {hasPass} from '../../api/passes';
import type {Schemas} from '../../api/types';
import {InvitationChip} from './InvitationState';
import {InvitedSessionCard} from './InvitedSessionCard';
import {SessionChoice} from './SessionChoice';
import type {ReplyDraft} from './useReplyDraft';

const statesByReply: Partial<Record<Schemas['Rsvp'], Schemas['InvitationState']>> = {
  accepted: 'going',
  declined: 'declined',
  invited: 'invited',
};

interface SessionReplyCardProps {
  invitation: Schemas['Invitation'];
  subEvent: Schemas['SubEventSummary'];
  draft: ReplyDraft;
}

/** A guest's sub-event, with its choice while the reply form is open and otherwise with their reply. */
export function SessionReplyCard({invitation, subEvent, draft}: SessionReplyCardProps) {
  const {id, title} = subEvent;
  const choice = draft.replies[id];
  if (draft.isOpen && choice) {
    return (
      <InvitedSessionCard subEvent={subEvent}>
        <SessionChoice
          title={title}
          value={choice}
          canAccept={draft.canAccept(id)}
          isOnDark
          onChange={reply => draft.chooseReply(id, reply)}
        />
      </InvitedSessionCard>
    );
  }
  const state = findSubEventState(invitation, id);
  return (
    <InvitedSessionCard subEvent={subEvent} chip={state && <InvitationChip state={state} />} />
  );
}

function findSubEventState(
  invitation: Schemas['Invitation'],
  subEventId: string,
): Schemas['InvitationState'] | undefined {
  if (invitation.checkedInSubEventIds?.includes(subEventId)) {
    return 'checked_in';
  }
  const reply = invitation.guest.subEventReplies?.[subEventId];
  return reply && hasPass(invitation) ? statesByReply[reply] : undefined;
}
