paths:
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
              schema: { $ref: '#/components/schemas/InviteLinkPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/InviteLinkInput' }
      responses:
        '201': { $ref: '#/components/responses/SavedInviteLink' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/invite-links/{linkId}:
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
            schema: { $ref: '#/components/schemas/InviteLinkChanges' }
      responses:
        '200': { $ref: '#/components/responses/SavedInviteLink' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeInviteLink
      summary: Remove a link and keep its guests
      description: The main link returns 409 `main_link`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/InviteLinkId'
      responses:
        '204': { description: The link was removed. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/invite-links/{linkId}/replace:
    post:
      operationId: replaceInviteLink
      summary: Give a link a new URL and revoke the old one
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/InviteLinkId'
      responses:
        '200': { $ref: '#/components/responses/SavedInviteLink' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Picture' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/SharedInvitation' }
        default: { $ref: '#/components/responses/Error' }
  /invite-links/{token}/replies:
    post:
      operationId: replyToInviteLink
      summary: Accept or decline through an invite link
      description: >-
        A contact that is already on the guest list returns 403 `verification_required`, and a client address with too many replies
        429 `address_limit`. A `code` from `/auth/code`, or a session that owns the contact, lifts both.
        A party that does not fit returns 409 `link_full`.
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteLinkReplyInput' }
      responses:
        '201':
          description: The guest's personal link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InviteLinkReply' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    InviteLinkId: { name: linkId, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    SavedInviteLink:
      description: The link.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/InviteLink' }
  schemas:
    InviteLinkInput:
      type: object
      additionalProperties: false
      properties:
        groupName: { title: The group, type: string, maxLength: 60, description: The group that the link's guests join. }
        seatLimit: { title: The seat limit, type: integer, minimum: 1, maximum: 1000000, description: In people. Without it there is no limit. }
        maxPartySize: { title: The party limit, type: integer, minimum: 1, maximum: 100, description: Includes the guest. The default is 2. }
        requireApproval: { type: boolean, description: The event's own `requireApproval` applies as well. }
    InviteLinkChanges:
      type: object
      additionalProperties: false
      properties:
        groupName: { title: The group, type: string, maxLength: 60 }
        seatLimit: { title: The seat limit, type: integer, minimum: 0, maximum: 1000000, description: 0 removes the limit. }
        maxPartySize: { title: The party limit, type: integer, minimum: 1, maximum: 100 }
        requireApproval: { type: boolean }
        isClosed: { type: boolean }
    InviteLink:
      type: object
      required:
        [id, eventId, token, url, shareText, whatsAppUrl, isMain, groupName, maxPartySize, requireApproval, isClosed, takenSeatCount, pendingSeatCount]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        token: { type: string }
        url: { type: string, description: It is not found until the event is published. }
        shareText: { type: string, description: A chat message that ends with `url`. }
        whatsAppUrl: { type: string, description: Opens WhatsApp's chooser with `shareText`. }
        isMain: { type: boolean, description: Every event has one main link. }
        groupName: { type: string }
        seatLimit: { type: integer }
        maxPartySize: { type: integer }
        requireApproval: { type: boolean }
        isClosed: { type: boolean }
        takenSeatCount: { type: integer, description: The people who hold a seat of this link. }
        pendingSeatCount: { type: integer, description: The people who await approval. They hold no seat. }
    InviteLinkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InviteLink' } }
        nextCursor: { type: string, nullable: true }
    SharedInvitation:
      type: object
      required: [token, event, hostName, maxPartySize, needsApproval, needsTicket]
      properties:
        token: { type: string }
        event: { $ref: '#/components/schemas/Event' }
        hostName: { type: string }
        maxPartySize: { type: integer, description: The largest party that the link has room for. }
        needsApproval: { type: boolean }
        needsTicket: { type: boolean }
        restriction: { $ref: '#/components/schemas/Restriction' }
        questions: { $ref: '#/components/schemas/AskedQuestions' }
    InviteLinkRsvp: { title: The reply, type: string, enum: [accepted, declined] }
    InviteLinkReplyInput:
      type: object
      description: Exactly one of `phone` and `email`. An acceptance covers the sub-events that `subEventReplies` omits, and a decline covers all.
      additionalProperties: false
      required: [name, rsvp]
      properties:
        name: { title: Your name, type: string, maxLength: 100 }
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
        rsvp: { $ref: '#/components/schemas/InviteLinkRsvp' }
        partySize: { title: The party size, type: integer, minimum: 1, maximum: 100 }
        code: { title: The code, type: string, maxLength: 20 }
        subEventReplies: { $ref: '#/components/schemas/SubEventReplies' }
        answers: { $ref: '#/components/schemas/Answers' }
    InviteLinkReply:
      type: object
      required: [inviteUrl, token, state]
      properties:
        inviteUrl: { type: string }
        token: { type: string, description: The token of `inviteUrl`. }
        state: { $ref: '#/components/schemas/InvitationState' }
