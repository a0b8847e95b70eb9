paths:
  /auth/code:
    post:
      operationId: sendCode
      summary: Send a 6-digit code to a phone number or an email address
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Contact' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session
      responses:
        '204': { description: The session was revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getProfile
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Change the name or the push token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileChanges' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/contacts:
    post:
      operationId: addContact
      summary: Add or replace the phone number or email address, with a code from `/auth/code`
      description: Needs a fresh code for a current contact; see `/me/verification`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/verification:
    post:
      operationId: verifyFreshCode
      summary: Verify a code from `/auth/code` for one of the caller's own contacts
      description: Lifts 403 `verification_required` from this session for 15 minutes, as signing in does.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '204': { description: The code was verified. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Contact:
      type: object
      description: Exactly one of `phone` and `email`.
      additionalProperties: false
      properties:
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
    CodeVerification:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        phone: { title: Phone number, type: string, maxLength: 40 }
        email: { title: Email, type: string, maxLength: 254 }
        code: { title: The code, type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, displayName, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: Empty until the user gives a name. }
        phone: { type: string }
        email: { type: string }
        pushToken: { type: string }
        createdAt: { type: string, format: date-time }
    ProfileChanges:
      type: object
      additionalProperties: false
      properties:
        displayName: { title: Your name, type: string, maxLength: 80 }
        pushToken: { type: string, maxLength: 4096, description: An empty string removes the token. }
