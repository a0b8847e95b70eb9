paths:
  /events/{id}/sub-events:
    get:
      operationId: listSubEvents
      summary: List an event's sub-events with their audiences and head counts
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Every sub-event, by start time. The original one has the event's id.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubEventPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSubEvent
      summary: Add a sub-event, and extend the event to span it
      description: An event that already has 20 returns 409 `sub_event_limit`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubEventInput' }
      responses:
        '201':
          description: The sub-event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubEvent' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/sub-events/{subEventId}:
    patch:
      operationId: updateSubEvent
      summary: Edit one of several sub-events
      description: An event's only sub-event is edited through the event, and returns 409 `only_sub_event`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SubEventId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubEventInput' }
      responses:
        '200':
          description: The sub-event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubEvent' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeSubEvent
      summary: Remove one of several sub-events, with its schedule items
      description: Returns 409 `private_sub_event` if a single sub-event would remain that is not for every guest.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SubEventId'
      responses:
        '204': { description: The sub-event was removed. Repeating the request changes nothing. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/sub-events/{subEventId}/guests:
    post:
      operationId: setSubEventGuests
      summary: Invite guests to a sub-event, or leave them out, whatever their group and ticket
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SubEventId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubEventGuestsInput' }
      responses:
        '200':
          description: The number of guests among `guestIds` who are on the list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkGuestResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    SubEventId: { name: subEventId, in: path, required: true, schema: { type: string, format: uuid } }
    SubEventParameter: { name: subEventId, in: query, schema: { $ref: '#/components/schemas/SubEventFilter' } }
  schemas:
    SubEventFilter:
      title: The session
      type: string
      format: uuid
      description: Keeps the guests who are invited to one sub-event, and reads their reply to it. The nil UUID keeps those invited to none.
    SubEventReplies:
      title: The replies
      type: object
      description: >-
        Replies by sub-event id. A response has every sub-event that the guest is invited to, if the event has several.
        A request takes `invited`, `accepted` or `declined`, and ignores the ids of other sub-events.
      maxProperties: 100
      x-go-type-skip-optional-pointer: true
      additionalProperties: { $ref: '#/components/schemas/Rsvp' }
    SubEventInvitations:
      title: The sessions
      type: object
      description: Whether the guest is invited, by sub-event id. A missing id changes nothing.
      maxProperties: 100
      x-go-type-skip-optional-pointer: true
      additionalProperties: { type: boolean }
    SubEventInput:
      type: object
      description: Creating a sub-event requires `title`, `startAt` and `endAt`.
      additionalProperties: false
      properties:
        title: { title: The name, type: string, maxLength: 100 }
        startAt: { title: The start time, type: string, format: date-time }
        endAt: { title: The end time, type: string, format: date-time }
        venue: { title: The venue, type: string, maxLength: 200 }
        isForEveryone: { type: boolean, description: 'Defaults to false with a group or a tier, and otherwise to true for a new sub-event.' }
        groupNames: { title: Groups, type: array, maxItems: 200, items: { title: A group, type: string, maxLength: 60 } }
        tierIds: { title: Ticket tiers, type: array, maxItems: 100, items: { type: string, format: uuid } }
        hasTables: { type: boolean, description: True moves the event's seating plan here. False changes nothing. }
        originalTitle: { title: The name, type: string, maxLength: 100, description: Names the existing sub-event when this one is the second. }
    SubEventSummary:
      type: object
      required: [id, title, startAt, endAt, venue, hasTables]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        venue: { type: string }
        hasTables: { type: boolean, description: Whether a guest's `tableLabel` is for this sub-event. }
    SubEvent:
      type: object
      required:
        [id, checkpointId, title, startAt, endAt, venue, hasTables, isForEveryone, groupNames, tierIds, invitedCount, addedCount, excludedCount, expectedPeople]
      properties:
        id: { type: string, format: uuid }
        checkpointId: { type: string, format: uuid, description: Its entry checkpoint. }
        title: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        venue: { type: string }
        hasTables: { type: boolean }
        isForEveryone: { type: boolean }
        groupNames: { type: array, items: { type: string } }
        tierIds: { type: array, items: { type: string, format: uuid } }
        invitedCount: { type: integer, description: The guests who are invited to it. }
        addedCount: { type: integer, description: Those of them whom its groups and tiers do not include. }
        excludedCount: { type: integer, description: The guests whom it would include and the host has left out. }
        expectedPeople: { type: integer }
    SubEventPage:
      type: object
      required: [items, nextCursor, uninvitedCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SubEvent' } }
        nextCursor: { type: string, nullable: true, description: Always null. }
        uninvitedCount: { type: integer, description: The guests who are invited to no sub-event. }
    SubEventGuestsInput:
      type: object
      additionalProperties: false
      required: [guestIds, isInvited]
      properties:
        guestIds: { title: The selection, type: array, maxItems: 20000, items: { type: string, format: uuid } }
        isInvited: { type: boolean }
