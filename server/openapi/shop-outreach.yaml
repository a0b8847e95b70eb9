paths:
  /events/{id}/shop-reminders:
    get:
      operationId: previewShopReminders
      summary: Count the buyers and messages of a reminder to everyone who owes
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopReminderPreview' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: remindOwingOrders
      summary: Remind every owing order that can be reached and has no reminder today
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The reminders are queued. With nobody to remind the response is 409 `nobody_to_remind`. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/reminders:
    post:
      operationId: remindShopOrder
      summary: Send the balance and link of one order by SMS, or else by email
      description: Returns 409 `nothing_owed`, `no_contact` or `already_reminded`. The order's `lastReminder` has the outcome.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The reminder is queued. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-order-list:
    get:
      operationId: exportShopOrders
      summary: Export the orders with their lines, balances and collection
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A UTF-8 CSV file, oldest order first, with amounts in naira, a quantity column for each variant, and no links.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ShopReminderPreview:
      type: object
      required: [owingCount, reachedCount, alreadyRemindedCount, unreachableCount, smsCount, emailCount, remainingSmsCount]
      properties:
        owingCount: { type: integer, description: The sum of the next three. }
        reachedCount: { type: integer }
        alreadyRemindedCount: { type: integer, description: 'Orders whose reminder was sent today, or is still queued.' }
        unreachableCount: { type: integer }
        smsCount: { type: integer }
        emailCount: { type: integer }
        remainingSmsCount: { type: integer, description: What is left of today's limits. }
