paths:
  /events/{id}/wallet:
    get:
      operationId: getWallet
      summary: Read an event's balances, totals and bank account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The wallet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/wallet/transactions:
    get:
      operationId: listTransactions
      summary: List the money that entered and left a wallet
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/TransactionFilter' } }
      responses:
        '200':
          description: A page of transactions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/wallet/statement:
    get:
      operationId: exportStatement
      summary: Export every transaction with a running balance
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A streamed UTF-8 CSV file, oldest row first, with amounts in naira.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Wallet:
      type: object
      description: collectedKobo + toppedUpKobo − feeKobo − refundedKobo − paidOutKobo = pendingKobo + availableKobo.
      required:
        - eventId
        - availableKobo
        - pendingKobo
        - collectedKobo
        - toppedUpKobo
        - feeKobo
        - providerFeeKobo
        - platformFeeKobo
        - refundedKobo
        - paidOutKobo
        - unfundedRefundKobo
        - failedRefundKobo
        - openDisputeKobo
        - shortfallKobo
        - minPayoutKobo
        - maxPayoutKobo
        - canClose
        - isClosed
        - isFrozen
        - giftStyle
      properties:
        eventId: { type: string, format: uuid }
        availableKobo: { type: integer, format: int64, description: A refund or dispute can make it negative. }
        pendingKobo: { type: integer, format: int64 }
        collectedKobo: { type: integer, format: int64, description: 'The gross of every payment by a guest, refunded or not.' }
        revenue: { type: array, description: '`collectedKobo` by source.', items: { $ref: '#/components/schemas/SourceRevenue' } }
        toppedUpKobo: { type: integer, format: int64, description: The gross of the hosts' top-ups. }
        feeKobo: { type: integer, format: int64 }
        providerFeeKobo: { type: integer, format: int64 }
        platformFeeKobo: { type: integer, format: int64 }
        refundedKobo: { type: integer, format: int64, description: The net of refunds and disputes. }
        paidOutKobo: { type: integer, format: int64, description: Every payout that has not failed. }
        unfundedRefundKobo: { type: integer, format: int64, description: What buyers are owed in refunds that await funds. }
        failedRefundKobo: { type: integer, format: int64, description: 'What payers are owed in failed refunds, which stay debited.' }
        openDisputeKobo: { type: integer, format: int64, description: 'What payers claim in open disputes, which are debited.' }
        shortfallKobo: { type: integer, format: int64, description: What the wallet lacks to pay its refunds and not be negative. }
        topUpPriceKobo: { type: integer, format: int64, description: The shortfall plus Paystack's fee. Absent without a shortfall. }
        minPayoutKobo: { type: integer, format: int64 }
        maxPayoutKobo: { type: integer, format: int64 }
        canClose: { type: boolean, description: 'The event is over, money is available, and nothing is pending or owed.' }
        isClosed: { type: boolean }
        isFrozen: { type: boolean, description: 'An operator has blocked payouts, which are refused with 409 `wallet_frozen`.' }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        expectedSettlementAt:
          type: string
          format: date-time
          description: The day by which pending money usually settles. Absent when nothing is pending or that day has passed.
        bankAccount: { $ref: '#/components/schemas/BankAccount' }
    TransactionFilter: { title: The filter, type: string, enum: [spray, contribution, registry, ticket, shop, refund, payout] }
    TransactionSource: { type: string, enum: [spray, contribution, registry, ticket, shop, top_up] }
    TransactionKind:
      type: string
      enum: [credit, fee_correction, refund, refund_reversal, dispute, dispute_reversal, payout, payout_reversal]
    WalletTransaction:
      type: object
      required: [id, kind, label, grossKobo, feeKobo, providerFeeKobo, platformFeeKobo, isFeeEstimated, isRefunded, netKobo, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TransactionKind' }
        source: { $ref: '#/components/schemas/TransactionSource' }
        label: { type: string, description: The payer's name or the payout's bank. Empty for an anonymous giver. }
        grossKobo: { type: integer, format: int64, description: What the payer or the bank sent or received. }
        feeKobo: { type: integer, format: int64 }
        providerFeeKobo: { type: integer, format: int64 }
        platformFeeKobo: { type: integer, format: int64 }
        isFeeEstimated: { type: boolean, description: Settlement adds a fee_correction when the real fee differs. }
        isRefunded: { type: boolean, description: Refunds or disputes took back all of this credit. }
        netKobo: { type: integer, format: int64, description: The signed change to the wallet. }
        createdAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time, description: When a credit became available. }
        payout: { $ref: '#/components/schemas/Payout' }
    WalletTransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        nextCursor: { type: string, nullable: true }
