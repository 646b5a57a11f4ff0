openapi: 3.0.3
info:
  title: Kol Kehila directory API
  version: 1.0.0
  description: >-
    Read-only access to published community directories and notices. There is no sign-in, and
    requests carry only community ids and versions. The Go and TypeScript types are generated from
    this file.
security: []
paths:
  /communities:
    get:
      operationId: listCommunities
      summary: Lists the communities that have a published directory, by name.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: Every published community.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Community'
        '304':
          $ref: '#/components/responses/NotModified'
        default:
          $ref: '#/components/responses/Failure'
  /communities/{id}/directory:
    get:
      operationId: getDirectory
      summary: Downloads the current directory file of a community.
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/CommunityId'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: >-
            UTF-8 lines that each end in byte 0x0A: one DirectoryHeader, then listingCount Listing
            lines. The body is gzipped if the request accepts gzip.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
            X-Checksum-Sha256:
              required: true
              schema:
                $ref: '#/components/schemas/Sha256'
            X-Data-Version:
              required: true
              schema:
                type: integer
                minimum: 1
          content:
            application/x-ndjson:
              schema:
                type: string
                format: binary
        '304':
          $ref: '#/components/responses/NotModified'
        default:
          $ref: '#/components/responses/Failure'
  /notices:
    get:
      operationId: listNotices
      summary: Lists every visible notice of the given communities, newest first.
      description: >-
        A notice is visible from publishedAt until 30 days after endsAt (or after publishedAt if it
        has no end), unless it is withdrawn. The response is never paginated, so a client replaces
        its stored notices with it. An unknown community has no notices.
      parameters:
        - $ref: '#/components/parameters/Communities'
        - name: since
          in: query
          description: >-
            Keeps notices with publishedAt at or after this time. It is not a sync cursor, because
            it misses edits and withdrawals.
          schema:
            type: string
            format: date-time
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The visible notices.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Notice'
        '304':
          $ref: '#/components/responses/NotModified'
        default:
          $ref: '#/components/responses/Failure'
  /live:
    get:
      operationId: subscribeToUpdates
      summary: Opens a WebSocket that tells the client when to refetch.
      description: >-
        Each text frame from the server is one LiveMessage; the client sends none. Messages are not
        replayed, so a client refetches whenever the socket opens.
      parameters:
        - $ref: '#/components/parameters/Communities'
      responses:
        '101':
          description: The connection is now a WebSocket.
        default:
          $ref: '#/components/responses/Failure'
  /healthz:
    get:
      operationId: getLiveness
      summary: Succeeds while the process serves requests.
      responses:
        '200':
          $ref: '#/components/responses/Healthy'
  /readyz:
    get:
      operationId: getReadiness
      summary: Succeeds if the database answers and is fully migrated; otherwise 503.
      responses:
        '200':
          $ref: '#/components/responses/Healthy'
        default:
          $ref: '#/components/responses/Failure'
components:
  parameters:
    Communities:
      name: communities
      in: query
      required: true
      description: Comma-separated community ids.
      explode: false
      schema:
        type: array
        minItems: 1
        maxItems: 200
        items:
          $ref: '#/components/schemas/CommunityId'
    IfNoneMatch:
      name: If-None-Match
      in: header
      schema:
        type: string
  headers:
    ETag:
      required: true
      schema:
        type: string
  responses:
    NotModified:
      description: If-None-Match lists the current ETag.
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Health'
    Failure:
      description: A 4xx message names the invalid parameter. A 5xx message has no detail.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    CommunityId:
      type: string
      pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'
      maxLength: 64
      example: boro-park
    Sha256:
      type: string
      description: SHA-256 of the uncompressed directory file, in lower-case hexadecimal.
      pattern: '^[0-9a-f]{64}$'
    Community:
      type: object
      required: [id, name, region, countryCode, dataVersion, listingCount, sizeBytes, sha256]
      properties:
        id:
          $ref: '#/components/schemas/CommunityId'
        name:
          type: string
        hebrewName:
          type: string
        region:
          type: string
          description: The group in the community picker.
          example: North America
        countryCode:
          type: string
          description: ISO 3166-1 alpha-2.
          pattern: '^[A-Z]{2}$'
        timeZone:
          type: string
          description: IANA time zone name.
          example: America/New_York
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        dataVersion:
          type: integer
          description: A restored server can reuse a version, so compare sha256 to detect a change.
          minimum: 1
        listingCount:
          type: integer
          minimum: 0
          maximum: 200000
        sizeBytes:
          type: integer
          format: int64
          description: Size of the uncompressed directory file.
        sha256:
          $ref: '#/components/schemas/Sha256'
    DirectoryHeader:
      type: object
      description: The first line of a directory file.
      required: [formatVersion, communityId, dataVersion, listingCount]
      properties:
        formatVersion:
          type: integer
          description: Currently 1. A reader refuses a version that it does not know.
        communityId:
          $ref: '#/components/schemas/CommunityId'
        dataVersion:
          type: integer
          minimum: 1
        listingCount:
          type: integer
          minimum: 0
          maximum: 200000
    ListingKind:
      type: string
      enum: [residential, business]
    Listing:
      type: object
      description: One line of a directory file, at most 16 KiB. Readers ignore unknown fields.
      required: [id, kind, displayName, keywords, street, city, isEmergency, phones, updatedVersion]
      properties:
        id:
          type: string
          description: Unique across communities and stable across versions.
        kind:
          $ref: '#/components/schemas/ListingKind'
        displayName:
          type: string
        lastName:
          type: string
        hebrewName:
          type: string
        businessType:
          type: string
        keywords:
          type: array
          items:
            type: string
        street:
          type: string
          description: Empty if the address is unknown or hidden.
        city:
          type: string
          description: Empty if unknown.
        postal:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        email:
          type: string
        website:
          type: string
        details:
          type: string
        isEmergency:
          type: boolean
        phones:
          type: array
          description: The first phone is the only primary one.
          minItems: 1
          maxItems: 20
          items:
            $ref: '#/components/schemas/ListingPhone'
        updatedVersion:
          type: integer
          description: The dataVersion in which this listing last changed.
    PhoneLabel:
      type: string
      enum: [home, mobile, work, fax, other]
    ListingPhone:
      type: object
      description: Has exactly one of e164 and shortCode.
      required: [label, isPrimary]
      properties:
        e164:
          type: string
          pattern: '^\+[1-9][0-9]{6,14}$'
        shortCode:
          type: string
          description: Dialled as written, and only in the community's country.
          pattern: '^\*?[0-9]{2,6}$'
          example: '*2700'
        extension:
          type: string
          pattern: '^[0-9]{1,10}$'
        label:
          $ref: '#/components/schemas/PhoneLabel'
        isPrimary:
          type: boolean
    NoticeKind:
      type: string
      enum: [event, promotion]
    Notice:
      type: object
      required: [id, communityId, kind, title, body, publishedAt]
      properties:
        id:
          type: string
        communityId:
          $ref: '#/components/schemas/CommunityId'
        kind:
          $ref: '#/components/schemas/NoticeKind'
        title:
          type: string
        body:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        publishedAt:
          type: string
          format: date-time
    LiveMessage:
      type: object
      required: [type, communityId]
      properties:
        type:
          type: string
          description: What to refetch.
          enum: [directory, notices]
        communityId:
          $ref: '#/components/schemas/CommunityId'
        dataVersion:
          type: integer
          description: The current version. Present if type is directory.
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]
    ErrorBody:
      type: object
      required: [message]
      properties:
        message:
          type: string
