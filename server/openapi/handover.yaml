paths:
  /events/{id}/handover:
    get:
      operationId: getHandover
      summary: Read the host's latest offer, and what a handover would pass on
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The state of the handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: offerHandover
      summary: Offer the event to a phone number or an email address, with or without an account
      description: >-
        Needs a code verified in the last 15 minutes (403 `verification_required`). Repeating the open offer changes nothing.
        The conflicts are `handover_pending`, `payout_in_progress`, `wallet_frozen`, `negative_wallet`, `refunds_owed` and `event_removed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HandoverInput' }
      responses:
        '200':
          description: The event, which the caller still hosts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelHandover
      summary: Cancel the open offer as the host, or decline it as its recipient
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The offer is not open and was not accepted. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/handover/accept:
    post:
      operationId: acceptHandover
      summary: Become the host of an event that was offered to the caller
      description: >-
        Needs a code verified in the last 15 minutes, and can be repeated.
        It has the wallet's conflicts of an offer, and `handover_closed` and `transfer_account_limit`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event, which the caller now hosts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /me/handover-offers:
    get:
      operationId: listReceivedOffers
      summary: List the open offers to the caller's contacts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of offers, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedOfferPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/handover-offers/{offerId}:
    get:
      operationId: getReceivedOffer
      summary: Read an offer to one of the caller's contacts
      parameters:
        - { name: offerId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The offer's status and, while it is open, its terms.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedOfferState' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    HandoverStatus: { type: string, enum: [open, accepted, declined, cancelled, expired] }
    HandoverInput:
      type: object
      description: Exactly one of `phone` and `email`.
      additionalProperties: false
      properties:
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
        name: { title: The name, type: string, maxLength: 80, description: Only the host sees it. }
    SentOffer:
      type: object
      description: It has no contact once its recipient has deleted their account.
      required: [name, status, expiresAt]
      properties:
        name: { type: string, description: 'As the host typed it, or empty.' }
        phone: { type: string }
        email: { type: string }
        status: { $ref: '#/components/schemas/HandoverStatus' }
        expiresAt: { type: string, format: date-time }
    Handover:
      type: object
      required: [balanceKobo]
      properties:
        balanceKobo: { type: integer, format: int64, description: Pending plus available. }
        bankAccount: { $ref: '#/components/schemas/BankAccount' }
        refusal: { type: string, description: 'Why the event cannot be handed over now, written for the host.' }
        offer: { $ref: '#/components/schemas/SentOffer' }
    ReceivedOffer:
      type: object
      required: [id, hostName, expiresAt, title, startAt, venue, eventStatus, themeColor, coverPattern]
      properties:
        id: { type: string, format: uuid }
        hostName: { type: string }
        expiresAt: { type: string, format: date-time }
        title: { type: string }
        startAt: { type: string, format: date-time }
        venue: { type: string }
        eventStatus: { $ref: '#/components/schemas/EventStatus' }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
        coverUrl: { type: string }
    ReceivedOfferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReceivedOffer' } }
        nextCursor: { type: string, nullable: true }
    OfferTerms:
      type: object
      required: [offer, balanceKobo]
      properties:
        offer: { $ref: '#/components/schemas/ReceivedOffer' }
        balanceKobo: { type: integer, format: int64, description: Pending plus available. }
        refusal: { type: string, description: 'Why the offer cannot be accepted now, written for its recipient.' }
    ReceivedOfferState:
      type: object
      required: [eventId, status]
      properties:
        eventId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/HandoverStatus' }
        terms: { $ref: '#/components/schemas/OfferTerms' }
