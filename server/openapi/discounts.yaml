paths:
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
              schema: { $ref: '#/components/schemas/DiscountCodePage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/DiscountCodeInput' }
      responses:
        '201':
          description: The code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiscountCode' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/discount-codes/{codeId}:
    patch:
      operationId: updateDiscountCode
      summary: Change, archive or restore a discount code
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: codeId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DiscountCodeChanges' }
      responses:
        '200':
          description: The code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiscountCode' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeDiscountCode
      summary: Delete a discount code, or archive it when it has orders
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: codeId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The code no longer works. }
        default: { $ref: '#/components/responses/Error' }
  /discount-links/{token}:
    get:
      operationId: getDiscountLink
      summary: Find the event of a discount code's link
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: Where the link leads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiscountLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DiscountCodeText:
      title: The code
      type: string
      maxLength: 100
      description: 3 to 32 letters, digits, hyphens or underscores. Case, marks and spaces do not matter.
    EnteredDiscountCode: { title: The code, type: string, maxLength: 100, description: 'The text of a code, or the token of its link.' }
    DiscountPercentOff: { title: The percentage, type: integer, minimum: 1, maximum: 100 }
    DiscountAmountOffKobo: { title: The amount, type: integer, format: int64, minimum: 100, maximum: 1000000000, description: Taken off each ticket. }
    DiscountMaxUses: { title: The number of tickets, type: integer, minimum: 1, maximum: 50000, description: Each ticket is one use. Absent for no limit. }
    DiscountTierIds:
      title: Ticket tiers
      description: Empty for every tier that is not hidden. A hidden tier is sold only with a code that names it.
      type: array
      maxItems: 50
      items: { type: string, format: uuid }
    DiscountCodeInput:
      type: object
      description: Has `percentOff` or `amountOffKobo`. A code that names a hidden tier may have neither.
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/DiscountCodeText' }
        percentOff: { $ref: '#/components/schemas/DiscountPercentOff' }
        amountOffKobo: { $ref: '#/components/schemas/DiscountAmountOffKobo' }
        maxUses: { $ref: '#/components/schemas/DiscountMaxUses' }
        tierIds: { $ref: '#/components/schemas/DiscountTierIds' }
        expiresAt: { title: The expiry, type: string, format: date-time }
    DiscountCodeChanges:
      type: object
      description: '`percentOff` and `amountOffKobo` replace each other. New terms apply to later orders only.'
      additionalProperties: false
      properties:
        code: { $ref: '#/components/schemas/DiscountCodeText' }
        percentOff: { $ref: '#/components/schemas/DiscountPercentOff' }
        amountOffKobo: { $ref: '#/components/schemas/DiscountAmountOffKobo' }
        maxUses: { $ref: '#/components/schemas/DiscountMaxUses' }
        tierIds: { $ref: '#/components/schemas/DiscountTierIds' }
        expiresAt: { title: The expiry, type: string, format: date-time }
        clearDiscount: { type: boolean, description: The code then only unlocks its hidden tiers. }
        clearMaxUses: { type: boolean }
        clearExpiry: { type: boolean }
        isArchived: { type: boolean }
    DiscountCodeStatus: { type: string, enum: [active, used_up, expired, archived] }
    DiscountCode:
      type: object
      required: [id, eventId, code, tierIds, status, useCount, reservedCount, revenueKobo, token, url]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        code: { type: string }
        percentOff: { type: integer }
        amountOffKobo: { type: integer, format: int64 }
        maxUses: { type: integer }
        tierIds: { $ref: '#/components/schemas/DiscountTierIds' }
        expiresAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/DiscountCodeStatus' }
        useCount: { type: integer, description: 'The tickets sold with the code, refunded ones included.' }
        reservedCount: { type: integer, description: The uses in open checkouts. }
        revenueKobo: { type: integer, format: int64, description: 'What buyers paid with the code, less refunds and disputes.' }
        token: { type: string }
        url: { type: string, description: Opens the event's tickets with the code applied. }
    DiscountCodePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DiscountCode' } }
        nextCursor: { type: string, nullable: true }
    DiscountLink:
      type: object
      required: [eventId, needsInvitation]
      properties:
        eventId: { type: string, format: uuid }
        needsInvitation: { type: boolean, description: 'The event is private, and the caller has no role in it.' }
        code: { type: string, description: Absent when the code no longer works. }
    AppliedDiscount:
      type: object
      required: [code, token]
      properties:
        code: { type: string }
        token: { type: string, description: 'Send it as `discountCode`, because the limit on wrong codes never refuses a token.' }
        percentOff: { type: integer }
        amountOffKobo: { type: integer, format: int64 }
        remainingUseCount: { type: integer, description: Only when it is below the size of a full order. }
