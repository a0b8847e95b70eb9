paths:
  /events/{id}/checkpoints:
    get:
      operationId: listCheckpoints
      summary: List an event's checkpoints by sub-event, each with its entry first
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Every checkpoint, in one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckpointPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCheckpoint
      summary: Add a checkpoint to a sub-event
      description: A sub-event has at most ten besides its entry (409 `checkpoint_limit`).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckpointInput' }
      responses:
        '201':
          description: The checkpoint.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkpoint' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/checkpoints/{checkpointId}:
    patch:
      operationId: updateCheckpoint
      summary: Edit a checkpoint
      description: >-
        Its kind and sub-event are fixed while it has admitted anyone (409 `checkpoint_in_use`).
        An entry follows its sub-event (409 `entry_checkpoint`), and the order checkpoint is fixed (409 `order_checkpoint`).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/CheckpointId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckpointInput' }
      responses:
        '200':
          description: The checkpoint.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkpoint' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeCheckpoint
      summary: Remove a checkpoint. Its scans stay, and queued ones are still recorded
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/CheckpointId'
      responses:
        '204': { description: Scanners no longer offer the checkpoint. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    CheckpointId: { name: checkpointId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    CheckpointKind:
      title: The rule
      type: string
      description: An `entry` admits each person once, as `per_person` does, and checks the guest in.
      enum: [entry, per_person, per_party, re_entry]
    CheckpointInput:
      type: object
      description: >-
        Creating a checkpoint requires `name`. By default it is `per_person`, for everyone, at the original sub-event.
        `kind` cannot be `entry`.
      additionalProperties: false
      properties:
        name: { title: The name, type: string, maxLength: 60 }
        kind: { $ref: '#/components/schemas/CheckpointKind' }
        subEventId: { title: The session, type: string, format: uuid }
        isForEveryone: { type: boolean, description: Defaults to false with a group or a tier. }
        groupNames: { title: Groups, type: array, maxItems: 200, items: { title: A group, type: string, maxLength: 60 } }
        tierIds: { title: Ticket tiers, type: array, maxItems: 100, items: { type: string, format: uuid } }
    Checkpoint:
      type: object
      required: [id, name, kind, subEventId, isForEveryone, groupNames, tierIds]
      properties:
        id: { type: string, format: uuid, description: An entry has its sub-event's id. }
        name: { type: string }
        kind: { $ref: '#/components/schemas/CheckpointKind' }
        subEventId: { type: string, format: uuid }
        isForEveryone: { type: boolean, description: Everyone who is invited to the sub-event. }
        groupNames: { type: array, items: { type: string } }
        tierIds: { type: array, items: { type: string, format: uuid } }
    CheckpointPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Checkpoint' } }
        orderCheckpoint: { $ref: '#/components/schemas/OrderCheckpoint' }
        nextCursor: { type: string, nullable: true, description: Always null. }
    CheckpointCount:
      type: object
      description: A `per_party` checkpoint counts passes, and the others people.
      required: [id, name, kind, admittedCount, expectedCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/CheckpointKind' }
        admittedCount: { type: integer }
        expectedCount: { type: integer, description: 'The confirmed guests whom it is for, and at least `admittedCount`.' }
    CheckpointCounts:
      type: array
      description: The checkpoints of one sub-event besides its entry. Absent when it has none.
      x-go-type-skip-optional-pointer: true
      items: { $ref: '#/components/schemas/CheckpointCount' }
