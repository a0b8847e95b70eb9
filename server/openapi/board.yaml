paths:
  /events/{id}/board:
    get:
      operationId: streamBoard
      summary: Stream the celebration board to the host, a co-host, an accepted guest or the big screen
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: token
          in: query
          description: The token of the big-screen link. Without it the request needs a session.
          schema: { title: The token, type: string, maxLength: 200 }
      responses:
        '200':
          description: >-
            Server-sent events: first a `snapshot` (BoardSnapshot), then `update` (BoardUpdate), `notes` (BoardNotes)
            and, about every 10 s, `heartbeat`. A hidden or refunded gift, another round or a changed setting sends a new `snapshot`.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BoardSnapshot:
      type: object
      description: The whole board. Every amount is omitted while the host hides amounts.
      required: [giftCount, sprayCount, gifts, settings]
      properties:
        totalKobo: { type: integer, format: int64 }
        giftCount: { type: integer }
        sprayCount: { type: integer, description: How many of the gifts are sprays. }
        gifts: { type: array, description: 'The latest 100, newest first.', items: { $ref: '#/components/schemas/BoardGift' } }
        leaderboard:
          type: array
          description: The top 10. Omitted while the host hides it.
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
        fund: { $ref: '#/components/schemas/BoardFund' }
        round: { $ref: '#/components/schemas/BoardRound' }
        settings: { $ref: '#/components/schemas/BoardSettings' }
    BoardUpdate:
      type: object
      description: New gifts, with absolute totals.
      required: [giftCount, sprayCount, gifts]
      properties:
        totalKobo: { type: integer, format: int64 }
        giftCount: { type: integer }
        sprayCount: { type: integer, description: How many of the gifts are sprays. }
        gifts: { type: array, description: Newest first., items: { $ref: '#/components/schemas/BoardGift' } }
        leaderboard:
          type: array
          description: Omitted when it is unchanged.
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
        fund: { $ref: '#/components/schemas/BoardFund' }
        round: { $ref: '#/components/schemas/BoardRound' }
    BoardNotes:
      type: object
      description: Notes that a guest has thrown. They are decorative and change no total.
      required: [count]
      properties:
        count: { type: integer }
        noteKobo: { type: integer, format: int64 }
    BoardGift:
      type: object
      required: [id, kind, method, displayName, message, receivedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [spray, contribution, registry], x-go-type: GiftKind }
        method: { $ref: '#/components/schemas/GiftMethod' }
        displayName: { type: string }
        amountKobo: { type: integer, format: int64 }
        message: { type: string }
        receivedAt: { type: string, format: date-time }
        anonymous: { type: boolean, x-go-type-skip-optional-pointer: true }
        hidden: { type: boolean, x-go-type-skip-optional-pointer: true, description: The host has hidden the name and message. }
    LeaderboardEntry:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string }
        honorific: { type: string, description: 'The titles that a long `displayName` starts with, such as "Chief (Dr) Mrs".' }
        totalKobo: { type: integer, format: int64 }
    BoardRound:
      type: object
      description: The active round.
      required: [id, title, giftCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        giftCount: { type: integer }
        totalKobo: { type: integer, format: int64 }
    BoardFund:
      type: object
      description: The fund that the big screen shows in place of the total. Its amounts are those that guests get in Fund.
      required: [title, percentage]
      properties:
        title: { type: string }
        raisedKobo: { type: integer, format: int64 }
        directKobo: { type: integer, format: int64 }
        pledgedKobo: { type: integer, format: int64 }
        receivedKobo: { type: integer, format: int64 }
        goalKobo: { type: integer, format: int64 }
        percentage: { type: integer, description: It exceeds 100 once the goal is passed. }
    BoardSettings:
      type: object
      required: [title, themeColor, coverPattern, giftStyle, publicSlug, giftUrl, isGiftingOpen, isSprayingOpen, hideAmounts, hideLeaderboard]
      properties:
        title: { type: string }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        publicSlug: { type: string }
        giftUrl: { type: string, description: "The QR code's target: the page of the board's fund, or else the spray page." }
        isGiftingOpen: { type: boolean, description: Whether the page at `giftUrl` accepts gifts. }
        restriction: { $ref: '#/components/schemas/Restriction' }
        transferAccount: { $ref: '#/components/schemas/TransferDetails' }
        isSprayingOpen: { type: boolean }
        hideAmounts: { type: boolean }
        hideLeaderboard: { type: boolean }
