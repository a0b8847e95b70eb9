paths:
  /events/{id}/guests/import:
    post:
      operationId: importGuests
      summary: Import guests from CSV, TSV, XLSX or text with one guest a line
      description: All valid rows are added in one transaction. Duplicate and invalid rows are reported and left out.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: dryRun, in: query, schema: { type: boolean } }
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200':
          description: The preview of a dry run, whose `createdCount` is 0.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestImport' }
        '201':
          description: The result of the import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestImport' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/guests/export:
    get:
      operationId: exportGuests
      summary: Download the guest list
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    GuestImport:
      type: object
      required: [createdCount, rows, notes]
      properties:
        createdCount: { type: integer }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        notes: { type: array, items: { type: string }, description: The sheets and columns that were not read. }
    ImportRowStatus: { type: string, enum: [valid, duplicate, invalid] }
    ImportRow:
      type: object
      description: An invalid row holds its cells as they were typed. A missing value is an empty string.
      required: [rowNumber, name, phone, email, maxPartySize, groupName, tableLabel, status, message]
      properties:
        rowNumber: { type: integer, description: The row of the sheet or the line of the text. }
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        maxPartySize: { type: integer }
        groupName: { type: string }
        tableLabel: { type: string }
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        message: { type: string }
