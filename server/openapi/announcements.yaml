paths:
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
          description: A page of announcements, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnnouncementPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendAnnouncement
      summary: Send a message to a part of the guest list
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnnouncementInput' }
      responses:
        '201':
          description: The announcement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AnnouncementAudience:
      title: The audience
      type: string
      description: A value of `GuestFilter`. No audience includes requests that were not approved, or refunded tickets.
      enum: [all, accepted, invited, checked_in, no_show]
    AnnouncementInput:
      type: object
      additionalProperties: false
      required: [message, audience, channel]
      description: With the `sms` channel, a guest who cannot receive an SMS gets an email.
      properties:
        message: { title: The message, type: string, maxLength: 400 }
        audience: { $ref: '#/components/schemas/AnnouncementAudience' }
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        channel: { $ref: '#/components/schemas/MessageChannel' }
    Announcement:
      type: object
      required: [id, message, audience, reachedCount, unreachableCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        message: { type: string }
        audience: { $ref: '#/components/schemas/AnnouncementAudience' }
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        reachedCount: { type: integer, description: Guests for whom a message was queued. }
        unreachableCount: { type: integer }
        createdAt: { type: string, format: date-time }
    AnnouncementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
        nextCursor: { type: string, nullable: true }
