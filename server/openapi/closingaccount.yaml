paths:
  /events/{id}/closing-account/print-link:
    post:
      operationId: signClosingAccountLink
      summary: Get a 15-minute link to the printable closing account
      description: The page shows what the caller's role may see when it is opened.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosingAccountLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ClosingAccountLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
