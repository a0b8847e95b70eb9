paths:
  /events/{id}/questions:
    get:
      operationId: listQuestions
      summary: List the host's questions in the order of their creation, with the removed ones
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createQuestion
      summary: Add a question
      description: An event asks at most five (409 `question_limit`).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OptionalIdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionInput' }
      responses:
        '201':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Question' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/questions/{questionId}:
    patch:
      operationId: updateQuestion
      summary: Edit a question, or ask a removed one again. Its answers stay
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionInput' }
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Question' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeQuestion
      summary: Stop asking a question. Its answers stay
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QuestionId'
      responses:
        '204': { description: The question is no longer asked. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/questions/{questionId}/answers:
    get:
      operationId: listAnswers
      summary: List the confirmed guests' answers to a question, by name
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/QuestionId'
        - name: answer
          in: query
          allowEmptyValue: true
          description: Keeps one answer. Empty keeps the guests who gave none.
          schema: { title: The answer, type: string, maxLength: 200 }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestAnswerPage' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/answer-totals:
    get:
      operationId: getAnswerTotals
      summary: Count the confirmed guests' answers
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnswerTotals' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{token}/answers:
    patch:
      operationId: updateOwnAnswers
      summary: Change a guest's answers without changing the reply
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnswerChanges' }
      responses:
        '204': { description: The answers were saved. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    QuestionId: { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    QuestionKind: { title: The type, type: string, enum: [text, choice] }
    QuestionInput:
      type: object
      additionalProperties: false
      description: A new question needs `prompt`, and is an optional text question by default. A choice question needs two `choices`.
      properties:
        prompt: { title: The question, type: string, maxLength: 120 }
        kind: { $ref: '#/components/schemas/QuestionKind' }
        choices:
          title: The choices
          description: Blank ones are left out.
          type: array
          maxItems: 10
          items: { title: A choice, type: string, maxLength: 60 }
        isRequired: { type: boolean }
        isRemoved: { type: boolean }
    Question:
      type: object
      required: [id, prompt, kind, choices, isRequired, isRemoved]
      properties:
        id: { type: string, format: uuid }
        prompt: { type: string }
        kind: { $ref: '#/components/schemas/QuestionKind' }
        choices: { type: array, items: { type: string } }
        isRequired: { type: boolean }
        isRemoved: { type: boolean }
    QuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Question' } }
        nextCursor: { type: string, nullable: true }
    AskedQuestions:
      type: array
      description: The questions that a guest is asked. Absent when there are none.
      x-go-type-skip-optional-pointer: true
      items: { $ref: '#/components/schemas/Question' }
    Answers:
      title: The answers
      type: object
      description: >-
        Each answer's text by its question's id. In a request, an empty text clears an answer and a missing id keeps it.
        Required questions are enforced only in a guest's request that has this field.
      x-go-type-skip-optional-pointer: true
      additionalProperties: { title: An answer, type: string, maxLength: 200 }
    AnswerChanges:
      type: object
      additionalProperties: false
      required: [answers]
      properties:
        answers: { $ref: '#/components/schemas/Answers' }
    GuestAnswer:
      type: object
      required: [id, name, answer]
      properties:
        id: { type: string, format: uuid, description: The guest's id. }
        name: { type: string }
        answer: { type: string }
    GuestAnswerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuestAnswer' } }
        nextCursor: { type: string, nullable: true }
    ChoiceTotal:
      type: object
      required: [answer, guestCount, peopleCount]
      properties:
        answer: { type: string }
        guestCount: { type: integer }
        peopleCount: { type: integer, description: Those guests with their companions. }
    QuestionTotals:
      type: object
      required: [question, answeredCount, choices]
      properties:
        question: { $ref: '#/components/schemas/Question' }
        answeredCount: { type: integer }
        choices:
          type: array
          description: The question's choices, then up to 20 of the commonest answers that are no longer among them. Empty for a text question.
          items: { $ref: '#/components/schemas/ChoiceTotal' }
    AnswerTotals:
      type: object
      required: [confirmedCount, questions]
      properties:
        confirmedCount: { type: integer }
        questions:
          type: array
          description: The asked questions, and the removed ones that have answers.
          items: { $ref: '#/components/schemas/QuestionTotals' }
