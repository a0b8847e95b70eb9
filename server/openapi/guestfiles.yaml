paths:
  /events/{id}/guests/import:
    post:
      operationId: importGuests
      summary: Import guests from CSV, TSV, XLSX, vCard or text with one guest a line
      description: >-
        One transaction adds the `valid` rows and applies the `updated` ones. A `possible_duplicate` waits for an action.
        With a `reviewToken` that no longer describes the import, it returns 409 `list_changed`, unless nothing is left to write.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: dryRun, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary, description: At most 10 MB. }
                choices: { $ref: '#/components/schemas/ImportChoices' }
      responses:
        '200':
          description: The preview of a dry run, whose `createdCount` and `updatedCount` are 0.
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
        - $ref: '#/components/parameters/GroupParameter'
        - $ref: '#/components/parameters/TableParameter'
        - $ref: '#/components/parameters/SubEventParameter'
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ImportChoices:
      type: object
      description: The host's changes to a preview, as JSON.
      properties:
        sheets: { type: array, items: { type: string }, description: The names of the sheets to import., x-go-type-skip-optional-pointer: true }
        columns:
          type: object
          description: By column key.
          additionalProperties: { $ref: '#/components/schemas/ImportField' }
          x-go-type-skip-optional-pointer: true
        subEventColumns:
          type: object
          description: The columns that invite guests to sub-events, by column key. An entry replaces the same key in `columns`.
          additionalProperties: { $ref: '#/components/schemas/SubEventColumn' }
          x-go-type-skip-optional-pointer: true
        corrections:
          type: object
          description: By row key.
          additionalProperties: { $ref: '#/components/schemas/ImportCorrection' }
          x-go-type-skip-optional-pointer: true
        actions:
          type: object
          description: By row key.
          additionalProperties: { $ref: '#/components/schemas/ImportAction' }
          x-go-type-skip-optional-pointer: true
        reviewToken: { type: string, description: From the preview that the host approved. }
    ImportField:
      type: string
      description: '`companions` holds plus-ones or children, which add to the party. Each further `name` column starts a list of its own.'
      enum: [name, first_name, middle_name, last_name, title, phone, email, party_size, companions, group, table, note, guest_id, ignored]
    SubEventColumn:
      type: object
      description: A column of Yes and No for one sub-event or, without `subEventId`, a column that lists each guest's sub-events.
      properties:
        subEventId: { type: string, format: uuid }
    ImportAction:
      type: string
      description: '`skip` leaves out any row. `add` and `update` decide a possible duplicate, and have no effect on other rows.'
      enum: [add, update, skip]
    ImportCorrection:
      type: object
      description: Replaces cells of a row.
      properties:
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        maxPartySize: { type: integer }
        groupName: { type: string }
        tableLabel: { type: string }
        note: { type: string }
    GuestImport:
      type: object
      required: [createdCount, updatedCount, rows, sheets, columns, notes, reviewToken]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        sheets: { type: array, items: { $ref: '#/components/schemas/ImportSheet' }, description: Empty unless the file is a workbook. }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' }, description: Every column that has a value. }
        notes: { type: array, items: { type: string }, description: 'The sheets, columns and headings that were not read as guests.' }
        reviewToken: { type: string, description: A hash of `rows`. }
    ImportSheet:
      type: object
      required: [name, rowCount, isSelected]
      properties:
        name: { type: string }
        rowCount: { type: integer }
        isSelected: { type: boolean }
    ImportColumn:
      type: object
      description: Sheets with the same header share a column. With `subEventColumn`, `field` is `ignored`.
      required: [key, label, samples, sheetNames, field, isUncertain]
      properties:
        key: { type: string }
        label: { type: string }
        samples: { type: array, items: { type: string } }
        sheetNames: { type: array, items: { type: string } }
        field: { $ref: '#/components/schemas/ImportField' }
        subEventColumn: { $ref: '#/components/schemas/SubEventColumn' }
        isUncertain: { type: boolean }
    ImportRowStatus:
      type: string
      description: '`valid` is a new guest. `duplicate` is an unchanged guest if the row has a `match`, and otherwise repeats another row.'
      enum: [valid, updated, duplicate, possible_duplicate, invalid]
    GuestDetailName: { type: string, enum: [name, phone, email, maxPartySize, groupName, tableLabel, note] }
    ImportRow:
      type: object
      description: An invalid row holds its cells as they were typed. A missing value is an empty string.
      required: [key, rowNumber, name, phone, email, maxPartySize, groupName, tableLabel, note, status, message]
      properties:
        key: { type: string }
        sheetName: { type: string }
        rowNumber: { type: integer, description: 'The row of the sheet, the line of the text or the position of the vCard.' }
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        maxPartySize: { type: integer }
        groupName: { type: string }
        tableLabel: { type: string }
        note: { type: string }
        subEventTitles: { type: array, items: { type: string }, description: 'The guest''s sub-events after the import, if the event has several.' }
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        message: { type: string }
        invalidField: { $ref: '#/components/schemas/GuestDetailName' }
        match: { $ref: '#/components/schemas/ImportMatch' }
    ImportMatch:
      type: object
      description: The guest that a row is or may be. Without `guestId`, it is another row of the file.
      required: [name, isRemoved, changes]
      properties:
        guestId: { type: string, format: uuid }
        name: { type: string }
        isRemoved: { type: boolean }
        changes: { type: array, items: { $ref: '#/components/schemas/ImportChange' } }
        previousSubEventTitles: { type: array, items: { type: string }, description: Present when the row changes the guest's sub-events. }
    ImportChange:
      type: object
      required: [field, from, to]
      properties:
        field: { $ref: '#/components/schemas/GuestDetailName' }
        from: { type: string }
        to: { type: string }
