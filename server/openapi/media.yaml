paths:
  /images:
    post:
      operationId: uploadImage
      summary: Upload a JPEG, PNG or WebP image of at most 50 megapixels
      parameters:
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '201':
          description: The image, re-encoded without metadata.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedImage' }
        default: { $ref: '#/components/responses/Error' }
  /images/{id}:
    get:
      operationId: getImage
      summary: Download an image
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    UploadedImage:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
