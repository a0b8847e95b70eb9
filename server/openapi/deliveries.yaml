paths:
  /events/{id}/message-batches:
    get:
      operationId: listNoticeBatches
      summary: Count the outcomes of the cancellation, passes and approvals that Ariya sent to an event's guests
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A batch for each kind of notice that has messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NoticeBatchPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/message-batches/{batchId}:
    get:
      operationId: getMessageCounts
      summary: Count the guests of a batch by outcome
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/MessageBatchId'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageCounts' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/message-batches/{batchId}/messages:
    get:
      operationId: listMessageOutcomes
      summary: List the latest outcome for each guest of a batch
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/MessageBatchId'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MessageStatus' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of outcomes, by the guest's name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageOutcomePage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/message-batches/{batchId}/retry:
    post:
      operationId: retryMessages
      summary: Send a batch's failed and unreachable messages again, to the guests' current contacts
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/MessageBatchId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The batch's counts afterwards. A message that is out of date becomes stale instead.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageCounts' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    MessageBatchId:
      name: batchId
      in: path
      required: true
      description: The `id` of an announcement or a notice batch, or the `batchId` of a send of invitations.
      schema: { type: string, format: uuid }
  schemas:
    MessageStatus:
      title: The status
      type: string
      description: '`unreachable` had no contact that the channel can use. `stale` was out of date before it could be sent.'
      enum: [queued, sent, failed, unreachable, stale]
    MessageCounts:
      type: object
      description: Each guest counts once, also when several share a contact.
      required: [queuedCount, sentCount, failedCount, unreachableCount, staleCount]
      properties:
        queuedCount: { type: integer }
        sentCount: { type: integer }
        failedCount: { type: integer }
        unreachableCount: { type: integer }
        staleCount: { type: integer }
        isArchived:
          type: boolean
          description: Present once recipients have been deleted for their age. They still count, but are not listed or retried.
    NoticeBatch:
      type: object
      required: [id, kind, counts]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [cancellation, pass, approval] }
        counts: { $ref: '#/components/schemas/MessageCounts' }
    NoticeBatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NoticeBatch' } }
        nextCursor: { type: string, nullable: true }
    MessageOutcome:
      type: object
      required: [id, status, guestName]
      description: '`guest` is absent for a removed guest.'
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MessageStatus' }
        cause: { type: string, description: Why the message is late or was not sent. }
        recipient: { type: string, description: The phone number or email address that the message used. }
        guestName: { type: string }
        guest: { $ref: '#/components/schemas/Guest' }
    MessageOutcomePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MessageOutcome' } }
        nextCursor: { type: string, nullable: true }
