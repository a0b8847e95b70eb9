import type {Schemas} from '../../../api/types';

export type NewLinkCause = 'corrected' | 'correctedWithPass' | 'reissued';

/** The sheet or dialog that is open above the guest list. Without `guestIds`, it acts on the chosen group and table. */
export type GuestOverlay =
  | {name: 'options' | 'groups' | 'printList'}
  | {name: 'details'; guest: Schemas['Guest']; newLinkCause?: NewLinkCause}
  | {name: 'reissue' | 'discardReply'; guest: Schemas['Guest']}
  | {name: 'renameGroup'; groupName: string}
  | {
      name: 'edit' | 'reply' | 'answers' | 'guestSessions' | 'move' | 'removeGuest';
      guest: Schemas['Guest'];
    }
  | {name: 'table' | 'session' | 'remove'; guestIds: string[]}
  | {name: 'print'; guestIds?: string[]}
  | {name: 'send'; guestIds?: string[]; channel?: Schemas['MessageChannel']};

export function buildSendOverlay(guest: Schemas['Guest']): GuestOverlay {
  const prefersEmail = guest.email && (!guest.phone || guest.inviteChannel === 'email');
  return {name: 'send', guestIds: [guest.id], channel: prefersEmail ? 'email' : 'sms'};
}
