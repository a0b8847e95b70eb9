paths:
  /webhooks/paystack:
    post:
      operationId: receivePaystackWebhook
      summary: Receive a signed event from Paystack
      security: []
      parameters:
        - { name: X-Paystack-Signature, in: header, x-go-type-skip-optional-pointer: true, schema: { type: string } }
        - { name: Paystack-Signature, in: header, x-go-type-skip-optional-pointer: true, schema: { type: string } }
      requestBody:
        description: The signature covers the raw bytes, so the body is read only after it is verified.
        content:
          '*/*': {}
      responses:
        '200': { description: Every effect of the event is committed. }
        default: { $ref: '#/components/responses/Error' }
