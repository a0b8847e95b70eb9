paths:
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
              schema: { $ref: '#/components/schemas/GuestPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/GuestInput' }
      responses:
        '201':
          description: The guest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guest' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/GuestCounts' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/GuestIdList' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/TableAssignment' }
      responses:
        '200':
          description: The number of guests changed. Ids that are not on the list are ignored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkGuestResult' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/GuestIdList' }
      responses:
        '200':
          description: The number of guests removed. Holders of a valid ticket stay on the list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkGuestResult' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/guests/{guestId}:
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
            schema: { $ref: '#/components/schemas/GuestChanges' }
      responses:
        '200':
          description: The guest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guest' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeGuest
      summary: Remove a guest, which revokes their link and pass
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/GuestId'
      responses:
        '204': { description: The guest was removed. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Guest' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/GuestGroupList' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/GroupRename' }
      responses:
        '200':
          description: The number of guests changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkGuestResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    GroupParameter: { name: groupName, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/GroupFilter' } }
    TableParameter: { name: tableLabel, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/TableFilter' } }
    GuestId: { name: guestId, in: path, required: true, schema: { type: string, format: uuid } }
    GuestFilterParameter: { name: filter, in: query, schema: { $ref: '#/components/schemas/GuestFilter' } }
  schemas:
    Rsvp: { title: The reply, type: string, enum: [invited, pending_request, accepted, declined, rejected] }
    InviteStatus: { type: string, enum: [not_sent, queued, sent, failed] }
    InviteChannel: { type: string, enum: [sms, email, whatsapp] }
    GuestFilter:
      title: The filter
      type: string
      description: >-
        `no_show` is accepted and not checked in, once the event is live. `not_sent` has neither a reply nor an invitation.
      enum: [all, invited, accepted, declined, pending_request, checked_in, no_show, not_sent, invite_failed]
    GroupFilter: { title: The group, type: string, maxLength: 60, description: Keeps one group. Empty keeps the guests without a group. }
    TableFilter: { title: The table, type: string, maxLength: 40, description: Keeps one table. Empty keeps the guests who need a seat and have none. }
    GuestGroup:
      type: object
      required: [name, guestCount, seatCount]
      properties:
        name: { type: string }
        guestCount: { type: integer }
        seatCount: { type: integer, description: The seats that its guests need. }
    GuestGroupList:
      type: object
      required: [groups]
      properties:
        groups: { type: array, items: { $ref: '#/components/schemas/GuestGroup' } }
    GroupRename:
      type: object
      additionalProperties: false
      required: [groupName, newName]
      properties:
        groupName: { title: The group, type: string, minLength: 1, maxLength: 60 }
        newName: { title: The name, type: string, maxLength: 60 }
    GuestInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { title: The name, type: string, maxLength: 100 }
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
        maxPartySize: { title: The party size, type: integer, minimum: 1, maximum: 100 }
        groupName: { title: The group, type: string, maxLength: 60 }
        tableLabel: { title: The table, type: string, maxLength: 40 }
        note: { title: The note, type: string, maxLength: 500 }
        subEventInvitations: { $ref: '#/components/schemas/SubEventInvitations' }
        rsvp:
          title: The reply
          type: string
          enum: [invited, accepted]
          description: '`accepted` adds a walk-in whose party is `maxPartySize`.'
    GuestChanges:
      type: object
      additionalProperties: false
      description: An empty string clears a contact, group, table or note.
      properties:
        name: { title: The name, type: string, maxLength: 100 }
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
        maxPartySize: { title: The party size, type: integer, minimum: 1, maximum: 100 }
        partySize: { title: The party size, type: integer, minimum: 1, maximum: 100 }
        groupName: { title: The group, type: string, maxLength: 60 }
        tableLabel: { title: The table, type: string, maxLength: 40 }
        note: { title: The note, type: string, maxLength: 500 }
        subEventInvitations: { $ref: '#/components/schemas/SubEventInvitations' }
        rsvp: { $ref: '#/components/schemas/Rsvp' }
        answers: { $ref: '#/components/schemas/Answers' }
        subEventReplies: { $ref: '#/components/schemas/SubEventReplies' }
    Guest:
      type: object
      required:
        [id, eventId, name, rsvp, partySize, maxPartySize, groupName, tableLabel, inviteUrl, inviteStatus, needsTicket, isRefunded, admittedCount]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        rsvp: { $ref: '#/components/schemas/Rsvp' }
        repliedAt: { type: string, format: date-time }
        partySize: { type: integer }
        maxPartySize: { type: integer }
        groupName: { type: string }
        tableLabel: { type: string }
        seatCount: { type: integer, description: The seats that the guest needs. Sent only to the host and co-hosts. }
        note: { type: string, description: Sent only to the host and co-hosts. Absent when empty. }
        inviteUrl: { type: string }
        inviteStatus: { $ref: '#/components/schemas/InviteStatus' }
        inviteChannel: { $ref: '#/components/schemas/InviteChannel' }
        inviteError: { type: string, description: 'Why the invitation failed or, with `not_sent`, why the guest was unreachable.' }
        inviteSentAt: { type: string, format: date-time }
        passCode: { type: string, description: Present while the guest is accepted. }
        cardNumber: { type: integer, description: Present on a numbered card. }
        needsTicket: { type: boolean, description: The guest asked to attend a ticketed event and accepts by buying a ticket. }
        ticketId: { type: string, format: uuid }
        ticketTierName: { type: string }
        isRefunded: { type: boolean }
        checkedInAt: { type: string, format: date-time }
        checkedInBy: { type: string, format: uuid }
        admittedCount: { type: integer }
        answers: { $ref: '#/components/schemas/Answers' }
        subEventReplies: { $ref: '#/components/schemas/SubEventReplies' }
    GuestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Guest' } }
        nextCursor: { type: string, nullable: true }
    GuestCounts:
      type: object
      description: '`expectedPeople` and `admittedPeople` count people. The others count guests, one pass each.'
      required: [all, invited, accepted, declined, pendingRequest, checkedIn, noShow, notSent, inviteFailed, expectedPeople, admittedPeople]
      properties:
        all: { type: integer }
        invited: { type: integer }
        accepted: { type: integer }
        declined: { type: integer }
        pendingRequest: { type: integer }
        checkedIn: { type: integer }
        noShow: { type: integer }
        notSent: { type: integer }
        inviteFailed: { type: integer }
        expectedPeople: { type: integer }
        admittedPeople: { type: integer }
    GuestIdList:
      type: object
      additionalProperties: false
      required: [guestIds]
      properties:
        guestIds: { title: The selection, type: array, maxItems: 20000, items: { type: string, format: uuid } }
    TableAssignment:
      type: object
      additionalProperties: false
      required: [guestIds, tableLabel]
      properties:
        guestIds: { title: The selection, type: array, maxItems: 20000, items: { type: string, format: uuid } }
        tableLabel: { title: The table, type: string, maxLength: 40, description: A new label creates a table. Empty to clear the table. }
    BulkGuestResult:
      type: object
      required: [changedCount]
      properties:
        changedCount: { type: integer }
