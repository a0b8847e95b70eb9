paths:
  /events/{id}/transfer-account:
    get:
      operationId: getTransferAccount
      summary: Get the account number to which an event's guests can transfer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/TransferAccountResult' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateTransferAccount
      summary: Switch gifts by bank transfer on or off, or hide the senders' names
      description: >-
        Switching on without an account starts its creation, and the status is `creating` until Paystack answers.
        That returns 409 `bank_account_required`, `transfer_account_limit`, `transfer_account_closed` or `transfers_unavailable`,
        or the event's restriction unless it is published or live. Switching off only hides the number.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferAccountChanges' }
      responses:
        '200': { $ref: '#/components/responses/TransferAccountResult' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: closeTransferAccount
      summary: Deactivate an event's account for good, so that another event of its host can have one
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The event has no open account. }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    TransferAccountResult:
      description: The account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TransferAccount' }
  schemas:
    TransferAccountStatus:
      type: string
      enum: [unavailable, none, creating, active, failed, closed]
      description: '`unavailable` replaces `none` on a server without `PAYSTACK_TRANSFER_BANK`. `closed` is final.'
    TransferAccount:
      type: object
      required: [enabled, status, hideSenderNames, isDelayed]
      properties:
        enabled: { type: boolean }
        status: { $ref: '#/components/schemas/TransferAccountStatus' }
        bankName: { type: string }
        accountNumber: { type: string, description: Present while the status is `active`. }
        accountName: { type: string }
        hideSenderNames: { type: boolean }
        isDelayed: { type: boolean, description: An attempt to create the account got no answer. The server keeps trying. }
        failureReason: { type: string, description: Why Paystack refused the account. It is written for the host. }
        details: { $ref: '#/components/schemas/TransferDetails' }
    TransferAccountChanges:
      type: object
      additionalProperties: false
      properties:
        enabled: { type: boolean }
        hideSenderNames: { type: boolean, description: Applies to earlier transfers too. }
    TransferDetails:
      type: object
      description: What guests see of the account. It is absent unless the account is on and gifting is open.
      required: [bankName, accountNumber, accountName, showsSenderName]
      properties:
        bankName: { type: string }
        accountNumber: { type: string }
        accountName: { type: string }
        showsSenderName: { type: boolean }
        fund: { $ref: '#/components/schemas/TransferFund' }
    TransferFund:
      type: object
      description: The featured fund, which receives every transfer. Without one, a transfer is a spray.
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
