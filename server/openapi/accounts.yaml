paths:
  /me:
    delete:
      operationId: deleteAccount
      summary: Delete the caller's account
      description: It returns 409 with the reason while the caller hosts an open event or money is outstanding.
      responses:
        '204': { description: The account was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /help-links:
    get:
      operationId: getHelpLinks
      summary: Get the operator's terms, privacy and support links
      security: []
      responses:
        '200':
          description: The links that are configured.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HelpLinks' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    HelpLinks:
      type: object
      properties:
        termsUrl: { type: string }
        privacyUrl: { type: string }
        supportUrl: { type: string }
