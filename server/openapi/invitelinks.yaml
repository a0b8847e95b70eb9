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
