paths:
  /events/{id}/registry:
    get:
      operationId: getRegistry
      summary: Read an event's funds and registry items, including archived ones
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The registry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Registry' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/funds:
    post:
      operationId: createFund
      summary: Create a cash fund
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FundInput' }
      responses:
        '201':
          description: The fund.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Fund' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/funds/{fundId}:
    patch:
      operationId: updateFund
      summary: Change, feature, archive or restore a fund
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FundId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FundChanges' }
      responses:
        '200':
          description: The fund.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Fund' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFund
      summary: Delete a fund, or archive it when it has gifts or pledges
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FundId'
      responses:
        '204': { description: The fund takes no more contributions. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/registry-items:
    post:
      operationId: createRegistryItem
      summary: Add an item to the registry
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistryItemInput' }
      responses:
        '201':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegistryItem' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/registry-items/{itemId}:
    patch:
      operationId: updateRegistryItem
      summary: Change, archive or restore a registry item
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistryItemChanges' }
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegistryItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeRegistryItem
      summary: Delete a registry item, or archive it when it has payments
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
      responses:
        '204': { description: The item can no longer be bought. }
        default: { $ref: '#/components/responses/Error' }
  /registries/{publicSlug}:
    get:
      operationId: getPublicRegistry
      summary: Read the funds and items that guests can give to
      security: []
      parameters:
        - { name: publicSlug, in: path, required: true, schema: { type: string, maxLength: 40 } }
      responses:
        '200':
          description: The registry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Registry' }
        default: { $ref: '#/components/responses/Error' }
  /contributions:
    post:
      operationId: createContribution
      summary: Start the checkout of a contribution to a fund
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContributionInput' }
      responses:
        '201':
          description: The checkout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /registry-purchases:
    post:
      operationId: createRegistryPurchase
      summary: Reserve a registry item for 35 minutes and start its checkout
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistryPurchaseInput' }
      responses:
        '201':
          description: The checkout. Without enough stock the response is 409 `sold_out`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    FundId: { name: fundId, in: path, required: true, schema: { type: string, format: uuid } }
    ItemId: { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    FundTitle: { title: The title, type: string, minLength: 1, maxLength: 60 }
    FundDescription: { title: The description, type: string, maxLength: 300 }
    FundGoalKobo: { title: The goal, type: integer, format: int64, minimum: 10000, maximum: 100000000000 }
    FundInput:
      type: object
      additionalProperties: false
      required: [title, goalKobo]
      properties:
        title: { $ref: '#/components/schemas/FundTitle' }
        description: { $ref: '#/components/schemas/FundDescription' }
        goalKobo: { $ref: '#/components/schemas/FundGoalKobo' }
        isFeatured: { type: boolean }
        showsDirectAndPledged: { type: boolean }
    FundChanges:
      type: object
      additionalProperties: false
      properties:
        title: { $ref: '#/components/schemas/FundTitle' }
        description: { $ref: '#/components/schemas/FundDescription' }
        goalKobo: { $ref: '#/components/schemas/FundGoalKobo' }
        isFeatured: { type: boolean }
        showsDirectAndPledged: { type: boolean }
        isArchived: { type: boolean }
    Fund:
      type: object
      description: >-
        Guests get `directKobo`, `pledgedKobo` and `receivedKobo` only with `showsDirectAndPledged`,
        and no amount at all while the host hides amounts.
      required: [id, eventId, title, description, percentage, isFeatured, isArchived]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        goalKobo: { type: integer, format: int64 }
        raisedKobo: { type: integer, format: int64, description: Paid through Ariya. }
        directKobo: { type: integer, format: int64, description: 'Recorded cash, transfers and cheques.' }
        pledgedKobo: { type: integer, format: int64, description: The balances of its pledges. }
        receivedKobo: { type: integer, format: int64, description: The sum of `raisedKobo` and `directKobo`. }
        percentage: { type: integer, description: It counts direct gifts where they are shown and exceeds 100 once the goal is passed. }
        showsDirectAndPledged: { type: boolean, description: Guests and the big screen see direct gifts and pledges. The default is false. }
        isFeatured: { type: boolean, description: The big screen shows this fund. An event features at most one. }
        isArchived: { type: boolean }
    RegistryItemName: { title: The name, type: string, minLength: 1, maxLength: 60 }
    RegistryItemPriceKobo: { title: The price, type: integer, format: int64, minimum: 10000, maximum: 1000000000 }
    RegistryItemQuantity: { title: The quantity, type: integer, minimum: 1, maximum: 50000 }
    RegistryItemImageId: { title: The photo, type: string, maxLength: 36, description: The id of an uploaded image. An empty string is no image. }
    RegistryItemInput:
      type: object
      additionalProperties: false
      required: [name, priceKobo, quantity]
      properties:
        name: { $ref: '#/components/schemas/RegistryItemName' }
        priceKobo: { $ref: '#/components/schemas/RegistryItemPriceKobo' }
        quantity: { $ref: '#/components/schemas/RegistryItemQuantity' }
        imageId: { $ref: '#/components/schemas/RegistryItemImageId' }
    RegistryItemChanges:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/RegistryItemName' }
        priceKobo: { $ref: '#/components/schemas/RegistryItemPriceKobo' }
        quantity: { $ref: '#/components/schemas/RegistryItemQuantity' }
        imageId: { $ref: '#/components/schemas/RegistryItemImageId' }
        isArchived: { type: boolean }
    RegistryItem:
      type: object
      required: [id, eventId, name, priceKobo, quantity, purchased, reserved, maxOrderQuantity, isArchived]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        name: { type: string }
        priceKobo: { type: integer, format: int64 }
        quantity: { type: integer }
        purchased: { type: integer }
        reserved: { type: integer }
        maxOrderQuantity: { type: integer, description: Zero when every unit is purchased. }
        imageId: { type: string, format: uuid }
        imageUrl: { type: string }
        isArchived: { type: boolean }
    Registry:
      type: object
      required: [title, themeColor, coverPattern, giftStyle, publicSlug, registryUrl, isOpen, presetsKobo, minKobo, maxKobo, funds, items]
      properties:
        title: { type: string, description: The event's title. }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
        coverUrl: { type: string }
        publicSlug: { type: string }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        registryUrl: { type: string }
        isOpen: { type: boolean }
        restriction: { $ref: '#/components/schemas/Restriction' }
        presetsKobo: { type: array, description: Suggested contributions., items: { type: integer, format: int64 } }
        minKobo: { type: integer, format: int64, description: The smallest contribution. }
        maxKobo: { type: integer, format: int64, description: The largest contribution. }
        transferAccount: { $ref: '#/components/schemas/TransferDetails' }
        hasSpray: { type: boolean, description: The spray link takes gifts now. }
        funds: { type: array, description: 'The featured fund, then the oldest first.', items: { $ref: '#/components/schemas/Fund' } }
        items: { type: array, items: { $ref: '#/components/schemas/RegistryItem' } }
    ContributionInput:
      type: object
      additionalProperties: false
      required: [publicSlug, fundId, amountKobo]
      properties:
        publicSlug: { type: string, maxLength: 40 }
        fundId: { type: string, format: uuid }
        amountKobo: { title: The amount, type: integer, format: int64 }
        displayName: { $ref: '#/components/schemas/GiverName' }
        anonymous: { type: boolean }
        message: { $ref: '#/components/schemas/GiverMessage' }
        payerEmail: { title: Email, type: string, maxLength: 254 }
        inviteToken: { $ref: '#/components/schemas/GiverInviteToken' }
    RegistryPurchaseInput:
      type: object
      additionalProperties: false
      required: [publicSlug, itemId, quantity]
      properties:
        publicSlug: { type: string, maxLength: 40 }
        itemId: { type: string, format: uuid }
        quantity: { title: The quantity, type: integer, minimum: 1, maximum: 10 }
        previousPaymentId: { $ref: '#/components/schemas/PreviousPaymentId' }
        expectedAmountKobo: { $ref: '#/components/schemas/ExpectedAmount' }
        displayName: { $ref: '#/components/schemas/GiverName' }
        anonymous: { type: boolean }
        message: { $ref: '#/components/schemas/GiverMessage' }
        payerEmail: { title: Email, type: string, maxLength: 254 }
        companyName: { $ref: '#/components/schemas/CompanyName' }
        inviteToken: { $ref: '#/components/schemas/GiverInviteToken' }
