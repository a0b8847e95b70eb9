paths:
  /events/{id}/scanner:
    get:
      operationId: getScannerList
      summary: Download the event secret and the guests that changed after a version
      description: >-
        While `hasMore` is true, repeat the request with the returned `version` as `afterVersion`.
        A page has at most 1,000 guests.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: afterVersion, in: query, schema: { type: integer, format: int64, minimum: 0 } }
        - name: includeCheckpoints
          in: query
          description: Without it, each guest has only the scans of the original entry.
          schema: { type: boolean }
      responses:
        '200':
          description: The changed guests, in version order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScannerList' }
        default: { $ref: '#/components/responses/Error' }
  /checkins/sync:
    post:
      operationId: syncCheckIns
      summary: Upload scans and undos, and report the device's queue
      description: >-
        A device also uploads the signed scans of linked devices.
        For 24 hours after removal, a checker can still upload what they scanned before it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanBatch' }
      responses:
        '200':
          description: One result for each scan, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanBatchResult' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/scanner-devices:
    get:
      operationId: listScannerDevices
      summary: List the phones that have scanned for an event
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of devices, by checker name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScannerDevicePage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/scanner-devices/{deviceId}/dismissal:
    put:
      operationId: dismissScannerDevice
      summary: Stop warning about a phone until it reports again
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: deviceId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The phone no longer affects the event's health. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/scan-conflicts:
    get:
      operationId: listScanConflicts
      summary: List the passes that a checkpoint admitted twice, after revocation or without eligibility
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of passes, most recently scanned first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanConflictPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ScannerList:
      type: object
      required: [eventSecret, signingKey, subEvents, checkpoints, guests, version, hasMore, serverTime]
      properties:
        eventSecret: { type: string, description: The 32-byte key of the pass codes in hex. }
        signingKey: { type: string, description: The caller's own 32-byte key for scan signatures in hex. }
        subEvents: { type: array, items: { $ref: '#/components/schemas/ScannerSubEvent' }, description: Complete on every page. }
        checkpoints: { type: array, items: { $ref: '#/components/schemas/Checkpoint' }, description: Complete on every page. }
        orderCheckpoint: { $ref: '#/components/schemas/OrderCheckpoint' }
        hasOrders: { type: boolean, x-go-type-skip-optional-pointer: true, description: Whether the caller has scanner orders to download. }
        guests: { type: array, items: { $ref: '#/components/schemas/ScannerGuest' } }
        version: { type: integer, format: int64, description: Every change up to this version has been returned. }
        hasMore: { type: boolean }
        serverTime: { type: string, format: date-time }
        restriction: { $ref: '#/components/schemas/Restriction' }
    ScannerSubEvent:
      type: object
      required: [id, title, startAt, endAt, hasTables, isForEveryone, groupNames, tierIds]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        hasTables: { type: boolean }
        isForEveryone: { type: boolean }
        groupNames: { type: array, items: { type: string } }
        tierIds: { type: array, items: { type: string, format: uuid } }
    ScannerGuestStatus:
      type: string
      enum: [invited, pending_request, needs_ticket, accepted, declined, rejected, refunded, removed]
    ScannerGuest:
      type: object
      required: [id, name, status, partySize, scans]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Empty for a removed guest. }
        status: { $ref: '#/components/schemas/ScannerGuestStatus' }
        isReplaced: { type: boolean, description: Set on a `removed` entry whose guest has a new pass. }
        isTransferred: { type: boolean, description: Set on a `removed` entry whose ticket someone else now holds. }
        partySize: { type: integer, description: The whole invitation while the guest has not replied. }
        phoneSuffix: { type: string, description: The last four digits. }
        tableLabel: { type: string }
        ticketTierName: { type: string }
        groupName: { type: string }
        tierId: { type: string, format: uuid, description: The tier of a valid ticket. }
        subEventInvitations: { $ref: '#/components/schemas/SubEventInvitations' }
        declinedSubEventIds: { type: array, x-go-type-skip-optional-pointer: true, items: { type: string, format: uuid } }
        scans: { type: array, items: { $ref: '#/components/schemas/GuestScan' } }
    GuestScan:
      type: object
      required: [id, scannedAt, checkerName]
      properties:
        id: { type: string, format: uuid }
        checkpointId: { type: string, format: uuid, description: 'Absent for the original entry, which has the event’s id.' }
        scannedAt: { type: string, format: date-time }
        checkerName: { type: string }
        admittedCount: { type: integer, description: Absent means the whole party. }
        voidedAt: { type: string, format: date-time }
    ScanBatch:
      type: object
      additionalProperties: false
      required: [eventId, deviceId, scans]
      properties:
        eventId: { type: string, format: uuid }
        deviceId: { title: The device id, type: string, minLength: 1, maxLength: 100 }
        scans: { title: A batch of scans, type: array, maxItems: 1000, items: { $ref: '#/components/schemas/ScanUpload' } }
        report: { $ref: '#/components/schemas/DeviceReport' }
    ScanUpload:
      type: object
      additionalProperties: false
      description: Names a guest by `passCode` or `guestId`, or at the order checkpoint an order by `orderId`.
      required: [id, scannedAt]
      properties:
        id: { type: string, format: uuid }
        guestId:
          type: string
          format: uuid
          description: Replaces `passCode`, so that a device's queue need not store pass codes.
        orderId: { type: string, format: uuid }
        passCode:
          type: string
          x-go-type-skip-optional-pointer: true
          description: Limited only by the body size, so that a malformed code is `invalid` and blocks no other scan.
        checkpointId:
          type: string
          format: uuid
          description: Absent means the original entry, which has the event's id. One that the event never had is `invalid`.
        scannedAt: { type: string, format: date-time, description: A future time is clamped to the time of receipt. }
        admittedCount:
          title: The number admitted
          type: integer
          minimum: 1
          maximum: 10000
          description: Absent means the whole party. At the order checkpoint it is the number of units handed over.
        voidedAt:
          type: string
          format: date-time
          description: Undoes the scan, permanently. A checker can undo only their own scans.
        signature:
          type: string
          description: >-
            Attributes the scan to the user of a linked device. A scan whose signature does not verify
            is `invalid` and is not stored. docs/check-in.md has the format.
        voidSignature: { type: string, description: The same for the undo. }
    DeviceReport:
      type: object
      description: The state of the device once this batch is acknowledged. Absent means closed, with an empty queue.
      additionalProperties: false
      required: [isScannerOpen, queuedCount]
      properties:
        isScannerOpen: { type: boolean }
        checkpointId: { type: string, format: uuid, description: The checkpoint that the scanner has selected. }
        queuedCount: { title: The queue size, type: integer, minimum: 0, maximum: 1000000 }
        oldestQueuedAt: { type: string, format: date-time }
    ScanStatus:
      type: string
      description: Only the scan of an order is `owing` or `partly_refunded`. It makes the order collected, and flags it.
      enum: [checked_in, duplicate, revoked, not_eligible, invalid, owing, partly_refunded]
    ScanUploadResult:
      type: object
      required: [id, status, checkedInAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ScanStatus' }
        checkedInAt: { type: string, format: date-time, nullable: true, description: The guest's earliest scan at this checkpoint that is not voided. }
    ScanBatchResult:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ScanUploadResult' } }
        isCheckerRemoved: { type: boolean, description: When true the device deletes its list and the event secret. }
    ScannerDevice:
      type: object
      required: [id, checkerName, isScannerOpen, queuedCount, scanCount, lastContactAt]
      properties:
        id: { type: string, format: uuid }
        checkerName: { type: string }
        isScannerOpen: { type: boolean }
        queuedCount: { type: integer }
        oldestQueuedAt: { type: string, format: date-time }
        checkpointName: { type: string, description: Absent for an event with one checkpoint. }
        scanCount: { type: integer, description: The uploaded scans that admitted someone. }
        lastContactAt: { type: string, format: date-time }
    ScannerDevicePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScannerDevice' } }
        nextCursor: { type: string, nullable: true }
    ScanConflictKind: { type: string, enum: [admitted_twice, admitted_after_revocation, admitted_without_eligibility] }
    ScanConflict:
      type: object
      required: [id, guestName, partySize, kind, scans]
      properties:
        id: { type: string, format: uuid, description: The guest's id. }
        checkpointId: { type: string, format: uuid, description: A guest can have one conflict at each checkpoint. }
        checkpointName: { type: string, description: Absent for an event with one checkpoint. }
        guestName: { type: string }
        partySize: { type: integer }
        kind: { $ref: '#/components/schemas/ScanConflictKind' }
        scans: { type: array, items: { $ref: '#/components/schemas/GuestScan' } }
    ScanConflictPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScanConflict' } }
        nextCursor: { type: string, nullable: true }
