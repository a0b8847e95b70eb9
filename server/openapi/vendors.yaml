paths:
  /events/{id}/vendors:
    get:
      operationId: listVendors
      summary: List vendors by category and name
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/VendorFilter' } }
      responses:
        '200':
          description: A page of vendors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VendorPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createVendor
      summary: Add a vendor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VendorInput' }
      responses:
        '201':
          description: The vendor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/vendors/totals:
    get:
      operationId: getVendorTotals
      summary: Count arrivals and add up fees
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VendorTotals' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/vendors/{vendorId}:
    patch:
      operationId: updateVendor
      summary: Edit a vendor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VendorInput' }
      responses:
        '200':
          description: The vendor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeVendor
      summary: Remove a vendor
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      responses:
        '204': { description: The vendor was removed. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/vendors/{vendorId}/arrival:
    put:
      operationId: markVendorArrived
      summary: Record an arrival, keeping the time of an earlier one
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      responses:
        '200':
          description: The vendor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: undoVendorArrival
      summary: Undo an arrival
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VendorId'
      responses:
        '200':
          description: The vendor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vendor' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    VendorId: { name: vendorId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    VendorFilter: { type: string, enum: [expected, arrived] }
    VendorInput:
      type: object
      description: Adding a vendor requires `name` and `category`.
      additionalProperties: false
      properties:
        name: { title: The name, type: string, maxLength: 100 }
        category: { title: The category, type: string, maxLength: 40 }
        contact: { title: The contact, type: string, maxLength: 100 }
        assignment: { title: The assignment, type: string, maxLength: 200 }
        feeKobo: { title: The agreed fee, type: integer, format: int64, minimum: 0, maximum: 100000000000 }
        paidKobo: { title: The amount paid, type: integer, format: int64, minimum: 0, maximum: 100000000000 }
        confirmOverpayment:
          type: boolean
          description: Without it, a change that leaves `paidKobo` above a non-zero `feeKobo` returns 409 `overpayment`.
    Vendor:
      type: object
      description: A vendor manager receives no amounts.
      required: [id, eventId, name, category, contact, assignment]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        name: { type: string }
        category: { type: string }
        contact: { type: string }
        phone: { type: string, description: 'The contact in E.164, when it is a phone number.' }
        assignment: { type: string }
        feeKobo: { type: integer, format: int64 }
        paidKobo: { type: integer, format: int64 }
        arrivedAt: { type: string, format: date-time }
    VendorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vendor' } }
        nextCursor: { type: string, nullable: true }
    VendorTotals:
      type: object
      description: A vendor manager receives no amounts.
      required: [vendorCount, arrivedCount]
      properties:
        vendorCount: { type: integer }
        arrivedCount: { type: integer }
        feeKobo: { type: integer, format: int64 }
        paidKobo: { type: integer, format: int64 }
        owedKobo: { type: integer, format: int64, description: The sum of each vendor's unpaid fee. }
