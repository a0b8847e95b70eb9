import {findRestriction} from '../../api/eventActions';
import type {Schemas} from '../../api/types';

export type CardState =
  | 'draft'
  | 'off'
  | 'creating'
  | 'failed'
  | 'shown'
  | 'waiting'
  | 'hidden'
  | 'closed';

/** Returns undefined when the event has no account and cannot get one. */
export function getCardState(
  account: Schemas['TransferAccount'],
  event: Schemas['Event'],
): CardState | undefined {
  switch (account.status) {
    case 'unavailable':
      return undefined;
    case 'creating':
    case 'closed':
      return account.status;
    case 'active':
      if (!account.enabled) {
        return 'hidden';
      }
      return account.details ? 'shown' : 'waiting';
    case 'none':
    case 'failed': {
      const restriction = findRestriction(event, 'spray');
      if (restriction) {
        return restriction.isTemporary ? 'draft' : undefined;
      }
      return account.status === 'none' ? 'off' : 'failed';
    }
  }
}
