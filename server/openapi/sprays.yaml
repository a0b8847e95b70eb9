paths:
  /events/{id}/spray-config:
    get:
      operationId: getSprayConfig
      summary: Get an event's spray settings and links
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/SprayConfigResult' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSprayConfig
      summary: Pause spraying, or change its amounts or what the board shows
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SprayConfigChanges' }
      responses:
        '200': { $ref: '#/components/responses/SprayConfigResult' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/spray-config/replace-link:
    post:
      operationId: replaceSprayLink
      summary: Revoke the spray link or the big-screen link and issue a new one
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [link]
              properties:
                link: { $ref: '#/components/schemas/SprayLink' }
      responses:
        '200': { $ref: '#/components/responses/SprayConfigResult' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/spray-config/table-cards:
    post:
      operationId: signTableCardsLink
      summary: Get a 15-minute link to printable table cards with the spray QR code
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /spray-pages/{publicSlug}:
    get:
      operationId: getSprayPage
      summary: Get what the holder of a spray link may see
      security: []
      parameters:
        - { name: publicSlug, in: path, required: true, schema: { title: The link, type: string, maxLength: 100 } }
      responses:
        '200':
          description: The event's title, branding and amounts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SprayPage' }
        default: { $ref: '#/components/responses/Error' }
  /sprays:
    post:
      operationId: startSpray
      summary: Start the checkout of a spray
      description: Returns 409 `gifting_closed` while spraying is paused or the event is neither published nor live.
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SprayInput' }
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/notes:
    get:
      operationId: getNoteStack
      summary: Get the notes of a confirmed spray
      description: Returns 409 `gift_not_counted` before the payment is confirmed and after a refund.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The notes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NoteStack' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: throwNotes
      summary: Throw notes across the big screen
      description: >-
        `thrownCount` is the total so far, so a repeated or late request throws nothing.
        It is clamped to the gift's `noteCount`. No money moves.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [thrownCount]
              properties:
                thrownCount: { title: The number of notes, type: integer, minimum: 0, maximum: 50 }
      responses:
        '204': { description: The notes were thrown. }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    SprayConfigResult:
      description: The settings.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SprayConfig' }
  schemas:
    SprayLink: { title: The link, type: string, enum: [spray, big_screen] }
    SprayConfig:
      type: object
      required:
        - eventId
        - enabled
        - isOpen
        - presetsKobo
        - minKobo
        - maxKobo
        - giftStyle
        - hideAmounts
        - hideLeaderboard
        - publicSlug
        - sprayUrl
        - bigScreenUrl
        - sprayCount
        - sprayTotalKobo
      properties:
        eventId: { type: string, format: uuid }
        enabled: { type: boolean }
        isOpen: { type: boolean, description: Spraying is enabled and the event is published or live. }
        presetsKobo: { type: array, items: { type: integer, format: int64 } }
        minKobo: { type: integer, format: int64 }
        maxKobo: { type: integer, format: int64 }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        hideAmounts: { type: boolean }
        hideLeaderboard: { type: boolean }
        publicSlug: { type: string }
        sprayUrl: { type: string }
        bigScreenUrl: { type: string }
        sprayCount: { type: integer }
        sprayTotalKobo: { type: integer, format: int64 }
    SprayConfigChanges:
      type: object
      additionalProperties: false
      properties:
        enabled: { type: boolean }
        presetsKobo:
          title: The list of presets
          type: array
          description: Each is within the limits.
          minItems: 1
          maxItems: 6
          items: { type: integer, format: int64 }
        minKobo: { type: integer, format: int64, description: At least ₦50. }
        maxKobo: { type: integer, format: int64, description: 'At most ₦100,000,000.' }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        hideAmounts: { type: boolean }
        hideLeaderboard: { type: boolean }
    SprayEvent:
      type: object
      required: [title, themeColor, coverPattern, giftStyle]
      properties:
        title: { type: string }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
        coverUrl: { type: string }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
    SprayPage:
      type: object
      required: [event, isOpen, presetsKobo, minKobo, maxKobo, hasRegistry]
      properties:
        event: { $ref: '#/components/schemas/SprayEvent' }
        isOpen: { type: boolean }
        restriction: { $ref: '#/components/schemas/Restriction' }
        presetsKobo:
          type: array
          description: The presets that are within the limits.
          items: { type: integer, format: int64 }
        minKobo: { type: integer, format: int64 }
        maxKobo: { type: integer, format: int64 }
        leadFundId: { type: string, format: uuid, description: The fund that the spray link of a calm event opens first. }
        hasRegistry: { type: boolean, description: The event has a fund or a registry item. }
        roundTitle: { type: string, description: The title of the active round. }
        transferAccount: { $ref: '#/components/schemas/TransferDetails' }
    SprayInput:
      type: object
      additionalProperties: false
      required: [publicSlug, amountKobo]
      properties:
        publicSlug: { title: The link, type: string, maxLength: 100 }
        amountKobo: { title: The amount, type: integer, format: int64, minimum: 0, description: Within the event's limits. }
        displayName: { $ref: '#/components/schemas/GiverName' }
        anonymous: { type: boolean }
        message: { $ref: '#/components/schemas/GiverMessage' }
        payerEmail: { title: Email, type: string, maxLength: 254 }
        inviteToken: { $ref: '#/components/schemas/GiverInviteToken' }
    GiverInviteToken:
      title: The invitation link
      type: string
      maxLength: 200
      description: Ties a named gift to the guest of this personal link. An unknown token is ignored.
    NoteStack:
      type: object
      required: [event, amountKobo, noteCount, noteKobo, thrownCount]
      properties:
        event: { $ref: '#/components/schemas/SprayEvent' }
        amountKobo: { type: integer, format: int64 }
        displayName: { type: string, description: Absent for an anonymous gift. }
        hidden: { type: boolean, x-go-type-skip-optional-pointer: true, description: The host has hidden the name and message. }
        noteCount: { type: integer }
        noteKobo: { type: integer, format: int64, description: 'The amount divided by `noteCount`, rounded down.' }
        thrownCount: { type: integer }
        publicSlug: { type: string, description: Absent when the host has replaced the link that this payer used. }
