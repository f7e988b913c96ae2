openapi: 3.0.3
info:
  title: Faintwave API
  version: 1.0.0
  description: Accounts, presence, reception reports, PSK Reporter forwarding and legacy receipts.
  license:
    name: MIT
security:
  - bearerAuth: []
paths:
  /auth/register:
    post:
      operationId: register
      tags: [accounts]
      summary: Mail a verification code
      description: >-
        The reply is the same whether or not the address has an account; the owner of an
        existing account is mailed a notice without a code. Call it again to resend. An
        address gets at most one mail per 30 seconds and ten per day, else 429.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
      responses:
        '202':
          description: The mail is queued.
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /auth/verify:
    post:
      operationId: verifyRegistration
      tags: [accounts]
      summary: Create the account and sign in
      description: >-
        The password arrives with the code, so only the owner of the mailbox can choose it.
        A code lasts 15 minutes and allows five attempts. Fails with `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
      responses:
        '200':
          description: The account exists.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /auth/sign-in:
    post:
      operationId: signIn
      tags: [accounts]
      summary: Sign in
      description: >-
        Fails with 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [accounts]
      summary: Exchange a refresh token for a new pair of tokens
      description: >-
        A token whose reply was lost can be sent again until its successor is used. After
        that, sending it ends the session. Fails with 401 `invalid_refresh_token`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [accounts]
      summary: End a session
      description: >-
        Also removes the account's presence. An unknown token succeeds too.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
      responses:
        '204':
          description: Signed out.
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      tags: [accounts]
      summary: Mail a password reset code
      description: >-
        The reply is the same whether or not the address has an account. The mail limits of
        `/auth/register` apply.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
      responses:
        '202':
          description: The mail is queued if the account exists.
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /auth/reset-password:
    post:
      operationId: resetPassword
      tags: [accounts]
      summary: Set a new password and sign in
      description: >-
        Ends every other session. Fails with `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
      responses:
        '200':
          description: The password is changed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /account:
    get:
      operationId: getAccount
      tags: [accounts]
      summary: Get the signed-in account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /account/delete:
    post:
      operationId: deleteAccount
      tags: [accounts]
      summary: Delete the account and all its data
      description: >-
        Fails with 403 `invalid_credentials` when the password is wrong.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteAccountRequest'
      responses:
        '204':
          description: Deleted.
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '403':
          $ref: '#/components/responses/Forbidden'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /presence:
    post:
      operationId: updatePresence
      tags: [presence]
      summary: Appear online
      description: >-
        Send once a minute. Presence expires three minutes after the last call.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PresenceRequest'
      responses:
        '204':
          description: Stored.
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: removePresence
      tags: [presence]
      summary: Stop appearing online
      responses:
        '204':
          description: Removed.
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /presence/online:
    get:
      operationId: listOnlinePeers
      tags: [presence]
      summary: List operators who are online
      responses:
        '200':
          description: The online operators, the caller included.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OnlinePeers'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /heard:
    get:
      operationId: listHeardReports
      tags: [presence]
      summary: List who heard a callsign in the last 15 minutes
      parameters:
        - name: call
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Callsign'
      responses:
        '200':
          description: The latest report of each receiver, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeardReports'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /live:
    get:
      operationId: openLiveUpdates
      tags: [presence]
      summary: Open the WebSocket for live updates
      description: >-
        The client sends one `LiveSubscription` within 10 seconds and then receives
        `LiveMessage` texts, starting with `online_snapshot` and `heard_snapshot`.
        Close codes: 4400 invalid subscription, 4401 access token invalid or expired,
        1013 temporarily unavailable, 1001 server shutting down.
      security: []
      responses:
        '101':
          description: Upgraded to a WebSocket.
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /spots:
    post:
      operationId: uploadSpots
      tags: [spots]
      summary: Upload a batch of spots for PSK Reporter
      description: >-
        One batch per account per five minutes, else 429 with `Retry-After`. Repeating an
        accepted `batchId` within 24 hours returns the first result and stores nothing, so
        retry with the same id and the same spots. A spot that breaks a rule of `Spot` is
        counted in `rejectedCount` and does not reject the batch.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SpotBatchRequest'
      responses:
        '202':
          description: The batch is stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpotBatchResult'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /receipts/legacy:
    post:
      operationId: verifyLegacyReceipt
      tags: [receipts]
      summary: Check whether a store receipt proves purchase of the earlier paid app
      description: >-
        Only a 200 is an answer. Any error, such as 503 `receipt_check_unavailable`, means
        that the receipt could not be checked and should be sent again later.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LegacyReceiptRequest'
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LegacyReceiptResult'
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Liveness probe
      security: []
      responses:
        '204':
          description: The process is running.
        default:
          $ref: '#/components/responses/Failure'
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Readiness probe
      security: []
      responses:
        '204':
          description: PostgreSQL and Redis respond.
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/Failure'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    BadRequest:
      description: '`invalid_request` or `invalid_code`.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unauthorized:
      description: '`unauthorized`, `invalid_credentials` or `invalid_refresh_token`.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Forbidden:
      description: '`invalid_credentials`.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    PayloadTooLarge:
      description: '`payload_too_large`.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    TooManyRequests:
      description: '`rate_limited`.'
      headers:
        Retry-After:
          description: Seconds until the request can succeed.
          required: true
          schema:
            type: integer
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unavailable:
      description: '`service_unavailable` or `receipt_check_unavailable`.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Failure:
      description: Any other failure.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    ErrorCode:
      type: string
      description: |
        - `invalid_request`: the request breaks this contract; `field` names the property if there is one.
        - `invalid_code`: the mailed code is wrong, expired or out of attempts.
        - `invalid_credentials`: the e-mail address or the password is wrong.
        - `unauthorized`: the access token is missing, invalid or expired; refresh it and retry once.
        - `invalid_refresh_token`: the session has ended; sign in again.
        - `rate_limited`: retry after `retryAfterSec`.
        - `service_unavailable`, `receipt_check_unavailable`, `internal_error`: retry later.
      enum:
        - invalid_request
        - invalid_code
        - invalid_credentials
        - unauthorized
        - invalid_refresh_token
        - not_found
        - payload_too_large
        - rate_limited
        - service_unavailable
        - receipt_check_unavailable
        - internal_error
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers; the app chooses its own text by `code`.
        field:
          type: string
        retryAfterSec:
          type: integer
          description: With `rate_limited`; equals the `Retry-After` header.
    Email:
      type: string
      description: Compared without regard to case.
      maxLength: 254
      pattern: '^[^@\s]+@[^@\s]+\.[^@\s]+$'
    NewPassword:
      type: string
      minLength: 8
      maxLength: 128
    Password:
      type: string
      minLength: 1
      maxLength: 128
    Callsign:
      type: string
      description: Letters, digits and `/`, with a letter and a digit. Replies use upper case.
      pattern: '^[A-Za-z0-9/]{3,15}$'
      example: K1ABC
    Grid:
      type: string
      description: Maidenhead locator of 4 or 6 characters. Replies use the form `FN42hn`.
      pattern: '^[A-Ra-r]{2}[0-9]{2}([A-Xa-x]{2})?$'
      example: FN42
    EmailRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
    CodeRequest:
      type: object
      required: [email, code, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          type: string
          pattern: '^[0-9]{6}$'
        password:
          $ref: '#/components/schemas/NewPassword'
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/Password'
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 256
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password:
          $ref: '#/components/schemas/Password'
    Account:
      type: object
      additionalProperties: false
      required: [id, email]
      properties:
        id:
          type: string
          format: uuid
        email:
          $ref: '#/components/schemas/Email'
    Session:
      type: object
      additionalProperties: false
      required: [accessToken, expiresInSec, refreshToken, account]
      properties:
        accessToken:
          type: string
        expiresInSec:
          type: integer
          description: Lifetime of `accessToken`.
        refreshToken:
          type: string
          description: Expires after 90 days without use.
        account:
          $ref: '#/components/schemas/Account'
    PresenceRequest:
      type: object
      required: [call, grid]
      properties:
        call:
          $ref: '#/components/schemas/Callsign'
        grid:
          $ref: '#/components/schemas/Grid'
    PresencePeer:
      type: object
      additionalProperties: false
      required: [call, grid, lastSeen]
      properties:
        call:
          $ref: '#/components/schemas/Callsign'
        grid:
          $ref: '#/components/schemas/Grid'
        lastSeen:
          type: string
          format: date-time
    PresencePeerList:
      type: array
      description: One entry per callsign.
      maxItems: 1000
      items:
        $ref: '#/components/schemas/PresencePeer'
    OnlinePeers:
      type: object
      additionalProperties: false
      required: [peers, totalCount]
      properties:
        peers:
          $ref: '#/components/schemas/PresencePeerList'
        totalCount:
          type: integer
          description: All online callsigns. Above 1000, `peers` is a stable worldwide sample.
    HeardReport:
      type: object
      additionalProperties: false
      required: [receiverCall, receiverGrid, snrDb, time]
      properties:
        receiverCall:
          $ref: '#/components/schemas/Callsign'
        receiverGrid:
          $ref: '#/components/schemas/Grid'
        snrDb:
          type: integer
        time:
          type: string
          format: date-time
    HeardReportList:
      type: array
      description: One entry per receiver callsign.
      maxItems: 500
      items:
        $ref: '#/components/schemas/HeardReport'
    HeardReports:
      type: object
      additionalProperties: false
      required: [reports]
      properties:
        reports:
          $ref: '#/components/schemas/HeardReportList'
    LiveSubscription:
      type: object
      required: [accessToken, call]
      properties:
        accessToken:
          type: string
        call:
          $ref: '#/components/schemas/Callsign'
    LiveMessage:
      oneOf:
        - $ref: '#/components/schemas/OnlineMessage'
        - $ref: '#/components/schemas/HeardMessage'
    OnlineMessage:
      type: object
      description: >-
        A snapshot replaces the list. A delta adds or replaces `peers` by `call` and deletes
        `removedCalls`. A delta, possibly empty, arrives at least every 30 seconds.
      additionalProperties: false
      required: [type, peers, removedCalls, totalCount]
      properties:
        type:
          type: string
          enum: [online_snapshot, online_delta]
        peers:
          $ref: '#/components/schemas/PresencePeerList'
        removedCalls:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/Callsign'
        totalCount:
          type: integer
    HeardMessage:
      type: object
      description: >-
        A snapshot replaces the list. A delta adds or replaces `reports` by `receiverCall`. The
        client drops reports that are older than 15 minutes.
      additionalProperties: false
      required: [type, reports]
      properties:
        type:
          type: string
          enum: [heard_snapshot, heard_delta]
        reports:
          $ref: '#/components/schemas/HeardReportList'
    Spot:
      type: object
      required: [call, snrDb, radioFreqHz, mode, time]
      properties:
        call:
          type: string
          description: The sender, a `Callsign` other than the receiver's.
        grid:
          type: string
          description: The sender's `Grid` if known; never `RR73`.
        snrDb:
          type: integer
          description: From -50 to 99.
        radioFreqHz:
          type: integer
          format: int64
          description: Dial frequency plus audio offset, within an amateur band from 2190 m to 9 cm.
        mode:
          type: string
          enum: [FT8, FT4]
        time:
          type: string
          format: date-time
          description: Start of the slot; at most 50 minutes old and 1 minute ahead.
    SpotBatchRequest:
      type: object
      required: [batchId, receiverCall, receiverGrid, appVersion, spots]
      properties:
        batchId:
          type: string
          format: uuid
        receiverCall:
          $ref: '#/components/schemas/Callsign'
        receiverGrid:
          $ref: '#/components/schemas/Grid'
        appVersion:
          type: string
          pattern: '^[0-9A-Za-z.+-]{1,32}$'
          example: 1.0.0
        spots:
          type: array
          minItems: 1
          maxItems: 500
          # Each spot is decoded separately, so that one malformed spot cannot fail the batch.
          x-go-type: '[]json.RawMessage'
          items:
            $ref: '#/components/schemas/Spot'
    SpotBatchResult:
      type: object
      additionalProperties: false
      required: [acceptedCount, rejectedCount, isDuplicate]
      properties:
        acceptedCount:
          type: integer
        rejectedCount:
          type: integer
        isDuplicate:
          type: boolean
          description: True when this `batchId` had already been accepted.
    LegacyReceiptRequest:
      type: object
      required: [store, signedData]
      properties:
        store:
          type: string
          enum: [apple, google]
        signedData:
          type: string
          description: Apple's AppTransaction `jwsRepresentation`, or Google's licensing `signedData`.
          minLength: 1
          maxLength: 16384
        signature:
          type: string
          description: Google's base64 signature; absent for Apple.
          maxLength: 2048
    LegacyReceiptResult:
      type: object
      additionalProperties: false
      required: [isLegacyOwner]
      properties:
        isLegacyOwner:
          type: boolean
        receiptId:
          type: string
          description: Present when `isLegacyOwner` is true.
