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
          description: A page of announcements, latest `sendAt` first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnnouncementPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/AnnouncementInput' }
      responses:
        '201':
          description: The announcement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/announcements/{announcementId}:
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
            schema: { $ref: '#/components/schemas/AnnouncementChanges' }
      responses:
        '200':
          description: The announcement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelAnnouncement
      summary: Delete an announcement that has not gone out
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/AnnouncementId'
      responses:
        '204': { description: It is deleted. }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/AnnouncementInput' }
      responses:
        '200':
          description: The counts if it were sent now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnnouncementPreview' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/AnnouncementInput' }
      responses:
        '200':
          description: The length, with the event's title.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SmsLength' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/announcement-audience:
    get:
      operationId: listAnnouncementAudience
      summary: List the guests whom an announcement would reach or miss
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: audience, in: query, description: The default is `all`., schema: { $ref: '#/components/schemas/AnnouncementAudience' } }
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
        - { name: channel, in: query, description: The default is `sms`., schema: { $ref: '#/components/schemas/AnnouncementChannel' } }
        - { name: reach, in: query, description: The default is `reached`., schema: { $ref: '#/components/schemas/AudienceReach' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of guests, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AudienceGuestPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/UpcomingMessages' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ReminderInput' }
      responses:
        '200':
          description: The reminder.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reminder' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    AnnouncementId: { name: announcementId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    AnnouncementAudience:
      title: The audience
      type: string
      description: >-
        A value of `GuestFilter`. No audience includes guests who were never invited, requests that were not approved,
        or refunded tickets.
      enum: [all, accepted, invited, checked_in, no_show]
    AnnouncementChannel:
      title: The channel
      type: string
      description: With `sms`, a guest who cannot receive an SMS gets an email. `whatsapp` starts a WhatsApp queue with the announcement's id.
      enum: [sms, whatsapp, email]
    AnnouncementText:
      title: The message
      type: string
      maxLength: 400
      description: '`{name}` becomes the guest''s name and `{link}` their personal link.'
    AnnouncementStatus:
      type: string
      description: '`stopped` was scheduled for an event that was then cancelled or taken down.'
      enum: [scheduled, sent, stopped]
    AnnouncementInput:
      type: object
      additionalProperties: false
      required: [message, audience, channel]
      properties:
        message: { $ref: '#/components/schemas/AnnouncementText' }
        audience: { $ref: '#/components/schemas/AnnouncementAudience' }
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
        channel: { $ref: '#/components/schemas/AnnouncementChannel' }
        sendAt: { title: The send time, type: string, format: date-time, description: 'A future time, at which the audience is resolved. Not for `whatsapp`.' }
    AnnouncementSegment:
      type: object
      additionalProperties: false
      description: Replaces the group, the table and the sub-event.
      properties:
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
    AnnouncementChanges:
      type: object
      additionalProperties: false
      properties:
        message: { $ref: '#/components/schemas/AnnouncementText' }
        audience: { $ref: '#/components/schemas/AnnouncementAudience' }
        segment: { $ref: '#/components/schemas/AnnouncementSegment' }
        channel: { $ref: '#/components/schemas/AnnouncementChannel' }
        sendAt: { title: The send time, type: string, format: date-time }
        sendNow: { type: boolean }
    Announcement:
      type: object
      description: Each count is of guests, and is 0 until the announcement goes out. One that was sent before outcomes were kept has no `channel`.
      required: [id, message, audience, status, sendAt, reachedCount, queuedCount, sentCount, failedCount, unreachableCount, staleCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        message: { type: string }
        audience: { $ref: '#/components/schemas/AnnouncementAudience' }
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
        channel: { $ref: '#/components/schemas/AnnouncementChannel' }
        reminderKind: { $ref: '#/components/schemas/ReminderKind' }
        status: { $ref: '#/components/schemas/AnnouncementStatus' }
        sendAt: { type: string, format: date-time, description: When it goes or went out. }
        reachedCount: { type: integer, description: 'Guests for whom a message was queued, whatever its outcome.' }
        queuedCount: { type: integer }
        sentCount: { type: integer }
        failedCount: { type: integer }
        unreachableCount: { type: integer }
        staleCount: { type: integer }
        createdAt: { type: string, format: date-time }
    AnnouncementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
        nextCursor: { type: string, nullable: true }
    AnnouncementPreview:
      type: object
      required: [countByAudience, reachedCount, unreachableCount, uninvitedCount, withoutPhoneCount, emailCount, smsCount, dailySmsLimit, remainingSmsCount]
      properties:
        countByAudience: { type: object, additionalProperties: { type: integer }, description: The guests of each audience in the group and table. }
        reachedCount: { type: integer }
        unreachableCount: { type: integer }
        uninvitedCount: { type: integer, description: Guests who are left out because they were never invited. }
        withoutPhoneCount: { type: integer }
        emailCount: { type: integer }
        smsCount: { type: integer, description: Guests who share a phone and get the same text count once. }
        dailySmsLimit: { type: integer }
        remainingSmsCount: { type: integer, description: What is left of today's limits. }
    SmsLength:
      type: object
      required: [length, capacity, segmentCount]
      properties:
        length: { type: integer }
        capacity: { type: integer, description: The characters that fit `segmentCount` segments. }
        segmentCount: { type: integer }
    AudienceReach: { type: string, enum: [reached, unreachable, uninvited] }
    AudienceGuest:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        cause: { type: string, description: Why they are unreachable. }
    AudienceGuestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AudienceGuest' } }
        nextCursor: { type: string, nullable: true }
    ReminderKind: { title: The reminder, type: string, enum: [reply_by, day_before] }
    ReminderState:
      type: string
      description: Only an `available` reminder can be switched on.
      enum: [available, sent, no_date, too_late, event_closed]
    ReminderInput:
      type: object
      additionalProperties: false
      required: [kind, isOn]
      properties:
        kind: { $ref: '#/components/schemas/ReminderKind' }
        isOn: { type: boolean }
    Reminder:
      type: object
      required: [kind, isOn, state, audience, guestCount, message]
      properties:
        kind: { $ref: '#/components/schemas/ReminderKind' }
        isOn: { type: boolean }
        state: { $ref: '#/components/schemas/ReminderState' }
        sendAt: { type: string, format: date-time, description: 'When it goes, would go if it were on, or went.' }
        audience: { $ref: '#/components/schemas/AnnouncementAudience' }
        guestCount: { type: integer, description: The audience now. }
        message: { type: string }
        subEventId: { type: string, format: uuid, description: 'The sub-event that `message` names. The reminder itself names each guest''s own.' }
    UpcomingMessages:
      type: object
      required: [queues, reminders, scheduled]
      properties:
        queues: { type: array, items: { $ref: '#/components/schemas/WhatsAppQueueSummary' } }
        reminders: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        scheduled: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
    HostUpdate:
      type: object
      description: An announcement as one of its guests reads it.
      required: [id, message, sentAt]
      properties:
        id: { type: string, format: uuid }
        message: { type: string }
        sentAt: { type: string, format: date-time }
