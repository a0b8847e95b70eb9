paths:
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Get a payment's status and receipt
      description: The id is the payer's secret. Polling asks Paystack at most once every 5 seconds.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Checkout:
      type: object
      required: [paymentId, checkoutUrl]
      properties:
        paymentId: { type: string, format: uuid }
        checkoutUrl: { type: string }
    PaymentKind: { type: string, enum: [spray, contribution, registry, ticket] }
    PaymentStatus: { type: string, enum: [pending, succeeded, failed], description: A failed payment can still succeed. }
    RefusalReason:
      type: string
      enum: [sold_out, event_cancelled, event_ended, host_deleted, not_approved]
      description: Why a succeeded payment bought nothing and is being refunded.
    RefundStatus: { type: string, enum: [awaiting_funds, requested, processing, needs_attention, processed, failed] }
    PaymentRefund:
      type: object
      required: [amountKobo, status]
      properties:
        amountKobo: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/RefundStatus' }
    Payment:
      type: object
      required: [id, status, amountKobo, kind, eventTitle, providerRef, receiptUrl, isInProgress, refunds, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amountKobo: { type: integer, format: int64 }
        kind: { $ref: '#/components/schemas/PaymentKind' }
        eventTitle: { type: string }
        providerRef: { type: string }
        receiptUrl: { type: string, description: The permanent status page. }
        isInProgress: { type: boolean, description: 'The payer has begun to pay, for example by bank transfer.' }
        declineReason: { type: string }
        refusalReason: { $ref: '#/components/schemas/RefusalReason' }
        refunds: { type: array, items: { $ref: '#/components/schemas/PaymentRefund' } }
        createdAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
