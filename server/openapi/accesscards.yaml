paths:
  /events/{id}/access-cards:
    post:
      operationId: printAccessCards
      summary: Get the page that prints the cards of guests, or of new numbered cards
      description: No reply changes. Only accepted and unreplied guests get a card.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccessCardInput' }
      responses:
        '201':
          description: A link that expires after 15 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessCardLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AccessCardInput:
      type: object
      additionalProperties: false
      description: With neither `guestIds` nor `numberedCount`, every invited and accepted guest gets a card.
      properties:
        guestIds: { title: The selection, type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
        numberedCount: { title: The number of cards, type: integer, minimum: 1, maximum: 5000 }
        partySize: { title: The party size, type: integer, minimum: 1, maximum: 100, description: The people that a numbered card admits. }
    AccessCardLink:
      type: object
      required: [id, url, cardCount]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        cardCount: { type: integer }
