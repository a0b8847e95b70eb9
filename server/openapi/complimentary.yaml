paths:
  /events/{id}/complimentary-tickets:
    post:
      operationId: issueComplimentaryTickets
      summary: Give tickets of a tier to someone, free of charge
      description: They use the tier's stock, also outside its sales window. Without enough stock it returns 409 `sold_out`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ComplimentaryTicketsInput' }
      responses:
        '201':
          description: The tickets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ComplimentaryTickets' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ComplimentaryTicketsInput:
      type: object
      additionalProperties: false
      required: [tierId, name, quantity]
      properties:
        tierId: { title: The ticket, type: string, format: uuid }
        name: { title: The name, type: string, maxLength: 100 }
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
        quantity: { title: The number of tickets, type: integer, minimum: 1, maximum: 10 }
    ComplimentaryTickets:
      type: object
      required: [id, tickets, isHolderUnreachable]
      properties:
        id: { type: string, format: uuid, description: The id of the order. }
        tickets: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        isHolderUnreachable: { type: boolean, description: 'No SMS or email brings the passes, so the host shares each `inviteUrl`.' }
