paths:
  /invitations/{token}/ticket-transfer:
    post:
      operationId: transferOwnTicket
      summary: Transfer the ticket of a personal link to someone else
      description: >-
        Returns 409 `already_checked_in`, `ticket_not_valid` or `transfer_limit`.
        A repeated `Idempotency-Key` succeeds although the transfer has revoked the link.
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketRecipient' }
      responses:
        '204': { description: The new holder's pass is on its way to them. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/tickets/{ticketId}/transfer:
    post:
      operationId: transferTicket
      summary: Transfer a ticket on behalf of its holder
      description: Returns 409 `already_checked_in`, `ticket_not_valid` or `holder_changed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: ticketId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketTransferInput' }
      responses:
        '204': { description: The new holder's pass is on its way to them. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    HolderName: { title: The name, type: string, maxLength: 100 }
    HolderContact: { title: The contact, type: string, maxLength: 254, description: A phone number or an email address. }
    TicketRecipient:
      type: object
      additionalProperties: false
      required: [name, contact]
      properties:
        name: { $ref: '#/components/schemas/HolderName' }
        contact: { $ref: '#/components/schemas/HolderContact' }
    TicketTransferInput:
      type: object
      additionalProperties: false
      required: [guestId, name, contact]
      properties:
        guestId: { title: The holder, type: string, format: uuid, description: The ticket's `guestId` as the caller last read it. }
        name: { $ref: '#/components/schemas/HolderName' }
        contact: { $ref: '#/components/schemas/HolderContact' }
