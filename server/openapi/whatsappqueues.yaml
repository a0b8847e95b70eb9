paths:
  /events/{id}/whatsapp-queues:
    post:
      operationId: startInvitationQueue
      summary: Start or resume a queue of invitations by WhatsApp
      description: Without `guestIds`, the guests join the existing queue of the same group and table.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationQueueInput' }
      responses:
        '201':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WhatsAppQueue' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/whatsapp-queues/{queueId}:
    get:
      operationId: getWhatsAppQueue
      summary: Get a queue with its next guest
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QueueId'
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WhatsAppQueue' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateWhatsAppQueue
      summary: Change the text of a queue, stop it, or put its skipped guests back
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QueueId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WhatsAppQueueChanges' }
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WhatsAppQueue' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/whatsapp-queues/{queueId}/entries:
    get:
      operationId: listQueueEntries
      summary: List the guests of a queue
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QueueId'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/QueueEntryStatus' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of entries, in the queue's order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueEntryPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/whatsapp-queues/{queueId}/entries/{entryId}:
    put:
      operationId: setQueueEntryStatus
      summary: Send to a guest, skip them, or undo either
      description: >-
        Open the entry's `url` only after this succeeds. It returns 409 `already_sent` when someone else has sent the entry,
        and `not_in_queue` when the guest was removed or no longer needs the message.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QueueId'
        - { name: entryId, in: path, required: true, schema: { type: string, format: uuid } }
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
          description: The entry, and the queue after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueEntryResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    QueueId: { name: queueId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    InvitationQueueInput:
      type: object
      additionalProperties: false
      properties:
        guestIds:
          title: The selection
          type: array
          minItems: 1
          maxItems: 20000
          items: { type: string, format: uuid }
          description: When absent, every guest whose invitation has not been sent and who has not replied.
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
        message: { title: The message, type: string, maxLength: 500, description: Replaces the event's `invitationMessage`. }
    WhatsAppQueueChanges:
      type: object
      additionalProperties: false
      properties:
        message: { title: The message, type: string, maxLength: 1000, description: 'An invitation must keep `{link}`.' }
        isStopped: { type: boolean, description: True skips every pending guest. False puts every skipped guest back. }
    QueueEntryStatus: { title: The status, type: string, enum: [pending, sent, skipped] }
    QueueEntry:
      type: object
      required: [id, guestId, name, groupName, status, text, url]
      properties:
        id: { type: string, format: uuid }
        guestId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        groupName: { type: string }
        status: { $ref: '#/components/schemas/QueueEntryStatus' }
        text: { type: string, description: The message as this guest gets it. }
        url: { type: string, description: 'Opens the guest''s chat, or WhatsApp''s chooser without a phone.' }
    QueueEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QueueEntry' } }
        nextCursor: { type: string, nullable: true }
    QueueEntryResult:
      type: object
      required: [entry, queue]
      properties:
        entry: { $ref: '#/components/schemas/QueueEntry' }
        queue: { $ref: '#/components/schemas/WhatsAppQueue' }
    WhatsAppQueueSummary:
      type: object
      description: A queue of invitations has no `audience`.
      required: [id, pendingCount, sentCount, skippedCount]
      properties:
        id: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/AnnouncementAudience' }
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
        pendingCount: { type: integer }
        sentCount: { type: integer }
        skippedCount: { type: integer }
    WhatsAppQueue:
      type: object
      description: '`previous` is the entry that the caller last sent or skipped.'
      required: [id, summary, message]
      properties:
        id: { type: string, format: uuid }
        summary: { $ref: '#/components/schemas/WhatsAppQueueSummary' }
        message: { type: string, description: 'The text, with its placeholders.' }
        next: { $ref: '#/components/schemas/QueueEntry' }
        previous: { $ref: '#/components/schemas/QueueEntry' }
        restriction: { $ref: '#/components/schemas/Restriction' }
