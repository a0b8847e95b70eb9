paths:
  /events/{id}/dashboard:
    get:
      operationId: getDashboard
      summary: Get the figures of the dashboard's tiles and tasks
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The figures, read from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/command-center:
    get:
      operationId: getCommandCenter
      summary: Get the live counters, health and latest activity
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ReportSubEvent'
      responses:
        '200':
          description: The figures, read from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommandCenter' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/analytics:
    get:
      operationId: getAnalytics
      summary: Get the series behind the charts
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ReportSubEvent'
      responses:
        '200':
          description: The figures, read from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Analytics' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ReportSubEvent:
      name: subEventId
      in: query
      description: The sub-event of the guest figures. Defaults to the one in progress, or else the nearest in time.
      schema: { title: The session, type: string, format: uuid }
  schemas:
    Health: { type: string, enum: [green, amber, red] }
    HealthIssue:
      type: object
      description: A device issue has `deviceId`, `checkerName` and `since`. A payment issue has `failedCount` and `attemptCount`.
      required: [code]
      properties:
        code: { type: string, enum: [event_cancelled, unsynced_scans, silent_scanner, payment_failures] }
        deviceId: { type: string, format: uuid, description: The id of the ScannerDevice. }
        checkerName: { type: string }
        since: { type: string, format: date-time }
        queuedCount: { type: integer }
        failedCount: { type: integer }
        attemptCount: { type: integer }
    Dashboard:
      type: object
      required: [health, guests, ticketsSold, ticketCapacity, sprayedKobo, sprayCount, giftStyle, giftedKobo, fundCount, registryItemCount, vendorCount, vendorArrivedCount, staffCount, checkerCount, availableKobo, hasBankAccount,
        awaitedReplyCount, seating, scheduledMessageCount, sentMessageCount, giftCount, recordedGiftCount, recordedKobo, vendorOwedCount, vendorOwedKobo, pendingKobo, owedRefundKobo, questionCount]
      properties:
        health: { $ref: '#/components/schemas/Health' }
        guests: { $ref: '#/components/schemas/GuestCounts' }
        currentSubEvent: { $ref: '#/components/schemas/SubEventAttendance' }
        checkpoints: { $ref: '#/components/schemas/CheckpointCounts' }
        ticketsSold: { type: integer }
        ticketCapacity: { type: integer }
        sprayedKobo: { type: integer, format: int64 }
        sprayCount: { type: integer }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        giftedKobo: { type: integer, format: int64, description: Contributions and registry gifts. }
        fundCount: { type: integer }
        registryItemCount: { type: integer }
        vendorCount: { type: integer }
        vendorArrivedCount: { type: integer }
        staffCount: { type: integer }
        checkerCount: { type: integer }
        availableKobo: { type: integer, format: int64 }
        hasBankAccount: { type: boolean }
        awaitedReplyCount: { type: integer, description: Guests who were sent an invitation and have not replied. }
        oldestRequestAt: { type: string, format: date-time, description: Absent when no request awaits approval. }
        seating: { $ref: '#/components/schemas/SeatingSummary' }
        scheduledMessageCount: { type: integer }
        nextMessageAt: { type: string, format: date-time, description: Absent when no message is scheduled. }
        sentMessageCount: { type: integer }
        giftCount: { type: integer, description: The gifts that `giftedKobo` sums. }
        recordedGiftCount: { type: integer, description: The recorded gifts that are not voided. No other figure includes them. }
        recordedKobo: { type: integer, format: int64 }
        vendorOwedCount: { type: integer }
        vendorOwedKobo: { type: integer, format: int64 }
        pendingKobo: { type: integer, format: int64 }
        owedRefundKobo: { type: integer, format: int64, description: Refunds that have failed or await funds. }
        questionCount: { type: integer, description: The questions that guests are asked. }
        shop: { $ref: '#/components/schemas/ShopSummary' }
        wrapUp: { $ref: '#/components/schemas/WrapUp' }
    ShopSummary:
      type: object
      description: Present once the event has a product.
      required: [productCount, totals]
      properties:
        productCount: { type: integer, description: The products that are not archived. }
        totals: { $ref: '#/components/schemas/ShopTotals' }
    WrapUp:
      type: object
      description: Present once the event has ended or was cancelled.
      required: [pendingGiverCount, receivedKobo]
      properties:
        pendingGiverCount: { type: integer, description: The givers who are neither thanked nor skipped. }
        receivedKobo: { type: integer, format: int64, description: The closing account's total. }
    SubEventAttendance:
      type: object
      description: The current sub-event of a live event that has several.
      required: [id, title, guests]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        guests: { $ref: '#/components/schemas/GuestCounts' }
    SeatingSummary:
      type: object
      description: '`seatedCount` and `unseatedCount` count people. Every count is 0 for an event without tables.'
      required: [tableCount, seatedCount, unseatedCount, overfullTableCount]
      properties:
        tableCount: { type: integer }
        seatedCount: { type: integer }
        unseatedCount: { type: integer }
        overfullTableCount: { type: integer }
        firstOverfullTable: { $ref: '#/components/schemas/Table' }
    CommandCenter:
      type: object
      description: '`attendanceCount` and `expectedAttendanceCount` count people. The other guest counts count passes.'
      required: [status, health, healthIssues, confirmedCount, checkedInCount, attendanceCount, expectedAttendanceCount, noShowCount, vendorCount, vendorArrivedCount, expectedVendors, collectedKobo, sprayedKobo, sprayCount, giftStyle, activity]
      properties:
        status: { $ref: '#/components/schemas/EventStatus' }
        health: { $ref: '#/components/schemas/Health' }
        healthIssues: { type: array, items: { $ref: '#/components/schemas/HealthIssue' } }
        subEventId: { type: string, format: uuid, description: The sub-event of the guest counts and the check-in activity. }
        hasSubEventStarted: { type: boolean, description: Nobody is a no-show until then. }
        checkpoints: { $ref: '#/components/schemas/CheckpointCounts' }
        confirmedCount: { type: integer }
        checkedInCount: { type: integer }
        attendanceCount: { type: integer }
        expectedAttendanceCount: { type: integer }
        noShowCount: { type: integer }
        vendorCount: { type: integer }
        vendorArrivedCount: { type: integer }
        expectedVendors: { type: array, items: { $ref: '#/components/schemas/Vendor' } }
        collectedKobo: { type: integer, format: int64 }
        sprayedKobo: { type: integer, format: int64 }
        sprayCount: { type: integer }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        activity: { type: array, items: { $ref: '#/components/schemas/Activity' } }
    Activity:
      type: object
      required: [id, kind, name, detail, amountKobo, occurredAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [spray, contribution, registry, ticket, shop, check_in, vendor_arrival] }
        name: { type: string, description: Empty for an anonymous gift. }
        detail: { type: string, description: "A gift's message, a check-in's checker or a vendor's assignment." }
        amountKobo: { type: integer, format: int64 }
        occurredAt: { type: string, format: date-time }
    TimeSeries:
      type: object
      description: Consecutive buckets, aligned to Lagos days. It has none when there is no data.
      required: [bucketMinutes, buckets]
      properties:
        bucketMinutes: { type: integer }
        buckets: { type: array, items: { $ref: '#/components/schemas/TimeBucket' } }
    TimeBucket:
      type: object
      required: [startAt, count]
      properties:
        startAt: { type: string, format: date-time }
        count: { type: integer }
    SourceRevenue:
      type: object
      required: [source, collectedKobo]
      properties:
        source: { type: string, enum: [ticket, spray, contribution, registry, shop] }
        collectedKobo: { type: integer, format: int64 }
    TierReport:
      type: object
      required: [id, name, sold, quantity, revenueKobo]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        sold: { type: integer }
        quantity: { type: integer }
        revenueKobo: { type: integer, format: int64 }
    FundReport:
      type: object
      required: [id, title, raisedKobo, goalKobo]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        raisedKobo: { type: integer, format: int64 }
        directKobo: { type: integer, format: int64 }
        pledgedKobo: { type: integer, format: int64 }
        goalKobo: { type: integer, format: int64 }
    RecordedTotals:
      type: object
      description: The gifts that were recorded by hand. No revenue figure includes them.
      required: [cashKobo, transferKobo, chequeKobo, itemCount]
      properties:
        cashKobo: { type: integer, format: int64 }
        transferKobo: { type: integer, format: int64 }
        chequeKobo: { type: integer, format: int64 }
        itemCount: { type: integer }
    ShopReport:
      type: object
      description: Present once the shop has an order. The last four amounts add up to `orderedKobo`, before fees and after refunds.
      required: [orderCount, owingCount, orderedKobo, onlineKobo, cashKobo, transferKobo, owedKobo]
      properties:
        orderCount: { type: integer }
        owingCount: { type: integer }
        orderedKobo: { type: integer, format: int64 }
        onlineKobo: { type: integer, format: int64 }
        cashKobo: { type: integer, format: int64 }
        transferKobo: { type: integer, format: int64 }
        owedKobo: { type: integer, format: int64 }
    Analytics:
      type: object
      description: '`collectedKobo` and `revenue` are gross and include payments that were later refunded, as in the wallet.'
      required: [guests, acceptances, checkIns, collectedKobo, hasRefunds, revenue, giftStyle, recorded, pledges, tiers, funds, vendors]
      properties:
        guests: { $ref: '#/components/schemas/GuestCounts' }
        subEventId: { type: string, format: uuid, description: The sub-event of the guest figures and series. }
        checkpoints: { $ref: '#/components/schemas/CheckpointCounts' }
        acceptances: { $ref: '#/components/schemas/TimeSeries' }
        checkIns: { $ref: '#/components/schemas/TimeSeries' }
        collectedKobo: { type: integer, format: int64 }
        hasRefunds: { type: boolean }
        revenue: { type: array, items: { $ref: '#/components/schemas/SourceRevenue' } }
        giftStyle: { $ref: '#/components/schemas/GiftStyle' }
        recorded: { $ref: '#/components/schemas/RecordedTotals' }
        pledges: { $ref: '#/components/schemas/PledgeTotals' }
        shop: { $ref: '#/components/schemas/ShopReport' }
        tiers: { type: array, items: { $ref: '#/components/schemas/TierReport' } }
        funds: { type: array, items: { $ref: '#/components/schemas/FundReport' } }
        vendors: { type: array, items: { $ref: '#/components/schemas/Vendor' } }
