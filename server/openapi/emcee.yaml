paths:
  /events/{id}/mc-link:
    get:
      operationId: getMcLink
      summary: Get the link to the MC's page
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link, if there is one.
          content:
            application/json:
              schema:
                type: object
                properties:
                  url: { type: string }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: issueMcLink
      summary: Create the link to the MC's page, or get the existing one
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/McLink' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeMcLink
      summary: Revoke the link to the MC's page. The read marks stay for the next link
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The event has no link. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    McLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
