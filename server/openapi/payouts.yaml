paths:
  /banks:
    get:
      operationId: listBanks
      summary: List the banks that can receive a payout
      responses:
        '200':
          description: Every bank by name, on one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/bank-account:
    put:
      operationId: setBankAccount
      summary: Resolve an account and send later payouts to it
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankAccountInput' }
      responses:
        '200':
          description: The saved account. The host is notified of a change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/bank-account/resolve:
    post:
      operationId: resolveBankAccount
      summary: Look up the name on an account without saving it
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankAccountInput' }
      responses:
        '200':
          description: The account, for the host to confirm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
        default: { $ref: '#/components/responses/Error' }
  /payouts:
    post:
      operationId: requestPayout
      summary: Withdraw from the available balance
      description: >-
        Returns 409 with `insufficient_funds`, `refunds_awaiting_funds`, `refunds_owed`, `negative_wallet`, `wallet_frozen`
        or `bank_account_required`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutInput' }
      responses:
        '201':
          description: The payout. A new one is `requested`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/wallet/close:
    post:
      operationId: closeWallet
      summary: End the gifting of an event that is over, and pay out its whole balance
      description: >-
        It has no minimum, and can be repeated when money comes back. Returns 409 with `event_not_over`, `funds_pending`,
        `refunds_owed`, `wallet_empty`, `balance_too_large`, `negative_wallet`, `wallet_frozen` or `bank_account_required`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Bank:
      type: object
      required: [id, code, name]
      properties:
        id: { type: integer, format: int64, description: Paystack's id. Several banks can share a code. }
        code: { type: string }
        name: { type: string }
    BankPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bank' } }
        nextCursor: { type: string, nullable: true }
    BankAccountInput:
      type: object
      additionalProperties: false
      required: [bankCode, accountNumber]
      properties:
        bankCode: { title: The bank code, type: string, maxLength: 20 }
        accountNumber: { title: The account number, type: string, maxLength: 10 }
    BankAccount:
      type: object
      required: [bankCode, bankName, accountNumber, accountName]
      properties:
        bankCode: { type: string }
        bankName: { type: string }
        accountNumber: { type: string }
        accountName: { type: string }
    PayoutInput:
      type: object
      additionalProperties: false
      required: [eventId, amountKobo]
      properties:
        eventId: { type: string, format: uuid }
        amountKobo: { title: The amount, type: integer, format: int64, maximum: 1000000000000 }
    PayoutStatus: { type: string, enum: [requested, processing, paid, failed] }
    Payout:
      type: object
      required: [id, eventId, amountKobo, bankCode, bankName, accountNumber, accountName, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        amountKobo: { type: integer, format: int64 }
        bankCode: { type: string }
        bankName: { type: string }
        accountNumber: { type: string }
        accountName: { type: string }
        status: { $ref: '#/components/schemas/PayoutStatus' }
        cause: { type: string, description: 'Why the payout is waiting or has failed, written for the host.' }
        createdAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
