# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Ariya API
  version: 0.1.0
  description: >-
    Ids are UUIDs, times RFC 3339 and amounts integer kobo. Lists return `{items, nextCursor}`. Errors return `{code, message, fields?}` with a message written for the user.
servers:
  - url: /
security:
  - bearerAuth: []
paths:
  /auth/code:
    post:
      operationId: sendCode
      summary: Send a 6-digit code to a phone number or an email address
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Contact'}
      responses:
        '204': {description: The code was sent.}
        default: {$ref: '#/components/responses/Error'}
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session
      responses:
        '204': {description: The session was revoked.}
        default: {$ref: '#/components/responses/Error'}
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeVerification'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /banks:
    get:
      operationId: listBanks
      summary: List the banks that can receive a payout
      responses:
        '200':
          description: Every bank by name, on one page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BankPage'}
        default: {$ref: '#/components/responses/Error'}
  /checkins/sync:
    post:
      operationId: syncCheckIns
      summary: Upload scans and undos, and report the device's queue
      description: >-
        A device also uploads the signed scans of linked devices. For 24 hours after removal, a checker can still upload what they scanned before it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScanBatch'}
      responses:
        '200':
          description: One result for each scan, in request order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScanBatchResult'}
        default: {$ref: '#/components/responses/Error'}
  /contributions:
    post:
      operationId: createContribution
      summary: Start the checkout of a contribution to a fund
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContributionInput'}
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkout'}
        default: {$ref: '#/components/responses/Error'}
  /discount-links/{token}:
    get:
      operationId: getDiscountLink
      summary: Find the event of a discount code's link
      security: []
      parameters:
        - {name: token, in: path, required: true, schema: {type: string, maxLength: 100}}
      responses:
        '200':
          description: Where the link leads.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiscountLink'}
        default: {$ref: '#/components/responses/Error'}
  /discover:
    get:
      operationId: discoverEvents
      summary: List the public events that are published or live, soonest first
      parameters:
        - $ref: '#/components/parameters/Search'
        - {name: type, in: query, schema: {$ref: '#/components/schemas/EventType'}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiscoveredEventPage'}
        default: {$ref: '#/components/responses/Error'}
  /discover/{id}:
    get:
      operationId: getPublicEvent
      summary: Get a public event's page
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PublicEvent'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/EventPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createEvent
      summary: Create a draft
      parameters:
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}:
    delete:
      operationId: deleteEvent
      summary: Delete an event that was never published, with everything in it
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The draft was deleted.}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/access-cards:
    post:
      operationId: printAccessCards
      summary: Get the page that prints the cards of guests, or of new numbered cards
      description: No reply changes. Only accepted and unreplied guests get a card.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccessCardInput'}
      responses:
        '201':
          description: A link that expires after 15 minutes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccessCardLink'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/analytics:
    get:
      operationId: getAnalytics
      summary: Get the series behind the charts
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ReportSubEvent'
      responses:
        '200':
          description: The figures, read from one snapshot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Analytics'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/announcement-audience:
    get:
      operationId: listAnnouncementAudience
      summary: List the guests whom an announcement would reach or miss
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: audience, in: query, description: The default is `all`., schema: {$ref: '#/components/schemas/AnnouncementAudience'}}
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
        - {name: channel, in: query, description: The default is `sms`., schema: {$ref: '#/components/schemas/AnnouncementChannel'}}
        - {name: reach, in: query, description: The default is `reached`., schema: {$ref: '#/components/schemas/AudienceReach'}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of guests, by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AudienceGuestPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/announcement-length:
    post:
      operationId: measureAnnouncement
      summary: Measure the SMS of an announcement to the longest name of its audience
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnnouncementInput'}
      responses:
        '200':
          description: The length, with the event's title.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SmsLength'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/announcement-preview:
    post:
      operationId: previewAnnouncement
      summary: Count the guests and the SMS of an announcement without sending it
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnnouncementInput'}
      responses:
        '200':
          description: The counts if it were sent now.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AnnouncementPreview'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/announcements:
    get:
      operationId: listAnnouncements
      summary: List an event's announcements
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of announcements, latest `sendAt` first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AnnouncementPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: sendAnnouncement
      summary: Send or schedule a message to a part of the guest list
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnnouncementInput'}
      responses:
        '201':
          description: The announcement.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Announcement'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/announcements/{announcementId}:
    delete:
      operationId: cancelAnnouncement
      summary: Delete an announcement that has not gone out
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/AnnouncementId'
      responses:
        '204': {description: It is deleted.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAnnouncement
      summary: Change a scheduled announcement
      description: Returns 409 `not_scheduled` once it has gone out.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/AnnouncementId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnnouncementChanges'}
      responses:
        '200':
          description: The announcement.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Announcement'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/answer-totals:
    get:
      operationId: getAnswerTotals
      summary: Count the confirmed guests' answers
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AnswerTotals'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/attendance-requests:
    post:
      operationId: requestAttendance
      summary: Ask to attend a public event
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AttendanceRequestInput'}
      responses:
        '201':
          description: The caller's guest, also on a repeated request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/bank-account:
    put:
      operationId: setBankAccount
      summary: Resolve an account and send later payouts to it
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BankAccountInput'}
      responses:
        '200':
          description: The saved account. The host is notified of a change.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BankAccount'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/bank-account/resolve:
    post:
      operationId: resolveBankAccount
      summary: Look up the name on an account without saving it
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BankAccountInput'}
      responses:
        '200':
          description: The account, for the host to confirm.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BankAccount'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/board:
    get:
      operationId: streamBoard
      summary: Stream the celebration board to the host, a co-host, an accepted guest or the big screen
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: token
          in: query
          description: The token of the big-screen link. Without it the request needs a session.
          schema: {title: The token, type: string, maxLength: 200}
      responses:
        '200':
          description: >-
            Server-sent events: first a `snapshot` (BoardSnapshot), then `update` (BoardUpdate), `notes` (BoardNotes) and, about every 10 s, `heartbeat`. A hidden or refunded gift, another round or a changed setting sends a new `snapshot`.
          content:
            text/event-stream:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      summary: Cancel an event, tell its guests and refund its tickets and uncollected orders
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cancelled event. Messages and refunds follow in the background.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/cancellation-preview:
    get:
      operationId: previewCancellation
      summary: Show what cancelling an event would do
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The consequences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CancellationPreview'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/changes:
    get:
      operationId: streamChanges
      summary: Stream the topics that change to the event's host and staff
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: >-
            Server-sent events: `change` (EventChange) at most once a second and, about every 10 s, `heartbeat`. A role that scans passes also gets `scanner` (ScannerDelta), at most every 100 ms. The first `change` names every topic of the caller's role. Signing out or a change of role ends the stream.
          content:
            text/event-stream:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/CheckpointPage'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/CheckpointInput'}
      responses:
        '201':
          description: The checkpoint.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkpoint'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/checkpoints/{checkpointId}:
    delete:
      operationId: removeCheckpoint
      summary: Remove a checkpoint. Its scans stay, and queued ones are still recorded
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/CheckpointId'
      responses:
        '204': {description: Scanners no longer offer the checkpoint.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateCheckpoint
      summary: Edit a checkpoint
      description: >-
        Its kind and sub-event are fixed while it has admitted anyone (409 `checkpoint_in_use`). An entry follows its sub-event (409 `entry_checkpoint`), and the order checkpoint is fixed (409 `order_checkpoint`).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/CheckpointId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CheckpointInput'}
      responses:
        '200':
          description: The checkpoint.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkpoint'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/closing-account/print-link:
    post:
      operationId: signClosingAccountLink
      summary: Get a 15-minute link to the printable closing account
      description: The page shows what the caller's role may see when it is opened.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClosingAccountLink'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/collection-conflicts:
    get:
      operationId: listCollectionConflicts
      summary: List the orders that were handed over twice, after a refund or with a balance
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of orders, most recently scanned first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CollectionConflictPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/collection-conflicts/{orderId}/dismissal:
    put:
      operationId: dismissCollectionConflict
      summary: Stop flagging an order until it has a scan that was not dismissed
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CollectionConflictDismissal'}
      responses:
        '204': {description: The scans are dismissed. They still count.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/command-center:
    get:
      operationId: getCommandCenter
      summary: Get the live counters, health and latest activity
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ReportSubEvent'
      responses:
        '200':
          description: The figures, read from one snapshot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommandCenter'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/ComplimentaryTicketsInput'}
      responses:
        '201':
          description: The tickets.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ComplimentaryTickets'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/dashboard:
    get:
      operationId: getDashboard
      summary: Get the figures of the dashboard's tiles and tasks
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The figures, read from one snapshot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Dashboard'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/discount-codes:
    get:
      operationId: listDiscountCodes
      summary: List an event's discount codes with their uses and revenue, including archived ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of codes, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiscountCodePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createDiscountCode
      summary: Create a discount code
      description: A text that the event already has returns 409 `discount_code_taken`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DiscountCodeInput'}
      responses:
        '201':
          description: The code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiscountCode'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/discount-codes/{codeId}:
    delete:
      operationId: removeDiscountCode
      summary: Delete a discount code, or archive it when it has orders
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: codeId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The code no longer works.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateDiscountCode
      summary: Change, archive or restore a discount code
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: codeId, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DiscountCodeChanges'}
      responses:
        '200':
          description: The code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiscountCode'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/funds:
    post:
      operationId: createFund
      summary: Create a cash fund
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FundInput'}
      responses:
        '201':
          description: The fund.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Fund'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/funds/{fundId}:
    delete:
      operationId: removeFund
      summary: Delete a fund, or archive it when it has gifts or pledges
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FundId'
      responses:
        '204': {description: The fund takes no more contributions.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateFund
      summary: Change, feature, archive or restore a fund
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FundId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FundChanges'}
      responses:
        '200':
          description: The fund.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Fund'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/gate-codes:
    post:
      operationId: createGateCode
      summary: Create a code that makes one usher within ten minutes
      description: The event must be published or live. A repeated key returns the same code with its current status.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GateCodeInput'}
      responses:
        '201':
          description: The code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GateCode'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/gift-options:
    get:
      operationId: getGiftOptions
      summary: List the funds and rounds that the gift book's filters and form offer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The options.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GiftOptions'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/gift-totals:
    get:
      operationId: getGiftTotals
      summary: Sum the gifts that are neither refunded nor voided
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GiftTotals'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/gifts:
    get:
      operationId: listGifts
      summary: List every paid and recorded gift, including the refunded and voided ones
      description: Each word of `search` must match the name or the amount.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - {name: source, in: query, schema: {$ref: '#/components/schemas/GiftSource'}}
        - {name: method, in: query, schema: {$ref: '#/components/schemas/GiftMethod'}}
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/GiftKind'}}
        - {name: fundId, in: query, schema: {type: string, format: uuid}}
        - {name: roundId, in: query, schema: {type: string, format: uuid}}
        - {name: thanked, in: query, description: 'An anonymous, refunded or voided gift matches neither value.', schema: {type: boolean}}
        - {name: hidden, in: query, schema: {type: boolean}}
      responses:
        '200':
          description: A page of gifts, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GiftPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/gifts/{giftId}:
    patch:
      operationId: updateGift
      summary: Hide or show a gift's name and message. Its money still counts
      description: Showing returns 409 `name_hidden` while the name of the gift is hidden.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: giftId, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GiftChanges'}
      responses:
        '204': {description: The gift was changed.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/giver-suggestions:
    get:
      operationId: suggestGivers
      summary: Find a giver on the guest list by name
      description: A `search` of fewer than two characters finds no one.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The first four matches by name. There is no next page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GiverSuggestionPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guest-groups:
    get:
      operationId: listGuestGroups
      summary: List the groups that an event's guests are in
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Every group, by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestGroupList'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guest-groups/rename:
    post:
      operationId: renameGuestGroup
      summary: Rename a group, or merge it into the group that has the new name
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupRename'}
      responses:
        '200':
          description: The number of guests changed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BulkGuestResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests:
    get:
      operationId: listGuests
      summary: List an event's guests
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/GuestFilterParameter'
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of guests, by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: addGuest
      summary: Add a guest
      description: The same name with the same contact returns 409 `duplicate_guest`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestInput'}
      responses:
        '201':
          description: The guest.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/assign-table:
    post:
      operationId: assignGuestTable
      summary: Seat several guests at one table
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TableAssignment'}
      responses:
        '200':
          description: The number of guests changed. Ids that are not on the list are ignored.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BulkGuestResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/counts:
    get:
      operationId: getGuestCounts
      summary: Count the guests of each filter
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestCounts'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/export:
    get:
      operationId: exportGuests
      summary: Download the guest list
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark.
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/ids:
    get:
      operationId: listGuestIds
      summary: List the ids of all guests that match, for a bulk operation
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/GuestFilterParameter'
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
      responses:
        '200':
          description: The first 20,000 ids by name, which fit one request body.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestIdList'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/import:
    post:
      operationId: importGuests
      summary: Import guests from CSV, TSV, XLSX, vCard or text with one guest a line
      description: >-
        One transaction adds the `valid` rows and applies the `updated` ones. A `possible_duplicate` waits for an action. With a `reviewToken` that no longer describes the import, it returns 409 `list_changed`, unless nothing is left to write.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: dryRun, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary, description: At most 10 MB.}
                choices: {$ref: '#/components/schemas/ImportChoices'}
      responses:
        '200':
          description: The preview of a dry run, whose `createdCount` and `updatedCount` are 0.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestImport'}
        '201':
          description: The result of the import.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestImport'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/remove:
    post:
      operationId: removeGuests
      summary: Remove several guests
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestIdList'}
      responses:
        '200':
          description: The number of guests removed. Holders of a valid ticket stay on the list.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BulkGuestResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/{guestId}:
    delete:
      operationId: removeGuest
      summary: Remove a guest, which revokes their link and pass
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GuestId'
      responses:
        '204': {description: The guest was removed.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateGuest
      summary: Edit a guest, reply on their behalf, or approve or reject their request
      description: Changing or clearing a contact that was sent a message replaces `inviteUrl` and makes the invitation `not_sent`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GuestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestChanges'}
      responses:
        '200':
          description: The guest.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/{guestId}/reissue:
    post:
      operationId: reissueGuest
      summary: Replace a guest's link and pass
      description: Repeating the request with the previous id returns the guest and replaces nothing.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GuestId'
      responses:
        '200':
          description: The guest, with a new `id`, `inviteUrl` and `passCode`, and an invitation that is `not_sent`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/guests/{guestId}/whatsapp-link:
    post:
      operationId: createWhatsAppLink
      summary: Get a link that opens WhatsApp with a guest's invitation, and mark it as sent
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GuestId'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WhatsAppLink'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/handover:
    delete:
      operationId: cancelHandover
      summary: Cancel the open offer as the host, or decline it as its recipient
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The offer is not open and was not accepted.}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: getHandover
      summary: Read the host's latest offer, and what a handover would pass on
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The state of the handover.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Handover'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: offerHandover
      summary: Offer the event to a phone number or an email address, with or without an account
      description: >-
        Needs a code verified in the last 15 minutes (403 `verification_required`). Repeating the open offer changes nothing. The conflicts are `handover_pending`, `payout_in_progress`, `wallet_frozen`, `negative_wallet`, `refunds_owed` and `event_removed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HandoverInput'}
      responses:
        '200':
          description: The event, which the caller still hosts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/handover/accept:
    post:
      operationId: acceptHandover
      summary: Become the host of an event that was offered to the caller
      description: >-
        Needs a code verified in the last 15 minutes, and can be repeated. It has the wallet's conflicts of an offer, and `handover_closed` and `transfer_account_limit`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event, which the caller now hosts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/hidden-names:
    get:
      operationId: listHiddenNames
      summary: List the names that are hidden with all of their gifts
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of names, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HiddenNamePage'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: setNameHidden
      summary: Hide or restore a leaderboard name with all of its gifts, including later ones
      description: Hiding returns 404 for a name without a gift. Restoring keeps a gift hidden that was hidden by itself.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [displayName, hidden]
              properties:
                displayName: {title: The name, type: string, maxLength: 400}
                hidden: {type: boolean}
      responses:
        '204': {description: The name was changed.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/host-contact:
    get:
      operationId: getHostContact
      summary: Read the number that a gate calls for help
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The host's contact.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HostContact'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/invitation-progress:
    get:
      operationId: getInvitationProgress
      summary: Count invitations by status
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationProgress'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/invitations:
    post:
      operationId: sendInvitations
      summary: Queue invitations by SMS or email
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SendInvitationsInput'}
      responses:
        '200':
          description: What was queued. Each outcome is marked on its guest.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SendInvitationsResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/invite-links:
    get:
      operationId: listInviteLinks
      summary: List the invite links in the order of creation, the main link first
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of links.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InviteLinkPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInviteLink
      summary: Add an invite link with its own limits
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteLinkInput'}
      responses:
        '201': {$ref: '#/components/responses/SavedInviteLink'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/invite-links/{linkId}:
    delete:
      operationId: removeInviteLink
      summary: Remove a link and keep its guests
      description: The main link returns 409 `main_link`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/InviteLinkId'
      responses:
        '204': {description: The link was removed.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateInviteLink
      summary: Change a link's limits, or close or reopen it
      description: Guests who have replied keep their seats, party limit and group.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/InviteLinkId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteLinkChanges'}
      responses:
        '200': {$ref: '#/components/responses/SavedInviteLink'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/invite-links/{linkId}/replace:
    post:
      operationId: replaceInviteLink
      summary: Give a link a new URL and revoke the old one
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/InviteLinkId'
      responses:
        '200': {$ref: '#/components/responses/SavedInviteLink'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/invite-links/{linkId}/story-picture:
    get:
      operationId: getStoryPicture
      summary: Draw a 1080x1920 picture with the flyer, the date and the link
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/InviteLinkId'
      responses:
        '200':
          description: The picture.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Picture'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/mc-link:
    delete:
      operationId: revokeMcLink
      summary: Revoke the link to the MC's page. The read marks stay for the next link
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The event has no link.}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: getMcLink
      summary: Get the link to the MC's page
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link, if there is one.
          content:
            application/json:
              schema:
                type: object
                properties:
                  url: {type: string}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: issueMcLink
      summary: Create the link to the MC's page, or get the existing one
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/McLink'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/NoticeBatchPage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/MessageCounts'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/message-batches/{batchId}/messages:
    get:
      operationId: listMessageOutcomes
      summary: List the latest outcome for each guest of a batch
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/MessageBatchId'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/MessageStatus'}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of outcomes, by the guest's name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageOutcomePage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/MessageCounts'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/owed-refunds:
    get:
      operationId: listOwedRefunds
      summary: List the refunds that have failed or await funds
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of refunds, oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwedRefundPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/pledge-list:
    get:
      operationId: exportPledges
      summary: Export the pledges and their balances
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A UTF-8 CSV file, oldest row first, with amounts in naira and no links.
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/pledge-reminders:
    post:
      operationId: remindOpenPledges
      summary: Remind every open pledge that has a phone and no reminder today
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: The reminders are queued. With nobody to remind the response is 409 `nobody_to_remind`.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/pledge-totals:
    get:
      operationId: getPledgeTotals
      summary: Sum an event's pledges
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PledgeTotals'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/pledges:
    get:
      operationId: listPledges
      summary: List pledges, newest first
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Search'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/PledgeStatus'}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of pledges.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PledgePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPledge
      summary: Record a pledge
      description: Returns 409 `pledge_limit` past 5,000 pledges.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PledgeInput'}
      responses:
        '201':
          description: The pledge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Pledge'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/pledges/{pledgeId}:
    delete:
      operationId: removePledge
      summary: Delete a pledge that was entered by mistake
      description: Returns 409 `pledge_has_payments` while a gift counts towards it.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PledgeId'
      responses:
        '204': {description: The pledge and its link are gone.}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: getPledge
      summary: Read a pledge with its payments and its latest reminder
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PledgeId'
      responses:
        '200':
          description: The pledge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Pledge'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updatePledge
      summary: Edit a pledge, write off its balance, or undo that
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PledgeId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PledgeChanges'}
      responses:
        '200':
          description: The pledge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Pledge'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/pledges/{pledgeId}/link:
    put:
      operationId: replacePledgeLink
      summary: Replace a pledge's personal link
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PledgeId'
      responses:
        '204': {description: The previous link no longer works.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/pledges/{pledgeId}/reminders:
    post:
      operationId: remindPledge
      summary: Send the balance and link of one pledge by SMS
      description: Returns 409 `pledge_closed`, `no_phone` or `already_reminded`. The pledge's `lastReminder` has the outcome.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PledgeId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: The reminder is queued.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/products:
    get:
      operationId: listProducts
      summary: List an event's products, including archived ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of products, oldest first. The default page holds them all.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProductPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createProduct
      summary: Create a product with its variants
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProductInput'}
      responses:
        '201':
          description: The product.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/products/{productId}:
    delete:
      operationId: removeProduct
      summary: Delete a product, or archive it when it has orders
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ProductId'
      responses:
        '204': {description: The product is no longer on sale.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateProduct
      summary: Change, archive or restore a product and its variants
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ProductId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProductChanges'}
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/questions:
    get:
      operationId: listQuestions
      summary: List the host's questions in the order of their creation, with the removed ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of questions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QuestionPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createQuestion
      summary: Add a question
      description: An event asks at most five (409 `question_limit`).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QuestionInput'}
      responses:
        '201':
          description: The question.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Question'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/questions/{questionId}:
    delete:
      operationId: removeQuestion
      summary: Stop asking a question. Its answers stay
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QuestionId'
      responses:
        '204': {description: The question is no longer asked.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateQuestion
      summary: Edit a question, or ask a removed one again. Its answers stay
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QuestionInput'}
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Question'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/questions/{questionId}/answers:
    get:
      operationId: listAnswers
      summary: List the confirmed guests' answers to a question, by name
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QuestionId'
        - name: answer
          in: query
          allowEmptyValue: true
          description: Keeps one answer. Empty keeps the guests who gave none.
          schema: {title: The answer, type: string, maxLength: 200}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of answers.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestAnswerPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/recorded-gifts:
    post:
      operationId: recordGift
      summary: Record a gift that was not paid through Ariya
      description: It has no fee, and enters neither the wallet nor the board. Past 50,000 records the response is 409 `gift_limit`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RecordedGiftInput'}
      responses:
        '201':
          description: The gift.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Gift'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/recorded-gifts/{giftId}/void:
    post:
      operationId: voidGift
      summary: Stop counting a recorded gift
      description: A gift that is already voided keeps its first reason. A paid gift returns 409 `gift_paid`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: giftId, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reason]
              properties:
                reason: {title: The reason, type: string, maxLength: 200}
      responses:
        '200':
          description: The gift.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Gift'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/refunds/{refundId}/retry:
    post:
      operationId: retryRefund
      summary: Send a failed refund again
      description: Returns 409 with `refund_not_failed` or `dispute_open`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: refundId, in: path, required: true, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: The refund is `requested` again.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/registry:
    get:
      operationId: getRegistry
      summary: Read an event's funds and registry items, including archived ones
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The registry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Registry'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/registry-items:
    post:
      operationId: createRegistryItem
      summary: Add an item to the registry
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegistryItemInput'}
      responses:
        '201':
          description: The item.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RegistryItem'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/registry-items/{itemId}:
    delete:
      operationId: removeRegistryItem
      summary: Delete a registry item, or archive it when it has payments
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
      responses:
        '204': {description: The item can no longer be bought.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateRegistryItem
      summary: Change, archive or restore a registry item
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegistryItemChanges'}
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RegistryItem'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/reminders:
    put:
      operationId: setReminder
      summary: Switch a reminder on or off
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReminderInput'}
      responses:
        '200':
          description: The reminder.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reminder'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/reports:
    post:
      operationId: reportEvent
      summary: Report an event to the operator, and optionally block its host
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventReportInput'}
      responses:
        '204': {description: The report was stored. It replaces the caller's earlier one.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/rounds:
    get:
      operationId: listRounds
      summary: List rounds in the host's order, with what each has received
      description: A removed round is listed while it has gifts.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of rounds.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoundPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createRound
      summary: Add a round after the others
      description: Returns 409 `round_limit` past 100 rounds.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RoundInput'}
      responses:
        '201':
          description: The round.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Round'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/rounds/{roundId}:
    delete:
      operationId: removeRound
      summary: End and remove a round. Its gifts still count for it
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      responses:
        '204': {description: The round was removed.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateRound
      summary: Rename or move a round
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RoundChanges'}
      responses:
        '200': {$ref: '#/components/responses/RoundResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/rounds/{roundId}/end:
    post:
      operationId: endRound
      summary: End a round
      description: Ending a round that is not active changes nothing.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      responses:
        '200': {$ref: '#/components/responses/RoundResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/rounds/{roundId}/start:
    post:
      operationId: startRound
      summary: Start or resume a round, and end the active one
      description: Starting the active round changes nothing. Returns 409 unless the event is published or live.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      responses:
        '200': {$ref: '#/components/responses/RoundResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/scan-conflicts:
    get:
      operationId: listScanConflicts
      summary: List the passes that a checkpoint admitted twice, after revocation or without eligibility
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of passes, most recently scanned first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScanConflictPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/scanner:
    get:
      operationId: getScannerList
      summary: Download the event secret and the guests that changed after a version
      description: >-
        While `hasMore` is true, repeat the request with the returned `version` as `afterVersion`. A page has at most 1,000 guests.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: afterVersion, in: query, schema: {type: integer, format: int64, minimum: 0}}
        - name: includeCheckpoints
          in: query
          description: Without it, each guest has only the scans of the original entry.
          schema: {type: boolean}
      responses:
        '200':
          description: The changed guests, in version order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScannerList'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/scanner-devices:
    get:
      operationId: listScannerDevices
      summary: List the phones that have scanned for an event
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of devices, by checker name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScannerDevicePage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/scanner-devices/{deviceId}/dismissal:
    put:
      operationId: dismissScannerDevice
      summary: Stop warning about a phone until it reports again
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: deviceId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The phone no longer affects the event's health.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/scanner-orders:
    get:
      operationId: getScannerOrders
      summary: Download the shop orders that changed after a version, for scanning offline
      description: >-
        Repeat the request with the returned `version` and `guestVersion`: at once while `hasMore` is true, and later when the topic `collection` changes. A page covers at most 1,000 changes of each kind. An usher who was not added for the order checkpoint receives only what each guest bought, and only while the event has a `per_party` checkpoint.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: afterVersion, in: query, schema: {type: integer, format: int64, minimum: 0}}
        - name: afterGuestVersion
          in: query
          description: Adds the orders of the guests who changed after this version, because their `guestId` can have changed.
          schema: {type: integer, format: int64, minimum: 0}
      responses:
        '200':
          description: The changed orders.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScannerOrderList'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/seating:
    get:
      operationId: getSeatingPlan
      summary: Get every table and the totals
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SeatingPlan'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/seating/print-link:
    post:
      operationId: signGuestListLink
      summary: Get the page that prints the guests by name or by table
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PrintedListInput'}
      responses:
        '200':
          description: A link that expires after 15 minutes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PrintedListLink'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/seating/runs/{runId}:
    delete:
      operationId: undoSeatingRun
      summary: Unseat the guests who are still at the table that an automatic seating gave them
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: runId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The run is undone. Repeating the request changes nothing.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop:
    get:
      operationId: getShopSettings
      summary: Read a shop's settings and its link
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopSettings'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateShopSettings
      summary: Change a shop's deadline, collection details or part payment
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShopSettingsChanges'}
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopSettings'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-catalog:
    get:
      operationId: getShopCatalog
      summary: Read the products that a buyer can choose from
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: inviteToken, in: query, schema: {type: string, maxLength: 100}}
      responses:
        '200':
          description: The event and its products.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopCatalog'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-order-list:
    get:
      operationId: exportShopOrders
      summary: Export the orders with their lines, balances and collection
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A UTF-8 CSV file, oldest order first, with amounts in naira, a quantity column for each variant, and no links.
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders:
    get:
      operationId: listShopOrders
      summary: List a shop's orders
      description: >-
        `search` matches the buyer's name, their phone number or the order's number. An unpaid checkout is not listed.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: filter, in: query, schema: {$ref: '#/components/schemas/ShopOrderFilter'}}
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of orders, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: addShopOrder
      summary: Add an order for a buyer, with any money already received
      description: >-
        It takes its stock at once, also after the deadline. Without enough stock it returns 409 `sold_out`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ManualShopOrderInput'}
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}:
    get:
      operationId: getShopOrder
      summary: Read an order with its payments and refunds
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/cancel:
    post:
      operationId: cancelShopOrder
      summary: Cancel an order that holds no money, and release its stock
      description: >-
        An order that holds money returns 409 `order_has_payments`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/collection:
    delete:
      operationId: undoOrderCollection
      summary: Mark an order as not collected
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: markOrderCollected
      summary: Mark an order as collected, even if it owes
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/collection-code:
    post:
      operationId: replaceCollectionCode
      summary: Give an order a new collection code and link, and revoke the earlier ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: The code is replaced.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/hand-backs:
    post:
      operationId: recordOrderHandBack
      summary: Record that the buyer has received the order's `handBackKobo` in person
      description: >-
        Any other amount returns 409 `hand_back_changed`, or `already_handed_back` if nothing is due.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderHandBackInput'}
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/recorded-payments:
    post:
      operationId: recordOrderPayment
      summary: Record cash or a transfer for an order, outside the wallet
      description: >-
        An amount above the balance returns 409 `exceeds_balance`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RecordedPaymentInput'}
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/recorded-payments/{recordedPaymentId}/void:
    post:
      operationId: voidOrderPayment
      summary: Void recorded money, so that the order owes it again
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - {name: recordedPaymentId, in: path, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderPaymentVoidInput'}
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/refund:
    post:
      operationId: refundShopOrder
      summary: Take back a line's units or an order, and return what was paid beyond the remaining total
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShopRefundInput'}
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopOrderDetails'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/refund-preview:
    get:
      operationId: previewShopRefund
      summary: Show what refunding a line's units or an order would return
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - {name: variantId, in: query, schema: {type: string, format: uuid}}
        - {name: quantity, in: query, schema: {title: The quantity, type: integer, minimum: 1, maximum: 1000}}
      responses:
        '200':
          description: The consequences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopRefundPreview'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-orders/{orderId}/reminders:
    post:
      operationId: remindShopOrder
      summary: Send the balance and link of one order by SMS, or else by email
      description: Returns 409 `nothing_owed`, `no_contact` or `already_reminded`. The order's `lastReminder` has the outcome.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: The reminder is queued.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-quantities:
    get:
      operationId: getShopQuantities
      summary: Count the ordered and collected units of each variant
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The quantities.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopQuantities'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-reminders:
    get:
      operationId: previewShopReminders
      summary: Count the buyers and messages of a reminder to everyone who owes
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopReminderPreview'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: remindOwingOrders
      summary: Remind every owing order that can be reached and has no reminder today
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: The reminders are queued. With nobody to remind the response is 409 `nobody_to_remind`.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/shop-totals:
    get:
      operationId: getShopTotals
      summary: Count a shop's orders and sum their money
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShopTotals'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/spray-config:
    get:
      operationId: getSprayConfig
      summary: Get an event's spray settings and links
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': {$ref: '#/components/responses/SprayConfigResult'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSprayConfig
      summary: Pause spraying, or change its amounts or what the board shows
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SprayConfigChanges'}
      responses:
        '200': {$ref: '#/components/responses/SprayConfigResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/spray-config/replace-link:
    post:
      operationId: replaceSprayLink
      summary: Revoke the spray link or the big-screen link and issue a new one
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [link]
              properties:
                link: {$ref: '#/components/schemas/SprayLink'}
      responses:
        '200': {$ref: '#/components/responses/SprayConfigResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/spray-config/table-cards:
    post:
      operationId: signTableCardsLink
      summary: Get a 15-minute link to printable table cards with the spray QR code
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/staff:
    get:
      operationId: listStaff
      summary: List an event's staff
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of assignments, oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StaffPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: addStaff
      summary: Assign a role to a phone number or an email address, with or without an account
      description: A number that SMS cannot reach could not sign in, and is refused with `sms_unavailable`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StaffInput'}
      responses:
        '201':
          description: The assignment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StaffAssignment'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/staff/{staffId}:
    delete:
      operationId: removeStaff
      summary: Remove a staff member
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StaffId'
      responses:
        '204': {description: The assignment was removed.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateStaff
      summary: Change a role or a responsibility
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StaffId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StaffChanges'}
      responses:
        '200':
          description: The assignment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StaffAssignment'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/SubEventPage'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/SubEventInput'}
      responses:
        '201':
          description: The sub-event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SubEvent'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/sub-events/{subEventId}:
    delete:
      operationId: removeSubEvent
      summary: Remove one of several sub-events, with its schedule items
      description: Returns 409 `private_sub_event` if a single sub-event would remain that is not for every guest.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SubEventId'
      responses:
        '204': {description: The sub-event was removed. Repeating the request changes nothing.}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/SubEventInput'}
      responses:
        '200':
          description: The sub-event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SubEvent'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/SubEventGuestsInput'}
      responses:
        '200':
          description: The number of guests among `guestIds` who are on the list.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BulkGuestResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/tables:
    get:
      operationId: listTables
      summary: List an event's tables
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of tables. Named tables come first, then the others by number.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TablePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTables
      summary: Add tables with the lowest unused numbers
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TablesInput'}
      responses:
        '201':
          description: Every new table.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TablePage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/tables/auto-assign:
    post:
      operationId: autoAssignTables
      summary: Seat the accepted and unreplied guests who have no table
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SeatingRun'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/tables/{tableId}:
    delete:
      operationId: removeTable
      summary: Delete a table and unseat its guests
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TableId'
      responses:
        '204': {description: The table does not exist any more.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateTable
      summary: Edit a table. A new label reaches its guests' passes and the scanners
      description: The label of another table returns 409 `duplicate_table`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TableId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TableChanges'}
      responses:
        '200':
          description: The table.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Table'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/tables/{tableId}/guests:
    post:
      operationId: seatGuests
      summary: Move guests to a table, even past its capacity
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TableId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestIdList'}
      responses:
        '200':
          description: The table. Ids that are not on the list are ignored.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Table'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/ThankYouQueue'}
        default: {$ref: '#/components/responses/Error'}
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
                message: {title: The message, type: string, maxLength: 1000, description: '`{name}` becomes the giver''s name.'}
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThankYouQueue'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/thank-yous:
    get:
      operationId: listThankYous
      summary: List the givers who can be thanked
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/QueueEntryStatus'}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of givers, the largest total first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThankYouPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/thank-yous/{giftId}:
    get:
      operationId: getThankYou
      summary: Get the thank-you to the giver of a gift
      description: Returns 404 for an anonymous, refunded or voided gift.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: giftId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The thank-you.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThankYou'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: setThankYouStatus
      summary: Mark the giver of a gift as thanked or skipped, or undo that
      description: '`pending` undoes the giver''s last change. Any other status of a thanked giver returns 409 `already_thanked`.'
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: giftId, in: path, required: true, schema: {type: string, format: uuid}}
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
                status: {$ref: '#/components/schemas/QueueEntryStatus'}
      responses:
        '200':
          description: The thank-you, and the queue after the change.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThankYouChange'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/ticket-catalog:
    get:
      operationId: getTicketCatalog
      summary: Read the tiers that a buyer can choose from
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: inviteToken, in: query, schema: {type: string, maxLength: 100}}
        - {name: discountCode, in: query, schema: {$ref: '#/components/schemas/EnteredDiscountCode'}}
      responses:
        '200':
          description: The event and its tiers.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketCatalog'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/ticket-sales:
    get:
      operationId: getTicketSales
      summary: Read the sales of every tier and their sums
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The sales.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketSales'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/ticket-tiers:
    get:
      operationId: listTicketTiers
      summary: List an event's ticket tiers, including archived ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of tiers, oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketTierPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTicketTier
      summary: Create a ticket tier
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketTierInput'}
      responses:
        '201':
          description: The tier.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketTier'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/ticket-tiers/{tierId}:
    delete:
      operationId: removeTicketTier
      summary: Delete a ticket tier, or archive it when it has orders
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TierId'
      responses:
        '204': {description: The tier is no longer on sale.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateTicketTier
      summary: Change, archive or restore a ticket tier
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TierId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketTierChanges'}
      responses:
        '200':
          description: The tier.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketTier'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/ticket-tiers/{tierId}/tickets:
    get:
      operationId: listTickets
      summary: List the tickets of a tier with their buyers
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TierId'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of tickets, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/tickets/{ticketId}/refund:
    post:
      operationId: refundTicket
      summary: Refund a ticket in full, revoke its pass and release its stock
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: ticketId, in: path, required: true, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The refunded ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/tickets/{ticketId}/refund-preview:
    get:
      operationId: previewTicketRefund
      summary: Show what refunding a ticket would do to the wallet
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: ticketId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The consequences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RefundPreview'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/tickets/{ticketId}/transfer:
    post:
      operationId: transferTicket
      summary: Transfer a ticket on behalf of its holder
      description: Returns 409 `already_checked_in`, `ticket_not_valid` or `holder_changed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: ticketId, in: path, required: true, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketTransferInput'}
      responses:
        '204': {description: The new holder's pass is on its way to them.}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/transfer-account:
    delete:
      operationId: closeTransferAccount
      summary: Deactivate an event's account for good, so that another event of its host can have one
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The event has no open account.}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: getTransferAccount
      summary: Get the account number to which an event's guests can transfer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': {$ref: '#/components/responses/TransferAccountResult'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateTransferAccount
      summary: Switch gifts by bank transfer on or off, or hide the senders' names
      description: >-
        Switching on without an account starts its creation, and the status is `creating` until Paystack answers. That returns 409 `bank_account_required`, `transfer_account_limit`, `transfer_account_closed` or `transfers_unavailable`, or the event's restriction unless it is published or live. Switching off only hides the number.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TransferAccountChanges'}
      responses:
        '200': {$ref: '#/components/responses/TransferAccountResult'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/upcoming-messages:
    get:
      operationId: getUpcomingMessages
      summary: Get the unfinished WhatsApp queues, the reminders and the scheduled announcements
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: What has yet to go out.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UpcomingMessages'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/vendors:
    get:
      operationId: listVendors
      summary: List vendors by category and name
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - {name: filter, in: query, schema: {$ref: '#/components/schemas/VendorFilter'}}
      responses:
        '200':
          description: A page of vendors.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VendorPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createVendor
      summary: Add a vendor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VendorInput'}
      responses:
        '201':
          description: The vendor.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Vendor'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/vendors/totals:
    get:
      operationId: getVendorTotals
      summary: Count arrivals and add up fees
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VendorTotals'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/vendors/{vendorId}:
    delete:
      operationId: removeVendor
      summary: Remove a vendor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      responses:
        '204': {description: The vendor was removed.}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateVendor
      summary: Edit a vendor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VendorInput'}
      responses:
        '200':
          description: The vendor.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Vendor'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/vendors/{vendorId}/arrival:
    delete:
      operationId: undoVendorArrival
      summary: Undo an arrival
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      responses:
        '200':
          description: The vendor.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Vendor'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: markVendorArrived
      summary: Record an arrival, keeping the time of an earlier one
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      responses:
        '200':
          description: The vendor.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Vendor'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/wallet:
    get:
      operationId: getWallet
      summary: Read an event's balances, totals and bank account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The wallet.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Wallet'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/wallet/close:
    post:
      operationId: closeWallet
      summary: End the gifting of an event that is over, and pay out its whole balance
      description: >-
        It has no minimum, and can be repeated when money comes back. Returns 409 with `event_not_over`, `funds_pending`, `refunds_owed`, `wallet_empty`, `balance_too_large`, `negative_wallet`, `wallet_frozen` or `bank_account_required`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: The payout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Payout'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/wallet/gift-list:
    get:
      operationId: exportGiftList
      summary: Export the gifts that are neither refunded nor voided
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A streamed UTF-8 CSV file, oldest row first, with amounts in naira.
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/wallet/statement:
    get:
      operationId: exportStatement
      summary: Export every transaction with a running balance
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A streamed UTF-8 CSV file, oldest row first, with amounts in naira.
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/wallet/top-ups:
    post:
      operationId: startTopUp
      summary: Start a checkout that pays the wallet's shortfall
      description: It charges the wallet's `topUpPriceKobo`. Returns 409 with `no_shortfall`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkout'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/wallet/transactions:
    get:
      operationId: listTransactions
      summary: List the money that entered and left a wallet
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - {name: filter, in: query, schema: {$ref: '#/components/schemas/TransactionFilter'}}
      responses:
        '200':
          description: A page of transactions, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WalletTransactionPage'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/InvitationQueueInput'}
      responses:
        '201':
          description: The queue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WhatsAppQueue'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/WhatsAppQueue'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/WhatsAppQueueChanges'}
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WhatsAppQueue'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/whatsapp-queues/{queueId}/entries:
    get:
      operationId: listQueueEntries
      summary: List the guests of a queue
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QueueId'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/QueueEntryStatus'}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of entries, in the queue's order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QueueEntryPage'}
        default: {$ref: '#/components/responses/Error'}
  /events/{id}/whatsapp-queues/{queueId}/entries/{entryId}:
    put:
      operationId: setQueueEntryStatus
      summary: Send to a guest, skip them, or undo either
      description: >-
        Open the entry's `url` only after this succeeds. It returns 409 `already_sent` when someone else has sent the entry, and `not_in_queue` when the guest was removed or no longer needs the message.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QueueId'
        - {name: entryId, in: path, required: true, schema: {type: string, format: uuid}}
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
                status: {$ref: '#/components/schemas/QueueEntryStatus'}
      responses:
        '200':
          description: The entry, and the queue after the change.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QueueEntryResult'}
        default: {$ref: '#/components/responses/Error'}
  /gate-codes/{token}:
    get:
      operationId: previewGateCode
      summary: Read what a gate code is for, without using it
      security: []
      parameters:
        - $ref: '#/components/parameters/GateCodeToken'
      responses:
        '200':
          description: The event and the gate.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GateCodePreview'}
        default: {$ref: '#/components/responses/Error'}
  /gate-codes/{token}/claim:
    post:
      operationId: claimGateCode
      summary: Use a gate code to become an usher
      description: >-
        Refuses with 409 `gate_code_used`, `gate_code_expired` or `staff_limit`. A repeated key returns the first result, whatever the name, so the key must be random and kept secret.
      security: []
      parameters:
        - $ref: '#/components/parameters/GateCodeToken'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GateCodeClaim'}
      responses:
        '200':
          description: The usher's session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UsherSession'}
        default: {$ref: '#/components/responses/Error'}
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '200': {$ref: '#/components/responses/ProbeResult'}
        default: {$ref: '#/components/responses/Error'}
  /help-links:
    get:
      operationId: getHelpLinks
      summary: Get the operator's terms, privacy and support links
      security: []
      responses:
        '200':
          description: The links that are configured.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HelpLinks'}
        default: {$ref: '#/components/responses/Error'}
  /images:
    post:
      operationId: uploadImage
      summary: Upload a JPEG, PNG or WebP image of at most 50 megapixels
      parameters:
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody: {$ref: '#/components/requestBodies/FileUpload'}
      responses:
        '201':
          description: The image, re-encoded without metadata.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadedImage'}
        default: {$ref: '#/components/responses/Error'}
  /images/{id}:
    get:
      operationId: getImage
      summary: Download an image
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: size, in: query, description: The stored image when absent., schema: {$ref: '#/components/schemas/ImageSize'}}
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: {required: true, schema: {type: string}}
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations to the caller's verified contacts, current events first
      parameters:
        - {name: hasPass, in: query, description: Keeps the passes to events that are published or live., schema: {type: boolean}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of invitations.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationPage'}
        default: {$ref: '#/components/responses/Error'}
  /invitations/{token}:
    get:
      operationId: getInvitation
      summary: Get the invitation of a personal link
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invitation'}
        default: {$ref: '#/components/responses/Error'}
  /invitations/{token}/answers:
    patch:
      operationId: updateOwnAnswers
      summary: Change a guest's answers without changing the reply
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnswerChanges'}
      responses:
        '204': {description: The answers were saved.}
        default: {$ref: '#/components/responses/Error'}
  /invitations/{token}/rsvp:
    post:
      operationId: replyToInvitation
      summary: Accept or decline an invitation, or change the reply
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReplyInput'}
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invitation'}
        default: {$ref: '#/components/responses/Error'}
  /invitations/{token}/ticket-transfer:
    post:
      operationId: transferOwnTicket
      summary: Transfer the ticket of a personal link to someone else
      description: >-
        Returns 409 `already_checked_in`, `ticket_not_valid` or `transfer_limit`. A repeated `Idempotency-Key` succeeds although the transfer has revoked the link.
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketRecipient'}
      responses:
        '204': {description: The new holder's pass is on its way to them.}
        default: {$ref: '#/components/responses/Error'}
  /invite-links/{token}:
    get:
      operationId: getSharedInvitation
      summary: Get the event and the terms of an invite link
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SharedInvitation'}
        default: {$ref: '#/components/responses/Error'}
  /invite-links/{token}/replies:
    post:
      operationId: replyToInviteLink
      summary: Accept or decline through an invite link
      description: >-
        A contact that is already on the guest list returns 403 `verification_required`, and a client address with too many replies 429 `address_limit`. A `code` from `/auth/code`, or a session that owns the contact, lifts both. A party that does not fit returns 409 `link_full`.
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteLinkReplyInput'}
      responses:
        '201':
          description: The guest's personal link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InviteLinkReply'}
        default: {$ref: '#/components/responses/Error'}
  /me:
    delete:
      operationId: deleteAccount
      summary: Delete the caller's account
      description: It returns 409 with the reason while the caller hosts an open event or money is outstanding.
      responses:
        '204': {description: The account was deleted.}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: getProfile
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateProfile
      summary: Change the name or the push token
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileChanges'}
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/blocked-hosts:
    get:
      operationId: listBlockedHosts
      summary: List the hosts whose events are hidden from the caller
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of hosts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockedHostPage'}
        default: {$ref: '#/components/responses/Error'}
  /me/blocked-hosts/{id}:
    delete:
      operationId: unblockHost
      summary: Unblock a host
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The host is not blocked.}
        default: {$ref: '#/components/responses/Error'}
  /me/contacts:
    post:
      operationId: addContact
      summary: Add or replace the phone number or email address, with a code from `/auth/code`
      description: Needs a fresh code for a current contact; see `/me/verification`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeVerification'}
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/handover-offers:
    get:
      operationId: listReceivedOffers
      summary: List the open offers to the caller's contacts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of offers, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReceivedOfferPage'}
        default: {$ref: '#/components/responses/Error'}
  /me/handover-offers/{offerId}:
    get:
      operationId: getReceivedOffer
      summary: Read an offer to one of the caller's contacts
      parameters:
        - {name: offerId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The offer's status and, while it is open, its terms.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReceivedOfferState'}
        default: {$ref: '#/components/responses/Error'}
  /me/payments/search:
    post:
      operationId: listOwnPayments
      summary: List the caller's payments
      description: >-
        The server does not know who gave an anonymous gift, so the client adds the ids that it has kept. They are secrets, which is why they are in a body, and they are not stored.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [paymentIds]
              properties:
                paymentIds: {title: The payments, type: array, maxItems: 500, items: {type: string, format: uuid}}
      responses:
        '200':
          description: A page of payments, newest first. An unpaid checkout is listed for three days.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PaymentPage'}
        default: {$ref: '#/components/responses/Error'}
  /me/verification:
    post:
      operationId: verifyFreshCode
      summary: Verify a code from `/auth/code` for one of the caller's own contacts
      description: Lifts 403 `verification_required` from this session for 15 minutes, as signing in does.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeVerification'}
      responses:
        '204': {description: The code was verified.}
        default: {$ref: '#/components/responses/Error'}
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Get a payment's status and receipt
      description: The id is the payer's secret. Polling asks Paystack at most once every 5 seconds.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Payment'}
        default: {$ref: '#/components/responses/Error'}
  /payments/{id}/notes:
    get:
      operationId: getNoteStack
      summary: Get the notes of a confirmed spray
      description: Returns 409 `gift_not_counted` before the payment is confirmed and after a refund.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The notes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NoteStack'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: throwNotes
      summary: Throw notes across the big screen
      description: >-
        `thrownCount` is the total so far, so a repeated or late request throws nothing. It is clamped to the gift's `noteCount`. No money moves.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [thrownCount]
              properties:
                thrownCount: {title: The number of notes, type: integer, minimum: 0, maximum: 50}
      responses:
        '204': {description: The notes were thrown.}
        default: {$ref: '#/components/responses/Error'}
  /payments/{id}/shop-order:
    get:
      operationId: getBuyerOrderByPayment
      summary: Read the order that a payment is for
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BuyerOrder'}
        default: {$ref: '#/components/responses/Error'}
  /payouts:
    post:
      operationId: requestPayout
      summary: Withdraw from the available balance
      description: >-
        Returns 409 with `insufficient_funds`, `refunds_awaiting_funds`, `refunds_owed`, `negative_wallet`, `wallet_frozen` or `bank_account_required`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PayoutInput'}
      responses:
        '201':
          description: The payout. A new one is `requested`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Payout'}
        default: {$ref: '#/components/responses/Error'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that PostgreSQL is reachable
      security: []
      responses:
        '200': {$ref: '#/components/responses/ProbeResult'}
        default: {$ref: '#/components/responses/Error'}
  /registries/{publicSlug}:
    get:
      operationId: getPublicRegistry
      summary: Read the funds and items that guests can give to
      security: []
      parameters:
        - {name: publicSlug, in: path, required: true, schema: {type: string, maxLength: 40}}
      responses:
        '200':
          description: The registry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Registry'}
        default: {$ref: '#/components/responses/Error'}
  /registry-purchases:
    post:
      operationId: createRegistryPurchase
      summary: Reserve a registry item for 35 minutes and start its checkout
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegistryPurchaseInput'}
      responses:
        '201':
          description: The checkout. Without enough stock the response is 409 `sold_out`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkout'}
        default: {$ref: '#/components/responses/Error'}
  /shop-orders:
    post:
      operationId: createShopOrder
      summary: Reserve a basket for 35 minutes and start its checkout
      description: >-
        If a line lacks stock, none is reserved, and it returns 409 `sold_out` with the field `lines.N.quantity`.
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShopOrderInput'}
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkout'}
        default: {$ref: '#/components/responses/Error'}
  /shop-orders/{token}:
    get:
      operationId: getBuyerOrder
      summary: Read an order by its token
      security: []
      parameters:
        - $ref: '#/components/parameters/ShopOrderToken'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BuyerOrder'}
        default: {$ref: '#/components/responses/Error'}
  /shop-orders/{token}/payments:
    post:
      operationId: payOrderBalance
      summary: Start the checkout of an order's balance
      description: >-
        Whatever exceeds the balance when the money arrives is refunded. Without a balance it returns 409 `nothing_owed`.
      security: []
      parameters:
        - $ref: '#/components/parameters/ShopOrderToken'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BalancePaymentInput'}
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkout'}
        default: {$ref: '#/components/responses/Error'}
  /spray-pages/{publicSlug}:
    get:
      operationId: getSprayPage
      summary: Get what the holder of a spray link may see
      security: []
      parameters:
        - {name: publicSlug, in: path, required: true, schema: {title: The link, type: string, maxLength: 100}}
      responses:
        '200':
          description: The event's title, branding and amounts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SprayPage'}
        default: {$ref: '#/components/responses/Error'}
  /sprays:
    post:
      operationId: startSpray
      summary: Start the checkout of a spray
      description: Returns 409 `gifting_closed` while spraying is paused or the event is neither published nor live.
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SprayInput'}
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkout'}
        default: {$ref: '#/components/responses/Error'}
  /ticket-orders:
    post:
      operationId: createTicketOrder
      summary: Reserve tickets for 35 minutes and start their checkout
      description: >-
        Without enough stock it returns 409 `sold_out`. A free order is complete at once, and its `checkoutUrl` shows the passes.
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketOrderInput'}
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checkout'}
        default: {$ref: '#/components/responses/Error'}
  /ticket-orders/{id}:
    get:
      operationId: getTicketOrder
      summary: Read an order and its passes by payment id
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketOrder'}
        default: {$ref: '#/components/responses/Error'}
  /webhooks/paystack:
    post:
      operationId: receivePaystackWebhook
      summary: Receive a signed event from Paystack
      security: []
      parameters:
        - {name: X-Paystack-Signature, in: header, x-go-type-skip-optional-pointer: true, schema: {type: string}}
        - {name: Paystack-Signature, in: header, x-go-type-skip-optional-pointer: true, schema: {type: string}}
      requestBody:
        description: The signature covers the raw bytes, so the body is read only after it is verified.
        content:
          '*/*': {}
      responses:
        '200': {description: Every effect of the event is committed.}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    AnnouncementId: {name: announcementId, in: path, required: true, schema: {type: string, format: uuid}}
    CheckpointId: {name: checkpointId, in: path, required: true, schema: {type: string, format: uuid}}
    Cursor: {name: cursor, in: query, allowEmptyValue: true, schema: {type: string, maxLength: 2000}}
    FundId: {name: fundId, in: path, required: true, schema: {type: string, format: uuid}}
    GateCodeToken: {name: token, in: path, required: true, schema: {title: The gate code, type: string, maxLength: 200}}
    GroupParameter: {name: groupName, in: query, allowEmptyValue: true, schema: {$ref: '#/components/schemas/GroupFilter'}}
    GuestFilterParameter: {name: filter, in: query, schema: {$ref: '#/components/schemas/GuestFilter'}}
    GuestId: {name: guestId, in: path, required: true, schema: {type: string, format: uuid}}
    Id: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A repeated key returns the first result. With another body it returns 409.
      schema: {type: string, format: uuid}
    InviteLinkId: {name: linkId, in: path, required: true, schema: {type: string, format: uuid}}
    InviteToken: {name: token, in: path, required: true, schema: {title: The link, type: string, maxLength: 200}}
    ItemId: {name: itemId, in: path, required: true, schema: {type: string, format: uuid}}
    Limit: {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 200}}
    MessageBatchId:
      name: batchId
      in: path
      required: true
      description: The `id` of an announcement or a notice batch, or the `batchId` of a send of invitations.
      schema: {type: string, format: uuid}
    OptionalIdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key returns what the first request created. With another body it returns 409.
      schema: {type: string, format: uuid}
    PledgeId: {name: pledgeId, in: path, required: true, schema: {type: string, format: uuid}}
    ProductId: {name: productId, in: path, required: true, schema: {type: string, format: uuid}}
    QuestionId: {name: questionId, in: path, required: true, schema: {type: string, format: uuid}}
    QueueId: {name: queueId, in: path, required: true, schema: {type: string, format: uuid}}
    ReportSubEvent:
      name: subEventId
      in: query
      description: The sub-event of the guest figures. Defaults to the one in progress, or else the nearest in time.
      schema: {title: The session, type: string, format: uuid}
    RoundId: {name: roundId, in: path, required: true, schema: {type: string, format: uuid}}
    Search: {name: search, in: query, allowEmptyValue: true, schema: {title: Search, type: string, maxLength: 100}}
    ShopOrderId: {name: orderId, in: path, required: true, schema: {type: string, format: uuid}}
    ShopOrderToken: {name: token, in: path, required: true, schema: {type: string, maxLength: 100}}
    StaffId: {name: staffId, in: path, required: true, schema: {type: string, format: uuid}}
    SubEventId: {name: subEventId, in: path, required: true, schema: {type: string, format: uuid}}
    SubEventParameter: {name: subEventId, in: query, schema: {$ref: '#/components/schemas/SubEventFilter'}}
    TableId: {name: tableId, in: path, required: true, schema: {type: string, format: uuid}}
    TableParameter: {name: tableLabel, in: query, allowEmptyValue: true, schema: {$ref: '#/components/schemas/TableFilter'}}
    TierId: {name: tierId, in: path, required: true, schema: {type: string, format: uuid}}
    VendorId: {name: vendorId, in: path, required: true, schema: {type: string, format: uuid}}
  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: {type: string, format: binary, description: At most 10 MB.}
  responses:
    Error:
      description: >-
        400 invalid input, 401 no session, 403 no right, 404 unknown or hidden, 409 refused by the current state, 413 too large, 429 rate limit, 502 or 503 provider or dependency failure.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    ProbeResult:
      description: The probe passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: {type: string}
    RoundResult:
      description: The round.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Round'}
    SavedInviteLink:
      description: The link.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/InviteLink'}
    SprayConfigResult:
      description: The settings.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SprayConfig'}
    TransferAccountResult:
      description: The account.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/TransferAccount'}
  schemas:
    AccessCardInput:
      type: object
      additionalProperties: false
      description: With neither `guestIds` nor `numberedCount`, every invited and accepted guest gets a card.
      properties:
        guestIds: {title: The selection, type: array, minItems: 1, maxItems: 5000, items: {type: string, format: uuid}}
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
        numberedCount: {title: The number of cards, type: integer, minimum: 1, maximum: 5000}
        partySize: {title: The party size, type: integer, minimum: 1, maximum: 100, description: The people that a numbered card admits.}
    AccessCardLink:
      type: object
      required: [id, url, cardCount]
      properties:
        id: {type: string, format: uuid}
        url: {type: string}
        cardCount: {type: integer}
    Activity:
      type: object
      required: [id, kind, name, detail, amountKobo, occurredAt]
      properties:
        id: {type: string, format: uuid}
        kind: {type: string, enum: [spray, contribution, registry, ticket, shop, check_in, vendor_arrival]}
        name: {type: string, description: Empty for an anonymous gift.}
        detail: {type: string, description: "A gift's message, a check-in's checker or a vendor's assignment."}
        amountKobo: {type: integer, format: int64}
        occurredAt: {type: string, format: date-time}
    Analytics:
      type: object
      description: '`collectedKobo` and `revenue` are gross and include payments that were later refunded, as in the wallet.'
      required: [guests, acceptances, checkIns, collectedKobo, hasRefunds, revenue, giftStyle, recorded, pledges, tiers, funds, vendors]
      properties:
        guests: {$ref: '#/components/schemas/GuestCounts'}
        subEventId: {type: string, format: uuid, description: The sub-event of the guest figures and series.}
        checkpoints: {$ref: '#/components/schemas/CheckpointCounts'}
        acceptances: {$ref: '#/components/schemas/TimeSeries'}
        checkIns: {$ref: '#/components/schemas/TimeSeries'}
        collectedKobo: {type: integer, format: int64}
        hasRefunds: {type: boolean}
        revenue: {type: array, items: {$ref: '#/components/schemas/SourceRevenue'}}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        recorded: {$ref: '#/components/schemas/RecordedTotals'}
        pledges: {$ref: '#/components/schemas/PledgeTotals'}
        shop: {$ref: '#/components/schemas/ShopReport'}
        tiers: {type: array, items: {$ref: '#/components/schemas/TierReport'}}
        funds: {type: array, items: {$ref: '#/components/schemas/FundReport'}}
        vendors: {type: array, items: {$ref: '#/components/schemas/Vendor'}}
    Announcement:
      type: object
      description: Each count is of guests, and is 0 until the announcement goes out. One that was sent before outcomes were kept has no `channel`.
      required: [id, message, audience, status, sendAt, reachedCount, queuedCount, sentCount, failedCount, unreachableCount, staleCount, createdAt]
      properties:
        id: {type: string, format: uuid}
        message: {type: string}
        audience: {$ref: '#/components/schemas/AnnouncementAudience'}
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
        channel: {$ref: '#/components/schemas/AnnouncementChannel'}
        reminderKind: {$ref: '#/components/schemas/ReminderKind'}
        status: {$ref: '#/components/schemas/AnnouncementStatus'}
        sendAt: {type: string, format: date-time, description: When it goes or went out.}
        reachedCount: {type: integer, description: 'Guests for whom a message was queued, whatever its outcome.'}
        queuedCount: {type: integer}
        sentCount: {type: integer}
        failedCount: {type: integer}
        unreachableCount: {type: integer}
        staleCount: {type: integer}
        createdAt: {type: string, format: date-time}
    AnnouncementAudience:
      title: The audience
      type: string
      description: >-
        A value of `GuestFilter`. No audience includes guests who were never invited, requests that were not approved, or refunded tickets.
      enum: [all, accepted, invited, checked_in, no_show]
    AnnouncementChanges:
      type: object
      additionalProperties: false
      properties:
        message: {$ref: '#/components/schemas/AnnouncementText'}
        audience: {$ref: '#/components/schemas/AnnouncementAudience'}
        segment: {$ref: '#/components/schemas/AnnouncementSegment'}
        channel: {$ref: '#/components/schemas/AnnouncementChannel'}
        sendAt: {title: The send time, type: string, format: date-time}
        sendNow: {type: boolean}
    AnnouncementChannel:
      title: The channel
      type: string
      description: With `sms`, a guest who cannot receive an SMS gets an email. `whatsapp` starts a WhatsApp queue with the announcement's id.
      enum: [sms, whatsapp, email]
    AnnouncementInput:
      type: object
      additionalProperties: false
      required: [message, audience, channel]
      properties:
        message: {$ref: '#/components/schemas/AnnouncementText'}
        audience: {$ref: '#/components/schemas/AnnouncementAudience'}
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
        channel: {$ref: '#/components/schemas/AnnouncementChannel'}
        sendAt: {title: The send time, type: string, format: date-time, description: 'A future time, at which the audience is resolved. Not for `whatsapp`.'}
    AnnouncementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Announcement'}}
        nextCursor: {type: string, nullable: true}
    AnnouncementPreview:
      type: object
      required: [countByAudience, reachedCount, unreachableCount, uninvitedCount, withoutPhoneCount, emailCount, smsCount, dailySmsLimit, remainingSmsCount]
      properties:
        countByAudience: {type: object, additionalProperties: {type: integer}, description: The guests of each audience in the group and table.}
        reachedCount: {type: integer}
        unreachableCount: {type: integer}
        uninvitedCount: {type: integer, description: Guests who are left out because they were never invited.}
        withoutPhoneCount: {type: integer}
        emailCount: {type: integer}
        smsCount: {type: integer, description: Guests who share a phone and get the same text count once.}
        dailySmsLimit: {type: integer}
        remainingSmsCount: {type: integer, description: What is left of today's limits.}
    AnnouncementSegment:
      type: object
      additionalProperties: false
      description: Replaces the group, the table and the sub-event.
      properties:
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
    AnnouncementStatus:
      type: string
      description: '`stopped` was scheduled for an event that was then cancelled or taken down.'
      enum: [scheduled, sent, stopped]
    AnnouncementText:
      title: The message
      type: string
      maxLength: 400
      description: '`{name}` becomes the guest''s name and `{link}` their personal link.'
    AnswerChanges:
      type: object
      additionalProperties: false
      required: [answers]
      properties:
        answers: {$ref: '#/components/schemas/Answers'}
    AnswerTotals:
      type: object
      required: [confirmedCount, questions]
      properties:
        confirmedCount: {type: integer}
        questions:
          type: array
          description: The asked questions, and the removed ones that have answers.
          items: {$ref: '#/components/schemas/QuestionTotals'}
    Answers:
      title: The answers
      type: object
      description: >-
        Each answer's text by its question's id. In a request, an empty text clears an answer and a missing id keeps it. Required questions are enforced only in a guest's request that has this field.
      x-go-type-skip-optional-pointer: true
      additionalProperties: {title: An answer, type: string, maxLength: 200}
    AppliedDiscount:
      type: object
      required: [code, token]
      properties:
        code: {type: string}
        token: {type: string, description: 'Send it as `discountCode`, because the limit on wrong codes never refuses a token.'}
        percentOff: {type: integer}
        amountOffKobo: {type: integer, format: int64}
        remainingUseCount: {type: integer, description: Only when it is below the size of a full order.}
    AskedQuestions:
      type: array
      description: The questions that a guest is asked. Absent when there are none.
      x-go-type-skip-optional-pointer: true
      items: {$ref: '#/components/schemas/Question'}
    Attendance:
      type: object
      description: The caller's entry on an event's guest list.
      required: [token, state]
      properties:
        token: {type: string}
        state: {$ref: '#/components/schemas/InvitationState'}
    AttendanceRequestInput:
      type: object
      additionalProperties: false
      properties:
        answers: {$ref: '#/components/schemas/Answers'}
    AudienceGuest:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        phone: {type: string}
        email: {type: string}
        cause: {type: string, description: Why they are unreachable.}
    AudienceGuestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AudienceGuest'}}
        nextCursor: {type: string, nullable: true}
    AudienceReach: {type: string, enum: [reached, unreachable, uninvited]}
    BalancePaymentInput:
      type: object
      additionalProperties: false
      properties:
        partAmountKobo: {$ref: '#/components/schemas/PartAmountKobo'}
        expectedAmountKobo: {type: integer, format: int64, description: The balance that the payer was shown. At another the response is 409 `balance_changed`.}
    Bank:
      type: object
      required: [id, code, name]
      properties:
        id: {type: integer, format: int64, description: Paystack's id. Several banks can share a code.}
        code: {type: string}
        name: {type: string}
    BankAccount:
      type: object
      required: [bankCode, bankName, accountNumber, accountName]
      properties:
        bankCode: {type: string}
        bankName: {type: string}
        accountNumber: {type: string}
        accountName: {type: string}
    BankAccountInput:
      type: object
      additionalProperties: false
      required: [bankCode, accountNumber]
      properties:
        bankCode: {title: The bank code, type: string, maxLength: 20}
        accountNumber: {title: The account number, type: string, maxLength: 10}
    BankPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Bank'}}
        nextCursor: {type: string, nullable: true}
    Basket: {title: The basket, type: array, minItems: 1, maxItems: 20, items: {$ref: '#/components/schemas/BasketLine'}}
    BasketLine:
      type: object
      additionalProperties: false
      required: [variantId, quantity]
      properties:
        variantId: {title: The item, type: string, format: uuid}
        quantity: {title: The quantity, type: integer, minimum: 1, maximum: 1000, description: A buyer can order at most 20.}
    BlockedHost:
      type: object
      required: [id, displayName]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
    BlockedHostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/BlockedHost'}}
        nextCursor: {type: string, nullable: true}
    BoardFund:
      type: object
      description: The fund that the big screen shows in place of the total. Its amounts are those that guests get in Fund.
      required: [title, percentage]
      properties:
        title: {type: string}
        raisedKobo: {type: integer, format: int64}
        directKobo: {type: integer, format: int64}
        pledgedKobo: {type: integer, format: int64}
        receivedKobo: {type: integer, format: int64}
        goalKobo: {type: integer, format: int64}
        percentage: {type: integer, description: It exceeds 100 once the goal is passed.}
    BoardGift:
      type: object
      required: [id, kind, method, displayName, message, receivedAt]
      properties:
        id: {type: string, format: uuid}
        kind: {type: string, enum: [spray, contribution, registry], x-go-type: GiftKind}
        method: {$ref: '#/components/schemas/GiftMethod'}
        displayName: {type: string}
        amountKobo: {type: integer, format: int64}
        message: {type: string}
        receivedAt: {type: string, format: date-time}
        anonymous: {type: boolean, x-go-type-skip-optional-pointer: true}
        hidden: {type: boolean, x-go-type-skip-optional-pointer: true, description: The host has hidden the name and message.}
    BoardNotes:
      type: object
      description: Notes that a guest has thrown. They are decorative and change no total.
      required: [count]
      properties:
        count: {type: integer}
        noteKobo: {type: integer, format: int64}
    BoardRound:
      type: object
      description: The active round.
      required: [id, title, giftCount]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        giftCount: {type: integer}
        totalKobo: {type: integer, format: int64}
    BoardSettings:
      type: object
      required: [title, themeColor, coverPattern, giftStyle, publicSlug, giftUrl, isGiftingOpen, isSprayingOpen, hideAmounts, hideLeaderboard]
      properties:
        title: {type: string}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        publicSlug: {type: string}
        giftUrl: {type: string, description: "The QR code's target: the page of the board's fund, or else the spray page."}
        isGiftingOpen: {type: boolean, description: Whether the page at `giftUrl` accepts gifts.}
        restriction: {$ref: '#/components/schemas/Restriction'}
        transferAccount: {$ref: '#/components/schemas/TransferDetails'}
        isSprayingOpen: {type: boolean}
        hideAmounts: {type: boolean}
        hideLeaderboard: {type: boolean}
    BoardSnapshot:
      type: object
      description: The whole board. Every amount is omitted while the host hides amounts.
      required: [giftCount, sprayCount, gifts, settings]
      properties:
        totalKobo: {type: integer, format: int64}
        giftCount: {type: integer}
        sprayCount: {type: integer, description: How many of the gifts are sprays.}
        gifts: {type: array, description: 'The latest 100, newest first.', items: {$ref: '#/components/schemas/BoardGift'}}
        leaderboard:
          type: array
          description: The top 10. Omitted while the host hides it.
          items: {$ref: '#/components/schemas/LeaderboardEntry'}
        fund: {$ref: '#/components/schemas/BoardFund'}
        round: {$ref: '#/components/schemas/BoardRound'}
        settings: {$ref: '#/components/schemas/BoardSettings'}
    BoardUpdate:
      type: object
      description: New gifts, with absolute totals.
      required: [giftCount, sprayCount, gifts]
      properties:
        totalKobo: {type: integer, format: int64}
        giftCount: {type: integer}
        sprayCount: {type: integer, description: How many of the gifts are sprays.}
        gifts: {type: array, description: Newest first., items: {$ref: '#/components/schemas/BoardGift'}}
        leaderboard:
          type: array
          description: Omitted when it is unchanged.
          items: {$ref: '#/components/schemas/LeaderboardEntry'}
        fund: {$ref: '#/components/schemas/BoardFund'}
        round: {$ref: '#/components/schemas/BoardRound'}
    BulkGuestResult:
      type: object
      required: [changedCount]
      properties:
        changedCount: {type: integer}
    BuyerOrder:
      type: object
      description: Has no venue, because a buyer need not be a guest.
      required: [order, payments, refunds, collectionPoints, allowsPartPayment, eventTitle, themeColor, coverPattern]
      properties:
        order: {$ref: '#/components/schemas/ShopOrder'}
        payments: {type: array, description: Without voided money and the names of staff., items: {$ref: '#/components/schemas/OrderPayment'}}
        refunds: {type: array, items: {$ref: '#/components/schemas/PaymentRefund'}}
        collectionPoints: {type: array, items: {$ref: '#/components/schemas/CollectionPoint'}}
        allowsPartPayment: {type: boolean}
        restriction: {$ref: '#/components/schemas/Restriction'}
        eventTitle: {type: string}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
    CancellationPreview:
      type: object
      required:
        - reachableGuestCount
        - unreachableGuestCount
        - ticketCount
        - ticketRefundKobo
        - shopOrderCount
        - shopRefundKobo
        - handBackKobo
        - walletDebitKobo
        - unfundedDebitKobo
        - shortfallKobo
        - giftKobo
      properties:
        reachableGuestCount: {type: integer, description: Guests who might come and have a phone number or an email address.}
        unreachableGuestCount: {type: integer}
        ticketCount: {type: integer}
        ticketRefundKobo: {type: integer, format: int64, description: What the buyers get back.}
        shopOrderCount: {type: integer, description: The shop's uncollected orders.}
        shopRefundKobo: {type: integer, format: int64, description: What their buyers get back through Paystack.}
        handBackKobo: {type: integer, format: int64, description: 'Their recorded money, which the host returns in person.'}
        walletDebitKobo: {type: integer, format: int64, description: What the refunds take from the wallet.}
        unfundedDebitKobo: {type: integer, format: int64, description: What earlier refunds that await funds will also take.}
        shortfallKobo: {type: integer, format: int64, description: The part of both debits that the wallet lacks.}
        giftKobo: {type: integer, format: int64, description: 'The gross of the gifts, which stay with the host.'}
    Checkout:
      type: object
      required: [paymentId, checkoutUrl]
      properties:
        paymentId: {type: string, format: uuid}
        checkoutUrl: {type: string}
    Checkpoint:
      type: object
      required: [id, name, kind, subEventId, isForEveryone, groupNames, tierIds]
      properties:
        id: {type: string, format: uuid, description: An entry has its sub-event's id.}
        name: {type: string}
        kind: {$ref: '#/components/schemas/CheckpointKind'}
        subEventId: {type: string, format: uuid}
        isForEveryone: {type: boolean, description: Everyone who is invited to the sub-event.}
        groupNames: {type: array, items: {type: string}}
        tierIds: {type: array, items: {type: string, format: uuid}}
    CheckpointCount:
      type: object
      description: A `per_party` checkpoint counts passes, and the others people.
      required: [id, name, kind, admittedCount, expectedCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        kind: {$ref: '#/components/schemas/CheckpointKind'}
        admittedCount: {type: integer}
        expectedCount: {type: integer, description: 'The confirmed guests whom it is for, and at least `admittedCount`.'}
    CheckpointCounts:
      type: array
      description: The checkpoints of one sub-event besides its entry. Absent when it has none.
      x-go-type-skip-optional-pointer: true
      items: {$ref: '#/components/schemas/CheckpointCount'}
    CheckpointInput:
      type: object
      description: >-
        Creating a checkpoint requires `name`. By default it is `per_person`, for everyone, at the original sub-event. `kind` cannot be `entry`.
      additionalProperties: false
      properties:
        name: {title: The name, type: string, maxLength: 60}
        kind: {$ref: '#/components/schemas/CheckpointKind'}
        subEventId: {title: The session, type: string, format: uuid}
        isForEveryone: {type: boolean, description: Defaults to false with a group or a tier.}
        groupNames: {title: Groups, type: array, maxItems: 200, items: {title: A group, type: string, maxLength: 60}}
        tierIds: {title: Ticket tiers, type: array, maxItems: 100, items: {type: string, format: uuid}}
    CheckpointKind:
      title: The rule
      type: string
      description: An `entry` admits each person once, as `per_person` does, and checks the guest in.
      enum: [entry, per_person, per_party, re_entry]
    CheckpointPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Checkpoint'}}
        orderCheckpoint: {$ref: '#/components/schemas/OrderCheckpoint'}
        nextCursor: {type: string, nullable: true, description: Always null.}
    ChoiceTotal:
      type: object
      required: [answer, guestCount, peopleCount]
      properties:
        answer: {type: string}
        guestCount: {type: integer}
        peopleCount: {type: integer, description: Those guests with their companions.}
    ClosingAccountLink:
      type: object
      required: [url]
      properties:
        url: {type: string}
    CodeVerification:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
        code: {title: The code, type: string, pattern: '^[0-9]{6}$'}
    CollectionAddress: {title: The collection address, type: string, maxLength: 200}
    CollectionConflict:
      type: object
      required: [id, number, buyerName, kind, scans]
      properties:
        id: {type: string, format: uuid, description: The order's id.}
        number: {type: integer}
        buyerName: {type: string}
        kind: {$ref: '#/components/schemas/CollectionConflictKind'}
        scans: {type: array, items: {$ref: '#/components/schemas/GuestScan'}}
    CollectionConflictDismissal:
      type: object
      additionalProperties: false
      required: [scanIds]
      properties:
        scanIds: {title: The scans, type: array, minItems: 1, maxItems: 1000, items: {type: string, format: uuid}}
    CollectionConflictKind: {type: string, enum: [collected_after_refund, collected_twice, collected_owing]}
    CollectionConflictPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CollectionConflict'}}
        nextCursor: {type: string, nullable: true}
    CollectionPoint:
      type: object
      required: [address, times, productNames]
      properties:
        address: {type: string}
        times: {type: string}
        productNames: {type: array, items: {type: string}}
    CollectionTimes: {title: The collection times, type: string, maxLength: 200}
    CommandCenter:
      type: object
      description: '`attendanceCount` and `expectedAttendanceCount` count people. The other guest counts count passes.'
      required: [status, health, healthIssues, confirmedCount, checkedInCount, attendanceCount, expectedAttendanceCount, noShowCount, vendorCount, vendorArrivedCount, expectedVendors, collectedKobo, sprayedKobo, sprayCount, giftStyle, activity]
      properties:
        status: {$ref: '#/components/schemas/EventStatus'}
        health: {$ref: '#/components/schemas/Health'}
        healthIssues: {type: array, items: {$ref: '#/components/schemas/HealthIssue'}}
        subEventId: {type: string, format: uuid, description: The sub-event of the guest counts and the check-in activity.}
        hasSubEventStarted: {type: boolean, description: Nobody is a no-show until then.}
        checkpoints: {$ref: '#/components/schemas/CheckpointCounts'}
        confirmedCount: {type: integer}
        checkedInCount: {type: integer}
        attendanceCount: {type: integer}
        expectedAttendanceCount: {type: integer}
        noShowCount: {type: integer}
        vendorCount: {type: integer}
        vendorArrivedCount: {type: integer}
        expectedVendors: {type: array, items: {$ref: '#/components/schemas/Vendor'}}
        collectedKobo: {type: integer, format: int64}
        sprayedKobo: {type: integer, format: int64}
        sprayCount: {type: integer}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        activity: {type: array, items: {$ref: '#/components/schemas/Activity'}}
    CompanyName: {title: The company name, type: string, maxLength: 100, description: Printed on the payer's receipt.}
    ComplimentaryTickets:
      type: object
      required: [id, tickets, isHolderUnreachable]
      properties:
        id: {type: string, format: uuid, description: The id of the order.}
        tickets: {type: array, items: {$ref: '#/components/schemas/Ticket'}}
        isHolderUnreachable: {type: boolean, description: 'No SMS or email brings the passes, so the host shares each `inviteUrl`.'}
    ComplimentaryTicketsInput:
      type: object
      additionalProperties: false
      required: [tierId, name, quantity]
      properties:
        tierId: {title: The ticket, type: string, format: uuid}
        name: {title: The name, type: string, maxLength: 100}
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
        quantity: {title: The number of tickets, type: integer, minimum: 1, maximum: 10}
    Contact:
      type: object
      description: Exactly one of `phone` and `email`.
      additionalProperties: false
      properties:
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
    ContributionInput:
      type: object
      additionalProperties: false
      required: [publicSlug, fundId, amountKobo]
      properties:
        publicSlug: {type: string, maxLength: 40}
        fundId: {type: string, format: uuid}
        amountKobo: {title: The amount, type: integer, format: int64}
        displayName: {$ref: '#/components/schemas/GiverName'}
        anonymous: {type: boolean}
        message: {$ref: '#/components/schemas/GiverMessage'}
        payerEmail: {title: Email, type: string, maxLength: 254}
        inviteToken: {$ref: '#/components/schemas/GiverInviteToken'}
    CoverPattern:
      type: string
      description: The default is `lace` for religious events and fundraisers, `pinstripe` for conferences and corporate events, and otherwise `adire-rings`.
      enum: [adire-rings, aso-oke-stripe, adire-grid, gele-fan, akwete-weave, arewa-knot, lace, pinstripe]
    Dashboard:
      type: object
      required: [health, guests, ticketsSold, ticketCapacity, sprayedKobo, sprayCount, giftStyle, giftedKobo, fundCount, registryItemCount, vendorCount, vendorArrivedCount, staffCount, checkerCount, availableKobo, hasBankAccount, awaitedReplyCount, seating, scheduledMessageCount, sentMessageCount, giftCount, recordedGiftCount, recordedKobo, vendorOwedCount, vendorOwedKobo, pendingKobo, owedRefundKobo, questionCount]
      properties:
        health: {$ref: '#/components/schemas/Health'}
        guests: {$ref: '#/components/schemas/GuestCounts'}
        currentSubEvent: {$ref: '#/components/schemas/SubEventAttendance'}
        checkpoints: {$ref: '#/components/schemas/CheckpointCounts'}
        ticketsSold: {type: integer}
        ticketCapacity: {type: integer}
        sprayedKobo: {type: integer, format: int64}
        sprayCount: {type: integer}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        giftedKobo: {type: integer, format: int64, description: Contributions and registry gifts.}
        fundCount: {type: integer}
        registryItemCount: {type: integer}
        vendorCount: {type: integer}
        vendorArrivedCount: {type: integer}
        staffCount: {type: integer}
        checkerCount: {type: integer}
        availableKobo: {type: integer, format: int64}
        hasBankAccount: {type: boolean}
        awaitedReplyCount: {type: integer, description: Guests who were sent an invitation and have not replied.}
        oldestRequestAt: {type: string, format: date-time, description: Absent when no request awaits approval.}
        seating: {$ref: '#/components/schemas/SeatingSummary'}
        scheduledMessageCount: {type: integer}
        nextMessageAt: {type: string, format: date-time, description: Absent when no message is scheduled.}
        sentMessageCount: {type: integer}
        giftCount: {type: integer, description: The gifts that `giftedKobo` sums.}
        recordedGiftCount: {type: integer, description: The recorded gifts that are not voided. No other figure includes them.}
        recordedKobo: {type: integer, format: int64}
        vendorOwedCount: {type: integer}
        vendorOwedKobo: {type: integer, format: int64}
        pendingKobo: {type: integer, format: int64}
        owedRefundKobo: {type: integer, format: int64, description: Refunds that have failed or await funds.}
        questionCount: {type: integer, description: The questions that guests are asked.}
        shop: {$ref: '#/components/schemas/ShopSummary'}
        wrapUp: {$ref: '#/components/schemas/WrapUp'}
    DeviceReport:
      type: object
      description: The state of the device once this batch is acknowledged. Absent means closed, with an empty queue.
      additionalProperties: false
      required: [isScannerOpen, queuedCount]
      properties:
        isScannerOpen: {type: boolean}
        checkpointId: {type: string, format: uuid, description: The checkpoint that the scanner has selected.}
        queuedCount: {title: The queue size, type: integer, minimum: 0, maximum: 1000000}
        oldestQueuedAt: {type: string, format: date-time}
    DiscountAmountOffKobo: {title: The amount, type: integer, format: int64, minimum: 100, maximum: 1000000000, description: Taken off each ticket.}
    DiscountCode:
      type: object
      required: [id, eventId, code, tierIds, status, useCount, reservedCount, revenueKobo, token, url]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        code: {type: string}
        percentOff: {type: integer}
        amountOffKobo: {type: integer, format: int64}
        maxUses: {type: integer}
        tierIds: {$ref: '#/components/schemas/DiscountTierIds'}
        expiresAt: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/DiscountCodeStatus'}
        useCount: {type: integer, description: 'The tickets sold with the code, refunded ones included.'}
        reservedCount: {type: integer, description: The uses in open checkouts.}
        revenueKobo: {type: integer, format: int64, description: 'What buyers paid with the code, less refunds and disputes.'}
        token: {type: string}
        url: {type: string, description: Opens the event's tickets with the code applied.}
    DiscountCodeChanges:
      type: object
      description: '`percentOff` and `amountOffKobo` replace each other. New terms apply to later orders only.'
      additionalProperties: false
      properties:
        code: {$ref: '#/components/schemas/DiscountCodeText'}
        percentOff: {$ref: '#/components/schemas/DiscountPercentOff'}
        amountOffKobo: {$ref: '#/components/schemas/DiscountAmountOffKobo'}
        maxUses: {$ref: '#/components/schemas/DiscountMaxUses'}
        tierIds: {$ref: '#/components/schemas/DiscountTierIds'}
        expiresAt: {title: The expiry, type: string, format: date-time}
        clearDiscount: {type: boolean, description: The code then only unlocks its hidden tiers.}
        clearMaxUses: {type: boolean}
        clearExpiry: {type: boolean}
        isArchived: {type: boolean}
    DiscountCodeInput:
      type: object
      description: Has `percentOff` or `amountOffKobo`. A code that names a hidden tier may have neither.
      additionalProperties: false
      required: [code]
      properties:
        code: {$ref: '#/components/schemas/DiscountCodeText'}
        percentOff: {$ref: '#/components/schemas/DiscountPercentOff'}
        amountOffKobo: {$ref: '#/components/schemas/DiscountAmountOffKobo'}
        maxUses: {$ref: '#/components/schemas/DiscountMaxUses'}
        tierIds: {$ref: '#/components/schemas/DiscountTierIds'}
        expiresAt: {title: The expiry, type: string, format: date-time}
    DiscountCodePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DiscountCode'}}
        nextCursor: {type: string, nullable: true}
    DiscountCodeStatus: {type: string, enum: [active, used_up, expired, archived]}
    DiscountCodeText:
      title: The code
      type: string
      maxLength: 100
      description: 3 to 32 letters, digits, hyphens or underscores. Case, marks and spaces do not matter.
    DiscountLink:
      type: object
      required: [eventId, needsInvitation]
      properties:
        eventId: {type: string, format: uuid}
        needsInvitation: {type: boolean, description: 'The event is private, and the caller has no role in it.'}
        code: {type: string, description: Absent when the code no longer works.}
    DiscountMaxUses: {title: The number of tickets, type: integer, minimum: 1, maximum: 50000, description: Each ticket is one use. Absent for no limit.}
    DiscountPercentOff: {title: The percentage, type: integer, minimum: 1, maximum: 100}
    DiscountTierIds:
      title: Ticket tiers
      description: Empty for every tier that is not hidden. A hidden tier is sold only with a code that names it.
      type: array
      maxItems: 50
      items: {type: string, format: uuid}
    DiscoveredEvent:
      x-go-type: EventWithAttendance
      allOf:
        - $ref: '#/components/schemas/Event'
        - type: object
          properties:
            attendance: {$ref: '#/components/schemas/Attendance'}
            questions: {$ref: '#/components/schemas/AskedQuestions'}
    DiscoveredEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DiscoveredEvent'}}
        nextCursor: {type: string, nullable: true}
    EnteredDiscountCode: {title: The code, type: string, maxLength: 100, description: 'The text of a code, or the token of its link.'}
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string}
        fields: {type: object, additionalProperties: {type: string}}
    Event:
      type: object
      required: [id, hostId, title, type, startAt, endAt, venue, description, invitationMessage, schedule, coverPattern, themeColor, visibility, requireApproval, requireTicket, status, currency, createdAt, role, permissions, allowedActions, restriction]
      properties:
        id: {type: string, format: uuid}
        hostId: {type: string, format: uuid}
        title: {type: string}
        type: {$ref: '#/components/schemas/EventType'}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        venue: {type: string, description: Empty while the venue is not announced.}
        description: {type: string}
        invitationMessage: {type: string}
        schedule: {type: array, items: {$ref: '#/components/schemas/ScheduleItem'}}
        subEvents:
          type: array
          description: Absent unless the event has several. A guest or a visitor gets only theirs, which `startAt`, `endAt`, `venue` and `schedule` then describe.
          items: {$ref: '#/components/schemas/SubEventSummary'}
        hostedBy: {type: string, description: Absent while the invitation shows the host's own name.}
        replyBy: {type: string, description: 'The last day in Lagos on which a guest can accept, such as `2027-01-30`.'}
        isPastReplyBy: {type: boolean, description: 'Present with `replyBy`, unless the event''s status permits no replies.'}
        livestreamUrl:
          type: string
          description: Only in the invitation of an accepted guest, and in a single event for a caller who can edit it.
        coverImageId: {type: string, format: uuid}
        coverUrl: {type: string}
        coverWidth: {type: integer, description: In pixels.}
        coverHeight: {type: integer, description: In pixels.}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        visibility: {$ref: '#/components/schemas/Visibility'}
        requireApproval: {type: boolean}
        requireTicket: {type: boolean}
        status: {$ref: '#/components/schemas/EventStatus'}
        currency: {type: string}
        createdAt: {type: string, format: date-time}
        role: {$ref: '#/components/schemas/Role'}
        permissions: {type: array, items: {$ref: '#/components/schemas/Permission'}}
        responsibility: {type: string, description: 'What the caller does as staff. Only `GET /events/{id}` returns it.'}
        allowedActions: {type: array, items: {$ref: '#/components/schemas/EventAction'}}
        restriction: {$ref: '#/components/schemas/Restriction'}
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
    EventChange:
      type: object
      required: [topics]
      properties:
        topics: {type: array, items: {$ref: '#/components/schemas/Topic'}}
    EventInput:
      type: object
      description: Creating an event requires `title`, `type`, `startAt` and `endAt`.
      additionalProperties: false
      properties:
        title: {title: The title, type: string, maxLength: 100}
        type: {$ref: '#/components/schemas/EventType'}
        startAt: {title: The start time, type: string, format: date-time}
        endAt: {title: The end time, type: string, format: date-time}
        venue: {title: The venue, type: string, maxLength: 200}
        description: {title: The description, type: string, maxLength: 2000}
        invitationMessage: {title: The invitation message, type: string, maxLength: 500}
        schedule: {title: Schedule items, type: array, maxItems: 50, items: {$ref: '#/components/schemas/ScheduleItem'}}
        hostedBy: {title: Hosted by, type: string, maxLength: 80, description: An empty string shows the host's own name.}
        replyBy: {title: The reply-by date, type: string, maxLength: 10, description: 'A day in Lagos, such as `2027-01-30`. An empty string removes it.'}
        livestreamUrl: {title: The livestream link, type: string, maxLength: 500, description: An http or https link. An empty string removes it.}
        coverImageId: {type: string, maxLength: 36, description: An id from `/images`. An empty string removes the photo.}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        visibility: {$ref: '#/components/schemas/Visibility'}
        requireApproval: {type: boolean}
        requireTicket: {type: boolean, description: Whether attending from Discover needs a ticket when the event has tiers.}
    EventLinks:
      type: object
      description: What a guest can open from the event's page now.
      required: [hasTickets, hasSpray, giftStyle, hasGifts, hasBoard, publicSlug]
      properties:
        hasTickets: {type: boolean}
        hasShop: {type: boolean, x-go-type-skip-optional-pointer: true}
        hasSpray: {type: boolean}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        hasGifts: {type: boolean, description: Funds or registry items.}
        leadFund: {$ref: '#/components/schemas/Fund'}
        hasBoard: {type: boolean}
        publicSlug: {type: string}
    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Event'}}
        nextCursor: {type: string, nullable: true}
    EventReportInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/ReportReason'}
        details: {title: The details, type: string, maxLength: 1000}
        blockHost: {type: boolean}
        inviteToken: {type: string, maxLength: 100, description: For a private event that the caller knows only by its link.}
    EventStatus: {type: string, enum: [draft, published, live, ended, cancelled]}
    EventType:
      type: string
      enum: [wedding, traditional, birthday, religious, conference, corporate, community, fundraiser, other]
    ExpectedAmount:
      title: The total
      type: integer
      format: int64
      description: The total in kobo that the payer was shown. At another total the response is 409 `price_changed`.
    Fund:
      type: object
      description: >-
        Guests get `directKobo`, `pledgedKobo` and `receivedKobo` only with `showsDirectAndPledged`, and no amount at all while the host hides amounts.
      required: [id, eventId, title, description, percentage, isFeatured, isArchived]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        title: {type: string}
        description: {type: string}
        goalKobo: {type: integer, format: int64}
        raisedKobo: {type: integer, format: int64, description: Paid through Ariya.}
        directKobo: {type: integer, format: int64, description: 'Recorded cash, transfers and cheques.'}
        pledgedKobo: {type: integer, format: int64, description: The balances of its pledges.}
        receivedKobo: {type: integer, format: int64, description: The sum of `raisedKobo` and `directKobo`.}
        percentage: {type: integer, description: It counts direct gifts where they are shown and exceeds 100 once the goal is passed.}
        showsDirectAndPledged: {type: boolean, description: Guests and the big screen see direct gifts and pledges. The default is false.}
        isFeatured: {type: boolean, description: The big screen shows this fund. An event features at most one.}
        isArchived: {type: boolean}
    FundChanges:
      type: object
      additionalProperties: false
      properties:
        title: {$ref: '#/components/schemas/FundTitle'}
        description: {$ref: '#/components/schemas/FundDescription'}
        goalKobo: {$ref: '#/components/schemas/FundGoalKobo'}
        isFeatured: {type: boolean}
        showsDirectAndPledged: {type: boolean}
        isArchived: {type: boolean}
    FundDescription: {title: The description, type: string, maxLength: 300}
    FundGoalKobo: {title: The goal, type: integer, format: int64, minimum: 10000, maximum: 100000000000}
    FundInput:
      type: object
      additionalProperties: false
      required: [title, goalKobo]
      properties:
        title: {$ref: '#/components/schemas/FundTitle'}
        description: {$ref: '#/components/schemas/FundDescription'}
        goalKobo: {$ref: '#/components/schemas/FundGoalKobo'}
        isFeatured: {type: boolean}
        showsDirectAndPledged: {type: boolean}
    FundOption:
      type: object
      required: [id, title, isFeatured, isArchived]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        isFeatured: {type: boolean}
        isArchived: {type: boolean}
    FundReport:
      type: object
      required: [id, title, raisedKobo, goalKobo]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        raisedKobo: {type: integer, format: int64}
        directKobo: {type: integer, format: int64}
        pledgedKobo: {type: integer, format: int64}
        goalKobo: {type: integer, format: int64}
    FundTitle: {title: The title, type: string, minLength: 1, maxLength: 60}
    GateCode:
      type: object
      required: [id, url, status, expiresInSeconds]
      properties:
        id: {type: string, format: uuid}
        url: {type: string}
        status: {$ref: '#/components/schemas/GateCodeStatus'}
        expiresInSeconds: {type: integer}
    GateCodeClaim:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: {title: Your name, type: string, maxLength: 80}
    GateCodeInput:
      type: object
      additionalProperties: false
      required: [gateName]
      properties:
        gateName: {title: The gate’s name, type: string, maxLength: 60}
        checkpointId: {title: The checkpoint, type: string, format: uuid, description: The usher's scanner starts on it.}
    GateCodePreview:
      type: object
      required: [status, eventId, eventTitle, themeColor, coverPattern, gateName, canAlreadyScan]
      properties:
        status: {$ref: '#/components/schemas/GateCodeStatus'}
        eventId: {type: string, format: uuid}
        eventTitle: {type: string}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
        gateName: {type: string}
        checkpointName: {type: string}
        canAlreadyScan: {type: boolean, description: Whether the caller's own account may scan at the event.}
    GateCodeStatus: {type: string, enum: [open, used, expired]}
    Gift:
      type: object
      required: [id, eventId, kind, method, status, amountKobo, feeKobo, netKobo, refundedKobo, quantity, anonymous, hidden, isNameHidden, isHiddenByGiver, reference, createdAt]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/GiftKind'}
        method: {$ref: '#/components/schemas/GiftMethod'}
        status: {$ref: '#/components/schemas/GiftStatus'}
        amountKobo: {type: integer, format: int64, description: 'Zero for an item, and the remainder of a partly refunded gift.'}
        feeKobo: {type: integer, format: int64}
        netKobo: {type: integer, format: int64, description: What the gift has left in the wallet.}
        refundedKobo: {type: integer, format: int64, description: The part of the payment that is refunded or disputed.}
        quantity: {type: integer, description: The units of an item or a registry gift. Otherwise 1.}
        anonymous: {type: boolean, description: 'An anonymous gift has no `displayName`, `guestId`, `pledgeId` or `thankedAt`.'}
        displayName: {type: string}
        message: {type: string}
        hidden: {type: boolean, description: The board shows neither the name nor the message.}
        isNameHidden: {type: boolean, description: Every paid gift under this name is hidden.}
        isHiddenByGiver: {type: boolean, description: 'The payer of a pledge hid the gift, so it cannot be restored.'}
        reference: {type: string, description: 'The reference on the payer''s receipt, or the id of a recorded gift.'}
        createdAt: {type: string, format: date-time, description: When the gift was confirmed or recorded.}
        fundId: {type: string, format: uuid}
        registryItemId: {type: string, format: uuid}
        purposeTitle: {type: string, description: The fund's title or the registry item's name.}
        roundId: {type: string, format: uuid}
        roundTitle: {type: string}
        guestId: {type: string, format: uuid}
        pledgeId: {type: string, format: uuid}
        thankedAt: {type: string, format: date-time}
        description: {type: string, description: What a recorded item is.}
        note: {type: string}
        recordedByName: {type: string, description: Absent once that account is deleted.}
        voidedAt: {type: string, format: date-time}
        voidedByName: {type: string, description: Absent once that account is deleted.}
        voidReason: {type: string}
    GiftChanges:
      type: object
      additionalProperties: false
      required: [hidden]
      properties:
        hidden: {type: boolean}
    GiftKind:
      title: The purpose
      type: string
      description: Only a recorded gift is `general`.
      enum: [spray, contribution, registry, general]
    GiftMethod:
      title: The method
      type: string
      description: >-
        A paid gift is `checkout`, which includes a transfer inside a checkout, or `bank_transfer`, to the event's own account. The others are recorded gifts.
      enum: [checkout, bank_transfer, cash, transfer, cheque, item]
    GiftOptions:
      type: object
      required: [giftStyle, funds, rounds]
      properties:
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        funds: {type: array, items: {$ref: '#/components/schemas/FundOption'}}
        rounds: {type: array, description: 'The rounds that have gifts, including removed ones.', items: {$ref: '#/components/schemas/RoundOption'}}
    GiftPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Gift'}}
        nextCursor: {type: string, nullable: true}
    GiftSource: {title: The source, type: string, enum: [paid, recorded]}
    GiftStatus:
      type: string
      description: A paid gift is `succeeded` or `refunded`, and a recorded one `recorded` or `voided`. A disputed gift is `refunded`.
      enum: [succeeded, refunded, recorded, voided]
    GiftStyle:
      title: The style
      type: string
      description: The wording and look of an event's gifts. The calm style says "gave" and has no notes.
      enum: [festive, calm]
    GiftTotals:
      type: object
      required: [paidCount, paidKobo, recordedCount, cashKobo, transferKobo, chequeKobo, itemCount, pledgeCount, pledgedKobo]
      properties:
        paidCount: {type: integer}
        paidKobo: {type: integer, format: int64, description: Before fees. It is the board's total.}
        recordedCount: {type: integer}
        cashKobo: {type: integer, format: int64}
        transferKobo: {type: integer, format: int64}
        chequeKobo: {type: integer, format: int64}
        itemCount: {type: integer, description: The sum of the recorded items' quantities.}
        pledgeCount: {type: integer}
        pledgedKobo: {type: integer, format: int64, description: What is still pledged. No other total includes it.}
    GiverInviteToken:
      title: The invitation link
      type: string
      maxLength: 200
      description: Ties a named gift to the guest of this personal link. An unknown token is ignored.
    GiverMessage:
      title: Your message
      type: string
      maxLength: 1400
      description: At most 140 code points after NFC.
    GiverName:
      title: Your name
      type: string
      maxLength: 400
      description: At most 40 code points after NFC. A blank name or "Anonymous" makes the gift anonymous.
    GiverSuggestion:
      type: object
      required: [id, name, groupName, tableLabel]
      properties:
        id: {type: string, format: uuid, description: The guest's id.}
        name: {type: string}
        groupName: {type: string}
        tableLabel: {type: string}
    GiverSuggestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/GiverSuggestion'}}
        nextCursor: {type: string, nullable: true}
    GroupFilter: {title: The group, type: string, maxLength: 60, description: Keeps one group. Empty keeps the guests without a group.}
    GroupRename:
      type: object
      additionalProperties: false
      required: [groupName, newName]
      properties:
        groupName: {title: The group, type: string, minLength: 1, maxLength: 60}
        newName: {title: The name, type: string, maxLength: 60}
    Guest:
      type: object
      required: [id, eventId, name, rsvp, partySize, maxPartySize, groupName, tableLabel, inviteUrl, inviteStatus, needsTicket, isRefunded, admittedCount]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        name: {type: string}
        phone: {type: string}
        email: {type: string}
        rsvp: {$ref: '#/components/schemas/Rsvp'}
        repliedAt: {type: string, format: date-time}
        partySize: {type: integer}
        maxPartySize: {type: integer}
        groupName: {type: string}
        tableLabel: {type: string}
        seatCount: {type: integer, description: The seats that the guest needs. Sent only to the host and co-hosts.}
        note: {type: string, description: Sent only to the host and co-hosts. Absent when empty.}
        inviteUrl: {type: string}
        inviteStatus: {$ref: '#/components/schemas/InviteStatus'}
        inviteChannel: {$ref: '#/components/schemas/InviteChannel'}
        inviteError: {type: string, description: 'Why the invitation failed or, with `not_sent`, why the guest was unreachable.'}
        inviteSentAt: {type: string, format: date-time}
        passCode: {type: string, description: Present while the guest is accepted.}
        cardNumber: {type: integer, description: Present on a numbered card.}
        needsTicket: {type: boolean, description: The guest asked to attend a ticketed event and accepts by buying a ticket.}
        ticketId: {type: string, format: uuid}
        ticketTierName: {type: string}
        isRefunded: {type: boolean}
        checkedInAt: {type: string, format: date-time}
        checkedInBy: {type: string, format: uuid}
        admittedCount: {type: integer}
        answers: {$ref: '#/components/schemas/Answers'}
        subEventReplies: {$ref: '#/components/schemas/SubEventReplies'}
    GuestAnswer:
      type: object
      required: [id, name, answer]
      properties:
        id: {type: string, format: uuid, description: The guest's id.}
        name: {type: string}
        answer: {type: string}
    GuestAnswerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/GuestAnswer'}}
        nextCursor: {type: string, nullable: true}
    GuestChanges:
      type: object
      additionalProperties: false
      description: An empty string clears a contact, group, table or note.
      properties:
        name: {title: The name, type: string, maxLength: 100}
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
        maxPartySize: {title: The party size, type: integer, minimum: 1, maximum: 100}
        partySize: {title: The party size, type: integer, minimum: 1, maximum: 100}
        groupName: {title: The group, type: string, maxLength: 60}
        tableLabel: {title: The table, type: string, maxLength: 40}
        note: {title: The note, type: string, maxLength: 500}
        subEventInvitations: {$ref: '#/components/schemas/SubEventInvitations'}
        rsvp: {$ref: '#/components/schemas/Rsvp'}
        answers: {$ref: '#/components/schemas/Answers'}
        subEventReplies: {$ref: '#/components/schemas/SubEventReplies'}
    GuestCounts:
      type: object
      description: '`expectedPeople` and `admittedPeople` count people. The others count guests, one pass each.'
      required: [all, invited, accepted, declined, pendingRequest, checkedIn, noShow, notSent, inviteFailed, expectedPeople, admittedPeople]
      properties:
        all: {type: integer}
        invited: {type: integer}
        accepted: {type: integer}
        declined: {type: integer}
        pendingRequest: {type: integer}
        checkedIn: {type: integer}
        noShow: {type: integer}
        notSent: {type: integer}
        inviteFailed: {type: integer}
        expectedPeople: {type: integer}
        admittedPeople: {type: integer}
    GuestDetailName: {type: string, enum: [name, phone, email, maxPartySize, groupName, tableLabel, note]}
    GuestFilter:
      title: The filter
      type: string
      description: >-
        `no_show` is accepted and not checked in, once the event is live. `not_sent` has neither a reply nor an invitation.
      enum: [all, invited, accepted, declined, pending_request, checked_in, no_show, not_sent, invite_failed]
    GuestGroup:
      type: object
      required: [name, guestCount, seatCount]
      properties:
        name: {type: string}
        guestCount: {type: integer}
        seatCount: {type: integer, description: The seats that its guests need.}
    GuestGroupList:
      type: object
      required: [groups]
      properties:
        groups: {type: array, items: {$ref: '#/components/schemas/GuestGroup'}}
    GuestIdList:
      type: object
      additionalProperties: false
      required: [guestIds]
      properties:
        guestIds: {title: The selection, type: array, maxItems: 20000, items: {type: string, format: uuid}}
    GuestImport:
      type: object
      required: [createdCount, updatedCount, rows, sheets, columns, notes, reviewToken]
      properties:
        createdCount: {type: integer}
        updatedCount: {type: integer}
        rows: {type: array, items: {$ref: '#/components/schemas/ImportRow'}}
        sheets: {type: array, items: {$ref: '#/components/schemas/ImportSheet'}, description: Empty unless the file is a workbook.}
        columns: {type: array, items: {$ref: '#/components/schemas/ImportColumn'}, description: Every column that has a value.}
        notes: {type: array, items: {type: string}, description: 'The sheets, columns and headings that were not read as guests.'}
        reviewToken: {type: string, description: A hash of `rows`.}
    GuestInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: {title: The name, type: string, maxLength: 100}
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
        maxPartySize: {title: The party size, type: integer, minimum: 1, maximum: 100}
        groupName: {title: The group, type: string, maxLength: 60}
        tableLabel: {title: The table, type: string, maxLength: 40}
        note: {title: The note, type: string, maxLength: 500}
        subEventInvitations: {$ref: '#/components/schemas/SubEventInvitations'}
        rsvp:
          title: The reply
          type: string
          enum: [invited, accepted]
          description: '`accepted` adds a walk-in whose party is `maxPartySize`.'
    GuestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Guest'}}
        nextCursor: {type: string, nullable: true}
    GuestScan:
      type: object
      required: [id, scannedAt, checkerName]
      properties:
        id: {type: string, format: uuid}
        checkpointId: {type: string, format: uuid, description: 'Absent for the original entry, which has the event’s id.'}
        scannedAt: {type: string, format: date-time}
        checkerName: {type: string}
        admittedCount: {type: integer, description: Absent means the whole party.}
        voidedAt: {type: string, format: date-time}
    Handover:
      type: object
      required: [balanceKobo]
      properties:
        balanceKobo: {type: integer, format: int64, description: Pending plus available.}
        bankAccount: {$ref: '#/components/schemas/BankAccount'}
        refusal: {type: string, description: 'Why the event cannot be handed over now, written for the host.'}
        offer: {$ref: '#/components/schemas/SentOffer'}
    HandoverInput:
      type: object
      description: Exactly one of `phone` and `email`.
      additionalProperties: false
      properties:
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
        name: {title: The name, type: string, maxLength: 80, description: Only the host sees it.}
    HandoverStatus: {type: string, enum: [open, accepted, declined, cancelled, expired]}
    Health: {type: string, enum: [green, amber, red]}
    HealthIssue:
      type: object
      description: A device issue has `deviceId`, `checkerName` and `since`. A payment issue has `failedCount` and `attemptCount`.
      required: [code]
      properties:
        code: {type: string, enum: [event_cancelled, unsynced_scans, silent_scanner, payment_failures]}
        deviceId: {type: string, format: uuid, description: The id of the ScannerDevice.}
        checkerName: {type: string}
        since: {type: string, format: date-time}
        queuedCount: {type: integer}
        failedCount: {type: integer}
        attemptCount: {type: integer}
    HelpLinks:
      type: object
      properties:
        termsUrl: {type: string}
        privacyUrl: {type: string}
        supportUrl: {type: string}
    HiddenName:
      type: object
      required: [id, displayName]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
    HiddenNamePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HiddenName'}}
        nextCursor: {type: string, nullable: true}
    HolderContact: {title: The contact, type: string, maxLength: 254, description: A phone number or an email address.}
    HolderName: {title: The name, type: string, maxLength: 100}
    HostContact:
      type: object
      properties:
        phone: {type: string, description: Absent when the host has no phone number or is the caller.}
    HostUpdate:
      type: object
      description: An announcement as one of its guests reads it.
      required: [id, message, sentAt]
      properties:
        id: {type: string, format: uuid}
        message: {type: string}
        sentAt: {type: string, format: date-time}
    ImageSize:
      title: The size
      type: string
      description: '`thumbnail` is a square crop. The others show the whole image, `preview` on a 1200×630 backdrop.'
      enum: [thumbnail, small, medium, large, preview]
    ImportAction:
      type: string
      description: '`skip` leaves out any row. `add` and `update` decide a possible duplicate, and have no effect on other rows.'
      enum: [add, update, skip]
    ImportChange:
      type: object
      required: [field, from, to]
      properties:
        field: {$ref: '#/components/schemas/GuestDetailName'}
        from: {type: string}
        to: {type: string}
    ImportChoices:
      type: object
      description: The host's changes to a preview, as JSON.
      properties:
        sheets: {type: array, items: {type: string}, description: The names of the sheets to import., x-go-type-skip-optional-pointer: true}
        columns:
          type: object
          description: By column key.
          additionalProperties: {$ref: '#/components/schemas/ImportField'}
          x-go-type-skip-optional-pointer: true
        subEventColumns:
          type: object
          description: The columns that invite guests to sub-events, by column key. An entry replaces the same key in `columns`.
          additionalProperties: {$ref: '#/components/schemas/SubEventColumn'}
          x-go-type-skip-optional-pointer: true
        corrections:
          type: object
          description: By row key.
          additionalProperties: {$ref: '#/components/schemas/ImportCorrection'}
          x-go-type-skip-optional-pointer: true
        actions:
          type: object
          description: By row key.
          additionalProperties: {$ref: '#/components/schemas/ImportAction'}
          x-go-type-skip-optional-pointer: true
        reviewToken: {type: string, description: From the preview that the host approved.}
    ImportColumn:
      type: object
      description: Sheets with the same header share a column. With `subEventColumn`, `field` is `ignored`.
      required: [key, label, samples, sheetNames, field, isUncertain]
      properties:
        key: {type: string}
        label: {type: string}
        samples: {type: array, items: {type: string}}
        sheetNames: {type: array, items: {type: string}}
        field: {$ref: '#/components/schemas/ImportField'}
        subEventColumn: {$ref: '#/components/schemas/SubEventColumn'}
        isUncertain: {type: boolean}
    ImportCorrection:
      type: object
      description: Replaces cells of a row.
      properties:
        name: {type: string}
        phone: {type: string}
        email: {type: string}
        maxPartySize: {type: integer}
        groupName: {type: string}
        tableLabel: {type: string}
        note: {type: string}
    ImportField:
      type: string
      description: '`companions` holds plus-ones or children, which add to the party. Each further `name` column starts a list of its own.'
      enum: [name, first_name, middle_name, last_name, title, phone, email, party_size, companions, group, table, note, guest_id, ignored]
    ImportMatch:
      type: object
      description: The guest that a row is or may be. Without `guestId`, it is another row of the file.
      required: [name, isRemoved, changes]
      properties:
        guestId: {type: string, format: uuid}
        name: {type: string}
        isRemoved: {type: boolean}
        changes: {type: array, items: {$ref: '#/components/schemas/ImportChange'}}
        previousSubEventTitles: {type: array, items: {type: string}, description: Present when the row changes the guest's sub-events.}
    ImportRow:
      type: object
      description: An invalid row holds its cells as they were typed. A missing value is an empty string.
      required: [key, rowNumber, name, phone, email, maxPartySize, groupName, tableLabel, note, status, message]
      properties:
        key: {type: string}
        sheetName: {type: string}
        rowNumber: {type: integer, description: 'The row of the sheet, the line of the text or the position of the vCard.'}
        name: {type: string}
        phone: {type: string}
        email: {type: string}
        maxPartySize: {type: integer}
        groupName: {type: string}
        tableLabel: {type: string}
        note: {type: string}
        subEventTitles: {type: array, items: {type: string}, description: 'The guest''s sub-events after the import, if the event has several.'}
        status: {$ref: '#/components/schemas/ImportRowStatus'}
        message: {type: string}
        invalidField: {$ref: '#/components/schemas/GuestDetailName'}
        match: {$ref: '#/components/schemas/ImportMatch'}
    ImportRowStatus:
      type: string
      description: '`valid` is a new guest. `duplicate` is an unchanged guest if the row has a `match`, and otherwise repeats another row.'
      enum: [valid, updated, duplicate, possible_duplicate, invalid]
    ImportSheet:
      type: object
      required: [name, rowCount, isSelected]
      properties:
        name: {type: string}
        rowCount: {type: integer}
        isSelected: {type: boolean}
    Invitation:
      type: object
      required: [id, token, state, event, guest]
      description: Lists omit `hostName`, `links` and `refundStatus`. The guest has no contacts or group, because a personal link can be forwarded.
      properties:
        id: {type: string, format: uuid, description: The guest's id.}
        token: {type: string}
        state: {$ref: '#/components/schemas/InvitationState'}
        event: {$ref: '#/components/schemas/Event'}
        guest: {$ref: '#/components/schemas/Guest'}
        hostName: {type: string, description: 'The event''s `hostedBy`, or else the host''s own name.'}
        partySizeLimit: {type: integer, description: 'The largest party with which the guest can accept now, which falls after `replyBy`. 0 when they cannot.'}
        checkedInSubEventIds:
          type: array
          description: The guest's sub-events whose entry has admitted them. Absent unless the event has several.
          x-go-type-skip-optional-pointer: true
          items: {type: string, format: uuid}
        updates:
          type: array
          description: The latest announcements to this guest, newest first. Lists omit it.
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/HostUpdate'}
        links: {$ref: '#/components/schemas/EventLinks'}
        refundStatus: {$ref: '#/components/schemas/RefundStatus'}
        questions: {$ref: '#/components/schemas/AskedQuestions'}
    InvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Invitation'}}
        nextCursor: {type: string, nullable: true}
    InvitationProgress:
      type: object
      required: [queuedCount, sentCount, failedCount, unsentWithPhoneCount, unsentWithEmailCount, isDelayed]
      properties:
        queuedCount: {type: integer}
        sentCount: {type: integer}
        failedCount: {type: integer, description: Leaves out the guests who have replied.}
        isDelayed: {type: boolean, description: A queued invitation has failed temporarily and will be tried again.}
        unsentWithPhoneCount: {type: integer, description: The recipients of an SMS request without `guestIds`.}
        unsentWithEmailCount: {type: integer, description: The recipients of an email request without `guestIds`.}
    InvitationQueueInput:
      type: object
      additionalProperties: false
      properties:
        guestIds:
          title: The selection
          type: array
          minItems: 1
          maxItems: 20000
          items: {type: string, format: uuid}
          description: When absent, every guest whose invitation has not been sent and who has not replied.
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
        message: {title: The message, type: string, maxLength: 500, description: Replaces the event's `invitationMessage`.}
    InvitationState:
      type: string
      description: What the guest's reply, ticket and check-in and the event's status add up to.
      enum: [invited, going, checked_in, declined, awaiting_approval, awaiting_ticket, rejected, refunded, cancelled, ended]
    InviteChannel: {type: string, enum: [sms, email, whatsapp]}
    InviteLink:
      type: object
      required: [id, eventId, token, url, shareText, whatsAppUrl, isMain, groupName, maxPartySize, requireApproval, isClosed, takenSeatCount, pendingSeatCount]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        token: {type: string}
        url: {type: string, description: It is not found until the event is published.}
        shareText: {type: string, description: A chat message that ends with `url`.}
        whatsAppUrl: {type: string, description: Opens WhatsApp's chooser with `shareText`.}
        isMain: {type: boolean, description: Every event has one main link.}
        groupName: {type: string}
        seatLimit: {type: integer}
        maxPartySize: {type: integer}
        requireApproval: {type: boolean}
        isClosed: {type: boolean}
        takenSeatCount: {type: integer, description: The people who hold a seat of this link.}
        pendingSeatCount: {type: integer, description: The people who await approval. They hold no seat.}
    InviteLinkChanges:
      type: object
      additionalProperties: false
      properties:
        groupName: {title: The group, type: string, maxLength: 60}
        seatLimit: {title: The seat limit, type: integer, minimum: 0, maximum: 1000000, description: 0 removes the limit.}
        maxPartySize: {title: The party limit, type: integer, minimum: 1, maximum: 100}
        requireApproval: {type: boolean}
        isClosed: {type: boolean}
    InviteLinkInput:
      type: object
      additionalProperties: false
      properties:
        groupName: {title: The group, type: string, maxLength: 60, description: The group that the link's guests join.}
        seatLimit: {title: The seat limit, type: integer, minimum: 1, maximum: 1000000, description: In people. Without it there is no limit.}
        maxPartySize: {title: The party limit, type: integer, minimum: 1, maximum: 100, description: Includes the guest. The default is 2.}
        requireApproval: {type: boolean, description: The event's own `requireApproval` applies as well.}
    InviteLinkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/InviteLink'}}
        nextCursor: {type: string, nullable: true}
    InviteLinkReply:
      type: object
      required: [inviteUrl, token, state]
      properties:
        inviteUrl: {type: string}
        token: {type: string, description: The token of `inviteUrl`.}
        state: {$ref: '#/components/schemas/InvitationState'}
    InviteLinkReplyInput:
      type: object
      description: Exactly one of `phone` and `email`. An acceptance covers the sub-events that `subEventReplies` omits, and a decline covers all.
      additionalProperties: false
      required: [name, rsvp]
      properties:
        name: {title: Your name, type: string, maxLength: 100}
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
        rsvp: {$ref: '#/components/schemas/InviteLinkRsvp'}
        partySize: {title: The party size, type: integer, minimum: 1, maximum: 100}
        code: {title: The code, type: string, maxLength: 20}
        subEventReplies: {$ref: '#/components/schemas/SubEventReplies'}
        answers: {$ref: '#/components/schemas/Answers'}
    InviteLinkRsvp: {title: The reply, type: string, enum: [accepted, declined]}
    InviteStatus: {type: string, enum: [not_sent, queued, sent, failed]}
    LeaderboardEntry:
      type: object
      required: [displayName]
      properties:
        displayName: {type: string}
        honorific: {type: string, description: 'The titles that a long `displayName` starts with, such as "Chief (Dr) Mrs".'}
        totalKobo: {type: integer, format: int64}
    ManualShopOrderInput:
      type: object
      additionalProperties: false
      required: [lines, buyerName]
      properties:
        lines: {$ref: '#/components/schemas/Basket'}
        buyerName: {title: The buyer’s name, type: string, maxLength: 100}
        buyerPhone: {title: Phone number, type: string, maxLength: 40}
        payerEmail: {title: Email, type: string, maxLength: 254}
        guestId: {title: The guest, type: string, format: uuid, description: The buyer's entry on the guest list.}
        payment: {$ref: '#/components/schemas/RecordedPaymentInput'}
    McLink:
      type: object
      required: [url]
      properties:
        url: {type: string}
    MessageChannel: {title: The channel, type: string, enum: [sms, email]}
    MessageCounts:
      type: object
      description: Each guest counts once, also when several share a contact.
      required: [queuedCount, sentCount, failedCount, unreachableCount, staleCount]
      properties:
        queuedCount: {type: integer}
        sentCount: {type: integer}
        failedCount: {type: integer}
        unreachableCount: {type: integer}
        staleCount: {type: integer}
        isArchived:
          type: boolean
          description: Present once recipients have been deleted for their age. They still count, but are not listed or retried.
    MessageOutcome:
      type: object
      required: [id, status, guestName]
      description: '`guest` is absent for a removed guest.'
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/MessageStatus'}
        cause: {type: string, description: Why the message is late or was not sent.}
        recipient: {type: string, description: The phone number or email address that the message used.}
        guestName: {type: string}
        guest: {$ref: '#/components/schemas/Guest'}
    MessageOutcomePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MessageOutcome'}}
        nextCursor: {type: string, nullable: true}
    MessageStatus:
      title: The status
      type: string
      description: '`unreachable` had no contact that the channel can use. `stale` was out of date before it could be sent.'
      enum: [queued, sent, failed, unreachable, stale]
    NoteStack:
      type: object
      required: [event, amountKobo, noteCount, noteKobo, thrownCount]
      properties:
        event: {$ref: '#/components/schemas/SprayEvent'}
        amountKobo: {type: integer, format: int64}
        displayName: {type: string, description: Absent for an anonymous gift.}
        hidden: {type: boolean, x-go-type-skip-optional-pointer: true, description: The host has hidden the name and message.}
        noteCount: {type: integer}
        noteKobo: {type: integer, format: int64, description: 'The amount divided by `noteCount`, rounded down.'}
        thrownCount: {type: integer}
        publicSlug: {type: string, description: Absent when the host has replaced the link that this payer used.}
    NoticeBatch:
      type: object
      required: [id, kind, counts]
      properties:
        id: {type: string, format: uuid}
        kind: {type: string, enum: [cancellation, pass, approval]}
        counts: {$ref: '#/components/schemas/MessageCounts'}
    NoticeBatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/NoticeBatch'}}
        nextCursor: {type: string, nullable: true}
    OfferTerms:
      type: object
      required: [offer, balanceKobo]
      properties:
        offer: {$ref: '#/components/schemas/ReceivedOffer'}
        balanceKobo: {type: integer, format: int64, description: Pending plus available.}
        refusal: {type: string, description: 'Why the offer cannot be accepted now, written for its recipient.'}
    OrderCheckpoint:
      type: object
      description: >-
        The checkpoint at which shop orders are handed over. Absent until the event has an order, and from the scanner list of an usher who was not added for it.
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    OrderDeadline: {title: The order deadline, type: string, format: date-time}
    OrderHandBackInput:
      type: object
      additionalProperties: false
      required: [amountKobo]
      properties:
        amountKobo: {title: The amount, type: integer, format: int64, minimum: 1}
    OrderPayment:
      type: object
      required: [id, method, amountKobo, receivedAt, handedBackKobo]
      properties:
        id: {type: string, format: uuid, description: Not the id of a checkout's payment.}
        method: {type: string, enum: [online, cash, transfer]}
        amountKobo: {type: integer, format: int64}
        receivedAt: {type: string, format: date-time}
        recordedByName: {type: string}
        handedBackKobo: {type: integer, format: int64, description: The part that staff have returned in person.}
        voidedAt: {type: string, format: date-time}
        voidReason: {type: string}
    OrderPaymentVoidInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {title: The reason, type: string, minLength: 1, maxLength: 200}
    OwedRefund:
      type: object
      required: [id, payerName, amountKobo, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        payerName: {type: string, description: Empty for an anonymous giver.}
        amountKobo: {type: integer, format: int64}
        status: {$ref: '#/components/schemas/RefundStatus'}
        createdAt: {type: string, format: date-time}
    OwedRefundPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OwedRefund'}}
        nextCursor: {type: string, nullable: true}
    PartAmountKobo:
      title: The amount
      type: integer
      format: int64
      minimum: 1
      description: What to pay now, where the shop allows part payment. `expectedAmountKobo` is still the whole total.
    Payment:
      type: object
      required: [id, status, amountKobo, kind, eventTitle, providerRef, receiptUrl, isInProgress, refunds, createdAt]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/PaymentStatus'}
        amountKobo: {type: integer, format: int64}
        kind: {$ref: '#/components/schemas/PaymentKind'}
        eventTitle: {type: string}
        hostName: {type: string, description: 'Absent in a list, and until the payment has succeeded.'}
        purpose: {type: string, description: 'The fund, item or ticket tier, such as `2 × VIP`. Absent for a spray, and whenever `hostName` is.'}
        order: {$ref: '#/components/schemas/ReceiptOrder'}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        providerRef: {type: string}
        receiptUrl: {type: string, description: The permanent status page.}
        checkoutUrl: {type: string, description: Present while the payment can still be made.}
        originUrl: {type: string, description: 'The guest page on which a new payment can be started. Absent in a list, and once its link is revoked.'}
        isInProgress: {type: boolean, description: 'The payer has begun to pay, for example by bank transfer.'}
        declineReason: {type: string}
        refusalReason: {$ref: '#/components/schemas/RefusalReason'}
        returnReason: {$ref: '#/components/schemas/ReturnReason'}
        refunds: {type: array, items: {$ref: '#/components/schemas/PaymentRefund'}}
        createdAt: {type: string, format: date-time}
        completedAt: {type: string, format: date-time}
    PaymentKind: {type: string, enum: [spray, contribution, registry, ticket, shop, top_up]}
    PaymentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Payment'}}
        nextCursor: {type: string, nullable: true}
    PaymentRefund:
      type: object
      required: [amountKobo, status]
      properties:
        amountKobo: {type: integer, format: int64}
        status: {$ref: '#/components/schemas/RefundStatus'}
    PaymentStatus: {type: string, enum: [pending, succeeded, failed], description: A failed payment can still succeed.}
    Payout:
      type: object
      required: [id, eventId, amountKobo, bankCode, bankName, accountNumber, accountName, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        amountKobo: {type: integer, format: int64}
        bankCode: {type: string}
        bankName: {type: string}
        accountNumber: {type: string}
        accountName: {type: string}
        status: {$ref: '#/components/schemas/PayoutStatus'}
        cause: {type: string, description: 'Why the payout is waiting or has failed, written for the host.'}
        createdAt: {type: string, format: date-time}
        completedAt: {type: string, format: date-time}
    PayoutInput:
      type: object
      additionalProperties: false
      required: [eventId, amountKobo]
      properties:
        eventId: {type: string, format: uuid}
        amountKobo: {title: The amount, type: integer, format: int64, maximum: 1000000000000}
    PayoutStatus: {type: string, enum: [requested, processing, paid, failed]}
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
    Picture:
      type: object
      description: A JPEG for the phone's share sheet.
      required: [base64]
      properties:
        base64: {type: string, format: byte}
    Pledge:
      type: object
      description: A list omits `payments`, `whatsAppUrl` and `restriction`.
      required: [id, eventId, displayName, amountKobo, paidKobo, writtenOffKobo, balanceKobo, status, isOverdue, isReminderOn, payUrl, createdAt]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        displayName: {type: string}
        amountKobo: {type: integer, format: int64}
        paidKobo: {type: integer, format: int64, description: Paid and recorded gifts. It can exceed the amount.}
        writtenOffKobo: {type: integer, format: int64}
        balanceKobo: {type: integer, format: int64, description: Never negative.}
        status: {$ref: '#/components/schemas/PledgeStatus'}
        fundId: {type: string, format: uuid}
        fundTitle: {type: string}
        guestId: {type: string, format: uuid}
        phone: {type: string}
        dueAt: {type: string, format: date-time}
        isOverdue: {type: boolean}
        isReminderOn: {type: boolean}
        remindAt: {type: string, format: date-time, description: 'When the automatic reminder goes, if it is on. Absent once that time has passed.'}
        payUrl: {type: string, description: The personal link. It is a secret.}
        createdAt: {type: string, format: date-time}
        payments: {type: array, description: Oldest first., items: {$ref: '#/components/schemas/PledgePayment'}}
        lastReminder: {$ref: '#/components/schemas/ReminderOutcome'}
        whatsAppUrl: {type: string, description: Opens a chat with the reminder. It holds the personal link.}
        restriction: {$ref: '#/components/schemas/Restriction'}
    PledgeAmountKobo: {title: The amount, type: integer, format: int64, minimum: 10000, maximum: 100000000000}
    PledgeChanges:
      type: object
      additionalProperties: false
      properties:
        displayName: {$ref: '#/components/schemas/PledgeName'}
        amountKobo: {$ref: '#/components/schemas/PledgeAmountKobo'}
        fundId: {title: The purpose, type: string, maxLength: 36, description: An empty string is no fund. Earlier payments keep theirs.}
        guestId: {title: The guest, type: string, maxLength: 36, description: An empty string is no guest.}
        phone: {$ref: '#/components/schemas/PledgePhone'}
        dueAt: {title: The date, type: string, maxLength: 40, description: An RFC 3339 time. An empty string is no date.}
        isReminderOn: {type: boolean}
        isWrittenOff: {type: boolean, description: True writes off the current balance. False undoes every write-off.}
    PledgeInput:
      type: object
      additionalProperties: false
      required: [displayName, amountKobo]
      properties:
        displayName: {$ref: '#/components/schemas/PledgeName'}
        amountKobo: {$ref: '#/components/schemas/PledgeAmountKobo'}
        fundId: {type: string, format: uuid}
        guestId: {type: string, format: uuid}
        phone: {$ref: '#/components/schemas/PledgePhone'}
        dueAt: {title: The date, type: string, format: date-time, description: Only its day in Lagos matters.}
    PledgeName: {title: The name, type: string, maxLength: 100}
    PledgePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Pledge'}}
        nextCursor: {type: string, nullable: true}
    PledgePayment:
      type: object
      required: [id, method, amountKobo, isCounted, receivedAt]
      properties:
        id: {type: string, format: uuid, description: The gift's id.}
        method: {$ref: '#/components/schemas/GiftMethod'}
        amountKobo: {type: integer, format: int64}
        isCounted: {type: boolean, description: 'False once the gift is voided, refunded or disputed.'}
        recordedByName: {type: string}
        receivedAt: {type: string, format: date-time}
    PledgePhone: {title: The phone number, type: string, maxLength: 40, description: An empty string is no phone.}
    PledgeStatus: {title: The status, type: string, enum: [open, paid, written_off]}
    PledgeTotals:
      type: object
      required: [count, openCount, amountKobo, paidKobo, balanceKobo]
      properties:
        count: {type: integer}
        openCount: {type: integer}
        amountKobo: {type: integer, format: int64}
        paidKobo: {type: integer, format: int64}
        balanceKobo: {type: integer, format: int64, description: What is still pledged.}
    PreviousPaymentId:
      type: string
      format: uuid
      description: The payer's earlier checkout of this product. The new one takes its reservation, unless its money is on its way.
    PrintedListInput:
      type: object
      additionalProperties: false
      required: [order]
      properties:
        order: {$ref: '#/components/schemas/PrintedListOrder'}
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
    PrintedListLink:
      type: object
      required: [url]
      properties:
        url: {type: string}
    PrintedListOrder: {title: The order, type: string, enum: [name, table]}
    Product:
      type: object
      required: [id, eventId, name, description, collectionAddress, collectionTimes, status, variants]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        name: {type: string}
        description: {type: string}
        imageId: {type: string, format: uuid}
        imageUrl: {type: string}
        orderDeadline: {type: string, format: date-time, description: Absent when the shop's deadline applies.}
        collectionAddress: {type: string, description: Empty when the shop's address applies.}
        collectionTimes: {type: string, description: Empty when the shop's times apply.}
        status: {$ref: '#/components/schemas/ProductStatus'}
        variants: {type: array, items: {$ref: '#/components/schemas/ProductVariant'}}
    ProductChanges:
      type: object
      additionalProperties: false
      properties:
        name: {$ref: '#/components/schemas/ProductName'}
        description: {$ref: '#/components/schemas/ProductDescription'}
        imageId: {$ref: '#/components/schemas/ProductImageId'}
        orderDeadline: {$ref: '#/components/schemas/OrderDeadline'}
        clearOrderDeadline: {type: boolean, description: Removes the stored deadline before `orderDeadline` applies.}
        collectionAddress: {$ref: '#/components/schemas/CollectionAddress'}
        collectionTimes: {$ref: '#/components/schemas/CollectionTimes'}
        isArchived: {type: boolean}
        variants:
          title: The variants
          description: A variant that is not listed stays as it is.
          type: array
          maxItems: 60
          items: {$ref: '#/components/schemas/VariantChanges'}
    ProductDescription: {title: The description, type: string, maxLength: 300}
    ProductImageId: {title: The photo, type: string, maxLength: 36, description: The id of an uploaded image. An empty string is no image.}
    ProductInput:
      type: object
      additionalProperties: false
      required: [name, variants]
      properties:
        name: {$ref: '#/components/schemas/ProductName'}
        description: {$ref: '#/components/schemas/ProductDescription'}
        imageId: {$ref: '#/components/schemas/ProductImageId'}
        orderDeadline: {$ref: '#/components/schemas/OrderDeadline'}
        collectionAddress: {$ref: '#/components/schemas/CollectionAddress'}
        collectionTimes: {$ref: '#/components/schemas/CollectionTimes'}
        variants: {title: The variants, type: array, minItems: 1, maxItems: 30, items: {$ref: '#/components/schemas/VariantInput'}}
    ProductName: {title: The name, type: string, minLength: 1, maxLength: 80}
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Product'}}
        nextCursor: {type: string, nullable: true}
    ProductQuantities:
      type: object
      required: [id, name, orderedCount, orderedKobo, variants]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        imageUrl: {type: string}
        orderedCount: {type: integer}
        orderedKobo: {type: integer, format: int64}
        variants: {type: array, items: {$ref: '#/components/schemas/VariantQuantities'}}
    ProductStatus:
      type: string
      description: A product is `closed` past its deadline, and while its event takes no orders.
      enum: [on_sale, sold_out, closed, archived]
    ProductVariant:
      type: object
      required: [id, name, priceKobo, quantity, sold, reserved, maxOrderQuantity, isArchived]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        priceKobo: {type: integer, format: int64}
        quantity: {type: integer}
        sold: {type: integer}
        reserved: {type: integer}
        maxOrderQuantity: {type: integer, description: Zero when the variant takes no orders.}
        isArchived: {type: boolean}
    ProfileChanges:
      type: object
      additionalProperties: false
      properties:
        displayName: {title: Your name, type: string, maxLength: 80}
        pushToken: {type: string, maxLength: 4096, description: An empty string removes the token.}
    PublicEvent:
      type: object
      required: [event, hostName, pageUrl, links]
      properties:
        event: {$ref: '#/components/schemas/DiscoveredEvent'}
        hostName: {type: string}
        pageUrl: {type: string}
        links: {$ref: '#/components/schemas/EventLinks'}
    Question:
      type: object
      required: [id, prompt, kind, choices, isRequired, isRemoved]
      properties:
        id: {type: string, format: uuid}
        prompt: {type: string}
        kind: {$ref: '#/components/schemas/QuestionKind'}
        choices: {type: array, items: {type: string}}
        isRequired: {type: boolean}
        isRemoved: {type: boolean}
    QuestionInput:
      type: object
      additionalProperties: false
      description: A new question needs `prompt`, and is an optional text question by default. A choice question needs two `choices`.
      properties:
        prompt: {title: The question, type: string, maxLength: 120}
        kind: {$ref: '#/components/schemas/QuestionKind'}
        choices:
          title: The choices
          description: Blank ones are left out.
          type: array
          maxItems: 10
          items: {title: A choice, type: string, maxLength: 60}
        isRequired: {type: boolean}
        isRemoved: {type: boolean}
    QuestionKind: {title: The type, type: string, enum: [text, choice]}
    QuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Question'}}
        nextCursor: {type: string, nullable: true}
    QuestionTotals:
      type: object
      required: [question, answeredCount, choices]
      properties:
        question: {$ref: '#/components/schemas/Question'}
        answeredCount: {type: integer}
        choices:
          type: array
          description: The question's choices, then up to 20 of the commonest answers that are no longer among them. Empty for a text question.
          items: {$ref: '#/components/schemas/ChoiceTotal'}
    QueueEntry:
      type: object
      required: [id, guestId, name, groupName, status, text, url]
      properties:
        id: {type: string, format: uuid}
        guestId: {type: string, format: uuid}
        name: {type: string}
        phone: {type: string}
        groupName: {type: string}
        status: {$ref: '#/components/schemas/QueueEntryStatus'}
        text: {type: string, description: The message as this guest gets it.}
        url: {type: string, description: 'Opens the guest''s chat, or WhatsApp''s chooser without a phone.'}
    QueueEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/QueueEntry'}}
        nextCursor: {type: string, nullable: true}
    QueueEntryResult:
      type: object
      required: [entry, queue]
      properties:
        entry: {$ref: '#/components/schemas/QueueEntry'}
        queue: {$ref: '#/components/schemas/WhatsAppQueue'}
    QueueEntryStatus: {title: The status, type: string, enum: [pending, sent, skipped]}
    ReceiptLine:
      type: object
      required: [name, quantity, unitPriceKobo, amountKobo]
      properties:
        name: {type: string}
        quantity: {type: integer}
        unitPriceKobo: {type: integer, format: int64}
        amountKobo: {type: integer, format: int64, description: Before the discount.}
    ReceiptOrder:
      type: object
      description: The order of a payment that has succeeded, as it was at checkout. Absent in a list.
      required: [lines, discountKobo, totalKobo]
      properties:
        companyName: {type: string}
        lines: {type: array, items: {$ref: '#/components/schemas/ReceiptLine'}}
        discountKobo: {type: integer, format: int64}
        totalKobo: {type: integer, format: int64, description: More than the payment's amount for a part payment.}
    ReceivedOffer:
      type: object
      required: [id, hostName, expiresAt, title, startAt, venue, eventStatus, themeColor, coverPattern]
      properties:
        id: {type: string, format: uuid}
        hostName: {type: string}
        expiresAt: {type: string, format: date-time}
        title: {type: string}
        startAt: {type: string, format: date-time}
        venue: {type: string}
        eventStatus: {$ref: '#/components/schemas/EventStatus'}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
        coverUrl: {type: string}
    ReceivedOfferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReceivedOffer'}}
        nextCursor: {type: string, nullable: true}
    ReceivedOfferState:
      type: object
      required: [eventId, status]
      properties:
        eventId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/HandoverStatus'}
        terms: {$ref: '#/components/schemas/OfferTerms'}
    RecordedAmountKobo: {title: The amount, type: integer, format: int64, minimum: 1, maximum: 100000000000}
    RecordedGiftInput:
      type: object
      additionalProperties: false
      description: An item takes `description` and `quantity`. Every other method requires `amountKobo`, and can have a `pledgeId`.
      required: [method]
      properties:
        method: {$ref: '#/components/schemas/RecordedGiftMethod'}
        amountKobo: {$ref: '#/components/schemas/RecordedAmountKobo'}
        displayName: {$ref: '#/components/schemas/RecordedGiverName'}
        guestId: {type: string, format: uuid, description: The guest's name is the default of `displayName`.}
        kind: {$ref: '#/components/schemas/RecordedGiftKind'}
        fundId: {type: string, format: uuid, description: The fund can be archived.}
        pledgeId: {type: string, format: uuid}
        description: {title: The description, type: string, maxLength: 100}
        quantity: {title: The quantity, type: integer, minimum: 1, maximum: 100000}
        note: {title: The note, type: string, maxLength: 200}
    RecordedGiftKind: {title: The purpose, type: string, description: The purpose of a gift without a fund. The default is `general`., enum: [general, spray]}
    RecordedGiftMethod: {title: The method, type: string, enum: [cash, transfer, cheque, item]}
    RecordedGiverName: {title: The name, type: string, maxLength: 100, description: A blank name or "Anonymous" makes the gift anonymous.}
    RecordedPaymentInput:
      type: object
      additionalProperties: false
      required: [method, amountKobo]
      properties:
        method: {title: The method, type: string, enum: [cash, transfer]}
        amountKobo: {title: The amount, type: integer, format: int64, minimum: 1}
    RecordedTotals:
      type: object
      description: The gifts that were recorded by hand. No revenue figure includes them.
      required: [cashKobo, transferKobo, chequeKobo, itemCount]
      properties:
        cashKobo: {type: integer, format: int64}
        transferKobo: {type: integer, format: int64}
        chequeKobo: {type: integer, format: int64}
        itemCount: {type: integer}
    RefundPreview:
      type: object
      required: [walletDebitKobo, shortfallKobo]
      properties:
        walletDebitKobo: {type: integer, format: int64, description: What the refund takes from the wallet.}
        shortfallKobo: {type: integer, format: int64, description: The wallet's shortfall after the refund.}
    RefundStatus: {type: string, enum: [awaiting_funds, requested, processing, needs_attention, processed, failed]}
    RefusalReason:
      type: string
      enum: [sold_out, discount_used_up, event_cancelled, event_ended, host_deleted, not_approved, not_owed]
      description: Why a succeeded payment bought nothing and is being refunded.
    Registry:
      type: object
      required: [title, themeColor, coverPattern, giftStyle, publicSlug, registryUrl, isOpen, presetsKobo, minKobo, maxKobo, funds, items]
      properties:
        title: {type: string, description: The event's title.}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
        coverUrl: {type: string}
        publicSlug: {type: string}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        registryUrl: {type: string}
        isOpen: {type: boolean}
        restriction: {$ref: '#/components/schemas/Restriction'}
        presetsKobo: {type: array, description: Suggested contributions., items: {type: integer, format: int64}}
        minKobo: {type: integer, format: int64, description: The smallest contribution.}
        maxKobo: {type: integer, format: int64, description: The largest contribution.}
        transferAccount: {$ref: '#/components/schemas/TransferDetails'}
        hasSpray: {type: boolean, description: The spray link takes gifts now.}
        funds: {type: array, description: 'The featured fund, then the oldest first.', items: {$ref: '#/components/schemas/Fund'}}
        items: {type: array, items: {$ref: '#/components/schemas/RegistryItem'}}
    RegistryItem:
      type: object
      required: [id, eventId, name, priceKobo, quantity, purchased, reserved, maxOrderQuantity, isArchived]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        name: {type: string}
        priceKobo: {type: integer, format: int64}
        quantity: {type: integer}
        purchased: {type: integer}
        reserved: {type: integer}
        maxOrderQuantity: {type: integer, description: Zero when every unit is purchased.}
        imageId: {type: string, format: uuid}
        imageUrl: {type: string}
        isArchived: {type: boolean}
    RegistryItemChanges:
      type: object
      additionalProperties: false
      properties:
        name: {$ref: '#/components/schemas/RegistryItemName'}
        priceKobo: {$ref: '#/components/schemas/RegistryItemPriceKobo'}
        quantity: {$ref: '#/components/schemas/RegistryItemQuantity'}
        imageId: {$ref: '#/components/schemas/RegistryItemImageId'}
        isArchived: {type: boolean}
    RegistryItemImageId: {title: The photo, type: string, maxLength: 36, description: The id of an uploaded image. An empty string is no image.}
    RegistryItemInput:
      type: object
      additionalProperties: false
      required: [name, priceKobo, quantity]
      properties:
        name: {$ref: '#/components/schemas/RegistryItemName'}
        priceKobo: {$ref: '#/components/schemas/RegistryItemPriceKobo'}
        quantity: {$ref: '#/components/schemas/RegistryItemQuantity'}
        imageId: {$ref: '#/components/schemas/RegistryItemImageId'}
    RegistryItemName: {title: The name, type: string, minLength: 1, maxLength: 60}
    RegistryItemPriceKobo: {title: The price, type: integer, format: int64, minimum: 10000, maximum: 1000000000}
    RegistryItemQuantity: {title: The quantity, type: integer, minimum: 1, maximum: 50000}
    RegistryPurchaseInput:
      type: object
      additionalProperties: false
      required: [publicSlug, itemId, quantity]
      properties:
        publicSlug: {type: string, maxLength: 40}
        itemId: {type: string, format: uuid}
        quantity: {title: The quantity, type: integer, minimum: 1, maximum: 10}
        previousPaymentId: {$ref: '#/components/schemas/PreviousPaymentId'}
        expectedAmountKobo: {$ref: '#/components/schemas/ExpectedAmount'}
        displayName: {$ref: '#/components/schemas/GiverName'}
        anonymous: {type: boolean}
        message: {$ref: '#/components/schemas/GiverMessage'}
        payerEmail: {title: Email, type: string, maxLength: 254}
        companyName: {$ref: '#/components/schemas/CompanyName'}
        inviteToken: {$ref: '#/components/schemas/GiverInviteToken'}
    Reminder:
      type: object
      required: [kind, isOn, state, audience, guestCount, message]
      properties:
        kind: {$ref: '#/components/schemas/ReminderKind'}
        isOn: {type: boolean}
        state: {$ref: '#/components/schemas/ReminderState'}
        sendAt: {type: string, format: date-time, description: 'When it goes, would go if it were on, or went.'}
        audience: {$ref: '#/components/schemas/AnnouncementAudience'}
        guestCount: {type: integer, description: The audience now.}
        message: {type: string}
        subEventId: {type: string, format: uuid, description: 'The sub-event that `message` names. The reminder itself names each guest''s own.'}
    ReminderInput:
      type: object
      additionalProperties: false
      required: [kind, isOn]
      properties:
        kind: {$ref: '#/components/schemas/ReminderKind'}
        isOn: {type: boolean}
    ReminderKind: {title: The reminder, type: string, enum: [reply_by, day_before]}
    ReminderOutcome:
      type: object
      required: [status, createdAt]
      properties:
        status: {$ref: '#/components/schemas/MessageStatus'}
        cause: {type: string, description: Why it was not sent or is late.}
        createdAt: {type: string, format: date-time}
    ReminderState:
      type: string
      description: Only an `available` reminder can be switched on.
      enum: [available, sent, no_date, too_late, event_closed]
    ReplyInput:
      type: object
      description: '`rsvp` answers each of the guest''s sub-events that `subEventReplies` omits, apart from those that have admitted them.'
      additionalProperties: false
      required: [rsvp]
      properties:
        rsvp: {$ref: '#/components/schemas/Rsvp'}
        partySize: {title: The party size, type: integer, minimum: 1, maximum: 100}
        subEventReplies: {$ref: '#/components/schemas/SubEventReplies'}
        answers: {$ref: '#/components/schemas/Answers'}
    ReportReason: {title: The reason, type: string, enum: [scam, offensive, spam, other]}
    Restriction:
      type: object
      description: Why an action is refused now.
      required: [code, reason, isTemporary]
      properties:
        code:
          type: string
          enum: [event_draft, event_published, event_live, end_time_passed, event_ended, event_cancelled, replies_closed, spraying_paused, link_closed, link_full]
        reason: {type: string, description: 'A sentence for the user, without its full stop.'}
        isTemporary: {type: boolean, description: Whether the host can lift it by publishing or resuming.}
    ReturnReason:
      type: string
      enum: [transfer_rejected, charge_reversed]
      description: How Paystack sent back the money of a failed payment. Its checkout can still be paid after `transfer_rejected`.
    Role: {type: string, enum: [host, co_host, checker, vendor_manager, treasurer, guest, visitor]}
    Round:
      type: object
      required: [id, title, isActive, isRemoved, totalKobo, netKobo, giftCount]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        isActive: {type: boolean}
        isRemoved: {type: boolean}
        totalKobo: {type: integer, format: int64}
        netKobo: {type: integer, format: int64}
        giftCount: {type: integer}
        startedAt: {type: string, format: date-time, description: When the round was last started or resumed.}
    RoundChanges:
      type: object
      additionalProperties: false
      properties:
        title: {title: The name, type: string, maxLength: 60}
        index:
          title: The position
          type: integer
          minimum: 0
          description: The round's new index among those that are not removed. One past the end moves it last.
    RoundInput:
      type: object
      additionalProperties: false
      required: [title]
      properties:
        title: {title: The name, type: string, maxLength: 60}
    RoundOption:
      type: object
      required: [id, title]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
    RoundPage:
      type: object
      required: [items, nextCursor, outsideRounds, eventTotal]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Round'}}
        nextCursor: {type: string, nullable: true}
        outsideRounds: {$ref: '#/components/schemas/RoundTotal'}
        eventTotal: {$ref: '#/components/schemas/RoundTotal'}
    RoundTotal:
      type: object
      required: [totalKobo, netKobo, giftCount]
      properties:
        totalKobo: {type: integer, format: int64, description: The gross that is neither refunded nor disputed.}
        netKobo: {type: integer, format: int64, description: What those gifts have added to the wallet.}
        giftCount: {type: integer}
    Rsvp: {title: The reply, type: string, enum: [invited, pending_request, accepted, declined, rejected]}
    ScanBatch:
      type: object
      additionalProperties: false
      required: [eventId, deviceId, scans]
      properties:
        eventId: {type: string, format: uuid}
        deviceId: {title: The device id, type: string, minLength: 1, maxLength: 100}
        scans: {title: A batch of scans, type: array, maxItems: 1000, items: {$ref: '#/components/schemas/ScanUpload'}}
        report: {$ref: '#/components/schemas/DeviceReport'}
    ScanBatchResult:
      type: object
      required: [results]
      properties:
        results: {type: array, items: {$ref: '#/components/schemas/ScanUploadResult'}}
        isCheckerRemoved: {type: boolean, description: When true the device deletes its list and the event secret.}
    ScanConflict:
      type: object
      required: [id, guestName, partySize, kind, scans]
      properties:
        id: {type: string, format: uuid, description: The guest's id.}
        checkpointId: {type: string, format: uuid, description: A guest can have one conflict at each checkpoint.}
        checkpointName: {type: string, description: Absent for an event with one checkpoint.}
        guestName: {type: string}
        partySize: {type: integer}
        kind: {$ref: '#/components/schemas/ScanConflictKind'}
        scans: {type: array, items: {$ref: '#/components/schemas/GuestScan'}}
    ScanConflictKind: {type: string, enum: [admitted_twice, admitted_after_revocation, admitted_without_eligibility]}
    ScanConflictPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ScanConflict'}}
        nextCursor: {type: string, nullable: true}
    ScanStatus:
      type: string
      description: Only the scan of an order is `owing` or `partly_refunded`. It makes the order collected, and flags it.
      enum: [checked_in, duplicate, revoked, not_eligible, invalid, owing, partly_refunded]
    ScanUpload:
      type: object
      additionalProperties: false
      description: Names a guest by `passCode` or `guestId`, or at the order checkpoint an order by `orderId`.
      required: [id, scannedAt]
      properties:
        id: {type: string, format: uuid}
        guestId:
          type: string
          format: uuid
          description: Replaces `passCode`, so that a device's queue need not store pass codes.
        orderId: {type: string, format: uuid}
        passCode:
          type: string
          x-go-type-skip-optional-pointer: true
          description: Limited only by the body size, so that a malformed code is `invalid` and blocks no other scan.
        checkpointId:
          type: string
          format: uuid
          description: Absent means the original entry, which has the event's id. One that the event never had is `invalid`.
        scannedAt: {type: string, format: date-time, description: A future time is clamped to the time of receipt.}
        admittedCount:
          title: The number admitted
          type: integer
          minimum: 1
          maximum: 10000
          description: Absent means the whole party. At the order checkpoint it is the number of units handed over.
        voidedAt:
          type: string
          format: date-time
          description: Undoes the scan, permanently. A checker can undo only their own scans.
        signature:
          type: string
          description: >-
            Attributes the scan to the user of a linked device. A scan whose signature does not verify is `invalid` and is not stored. docs/check-in.md has the format.
        voidSignature: {type: string, description: The same for the undo.}
    ScanUploadResult:
      type: object
      required: [id, status, checkedInAt]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ScanStatus'}
        checkedInAt: {type: string, format: date-time, nullable: true, description: The guest's earliest scan at this checkpoint that is not voided.}
    ScannerDelta:
      type: object
      description: A scanner whose list is older than `afterVersion` downloads it instead. A change of over 20 guests leaves such a gap.
      required: [afterVersion, version, guests]
      properties:
        afterVersion: {type: integer, format: int64}
        version: {type: integer, format: int64}
        guests: {type: array, items: {$ref: '#/components/schemas/ScannerGuest'}, description: Those that changed between the two versions.}
    ScannerDevice:
      type: object
      required: [id, checkerName, isScannerOpen, queuedCount, scanCount, lastContactAt]
      properties:
        id: {type: string, format: uuid}
        checkerName: {type: string}
        isScannerOpen: {type: boolean}
        queuedCount: {type: integer}
        oldestQueuedAt: {type: string, format: date-time}
        checkpointName: {type: string, description: Absent for an event with one checkpoint.}
        scanCount: {type: integer, description: The uploaded scans that admitted someone.}
        lastContactAt: {type: string, format: date-time}
    ScannerDevicePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ScannerDevice'}}
        nextCursor: {type: string, nullable: true}
    ScannerGuest:
      type: object
      required: [id, name, status, partySize, scans]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, description: Empty for a removed guest.}
        status: {$ref: '#/components/schemas/ScannerGuestStatus'}
        isReplaced: {type: boolean, description: Set on a `removed` entry whose guest has a new pass.}
        isTransferred: {type: boolean, description: Set on a `removed` entry whose ticket someone else now holds.}
        partySize: {type: integer, description: The whole invitation while the guest has not replied.}
        phoneSuffix: {type: string, description: The last four digits.}
        tableLabel: {type: string}
        ticketTierName: {type: string}
        groupName: {type: string}
        tierId: {type: string, format: uuid, description: The tier of a valid ticket.}
        subEventInvitations: {$ref: '#/components/schemas/SubEventInvitations'}
        declinedSubEventIds: {type: array, x-go-type-skip-optional-pointer: true, items: {type: string, format: uuid}}
        scans: {type: array, items: {$ref: '#/components/schemas/GuestScan'}}
    ScannerGuestStatus:
      type: string
      enum: [invited, pending_request, needs_ticket, accepted, declined, rejected, refunded, removed]
    ScannerList:
      type: object
      required: [eventSecret, signingKey, subEvents, checkpoints, guests, version, hasMore, serverTime]
      properties:
        eventSecret: {type: string, description: The 32-byte key of the pass codes in hex.}
        signingKey: {type: string, description: The caller's own 32-byte key for scan signatures in hex.}
        subEvents: {type: array, items: {$ref: '#/components/schemas/ScannerSubEvent'}, description: Complete on every page.}
        checkpoints: {type: array, items: {$ref: '#/components/schemas/Checkpoint'}, description: Complete on every page.}
        orderCheckpoint: {$ref: '#/components/schemas/OrderCheckpoint'}
        hasOrders: {type: boolean, x-go-type-skip-optional-pointer: true, description: Whether the caller has scanner orders to download.}
        guests: {type: array, items: {$ref: '#/components/schemas/ScannerGuest'}}
        version: {type: integer, format: int64, description: Every change up to this version has been returned.}
        hasMore: {type: boolean}
        serverTime: {type: string, format: date-time}
        restriction: {$ref: '#/components/schemas/Restriction'}
    ScannerOrder:
      type: object
      description: It has no amount, token or full contact.
      required: [id, number, codeVersion, name, status, lines, scans]
      properties:
        id: {type: string, format: uuid}
        number: {type: integer}
        codeVersion: {type: integer, description: A collection code with a lower version was replaced.}
        name: {type: string, description: The buyer's name. Empty once they have deleted their account.}
        phoneSuffix: {type: string, description: The last four digits.}
        guestId: {type: string, format: uuid, description: "The buyer's entry on the guest list, or else one with the buyer's phone."}
        status: {$ref: '#/components/schemas/ScannerOrderStatus'}
        lines: {type: array, items: {$ref: '#/components/schemas/ScannerOrderLine'}, description: The units that are not refunded.}
        scans: {type: array, items: {$ref: '#/components/schemas/GuestScan'}}
    ScannerOrderLine:
      type: object
      required: [productId, productName, variantName, quantity]
      properties:
        productId: {type: string, format: uuid}
        productName: {type: string}
        variantName: {type: string}
        quantity: {type: integer}
    ScannerOrderList:
      type: object
      required: [orders, imageUrls, isAsoEbi, version, guestVersion, hasMore, serverTime]
      properties:
        orders: {type: array, items: {$ref: '#/components/schemas/ScannerOrder'}}
        imageUrls: {type: object, additionalProperties: {type: string}, description: By product id. Complete on every page.}
        isAsoEbi: {type: boolean, description: Whether the event calls its products aso-ebi.}
        version: {type: integer, format: int64, description: Every change to an order up to this version has been returned.}
        guestVersion: {type: integer, format: int64}
        hasMore: {type: boolean}
        serverTime: {type: string, format: date-time}
    ScannerOrderStatus:
      type: string
      description: An order's scans say whether it is collected.
      enum: [paid, owing, cancelled]
    ScannerSubEvent:
      type: object
      required: [id, title, startAt, endAt, hasTables, isForEveryone, groupNames, tierIds]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        hasTables: {type: boolean}
        isForEveryone: {type: boolean}
        groupNames: {type: array, items: {type: string}}
        tierIds: {type: array, items: {type: string, format: uuid}}
    ScheduleItem:
      type: object
      additionalProperties: false
      required: [time, label]
      properties:
        time: {type: string, format: date-time}
        label: {title: A schedule item, type: string, maxLength: 80}
        subEventId: {type: string, format: uuid, description: Only in an event with several sub-events. The default is the nearest in time.}
    SeatingPlan:
      type: object
      description: The counts are people. `undoableRun` is the latest run that seated someone and was not undone.
      required: [tables, seatedCount, unseatedCount]
      properties:
        tables: {type: array, items: {$ref: '#/components/schemas/Table'}}
        seatedCount: {type: integer}
        unseatedCount: {type: integer}
        undoableRun: {$ref: '#/components/schemas/SeatingRun'}
    SeatingRun:
      type: object
      required: [id, seatedCount, unseatedCount]
      properties:
        id: {type: string, format: uuid}
        seatedCount: {type: integer, description: The people whom this run seated.}
        unseatedCount: {type: integer, description: The people whom it left without a table.}
    SeatingSummary:
      type: object
      description: '`seatedCount` and `unseatedCount` count people. Every count is 0 for an event without tables.'
      required: [tableCount, seatedCount, unseatedCount, overfullTableCount]
      properties:
        tableCount: {type: integer}
        seatedCount: {type: integer}
        unseatedCount: {type: integer}
        overfullTableCount: {type: integer}
        firstOverfullTable: {$ref: '#/components/schemas/Table'}
    SendInvitationsInput:
      type: object
      additionalProperties: false
      required: [channel]
      properties:
        guestIds:
          title: The selection
          type: array
          minItems: 1
          maxItems: 20000
          items: {type: string, format: uuid}
          description: When absent, every guest with a contact for `channel` whose invitation is unsent or has failed.
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
        onlyFailed: {type: boolean, description: Keeps the guests whose invitation has failed.}
        channel: {$ref: '#/components/schemas/MessageChannel'}
        message: {title: The message, type: string, maxLength: 500, description: Is saved as the event's `invitationMessage`.}
    SendInvitationsResult:
      type: object
      required: [batchId, queuedCount, unreachableCount]
      properties:
        batchId: {type: string, format: uuid}
        queuedCount: {type: integer}
        unreachableCount: {type: integer, description: Guests who cannot receive a message on the channel.}
    SentOffer:
      type: object
      description: It has no contact once its recipient has deleted their account.
      required: [name, status, expiresAt]
      properties:
        name: {type: string, description: 'As the host typed it, or empty.'}
        phone: {type: string}
        email: {type: string}
        status: {$ref: '#/components/schemas/HandoverStatus'}
        expiresAt: {type: string, format: date-time}
    Session:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    SharedInvitation:
      type: object
      required: [token, event, hostName, maxPartySize, needsApproval, needsTicket]
      properties:
        token: {type: string}
        event: {$ref: '#/components/schemas/Event'}
        hostName: {type: string}
        maxPartySize: {type: integer, description: The largest party that the link has room for.}
        needsApproval: {type: boolean}
        needsTicket: {type: boolean}
        restriction: {$ref: '#/components/schemas/Restriction'}
        questions: {$ref: '#/components/schemas/AskedQuestions'}
    ShopCatalog:
      type: object
      required: [event, settings, products, needsApproval, ownOrders]
      properties:
        event: {$ref: '#/components/schemas/Event'}
        settings: {$ref: '#/components/schemas/ShopSettings'}
        products: {type: array, items: {$ref: '#/components/schemas/Product'}}
        restriction: {$ref: '#/components/schemas/Restriction'}
        needsApproval: {type: boolean, description: The host must approve the caller before an order.}
        guestName: {type: string, description: The caller's name on the guest list.}
        ownOrders: {type: array, description: The newest 20 orders of the invitation or the session., items: {$ref: '#/components/schemas/ShopOrder'}}
    ShopOrder:
      type: object
      required: [id, eventId, status, buyerName, lines, totalKobo, paidKobo, owedKobo, disputedKobo, handBackKobo, token, orderUrl, createdAt]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        number: {type: integer, description: Counts from 1001 in each event. Absent while the order is pending.}
        status: {$ref: '#/components/schemas/ShopOrderStatus'}
        buyerName: {type: string, description: Empty once the buyer has deleted their account.}
        buyerPhone: {type: string}
        buyerEmail: {type: string}
        guestId: {type: string, format: uuid}
        lines: {type: array, items: {$ref: '#/components/schemas/ShopOrderLine'}}
        totalKobo: {type: integer, format: int64, description: The price of the units that are not refunded.}
        paidKobo: {type: integer, format: int64, description: 'Leaves out what is refunded, voided or disputed.'}
        owedKobo: {type: integer, format: int64}
        disputedKobo: {type: integer, format: int64, description: What open disputes claim.}
        handBackKobo: {type: integer, format: int64, description: Recorded money that refunds have left for the host to return in person.}
        token: {type: string}
        orderUrl: {type: string, description: The buyer's page of the order.}
        collectionUrl: {type: string, description: 'A page with `collectionCode` for whoever collects. It has no token, money or contact.'}
        collectionCode: {type: string, description: The content of the collection QR code. Absent for a pending or cancelled order.}
        collectedAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
    ShopOrderDetails:
      type: object
      required: [order, payments, refunds]
      properties:
        order: {$ref: '#/components/schemas/ShopOrder'}
        payments: {type: array, items: {$ref: '#/components/schemas/OrderPayment'}}
        refunds: {type: array, items: {$ref: '#/components/schemas/PaymentRefund'}}
        collectedByName: {type: string, description: The member of staff who handed the order over.}
        lastReminder: {$ref: '#/components/schemas/ReminderOutcome'}
        whatsAppUrl: {type: string, description: Opens a chat with the buyer that holds the order's link and balance.}
    ShopOrderFilter: {title: The filter, type: string, enum: [owing, paid, collected, cancelled]}
    ShopOrderInput:
      type: object
      additionalProperties: false
      required: [eventId, lines, buyerName]
      properties:
        eventId: {title: The event, type: string, format: uuid}
        lines: {$ref: '#/components/schemas/Basket'}
        buyerName: {title: Your name, type: string, maxLength: 100}
        buyerPhone: {title: Phone number, type: string, maxLength: 40, description: Required without `payerEmail`.}
        companyName: {$ref: '#/components/schemas/CompanyName'}
        payerEmail: {title: Email, type: string, maxLength: 254}
        inviteToken: {title: The invitation link, type: string, maxLength: 100}
        partAmountKobo: {$ref: '#/components/schemas/PartAmountKobo'}
        previousPaymentId: {$ref: '#/components/schemas/PreviousPaymentId'}
        expectedAmountKobo: {$ref: '#/components/schemas/ExpectedAmount'}
    ShopOrderLine:
      type: object
      required: [variantId, productName, variantName, unitPriceKobo, quantity, refundedCount, totalKobo]
      properties:
        variantId: {type: string, format: uuid}
        productName: {type: string}
        variantName: {type: string}
        imageUrl: {type: string}
        unitPriceKobo: {type: integer, format: int64}
        quantity: {type: integer, description: The units that are not refunded.}
        refundedCount: {type: integer}
        totalKobo: {type: integer, format: int64, description: The price of `quantity` units.}
    ShopOrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ShopOrder'}}
        nextCursor: {type: string, nullable: true}
    ShopOrderStatus:
      type: string
      description: >-
        `pending` is an unpaid or refused checkout, which only its payer can read. A `cancelled` order has no unit left. An order with a balance is `owing`, even after it is collected.
      enum: [pending, owing, paid, collected, cancelled]
    ShopQuantities:
      type: object
      required: [products]
      properties:
        products: {type: array, description: Leaves out what is archived and has no ordered unit., items: {$ref: '#/components/schemas/ProductQuantities'}}
    ShopRefundInput:
      type: object
      additionalProperties: false
      properties:
        variantId: {title: The item, type: string, format: uuid, description: Absent for the whole order.}
        quantity: {title: The quantity, type: integer, minimum: 1, maximum: 1000, description: Absent for the whole line.}
    ShopRefundPreview:
      type: object
      required: [onlineKobo, handBackKobo, remainingTotalKobo, remainingOwedKobo, walletDebitKobo, shortfallKobo]
      properties:
        onlineKobo: {type: integer, format: int64, description: What goes back through Paystack.}
        handBackKobo: {type: integer, format: int64, description: Recorded money that the host returns in person.}
        remainingTotalKobo: {type: integer, format: int64}
        remainingOwedKobo: {type: integer, format: int64}
        walletDebitKobo: {type: integer, format: int64, description: What the refund takes from the wallet.}
        shortfallKobo: {type: integer, format: int64, description: The wallet's shortfall after the refund.}
    ShopReminderPreview:
      type: object
      required: [owingCount, reachedCount, alreadyRemindedCount, unreachableCount, smsCount, emailCount, remainingSmsCount]
      properties:
        owingCount: {type: integer, description: The sum of the next three.}
        reachedCount: {type: integer}
        alreadyRemindedCount: {type: integer, description: 'Orders whose reminder was sent today, or is still queued.'}
        unreachableCount: {type: integer}
        smsCount: {type: integer}
        emailCount: {type: integer}
        remainingSmsCount: {type: integer, description: What is left of today's limits.}
    ShopReport:
      type: object
      description: Present once the shop has an order. The last four amounts add up to `orderedKobo`, before fees and after refunds.
      required: [orderCount, owingCount, orderedKobo, onlineKobo, cashKobo, transferKobo, owedKobo]
      properties:
        orderCount: {type: integer}
        owingCount: {type: integer}
        orderedKobo: {type: integer, format: int64}
        onlineKobo: {type: integer, format: int64}
        cashKobo: {type: integer, format: int64}
        transferKobo: {type: integer, format: int64}
        owedKobo: {type: integer, format: int64}
    ShopSettings:
      type: object
      required: [collectionAddress, collectionTimes, allowsPartPayment, minPaymentPercent, shopUrl, needsInvitation]
      properties:
        orderDeadline: {type: string, format: date-time}
        collectionAddress: {type: string}
        collectionTimes: {type: string}
        allowsPartPayment: {type: boolean}
        minPaymentPercent: {type: integer, description: The share of an order's total that a first part payment must reach.}
        shopUrl: {type: string}
        needsInvitation: {type: boolean, description: Only invited or approved guests and staff can order.}
    ShopSettingsChanges:
      type: object
      additionalProperties: false
      properties:
        orderDeadline: {$ref: '#/components/schemas/OrderDeadline'}
        clearOrderDeadline: {type: boolean, description: Removes the stored deadline before `orderDeadline` applies.}
        collectionAddress: {$ref: '#/components/schemas/CollectionAddress'}
        collectionTimes: {$ref: '#/components/schemas/CollectionTimes'}
        allowsPartPayment: {type: boolean}
        minPaymentPercent: {title: The smallest first payment, type: integer, minimum: 1, maximum: 99}
    ShopSummary:
      type: object
      description: Present once the event has a product.
      required: [productCount, totals]
      properties:
        productCount: {type: integer, description: The products that are not archived.}
        totals: {$ref: '#/components/schemas/ShopTotals'}
    ShopTotals:
      type: object
      required: [orderCount, owingCount, paidCount, collectedCount, cancelledCount, uncollectedCount, orderedKobo, receivedKobo, owedKobo]
      properties:
        orderCount: {type: integer, description: 'Owing, paid and collected orders together.'}
        owingCount: {type: integer}
        paidCount: {type: integer}
        collectedCount: {type: integer}
        cancelledCount: {type: integer}
        uncollectedCount: {type: integer, description: The paid and owing orders that nobody has collected.}
        orderedKobo: {type: integer, format: int64}
        receivedKobo: {type: integer, format: int64, description: 'Online and recorded money, before fees.'}
        owedKobo: {type: integer, format: int64}
    SmsLength:
      type: object
      required: [length, capacity, segmentCount]
      properties:
        length: {type: integer}
        capacity: {type: integer, description: The characters that fit `segmentCount` segments.}
        segmentCount: {type: integer}
    SourceRevenue:
      type: object
      required: [source, collectedKobo]
      properties:
        source: {type: string, enum: [ticket, spray, contribution, registry, shop]}
        collectedKobo: {type: integer, format: int64}
    SprayConfig:
      type: object
      required:
        - eventId
        - enabled
        - isOpen
        - presetsKobo
        - minKobo
        - maxKobo
        - giftStyle
        - hideAmounts
        - hideLeaderboard
        - publicSlug
        - sprayUrl
        - bigScreenUrl
        - sprayCount
        - sprayTotalKobo
      properties:
        eventId: {type: string, format: uuid}
        enabled: {type: boolean}
        isOpen: {type: boolean, description: Spraying is enabled and the event is published or live.}
        presetsKobo: {type: array, items: {type: integer, format: int64}}
        minKobo: {type: integer, format: int64}
        maxKobo: {type: integer, format: int64}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        hideAmounts: {type: boolean}
        hideLeaderboard: {type: boolean}
        publicSlug: {type: string}
        sprayUrl: {type: string}
        bigScreenUrl: {type: string}
        sprayCount: {type: integer}
        sprayTotalKobo: {type: integer, format: int64}
    SprayConfigChanges:
      type: object
      additionalProperties: false
      properties:
        enabled: {type: boolean}
        presetsKobo:
          title: The list of presets
          type: array
          description: Each is within the limits.
          minItems: 1
          maxItems: 6
          items: {type: integer, format: int64}
        minKobo: {type: integer, format: int64, description: At least ₦50.}
        maxKobo: {type: integer, format: int64, description: 'At most ₦100,000,000.'}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        hideAmounts: {type: boolean}
        hideLeaderboard: {type: boolean}
    SprayEvent:
      type: object
      required: [title, themeColor, coverPattern, giftStyle]
      properties:
        title: {type: string}
        themeColor: {$ref: '#/components/schemas/ThemeColor'}
        coverPattern: {$ref: '#/components/schemas/CoverPattern'}
        coverUrl: {type: string}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
    SprayInput:
      type: object
      additionalProperties: false
      required: [publicSlug, amountKobo]
      properties:
        publicSlug: {title: The link, type: string, maxLength: 100}
        amountKobo: {title: The amount, type: integer, format: int64, minimum: 0, description: Within the event's limits.}
        displayName: {$ref: '#/components/schemas/GiverName'}
        anonymous: {type: boolean}
        message: {$ref: '#/components/schemas/GiverMessage'}
        payerEmail: {title: Email, type: string, maxLength: 254}
        inviteToken: {$ref: '#/components/schemas/GiverInviteToken'}
    SprayLink: {title: The link, type: string, enum: [spray, big_screen]}
    SprayPage:
      type: object
      required: [event, isOpen, presetsKobo, minKobo, maxKobo, hasRegistry]
      properties:
        event: {$ref: '#/components/schemas/SprayEvent'}
        isOpen: {type: boolean}
        restriction: {$ref: '#/components/schemas/Restriction'}
        presetsKobo:
          type: array
          description: The presets that are within the limits.
          items: {type: integer, format: int64}
        minKobo: {type: integer, format: int64}
        maxKobo: {type: integer, format: int64}
        leadFundId: {type: string, format: uuid, description: The fund that the spray link of a calm event opens first.}
        hasRegistry: {type: boolean, description: The event has a fund or a registry item.}
        roundTitle: {type: string, description: The title of the active round.}
        transferAccount: {$ref: '#/components/schemas/TransferDetails'}
    StaffAssignment:
      type: object
      required: [id, eventId, role, responsibility, hasOpenedEvent]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        userId: {type: string, format: uuid, description: Absent until the contact is verified by an account.}
        displayName: {type: string, description: Absent until the member has opened the event.}
        hasOpenedEvent: {type: boolean}
        isUsher:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Set for a checker who joined with a gate code. Their `responsibility` is the gate's name.
        createdAt: {type: string, format: date-time}
        isInvitationDeferred:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Set on creation when a daily limit defers the SMS.
        phone: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/StaffRole'}
        responsibility: {type: string}
    StaffChanges:
      type: object
      additionalProperties: false
      properties:
        role: {$ref: '#/components/schemas/StaffRole'}
        responsibility: {title: The responsibility, type: string, maxLength: 100}
    StaffInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        phone: {title: Phone number, type: string, maxLength: 40}
        email: {title: Email, type: string, maxLength: 254}
        role: {$ref: '#/components/schemas/StaffRole'}
        responsibility: {title: The responsibility, type: string, maxLength: 100}
    StaffPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StaffAssignment'}}
        nextCursor: {type: string, nullable: true}
    StaffRole: {title: The role, type: string, enum: [co_host, checker, vendor_manager, treasurer]}
    SubEvent:
      type: object
      required: [id, checkpointId, title, startAt, endAt, venue, hasTables, isForEveryone, groupNames, tierIds, invitedCount, addedCount, excludedCount, expectedPeople]
      properties:
        id: {type: string, format: uuid}
        checkpointId: {type: string, format: uuid, description: Its entry checkpoint.}
        title: {type: string}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        venue: {type: string}
        hasTables: {type: boolean}
        isForEveryone: {type: boolean}
        groupNames: {type: array, items: {type: string}}
        tierIds: {type: array, items: {type: string, format: uuid}}
        invitedCount: {type: integer, description: The guests who are invited to it.}
        addedCount: {type: integer, description: Those of them whom its groups and tiers do not include.}
        excludedCount: {type: integer, description: The guests whom it would include and the host has left out.}
        expectedPeople: {type: integer}
    SubEventAttendance:
      type: object
      description: The current sub-event of a live event that has several.
      required: [id, title, guests]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        guests: {$ref: '#/components/schemas/GuestCounts'}
    SubEventColumn:
      type: object
      description: A column of Yes and No for one sub-event or, without `subEventId`, a column that lists each guest's sub-events.
      properties:
        subEventId: {type: string, format: uuid}
    SubEventFilter:
      title: The session
      type: string
      format: uuid
      description: Keeps the guests who are invited to one sub-event, and reads their reply to it. The nil UUID keeps those invited to none.
    SubEventGuestsInput:
      type: object
      additionalProperties: false
      required: [guestIds, isInvited]
      properties:
        guestIds: {title: The selection, type: array, maxItems: 20000, items: {type: string, format: uuid}}
        isInvited: {type: boolean}
    SubEventInput:
      type: object
      description: Creating a sub-event requires `title`, `startAt` and `endAt`.
      additionalProperties: false
      properties:
        title: {title: The name, type: string, maxLength: 100}
        startAt: {title: The start time, type: string, format: date-time}
        endAt: {title: The end time, type: string, format: date-time}
        venue: {title: The venue, type: string, maxLength: 200}
        isForEveryone: {type: boolean, description: 'Defaults to false with a group or a tier, and otherwise to true for a new sub-event.'}
        groupNames: {title: Groups, type: array, maxItems: 200, items: {title: A group, type: string, maxLength: 60}}
        tierIds: {title: Ticket tiers, type: array, maxItems: 100, items: {type: string, format: uuid}}
        hasTables: {type: boolean, description: True moves the event's seating plan here. False changes nothing.}
        originalTitle: {title: The name, type: string, maxLength: 100, description: Names the existing sub-event when this one is the second.}
    SubEventInvitations:
      title: The sessions
      type: object
      description: Whether the guest is invited, by sub-event id. A missing id changes nothing.
      maxProperties: 100
      x-go-type-skip-optional-pointer: true
      additionalProperties: {type: boolean}
    SubEventPage:
      type: object
      required: [items, nextCursor, uninvitedCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/SubEvent'}}
        nextCursor: {type: string, nullable: true, description: Always null.}
        uninvitedCount: {type: integer, description: The guests who are invited to no sub-event.}
    SubEventReplies:
      title: The replies
      type: object
      description: >-
        Replies by sub-event id. A response has every sub-event that the guest is invited to, if the event has several. A request takes `invited`, `accepted` or `declined`, and ignores the ids of other sub-events.
      maxProperties: 100
      x-go-type-skip-optional-pointer: true
      additionalProperties: {$ref: '#/components/schemas/Rsvp'}
    SubEventSummary:
      type: object
      required: [id, title, startAt, endAt, venue, hasTables]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        venue: {type: string}
        hasTables: {type: boolean, description: Whether a guest's `tableLabel` is for this sub-event.}
    Table:
      type: object
      required: [id, label, capacity, groupName, seatedCount, seatedGroupNames]
      properties:
        id: {type: string, format: uuid}
        label: {type: string, description: The `tableLabel` of its guests.}
        capacity: {type: integer}
        groupName: {type: string, description: Automatic seating puts only this group here. Empty for any group.}
        seatedCount: {type: integer, description: People. A guest who has not replied counts with their largest party.}
        seatedGroupNames: {type: array, items: {type: string}, description: 'The groups at the table, largest first.'}
    TableAssignment:
      type: object
      additionalProperties: false
      required: [guestIds, tableLabel]
      properties:
        guestIds: {title: The selection, type: array, maxItems: 20000, items: {type: string, format: uuid}}
        tableLabel: {title: The table, type: string, maxLength: 40, description: A new label creates a table. Empty to clear the table.}
    TableChanges:
      type: object
      additionalProperties: false
      properties:
        label: {title: The name, type: string, maxLength: 40}
        capacity: {title: The number of seats, type: integer, minimum: 1, maximum: 1000}
        groupName: {title: The group, type: string, maxLength: 60, description: Empty to open the table to everyone.}
    TableFilter: {title: The table, type: string, maxLength: 40, description: Keeps one table. Empty keeps the guests who need a seat and have none.}
    TablePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Table'}}
        nextCursor: {type: string, nullable: true}
    TablesInput:
      type: object
      additionalProperties: false
      required: [count, capacity]
      properties:
        count: {title: The number of tables, type: integer, minimum: 1, maximum: 10000}
        capacity: {title: The number of seats, type: integer, minimum: 1, maximum: 1000}
        groupName: {title: The group, type: string, maxLength: 60}
    ThankYou:
      type: object
      description: One giver, with the sum of their paid and recorded gifts.
      required: [id, name, giftCount, amountKobo, status, text, url]
      properties:
        id: {type: string, format: uuid, description: The id of the giver's first gift.}
        name: {type: string}
        phone: {type: string, description: From the guest list or the pledge.}
        giftCount: {type: integer}
        amountKobo: {type: integer, format: int64}
        itemNames: {type: string, description: 'The registry items and recorded items, joined by commas.'}
        status: {$ref: '#/components/schemas/QueueEntryStatus'}
        thankedAt: {type: string, format: date-time, description: The last thank-you. It stays when a later gift brings the giver back.}
        text: {type: string, description: The message as this giver gets it.}
        url: {type: string, description: 'Opens the giver''s chat, or WhatsApp''s chooser without a phone.'}
    ThankYouChange:
      type: object
      required: [thankYou, queue]
      properties:
        thankYou: {$ref: '#/components/schemas/ThankYou'}
        queue: {$ref: '#/components/schemas/ThankYouQueue'}
    ThankYouPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ThankYou'}}
        nextCursor: {type: string, nullable: true}
    ThankYouQueue:
      type: object
      required: [message, pendingCount, sentCount, skippedCount, upcoming]
      properties:
        message: {type: string}
        pendingCount: {type: integer}
        sentCount: {type: integer}
        skippedCount: {type: integer}
        upcoming: {type: array, items: {$ref: '#/components/schemas/ThankYou'}, description: The next four pending givers.}
        previous: {$ref: '#/components/schemas/ThankYou'}
    ThemeColor:
      type: string
      enum: ['#3434A8', '#9C1C47', '#0C7552', '#C2480F', '#7229A0', '#0A6E85', '#C92A6E', '#87591A']
      x-enum-varnames: [Indigo, Wine, Emerald, Rust, Plum, Teal, Rose, Bronze]
    Ticket:
      type: object
      required: [id, tierId, guestId, status, isDisputed, priceKobo, holderName, buyerName, createdAt]
      properties:
        id: {type: string, format: uuid}
        tierId: {type: string, format: uuid}
        guestId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/TicketStatus'}
        isDisputed: {type: boolean, description: 'The status is `refunded` for now, and `valid` again if the dispute is won.'}
        refundStatus: {$ref: '#/components/schemas/RefundStatus'}
        priceKobo: {type: integer, format: int64, description: What was paid.}
        discountCode: {type: string, description: The code that the ticket was bought with.}
        isComplimentary: {type: boolean}
        inviteUrl: {type: string, description: The pass of a valid complimentary ticket.}
        holderName: {type: string}
        holderPhone: {type: string}
        holderEmail: {type: string}
        transferredAt: {type: string, format: date-time, description: The latest transfer.}
        buyerName: {type: string}
        buyerPhone: {type: string}
        buyerEmail: {type: string}
        checkedInAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
    TicketCatalog:
      type: object
      required: [event, tiers, needsApproval]
      properties:
        event: {$ref: '#/components/schemas/Event'}
        tiers: {type: array, items: {$ref: '#/components/schemas/TicketTier'}}
        discount: {$ref: '#/components/schemas/AppliedDiscount'}
        discountError: {type: string, description: Why `discountCode` was refused. The tiers are then those without a code.}
        needsApproval: {type: boolean, description: The host must approve the caller before an order.}
        guestName: {type: string, description: The caller's name on the guest list. A ticket in that name joins their entry.}
        questions: {$ref: '#/components/schemas/AskedQuestions'}
    TicketOrder:
      type: object
      required: [event, tierName, quantity, totalKobo, passes, isBuyerUnreachable]
      properties:
        event: {$ref: '#/components/schemas/Event'}
        tierName: {type: string}
        quantity: {type: integer}
        totalKobo: {type: integer, format: int64}
        isBuyerUnreachable: {type: boolean, description: No SMS or email can bring the passes to the buyer.}
        passes: {type: array, description: Empty until the payment succeeds., items: {$ref: '#/components/schemas/TicketPass'}}
    TicketOrderInput:
      type: object
      additionalProperties: false
      required: [tierId, quantity, buyerName]
      properties:
        tierId: {title: The ticket, type: string, format: uuid}
        quantity: {title: The number of tickets, type: integer, minimum: 1, maximum: 10}
        buyerName: {title: Your name, type: string, maxLength: 100}
        buyerPhone: {title: Phone number, type: string, maxLength: 40}
        payerEmail: {title: Email, type: string, maxLength: 254}
        inviteToken: {title: The invitation link, type: string, maxLength: 100}
        discountCode: {$ref: '#/components/schemas/EnteredDiscountCode'}
        previousPaymentId: {$ref: '#/components/schemas/PreviousPaymentId'}
        expectedAmountKobo: {$ref: '#/components/schemas/ExpectedAmount'}
        attendeeNames:
          title: Attendee names
          description: The name on each pass. A missing or blank one is the buyer's.
          type: array
          maxItems: 10
          items: {title: A name, type: string, maxLength: 100}
        attendeeContacts:
          title: Attendee contacts
          description: Where each pass is sent. A missing or blank one is the buyer's, and any other needs its attendee's name.
          type: array
          maxItems: 10
          items: {$ref: '#/components/schemas/HolderContact'}
        companyName: {$ref: '#/components/schemas/CompanyName'}
        attendeeAnswers:
          title: The answers
          description: One element for each ticket.
          type: array
          maxItems: 10
          items: {$ref: '#/components/schemas/Answers'}
    TicketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Ticket'}}
        nextCursor: {type: string, nullable: true}
    TicketPass:
      type: object
      required: [ticketId, guestId, holderName, status, isDisputed]
      properties:
        ticketId: {type: string, format: uuid}
        guestId: {type: string, format: uuid}
        holderName: {type: string}
        status: {$ref: '#/components/schemas/TicketStatus'}
        isDisputed: {type: boolean, description: 'The status is `refunded` for now, and `valid` again if the dispute is won.'}
        refundStatus: {$ref: '#/components/schemas/RefundStatus'}
        passCode: {type: string, description: Absent once the pass is revoked or transferred.}
        inviteUrl: {type: string, x-go-type-skip-optional-pointer: true, description: The page of this pass alone. Absent once it is transferred.}
        isTransferred: {type: boolean, x-go-type-skip-optional-pointer: true}
    TicketPriceKobo: {title: The price, type: integer, format: int64, minimum: 0, maximum: 1000000000, description: Zero for a free tier.}
    TicketRecipient:
      type: object
      additionalProperties: false
      required: [name, contact]
      properties:
        name: {$ref: '#/components/schemas/HolderName'}
        contact: {$ref: '#/components/schemas/HolderContact'}
    TicketSales:
      type: object
      required: [tiers, sold, capacity, revenueKobo]
      properties:
        tiers: {type: array, items: {$ref: '#/components/schemas/TicketTier'}}
        sold: {type: integer}
        capacity: {type: integer, description: Leaves out the unsold tickets of archived tiers.}
        revenueKobo: {type: integer, format: int64}
        salesUrl: {type: string, description: The web page that sells the tickets of a public event.}
    TicketStatus: {type: string, enum: [valid, refunded]}
    TicketTier:
      type: object
      required: [id, eventId, name, description, priceKobo, quantity, sold, reserved, status, maxOrderQuantity]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        name: {type: string}
        description: {type: string}
        priceKobo: {type: integer, format: int64}
        quantity: {type: integer}
        sold: {type: integer}
        reserved: {type: integer}
        salesStart: {type: string, format: date-time}
        salesEnd: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/TicketTierStatus'}
        isHidden: {type: boolean}
        discountedPriceKobo:
          type: integer
          format: int64
          description: The price with the catalog's code. Only for a tier that the code unlocks or makes cheaper, whose order sends that code.
        maxOrderQuantity: {type: integer, description: Zero when the tier takes no orders.}
        revenueKobo: {type: integer, format: int64, description: The price paid for the tickets that are not refunded. Only in ticket sales.}
        subEvents:
          type: array
          description: What a ticket admits to. Absent unless the event has several sub-events.
          items: {$ref: '#/components/schemas/TierSubEvent'}
    TicketTierChanges:
      type: object
      additionalProperties: false
      properties:
        name: {$ref: '#/components/schemas/TicketTierName'}
        description: {$ref: '#/components/schemas/TicketTierDescription'}
        priceKobo: {$ref: '#/components/schemas/TicketPriceKobo'}
        quantity: {$ref: '#/components/schemas/TicketTierQuantity'}
        salesStart: {title: The sales start, type: string, format: date-time}
        salesEnd: {title: The sales end, type: string, format: date-time}
        clearSalesWindow: {type: boolean, description: Removes the stored times before `salesStart` and `salesEnd` apply.}
        isHidden: {type: boolean}
        isArchived: {type: boolean}
    TicketTierDescription: {title: The description, type: string, maxLength: 140}
    TicketTierInput:
      type: object
      additionalProperties: false
      required: [name, priceKobo, quantity]
      properties:
        name: {$ref: '#/components/schemas/TicketTierName'}
        description: {$ref: '#/components/schemas/TicketTierDescription'}
        priceKobo: {$ref: '#/components/schemas/TicketPriceKobo'}
        quantity: {$ref: '#/components/schemas/TicketTierQuantity'}
        salesStart: {title: The sales start, type: string, format: date-time}
        salesEnd: {title: The sales end, type: string, format: date-time}
        isHidden: {type: boolean, description: Shows and sells the tier only with a discount code that names it.}
    TicketTierName: {title: The name, type: string, minLength: 1, maxLength: 60}
    TicketTierPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TicketTier'}}
        nextCursor: {type: string, nullable: true}
    TicketTierQuantity: {title: The quantity, type: integer, minimum: 1, maximum: 50000}
    TicketTierStatus:
      type: string
      description: A tier is `reserved` while all of its unsold tickets are in open checkouts.
      enum: [on_sale, reserved, sold_out, scheduled, ended, archived]
    TicketTransferInput:
      type: object
      additionalProperties: false
      required: [guestId, name, contact]
      properties:
        guestId: {title: The holder, type: string, format: uuid, description: The ticket's `guestId` as the caller last read it.}
        name: {$ref: '#/components/schemas/HolderName'}
        contact: {$ref: '#/components/schemas/HolderContact'}
    TierReport:
      type: object
      required: [id, name, sold, quantity, revenueKobo]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        sold: {type: integer}
        quantity: {type: integer}
        revenueKobo: {type: integer, format: int64}
    TierSubEvent:
      type: object
      description: Has no venue, because the reader may hold no ticket.
      required: [id, title, startAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        startAt: {type: string, format: date-time}
    TimeBucket:
      type: object
      required: [startAt, count]
      properties:
        startAt: {type: string, format: date-time}
        count: {type: integer}
    TimeSeries:
      type: object
      description: Consecutive buckets, aligned to Lagos days. It has none when there is no data.
      required: [bucketMinutes, buckets]
      properties:
        bucketMinutes: {type: integer}
        buckets: {type: array, items: {$ref: '#/components/schemas/TimeBucket'}}
    Topic:
      type: string
      description: >-
        A part of an event's data. The response to a write lists the topics that it changed, separated by commas, in its `Changed-Topics` header.
      enum: [announcements, checkins, collection, event, gifts, guests, registry, shop, spray, staff, tickets, vendors, wallet]
    TransactionFilter: {title: The filter, type: string, enum: [spray, contribution, registry, ticket, shop, refund, payout]}
    TransactionKind:
      type: string
      enum: [credit, fee_correction, refund, refund_reversal, dispute, dispute_reversal, payout, payout_reversal]
    TransactionSource: {type: string, enum: [spray, contribution, registry, ticket, shop, top_up]}
    TransferAccount:
      type: object
      required: [enabled, status, hideSenderNames, isDelayed]
      properties:
        enabled: {type: boolean}
        status: {$ref: '#/components/schemas/TransferAccountStatus'}
        bankName: {type: string}
        accountNumber: {type: string, description: Present while the status is `active`.}
        accountName: {type: string}
        hideSenderNames: {type: boolean}
        isDelayed: {type: boolean, description: An attempt to create the account got no answer. The server keeps trying.}
        failureReason: {type: string, description: Why Paystack refused the account. It is written for the host.}
        details: {$ref: '#/components/schemas/TransferDetails'}
    TransferAccountChanges:
      type: object
      additionalProperties: false
      properties:
        enabled: {type: boolean}
        hideSenderNames: {type: boolean, description: Applies to earlier transfers too.}
    TransferAccountStatus:
      type: string
      enum: [unavailable, none, creating, active, failed, closed]
      description: '`unavailable` replaces `none` on a server without `PAYSTACK_TRANSFER_BANK`. `closed` is final.'
    TransferDetails:
      type: object
      description: What guests see of the account. It is absent unless the account is on and gifting is open.
      required: [bankName, accountNumber, accountName, showsSenderName]
      properties:
        bankName: {type: string}
        accountNumber: {type: string}
        accountName: {type: string}
        showsSenderName: {type: boolean}
        fund: {$ref: '#/components/schemas/TransferFund'}
    TransferFund:
      type: object
      description: The featured fund, which receives every transfer. Without one, a transfer is a spray.
      required: [id, title]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
    UpcomingMessages:
      type: object
      required: [queues, reminders, scheduled]
      properties:
        queues: {type: array, items: {$ref: '#/components/schemas/WhatsAppQueueSummary'}}
        reminders: {type: array, items: {$ref: '#/components/schemas/Reminder'}}
        scheduled: {type: array, items: {$ref: '#/components/schemas/Announcement'}}
    UploadedImage:
      type: object
      required: [id, url, width, height]
      properties:
        id: {type: string, format: uuid}
        url: {type: string}
        width: {type: integer}
        height: {type: integer}
    User:
      type: object
      required: [id, displayName, createdAt]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string, description: Empty until the user gives a name.}
        phone: {type: string}
        email: {type: string}
        pushToken: {type: string}
        createdAt: {type: string, format: date-time}
    UsherSession:
      type: object
      required: [token, user, eventId, eventTitle]
      properties:
        token: {type: string, description: A bearer token that can only scan at the event.}
        user: {$ref: '#/components/schemas/User'}
        eventId: {type: string, format: uuid}
        eventTitle: {type: string}
        checkpointId: {type: string, format: uuid}
    VariantChanges:
      type: object
      additionalProperties: false
      description: Without `id`, it changes the variant of that name, or adds one, which needs a price and a quantity.
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/VariantName'}
        priceKobo: {$ref: '#/components/schemas/VariantPriceKobo'}
        quantity: {$ref: '#/components/schemas/VariantQuantity'}
        isRemoved: {type: boolean, description: 'True deletes the variant, or archives it when it has orders. False restores it.'}
    VariantInput:
      type: object
      additionalProperties: false
      required: [name, priceKobo, quantity]
      properties:
        name: {$ref: '#/components/schemas/VariantName'}
        priceKobo: {$ref: '#/components/schemas/VariantPriceKobo'}
        quantity: {$ref: '#/components/schemas/VariantQuantity'}
    VariantName: {title: The variant’s name, type: string, maxLength: 40, description: May be empty for a product's only variant.}
    VariantPriceKobo: {title: The price, type: integer, format: int64, minimum: 10000, maximum: 1000000000}
    VariantQuantities:
      type: object
      required: [id, name, orderedCount, collectedCount, inStockCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        orderedCount: {type: integer}
        collectedCount: {type: integer}
        inStockCount: {type: integer, description: Includes the units in open checkouts.}
    VariantQuantity: {title: The quantity, type: integer, minimum: 0, maximum: 50000, description: Includes the units that are sold or reserved.}
    Vendor:
      type: object
      description: A vendor manager receives no amounts.
      required: [id, eventId, name, category, contact, assignment]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        name: {type: string}
        category: {type: string}
        contact: {type: string}
        phone: {type: string, description: 'The contact in E.164, when it is a phone number.'}
        assignment: {type: string}
        feeKobo: {type: integer, format: int64}
        paidKobo: {type: integer, format: int64}
        arrivedAt: {type: string, format: date-time}
    VendorFilter: {type: string, enum: [expected, arrived]}
    VendorInput:
      type: object
      description: Adding a vendor requires `name` and `category`.
      additionalProperties: false
      properties:
        name: {title: The name, type: string, maxLength: 100}
        category: {title: The category, type: string, maxLength: 40}
        contact: {title: The contact, type: string, maxLength: 100}
        assignment: {title: The assignment, type: string, maxLength: 200}
        feeKobo: {title: The agreed fee, type: integer, format: int64, minimum: 0, maximum: 100000000000}
        paidKobo: {title: The amount paid, type: integer, format: int64, minimum: 0, maximum: 100000000000}
        confirmOverpayment:
          type: boolean
          description: Without it, a change that leaves `paidKobo` above a non-zero `feeKobo` returns 409 `overpayment`.
    VendorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Vendor'}}
        nextCursor: {type: string, nullable: true}
    VendorTotals:
      type: object
      description: A vendor manager receives no amounts.
      required: [vendorCount, arrivedCount]
      properties:
        vendorCount: {type: integer}
        arrivedCount: {type: integer}
        feeKobo: {type: integer, format: int64}
        paidKobo: {type: integer, format: int64}
        owedKobo: {type: integer, format: int64, description: The sum of each vendor's unpaid fee.}
    Visibility: {type: string, enum: [public, private]}
    Wallet:
      type: object
      description: collectedKobo + toppedUpKobo − feeKobo − refundedKobo − paidOutKobo = pendingKobo + availableKobo.
      required:
        - eventId
        - availableKobo
        - pendingKobo
        - collectedKobo
        - toppedUpKobo
        - feeKobo
        - providerFeeKobo
        - platformFeeKobo
        - refundedKobo
        - paidOutKobo
        - unfundedRefundKobo
        - failedRefundKobo
        - openDisputeKobo
        - shortfallKobo
        - minPayoutKobo
        - maxPayoutKobo
        - canClose
        - isClosed
        - isFrozen
        - giftStyle
      properties:
        eventId: {type: string, format: uuid}
        availableKobo: {type: integer, format: int64, description: A refund or dispute can make it negative.}
        pendingKobo: {type: integer, format: int64}
        collectedKobo: {type: integer, format: int64, description: 'The gross of every payment by a guest, refunded or not.'}
        revenue: {type: array, description: '`collectedKobo` by source.', items: {$ref: '#/components/schemas/SourceRevenue'}}
        toppedUpKobo: {type: integer, format: int64, description: The gross of the hosts' top-ups.}
        feeKobo: {type: integer, format: int64}
        providerFeeKobo: {type: integer, format: int64}
        platformFeeKobo: {type: integer, format: int64}
        refundedKobo: {type: integer, format: int64, description: The net of refunds and disputes.}
        paidOutKobo: {type: integer, format: int64, description: Every payout that has not failed.}
        unfundedRefundKobo: {type: integer, format: int64, description: What buyers are owed in refunds that await funds.}
        failedRefundKobo: {type: integer, format: int64, description: 'What payers are owed in failed refunds, which stay debited.'}
        openDisputeKobo: {type: integer, format: int64, description: 'What payers claim in open disputes, which are debited.'}
        shortfallKobo: {type: integer, format: int64, description: What the wallet lacks to pay its refunds and not be negative.}
        topUpPriceKobo: {type: integer, format: int64, description: The shortfall plus Paystack's fee. Absent without a shortfall.}
        minPayoutKobo: {type: integer, format: int64}
        maxPayoutKobo: {type: integer, format: int64}
        canClose: {type: boolean, description: 'The event is over, money is available, and nothing is pending or owed.'}
        isClosed: {type: boolean}
        isFrozen: {type: boolean, description: 'An operator has blocked payouts, which are refused with 409 `wallet_frozen`.'}
        giftStyle: {$ref: '#/components/schemas/GiftStyle'}
        expectedSettlementAt:
          type: string
          format: date-time
          description: The day by which pending money usually settles. Absent when nothing is pending or that day has passed.
        bankAccount: {$ref: '#/components/schemas/BankAccount'}
    WalletTransaction:
      type: object
      required: [id, kind, label, grossKobo, feeKobo, providerFeeKobo, platformFeeKobo, isFeeEstimated, isRefunded, netKobo, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/TransactionKind'}
        source: {$ref: '#/components/schemas/TransactionSource'}
        label: {type: string, description: The payer's name or the payout's bank. Empty for an anonymous giver.}
        grossKobo: {type: integer, format: int64, description: What the payer or the bank sent or received.}
        feeKobo: {type: integer, format: int64}
        providerFeeKobo: {type: integer, format: int64}
        platformFeeKobo: {type: integer, format: int64}
        isFeeEstimated: {type: boolean, description: Settlement adds a fee_correction when the real fee differs.}
        isRefunded: {type: boolean, description: Refunds or disputes took back all of this credit.}
        netKobo: {type: integer, format: int64, description: The signed change to the wallet.}
        createdAt: {type: string, format: date-time}
        settledAt: {type: string, format: date-time, description: When a credit became available.}
        payout: {$ref: '#/components/schemas/Payout'}
    WalletTransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WalletTransaction'}}
        nextCursor: {type: string, nullable: true}
    WhatsAppLink:
      type: object
      required: [url]
      properties:
        url: {type: string}
    WhatsAppQueue:
      type: object
      description: '`previous` is the entry that the caller last sent or skipped.'
      required: [id, summary, message]
      properties:
        id: {type: string, format: uuid}
        summary: {$ref: '#/components/schemas/WhatsAppQueueSummary'}
        message: {type: string, description: 'The text, with its placeholders.'}
        next: {$ref: '#/components/schemas/QueueEntry'}
        previous: {$ref: '#/components/schemas/QueueEntry'}
        restriction: {$ref: '#/components/schemas/Restriction'}
    WhatsAppQueueChanges:
      type: object
      additionalProperties: false
      properties:
        message: {title: The message, type: string, maxLength: 1000, description: 'An invitation must keep `{link}`.'}
        isStopped: {type: boolean, description: True skips every pending guest. False puts every skipped guest back.}
    WhatsAppQueueSummary:
      type: object
      description: A queue of invitations has no `audience`.
      required: [id, pendingCount, sentCount, skippedCount]
      properties:
        id: {type: string, format: uuid}
        audience: {$ref: '#/components/schemas/AnnouncementAudience'}
        groupName: {$ref: '#/components/schemas/GroupFilter'}
        tableLabel: {$ref: '#/components/schemas/TableFilter'}
        subEventId: {$ref: '#/components/schemas/SubEventFilter'}
        pendingCount: {type: integer}
        sentCount: {type: integer}
        skippedCount: {type: integer}
    WrapUp:
      type: object
      description: Present once the event has ended or was cancelled.
      required: [pendingGiverCount, receivedKobo]
      properties:
        pendingGiverCount: {type: integer, description: The givers who are neither thanked nor skipped.}
        receivedKobo: {type: integer, format: int64, description: The closing account's total.}
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
