paths:
  /events/{id}/staff:
    get:
      operationId: listStaff
      summary: List an event's staff
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of assignments, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addStaff
      summary: Assign a role to a phone number or an email address, with or without an account
      description: A number that SMS cannot reach could not sign in, and is refused with `sms_unavailable`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffInput' }
      responses:
        '201':
          description: The assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAssignment' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/staff/{staffId}:
    patch:
      operationId: updateStaff
      summary: Change a role or a responsibility
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StaffId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffChanges' }
      responses:
        '200':
          description: The assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAssignment' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeStaff
      summary: Remove a staff member
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StaffId'
      responses:
        '204': { description: The assignment was removed. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/host-contact:
    get:
      operationId: getHostContact
      summary: Read the number that a gate calls for help
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The host's contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HostContact' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    StaffId: { name: staffId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    StaffRole: { title: The role, type: string, enum: [co_host, checker, vendor_manager, treasurer] }
    StaffInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
        role: { $ref: '#/components/schemas/StaffRole' }
        responsibility: { title: The responsibility, type: string, maxLength: 100 }
    StaffChanges:
      type: object
      additionalProperties: false
      properties:
        role: { $ref: '#/components/schemas/StaffRole' }
        responsibility: { title: The responsibility, type: string, maxLength: 100 }
    StaffAssignment:
      type: object
      required: [id, eventId, role, responsibility, hasOpenedEvent]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Absent until the contact is verified by an account. }
        displayName: { type: string, description: Absent until the member has opened the event. }
        hasOpenedEvent: { type: boolean }
        isUsher:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Set for a checker who joined with a gate code. Their `responsibility` is the gate's name.
        createdAt: { type: string, format: date-time }
        isInvitationDeferred:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Set on creation when a daily limit defers the SMS.
        phone: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/StaffRole' }
        responsibility: { type: string }
    HostContact:
      type: object
      properties:
        phone: { type: string, description: Absent when the host has no phone number or is the caller. }
    StaffPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffAssignment' } }
        nextCursor: { type: string, nullable: true }
