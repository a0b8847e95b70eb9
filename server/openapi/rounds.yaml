paths:
  /events/{id}/rounds:
    get:
      operationId: listRounds
      summary: List rounds in the host's order, with what each has received
      description: A removed round is listed while it has gifts.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of rounds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoundPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRound
      summary: Add a round after the others
      description: Returns 409 `round_limit` past 100 rounds.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoundInput' }
      responses:
        '201':
          description: The round.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Round' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/rounds/{roundId}:
    patch:
      operationId: updateRound
      summary: Rename or move a round
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoundChanges' }
      responses:
        '200': { $ref: '#/components/responses/RoundResult' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeRound
      summary: End and remove a round. Its gifts still count for it
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      responses:
        '204': { description: The round was removed. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/rounds/{roundId}/start:
    post:
      operationId: startRound
      summary: Start or resume a round, and end the active one
      description: Starting the active round changes nothing. Returns 409 unless the event is published or live.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      responses:
        '200': { $ref: '#/components/responses/RoundResult' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/rounds/{roundId}/end:
    post:
      operationId: endRound
      summary: End a round
      description: Ending a round that is not active changes nothing.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RoundId'
      responses:
        '200': { $ref: '#/components/responses/RoundResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    RoundId: { name: roundId, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    RoundResult:
      description: The round.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Round' }
  schemas:
    Round:
      type: object
      required: [id, title, isActive, isRemoved, totalKobo, netKobo, giftCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        isActive: { type: boolean }
        isRemoved: { type: boolean }
        totalKobo: { type: integer, format: int64 }
        netKobo: { type: integer, format: int64 }
        giftCount: { type: integer }
        startedAt: { type: string, format: date-time, description: When the round was last started or resumed. }
    RoundTotal:
      type: object
      required: [totalKobo, netKobo, giftCount]
      properties:
        totalKobo: { type: integer, format: int64, description: The gross that is neither refunded nor disputed. }
        netKobo: { type: integer, format: int64, description: What those gifts have added to the wallet. }
        giftCount: { type: integer }
    RoundPage:
      type: object
      required: [items, nextCursor, outsideRounds, eventTotal]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Round' } }
        nextCursor: { type: string, nullable: true }
        outsideRounds: { $ref: '#/components/schemas/RoundTotal' }
        eventTotal: { $ref: '#/components/schemas/RoundTotal' }
    RoundInput:
      type: object
      additionalProperties: false
      required: [title]
      properties:
        title: { title: The name, type: string, maxLength: 60 }
    RoundChanges:
      type: object
      additionalProperties: false
      properties:
        title: { title: The name, type: string, maxLength: 60 }
        index:
          title: The position
          type: integer
          minimum: 0
          description: The round's new index among those that are not removed. One past the end moves it last.
