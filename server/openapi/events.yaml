paths:
  /events:
    get:
      operationId: listEvents
      summary: List the events that the caller hosts or staffs, current ones first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvent
      summary: Create a draft
      parameters:
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}:
    get:
      operationId: getEvent
      summary: Get an event with the caller's role
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateEvent
      summary: Edit an event that has not ended
      description: A new `startAt` moves the sub-events and the sales windows, and the schedule and `replyBy` unless the request has them. The schedule is sorted by time.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEvent
      summary: Delete an event that was never published, with everything in it
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The draft was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/publish:
    post:
      operationId: publishEvent
      summary: Publish a draft
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/start:
    post:
      operationId: startEvent
      summary: Make a published event live before its start time
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/end:
    post:
      operationId: endEvent
      summary: End a live event
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EventType:
      type: string
      enum: [wedding, traditional, birthday, religious, conference, corporate, community, fundraiser, other]
    EventStatus: { type: string, enum: [draft, published, live, ended, cancelled] }
    EventAction:
      type: string
      description: Something that an event's status and the time permit or refuse, whatever the caller's role.
      enum:
        - publish
        - start
        - end
        - cancel
        - delete
        - edit
        - show_to_guests
        - invite
        - announce
        - reply
        - request
        - sell_tickets
        - issue_tickets
        - sell_products
        - settle_orders
        - spray
        - give
        - credit_gifts
        - record_gifts
        - scan
        - record_scans
        - count_no_shows
        - close_wallet
    Restriction:
      type: object
      description: Why an action is refused now.
      required: [code, reason, isTemporary]
      properties:
        code:
          type: string
          enum: [event_draft, event_published, event_live, end_time_passed, event_ended, event_cancelled, replies_closed, spraying_paused, link_closed, link_full]
        reason: { type: string, description: 'A sentence for the user, without its full stop.' }
        isTemporary: { type: boolean, description: Whether the host can lift it by publishing or resuming. }
    Visibility: { type: string, enum: [public, private] }
    CoverPattern:
      type: string
      description: The default is `lace` for religious events and fundraisers, `pinstripe` for conferences and corporate events, and otherwise `adire-rings`.
      enum: [adire-rings, aso-oke-stripe, adire-grid, gele-fan, akwete-weave, arewa-knot, lace, pinstripe]
    ThemeColor:
      type: string
      enum: ['#3434A8', '#9C1C47', '#0C7552', '#C2480F', '#7229A0', '#0A6E85', '#C92A6E', '#87591A']
      x-enum-varnames: [Indigo, Wine, Emerald, Rust, Plum, Teal, Rose, Bronze]
    Role: { type: string, enum: [host, co_host, checker, vendor_manager, treasurer, guest, visitor] }
    Permission:
      type: string
      enum:
        - view_event
        - manage_event
        - manage_guests
        - manage_staff
        - scan_passes
        - mark_vendors
        - manage_vendors
        - manage_tickets
        - manage_shop
        - manage_orders
        - manage_gifts
        - view_gift_book
        - record_gifts
        - view_wallet
        - manage_payouts
        - view_reports
    ScheduleItem:
      type: object
      additionalProperties: false
      required: [time, label]
      properties:
        time: { type: string, format: date-time }
        label: { title: A schedule item, type: string, maxLength: 80 }
        subEventId: { type: string, format: uuid, description: Only in an event with several sub-events. The default is the nearest in time. }
    EventInput:
      type: object
      description: Creating an event requires `title`, `type`, `startAt` and `endAt`.
      additionalProperties: false
      properties:
        title: { title: The title, type: string, maxLength: 100 }
        type: { $ref: '#/components/schemas/EventType' }
        startAt: { title: The start time, type: string, format: date-time }
        endAt: { title: The end time, type: string, format: date-time }
        venue: { title: The venue, type: string, maxLength: 200 }
        description: { title: The description, type: string, maxLength: 2000 }
        invitationMessage: { title: The invitation message, type: string, maxLength: 500 }
        schedule: { title: Schedule items, type: array, maxItems: 50, items: { $ref: '#/components/schemas/ScheduleItem' } }
        hostedBy: { title: Hosted by, type: string, maxLength: 80, description: An empty string shows the host's own name. }
        replyBy: { title: The reply-by date, type: string, maxLength: 10, description: 'A day in Lagos, such as `2027-01-30`. An empty string removes it.' }
        livestreamUrl: { title: The livestream link, type: string, maxLength: 500, description: An http or https link. An empty string removes it. }
        coverImageId: { type: string, maxLength: 36, description: An id from `/images`. An empty string removes the photo. }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        requireApproval: { type: boolean }
        requireTicket: { type: boolean, description: Whether attending from Discover needs a ticket when the event has tiers. }
    Event:
      type: object
      required:
        [id, hostId, title, type, startAt, endAt, venue, description, invitationMessage, schedule, coverPattern, themeColor, visibility, requireApproval, requireTicket, status, currency, createdAt, role, permissions, allowedActions, restriction]
      properties:
        id: { type: string, format: uuid }
        hostId: { type: string, format: uuid }
        title: { type: string }
        type: { $ref: '#/components/schemas/EventType' }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        venue: { type: string, description: Empty while the venue is not announced. }
        description: { type: string }
        invitationMessage: { type: string }
        schedule: { type: array, items: { $ref: '#/components/schemas/ScheduleItem' } }
        subEvents:
          type: array
          description: Absent unless the event has several. A guest or a visitor gets only theirs, which `startAt`, `endAt`, `venue` and `schedule` then describe.
          items: { $ref: '#/components/schemas/SubEventSummary' }
        hostedBy: { type: string, description: Absent while the invitation shows the host's own name. }
        replyBy: { type: string, description: 'The last day in Lagos on which a guest can accept, such as `2027-01-30`.' }
        isPastReplyBy: { type: boolean, description: 'Present with `replyBy`, unless the event''s status permits no replies.' }
        livestreamUrl:
          type: string
          description: Only in the invitation of an accepted guest, and in a single event for a caller who can edit it.
        coverImageId: { type: string, format: uuid }
        coverUrl: { type: string }
        coverWidth: { type: integer, description: In pixels. }
        coverHeight: { type: integer, description: In pixels. }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        requireApproval: { type: boolean }
        requireTicket: { type: boolean }
        status: { $ref: '#/components/schemas/EventStatus' }
        currency: { type: string }
        createdAt: { type: string, format: date-time }
        role: { $ref: '#/components/schemas/Role' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        responsibility: { type: string, description: 'What the caller does as staff. Only `GET /events/{id}` returns it.' }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/EventAction' } }
        restriction: { $ref: '#/components/schemas/Restriction' }
    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        nextCursor: { type: string, nullable: true }
