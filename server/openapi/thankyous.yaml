paths:
  /events/{id}/thank-you-queue:
    get:
      operationId: getThankYouQueue
      summary: Get the thank-you text, the progress and the next givers
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThankYouQueue' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateThankYouQueue
      summary: Change the thank-you text
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [message]
              properties:
                message: { title: The message, type: string, maxLength: 1000, description: '`{name}` becomes the giver''s name.' }
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThankYouQueue' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/thank-yous:
    get:
      operationId: listThankYous
      summary: List the givers who can be thanked
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/QueueEntryStatus' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of givers, the largest total first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThankYouPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/thank-yous/{giftId}:
    get:
      operationId: getThankYou
      summary: Get the thank-you to the giver of a gift
      description: Returns 404 for an anonymous, refunded or voided gift.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: giftId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The thank-you.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThankYou' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setThankYouStatus
      summary: Mark the giver of a gift as thanked or skipped, or undo that
      description: '`pending` undoes the giver''s last change. Any other status of a thanked giver returns 409 `already_thanked`.'
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: giftId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { $ref: '#/components/schemas/QueueEntryStatus' }
      responses:
        '200':
          description: The thank-you, and the queue after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThankYouChange' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ThankYou:
      type: object
      description: One giver, with the sum of their paid and recorded gifts.
      required: [id, name, giftCount, amountKobo, status, text, url]
      properties:
        id: { type: string, format: uuid, description: The id of the giver's first gift. }
        name: { type: string }
        phone: { type: string, description: From the guest list or the pledge. }
        giftCount: { type: integer }
        amountKobo: { type: integer, format: int64 }
        itemNames: { type: string, description: 'The registry items and recorded items, joined by commas.' }
        status: { $ref: '#/components/schemas/QueueEntryStatus' }
        thankedAt: { type: string, format: date-time, description: The last thank-you. It stays when a later gift brings the giver back. }
        text: { type: string, description: The message as this giver gets it. }
        url: { type: string, description: 'Opens the giver''s chat, or WhatsApp''s chooser without a phone.' }
    ThankYouPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ThankYou' } }
        nextCursor: { type: string, nullable: true }
    ThankYouQueue:
      type: object
      required: [message, pendingCount, sentCount, skippedCount, upcoming]
      properties:
        message: { type: string }
        pendingCount: { type: integer }
        sentCount: { type: integer }
        skippedCount: { type: integer }
        upcoming: { type: array, items: { $ref: '#/components/schemas/ThankYou' }, description: The next four pending givers. }
        previous: { $ref: '#/components/schemas/ThankYou' }
    ThankYouChange:
      type: object
      required: [thankYou, queue]
      properties:
        thankYou: { $ref: '#/components/schemas/ThankYou' }
        queue: { $ref: '#/components/schemas/ThankYouQueue' }
