import {useState} from 'react';
import {hasPass} from '../../api/passes';
import type {Schemas} from '../../api/types';

export interface ReplyDraft {
  /** Whether the screen shows its reply form. */
  isOpen: boolean;
  /** Whether a guest with a pass has anything left to choose. */
  canChange: boolean;
  /** The choice for each sub-event that can be answered. Empty unless the guest has several. */
  replies: Schemas['SubEventReplies'];
  canAccept: (subEventId: string) => boolean;
  chooseReply: (subEventId: string, reply: Schemas['Rsvp']) => void;
  openForm: () => void;
  closeForm: () => void;
}

/** The unsent reply that an invitation's session cards and its footer share. An unanswered sub-event starts as accepted. */
export function useReplyDraft(invitation: Schemas['Invitation']): ReplyDraft {
  const {event, guest, state, partySizeLimit, checkedInSubEventIds = []} = invitation;
  const {subEvents = []} = event;
  const {subEventReplies: savedReplies = {}} = guest;
  const [isChanging, setIsChanging] = useState(false);
  const [choices, setChoices] = useState<Schemas['SubEventReplies']>({});

  const canAccept = (id: string) => !event.isPastReplyBy || savedReplies[id] === 'accepted';
  const getChoice = (id: string): Schemas['Rsvp'] =>
    canAccept(id) && (choices[id] ?? savedReplies[id]) !== 'declined' ? 'accepted' : 'declined';
  const canAcceptAny = partySizeLimit !== 0;
  const answerable =
    subEvents.length > 1 && canAcceptAny
      ? subEvents.filter(({id}) => !checkedInSubEventIds.includes(id))
      : [];
  const canChange =
    answerable.length > 0
      ? hasPass(invitation)
      : state === 'going' && (!guest.ticketId || guest.maxPartySize > 1);
  const isAwaitingReply =
    state === 'invited' || (state === 'declined' && !event.isPastReplyBy && canAcceptAny);

  return {
    isOpen: isAwaitingReply || (canChange && isChanging),
    canChange,
    replies: Object.fromEntries(answerable.map(({id}) => [id, getChoice(id)])),
    canAccept,
    chooseReply: (id, reply) => setChoices(previous => ({...previous, [id]: reply})),
    openForm: () => setIsChanging(true),
    closeForm: () => {
      setIsChanging(false);
      setChoices({});
    },
  };
}

/** Is false for empty `replies`. */
export function areAllDeclined(replies: Schemas['SubEventReplies']): boolean {
  const values = Object.values(replies);
  return values.length > 0 && values.every(reply => reply === 'declined');
}
