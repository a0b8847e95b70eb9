paths:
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
            schema: { $ref: '#/components/schemas/SendInvitationsInput' }
      responses:
        '200':
          description: What was queued. Each outcome is marked on its guest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SendInvitationsResult' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/InvitationProgress' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/WhatsAppLink' }
        default: { $ref: '#/components/responses/Error' }
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations to the caller's verified contacts, current events first
      parameters:
        - { name: hasPass, in: query, description: Keeps the passes to events that are published or live., schema: { type: boolean } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of invitations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ReplyInput' }
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    InviteToken: { name: token, in: path, required: true, schema: { title: The link, type: string, maxLength: 200 } }
  schemas:
    MessageChannel: { title: The channel, type: string, enum: [sms, email] }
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
          items: { type: string, format: uuid }
          description: When absent, every guest with a contact for `channel` whose invitation is unsent or has failed.
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
        onlyFailed: { type: boolean, description: Keeps the guests whose invitation has failed. }
        channel: { $ref: '#/components/schemas/MessageChannel' }
        message: { title: The message, type: string, maxLength: 500, description: Is saved as the event's `invitationMessage`. }
    SendInvitationsResult:
      type: object
      required: [batchId, queuedCount, unreachableCount]
      properties:
        batchId: { type: string, format: uuid }
        queuedCount: { type: integer }
        unreachableCount: { type: integer, description: Guests who cannot receive a message on the channel. }
    InvitationProgress:
      type: object
      required: [queuedCount, sentCount, failedCount, unsentWithPhoneCount, unsentWithEmailCount, isDelayed]
      properties:
        queuedCount: { type: integer }
        sentCount: { type: integer }
        failedCount: { type: integer, description: Leaves out the guests who have replied. }
        isDelayed: { type: boolean, description: A queued invitation has failed temporarily and will be tried again. }
        unsentWithPhoneCount: { type: integer, description: The recipients of an SMS request without `guestIds`. }
        unsentWithEmailCount: { type: integer, description: The recipients of an email request without `guestIds`. }
    WhatsAppLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
    ReplyInput:
      type: object
      description: '`rsvp` answers each of the guest''s sub-events that `subEventReplies` omits, apart from those that have admitted them.'
      additionalProperties: false
      required: [rsvp]
      properties:
        rsvp: { $ref: '#/components/schemas/Rsvp' }
        partySize: { title: The party size, type: integer, minimum: 1, maximum: 100 }
        subEventReplies: { $ref: '#/components/schemas/SubEventReplies' }
        answers: { $ref: '#/components/schemas/Answers' }
    InvitationState:
      type: string
      description: What the guest's reply, ticket and check-in and the event's status add up to.
      enum: [invited, going, checked_in, declined, awaiting_approval, awaiting_ticket, rejected, refunded, cancelled, ended]
    EventLinks:
      type: object
      description: What a guest can open from the event's page now.
      required: [hasTickets, hasSpray, giftStyle, hasGifts, hasBoard, publicSlug]
      properties:
        hasTickets: { type: boolean }
        hasShop: { type: boolean, x-go-type-skip-optional-pointer: true }
        hasSpray: { type: boolean }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        hasGifts: { type: boolean, description: Funds or registry items. }
        leadFund: { $ref: '#/components/schemas/Fund' }
        hasBoard: { type: boolean }
        publicSlug: { type: string }
    Invitation:
      type: object
      required: [id, token, state, event, guest]
      description: Lists omit `hostName`, `links` and `refundStatus`. The guest has no contacts or group, because a personal link can be forwarded.
      properties:
        id: { type: string, format: uuid, description: The guest's id. }
        token: { type: string }
        state: { $ref: '#/components/schemas/InvitationState' }
        event: { $ref: '#/components/schemas/Event' }
        guest: { $ref: '#/components/schemas/Guest' }
        hostName: { type: string, description: 'The event''s `hostedBy`, or else the host''s own name.' }
        partySizeLimit: { type: integer, description: 'The largest party with which the guest can accept now, which falls after `replyBy`. 0 when they cannot.' }
        checkedInSubEventIds:
          type: array
          description: The guest's sub-events whose entry has admitted them. Absent unless the event has several.
          x-go-type-skip-optional-pointer: true
          items: { type: string, format: uuid }
        updates:
          type: array
          description: The latest announcements to this guest, newest first. Lists omit it.
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/HostUpdate' }
        links: { $ref: '#/components/schemas/EventLinks' }
        refundStatus: { $ref: '#/components/schemas/RefundStatus' }
        questions: { $ref: '#/components/schemas/AskedQuestions' }
    InvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { type: string, nullable: true }
