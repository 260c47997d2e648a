openapi: 3.0.3
info:
  title: Clausemark API
  version: 0.1.0
  description: The contract for the tablet app and the desktop module.
    docs/sync.md gives the rules of the sync operations.
security:
  - sessionToken: []
paths:
  /auth/sign-in:
    post:
      operationId: signIn
      tags: [accounts]
      summary: Start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
                password: { type: string, minLength: 1, maxLength: 200 }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [accounts]
      summary: Renew a session
      description: The refresh token stays valid until its successor is first used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, minLength: 1, maxLength: 2000 }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [accounts]
      summary: End a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, minLength: 1, maxLength: 2000 }
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
  /auth/accept-invitation:
    post:
      operationId: acceptInvitation
      tags: [accounts]
      summary: Create an account from an invitation
      description: A user who has an account joins through `POST /companies` instead.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, displayName, password, language]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
                code:
                  type: string
                  minLength: 1
                  maxLength: 64
                  description: Letter case and surrounding spaces are ignored.
                displayName: { $ref: "#/components/schemas/Name" }
                password:
                  type: string
                  minLength: 10
                  maxLength: 72
                  description: At most 72 bytes of UTF-8.
                language: { $ref: "#/components/schemas/Language" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      tags: [accounts]
      summary: Mail a reset code
      description: Answers alike whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
  /auth/reset-password:
    post:
      operationId: resetPassword
      tags: [accounts]
      summary: Set a password with a reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, password]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
                code:
                  type: string
                  minLength: 1
                  maxLength: 64
                  description: Letter case and surrounding spaces are ignored.
                password:
                  type: string
                  minLength: 10
                  maxLength: 72
                  description: At most 72 bytes of UTF-8.
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
  /auth/change-password:
    post:
      operationId: changePassword
      tags: [accounts]
      summary: Change the password and end the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, password]
              properties:
                currentPassword: { type: string, minLength: 1, maxLength: 200 }
                password:
                  type: string
                  minLength: 10
                  maxLength: 72
                  description: At most 72 bytes of UTF-8.
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
  /me:
    get:
      operationId: getCurrentUser
      tags: [accounts]
      summary: Read the signed-in user
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateCurrentUser
      tags: [accounts]
      summary: Set the display name or the language of mail
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { $ref: "#/components/schemas/Name" }
                language: { $ref: "#/components/schemas/Language" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
  /companies:
    post:
      operationId: addCompany
      tags: [accounts]
      summary: Join a company by its code
      description: Without an invitation or a membership it answers as for an unknown code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code:
                  type: string
                  minLength: 1
                  maxLength: 64
                  description: Letter case and surrounding spaces are ignored.
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Company" }
        default: { $ref: "#/components/responses/Error" }
  /team:
    get:
      operationId: getTeam
      tags: [team]
      summary: List members and open invitations
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Team" }
        default: { $ref: "#/components/responses/Error" }
  /team/invitations:
    post:
      operationId: inviteMember
      tags: [team]
      summary: Invite by e-mail
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role, language]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
                role: { $ref: "#/components/schemas/Role" }
                language: { $ref: "#/components/schemas/Language" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Invitation" }
        default: { $ref: "#/components/responses/Error" }
  /team/invitations/{invitationId}:
    delete:
      operationId: revokeInvitation
      tags: [team]
      summary: Revoke an invitation
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
        - name: invitationId
          in: path
          required: true
          schema: { $ref: "#/components/schemas/Id" }
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
  /team/members/{userId}:
    patch:
      operationId: changeMemberRole
      tags: [team]
      summary: Change a role
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
        - name: userId
          in: path
          required: true
          schema: { $ref: "#/components/schemas/Id" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { $ref: "#/components/schemas/Role" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Member" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: removeMember
      tags: [team]
      summary: Remove a member
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
        - name: userId
          in: path
          required: true
          schema: { $ref: "#/components/schemas/Id" }
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
  /sync:
    get:
      operationId: pullRecords
      tags: [sync]
      summary: Read the records changed since a cursor
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
        - { $ref: "#/components/parameters/SyncEpoch" }
        - name: since
          in: query
          schema: { type: string, maxLength: 40 }
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 5000
            default: 5000
        - name: visibilityHash
          in: query
          schema: { type: string, maxLength: 64 }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncPage" }
        default: { $ref: "#/components/responses/Error" }
  /sync/changes:
    post:
      operationId: pushChanges
      tags: [sync]
      summary: Apply changes in queue order
      description: An invalid change is rejected on its own and does not fail the request.
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
        - { $ref: "#/components/parameters/SyncEpoch" }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushRequest" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PushResponse" }
        default: { $ref: "#/components/responses/Error" }
  /media:
    post:
      operationId: uploadMedia
      tags: [streaming]
      summary: Upload the file of an evidence record
      description: Idempotent by `evidenceId`. The file must match the record's `file`.
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [auditId, evidenceId, file]
              properties:
                auditId: { $ref: "#/components/schemas/Id" }
                questionId: { $ref: "#/components/schemas/Id" }
                evidenceId: { $ref: "#/components/schemas/Id" }
                file: { type: string, format: binary }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [remoteKey]
                properties:
                  remoteKey: { type: string }
        default: { $ref: "#/components/responses/Error" }
  /media/{key}:
    get:
      operationId: downloadMedia
      tags: [streaming]
      summary: Download a file
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
        - name: key
          in: path
          required: true
          schema: { type: string, maxLength: 200 }
      responses:
        "200":
          description: The file.
          content:
            "*/*":
              schema: { type: string, format: binary }
        "206": { description: The requested range. }
        default: { $ref: "#/components/responses/Error" }
  /transcribe:
    post:
      operationId: transcribeAudio
      tags: [streaming]
      summary: Turn speech into text
      parameters:
        - { $ref: "#/components/parameters/CompanyId" }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                language: { $ref: "#/components/schemas/Language" }
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [text]
                properties:
                  text: { type: string }
        default: { $ref: "#/components/responses/Error" }
  /live:
    get:
      operationId: openLiveSocket
      tags: [streaming]
      summary: Open the live-update WebSocket
      description:
        Carries `LiveClientMessage` and `LiveServerMessage`. Closes with
        4401 when the session ends, 4403 when the membership does, and 1013 if
        the user already has 16 connections to the instance.
      security: []
      responses:
        "101": { description: Switching protocols. }
        default: { $ref: "#/components/responses/Error" }
  /capabilities:
    get:
      operationId: getCapabilities
      tags: [system]
      summary: Read what this server is set up for
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [dictationLanguages]
                properties:
                  dictationLanguages:
                    type: array
                    items: { $ref: "#/components/schemas/Language" }
                    description: Empty if dictation is not set up.
        default: { $ref: "#/components/responses/Error" }
  /healthz:
    get:
      operationId: getLiveness
      tags: [system]
      summary: Liveness
      security: []
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Readiness
      security: []
      responses:
        "204": { description: Success. }
        default: { $ref: "#/components/responses/Error" }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
  parameters:
    CompanyId:
      name: X-Company-Id
      in: header
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    SyncEpoch:
      name: X-Sync-Epoch
      in: header
      description: The epoch of the device's data. Another epoch gets 409 `epoch_changed`.
      schema: { $ref: "#/components/schemas/Id" }
  responses:
    Error:
      description: A failure.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
  schemas:
    Id:
      type: string
      pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      description: A UUID in lower case.
    Timestamp:
      type: string
      pattern: ^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$
      description: ISO 8601 in UTC with three fractional digits.
    CalendarDate:
      type: string
      pattern: ^\d{4}-\d{2}-\d{2}$
      description: A day without a time zone.
    Sha256: { type: string, pattern: "^[0-9a-f]{64}$" }
    Name: { type: string, minLength: 1, maxLength: 200 }
    LongText: { type: string, maxLength: 10000 }
    Role:
      type: string
      enum: [auditor, planner]
    Language:
      type: string
      enum: [en, es]
    AnswerResult:
      type: string
      enum: [none, positive, negative, na]
    Severity:
      type: string
      enum: [observation, minor, major]
    AuditStatus:
      type: string
      enum: [planned, in_progress, completed, closed]
    EvidenceKind:
      type: string
      enum: [text, photo, video, audio]
    ActionStatus:
      type: string
      enum: [open, done, verified]
    SystemCategory:
      type: string
      enum: [quality, environment, safety, security, food, energy, other]
    MediaType:
      type: string
      enum:
        [
          image/jpeg,
          video/mp4,
          video/quicktime,
          video/webm,
          audio/mp4,
          audio/webm,
        ]
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          body_too_large,
          unauthenticated,
          invalid_credentials,
          invalid_code,
          invalid_password,
          forbidden,
          not_a_member,
          not_found,
          unknown_company,
          already_member,
          last_planner,
          rate_limited,
          epoch_changed,
          hash_mismatch,
          unsupported_media,
          speech_not_configured,
          speech_failed,
          unavailable,
          internal,
        ]
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message:
          type: string
          description: Technical English for developers. The app translates `code`.
        fields:
          type: array
          items: { type: string }
          description: The request fields at fault.
        requestId: { type: string }
    Company:
      type: object
      required: [id, code, name, role]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        code: { type: string }
        name: { type: string }
        role: { $ref: "#/components/schemas/Role" }
    User:
      type: object
      required: [id, email, displayName, language, companyIds, companies]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        email: { type: string }
        displayName: { type: string }
        language: { $ref: "#/components/schemas/Language" }
        companyIds:
          type: array
          items: { $ref: "#/components/schemas/Id" }
        companies:
          type: array
          items: { $ref: "#/components/schemas/Company" }
    Session:
      type: object
      required: [sessionToken, refreshToken, user]
      properties:
        sessionToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: "#/components/schemas/User" }
    Invitation:
      type: object
      required: [id, email, role, expiresAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        expiresAt: { $ref: "#/components/schemas/Timestamp" }
    Member:
      type: object
      description: A user's membership of the active company. `id` is the user's id.
      required: [id, email, displayName, role, removed]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        removed: { type: boolean }
    Team:
      type: object
      required: [members, invitations]
      properties:
        members:
          type: array
          items: { $ref: "#/components/schemas/Member" }
        invitations:
          type: array
          items: { $ref: "#/components/schemas/Invitation" }
    ManagementSystem:
      type: object
      required: [id, name, category, deleted]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        category: { $ref: "#/components/schemas/SystemCategory" }
        deleted: { type: boolean }
    Question:
      type: object
      required:
        [id, key, clause, text, guidance, order, scorable, maxScore, allowNA]
      properties:
        id:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          description: Changes when the question is reworded or rescored.
        key:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          description: Links the question across versions.
        clause: { type: string, maxLength: 200 }
        text: { type: string, minLength: 1, maxLength: 4000 }
        guidance: { $ref: "#/components/schemas/LongText" }
        order: { type: integer, minimum: 0, maximum: 1000000 }
        scorable: { type: boolean }
        maxScore: { type: integer, minimum: 1, maximum: 10 }
        allowNA: { type: boolean }
    Section:
      type: object
      required: [id, title, order, questions]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        title: { type: string, minLength: 1, maxLength: 500 }
        order: { type: integer, minimum: 0, maximum: 1000000 }
        questions:
          type: array
          items: { $ref: "#/components/schemas/Question" }
          minItems: 1
          maxItems: 5000
    ChecklistTemplate:
      type: object
      description:
        One immutable version. `versionId` is the record's key; versions
        share `id`.
      required:
        [id, versionId, version, name, sections, createdBy, createdAt, deleted]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        versionId: { $ref: "#/components/schemas/Id" }
        version: { type: integer, minimum: 1 }
        name: { type: string }
        sections:
          type: array
          items: { $ref: "#/components/schemas/Section" }
        createdBy: { $ref: "#/components/schemas/Id" }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
    Reopening:
      type: object
      required: [reason, reopenedBy, reopenedAt]
      properties:
        reason: { type: string }
        reopenedBy: { $ref: "#/components/schemas/Id" }
        reopenedAt: { $ref: "#/components/schemas/Timestamp" }
    AuditFields:
      type: object
      description: The editable fields of an audit. An absent field is unchanged.
      properties:
        systemId: { $ref: "#/components/schemas/Id" }
        title: { $ref: "#/components/schemas/Name" }
        site: { $ref: "#/components/schemas/Name" }
        startDate: { $ref: "#/components/schemas/CalendarDate" }
        endDate: { $ref: "#/components/schemas/CalendarDate" }
        templateId: { $ref: "#/components/schemas/Id" }
        auditorIds:
          type: array
          items: { $ref: "#/components/schemas/Id" }
          minItems: 1
          maxItems: 50
        leadAuditorId:
          type: string
          maxLength: 36
          description: One of `auditorIds`, or empty.
        objectives: { $ref: "#/components/schemas/LongText" }
        scope: { $ref: "#/components/schemas/LongText" }
        criteria: { $ref: "#/components/schemas/LongText" }
        participants: { $ref: "#/components/schemas/LongText" }
        conclusion: { $ref: "#/components/schemas/LongText" }
        disagreements: { $ref: "#/components/schemas/LongText" }
    Audit:
      type: object
      required:
        [
          id,
          systemId,
          title,
          site,
          startDate,
          endDate,
          templateId,
          auditorIds,
          leadAuditorId,
          objectives,
          scope,
          criteria,
          participants,
          conclusion,
          disagreements,
          templateVersionId,
          templateVersion,
          status,
          startedAt,
          closedAt,
          closedBy,
          contentHash,
          reopenings,
          previousAuditId,
          createdBy,
          updatedAt,
          deleted,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        systemId: { $ref: "#/components/schemas/Id" }
        title: { $ref: "#/components/schemas/Name" }
        site: { $ref: "#/components/schemas/Name" }
        startDate: { $ref: "#/components/schemas/CalendarDate" }
        endDate: { $ref: "#/components/schemas/CalendarDate" }
        templateId: { $ref: "#/components/schemas/Id" }
        auditorIds:
          type: array
          items: { $ref: "#/components/schemas/Id" }
          minItems: 1
          maxItems: 50
        leadAuditorId:
          type: string
          maxLength: 36
          description: One of `auditorIds`, or empty.
        objectives: { $ref: "#/components/schemas/LongText" }
        scope: { $ref: "#/components/schemas/LongText" }
        criteria: { $ref: "#/components/schemas/LongText" }
        participants: { $ref: "#/components/schemas/LongText" }
        conclusion: { $ref: "#/components/schemas/LongText" }
        disagreements: { $ref: "#/components/schemas/LongText" }
        templateVersionId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description:
            Null until the audit starts; until then it follows the newest
            version.
        templateVersion: { type: integer, nullable: true }
        status: { $ref: "#/components/schemas/AuditStatus" }
        startedAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          nullable: true
        closedAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          nullable: true
        closedBy:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        contentHash:
          allOf:
            - { $ref: "#/components/schemas/Sha256" }
          nullable: true
          description: Set while the audit is closed.
        reopenings:
          type: array
          items: { $ref: "#/components/schemas/Reopening" }
        previousAuditId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description: The last closed audit of the same site and template.
        createdBy: { $ref: "#/components/schemas/Id" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted:
          type: boolean
          description: True for a cancelled audit.
    Answer:
      type: object
      required:
        [
          id,
          auditId,
          questionId,
          result,
          score,
          note,
          flagged,
          updatedBy,
          updatedAt,
          rev,
        ]
      properties:
        id: { type: string, description: "`auditId:questionId`" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId: { $ref: "#/components/schemas/Id" }
        result: { $ref: "#/components/schemas/AnswerResult" }
        score:
          type: integer
          minimum: 0
          maximum: 10
          nullable: true
        note: { $ref: "#/components/schemas/LongText" }
        flagged: { type: boolean, description: The manual flag. }
        updatedBy:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description: Null for a blank answer at rev 0.
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        rev: { type: integer, minimum: 0 }
    FindingRevision:
      type: object
      required: [id, description, severity, createdBy, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        description: { type: string }
        severity: { $ref: "#/components/schemas/Severity" }
        createdBy: { $ref: "#/components/schemas/Id" }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
    Finding:
      type: object
      description: "`description` and `severity` are those of the last revision."
      required:
        [
          id,
          auditId,
          questionId,
          description,
          severity,
          ordinal,
          revisions,
          createdBy,
          createdAt,
          deleted,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        description: { type: string }
        severity: { $ref: "#/components/schemas/Severity" }
        ordinal:
          type: integer
          minimum: 1
          nullable: true
          description: The finding's number within its question, fixed at Close.
        revisions:
          type: array
          items: { $ref: "#/components/schemas/FindingRevision" }
          description: Oldest first, by `createdAt` and then `id`.
        createdBy: { $ref: "#/components/schemas/Id" }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
    EvidenceFile:
      type: object
      required: [mimeType, byteSize, sha256, width, height]
      properties:
        mimeType: { $ref: "#/components/schemas/MediaType" }
        byteSize:
          type: integer
          minimum: 1
          maximum: 268435456
          format: int64
        sha256: { $ref: "#/components/schemas/Sha256" }
        width:
          type: integer
          minimum: 1
          maximum: 16384
          nullable: true
        height:
          type: integer
          minimum: 1
          maximum: 16384
          nullable: true
    EvidenceRevision:
      type: object
      required: [id, text, caption, findingId, createdBy, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        text:
          type: string
          maxLength: 10000
          nullable: true
          description: Text evidence, or the confirmed transcript of audio.
        caption: { type: string, maxLength: 500 }
        findingId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        createdBy: { $ref: "#/components/schemas/Id" }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
    Evidence:
      type: object
      description: "`text`, `caption` and `findingId` are those of the last revision."
      required:
        [
          id,
          auditId,
          questionId,
          actionId,
          kind,
          annotatedOf,
          durationSec,
          file,
          text,
          caption,
          findingId,
          remoteKey,
          revisions,
          createdBy,
          createdAt,
          deleted,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        actionId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description:
            Set for evidence of a corrective action, which is outside the
            content hash.
        kind: { $ref: "#/components/schemas/EvidenceKind" }
        annotatedOf:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        durationSec:
          type: integer
          minimum: 0
          maximum: 610
          nullable: true
        file:
          allOf:
            - { $ref: "#/components/schemas/EvidenceFile" }
          nullable: true
        text:
          type: string
          maxLength: 10000
          nullable: true
          description: Text evidence, or the confirmed transcript of audio.
        caption: { type: string, maxLength: 500 }
        findingId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        remoteKey: { type: string, nullable: true }
        revisions:
          type: array
          items: { $ref: "#/components/schemas/EvidenceRevision" }
          description: Oldest first, by `createdAt` and then `id`.
        createdBy: { $ref: "#/components/schemas/Id" }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
    Signature:
      type: object
      required:
        [
          id,
          auditId,
          operatorName,
          operatorRole,
          imagePngBase64,
          contentHash,
          signedAt,
          createdBy,
          deleted,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        operatorName: { $ref: "#/components/schemas/Name" }
        operatorRole: { $ref: "#/components/schemas/Name" }
        imagePngBase64: { type: string, minLength: 1, maxLength: 700000 }
        contentHash: { $ref: "#/components/schemas/Sha256" }
        signedAt: { $ref: "#/components/schemas/Timestamp" }
        createdBy: { $ref: "#/components/schemas/Id" }
        deleted: { type: boolean }
    Snapshot:
      type: object
      description: An answer that another device's answer displaced.
      required:
        [
          id,
          auditId,
          questionId,
          answersJson,
          createdBy,
          createdAt,
          reviewedBy,
          reviewedAt,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId: { $ref: "#/components/schemas/Id" }
        answersJson:
          type: string
          description: A JSON array holding one `Answer`.
        createdBy:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          description: The author of the displaced answer.
        createdAt: { $ref: "#/components/schemas/Timestamp" }
        reviewedBy:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        reviewedAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          nullable: true
    ActionFields:
      type: object
      description: The editable fields of a corrective action. An absent field is unchanged.
      properties:
        ownerId:
          type: string
          maxLength: 36
          description: A member's id, or empty for an owner without an account.
        ownerName: { type: string, maxLength: 200 }
        ownerEmail: { type: string, maxLength: 254 }
        dueDate: { $ref: "#/components/schemas/CalendarDate" }
        correction: { $ref: "#/components/schemas/LongText" }
        rootCause: { $ref: "#/components/schemas/LongText" }
        action: { $ref: "#/components/schemas/LongText" }
        status: { $ref: "#/components/schemas/ActionStatus" }
    CorrectiveAction:
      type: object
      required:
        [
          id,
          auditId,
          findingId,
          ownerId,
          ownerName,
          ownerEmail,
          dueDate,
          correction,
          rootCause,
          action,
          status,
          doneBy,
          doneAt,
          verifiedBy,
          verifiedAt,
          createdBy,
          createdAt,
          updatedAt,
          deleted,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        findingId: { $ref: "#/components/schemas/Id" }
        ownerId:
          type: string
          maxLength: 36
          description: A member's id, or empty for an owner without an account.
        ownerName: { type: string, maxLength: 200 }
        ownerEmail: { type: string, maxLength: 254 }
        dueDate: { $ref: "#/components/schemas/CalendarDate" }
        correction: { $ref: "#/components/schemas/LongText" }
        rootCause: { $ref: "#/components/schemas/LongText" }
        action: { $ref: "#/components/schemas/LongText" }
        status: { $ref: "#/components/schemas/ActionStatus" }
        doneBy:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        doneAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          nullable: true
        verifiedBy:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        verifiedAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          nullable: true
        createdBy: { $ref: "#/components/schemas/Id" }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
    LateChange:
      type: object
      description: A change received after Close. `id` is the change's id.
      required: [id, auditId, changeJson, createdBy, receivedAt, appliedAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        changeJson: { type: string, description: "The `Change`, as JSON." }
        createdBy: { $ref: "#/components/schemas/Id" }
        receivedAt: { $ref: "#/components/schemas/Timestamp" }
        appliedAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          nullable: true
    Records:
      type: object
      required:
        [
          members,
          systems,
          templates,
          audits,
          answers,
          findings,
          evidence,
          signatures,
          snapshots,
          actions,
          lateChanges,
        ]
      properties:
        members:
          type: array
          items: { $ref: "#/components/schemas/Member" }
        systems:
          type: array
          items: { $ref: "#/components/schemas/ManagementSystem" }
        templates:
          type: array
          items: { $ref: "#/components/schemas/ChecklistTemplate" }
        audits:
          type: array
          items: { $ref: "#/components/schemas/Audit" }
        answers:
          type: array
          items: { $ref: "#/components/schemas/Answer" }
        findings:
          type: array
          items: { $ref: "#/components/schemas/Finding" }
        evidence:
          type: array
          items: { $ref: "#/components/schemas/Evidence" }
        signatures:
          type: array
          items: { $ref: "#/components/schemas/Signature" }
        snapshots:
          type: array
          items: { $ref: "#/components/schemas/Snapshot" }
        actions:
          type: array
          items: { $ref: "#/components/schemas/CorrectiveAction" }
        lateChanges:
          type: array
          items: { $ref: "#/components/schemas/LateChange" }
    SyncPage:
      allOf:
        - { $ref: "#/components/schemas/Records" }
        - type: object
          required: [cursor, hasMore, epoch, role, serverTime]
          properties:
            cursor:
              type: string
              description: Pass it unparsed as the next `since`.
            hasMore: { type: boolean }
            epoch: { $ref: "#/components/schemas/Id" }
            role: { $ref: "#/components/schemas/Role" }
            serverTime: { $ref: "#/components/schemas/Timestamp" }
            visibleAuditIds:
              type: array
              items: { $ref: "#/components/schemas/Id" }
              description: On the last page, unless `visibilityHash` equals the one sent.
            visibilityHash:
              type: string
              description: "On the last page: a digest of `visibleAuditIds`."
    SystemPayload:
      type: object
      required: [id, name, category]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        category: { $ref: "#/components/schemas/SystemCategory" }
    SystemChange:
      type: object
      description: Creates or edits a management system. Planners only.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [system]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/SystemPayload" }
    TemplatePayload:
      type: object
      required: [id, versionId, name, sections, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        versionId: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        sections:
          type: array
          items: { $ref: "#/components/schemas/Section" }
          minItems: 1
          maxItems: 1000
        createdAt: { $ref: "#/components/schemas/Timestamp" }
    TemplateChange:
      type: object
      description: Adds a version; the server numbers it. Planners only.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [template]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/TemplatePayload" }
    AuditPayload:
      type: object
      required: [id, fields]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        fields: { $ref: "#/components/schemas/AuditFields" }
        base:
          allOf:
            - { $ref: "#/components/schemas/AuditFields" }
          description:
            The values that the author saw for the same fields. Absent on
            creation.
        baseAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          description:
            When the author saw `base`. A later patch of the same field by
            another client makes this one `edited_elsewhere`.
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
    AuditChange:
      type: object
      description: Creates an audit or edits the given fields.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [audit]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/AuditPayload" }
    AuditStartPayload:
      type: object
      required: [auditId, templateVersionId, startedAt]
      properties:
        auditId: { $ref: "#/components/schemas/Id" }
        templateVersionId: { $ref: "#/components/schemas/Id" }
        startedAt: { $ref: "#/components/schemas/Timestamp" }
    AuditStartChange:
      type: object
      description: Starts an audit and freezes its template version.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [auditStart]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/AuditStartPayload" }
    AuditClosePayload:
      type: object
      required: [auditId, contentHash, closedAt]
      properties:
        auditId: { $ref: "#/components/schemas/Id" }
        contentHash: { $ref: "#/components/schemas/Sha256" }
        closedAt: { $ref: "#/components/schemas/Timestamp" }
    AuditCloseChange:
      type: object
      description: Closes an audit whose content has the given hash.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [auditClose]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/AuditClosePayload" }
    AuditReopenPayload:
      type: object
      required: [auditId, reason, reopenedAt]
      properties:
        auditId: { $ref: "#/components/schemas/Id" }
        reason: { type: string, minLength: 1, maxLength: 2000 }
        reopenedAt: { $ref: "#/components/schemas/Timestamp" }
    AuditReopenChange:
      type: object
      description: Reopens a closed audit. Planners only.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [auditReopen]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/AuditReopenPayload" }
    AnswerPayload:
      type: object
      required:
        [
          auditId,
          questionId,
          result,
          score,
          note,
          flagged,
          templateVersionId,
          baseRev,
          updatedAt,
        ]
      properties:
        auditId: { $ref: "#/components/schemas/Id" }
        questionId: { $ref: "#/components/schemas/Id" }
        result: { $ref: "#/components/schemas/AnswerResult" }
        score:
          type: integer
          minimum: 0
          maximum: 10
          nullable: true
        note: { $ref: "#/components/schemas/LongText" }
        flagged: { type: boolean, description: The manual flag. }
        templateVersionId: { $ref: "#/components/schemas/Id" }
        baseRev: { type: integer, minimum: 0, maximum: 2000000000 }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        reviewed:
          type: boolean
          description:
            The author compared the answer at `baseRev` and chose to replace
            it, so its snapshot needs no review.
    AnswerChange:
      type: object
      description: Saves one answer.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [answer]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/AnswerPayload" }
    FindingPayload:
      type: object
      required:
        [id, auditId, questionId, revisionId, description, severity, updatedAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        revisionId: { $ref: "#/components/schemas/Id" }
        description: { type: string, minLength: 1, maxLength: 10000 }
        severity: { $ref: "#/components/schemas/Severity" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
    FindingChange:
      type: object
      description: Creates a finding or adds a revision.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [finding]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/FindingPayload" }
    EvidencePayload:
      type: object
      required:
        [
          id,
          auditId,
          questionId,
          actionId,
          kind,
          annotatedOf,
          durationSec,
          file,
          revisionId,
          text,
          caption,
          findingId,
          updatedAt,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        actionId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description:
            Set for evidence of a corrective action, which is outside the
            content hash.
        kind: { $ref: "#/components/schemas/EvidenceKind" }
        annotatedOf:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        durationSec:
          type: integer
          minimum: 0
          maximum: 610
          nullable: true
        file:
          allOf:
            - { $ref: "#/components/schemas/EvidenceFile" }
          nullable: true
        revisionId: { $ref: "#/components/schemas/Id" }
        text:
          type: string
          maxLength: 10000
          nullable: true
          description: Text evidence, or the confirmed transcript of audio.
        caption: { type: string, maxLength: 500 }
        findingId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
    EvidenceChange:
      type: object
      description: Creates evidence or adds a revision.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [evidence]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/EvidencePayload" }
    SignaturePayload:
      type: object
      required:
        [
          id,
          auditId,
          operatorName,
          operatorRole,
          imagePngBase64,
          contentHash,
          signedAt,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        operatorName: { $ref: "#/components/schemas/Name" }
        operatorRole: { $ref: "#/components/schemas/Name" }
        imagePngBase64: { type: string, minLength: 1, maxLength: 700000 }
        contentHash: { $ref: "#/components/schemas/Sha256" }
        signedAt: { $ref: "#/components/schemas/Timestamp" }
    SignatureChange:
      type: object
      description: Adds a signature.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [signature]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/SignaturePayload" }
    SnapshotReviewPayload:
      type: object
      required: [id, auditId]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
    SnapshotReviewChange:
      type: object
      description: Marks a conflict snapshot as reviewed.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [snapshotReview]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/SnapshotReviewPayload" }
    ActionPayload:
      type: object
      required: [id, auditId, findingId, fields, updatedAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        findingId: { $ref: "#/components/schemas/Id" }
        fields: { $ref: "#/components/schemas/ActionFields" }
        base:
          allOf:
            - { $ref: "#/components/schemas/ActionFields" }
          description:
            The values that the author saw for the same fields. Absent on
            creation.
        baseAt:
          allOf:
            - { $ref: "#/components/schemas/Timestamp" }
          description:
            When the author saw `base`. A later patch of the same field by
            another client makes this one `edited_elsewhere`.
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
    ActionChange:
      type: object
      description: Creates a corrective action or edits the given fields.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [action]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/ActionPayload" }
    LateChangeApplyPayload:
      type: object
      required: [id, auditId]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
    LateChangeApplyChange:
      type: object
      description: Applies a late change to a reopened audit, as its author. Planners only.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [lateChangeApply]
        entityId:
          type: string
          minLength: 1
          maxLength: 80
          description: The id of the record that the change writes.
        op:
          type: string
          enum: [upsert]
        payload: { $ref: "#/components/schemas/LateChangeApplyPayload" }
    UpsertChange:
      oneOf:
        - { $ref: "#/components/schemas/SystemChange" }
        - { $ref: "#/components/schemas/TemplateChange" }
        - { $ref: "#/components/schemas/AuditChange" }
        - { $ref: "#/components/schemas/AuditStartChange" }
        - { $ref: "#/components/schemas/AuditCloseChange" }
        - { $ref: "#/components/schemas/AuditReopenChange" }
        - { $ref: "#/components/schemas/AnswerChange" }
        - { $ref: "#/components/schemas/FindingChange" }
        - { $ref: "#/components/schemas/EvidenceChange" }
        - { $ref: "#/components/schemas/SignatureChange" }
        - { $ref: "#/components/schemas/SnapshotReviewChange" }
        - { $ref: "#/components/schemas/ActionChange" }
        - { $ref: "#/components/schemas/LateChangeApplyChange" }
      discriminator:
        propertyName: entity
        mapping:
          system: "#/components/schemas/SystemChange"
          template: "#/components/schemas/TemplateChange"
          audit: "#/components/schemas/AuditChange"
          auditStart: "#/components/schemas/AuditStartChange"
          auditClose: "#/components/schemas/AuditCloseChange"
          auditReopen: "#/components/schemas/AuditReopenChange"
          answer: "#/components/schemas/AnswerChange"
          finding: "#/components/schemas/FindingChange"
          evidence: "#/components/schemas/EvidenceChange"
          signature: "#/components/schemas/SignatureChange"
          snapshotReview: "#/components/schemas/SnapshotReviewChange"
          action: "#/components/schemas/ActionChange"
          lateChangeApply: "#/components/schemas/LateChangeApplyChange"
    DeletePayload:
      type: object
      required: [auditId]
      properties:
        auditId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description:
            The audit that holds the record, or the audit itself. Null for a
            system or a template.
    DeleteChange:
      type: object
      description: Writes a permanent tombstone.
      required: [id, entity, entityId, op, payload]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        entity:
          type: string
          enum: [system, template, audit, finding, evidence, signature, action]
        entityId: { $ref: "#/components/schemas/Id" }
        op:
          type: string
          enum: [delete]
        payload: { $ref: "#/components/schemas/DeletePayload" }
    Change:
      oneOf:
        - { $ref: "#/components/schemas/UpsertChange" }
        - { $ref: "#/components/schemas/DeleteChange" }
    RejectionReason:
      type: string
      enum:
        [
          invalid_change,
          forbidden,
          not_assigned,
          not_found,
          edited_elsewhere,
          question_changed,
          audit_closed,
          audit_cancelled,
          audit_started,
          audit_has_work,
          action_verified,
          in_use,
          content_changed,
          questions_to_do,
          finding_missing,
          signature_missing,
        ]
    ChangeResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status:
          type: string
          enum: [applied, conflict, rejected]
        reason: { $ref: "#/components/schemas/RejectionReason" }
        answer:
          allOf:
            - { $ref: "#/components/schemas/Answer" }
          description: "For a conflict: the winning answer."
    PushRequest:
      type: object
      required: [clientId, changes]
      properties:
        clientId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          description: Identifies one local database.
        changes:
          type: array
          items: { $ref: "#/components/schemas/Change" }
          maxItems: 1000
    PushResponse:
      type: object
      required: [results, records, epoch, serverTime]
      properties:
        results:
          type: array
          items: { $ref: "#/components/schemas/ChangeResult" }
          description: One per change, in order.
        records:
          allOf:
            - { $ref: "#/components/schemas/Records" }
          description:
            The current state of each readable record that the changes wrote or
            named, also for repeated and rejected changes. A snapshot that no
            conflict caused comes only with the next pull.
        epoch: { $ref: "#/components/schemas/Id" }
        serverTime: { $ref: "#/components/schemas/Timestamp" }
    LiveClientMessage:
      type: object
      description: "`authenticate` comes first, within 10 s, with `token` and
        `companyId`. `presence` names the open question, or none."
      required: [type]
      properties:
        type:
          type: string
          enum: [authenticate, presence]
        token: { type: string }
        companyId: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId: { $ref: "#/components/schemas/Id" }
    Viewer:
      type: object
      required: [userId, auditId, questionId]
      properties:
        userId: { $ref: "#/components/schemas/Id" }
        auditId: { $ref: "#/components/schemas/Id" }
        questionId: { $ref: "#/components/schemas/Id" }
    LiveServerMessage:
      type: object
      description:
        "`changed` asks for a pull. `presence` lists the other users in the
        audit that this socket has open."
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, changed, presence]
        viewers:
          type: array
          items: { $ref: "#/components/schemas/Viewer" }
