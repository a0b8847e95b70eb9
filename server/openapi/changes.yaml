paths:
  /events/{id}/changes:
    get:
      operationId: streamChanges
      summary: Stream the topics that change to the event's host and staff
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: >-
            Server-sent events: `change` (EventChange) at most once a second and, about every 10 s, `heartbeat`.
            A role that scans passes also gets `scanner` (ScannerDelta), at most every 100 ms.
            The first `change` names every topic of the caller's role. Signing out or a change of role ends the stream.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EventChange:
      type: object
      required: [topics]
      properties:
        topics: { type: array, items: { $ref: '#/components/schemas/Topic' } }
    ScannerDelta:
      type: object
      description: A scanner whose list is older than `afterVersion` downloads it instead. A change of over 20 guests leaves such a gap.
      required: [afterVersion, version, guests]
      properties:
        afterVersion: { type: integer, format: int64 }
        version: { type: integer, format: int64 }
        guests: { type: array, items: { $ref: '#/components/schemas/ScannerGuest' }, description: Those that changed between the two versions. }
    Topic:
      type: string
      description: >-
        A part of an event's data. The response to a write lists the topics that it changed, separated by commas,
        in its `Changed-Topics` header.
      enum: [announcements, checkins, collection, event, gifts, guests, registry, shop, spray, staff, tickets, vendors, wallet]
