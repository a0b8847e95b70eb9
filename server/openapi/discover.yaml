paths:
  /discover:
    get:
      operationId: discoverEvents
      summary: List the public events that are published or live, soonest first
      parameters:
        - $ref: '#/components/parameters/Search'
        - { name: type, in: query, schema: { $ref: '#/components/schemas/EventType' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiscoveredEventPage' }
        default: { $ref: '#/components/responses/Error' }
  /discover/{id}:
    get:
      operationId: getPublicEvent
      summary: Get a public event's page
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicEvent' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/attendance-requests:
    post:
      operationId: requestAttendance
      summary: Ask to attend a public event
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttendanceRequestInput' }
      responses:
        '201':
          description: The caller's guest, also on a repeated request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guest' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AttendanceRequestInput:
      type: object
      additionalProperties: false
      properties:
        answers: { $ref: '#/components/schemas/Answers' }
    Attendance:
      type: object
      description: The caller's entry on an event's guest list.
      required: [token, state]
      properties:
        token: { type: string }
        state: { $ref: '#/components/schemas/InvitationState' }
    DiscoveredEvent:
      x-go-type: EventWithAttendance
      allOf:
        - $ref: '#/components/schemas/Event'
        - type: object
          properties:
            attendance: { $ref: '#/components/schemas/Attendance' }
            questions: { $ref: '#/components/schemas/AskedQuestions' }
    DiscoveredEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DiscoveredEvent' } }
        nextCursor: { type: string, nullable: true }
    PublicEvent:
      type: object
      required: [event, hostName, pageUrl, links]
      properties:
        event: { $ref: '#/components/schemas/DiscoveredEvent' }
        hostName: { type: string }
        pageUrl: { type: string }
        links: { $ref: '#/components/schemas/EventLinks' }
