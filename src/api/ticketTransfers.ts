import {useApiMutation} from './hooks';
import type {Schemas} from './types';

/** A holder names the ticket by their link, and a host by its id and the holder whom they saw. */
export type TransferSource = {token: string} | {eventId: string; ticketId: string; guestId: string};

export function useTransferTicket(source: TransferSource) {
  return useApiMutation((api, recipient: Schemas['TicketRecipient'], idempotencyKey) =>
    'token' in source
      ? api.sendRequest('post', '/invitations/{token}/ticket-transfer', {
          path: source,
          body: recipient,
          idempotencyKey,
        })
      : api.sendRequest('post', '/events/{id}/tickets/{ticketId}/transfer', {
          path: {id: source.eventId, ticketId: source.ticketId},
          body: {...recipient, guestId: source.guestId},
          idempotencyKey,
        }),
  );
}
