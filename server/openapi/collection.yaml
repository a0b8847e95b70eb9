paths:
  /events/{id}/scanner-orders:
    get:
      operationId: getScannerOrders
      summary: Download the shop orders that changed after a version, for scanning offline
      description: >-
        Repeat the request with the returned `version` and `guestVersion`: at once while `hasMore` is true,
        and later when the topic `collection` changes. A page covers at most 1,000 changes of each kind.
        An usher who was not added for the order checkpoint receives only what each guest bought,
        and only while the event has a `per_party` checkpoint.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: afterVersion, in: query, schema: { type: integer, format: int64, minimum: 0 } }
        - name: afterGuestVersion
          in: query
          description: Adds the orders of the guests who changed after this version, because their `guestId` can have changed.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: The changed orders.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScannerOrderList' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/collection-conflicts:
    get:
      operationId: listCollectionConflicts
      summary: List the orders that were handed over twice, after a refund or with a balance
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of orders, most recently scanned first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollectionConflictPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/collection-conflicts/{orderId}/dismissal:
    put:
      operationId: dismissCollectionConflict
      summary: Stop flagging an order until it has a scan that was not dismissed
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CollectionConflictDismissal' }
      responses:
        '204': { description: The scans are dismissed. They still count. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/shop-orders/{orderId}/collection-code:
    post:
      operationId: replaceCollectionCode
      summary: Give an order a new collection code and link, and revoke the earlier ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ShopOrderId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The code is replaced. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    OrderCheckpoint:
      type: object
      description: >-
        The checkpoint at which shop orders are handed over.
        Absent until the event has an order, and from the scanner list of an usher who was not added for it.
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    ScannerOrderList:
      type: object
      required: [orders, imageUrls, isAsoEbi, version, guestVersion, hasMore, serverTime]
      properties:
        orders: { type: array, items: { $ref: '#/components/schemas/ScannerOrder' } }
        imageUrls: { type: object, additionalProperties: { type: string }, description: By product id. Complete on every page. }
        isAsoEbi: { type: boolean, description: Whether the event calls its products aso-ebi. }
        version: { type: integer, format: int64, description: Every change to an order up to this version has been returned. }
        guestVersion: { type: integer, format: int64 }
        hasMore: { type: boolean }
        serverTime: { type: string, format: date-time }
    ScannerOrderStatus:
      type: string
      description: An order's scans say whether it is collected.
      enum: [paid, owing, cancelled]
    ScannerOrder:
      type: object
      description: It has no amount, token or full contact.
      required: [id, number, codeVersion, name, status, lines, scans]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        codeVersion: { type: integer, description: A collection code with a lower version was replaced. }
        name: { type: string, description: The buyer's name. Empty once they have deleted their account. }
        phoneSuffix: { type: string, description: The last four digits. }
        guestId: { type: string, format: uuid, description: "The buyer's entry on the guest list, or else one with the buyer's phone." }
        status: { $ref: '#/components/schemas/ScannerOrderStatus' }
        lines: { type: array, items: { $ref: '#/components/schemas/ScannerOrderLine' }, description: The units that are not refunded. }
        scans: { type: array, items: { $ref: '#/components/schemas/GuestScan' } }
    ScannerOrderLine:
      type: object
      required: [productId, productName, variantName, quantity]
      properties:
        productId: { type: string, format: uuid }
        productName: { type: string }
        variantName: { type: string }
        quantity: { type: integer }
    CollectionConflictKind: { type: string, enum: [collected_after_refund, collected_twice, collected_owing] }
    CollectionConflict:
      type: object
      required: [id, number, buyerName, kind, scans]
      properties:
        id: { type: string, format: uuid, description: The order's id. }
        number: { type: integer }
        buyerName: { type: string }
        kind: { $ref: '#/components/schemas/CollectionConflictKind' }
        scans: { type: array, items: { $ref: '#/components/schemas/GuestScan' } }
    CollectionConflictDismissal:
      type: object
      additionalProperties: false
      required: [scanIds]
      properties:
        scanIds: { title: The scans, type: array, minItems: 1, maxItems: 1000, items: { type: string, format: uuid } }
    CollectionConflictPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CollectionConflict' } }
        nextCursor: { type: string, nullable: true }
