paths:
  /events/{id}/gifts/{giftId}:
    patch:
      operationId: updateGift
      summary: Hide or show a gift's name and message. Its money still counts
      description: Showing returns 409 `name_hidden` while the name of the gift is hidden.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: giftId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GiftChanges' }
      responses:
        '204': { description: The gift was changed. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/hidden-names:
    get:
      operationId: listHiddenNames
      summary: List the names that are hidden with all of their gifts
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of names, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HiddenNamePage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setNameHidden
      summary: Hide or restore a leaderboard name with all of its gifts, including later ones
      description: Hiding returns 404 for a name without a gift. Restoring keeps a gift hidden that was hidden by itself.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [displayName, hidden]
              properties:
                displayName: { title: The name, type: string, maxLength: 400 }
                hidden: { type: boolean }
      responses:
        '204': { description: The name was changed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    GiftKind:
      title: The purpose
      type: string
      description: Only a recorded gift is `general`.
      enum: [spray, contribution, registry, general]
    GiftMethod:
      title: The method
      type: string
      description: >-
        A paid gift is `checkout`, which includes a transfer inside a checkout, or `bank_transfer`, to the event's own account.
        The others are recorded gifts.
      enum: [checkout, bank_transfer, cash, transfer, cheque, item]
    GiftStyle:
      title: The style
      type: string
      description: The wording and look of an event's gifts. The calm style says "gave" and has no notes.
      enum: [festive, calm]
    GiftChanges:
      type: object
      additionalProperties: false
      required: [hidden]
      properties:
        hidden: { type: boolean }
    HiddenName:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    HiddenNamePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HiddenName' } }
        nextCursor: { type: string, nullable: true }
    GiverName:
      title: Your name
      type: string
      maxLength: 400
      description: At most 40 code points after NFC. A blank name or "Anonymous" makes the gift anonymous.
    GiverMessage:
      title: Your message
      type: string
      maxLength: 1400
      description: At most 140 code points after NFC.
