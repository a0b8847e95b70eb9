paths:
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
              schema: { $ref: '#/components/schemas/TicketTierPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/TicketTierInput' }
      responses:
        '201':
          description: The tier.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketTier' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/ticket-tiers/{tierId}:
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
            schema: { $ref: '#/components/schemas/TicketTierChanges' }
      responses:
        '200':
          description: The tier.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketTier' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeTicketTier
      summary: Delete a ticket tier, or archive it when it has orders
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TierId'
      responses:
        '204': { description: The tier is no longer on sale. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/TicketPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/tickets/{ticketId}/refund-preview:
    get:
      operationId: previewTicketRefund
      summary: Show what refunding a ticket would do to the wallet
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: ticketId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The consequences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundPreview' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/tickets/{ticketId}/refund:
    post:
      operationId: refundTicket
      summary: Refund a ticket in full, revoke its pass and release its stock
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: ticketId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The refunded ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/TicketSales' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/ticket-catalog:
    get:
      operationId: getTicketCatalog
      summary: Read the tiers that a buyer can choose from
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: inviteToken, in: query, schema: { type: string, maxLength: 100 } }
        - { name: discountCode, in: query, schema: { $ref: '#/components/schemas/EnteredDiscountCode' } }
      responses:
        '200':
          description: The event and its tiers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketCatalog' }
        default: { $ref: '#/components/responses/Error' }
  /ticket-orders:
    post:
      operationId: createTicketOrder
      summary: Reserve tickets for 35 minutes and start their checkout
      description: >-
        Without enough stock it returns 409 `sold_out`.
        A free order is complete at once, and its `checkoutUrl` shows the passes.
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketOrderInput' }
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/TicketOrder' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    TierId: { name: tierId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    TicketTierName: { title: The name, type: string, minLength: 1, maxLength: 60 }
    TicketTierDescription: { title: The description, type: string, maxLength: 140 }
    TicketPriceKobo: { title: The price, type: integer, format: int64, minimum: 0, maximum: 1000000000, description: Zero for a free tier. }
    TicketTierQuantity: { title: The quantity, type: integer, minimum: 1, maximum: 50000 }
    TicketTierInput:
      type: object
      additionalProperties: false
      required: [name, priceKobo, quantity]
      properties:
        name: { $ref: '#/components/schemas/TicketTierName' }
        description: { $ref: '#/components/schemas/TicketTierDescription' }
        priceKobo: { $ref: '#/components/schemas/TicketPriceKobo' }
        quantity: { $ref: '#/components/schemas/TicketTierQuantity' }
        salesStart: { title: The sales start, type: string, format: date-time }
        salesEnd: { title: The sales end, type: string, format: date-time }
        isHidden: { type: boolean, description: Shows and sells the tier only with a discount code that names it. }
    TicketTierChanges:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/TicketTierName' }
        description: { $ref: '#/components/schemas/TicketTierDescription' }
        priceKobo: { $ref: '#/components/schemas/TicketPriceKobo' }
        quantity: { $ref: '#/components/schemas/TicketTierQuantity' }
        salesStart: { title: The sales start, type: string, format: date-time }
        salesEnd: { title: The sales end, type: string, format: date-time }
        clearSalesWindow: { type: boolean, description: Removes the stored times before `salesStart` and `salesEnd` apply. }
        isHidden: { type: boolean }
        isArchived: { type: boolean }
    TicketTierStatus:
      type: string
      description: A tier is `reserved` while all of its unsold tickets are in open checkouts.
      enum: [on_sale, reserved, sold_out, scheduled, ended, archived]
    TicketTier:
      type: object
      required: [id, eventId, name, description, priceKobo, quantity, sold, reserved, status, maxOrderQuantity]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        priceKobo: { type: integer, format: int64 }
        quantity: { type: integer }
        sold: { type: integer }
        reserved: { type: integer }
        salesStart: { type: string, format: date-time }
        salesEnd: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/TicketTierStatus' }
        isHidden: { type: boolean }
        discountedPriceKobo:
          type: integer
          format: int64
          description: The price with the catalog's code. Only for a tier that the code unlocks or makes cheaper, whose order sends that code.
        maxOrderQuantity: { type: integer, description: Zero when the tier takes no orders. }
        revenueKobo: { type: integer, format: int64, description: The price paid for the tickets that are not refunded. Only in ticket sales. }
        subEvents:
          type: array
          description: What a ticket admits to. Absent unless the event has several sub-events.
          items: { $ref: '#/components/schemas/TierSubEvent' }
    TierSubEvent:
      type: object
      description: Has no venue, because the reader may hold no ticket.
      required: [id, title, startAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        startAt: { type: string, format: date-time }
    TicketTierPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketTier' } }
        nextCursor: { type: string, nullable: true }
    TicketSales:
      type: object
      required: [tiers, sold, capacity, revenueKobo]
      properties:
        tiers: { type: array, items: { $ref: '#/components/schemas/TicketTier' } }
        sold: { type: integer }
        capacity: { type: integer, description: Leaves out the unsold tickets of archived tiers. }
        revenueKobo: { type: integer, format: int64 }
        salesUrl: { type: string, description: The web page that sells the tickets of a public event. }
    TicketStatus: { type: string, enum: [valid, refunded] }
    Ticket:
      type: object
      required: [id, tierId, guestId, status, isDisputed, priceKobo, holderName, buyerName, createdAt]
      properties:
        id: { type: string, format: uuid }
        tierId: { type: string, format: uuid }
        guestId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TicketStatus' }
        isDisputed: { type: boolean, description: 'The status is `refunded` for now, and `valid` again if the dispute is won.' }
        refundStatus: { $ref: '#/components/schemas/RefundStatus' }
        priceKobo: { type: integer, format: int64, description: What was paid. }
        discountCode: { type: string, description: The code that the ticket was bought with. }
        isComplimentary: { type: boolean }
        inviteUrl: { type: string, description: The pass of a valid complimentary ticket. }
        holderName: { type: string }
        holderPhone: { type: string }
        holderEmail: { type: string }
        transferredAt: { type: string, format: date-time, description: The latest transfer. }
        buyerName: { type: string }
        buyerPhone: { type: string }
        buyerEmail: { type: string }
        checkedInAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    RefundPreview:
      type: object
      required: [walletDebitKobo, shortfallKobo]
      properties:
        walletDebitKobo: { type: integer, format: int64, description: What the refund takes from the wallet. }
        shortfallKobo: { type: integer, format: int64, description: The wallet's shortfall after the refund. }
    TicketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        nextCursor: { type: string, nullable: true }
    TicketCatalog:
      type: object
      required: [event, tiers, needsApproval]
      properties:
        event: { $ref: '#/components/schemas/Event' }
        tiers: { type: array, items: { $ref: '#/components/schemas/TicketTier' } }
        discount: { $ref: '#/components/schemas/AppliedDiscount' }
        discountError: { type: string, description: Why `discountCode` was refused. The tiers are then those without a code. }
        needsApproval: { type: boolean, description: The host must approve the caller before an order. }
        guestName: { type: string, description: The caller's name on the guest list. A ticket in that name joins their entry. }
        questions: { $ref: '#/components/schemas/AskedQuestions' }
    TicketOrderInput:
      type: object
      additionalProperties: false
      required: [tierId, quantity, buyerName]
      properties:
        tierId: { title: The ticket, type: string, format: uuid }
        quantity: { title: The number of tickets, type: integer, minimum: 1, maximum: 10 }
        buyerName: { title: Your name, type: string, maxLength: 100 }
        buyerPhone: { title: Phone number, type: string, maxLength: 40 }
        payerEmail: { title: Email, type: string, maxLength: 254 }
        inviteToken: { title: The invitation link, type: string, maxLength: 100 }
        discountCode: { $ref: '#/components/schemas/EnteredDiscountCode' }
        previousPaymentId: { $ref: '#/components/schemas/PreviousPaymentId' }
        expectedAmountKobo: { $ref: '#/components/schemas/ExpectedAmount' }
        attendeeNames:
          title: Attendee names
          description: The name on each pass. A missing or blank one is the buyer's.
          type: array
          maxItems: 10
          items: { title: A name, type: string, maxLength: 100 }
        attendeeContacts:
          title: Attendee contacts
          description: Where each pass is sent. A missing or blank one is the buyer's, and any other needs its attendee's name.
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/HolderContact' }
        companyName: { $ref: '#/components/schemas/CompanyName' }
        attendeeAnswers:
          title: The answers
          description: One element for each ticket.
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/Answers' }
    TicketPass:
      type: object
      required: [ticketId, guestId, holderName, status, isDisputed]
      properties:
        ticketId: { type: string, format: uuid }
        guestId: { type: string, format: uuid }
        holderName: { type: string }
        status: { $ref: '#/components/schemas/TicketStatus' }
        isDisputed: { type: boolean, description: 'The status is `refunded` for now, and `valid` again if the dispute is won.' }
        refundStatus: { $ref: '#/components/schemas/RefundStatus' }
        passCode: { type: string, description: Absent once the pass is revoked or transferred. }
        inviteUrl: { type: string, x-go-type-skip-optional-pointer: true, description: The page of this pass alone. Absent once it is transferred. }
        isTransferred: { type: boolean, x-go-type-skip-optional-pointer: true }
    TicketOrder:
      type: object
      required: [event, tierName, quantity, totalKobo, passes, isBuyerUnreachable]
      properties:
        event: { $ref: '#/components/schemas/Event' }
        tierName: { type: string }
        quantity: { type: integer }
        totalKobo: { type: integer, format: int64 }
        isBuyerUnreachable: { type: boolean, description: No SMS or email can bring the passes to the buyer. }
        passes: { type: array, description: Empty until the payment succeeds., items: { $ref: '#/components/schemas/TicketPass' } }
