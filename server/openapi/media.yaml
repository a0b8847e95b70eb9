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
        - { name: size, in: query, description: The stored image when absent., schema: { $ref: '#/components/schemas/ImageSize' } }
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
      required: [id, url, width, height]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        width: { type: integer }
        height: { type: integer }
    ImageSize:
      title: The size
      type: string
      description: '`thumbnail` is a square crop. The others show the whole image, `preview` on a 1200×630 backdrop.'
      enum: [thumbnail, small, medium, large, preview]
    Picture:
      type: object
      description: A JPEG for the phone's share sheet.
      required: [base64]
      properties:
        base64: { type: string, format: byte }
