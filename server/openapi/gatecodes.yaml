paths:
  /events/{id}/gate-codes:
    post:
      operationId: createGateCode
      summary: Create a code that makes one usher within ten minutes
      description: The event must be published or live. A repeated key returns the same code with its current status.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateCodeInput' }
      responses:
        '201':
          description: The code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GateCode' }
        default: { $ref: '#/components/responses/Error' }
  /gate-codes/{token}:
    get:
      operationId: previewGateCode
      summary: Read what a gate code is for, without using it
      security: []
      parameters:
        - $ref: '#/components/parameters/GateCodeToken'
      responses:
        '200':
          description: The event and the gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GateCodePreview' }
        default: { $ref: '#/components/responses/Error' }
  /gate-codes/{token}/claim:
    post:
      operationId: claimGateCode
      summary: Use a gate code to become an usher
      description: >-
        Refuses with 409 `gate_code_used`, `gate_code_expired` or `staff_limit`. A repeated key returns the first result,
        whatever the name, so the key must be random and kept secret.
      security: []
      parameters:
        - $ref: '#/components/parameters/GateCodeToken'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateCodeClaim' }
      responses:
        '200':
          description: The usher's session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UsherSession' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    GateCodeToken: { name: token, in: path, required: true, schema: { title: The gate code, type: string, maxLength: 200 } }
  schemas:
    GateCodeStatus: { type: string, enum: [open, used, expired] }
    GateCodeInput:
      type: object
      additionalProperties: false
      required: [gateName]
      properties:
        gateName: { title: The gate’s name, type: string, maxLength: 60 }
        checkpointId: { title: The checkpoint, type: string, format: uuid, description: The usher's scanner starts on it. }
    GateCode:
      type: object
      required: [id, url, status, expiresInSeconds]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        status: { $ref: '#/components/schemas/GateCodeStatus' }
        expiresInSeconds: { type: integer }
    GateCodePreview:
      type: object
      required: [status, eventId, eventTitle, themeColor, coverPattern, gateName, canAlreadyScan]
      properties:
        status: { $ref: '#/components/schemas/GateCodeStatus' }
        eventId: { type: string, format: uuid }
        eventTitle: { type: string }
        themeColor: { $ref: '#/components/schemas/ThemeColor' }
        coverPattern: { $ref: '#/components/schemas/CoverPattern' }
        gateName: { type: string }
        checkpointName: { type: string }
        canAlreadyScan: { type: boolean, description: Whether the caller's own account may scan at the event. }
    GateCodeClaim:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { title: Your name, type: string, maxLength: 80 }
    UsherSession:
      type: object
      required: [token, user, eventId, eventTitle]
      properties:
        token: { type: string, description: A bearer token that can only scan at the event. }
        user: { $ref: '#/components/schemas/User' }
        eventId: { type: string, format: uuid }
        eventTitle: { type: string }
        checkpointId: { type: string, format: uuid }
