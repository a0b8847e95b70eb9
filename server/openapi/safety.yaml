paths:
  /events/{id}/reports:
    post:
      operationId: reportEvent
      summary: Report an event to the operator, and optionally block its host
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventReportInput' }
      responses:
        '204': { description: The report was stored. It replaces the caller's earlier one. }
        default: { $ref: '#/components/responses/Error' }
  /me/blocked-hosts:
    get:
      operationId: listBlockedHosts
      summary: List the hosts whose events are hidden from the caller
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of hosts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedHostPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/blocked-hosts/{id}:
    delete:
      operationId: unblockHost
      summary: Unblock a host
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The host is not blocked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReportReason: { title: The reason, type: string, enum: [scam, offensive, spam, other] }
    EventReportInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { title: The details, type: string, maxLength: 1000 }
        blockHost: { type: boolean }
        inviteToken: { type: string, maxLength: 100, description: For a private event that the caller knows only by its link. }
    BlockedHost:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    BlockedHostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedHost' } }
        nextCursor: { type: string, nullable: true }
