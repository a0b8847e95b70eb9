paths:
  /events/{id}/pledges:
    get:
      operationId: listPledges
      summary: List pledges, newest first
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Search'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PledgeStatus' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of pledges.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PledgePage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/PledgeInput' }
      responses:
        '201':
          description: The pledge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pledge' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/PledgeTotals' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/pledges/{pledgeId}:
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
              schema: { $ref: '#/components/schemas/Pledge' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/PledgeChanges' }
      responses:
        '200':
          description: The pledge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pledge' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removePledge
      summary: Delete a pledge that was entered by mistake
      description: Returns 409 `pledge_has_payments` while a gift counts towards it.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PledgeId'
      responses:
        '204': { description: The pledge and its link are gone. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/pledges/{pledgeId}/link:
    put:
      operationId: replacePledgeLink
      summary: Replace a pledge's personal link
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PledgeId'
      responses:
        '204': { description: The previous link no longer works. }
        default: { $ref: '#/components/responses/Error' }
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
        '204': { description: The reminder is queued. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/pledge-reminders:
    post:
      operationId: remindOpenPledges
      summary: Remind every open pledge that has a phone and no reminder today
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The reminders are queued. With nobody to remind the response is 409 `nobody_to_remind`. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    PledgeId: { name: pledgeId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    PledgeStatus: { title: The status, type: string, enum: [open, paid, written_off] }
    PledgeName: { title: The name, type: string, maxLength: 100 }
    PledgeAmountKobo: { title: The amount, type: integer, format: int64, minimum: 10000, maximum: 100000000000 }
    PledgePhone: { title: The phone number, type: string, maxLength: 40, description: An empty string is no phone. }
    PledgeInput:
      type: object
      additionalProperties: false
      required: [displayName, amountKobo]
      properties:
        displayName: { $ref: '#/components/schemas/PledgeName' }
        amountKobo: { $ref: '#/components/schemas/PledgeAmountKobo' }
        fundId: { type: string, format: uuid }
        guestId: { type: string, format: uuid }
        phone: { $ref: '#/components/schemas/PledgePhone' }
        dueAt: { title: The date, type: string, format: date-time, description: Only its day in Lagos matters. }
    PledgeChanges:
      type: object
      additionalProperties: false
      properties:
        displayName: { $ref: '#/components/schemas/PledgeName' }
        amountKobo: { $ref: '#/components/schemas/PledgeAmountKobo' }
        fundId: { title: The purpose, type: string, maxLength: 36, description: An empty string is no fund. Earlier payments keep theirs. }
        guestId: { title: The guest, type: string, maxLength: 36, description: An empty string is no guest. }
        phone: { $ref: '#/components/schemas/PledgePhone' }
        dueAt: { title: The date, type: string, maxLength: 40, description: An RFC 3339 time. An empty string is no date. }
        isReminderOn: { type: boolean }
        isWrittenOff: { type: boolean, description: True writes off the current balance. False undoes every write-off. }
    Pledge:
      type: object
      description: A list omits `payments`, `whatsAppUrl` and `restriction`.
      required: [id, eventId, displayName, amountKobo, paidKobo, writtenOffKobo, balanceKobo, status, isOverdue, isReminderOn, payUrl, createdAt]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        displayName: { type: string }
        amountKobo: { type: integer, format: int64 }
        paidKobo: { type: integer, format: int64, description: Paid and recorded gifts. It can exceed the amount. }
        writtenOffKobo: { type: integer, format: int64 }
        balanceKobo: { type: integer, format: int64, description: Never negative. }
        status: { $ref: '#/components/schemas/PledgeStatus' }
        fundId: { type: string, format: uuid }
        fundTitle: { type: string }
        guestId: { type: string, format: uuid }
        phone: { type: string }
        dueAt: { type: string, format: date-time }
        isOverdue: { type: boolean }
        isReminderOn: { type: boolean }
        remindAt: { type: string, format: date-time, description: 'When the automatic reminder goes, if it is on. Absent once that time has passed.' }
        payUrl: { type: string, description: The personal link. It is a secret. }
        createdAt: { type: string, format: date-time }
        payments: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/PledgePayment' } }
        lastReminder: { $ref: '#/components/schemas/ReminderOutcome' }
        whatsAppUrl: { type: string, description: Opens a chat with the reminder. It holds the personal link. }
        restriction: { $ref: '#/components/schemas/Restriction' }
    PledgePayment:
      type: object
      required: [id, method, amountKobo, isCounted, receivedAt]
      properties:
        id: { type: string, format: uuid, description: The gift's id. }
        method: { $ref: '#/components/schemas/GiftMethod' }
        amountKobo: { type: integer, format: int64 }
        isCounted: { type: boolean, description: 'False once the gift is voided, refunded or disputed.' }
        recordedByName: { type: string }
        receivedAt: { type: string, format: date-time }
    ReminderOutcome:
      type: object
      required: [status, createdAt]
      properties:
        status: { $ref: '#/components/schemas/MessageStatus' }
        cause: { type: string, description: Why it was not sent or is late. }
        createdAt: { type: string, format: date-time }
    PledgePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Pledge' } }
        nextCursor: { type: string, nullable: true }
    PledgeTotals:
      type: object
      required: [count, openCount, amountKobo, paidKobo, balanceKobo]
      properties:
        count: { type: integer }
        openCount: { type: integer }
        amountKobo: { type: integer, format: int64 }
        paidKobo: { type: integer, format: int64 }
        balanceKobo: { type: integer, format: int64, description: What is still pledged. }
