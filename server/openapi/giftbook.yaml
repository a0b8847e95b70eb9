paths:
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
        - { name: source, in: query, schema: { $ref: '#/components/schemas/GiftSource' } }
        - { name: method, in: query, schema: { $ref: '#/components/schemas/GiftMethod' } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/GiftKind' } }
        - { name: fundId, in: query, schema: { type: string, format: uuid } }
        - { name: roundId, in: query, schema: { type: string, format: uuid } }
        - { name: thanked, in: query, description: 'An anonymous, refunded or voided gift matches neither value.', schema: { type: boolean } }
        - { name: hidden, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: A page of gifts, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GiftPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/GiftTotals' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/GiftOptions' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/GiverSuggestionPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/RecordedGiftInput' }
      responses:
        '201':
          description: The gift.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gift' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/recorded-gifts/{giftId}/void:
    post:
      operationId: voidGift
      summary: Stop counting a recorded gift
      description: A gift that is already voided keeps its first reason. A paid gift returns 409 `gift_paid`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: giftId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reason]
              properties:
                reason: { title: The reason, type: string, maxLength: 200 }
      responses:
        '200':
          description: The gift.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gift' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    GiftSource: { title: The source, type: string, enum: [paid, recorded] }
    GiftStatus:
      type: string
      description: A paid gift is `succeeded` or `refunded`, and a recorded one `recorded` or `voided`. A disputed gift is `refunded`.
      enum: [succeeded, refunded, recorded, voided]
    Gift:
      type: object
      required: [id, eventId, kind, method, status, amountKobo, feeKobo, netKobo, refundedKobo, quantity, anonymous, hidden, isNameHidden, isHiddenByGiver, reference, createdAt]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/GiftKind' }
        method: { $ref: '#/components/schemas/GiftMethod' }
        status: { $ref: '#/components/schemas/GiftStatus' }
        amountKobo: { type: integer, format: int64, description: 'Zero for an item, and the remainder of a partly refunded gift.' }
        feeKobo: { type: integer, format: int64 }
        netKobo: { type: integer, format: int64, description: What the gift has left in the wallet. }
        refundedKobo: { type: integer, format: int64, description: The part of the payment that is refunded or disputed. }
        quantity: { type: integer, description: The units of an item or a registry gift. Otherwise 1. }
        anonymous: { type: boolean, description: 'An anonymous gift has no `displayName`, `guestId`, `pledgeId` or `thankedAt`.' }
        displayName: { type: string }
        message: { type: string }
        hidden: { type: boolean, description: The board shows neither the name nor the message. }
        isNameHidden: { type: boolean, description: Every paid gift under this name is hidden. }
        isHiddenByGiver: { type: boolean, description: 'The payer of a pledge hid the gift, so it cannot be restored.' }
        reference: { type: string, description: 'The reference on the payer''s receipt, or the id of a recorded gift.' }
        createdAt: { type: string, format: date-time, description: When the gift was confirmed or recorded. }
        fundId: { type: string, format: uuid }
        registryItemId: { type: string, format: uuid }
        purposeTitle: { type: string, description: The fund's title or the registry item's name. }
        roundId: { type: string, format: uuid }
        roundTitle: { type: string }
        guestId: { type: string, format: uuid }
        pledgeId: { type: string, format: uuid }
        thankedAt: { type: string, format: date-time }
        description: { type: string, description: What a recorded item is. }
        note: { type: string }
        recordedByName: { type: string, description: Absent once that account is deleted. }
        voidedAt: { type: string, format: date-time }
        voidedByName: { type: string, description: Absent once that account is deleted. }
        voidReason: { type: string }
    GiftPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Gift' } }
        nextCursor: { type: string, nullable: true }
    GiftTotals:
      type: object
      required: [paidCount, paidKobo, recordedCount, cashKobo, transferKobo, chequeKobo, itemCount, pledgeCount, pledgedKobo]
      properties:
        paidCount: { type: integer }
        paidKobo: { type: integer, format: int64, description: Before fees. It is the board's total. }
        recordedCount: { type: integer }
        cashKobo: { type: integer, format: int64 }
        transferKobo: { type: integer, format: int64 }
        chequeKobo: { type: integer, format: int64 }
        itemCount: { type: integer, description: The sum of the recorded items' quantities. }
        pledgeCount: { type: integer }
        pledgedKobo: { type: integer, format: int64, description: What is still pledged. No other total includes it. }
    GiftOptions:
      type: object
      required: [giftStyle, funds, rounds]
      properties:
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        funds: { type: array, items: { $ref: '#/components/schemas/FundOption' } }
        rounds: { type: array, description: 'The rounds that have gifts, including removed ones.', items: { $ref: '#/components/schemas/RoundOption' } }
    FundOption:
      type: object
      required: [id, title, isFeatured, isArchived]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        isFeatured: { type: boolean }
        isArchived: { type: boolean }
    RoundOption:
      type: object
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
    GiverSuggestion:
      type: object
      required: [id, name, groupName, tableLabel]
      properties:
        id: { type: string, format: uuid, description: The guest's id. }
        name: { type: string }
        groupName: { type: string }
        tableLabel: { type: string }
    GiverSuggestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GiverSuggestion' } }
        nextCursor: { type: string, nullable: true }
    RecordedGiftMethod: { title: The method, type: string, enum: [cash, transfer, cheque, item] }
    RecordedGiftKind: { title: The purpose, type: string, description: The purpose of a gift without a fund. The default is `general`., enum: [general, spray] }
    RecordedAmountKobo: { title: The amount, type: integer, format: int64, minimum: 1, maximum: 100000000000 }
    RecordedGiverName: { title: The name, type: string, maxLength: 100, description: A blank name or "Anonymous" makes the gift anonymous. }
    RecordedGiftInput:
      type: object
      additionalProperties: false
      description: An item takes `description` and `quantity`. Every other method requires `amountKobo`, and can have a `pledgeId`.
      required: [method]
      properties:
        method: { $ref: '#/components/schemas/RecordedGiftMethod' }
        amountKobo: { $ref: '#/components/schemas/RecordedAmountKobo' }
        displayName: { $ref: '#/components/schemas/RecordedGiverName' }
        guestId: { type: string, format: uuid, description: The guest's name is the default of `displayName`. }
        kind: { $ref: '#/components/schemas/RecordedGiftKind' }
        fundId: { type: string, format: uuid, description: The fund can be archived. }
        pledgeId: { type: string, format: uuid }
        description: { title: The description, type: string, maxLength: 100 }
        quantity: { title: The quantity, type: integer, minimum: 1, maximum: 100000 }
        note: { title: The note, type: string, maxLength: 200 }
