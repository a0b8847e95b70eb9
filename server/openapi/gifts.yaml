paths:
  /events/{id}/gifts/{giftId}:
    patch:
      operationId: updateGift
      summary: Hide or show a gift's name and message. Its money still counts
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
components:
  schemas:
    GiftKind: { type: string, enum: [spray, contribution, registry] }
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
