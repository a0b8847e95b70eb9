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
  /me/payments/search:
    post:
      operationId: listOwnPayments
      summary: List the caller's payments
      description: >-
        The server does not know who gave an anonymous gift, so the client adds the ids that it has kept.
        They are secrets, which is why they are in a body, and they are not stored.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [paymentIds]
              properties:
                paymentIds: { title: The payments, type: array, maxItems: 500, items: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of payments, newest first. An unpaid checkout is listed for three days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/owed-refunds:
    get:
      operationId: listOwedRefunds
      summary: List the refunds that have failed or await funds
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of refunds, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwedRefundPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/refunds/{refundId}/retry:
    post:
      operationId: retryRefund
      summary: Send a failed refund again
      description: Returns 409 with `refund_not_failed` or `dispute_open`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: refundId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The refund is `requested` again. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/wallet/top-ups:
    post:
      operationId: startTopUp
      summary: Start a checkout that pays the wallet's shortfall
      description: It charges the wallet's `topUpPriceKobo`. Returns 409 with `no_shortfall`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Checkout:
      type: object
      required: [paymentId, checkoutUrl]
      properties:
        paymentId: { type: string, format: uuid }
        checkoutUrl: { type: string }
    ExpectedAmount:
      title: The total
      type: integer
      format: int64
      description: The total in kobo that the payer was shown. At another total the response is 409 `price_changed`.
    PreviousPaymentId:
      type: string
      format: uuid
      description: The payer's earlier checkout of this product. The new one takes its reservation, unless its money is on its way.
    PaymentKind: { type: string, enum: [spray, contribution, registry, ticket, shop, top_up] }
    PaymentStatus: { type: string, enum: [pending, succeeded, failed], description: A failed payment can still succeed. }
    RefusalReason:
      type: string
      enum: [sold_out, discount_used_up, event_cancelled, event_ended, host_deleted, not_approved, not_owed]
      description: Why a succeeded payment bought nothing and is being refunded.
    ReturnReason:
      type: string
      enum: [transfer_rejected, charge_reversed]
      description: How Paystack sent back the money of a failed payment. Its checkout can still be paid after `transfer_rejected`.
    RefundStatus: { type: string, enum: [awaiting_funds, requested, processing, needs_attention, processed, failed] }
    PaymentRefund:
      type: object
      required: [amountKobo, status]
      properties:
        amountKobo: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/RefundStatus' }
    OwedRefund:
      type: object
      required: [id, payerName, amountKobo, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        payerName: { type: string, description: Empty for an anonymous giver. }
        amountKobo: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/RefundStatus' }
        createdAt: { type: string, format: date-time }
    OwedRefundPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwedRefund' } }
        nextCursor: { type: string, nullable: true }
    PaymentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        nextCursor: { type: string, nullable: true }
    CompanyName: { title: The company name, type: string, maxLength: 100, description: Printed on the payer's receipt. }
    ReceiptLine:
      type: object
      required: [name, quantity, unitPriceKobo, amountKobo]
      properties:
        name: { type: string }
        quantity: { type: integer }
        unitPriceKobo: { type: integer, format: int64 }
        amountKobo: { type: integer, format: int64, description: Before the discount. }
    ReceiptOrder:
      type: object
      description: The order of a payment that has succeeded, as it was at checkout. Absent in a list.
      required: [lines, discountKobo, totalKobo]
      properties:
        companyName: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/ReceiptLine' } }
        discountKobo: { type: integer, format: int64 }
        totalKobo: { type: integer, format: int64, description: More than the payment's amount for a part payment. }
    Payment:
      type: object
      required: [id, status, amountKobo, kind, eventTitle, providerRef, receiptUrl, isInProgress, refunds, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amountKobo: { type: integer, format: int64 }
        kind: { $ref: '#/components/schemas/PaymentKind' }
        eventTitle: { type: string }
        hostName: { type: string, description: 'Absent in a list, and until the payment has succeeded.' }
        purpose: { type: string, description: 'The fund, item or ticket tier, such as `2 × VIP`. Absent for a spray, and whenever `hostName` is.' }
        order: { $ref: '#/components/schemas/ReceiptOrder' }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        providerRef: { type: string }
        receiptUrl: { type: string, description: The permanent status page. }
        checkoutUrl: { type: string, description: Present while the payment can still be made. }
        originUrl: { type: string, description: 'The guest page on which a new payment can be started. Absent in a list, and once its link is revoked.' }
        isInProgress: { type: boolean, description: 'The payer has begun to pay, for example by bank transfer.' }
        declineReason: { type: string }
        refusalReason: { $ref: '#/components/schemas/RefusalReason' }
        returnReason: { $ref: '#/components/schemas/ReturnReason' }
        refunds: { type: array, items: { $ref: '#/components/schemas/PaymentRefund' } }
        createdAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
