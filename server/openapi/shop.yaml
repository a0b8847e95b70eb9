paths:
  /events/{id}/shop:
    get:
      operationId: getShopSettings
      summary: Read a shop's settings and its link
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopSettings' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateShopSettings
      summary: Change a shop's deadline, collection details or part payment
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShopSettingsChanges' }
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopSettings' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/products:
    get:
      operationId: listProducts
      summary: List an event's products, including archived ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of products, oldest first. The default page holds them all.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProduct
      summary: Create a product with its variants
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '201':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/products/{productId}:
    patch:
      operationId: updateProduct
      summary: Change, archive or restore a product and its variants
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ProductId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductChanges' }
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeProduct
      summary: Delete a product, or archive it when it has orders
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ProductId'
      responses:
        '204': { description: The product is no longer on sale. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-totals:
    get:
      operationId: getShopTotals
      summary: Count a shop's orders and sum their money
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopTotals' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-quantities:
    get:
      operationId: getShopQuantities
      summary: Count the ordered and collected units of each variant
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The quantities.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopQuantities' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders:
    get:
      operationId: listShopOrders
      summary: List a shop's orders
      description: >-
        `search` matches the buyer's name, their phone number or the order's number. An unpaid checkout is not listed.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/ShopOrderFilter' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of orders, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addShopOrder
      summary: Add an order for a buyer, with any money already received
      description: >-
        It takes its stock at once, also after the deadline. Without enough stock it returns 409 `sold_out`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManualShopOrderInput' }
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}:
    get:
      operationId: getShopOrder
      summary: Read an order with its payments and refunds
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/recorded-payments:
    post:
      operationId: recordOrderPayment
      summary: Record cash or a transfer for an order, outside the wallet
      description: >-
        An amount above the balance returns 409 `exceeds_balance`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordedPaymentInput' }
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/recorded-payments/{recordedPaymentId}/void:
    post:
      operationId: voidOrderPayment
      summary: Void recorded money, so that the order owes it again
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - { name: recordedPaymentId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderPaymentVoidInput' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/hand-backs:
    post:
      operationId: recordOrderHandBack
      summary: Record that the buyer has received the order's `handBackKobo` in person
      description: >-
        Any other amount returns 409 `hand_back_changed`, or `already_handed_back` if nothing is due.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderHandBackInput' }
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/cancel:
    post:
      operationId: cancelShopOrder
      summary: Cancel an order that holds no money, and release its stock
      description: >-
        An order that holds money returns 409 `order_has_payments`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/refund-preview:
    get:
      operationId: previewShopRefund
      summary: Show what refunding a line's units or an order would return
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - { name: variantId, in: query, schema: { type: string, format: uuid } }
        - { name: quantity, in: query, schema: { title: The quantity, type: integer, minimum: 1, maximum: 1000 } }
      responses:
        '200':
          description: The consequences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopRefundPreview' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/refund:
    post:
      operationId: refundShopOrder
      summary: Take back a line's units or an order, and return what was paid beyond the remaining total
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShopRefundInput' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/collection:
    put:
      operationId: markOrderCollected
      summary: Mark an order as collected, even if it owes
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: undoOrderCollection
      summary: Mark an order as not collected
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOrderDetails' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-catalog:
    get:
      operationId: getShopCatalog
      summary: Read the products that a buyer can choose from
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: inviteToken, in: query, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The event and its products.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopCatalog' }
        default: { $ref: '#/components/responses/Error' }
  /shop-orders:
    post:
      operationId: createShopOrder
      summary: Reserve a basket for 35 minutes and start its checkout
      description: >-
        If a line lacks stock, none is reserved, and it returns 409 `sold_out` with the field `lines.N.quantity`.
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShopOrderInput' }
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /shop-orders/{token}:
    get:
      operationId: getBuyerOrder
      summary: Read an order by its token
      security: []
      parameters:
        - $ref: '#/components/parameters/ShopOrderToken'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BuyerOrder' }
        default: { $ref: '#/components/responses/Error' }
  /shop-orders/{token}/payments:
    post:
      operationId: payOrderBalance
      summary: Start the checkout of an order's balance
      description: >-
        Whatever exceeds the balance when the money arrives is refunded. Without a balance it returns 409 `nothing_owed`.
      security: []
      parameters:
        - $ref: '#/components/parameters/ShopOrderToken'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BalancePaymentInput' }
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/shop-order:
    get:
      operationId: getBuyerOrderByPayment
      summary: Read the order that a payment is for
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BuyerOrder' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ProductId: { name: productId, in: path, required: true, schema: { type: string, format: uuid } }
    ShopOrderId: { name: orderId, in: path, required: true, schema: { type: string, format: uuid } }
    ShopOrderToken: { name: token, in: path, required: true, schema: { type: string, maxLength: 100 } }
  schemas:
    OrderDeadline: { title: The order deadline, type: string, format: date-time }
    CollectionAddress: { title: The collection address, type: string, maxLength: 200 }
    CollectionTimes: { title: The collection times, type: string, maxLength: 200 }
    ShopSettingsChanges:
      type: object
      additionalProperties: false
      properties:
        orderDeadline: { $ref: '#/components/schemas/OrderDeadline' }
        clearOrderDeadline: { type: boolean, description: Removes the stored deadline before `orderDeadline` applies. }
        collectionAddress: { $ref: '#/components/schemas/CollectionAddress' }
        collectionTimes: { $ref: '#/components/schemas/CollectionTimes' }
        allowsPartPayment: { type: boolean }
        minPaymentPercent: { title: The smallest first payment, type: integer, minimum: 1, maximum: 99 }
    ShopSettings:
      type: object
      required: [collectionAddress, collectionTimes, allowsPartPayment, minPaymentPercent, shopUrl, needsInvitation]
      properties:
        orderDeadline: { type: string, format: date-time }
        collectionAddress: { type: string }
        collectionTimes: { type: string }
        allowsPartPayment: { type: boolean }
        minPaymentPercent: { type: integer, description: The share of an order's total that a first part payment must reach. }
        shopUrl: { type: string }
        needsInvitation: { type: boolean, description: Only invited or approved guests and staff can order. }
    ProductName: { title: The name, type: string, minLength: 1, maxLength: 80 }
    ProductDescription: { title: The description, type: string, maxLength: 300 }
    ProductImageId: { title: The photo, type: string, maxLength: 36, description: The id of an uploaded image. An empty string is no image. }
    VariantName: { title: The variant’s name, type: string, maxLength: 40, description: May be empty for a product's only variant. }
    VariantPriceKobo: { title: The price, type: integer, format: int64, minimum: 10000, maximum: 1000000000 }
    VariantQuantity: { title: The quantity, type: integer, minimum: 0, maximum: 50000, description: Includes the units that are sold or reserved. }
    VariantInput:
      type: object
      additionalProperties: false
      required: [name, priceKobo, quantity]
      properties:
        name: { $ref: '#/components/schemas/VariantName' }
        priceKobo: { $ref: '#/components/schemas/VariantPriceKobo' }
        quantity: { $ref: '#/components/schemas/VariantQuantity' }
    VariantChanges:
      type: object
      additionalProperties: false
      description: Without `id`, it changes the variant of that name, or adds one, which needs a price and a quantity.
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/VariantName' }
        priceKobo: { $ref: '#/components/schemas/VariantPriceKobo' }
        quantity: { $ref: '#/components/schemas/VariantQuantity' }
        isRemoved: { type: boolean, description: 'True deletes the variant, or archives it when it has orders. False restores it.' }
    ProductInput:
      type: object
      additionalProperties: false
      required: [name, variants]
      properties:
        name: { $ref: '#/components/schemas/ProductName' }
        description: { $ref: '#/components/schemas/ProductDescription' }
        imageId: { $ref: '#/components/schemas/ProductImageId' }
        orderDeadline: { $ref: '#/components/schemas/OrderDeadline' }
        collectionAddress: { $ref: '#/components/schemas/CollectionAddress' }
        collectionTimes: { $ref: '#/components/schemas/CollectionTimes' }
        variants: { title: The variants, type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/VariantInput' } }
    ProductChanges:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/ProductName' }
        description: { $ref: '#/components/schemas/ProductDescription' }
        imageId: { $ref: '#/components/schemas/ProductImageId' }
        orderDeadline: { $ref: '#/components/schemas/OrderDeadline' }
        clearOrderDeadline: { type: boolean, description: Removes the stored deadline before `orderDeadline` applies. }
        collectionAddress: { $ref: '#/components/schemas/CollectionAddress' }
        collectionTimes: { $ref: '#/components/schemas/CollectionTimes' }
        isArchived: { type: boolean }
        variants:
          title: The variants
          description: A variant that is not listed stays as it is.
          type: array
          maxItems: 60
          items: { $ref: '#/components/schemas/VariantChanges' }
    ProductVariant:
      type: object
      required: [id, name, priceKobo, quantity, sold, reserved, maxOrderQuantity, isArchived]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        priceKobo: { type: integer, format: int64 }
        quantity: { type: integer }
        sold: { type: integer }
        reserved: { type: integer }
        maxOrderQuantity: { type: integer, description: Zero when the variant takes no orders. }
        isArchived: { type: boolean }
    ProductStatus:
      type: string
      description: A product is `closed` past its deadline, and while its event takes no orders.
      enum: [on_sale, sold_out, closed, archived]
    Product:
      type: object
      required: [id, eventId, name, description, collectionAddress, collectionTimes, status, variants]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        imageId: { type: string, format: uuid }
        imageUrl: { type: string }
        orderDeadline: { type: string, format: date-time, description: Absent when the shop's deadline applies. }
        collectionAddress: { type: string, description: Empty when the shop's address applies. }
        collectionTimes: { type: string, description: Empty when the shop's times apply. }
        status: { $ref: '#/components/schemas/ProductStatus' }
        variants: { type: array, items: { $ref: '#/components/schemas/ProductVariant' } }
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { type: string, nullable: true }
    ShopCatalog:
      type: object
      required: [event, settings, products, needsApproval, ownOrders]
      properties:
        event: { $ref: '#/components/schemas/Event' }
        settings: { $ref: '#/components/schemas/ShopSettings' }
        products: { type: array, items: { $ref: '#/components/schemas/Product' } }
        restriction: { $ref: '#/components/schemas/Restriction' }
        needsApproval: { type: boolean, description: The host must approve the caller before an order. }
        guestName: { type: string, description: The caller's name on the guest list. }
        ownOrders: { type: array, description: The newest 20 orders of the invitation or the session., items: { $ref: '#/components/schemas/ShopOrder' } }
    BasketLine:
      type: object
      additionalProperties: false
      required: [variantId, quantity]
      properties:
        variantId: { title: The item, type: string, format: uuid }
        quantity: { title: The quantity, type: integer, minimum: 1, maximum: 1000, description: A buyer can order at most 20. }
    Basket: { title: The basket, type: array, minItems: 1, maxItems: 20, items: { $ref: '#/components/schemas/BasketLine' } }
    ShopOrderInput:
      type: object
      additionalProperties: false
      required: [eventId, lines, buyerName]
      properties:
        eventId: { title: The event, type: string, format: uuid }
        lines: { $ref: '#/components/schemas/Basket' }
        buyerName: { title: Your name, type: string, maxLength: 100 }
        buyerPhone: { title: Phone number, type: string, maxLength: 40, description: Required without `payerEmail`. }
        companyName: { $ref: '#/components/schemas/CompanyName' }
        payerEmail: { title: Email, type: string, maxLength: 254 }
        inviteToken: { title: The invitation link, type: string, maxLength: 100 }
        partAmountKobo: { $ref: '#/components/schemas/PartAmountKobo' }
        previousPaymentId: { $ref: '#/components/schemas/PreviousPaymentId' }
        expectedAmountKobo: { $ref: '#/components/schemas/ExpectedAmount' }
    PartAmountKobo:
      title: The amount
      type: integer
      format: int64
      minimum: 1
      description: What to pay now, where the shop allows part payment. `expectedAmountKobo` is still the whole total.
    BalancePaymentInput:
      type: object
      additionalProperties: false
      properties:
        partAmountKobo: { $ref: '#/components/schemas/PartAmountKobo' }
        expectedAmountKobo: { type: integer, format: int64, description: The balance that the payer was shown. At another the response is 409 `balance_changed`. }
    RecordedPaymentInput:
      type: object
      additionalProperties: false
      required: [method, amountKobo]
      properties:
        method: { title: The method, type: string, enum: [cash, transfer] }
        amountKobo: { title: The amount, type: integer, format: int64, minimum: 1 }
    OrderHandBackInput:
      type: object
      additionalProperties: false
      required: [amountKobo]
      properties:
        amountKobo: { title: The amount, type: integer, format: int64, minimum: 1 }
    OrderPaymentVoidInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { title: The reason, type: string, minLength: 1, maxLength: 200 }
    ManualShopOrderInput:
      type: object
      additionalProperties: false
      required: [lines, buyerName]
      properties:
        lines: { $ref: '#/components/schemas/Basket' }
        buyerName: { title: The buyer’s name, type: string, maxLength: 100 }
        buyerPhone: { title: Phone number, type: string, maxLength: 40 }
        payerEmail: { title: Email, type: string, maxLength: 254 }
        guestId: { title: The guest, type: string, format: uuid, description: The buyer's entry on the guest list. }
        payment: { $ref: '#/components/schemas/RecordedPaymentInput' }
    ShopRefundInput:
      type: object
      additionalProperties: false
      properties:
        variantId: { title: The item, type: string, format: uuid, description: Absent for the whole order. }
        quantity: { title: The quantity, type: integer, minimum: 1, maximum: 1000, description: Absent for the whole line. }
    ShopRefundPreview:
      type: object
      required: [onlineKobo, handBackKobo, remainingTotalKobo, remainingOwedKobo, walletDebitKobo, shortfallKobo]
      properties:
        onlineKobo: { type: integer, format: int64, description: What goes back through Paystack. }
        handBackKobo: { type: integer, format: int64, description: Recorded money that the host returns in person. }
        remainingTotalKobo: { type: integer, format: int64 }
        remainingOwedKobo: { type: integer, format: int64 }
        walletDebitKobo: { type: integer, format: int64, description: What the refund takes from the wallet. }
        shortfallKobo: { type: integer, format: int64, description: The wallet's shortfall after the refund. }
    ShopOrderFilter: { title: The filter, type: string, enum: [owing, paid, collected, cancelled] }
    ShopOrderStatus:
      type: string
      description: >-
        `pending` is an unpaid or refused checkout, which only its payer can read. A `cancelled` order has no unit left.
        An order with a balance is `owing`, even after it is collected.
      enum: [pending, owing, paid, collected, cancelled]
    ShopOrderLine:
      type: object
      required: [variantId, productName, variantName, unitPriceKobo, quantity, refundedCount, totalKobo]
      properties:
        variantId: { type: string, format: uuid }
        productName: { type: string }
        variantName: { type: string }
        imageUrl: { type: string }
        unitPriceKobo: { type: integer, format: int64 }
        quantity: { type: integer, description: The units that are not refunded. }
        refundedCount: { type: integer }
        totalKobo: { type: integer, format: int64, description: The price of `quantity` units. }
    ShopOrder:
      type: object
      required: [id, eventId, status, buyerName, lines, totalKobo, paidKobo, owedKobo, disputedKobo, handBackKobo, token, orderUrl, createdAt]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        number: { type: integer, description: Counts from 1001 in each event. Absent while the order is pending. }
        status: { $ref: '#/components/schemas/ShopOrderStatus' }
        buyerName: { type: string, description: Empty once the buyer has deleted their account. }
        buyerPhone: { type: string }
        buyerEmail: { type: string }
        guestId: { type: string, format: uuid }
        lines: { type: array, items: { $ref: '#/components/schemas/ShopOrderLine' } }
        totalKobo: { type: integer, format: int64, description: The price of the units that are not refunded. }
        paidKobo: { type: integer, format: int64, description: 'Leaves out what is refunded, voided or disputed.' }
        owedKobo: { type: integer, format: int64 }
        disputedKobo: { type: integer, format: int64, description: What open disputes claim. }
        handBackKobo: { type: integer, format: int64, description: Recorded money that refunds have left for the host to return in person. }
        token: { type: string }
        orderUrl: { type: string, description: The buyer's page of the order. }
        collectionUrl: { type: string, description: 'A page with `collectionCode` for whoever collects. It has no token, money or contact.' }
        collectionCode: { type: string, description: The content of the collection QR code. Absent for a pending or cancelled order. }
        collectedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ShopOrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShopOrder' } }
        nextCursor: { type: string, nullable: true }
    OrderPayment:
      type: object
      required: [id, method, amountKobo, receivedAt, handedBackKobo]
      properties:
        id: { type: string, format: uuid, description: Not the id of a checkout's payment. }
        method: { type: string, enum: [online, cash, transfer] }
        amountKobo: { type: integer, format: int64 }
        receivedAt: { type: string, format: date-time }
        recordedByName: { type: string }
        handedBackKobo: { type: integer, format: int64, description: The part that staff have returned in person. }
        voidedAt: { type: string, format: date-time }
        voidReason: { type: string }
    ShopOrderDetails:
      type: object
      required: [order, payments, refunds]
      properties:
        order: { $ref: '#/components/schemas/ShopOrder' }
        payments: { type: array, items: { $ref: '#/components/schemas/OrderPayment' } }
        refunds: { type: array, items: { $ref: '#/components/schemas/PaymentRefund' } }
        collectedByName: { type: string, description: The member of staff who handed the order over. }
        lastReminder: { $ref: '#/components/schemas/ReminderOutcome' }
        whatsAppUrl: { type: string, description: Opens a chat with the buyer that holds the order's link and balance. }
    CollectionPoint:
      type: object
      required: [address, times, productNames]
      properties:
        address: { type: string }
        times: { type: string }
        productNames: { type: array, items: { type: string } }
    BuyerOrder:
      type: object
      description: Has no venue, because a buyer need not be a guest.
      required: [order, payments, refunds, collectionPoints, allowsPartPayment, eventTitle, themeColor, coverPattern]
      properties:
        order: { $ref: '#/components/schemas/ShopOrder' }
        payments: { type: array, description: Without voided money and the names of staff., items: { $ref: '#/components/schemas/OrderPayment' } }
        refunds: { type: array, items: { $ref: '#/components/schemas/PaymentRefund' } }
        collectionPoints: { type: array, items: { $ref: '#/components/schemas/CollectionPoint' } }
        allowsPartPayment: { type: boolean }
        restriction: { $ref: '#/components/schemas/Restriction' }
        eventTitle: { type: string }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
    ShopTotals:
      type: object
      required: [orderCount, owingCount, paidCount, collectedCount, cancelledCount, uncollectedCount, orderedKobo, receivedKobo, owedKobo]
      properties:
        orderCount: { type: integer, description: 'Owing, paid and collected orders together.' }
        owingCount: { type: integer }
        paidCount: { type: integer }
        collectedCount: { type: integer }
        cancelledCount: { type: integer }
        uncollectedCount: { type: integer, description: The paid and owing orders that nobody has collected. }
        orderedKobo: { type: integer, format: int64 }
        receivedKobo: { type: integer, format: int64, description: 'Online and recorded money, before fees.' }
        owedKobo: { type: integer, format: int64 }
    VariantQuantities:
      type: object
      required: [id, name, orderedCount, collectedCount, inStockCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        orderedCount: { type: integer }
        collectedCount: { type: integer }
        inStockCount: { type: integer, description: Includes the units in open checkouts. }
    ProductQuantities:
      type: object
      required: [id, name, orderedCount, orderedKobo, variants]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        imageUrl: { type: string }
        orderedCount: { type: integer }
        orderedKobo: { type: integer, format: int64 }
        variants: { type: array, items: { $ref: '#/components/schemas/VariantQuantities' } }
    ShopQuantities:
      type: object
      required: [products]
      properties:
        products: { type: array, description: Leaves out what is archived and has no ordered unit., items: { $ref: '#/components/schemas/ProductQuantities' } }
