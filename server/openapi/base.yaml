openapi: 3.0.3
info:
  title: Ariya API
  version: 0.1.0
  description: >-
    Ids are UUIDs, times RFC 3339 and amounts integer kobo. Lists return `{items, nextCursor}`.
    Errors return `{code, message, fields?}` with a message written for the user.
servers:
  - url: /
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '200': { $ref: '#/components/responses/ProbeResult' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that PostgreSQL is reachable
      security: []
      responses:
        '200': { $ref: '#/components/responses/ProbeResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200 } }
    Cursor: { name: cursor, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 2000 } }
    Search: { name: search, in: query, allowEmptyValue: true, schema: { title: Search, type: string, maxLength: 100 } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A repeated key returns the first result. With another body it returns 409.
      schema: { type: string, format: uuid }
    OptionalIdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key returns what the first request created. With another body it returns 409.
      schema: { type: string, format: uuid }
  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary, description: At most 10 MB. }
  responses:
    Error:
      description: >-
        400 invalid input, 401 no session, 403 no right, 404 unknown or hidden, 409 refused by the current state,
        413 too large, 429 rate limit, 502 or 503 provider or dependency failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ProbeResult:
      description: The probe passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields: { type: object, additionalProperties: { type: string } }
