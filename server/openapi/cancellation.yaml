paths:
  /events/{id}/cancellation-preview:
    get:
      operationId: previewCancellation
      summary: Show what cancelling an event would do
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The consequences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CancellationPreview' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      summary: Cancel an event, tell its guests and refund its tickets and uncollected orders
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cancelled event. Messages and refunds follow in the background.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CancellationPreview:
      type: object
      required:
        - reachableGuestCount
        - unreachableGuestCount
        - ticketCount
        - ticketRefundKobo
        - shopOrderCount
        - shopRefundKobo
        - handBackKobo
        - walletDebitKobo
        - unfundedDebitKobo
        - shortfallKobo
        - giftKobo
      properties:
        reachableGuestCount: { type: integer, description: Guests who might come and have a phone number or an email address. }
        unreachableGuestCount: { type: integer }
        ticketCount: { type: integer }
        ticketRefundKobo: { type: integer, format: int64, description: What the buyers get back. }
        shopOrderCount: { type: integer, description: The shop's uncollected orders. }
        shopRefundKobo: { type: integer, format: int64, description: What their buyers get back through Paystack. }
        handBackKobo: { type: integer, format: int64, description: 'Their recorded money, which the host returns in person.' }
        walletDebitKobo: { type: integer, format: int64, description: What the refunds take from the wallet. }
        unfundedDebitKobo: { type: integer, format: int64, description: What earlier refunds that await funds will also take. }
        shortfallKobo: { type: integer, format: int64, description: The part of both debits that the wallet lacks. }
        giftKobo: { type: integer, format: int64, description: 'The gross of the gifts, which stay with the host.' }
