paths:
  /events/{id}/tables:
    get:
      operationId: listTables
      summary: List an event's tables
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of tables. Named tables come first, then the others by number.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TablePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTables
      summary: Add tables with the lowest unused numbers
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TablesInput' }
      responses:
        '201':
          description: Every new table.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TablePage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/tables/auto-assign:
    post:
      operationId: autoAssignTables
      summary: Seat the accepted and unreplied guests who have no table
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeatingRun' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/tables/{tableId}:
    patch:
      operationId: updateTable
      summary: Edit a table. A new label reaches its guests' passes and the scanners
      description: The label of another table returns 409 `duplicate_table`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TableId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TableChanges' }
      responses:
        '200':
          description: The table.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Table' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeTable
      summary: Delete a table and unseat its guests
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TableId'
      responses:
        '204': { description: The table does not exist any more. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/tables/{tableId}/guests:
    post:
      operationId: seatGuests
      summary: Move guests to a table, even past its capacity
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TableId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuestIdList' }
      responses:
        '200':
          description: The table. Ids that are not on the list are ignored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Table' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/seating:
    get:
      operationId: getSeatingPlan
      summary: Get every table and the totals
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeatingPlan' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/seating/runs/{runId}:
    delete:
      operationId: undoSeatingRun
      summary: Unseat the guests who are still at the table that an automatic seating gave them
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: runId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The run is undone. Repeating the request changes nothing. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/seating/print-link:
    post:
      operationId: signGuestListLink
      summary: Get the page that prints the guests by name or by table
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrintedListInput' }
      responses:
        '200':
          description: A link that expires after 15 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrintedListLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    TableId: { name: tableId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    TablesInput:
      type: object
      additionalProperties: false
      required: [count, capacity]
      properties:
        count: { title: The number of tables, type: integer, minimum: 1, maximum: 10000 }
        capacity: { title: The number of seats, type: integer, minimum: 1, maximum: 1000 }
        groupName: { title: The group, type: string, maxLength: 60 }
    TableChanges:
      type: object
      additionalProperties: false
      properties:
        label: { title: The name, type: string, maxLength: 40 }
        capacity: { title: The number of seats, type: integer, minimum: 1, maximum: 1000 }
        groupName: { title: The group, type: string, maxLength: 60, description: Empty to open the table to everyone. }
    Table:
      type: object
      required: [id, label, capacity, groupName, seatedCount, seatedGroupNames]
      properties:
        id: { type: string, format: uuid }
        label: { type: string, description: The `tableLabel` of its guests. }
        capacity: { type: integer }
        groupName: { type: string, description: Automatic seating puts only this group here. Empty for any group. }
        seatedCount: { type: integer, description: People. A guest who has not replied counts with their largest party. }
        seatedGroupNames: { type: array, items: { type: string }, description: 'The groups at the table, largest first.' }
    TablePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Table' } }
        nextCursor: { type: string, nullable: true }
    SeatingRun:
      type: object
      required: [id, seatedCount, unseatedCount]
      properties:
        id: { type: string, format: uuid }
        seatedCount: { type: integer, description: The people whom this run seated. }
        unseatedCount: { type: integer, description: The people whom it left without a table. }
    SeatingPlan:
      type: object
      description: The counts are people. `undoableRun` is the latest run that seated someone and was not undone.
      required: [tables, seatedCount, unseatedCount]
      properties:
        tables: { type: array, items: { $ref: '#/components/schemas/Table' } }
        seatedCount: { type: integer }
        unseatedCount: { type: integer }
        undoableRun: { $ref: '#/components/schemas/SeatingRun' }
    PrintedListOrder: { title: The order, type: string, enum: [name, table] }
    PrintedListInput:
      type: object
      additionalProperties: false
      required: [order]
      properties:
        order: { $ref: '#/components/schemas/PrintedListOrder' }
        groupName: { $ref: '#/components/schemas/GroupFilter' }
        tableLabel: { $ref: '#/components/schemas/TableFilter' }
        subEventId: { $ref: '#/components/schemas/SubEventFilter' }
    PrintedListLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
