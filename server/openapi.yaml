openapi: 3.0.3
info:
  title: Fernwell API
  version: 0.1.0
paths:
  /account:
    get:
      operationId: getAccount
      summary: Get the signed-in user
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateAccount
      summary: Change the language or time zone
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/delete:
    post:
      operationId: deleteAccount
      summary: Delete the patient's account, retaining the clinical record
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmationRequest'
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/devices:
    get:
      operationId: listDevices
      summary: List the signed-in devices, most recently used first
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeviceSession'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: signOutOtherDevices
      summary: Sign out every device except this one
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/devices/{deviceId}:
    delete:
      operationId: signOutDevice
      summary: Sign one device out
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/email/request:
    post:
      operationId: requestVerificationCode
      summary: Email a code to the current or a new address
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationCodeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/email/verify:
    post:
      operationId: verifyEmail
      summary: Make an address the account's verified one
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerificationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/password:
    put:
      operationId: changePassword
      summary: Set or change the password, signing the other devices out
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/record:
    get:
      operationId: exportRecord
      summary: Download the patient's whole record as one PDF
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments:
    get:
      operationId: listAppointments
      summary: 'List the user''s appointments: upcoming ones earliest first, others
        latest first'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: period
        schema:
          enum:
          - all
          - upcoming
          - past
          type: string
          x-spec-enum-id: d2cb2885fee95035
          default: all
          minLength: 1
      tags:
      - appointments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAppointmentList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: bookAppointment
      summary: Book a slot
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}:
    get:
      operationId: getAppointment
      summary: Get an appointment
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/call:
    get:
      operationId: getCallAccess
      summary: Get the call room and ICE servers, inside the join window
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallAccess'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/cancel:
    post:
      operationId: cancelAppointment
      summary: Cancel an appointment
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/earlier-opening:
    put:
      operationId: setEarlierOpeningAlert
      summary: Turn the alert for an earlier slot on or off
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EarlierOpeningAlertRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/end:
    post:
      operationId: endVisit
      summary: Complete a visit
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitEndRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/location:
    put:
      operationId: confirmVisitLocation
      summary: Confirm where the patient is during an upcoming visit
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitLocationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitLocation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/no-show:
    post:
      operationId: markNoShow
      summary: Record that the patient did not join
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/note:
    get:
      operationId: getNote
      summary: Get a visit's note, which is an empty draft until it is first saved
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: saveNoteDraft
      summary: Save the draft note of the clinician's own visit
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteDraftRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/note/addenda:
    post:
      operationId: addAddendum
      summary: Append a correction to a signed note
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddendumRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Addendum'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/note/sign:
    post:
      operationId: signNote
      summary: Sign a note, which makes it immutable and publishes the visit summary
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteSignatureRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/reschedule:
    post:
      operationId: rescheduleAppointment
      summary: Move an appointment to another slot of the same clinician
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /appointments/{appointmentId}/room:
    get:
      operationId: getVisitRoom
      summary: Get who is present and where the patient is
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitRoom'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assessment:
    get:
      operationId: getAssessment
      summary: Get the patient's assessment, which starts as an empty draft
      tags:
      - assessment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assessment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: saveAssessmentAnswers
      summary: Save the given answers and keep the others
      tags:
      - assessment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAnswersRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assessment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assessment/questions:
    get:
      operationId: listAssessmentQuestions
      summary: List the assessment's steps, in the patient's language
      tags:
      - assessment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AssessmentQuestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assessment/submit:
    post:
      operationId: submitAssessment
      summary: Submit the assessment, with any answers that are not saved yet
      tags:
      - assessment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswersRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assessment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code/check:
    post:
      operationId: checkSignInCode
      description: Base of every route that needs no sign-in.
      summary: Check a code without using it, before asking for a new password
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeCheckRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code/request:
    post:
      operationId: requestSignInCode
      description: Base of every route that needs no sign-in.
      summary: Email a sign-in code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code/verify:
    post:
      operationId: signInWithCode
      description: Base of every route that needs no sign-in.
      summary: Sign in with a code, creating a patient account if there is none
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: signInWithPassword
      description: Base of every route that needs no sign-in.
      summary: Sign in with a password
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: signOut
      summary: Sign this device out
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password/reset:
    post:
      operationId: resetPassword
      description: Base of every route that needs no sign-in.
      summary: Sign in with a code and set a new password
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Base of every route that needs no sign-in.
      summary: Exchange a refresh token for new tokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: signUp
      description: Base of every route that needs no sign-in.
      summary: Create a patient account and sign in
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /check-ins:
    post:
      operationId: submitCheckIn
      summary: Submit a weekly check-in, PHQ-9 or GAD-7
      tags:
      - check-ins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /check-ins/status:
    get:
      operationId: getCheckInStatus
      summary: Get today's mood and the check-ins that are due
      tags:
      - check-ins
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckInStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinicians/{clinicianId}:
    get:
      operationId: getClinician
      summary: Get the patient's own clinician or one in their network, with the booking
        terms
      parameters:
      - in: path
        name: clinicianId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinicians
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClinicianDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinicians/{clinicianId}/photo:
    get:
      operationId: getClinicianPhoto
      description: Base of every route that needs no sign-in.
      summary: Download a clinician's public portrait
      parameters:
      - in: path
        name: clinicianId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinicians
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinicians/{clinicianId}/slots:
    get:
      operationId: listClinicianSlots
      summary: List 14 days of a clinician's open slots for the patient's next visit
        type
      parameters:
      - in: path
        name: clinicianId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: The first day, in the user's time zone. The default is today.
      tags:
      - clinicians
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents:
    get:
      operationId: listDocuments
      summary: List the patient's documents
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents/{documentId}:
    get:
      operationId: getDocument
      summary: Get a document's details
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents/{documentId}/file:
    get:
      operationId: downloadDocument
      summary: Download a document's PDF
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents/{documentId}/read:
    post:
      operationId: markDocumentRead
      summary: Record that the patient opened a document
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents/{documentId}/retract:
    post:
      operationId: retractDocument
      summary: Retract a document that was posted in error
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RetractionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dose-schedule:
    get:
      operationId: getDoseSchedule
      summary: List the active medications with their dose times and recent logs
      tags:
      - dose-schedule
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MedicationDoses'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dose-times/{doseTimeId}:
    put:
      operationId: changeDoseTime
      summary: Change a dose time
      parameters:
      - in: path
        name: doseTimeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dose-times
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoseTimeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseTime'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeDoseTime
      summary: Remove a dose time
      parameters:
      - in: path
        name: doseTimeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dose-times
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dose-times/{doseTimeId}/log:
    put:
      operationId: setDoseTaken
      summary: Log a dose, or undo its log
      parameters:
      - in: path
        name: doseTimeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dose-times
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoseStatusRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /education/{materialId}/file:
    get:
      operationId: downloadEducationMaterial
      summary: Download a PDF from the practice's library
      parameters:
      - in: path
        name: materialId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - education
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /formulary:
    get:
      operationId: getFormulary
      summary: Get the drug table and the refill limit of each DEA schedule
      tags:
      - formulary
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Formulary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Base of every route that needs no sign-in.
      summary: Report whether PostgreSQL and Redis answer
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health-history:
    get:
      operationId: getHealthHistory
      summary: Get the patient's allergies and current medications
      tags:
      - health-history
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthHistory'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: saveHealthHistory
      summary: Save the patient's allergies and current medications
      tags:
      - health-history
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HealthHistoryRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthHistory'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /home:
    get:
      operationId: getHome
      summary: Get the content of Home
      tags:
      - home
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /insurance:
    get:
      operationId: getInsurance
      summary: Get the patient's insurance; 204 until it is saved
      tags:
      - insurance
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insurance'
          description: ''
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: saveInsurance
      summary: Save the patient's insurance for staff to verify
      tags:
      - insurance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InsuranceInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insurance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /insurance/card-back:
    get:
      operationId: getCardBack
      summary: Download this side of the patient's insurance card
      tags:
      - insurance
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: uploadCardBack
      summary: Upload this side of the patient's insurance card
      tags:
      - insurance
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CardPhotoRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insurance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeCardBack
      summary: Remove this side of the patient's insurance card
      tags:
      - insurance
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insurance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /insurance/card-front:
    get:
      operationId: getCardFront
      summary: Download this side of the patient's insurance card
      tags:
      - insurance
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: uploadCardFront
      summary: Upload this side of the patient's insurance card
      tags:
      - insurance
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CardPhotoRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insurance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeCardFront
      summary: Remove this side of the patient's insurance card
      tags:
      - insurance
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insurance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labs:
    get:
      operationId: listLabResults
      summary: List the patient's lab results
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - labs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLabResultList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labs/{labResultId}:
    get:
      operationId: getLabResult
      summary: Get a lab result with the earlier results of the same test
      parameters:
      - in: path
        name: labResultId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LabResultDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labs/{labResultId}/read:
    post:
      operationId: markLabResultRead
      summary: Record that the patient opened a lab result
      parameters:
      - in: path
        name: labResultId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labs
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labs/{labResultId}/retract:
    post:
      operationId: retractLabResult
      summary: Retract a lab result that was posted in error
      parameters:
      - in: path
        name: labResultId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RetractionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartLabResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches:
    get:
      operationId: getMatches
      summary: Rank the clinicians who can take the patient, with reasons
      tags:
      - matches
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /medications:
    get:
      operationId: listMedications
      summary: List the patient's active and stopped medications
      tags:
      - medications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /medications/{medicationId}:
    get:
      operationId: getMedication
      summary: Get a medication
      parameters:
      - in: path
        name: medicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /medications/{medicationId}/change:
    post:
      operationId: changeMedication
      summary: Change a medication's dose, directions or quantity
      parameters:
      - in: path
        name: medicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeMedicationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /medications/{medicationId}/dose-times:
    post:
      operationId: addDoseTime
      summary: Add a daily dose time to a medication
      parameters:
      - in: path
        name: medicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoseTimeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseTime'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /medications/{medicationId}/renew:
    post:
      operationId: renewMedication
      summary: Issue a new prescription for an unchanged medication
      parameters:
      - in: path
        name: medicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenewMedicationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /medications/{medicationId}/stop:
    post:
      operationId: stopMedication
      summary: Stop a medication
      parameters:
      - in: path
        name: medicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StopMedicationRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /mood:
    put:
      operationId: recordMood
      summary: Set today's mood
      tags:
      - mood
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoodRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mood'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      summary: List notifications, newest first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/acknowledge:
    post:
      operationId: acknowledgeNotifications
      summary: Advance this device's cursor
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeliveryAcknowledgementRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/preferences:
    get:
      operationId: getNotificationPreferences
      summary: Get the notification toggles
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateNotificationPreferences
      summary: Change notification toggles
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferencesRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notifications about one target read
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationTargetRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark every notification read
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/sync:
    post:
      operationId: syncNotifications
      summary: Get the notifications after this device's cursor, oldest first
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryBatch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count unread notifications
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /onboarding:
    get:
      operationId: getOnboarding
      summary: Get the patient's next onboarding step and any coverage mismatch
      tags:
      - onboarding
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Onboarding'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients:
    get:
      operationId: listPatients
      summary: List or search the clinician's assigned patients, by name
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPatientSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/allergies:
    put:
      operationId: savePatientAllergies
      summary: Record an assigned patient's allergies; an empty string means none
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AllergiesRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Allergies'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/appointments:
    post:
      operationId: bookPatientAppointment
      summary: Book one of the clinician's slots for their patient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/chart:
    get:
      operationId: getChart
      summary: Get an assigned patient's pre-visit summary
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chart'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/check-ins:
    get:
      operationId: listPatientCheckIns
      summary: List a patient's check-ins
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCheckInList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/documents:
    get:
      operationId: listChartDocuments
      summary: List an assigned patient's documents
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChartDocumentList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: uploadDocument
      summary: Upload a PDF for an assigned patient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/DocumentUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/education:
    get:
      operationId: listEducationMaterials
      summary: List the practice's library, marking what an assigned patient already
        has
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EducationMaterial'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: shareEducationMaterial
      summary: Share a PDF from the practice's library with an assigned patient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EducationShareRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/labs:
    get:
      operationId: listChartLabResults
      summary: List an assigned patient's lab results
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChartLabResultList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postLabResult
      summary: Post a lab result to an assigned patient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LabResultInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartLabResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/medications:
    get:
      operationId: getMedicationChart
      summary: Get a patient's medications, allergies and pharmacy
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MedicationChart'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: startMedication
      summary: Start a medication
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartMedicationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/notes:
    get:
      operationId: listChartNotes
      summary: List an assigned patient's signed notes
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/plan:
    put:
      operationId: savePlan
      summary: Replace an assigned patient's plan summary and goals
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/progress:
    get:
      operationId: getPatientProgress
      summary: Get a patient's trends, adherence and recent safety alerts
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Progress'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/slots:
    get:
      operationId: listPatientSlots
      summary: List 14 days of the clinician's own open slots for a patient's next
        visit type
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: The first day, in the user's time zone. The default is today.
      tags:
      - patients
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payers:
    get:
      operationId: listPayers
      summary: List the insurers that the practice works with
      tags:
      - payers
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Payer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pharmacies:
    get:
      operationId: listPharmacies
      summary: List the patient's pharmacies, the preferred one first
      tags:
      - pharmacies
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Pharmacy'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: addPharmacy
      summary: Add a pharmacy; the first one becomes preferred
      tags:
      - pharmacies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PharmacyRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pharmacy'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pharmacies/{pharmacyId}:
    patch:
      operationId: updatePharmacy
      summary: Edit a pharmacy or make it preferred
      parameters:
      - in: path
        name: pharmacyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pharmacies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPharmacyRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pharmacy'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removePharmacy
      summary: Remove a pharmacy; past refill requests keep it
      parameters:
      - in: path
        name: pharmacyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pharmacies
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plan:
    get:
      operationId: getPlan
      summary: Get the patient's treatment plan
      tags:
      - plan
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /practice:
    get:
      operationId: getPractice
      description: Base of every route that needs no sign-in.
      summary: Get the practice's contact details and portal address
      tags:
      - practice
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Practice'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profile:
    get:
      operationId: getProfile
      summary: Get the patient's details; 204 until they are saved
      tags:
      - profile
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: saveProfile
      summary: Save the patient's details and their consent to telehealth
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /questionnaires:
    get:
      operationId: listQuestionnaires
      summary: List the imported wording of PHQ-9 and GAD-7
      tags:
      - questionnaires
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Questionnaire'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/unread-counts:
    get:
      operationId: countUnreadRecords
      summary: Count the visit summaries, results and documents that the patient has
        not opened
      tags:
      - records
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadRecordCounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /refills:
    get:
      operationId: listRefills
      summary: List refill requests, newest first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - refills
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRefillRequestList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: requestRefill
      summary: Request a refill
      tags:
      - refills
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRefillRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefillRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /refills/{refillId}:
    get:
      operationId: getRefill
      summary: Get a refill request
      parameters:
      - in: path
        name: refillId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - refills
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefillDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: decideRefill
      summary: Approve or deny a refill request, or ask for a visit
      parameters:
      - in: path
        name: refillId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - refills
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRefillDecisionRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefillRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /refills/decided:
    get:
      operationId: listDecidedRefills
      summary: List decided requests, latest decision first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - refills
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRefillDetailList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /refills/pending:
    get:
      operationId: listPendingRefills
      summary: List the clinician's refill queue, oldest first
      tags:
      - refills
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PendingRefill'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /safety-alerts:
    get:
      operationId: listOpenSafetyAlerts
      summary: List the open safety alerts, highest answer first
      tags:
      - safety-alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SafetyAlertSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /safety-alerts/{alertId}:
    get:
      operationId: getSafetyAlert
      summary: Get a safety alert
      parameters:
      - in: path
        name: alertId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - safety-alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SafetyAlert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /safety-alerts/{alertId}/acknowledge:
    post:
      operationId: acknowledgeSafetyAlert
      summary: Acknowledge a safety alert with a note
      parameters:
      - in: path
        name: alertId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - safety-alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertAcknowledgementRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SafetyAlert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /schedule:
    get:
      operationId: getSchedule
      summary: List 7 days of the clinician's visits
      parameters:
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: The first day, in the user's time zone. The default is today.
      tags:
      - schedule
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /schedule/summary:
    get:
      operationId: getScheduleSummary
      summary: Get the work that is waiting for the clinician today
      tags:
      - schedule
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /self-harm-answers:
    post:
      operationId: sendSelfHarmAnswer
      summary: Send a self-harm answer as soon as it is selected
      tags:
      - self-harm-answers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SelfHarmAnswerRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /slots/{slotId}/hold:
    post:
      operationId: holdSlot
      summary: Hold a slot before booking it
      parameters:
      - in: path
        name: slotId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotHold'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads:
    get:
      operationId: listThreads
      summary: List the clinician's threads, latest first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInboxThreadList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{patientId}:
    get:
      operationId: getThread
      summary: Get a thread's patient and whether it awaits a reply
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{patientId}/messages:
    get:
      operationId: listMessages
      summary: List a thread's messages, newest first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sendMessage
      summary: Send a message
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{patientId}/read:
    post:
      operationId: markMessagesRead
      summary: Mark a thread read up to one message
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadReceiptRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{patientId}/resolve:
    post:
      operationId: resolveThread
      summary: Record that a thread needs no reply
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/unread-count:
    get:
      operationId: countUnreadMessages
      summary: Count unread messages
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-off:
    get:
      operationId: listTimeOff
      summary: List current and future time off, with the visits that each period
        overlaps
      tags:
      - time-off
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TimeOff'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: addTimeOff
      summary: Add time off
      tags:
      - time-off
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeOffRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-off/{timeOffId}:
    delete:
      operationId: removeTimeOff
      summary: Remove time off
      parameters:
      - in: path
        name: timeOffId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - time-off
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trends:
    get:
      operationId: getTrends
      summary: Get the score and mood trends with medication changes
      tags:
      - trends
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trends'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visit-summaries:
    get:
      operationId: listVisitSummaries
      summary: List the patient's signed visit notes
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - visit-summaries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visit-summaries/{appointmentId}:
    get:
      operationId: getVisitSummary
      summary: Get the signed note of a visit, with its addenda
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visit-summaries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visit-summaries/{appointmentId}/file:
    get:
      operationId: downloadVisitSummary
      summary: Download a visit summary as a PDF
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visit-summaries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visit-summaries/{appointmentId}/read:
    post:
      operationId: markVisitSummaryRead
      summary: Record that the patient opened a visit summary
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visit-summaries
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /weekly-hours:
    get:
      operationId: getWeeklyHours
      summary: Get the clinician's weekly hours, in their time zone
      tags:
      - weekly-hours
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeeklyHours'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: setWeeklyHours
      summary: Replace the clinician's weekly hours
      tags:
      - weekly-hours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeeklyHoursRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeeklyHours'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Addendum:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clinician:
          allOf:
          - $ref: '#/components/schemas/ClinicianSummary'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        body:
          type: string
          maxLength: 50000
      required:
      - body
      - clinician
      - createdAt
      - id
    AddendumRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 50000
      required:
      - body
    Adherence:
      type: object
      properties:
        medication:
          $ref: '#/components/schemas/MedicationSummary'
        loggedCount:
          type: integer
        scheduledCount:
          type: integer
      required:
      - loggedCount
      - medication
      - scheduledCount
    AlertAcknowledgementRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - note
    AlertEmergencyContact:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
      required:
      - name
      - phone
    Allergies:
      type: object
      properties:
        allergies:
          type: string
          maxLength: 2000
      required:
      - allergies
    AllergiesRequest:
      type: object
      properties:
        allergies:
          type: string
          maxLength: 2000
      required:
      - allergies
    AnswersRequest:
      type: object
      properties:
        answers:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              minLength: 1
            maxItems: 20
            minItems: 1
    Appointment:
      type: object
      description: Serializes a row of get_visible_appointments without further queries.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        clinicianId:
          type: string
          format: uuid
        slotId:
          type: string
          format: uuid
          nullable: true
        callId:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/PatientSummary'
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        isPatientAssigned:
          type: boolean
          description: Whether this visit's clinician is still the patient's clinician.
        type:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
        status:
          enum:
          - scheduled
          - in_progress
          - completed
          - cancelled
          - no_show
          type: string
          x-spec-enum-id: b623cd0bde9eccff
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        changeDeadline:
          type: string
          format: date-time
        joinOpensAt:
          type: string
          format: date-time
        joinClosesAt:
          type: string
          format: date-time
        noShowOpensAt:
          type: string
          format: date-time
          nullable: true
        reminders:
          type: array
          items:
            $ref: '#/components/schemas/VisitReminder'
        isHeldByPhone:
          type: boolean
        cancellationReason:
          enum:
          - patient
          - clinician
          - staff
          - not_held
          - transfer
          - null
          type: string
          x-spec-enum-id: d03995c3a8e90d32
          nullable: true
        cancellationNote:
          type: string
        isEarlierOpeningAlertEnabled:
          type: boolean
        earlierOpeningStart:
          type: string
          format: date-time
          nullable: true
          description: The start of the slot that the latest alert offered.
        createdAt:
          type: string
          format: date-time
      required:
      - callId
      - cancellationNote
      - cancellationReason
      - changeDeadline
      - clinician
      - clinicianId
      - createdAt
      - durationMin
      - earlierOpeningStart
      - end
      - id
      - isEarlierOpeningAlertEnabled
      - isHeldByPhone
      - isPatientAssigned
      - joinClosesAt
      - joinOpensAt
      - noShowOpensAt
      - patient
      - patientId
      - reminders
      - slotId
      - start
      - status
      - type
    Assessment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        answers:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        status:
          enum:
          - draft
          - submitted
          type: string
          x-spec-enum-id: 4e09c8cd7cc362fb
        submittedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - answers
      - id
      - patientId
      - status
      - submittedAt
    AssessmentOption:
      type: object
      properties:
        id:
          type: string
        text:
          type: string
      required:
      - id
      - text
    AssessmentQuestion:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        topic:
          type: string
          description: A short name for the answer in a summary.
        isMultiSelect:
          type: boolean
        options:
          type: array
          items:
            $ref: '#/components/schemas/AssessmentOption'
          readOnly: true
      required:
      - id
      - isMultiSelect
      - options
      - title
      - topic
    BookingRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
      required:
      - slotId
    BookingTerms:
      type: object
      properties:
        visitType:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 0ec553731ad1471f
        scheduledEvaluationId:
          type: string
          format: uuid
          nullable: true
          description: While it is set, the patient cannot book another visit.
        joinLeadMin:
          type: integer
          description: How early a visit can be joined.
        changeNoticeMin:
          type: integer
          description: The notice that a change needs.
      required:
      - changeNoticeMin
      - joinLeadMin
      - scheduledEvaluationId
      - visitType
    CallAccess:
      type: object
      properties:
        callId:
          type: string
          format: uuid
          description: The room to name in the socket's join event.
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
      required:
      - callId
      - iceServers
    CancellationRequest:
      type: object
      properties:
        note:
          type: string
          default: ''
          description: Required from a clinician.
          maxLength: 500
    CardPhotoRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ChangeMedicationRequest:
      type: object
      properties:
        refillsLeft:
          type: integer
          maximum: 11
          minimum: 0
        sendToPharmacy:
          type: boolean
          default: false
        isSentExternally:
          type: boolean
          default: false
          description: Required with sendToPharmacy for a controlled medication.
        dose:
          type: string
          minLength: 1
          maxLength: 60
        sig:
          type: string
          minLength: 1
          maxLength: 300
        quantity:
          type: string
          minLength: 1
          maxLength: 60
        note:
          type: string
          default: ''
          maxLength: 500
        revision:
          type: integer
          description: The revision that the clinician saw.
      required:
      - dose
      - quantity
      - refillsLeft
      - revision
      - sig
    Chart:
      type: object
      properties:
        patient:
          $ref: '#/components/schemas/ChartPatient'
        insurance:
          allOf:
          - $ref: '#/components/schemas/ChartInsurance'
          nullable: true
        assessment:
          type: array
          items:
            $ref: '#/components/schemas/ChartAnswer'
        plan:
          $ref: '#/components/schemas/Plan'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/MedicationSummary'
        lastNote:
          allOf:
          - $ref: '#/components/schemas/VisitSummary'
          nullable: true
        upcomingVisits:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        unsignedVisits:
          type: array
          items:
            $ref: '#/components/schemas/UnsignedVisit'
      required:
      - assessment
      - insurance
      - lastNote
      - medications
      - patient
      - plan
      - unsignedVisits
      - upcomingVisits
    ChartAnswer:
      type: object
      properties:
        id:
          type: string
        topic:
          type: string
        answer:
          type: string
      required:
      - answer
      - id
      - topic
    ChartDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        createdAt:
          type: string
          format: date-time
        isUnread:
          type: boolean
          description: Whether the patient has yet to open it.
        retractedAt:
          type: string
          format: date-time
          nullable: true
        retractionReason:
          type: string
        title:
          type: string
          nullable: true
        kind:
          enum:
          - visit_summary
          - education
          - other
          type: string
          x-spec-enum-id: f9be96715466ff08
        pageCount:
          type: integer
        fileUrl:
          type: string
          nullable: true
          readOnly: true
          description: A path on this API.
      required:
      - clinician
      - createdAt
      - fileUrl
      - id
      - isUnread
      - kind
      - pageCount
      - patientId
      - retractedAt
      - retractionReason
      - title
    ChartInsurance:
      type: object
      properties:
        payerName:
          type: string
        verified:
          enum:
          - pending
          - verified
          - rejected
          type: string
          x-spec-enum-id: 297fc48a9a15bc9f
      required:
      - payerName
      - verified
    ChartLabResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        createdAt:
          type: string
          format: date-time
        isUnread:
          type: boolean
          description: Whether the patient has yet to open it.
        retractedAt:
          type: string
          format: date-time
          nullable: true
        retractionReason:
          type: string
        test:
          type: string
          nullable: true
        value:
          type: string
          nullable: true
        unit:
          type: string
          nullable: true
        range:
          type: string
          nullable: true
        flag:
          enum:
          - normal
          - high
          - low
          - null
          type: string
          x-spec-enum-id: fd2feba39adff90b
          nullable: true
        collectedAt:
          type: string
          format: date
          nullable: true
        comment:
          type: string
          nullable: true
      required:
      - clinician
      - collectedAt
      - comment
      - createdAt
      - flag
      - id
      - isUnread
      - patientId
      - range
      - retractedAt
      - retractionReason
      - test
      - unit
      - value
    ChartPatient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        age:
          type: integer
        state:
          type: string
        dob:
          type: string
          format: date
        phone:
          type: string
        allergies:
          type: string
          nullable: true
          description: Null means not recorded, and an empty string means none.
        currentMedications:
          type: string
          nullable: true
          description: As reported by the patient. Null means not recorded.
      required:
      - age
      - allergies
      - currentMedications
      - dob
      - id
      - name
      - phone
      - state
    CheckIn:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - weekly
          - phq9
          - gad7
          type: string
          x-spec-enum-id: 155230d9be7b226d
        answers:
          type: array
          items:
            type: integer
            maximum: 3
            minimum: 0
          description: 'One per item; 0 is best. Weekly order: mood, worry, sleep,
            focus, side_effects, goals, self_harm.'
          maxItems: 9
          minItems: 7
        date:
          type: string
          format: date
          readOnly: true
        score:
          type: integer
          readOnly: true
          nullable: true
        maxScore:
          type: integer
          nullable: true
          readOnly: true
        band:
          enum:
          - minimal
          - mild
          - moderate
          - moderately_severe
          - severe
          - null
          type: string
          x-spec-enum-id: 51c21078e246a324
          nullable: true
          readOnly: true
        selfHarmIndex:
          type: integer
          nullable: true
          readOnly: true
      required:
      - answers
      - band
      - date
      - id
      - kind
      - maxScore
      - score
      - selfHarmIndex
    CheckInRequest:
      type: object
      properties:
        attemptId:
          type: string
          writeOnly: true
          minLength: 1
          description: Idempotency key.
          maxLength: 64
        kind:
          enum:
          - weekly
          - phq9
          - gad7
          type: string
          x-spec-enum-id: 155230d9be7b226d
        answers:
          type: array
          items:
            type: integer
            maximum: 3
            minimum: 0
          description: 'One per item; 0 is best. Weekly order: mood, worry, sleep,
            focus, side_effects, goals, self_harm.'
          maxItems: 9
          minItems: 7
      required:
      - answers
      - attemptId
      - kind
    CheckInStatus:
      type: object
      properties:
        date:
          type: string
          format: date
          description: Today in the patient's time zone.
        mood:
          type: integer
          nullable: true
        due:
          type: array
          items:
            enum:
            - weekly
            - phq9
            - gad7
            type: string
            x-spec-enum-id: 155230d9be7b226d
        nextWeeklyDate:
          type: string
          format: date
      required:
      - date
      - due
      - mood
      - nextWeeklyDate
    ClinicianDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        credential:
          enum:
          - MD
          - DO
          - NP
          - PA
          type: string
          x-spec-enum-id: 8327437ed2254cdc
        displayName:
          type: string
        shortName:
          type: string
        photoUrl:
          type: string
          nullable: true
          readOnly: true
          description: A path on this API.
        gender:
          enum:
          - female
          - male
          - nonbinary
          type: string
          x-spec-enum-id: fbf62cd713ac7d59
        bio:
          type: string
        specialties:
          type: array
          items:
            enum:
            - anxiety
            - depression
            - sleep
            - focus
            - mood_swings
            type: string
            x-spec-enum-id: 8407edc0ec83b083
        languages:
          type: array
          items:
            enum:
            - en
            - es
            - zh
            - hi
            - vi
            - ar
            type: string
            x-spec-enum-id: eacebc7ebf0c14c0
        acceptingNew:
          type: boolean
        isInNetwork:
          type: boolean
        bookingTerms:
          allOf:
          - $ref: '#/components/schemas/BookingTerms'
          readOnly: true
      required:
      - acceptingNew
      - bio
      - bookingTerms
      - credential
      - displayName
      - gender
      - id
      - isInNetwork
      - languages
      - name
      - photoUrl
      - shortName
      - specialties
    ClinicianSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        credential:
          enum:
          - MD
          - DO
          - NP
          - PA
          type: string
          x-spec-enum-id: 8327437ed2254cdc
        displayName:
          type: string
        shortName:
          type: string
        photoUrl:
          type: string
          nullable: true
          readOnly: true
          description: A path on this API.
      required:
      - credential
      - displayName
      - id
      - name
      - photoUrl
      - shortName
    ClinicianSummaryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
        credential:
          enum:
          - MD
          - DO
          - NP
          - PA
          type: string
          x-spec-enum-id: 8327437ed2254cdc
        displayName:
          type: string
          minLength: 1
        shortName:
          type: string
          minLength: 1
      required:
      - credential
      - displayName
      - id
      - name
      - shortName
    CodeCheckRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
        dob:
          type: string
          format: date
          nullable: true
          description: Needed after a response with code=dob_required.
      required:
      - code
      - email
    CodeSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
        dob:
          type: string
          format: date
          nullable: true
          description: Needed after a response with code=dob_required.
        deviceName:
          type: string
          default: ''
          maxLength: 100
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 90b58b0cd02404cf
          default: en
        timeZone:
          type: string
          minLength: 1
          default: America/New_York
          maxLength: 64
      required:
      - code
      - email
    DeaSchedule:
      type: object
      properties:
        id:
          enum:
          - none
          - II
          - III
          - IV
          - V
          type: string
          x-spec-enum-id: 1af1c0cd06974f9b
        maxRefillCount:
          type: integer
      required:
      - id
      - maxRefillCount
    DeliveryAcknowledgementRequest:
      type: object
      properties:
        cursor:
          type: integer
          maximum: 2147483647
          minimum: 0
        isDisplayed:
          type: boolean
          description: False keeps the email fallback.
      required:
      - cursor
      - isDisplayed
    DeliveryBatch:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        cursor:
          type: integer
          description: Acknowledge it to receive the next batch.
        hasMore:
          type: boolean
      required:
      - cursor
      - hasMore
      - results
    DeviceSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    Document:
      type: object
      description: A document as its patient sees it. Its content is null once it
        is retracted.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        createdAt:
          type: string
          format: date-time
        isUnread:
          type: boolean
          description: Whether the patient has yet to open it.
        retractedAt:
          type: string
          format: date-time
          nullable: true
        retractionReason:
          type: string
        title:
          type: string
          nullable: true
        kind:
          enum:
          - visit_summary
          - education
          - other
          type: string
          x-spec-enum-id: f9be96715466ff08
        pageCount:
          type: integer
        fileUrl:
          type: string
          nullable: true
          readOnly: true
          description: A path on this API.
      required:
      - clinician
      - createdAt
      - fileUrl
      - id
      - isUnread
      - kind
      - pageCount
      - patientId
      - retractedAt
      - retractionReason
      - title
    DocumentUploadRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          enum:
          - visit_summary
          - education
          - other
          type: string
          x-spec-enum-id: f9be96715466ff08
          default: other
        file:
          type: string
          format: binary
          description: A PDF of at most 25 MB.
      required:
      - file
      - title
    DoseLog:
      type: object
      properties:
        date:
          type: string
          format: date
        takenAt:
          type: string
          format: date-time
      required:
      - date
      - takenAt
    DoseStatusRequest:
      type: object
      properties:
        date:
          type: string
          format: date
          description: Today or yesterday in the patient's time zone.
        isTaken:
          type: boolean
      required:
      - date
      - isTaken
    DoseTime:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - id
      - time
    DoseTimeRequest:
      type: object
      properties:
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - time
    DoseTimeWithLogs:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        logs:
          type: array
          items:
            $ref: '#/components/schemas/DoseLog'
      required:
      - id
      - logs
      - time
    Drug:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        labelTitle:
          type: string
        deaSchedule:
          enum:
          - none
          - II
          - III
          - IV
          - V
          type: string
          x-spec-enum-id: 1af1c0cd06974f9b
      required:
      - deaSchedule
      - id
      - labelTitle
      - name
    EarlierOpeningAlertRequest:
      type: object
      properties:
        isEnabled:
          type: boolean
      required:
      - isEnabled
    EarlierResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        value:
          type: string
        unit:
          type: string
        flag:
          enum:
          - normal
          - high
          - low
          type: string
          x-spec-enum-id: fd2feba39adff90b
        collectedAt:
          type: string
          format: date
      required:
      - collectedAt
      - flag
      - id
      - unit
      - value
    EducationMaterial:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        pageCount:
          type: integer
        isShared:
          type: boolean
          description: Whether the patient already has it.
      required:
      - id
      - isShared
      - pageCount
      - title
    EducationShareRequest:
      type: object
      properties:
        materialId:
          type: string
          format: uuid
      required:
      - materialId
    EmailVerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
      required:
      - code
      - email
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier that the app translates.
        detail:
          type: string
          description: Explanation for developers.
        fields:
          type: object
          additionalProperties: {}
          description: 'For invalid_input: the error codes of each invalid field.'
      required:
      - code
      - detail
    Formulary:
      type: object
      properties:
        drugs:
          type: array
          items:
            $ref: '#/components/schemas/Drug'
        deaSchedules:
          type: array
          items:
            $ref: '#/components/schemas/DeaSchedule'
      required:
      - deaSchedules
      - drugs
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    HealthHistory:
      type: object
      description: Null means not recorded, and an empty string means none. A PUT
        ignores a null.
      properties:
        allergies:
          type: string
          nullable: true
          maxLength: 2000
        currentMedications:
          type: string
          nullable: true
          maxLength: 2000
    HealthHistoryRequest:
      type: object
      description: Null means not recorded, and an empty string means none. A PUT
        ignores a null.
      properties:
        allergies:
          type: string
          nullable: true
          maxLength: 2000
        currentMedications:
          type: string
          nullable: true
          maxLength: 2000
    Home:
      type: object
      properties:
        name:
          type: string
          nullable: true
          description: Null until the profile is saved.
        nextVisit:
          allOf:
          - $ref: '#/components/schemas/Appointment'
          nullable: true
        nextVisitType:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
          description: The type of the next visit that the patient can book.
        isHealthHistoryDue:
          type: boolean
        insuranceRejectionReason:
          type: string
          nullable: true
        coverageMismatch:
          enum:
          - state
          - payer
          - null
          type: string
          x-spec-enum-id: 8b07c5e46458e253
          nullable: true
        checkIns:
          $ref: '#/components/schemas/CheckInStatus'
        latestRefill:
          allOf:
          - $ref: '#/components/schemas/RefillRequest'
          nullable: true
        labResults:
          $ref: '#/components/schemas/LabResultOverview'
        plan:
          $ref: '#/components/schemas/Plan'
        education:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        hasPortal:
          type: boolean
      required:
      - checkIns
      - coverageMismatch
      - education
      - hasPortal
      - insuranceRejectionReason
      - isHealthHistoryDue
      - labResults
      - latestRefill
      - name
      - nextVisit
      - nextVisitType
      - plan
    HoursBlock:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: 1 is Monday.
        startMinute:
          type: integer
          maximum: 1440
          minimum: 0
        endMinute:
          type: integer
          maximum: 1440
          minimum: 0
        visitType:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
      required:
      - endMinute
      - startMinute
      - visitType
      - weekday
    HoursBlockRequest:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: 1 is Monday.
        startMinute:
          type: integer
          maximum: 1440
          minimum: 0
        endMinute:
          type: integer
          maximum: 1440
          minimum: 0
        visitType:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
      required:
      - endMinute
      - startMinute
      - visitType
      - weekday
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
        username:
          type: string
        credential:
          type: string
      required:
      - credential
      - urls
      - username
    InboxThread:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/PatientSummary'
        awaitingReplySince:
          type: string
          format: date-time
          nullable: true
        lastMessage:
          $ref: '#/components/schemas/Message'
        unreadCount:
          type: integer
      required:
      - awaitingReplySince
      - id
      - lastMessage
      - patient
      - unreadCount
    Insurance:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        payerId:
          type: string
          format: uuid
          nullable: true
          description: Null for an unlisted insurer.
        payerName:
          type: string
        memberId:
          type: string
        groupNumber:
          type: string
        cardFrontUrl:
          type: string
          nullable: true
          readOnly: true
        cardBackUrl:
          type: string
          nullable: true
          readOnly: true
        verified:
          enum:
          - pending
          - verified
          - rejected
          type: string
          x-spec-enum-id: 6392b41c977944f2
        rejectionReason:
          type: string
      required:
      - cardBackUrl
      - cardFrontUrl
      - groupNumber
      - id
      - memberId
      - patientId
      - payerId
      - payerName
      - rejectionReason
      - verified
    InsuranceInputRequest:
      type: object
      properties:
        payerId:
          type: string
          format: uuid
          nullable: true
        unlistedPayerName:
          type: string
          nullable: true
          default: ''
          description: Required if payerId is null, and otherwise ignored.
          maxLength: 100
        memberId:
          type: string
          minLength: 1
        groupNumber:
          type: string
          nullable: true
          default: ''
          maxLength: 30
      required:
      - memberId
      - payerId
    LabResult:
      type: object
      description: A result as its patient sees it. Its content is null once it is
        retracted.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        createdAt:
          type: string
          format: date-time
        isUnread:
          type: boolean
          description: Whether the patient has yet to open it.
        retractedAt:
          type: string
          format: date-time
          nullable: true
        retractionReason:
          type: string
        test:
          type: string
          nullable: true
        value:
          type: string
          nullable: true
        unit:
          type: string
          nullable: true
        range:
          type: string
          nullable: true
        flag:
          enum:
          - normal
          - high
          - low
          - null
          type: string
          x-spec-enum-id: fd2feba39adff90b
          nullable: true
        collectedAt:
          type: string
          format: date
          nullable: true
        comment:
          type: string
          nullable: true
      required:
      - clinician
      - collectedAt
      - comment
      - createdAt
      - flag
      - id
      - isUnread
      - patientId
      - range
      - retractedAt
      - retractionReason
      - test
      - unit
      - value
    LabResultDetail:
      type: object
      description: A result as its patient sees it. Its content is null once it is
        retracted.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        createdAt:
          type: string
          format: date-time
        isUnread:
          type: boolean
          description: Whether the patient has yet to open it.
        retractedAt:
          type: string
          format: date-time
          nullable: true
        retractionReason:
          type: string
        test:
          type: string
          nullable: true
        value:
          type: string
          nullable: true
        unit:
          type: string
          nullable: true
        range:
          type: string
          nullable: true
        flag:
          enum:
          - normal
          - high
          - low
          - null
          type: string
          x-spec-enum-id: fd2feba39adff90b
          nullable: true
        collectedAt:
          type: string
          format: date
          nullable: true
        comment:
          type: string
          nullable: true
        earlierResults:
          type: array
          items:
            $ref: '#/components/schemas/EarlierResult'
          readOnly: true
      required:
      - clinician
      - collectedAt
      - comment
      - createdAt
      - earlierResults
      - flag
      - id
      - isUnread
      - patientId
      - range
      - retractedAt
      - retractionReason
      - test
      - unit
      - value
    LabResultInputRequest:
      type: object
      properties:
        test:
          type: string
          minLength: 1
          maxLength: 120
        value:
          type: string
          minLength: 1
          maxLength: 60
        unit:
          type: string
          default: ''
          maxLength: 30
        range:
          type: string
          default: ''
          maxLength: 60
        flag:
          enum:
          - normal
          - high
          - low
          type: string
          x-spec-enum-id: fd2feba39adff90b
        collectedAt:
          type: string
          format: date
        comment:
          type: string
          default: ''
          maxLength: 2000
      required:
      - collectedAt
      - flag
      - test
      - value
    LabResultOverview:
      type: object
      properties:
        unreadCount:
          type: integer
        lastPostedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - lastPostedAt
      - unreadCount
    Match:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        credential:
          enum:
          - MD
          - DO
          - NP
          - PA
          type: string
          x-spec-enum-id: 8327437ed2254cdc
        displayName:
          type: string
        shortName:
          type: string
        photoUrl:
          type: string
          nullable: true
          readOnly: true
          description: A path on this API.
        gender:
          enum:
          - female
          - male
          - nonbinary
          type: string
          x-spec-enum-id: fbf62cd713ac7d59
        bio:
          type: string
        specialties:
          type: array
          items:
            enum:
            - anxiety
            - depression
            - sleep
            - focus
            - mood_swings
            type: string
            x-spec-enum-id: 8407edc0ec83b083
        languages:
          type: array
          items:
            enum:
            - en
            - es
            - zh
            - hi
            - vi
            - ar
            type: string
            x-spec-enum-id: eacebc7ebf0c14c0
        acceptingNew:
          type: boolean
        nextSlotStart:
          type: string
          format: date-time
          nullable: true
        reasons:
          allOf:
          - $ref: '#/components/schemas/MatchReasons'
          readOnly: true
      required:
      - acceptingNew
      - bio
      - credential
      - displayName
      - gender
      - id
      - languages
      - name
      - nextSlotStart
      - photoUrl
      - reasons
      - shortName
      - specialties
    MatchList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        emptyReason:
          enum:
          - state
          - payer
          - capacity
          - null
          type: string
          x-spec-enum-id: e955073f3790eb6f
          nullable: true
        state:
          type: string
        payerName:
          type: string
      required:
      - emptyReason
      - payerName
      - results
      - state
    MatchReasons:
      type: object
      properties:
        specialties:
          type: array
          items:
            type: string
        languages:
          type: array
          items:
            type: string
        isPreferredGender:
          type: boolean
        times:
          type: array
          items:
            type: string
          description: The preferred times of day with an opening on a preferred day,
            within 14 days.
      required:
      - isPreferredGender
      - languages
      - specialties
      - times
    Medication:
      type: object
      description: Serializes a row of get_visible_medications. `changes` is ordered
        newest first.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        sig:
          type: string
        patientId:
          type: string
          format: uuid
        quantity:
          type: string
        deaSchedule:
          enum:
          - none
          - II
          - III
          - IV
          - V
          type: string
          x-spec-enum-id: 1af1c0cd06974f9b
        refillsLeft:
          type: integer
        maxRefillCount:
          type: integer
        labelSetId:
          type: string
          format: uuid
          nullable: true
        labelTitle:
          type: string
          nullable: true
        labelUrl:
          type: string
          nullable: true
        prescriber:
          $ref: '#/components/schemas/ClinicianSummary'
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        revision:
          type: integer
        changes:
          type: array
          items:
            $ref: '#/components/schemas/MedicationChange'
        latestRefill:
          allOf:
          - $ref: '#/components/schemas/RefillRequest'
          nullable: true
          readOnly: true
      required:
      - changes
      - deaSchedule
      - dose
      - id
      - labelSetId
      - labelTitle
      - labelUrl
      - latestRefill
      - maxRefillCount
      - name
      - patientId
      - prescriber
      - quantity
      - refillsLeft
      - revision
      - sig
      - stoppedAt
    MedicationChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - started
          - changed
          - renewed
          - stopped
          type: string
          x-spec-enum-id: 54ccb66c9b167c2b
        dose:
          type: string
        sig:
          type: string
        quantity:
          type: string
        refillCount:
          type: integer
        note:
          type: string
        clinicianName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - clinicianName
      - createdAt
      - dose
      - id
      - kind
      - note
      - quantity
      - refillCount
      - sig
    MedicationChart:
      type: object
      properties:
        patientName:
          type: string
        allergies:
          type: string
          nullable: true
        reportedMedications:
          type: string
          nullable: true
        preferredPharmacyName:
          type: string
          nullable: true
        medications:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
      required:
      - allergies
      - medications
      - patientName
      - preferredPharmacyName
      - reportedMedications
    MedicationDoses:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        sig:
          type: string
        doseTimes:
          type: array
          items:
            $ref: '#/components/schemas/DoseTimeWithLogs'
      required:
      - dose
      - doseTimes
      - id
      - name
      - sig
    MedicationMarker:
      type: object
      properties:
        date:
          type: string
          format: date
        kind:
          enum:
          - started
          - raised
          - lowered
          - changed
          - updated
          - stopped
          type: string
          x-spec-enum-id: 0d469d165447cbf7
        name:
          type: string
        dose:
          type: string
      required:
      - date
      - dose
      - kind
      - name
    MedicationSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        sig:
          type: string
      required:
      - dose
      - id
      - name
      - sig
    Message:
      type: object
      properties:
        body:
          type: string
          maxLength: 4000
        idempotencyKey:
          type: string
          description: Chosen by the sender, and repeated on a retry.
          maxLength: 64
        id:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        senderRole:
          enum:
          - patient
          - clinician
          - staff
          type: string
          x-spec-enum-id: 44940c834fe37268
        clinician:
          allOf:
          - $ref: '#/components/schemas/ClinicianSummary'
          nullable: true
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - clinician
      - createdAt
      - id
      - idempotencyKey
      - readAt
      - senderId
      - senderRole
    MessageInputRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 4000
        idempotencyKey:
          type: string
          minLength: 1
          description: Chosen by the sender, and repeated on a retry.
          maxLength: 64
      required:
      - body
      - idempotencyKey
    Mood:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        mood:
          enum:
          - 1
          - 2
          - 3
          - 4
          - 5
          type: integer
          x-spec-enum-id: 6beae5ad0908df9f
      required:
      - date
      - mood
    MoodRequest:
      type: object
      properties:
        mood:
          enum:
          - 1
          - 2
          - 3
          - 4
          - 5
          type: integer
          x-spec-enum-id: 6beae5ad0908df9f
      required:
      - mood
    NewRefillRequest:
      type: object
      properties:
        medicationId:
          type: string
          format: uuid
        pharmacyId:
          type: string
          format: uuid
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - medicationId
      - pharmacyId
    NoteDraftRequest:
      type: object
      properties:
        body:
          type: string
          maxLength: 50000
        nextSteps:
          type: string
          default: ''
          maxLength: 50000
        revision:
          type: integer
          minimum: 0
          description: The revision on which this text is based.
      required:
      - body
      - revision
    NoteSignatureRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 50000
        nextSteps:
          type: string
          default: ''
          maxLength: 50000
        revision:
          type: integer
          minimum: 0
          description: The revision on which this text is based.
      required:
      - body
      - revision
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayId:
          type: string
          description: Equals the id of a local reminder it replaces.
        kind:
          enum:
          - visit_tomorrow
          - visit_soon
          - visit_booked
          - visit_rescheduled
          - visit_cancelled
          - visit_not_held
          - visit_missed
          - patient_waiting
          - clinician_waiting
          - earlier_opening
          - refill_requested
          - refill_decided
          - refill_sent
          - medication_changed
          - lab_result_posted
          - document_posted
          - visit_summary_posted
          - safety_alert
          - plan_updated
          - record_retracted
          - message_received
          - insurance_verified
          - insurance_rejected
          - coverage_mismatch
          - clinician_changed
          - patient_assigned
          type: string
          x-spec-enum-id: 34b1bfcd665124ee
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        target:
          allOf:
          - $ref: '#/components/schemas/NotificationTarget'
          readOnly: true
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - createdAt
      - displayId
      - id
      - kind
      - readAt
      - target
      - title
    NotificationPreferences:
      type: object
      properties:
        reminders:
          type: boolean
        refills:
          type: boolean
        results:
          type: boolean
        messages:
          type: boolean
      required:
      - messages
      - refills
      - reminders
      - results
    NotificationTarget:
      type: object
      properties:
        type:
          enum:
          - appointment
          - visit
          - earlier-opening
          - refill
          - medication
          - lab
          - document
          - visit-summary
          - alert
          - plan
          - records
          - messages
          - insurance
          - patient
          type: string
          x-spec-enum-id: 54542867f0ba3d9b
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    NotificationTargetRequest:
      type: object
      properties:
        type:
          enum:
          - appointment
          - visit
          - earlier-opening
          - refill
          - medication
          - lab
          - document
          - visit-summary
          - alert
          - plan
          - records
          - messages
          - insurance
          - patient
          type: string
          x-spec-enum-id: 54542867f0ba3d9b
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    Onboarding:
      type: object
      properties:
        step:
          enum:
          - assessment
          - details
          - insurance
          - matches
          - complete
          type: string
          x-spec-enum-id: f8c2c931a1878c07
        assignedClinicianId:
          type: string
          format: uuid
          nullable: true
        coverageMismatch:
          enum:
          - state
          - payer
          - null
          type: string
          x-spec-enum-id: 7b6eb573d478fa80
          nullable: true
          description: What no longer fits the assigned clinician.
      required:
      - assignedClinicianId
      - coverageMismatch
      - step
    PaginatedAppointmentList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
    PaginatedChartDocumentList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChartDocument'
    PaginatedChartLabResultList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChartLabResult'
    PaginatedCheckInList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CheckIn'
    PaginatedDocumentList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Document'
    PaginatedInboxThreadList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxThread'
    PaginatedLabResultList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/LabResult'
    PaginatedMessageList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
    PaginatedNotificationList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    PaginatedPatientSummaryList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientSummary'
    PaginatedRefillDetailList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RefillDetail'
    PaginatedRefillRequestList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RefillRequest'
    PaginatedVisitSummaryList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/VisitSummary'
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          default: ''
          description: Ignored if the account has no password.
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - newPassword
    PasswordConfirmationRequest:
      type: object
      properties:
        currentPassword:
          type: string
          default: ''
          description: Ignored if the account has no password.
          maxLength: 128
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
        dob:
          type: string
          format: date
          nullable: true
          description: Needed after a response with code=dob_required.
        deviceName:
          type: string
          default: ''
          maxLength: 100
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 90b58b0cd02404cf
          default: en
        timeZone:
          type: string
          minLength: 1
          default: America/New_York
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - password
    PasswordSignInRequest:
      type: object
      properties:
        deviceName:
          type: string
          default: ''
          maxLength: 100
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 90b58b0cd02404cf
          default: en
        timeZone:
          type: string
          minLength: 1
          default: America/New_York
          maxLength: 64
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    PastSafetyAlert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        answeredAt:
          type: string
          format: date-time
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - acknowledgedAt
      - answeredAt
      - id
    PatchedAnswersRequest:
      type: object
      properties:
        answers:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              minLength: 1
            maxItems: 20
            minItems: 1
    PatchedNotificationPreferencesRequest:
      type: object
      properties:
        reminders:
          type: boolean
        refills:
          type: boolean
        results:
          type: boolean
        messages:
          type: boolean
    PatchedPharmacyRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          description: Lines separated by line breaks.
          maxLength: 300
        phone:
          type: string
          minLength: 1
        npi:
          nullable: true
          oneOf:
          - type: string
            default: ''
            pattern: ^[0-9]{10}$
          - type: string
            maxLength: 0
        isPreferred:
          type: boolean
          default: false
          description: True moves the preference here. False changes nothing.
    PatchedPreferencesRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 90b58b0cd02404cf
        timeZone:
          type: string
          minLength: 1
    PatchedRefillDecisionRequest:
      type: object
      properties:
        status:
          enum:
          - approved
          - denied
          - needs_visit
          type: string
          x-spec-enum-id: 6228cc829ac2d8b9
        reason:
          type: string
          default: ''
          description: Required to deny.
          maxLength: 500
        refillsLeft:
          type: integer
          maximum: 11
          minimum: 0
          description: Approves as a new prescription with this many refills after
            the first fill.
        isSentExternally:
          type: boolean
          default: false
          description: Required to approve a controlled medication.
    PatientSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        age:
          type: integer
        state:
          type: string
      required:
      - age
      - id
      - name
      - state
    Payer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    PendingRefill:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        status:
          enum:
          - submitted
          - approved
          - denied
          - needs_visit
          - sent
          type: string
          x-spec-enum-id: 2f0bff195526f415
        medicationId:
          type: string
          format: uuid
        medicationName:
          type: string
        dose:
          type: string
        sig:
          type: string
        quantity:
          type: string
        pharmacyId:
          type: string
          format: uuid
        pharmacyName:
          type: string
        pharmacyAddress:
          type: string
        pharmacyPhone:
          type: string
        note:
          type: string
        reason:
          type: string
        denialCause:
          enum:
          - medication_changed
          - medication_stopped
          - order_voided
          - ''
          type: string
          x-spec-enum-id: 4fdc760586d8412d
        isRequestedByPatient:
          type: boolean
        createdAt:
          type: string
          format: date-time
        decidedAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the request is in the clinician's queue.
        decidedBy:
          allOf:
          - $ref: '#/components/schemas/ClinicianSummary'
          nullable: true
        sentAt:
          type: string
          format: date-time
          nullable: true
        patient:
          $ref: '#/components/schemas/PatientSummary'
        allergies:
          type: string
          nullable: true
          description: Null if not recorded, and empty if there are none.
        deaSchedule:
          enum:
          - none
          - II
          - III
          - IV
          - V
          type: string
          x-spec-enum-id: 1af1c0cd06974f9b
        refillsLeft:
          type: integer
        maxRefillCount:
          type: integer
        lastVisitAt:
          type: string
          format: date-time
          nullable: true
        lastSentAt:
          type: string
          format: date-time
          nullable: true
        isOverdue:
          type: boolean
      required:
      - allergies
      - createdAt
      - deaSchedule
      - decidedAt
      - decidedBy
      - denialCause
      - dose
      - id
      - isOverdue
      - isRequestedByPatient
      - lastSentAt
      - lastVisitAt
      - maxRefillCount
      - medicationId
      - medicationName
      - note
      - patient
      - patientId
      - pharmacyAddress
      - pharmacyId
      - pharmacyName
      - pharmacyPhone
      - quantity
      - reason
      - refillsLeft
      - sentAt
      - sig
      - status
    Pharmacy:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        address:
          type: string
          description: Lines separated by line breaks.
          maxLength: 300
        phone:
          type: string
        npi:
          nullable: true
          oneOf:
          - type: string
            default: ''
            pattern: ^[0-9]{10}$
          - type: string
            maxLength: 0
        isPreferred:
          type: boolean
          default: false
          description: True moves the preference here. False changes nothing.
      required:
      - address
      - id
      - name
      - phone
    PharmacyRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          description: Lines separated by line breaks.
          maxLength: 300
        phone:
          type: string
          minLength: 1
        npi:
          nullable: true
          oneOf:
          - type: string
            default: ''
            pattern: ^[0-9]{10}$
          - type: string
            maxLength: 0
        isPreferred:
          type: boolean
          default: false
          description: True moves the preference here. False changes nothing.
      required:
      - address
      - name
      - phone
    Plan:
      type: object
      properties:
        summary:
          type: string
          maxLength: 5000
        goals:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 10
        clinician:
          allOf:
          - $ref: '#/components/schemas/ClinicianSummary'
          nullable: true
        updatedAt:
          type: string
          format: date-time
          nullable: true
          description: Null until a clinician has edited the plan.
      required:
      - clinician
      - goals
      - summary
      - updatedAt
    PlanInputRequest:
      type: object
      properties:
        summary:
          type: string
          maxLength: 5000
        goals:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 10
      required:
      - goals
      - summary
    Practice:
      type: object
      properties:
        phone:
          type: string
        email:
          type: string
          format: email
        portalUrl:
          type: string
          nullable: true
      required:
      - email
      - phone
      - portalUrl
    Profile:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        legalName:
          type: string
        dob:
          type: string
          format: date
        state:
          type: string
        phone:
          type: string
        timeZone:
          type: string
        telehealthConsent:
          type: boolean
        consentVersion:
          type: string
        consentedAt:
          type: string
          format: date-time
        assignedClinicianId:
          type: string
          format: uuid
          nullable: true
        preferredPharmacyId:
          type: string
          format: uuid
          nullable: true
      required:
      - assignedClinicianId
      - consentVersion
      - consentedAt
      - dob
      - legalName
      - phone
      - preferredPharmacyId
      - state
      - telehealthConsent
      - timeZone
      - userId
    ProfileInputRequest:
      type: object
      properties:
        legalName:
          type: string
          minLength: 1
          maxLength: 120
        dob:
          type: string
          format: date
        state:
          enum:
          - AL
          - AK
          - AZ
          - AR
          - CA
          - CO
          - CT
          - DE
          - DC
          - FL
          - GA
          - GU
          - HI
          - ID
          - IL
          - IN
          - IA
          - KS
          - KY
          - LA
          - ME
          - MD
          - MA
          - MI
          - MN
          - MS
          - MO
          - MT
          - NE
          - NV
          - NH
          - NJ
          - NM
          - NY
          - NC
          - ND
          - OH
          - OK
          - OR
          - PA
          - PR
          - RI
          - SC
          - SD
          - TN
          - TX
          - VI
          - UT
          - VT
          - VA
          - WA
          - WV
          - WI
          - WY
          type: string
          x-spec-enum-id: 8e4326db20afcae0
        phone:
          type: string
          minLength: 1
        timeZone:
          type: string
          minLength: 1
        telehealthConsent:
          type: boolean
      required:
      - dob
      - legalName
      - phone
      - state
      - telehealthConsent
      - timeZone
    Progress:
      type: object
      properties:
        trends:
          $ref: '#/components/schemas/Trends'
        adherence:
          type: array
          items:
            $ref: '#/components/schemas/Adherence'
        latestWeeklyDate:
          type: string
          format: date
          nullable: true
        safetyAlerts:
          type: array
          items:
            $ref: '#/components/schemas/PastSafetyAlert'
      required:
      - adherence
      - latestWeeklyDate
      - safetyAlerts
      - trends
    Questionnaire:
      type: object
      properties:
        instrument:
          enum:
          - phq9
          - gad7
          type: string
          x-spec-enum-id: 2c0e98be32d88b7b
        instructions:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/QuestionnaireItem'
        selfHarmIndex:
          type: integer
          nullable: true
          readOnly: true
        copyright:
          type: string
      required:
      - copyright
      - instructions
      - instrument
      - items
      - selfHarmIndex
    QuestionnaireItem:
      type: object
      properties:
        text:
          type: string
        options:
          type: array
          items:
            type: string
          description: An option's index is its answer value.
      required:
      - options
      - text
    ReadReceiptRequest:
      type: object
      properties:
        lastMessageId:
          type: string
          format: uuid
      required:
      - lastMessageId
    RefillDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        status:
          enum:
          - submitted
          - approved
          - denied
          - needs_visit
          - sent
          type: string
          x-spec-enum-id: 2f0bff195526f415
        medicationId:
          type: string
          format: uuid
        medicationName:
          type: string
        dose:
          type: string
        sig:
          type: string
        quantity:
          type: string
        pharmacyId:
          type: string
          format: uuid
        pharmacyName:
          type: string
        pharmacyAddress:
          type: string
        pharmacyPhone:
          type: string
        note:
          type: string
        reason:
          type: string
        denialCause:
          enum:
          - medication_changed
          - medication_stopped
          - order_voided
          - ''
          type: string
          x-spec-enum-id: 4fdc760586d8412d
        isRequestedByPatient:
          type: boolean
        createdAt:
          type: string
          format: date-time
        decidedAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the request is in the clinician's queue.
        decidedBy:
          allOf:
          - $ref: '#/components/schemas/ClinicianSummary'
          nullable: true
        sentAt:
          type: string
          format: date-time
          nullable: true
        patient:
          $ref: '#/components/schemas/PatientSummary'
      required:
      - createdAt
      - decidedAt
      - decidedBy
      - denialCause
      - dose
      - id
      - isRequestedByPatient
      - medicationId
      - medicationName
      - note
      - patient
      - patientId
      - pharmacyAddress
      - pharmacyId
      - pharmacyName
      - pharmacyPhone
      - quantity
      - reason
      - sentAt
      - sig
      - status
    RefillRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        status:
          enum:
          - submitted
          - approved
          - denied
          - needs_visit
          - sent
          type: string
          x-spec-enum-id: 2f0bff195526f415
        medicationId:
          type: string
          format: uuid
        medicationName:
          type: string
        dose:
          type: string
        sig:
          type: string
        quantity:
          type: string
        pharmacyId:
          type: string
          format: uuid
        pharmacyName:
          type: string
        pharmacyAddress:
          type: string
        pharmacyPhone:
          type: string
        note:
          type: string
        reason:
          type: string
        denialCause:
          enum:
          - medication_changed
          - medication_stopped
          - order_voided
          - ''
          type: string
          x-spec-enum-id: 4fdc760586d8412d
        isRequestedByPatient:
          type: boolean
        createdAt:
          type: string
          format: date-time
        decidedAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the request is in the clinician's queue.
        decidedBy:
          allOf:
          - $ref: '#/components/schemas/ClinicianSummary'
          nullable: true
        sentAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - decidedAt
      - decidedBy
      - denialCause
      - dose
      - id
      - isRequestedByPatient
      - medicationId
      - medicationName
      - note
      - patientId
      - pharmacyAddress
      - pharmacyId
      - pharmacyName
      - pharmacyPhone
      - quantity
      - reason
      - sentAt
      - sig
      - status
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
    RenewMedicationRequest:
      type: object
      properties:
        refillsLeft:
          type: integer
          maximum: 11
          minimum: 0
        sendToPharmacy:
          type: boolean
          default: false
        isSentExternally:
          type: boolean
          default: false
          description: Required with sendToPharmacy for a controlled medication.
        revision:
          type: integer
          description: The revision that the clinician saw.
      required:
      - refillsLeft
      - revision
    RescheduleRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
        previousSlotId:
          type: string
          format: uuid
      required:
      - previousSlotId
      - slotId
    RetractionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          description: Shown to the patient.
          maxLength: 500
      required:
      - reason
    SafetyAlert:
      type: object
      description: Serializes a row of get_safety_alert_details.
      properties:
        id:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/PatientSummary'
        kind:
          enum:
          - weekly
          - phq9
          type: string
          x-spec-enum-id: e417f9ae08dca3e1
        answer:
          type: integer
          description: The answer that opened the alert.
        answeredAt:
          type: string
          format: date-time
        patientPhone:
          type: string
        emergencyContact:
          allOf:
          - $ref: '#/components/schemas/AlertEmergencyContact'
          nullable: true
        submittedAnswer:
          type: integer
          nullable: true
          readOnly: true
          description: Null for an unfinished form.
        createdAt:
          type: string
          format: date-time
        escalatedAt:
          type: string
          format: date-time
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        acknowledgedBy:
          type: string
          nullable: true
          readOnly: true
          description: Null unless by a clinician.
        note:
          type: string
      required:
      - acknowledgedAt
      - acknowledgedBy
      - answer
      - answeredAt
      - createdAt
      - emergencyContact
      - escalatedAt
      - id
      - kind
      - note
      - patient
      - patientPhone
      - submittedAnswer
    SafetyAlertSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/PatientSummary'
        kind:
          enum:
          - weekly
          - phq9
          type: string
          x-spec-enum-id: e417f9ae08dca3e1
        answer:
          type: integer
          description: The answer that opened the alert.
        answeredAt:
          type: string
          format: date-time
      required:
      - answer
      - answeredAt
      - id
      - kind
      - patient
    ScheduleEntry:
      type: object
      description: Serializes a row of get_visible_appointments without further queries.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        clinicianId:
          type: string
          format: uuid
        slotId:
          type: string
          format: uuid
          nullable: true
        callId:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/PatientSummary'
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        isPatientAssigned:
          type: boolean
          description: Whether this visit's clinician is still the patient's clinician.
        type:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
        status:
          enum:
          - scheduled
          - in_progress
          - completed
          - cancelled
          - no_show
          type: string
          x-spec-enum-id: b623cd0bde9eccff
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        changeDeadline:
          type: string
          format: date-time
        joinOpensAt:
          type: string
          format: date-time
        joinClosesAt:
          type: string
          format: date-time
        noShowOpensAt:
          type: string
          format: date-time
          nullable: true
        reminders:
          type: array
          items:
            $ref: '#/components/schemas/VisitReminder'
        isHeldByPhone:
          type: boolean
        cancellationReason:
          enum:
          - patient
          - clinician
          - staff
          - not_held
          - transfer
          - null
          type: string
          x-spec-enum-id: d03995c3a8e90d32
          nullable: true
        cancellationNote:
          type: string
        isEarlierOpeningAlertEnabled:
          type: boolean
        earlierOpeningStart:
          type: string
          format: date-time
          nullable: true
          description: The start of the slot that the latest alert offered.
        createdAt:
          type: string
          format: date-time
        isPatientWaiting:
          type: boolean
        patientState:
          type: string
          nullable: true
          description: The state that the patient confirmed before joining.
        isNoteDue:
          type: boolean
      required:
      - callId
      - cancellationNote
      - cancellationReason
      - changeDeadline
      - clinician
      - clinicianId
      - createdAt
      - durationMin
      - earlierOpeningStart
      - end
      - id
      - isEarlierOpeningAlertEnabled
      - isHeldByPhone
      - isNoteDue
      - isPatientAssigned
      - isPatientWaiting
      - joinClosesAt
      - joinOpensAt
      - noShowOpensAt
      - patient
      - patientId
      - patientState
      - reminders
      - slotId
      - start
      - status
      - type
    ScheduleSummary:
      type: object
      properties:
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        hasWeeklyHours:
          type: boolean
        todayVisitCount:
          type: integer
        pendingRefillCount:
          type: integer
        openAlertCount:
          type: integer
        overdueNotes:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
          description: The oldest visits before today that have no signed note.
      required:
      - clinician
      - hasWeeklyHours
      - openAlertCount
      - overdueNotes
      - pendingRefillCount
      - todayVisitCount
    ScoreTrend:
      type: object
      properties:
        points:
          type: array
          items:
            $ref: '#/components/schemas/TrendPoint'
        baseline:
          $ref: '#/components/schemas/TrendPoint'
        maxScore:
          type: integer
        band:
          enum:
          - minimal
          - mild
          - moderate
          - moderately_severe
          - severe
          type: string
          x-spec-enum-id: 51c21078e246a324
          description: Of the latest score.
        outcome:
          enum:
          - response
          - remission
          - improved
          - worsened
          - null
          type: string
          x-spec-enum-id: 638f1e7ab395ddfa
          nullable: true
      required:
      - band
      - baseline
      - maxScore
      - outcome
      - points
    SelfHarmAnswerRequest:
      type: object
      properties:
        attemptId:
          type: string
          minLength: 1
          description: The attemptId of the form being answered.
          maxLength: 64
        kind:
          enum:
          - weekly
          - phq9
          type: string
          x-spec-enum-id: e417f9ae08dca3e1
        answer:
          type: integer
          maximum: 3
          minimum: 1
        answeredAt:
          type: string
          format: date-time
      required:
      - answer
      - answeredAt
      - attemptId
      - kind
    Session:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - access
      - refresh
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 90b58b0cd02404cf
          default: en
      required:
      - email
    SignUpRequest:
      type: object
      properties:
        deviceName:
          type: string
          default: ''
          maxLength: 100
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 90b58b0cd02404cf
          default: en
        timeZone:
          type: string
          minLength: 1
          default: America/New_York
          maxLength: 64
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Slot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        durationMin:
          type: integer
      required:
      - durationMin
      - id
      - start
    SlotHold:
      type: object
      properties:
        id:
          type: string
          format: uuid
        holdExpires:
          type: string
          format: date-time
          nullable: true
          description: Null if this patient has already booked the slot.
      required:
      - holdExpires
      - id
    StartMedicationRequest:
      type: object
      properties:
        refillsLeft:
          type: integer
          maximum: 11
          minimum: 0
        sendToPharmacy:
          type: boolean
          default: false
        isSentExternally:
          type: boolean
          default: false
          description: Required with sendToPharmacy for a controlled medication.
        dose:
          type: string
          minLength: 1
          maxLength: 60
        sig:
          type: string
          minLength: 1
          maxLength: 300
        quantity:
          type: string
          minLength: 1
          maxLength: 60
        note:
          type: string
          default: ''
          maxLength: 500
        name:
          type: string
          minLength: 1
          maxLength: 100
        deaSchedule:
          enum:
          - none
          - II
          - III
          - IV
          - V
          type: string
          x-spec-enum-id: 1af1c0cd06974f9b
      required:
      - deaSchedule
      - dose
      - name
      - quantity
      - refillsLeft
      - sig
    StopMedicationRequest:
      type: object
      properties:
        note:
          type: string
          default: ''
          maxLength: 500
    Thread:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/PatientSummary'
        awaitingReplySince:
          type: string
          format: date-time
          nullable: true
      required:
      - awaitingReplySince
      - id
      - patient
    TimeOff:
      type: object
      description: For output, the context needs `appointments`, from get_appointments_during_time_off.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        overlappingAppointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
          readOnly: true
      required:
      - end
      - id
      - overlappingAppointments
      - start
    TimeOffRequest:
      type: object
      description: For output, the context needs `appointments`, from get_appointments_during_time_off.
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    TrendPoint:
      type: object
      properties:
        date:
          type: string
          format: date
        value:
          type: integer
      required:
      - date
      - value
    Trends:
      type: object
      properties:
        phq9:
          allOf:
          - $ref: '#/components/schemas/ScoreTrend'
          nullable: true
        gad7:
          allOf:
          - $ref: '#/components/schemas/ScoreTrend'
          nullable: true
        moods:
          type: array
          items:
            $ref: '#/components/schemas/TrendPoint'
        medicationMarkers:
          type: array
          items:
            $ref: '#/components/schemas/MedicationMarker'
      required:
      - gad7
      - medicationMarkers
      - moods
      - phq9
    UnreadCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    UnreadRecordCounts:
      type: object
      properties:
        visits:
          type: integer
        labs:
          type: integer
        documents:
          type: integer
      required:
      - documents
      - labs
      - visits
    UnsignedVisit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
        status:
          enum:
          - scheduled
          - in_progress
          - completed
          - cancelled
          - no_show
          type: string
          x-spec-enum-id: b623cd0bde9eccff
        start:
          type: string
          format: date-time
        hasDraft:
          type: boolean
      required:
      - hasDraft
      - id
      - start
      - status
      - type
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - patient
          - clinician
          type: string
          x-spec-enum-id: 8f7d7489e3e76f08
        isEmailVerified:
          type: boolean
        hasPassword:
          type: boolean
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 90b58b0cd02404cf
        timeZone:
          type: string
      required:
      - email
      - hasPassword
      - id
      - isEmailVerified
      - language
      - role
      - timeZone
    VerificationCodeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          default: ''
          description: Ignored if the account has no password.
          maxLength: 128
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Visit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
        status:
          enum:
          - scheduled
          - in_progress
          - completed
          - cancelled
          - no_show
          type: string
          x-spec-enum-id: b623cd0bde9eccff
        start:
          type: string
          format: date-time
      required:
      - id
      - start
      - status
      - type
    VisitDuration:
      type: object
      properties:
        visitType:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
        durationMin:
          type: integer
      required:
      - durationMin
      - visitType
    VisitDurationRequest:
      type: object
      properties:
        visitType:
          enum:
          - evaluation
          - follow_up
          type: string
          x-spec-enum-id: 2b12a03a4f47721a
        durationMin:
          type: integer
      required:
      - durationMin
      - visitType
    VisitEndRequest:
      type: object
      properties:
        isHeldByPhone:
          type: boolean
          default: false
    VisitLocation:
      type: object
      properties:
        state:
          enum:
          - AL
          - AK
          - AZ
          - AR
          - CA
          - CO
          - CT
          - DE
          - DC
          - FL
          - GA
          - GU
          - HI
          - ID
          - IL
          - IN
          - IA
          - KS
          - KY
          - LA
          - ME
          - MD
          - MA
          - MI
          - MN
          - MS
          - MO
          - MT
          - NE
          - NV
          - NH
          - NJ
          - NM
          - NY
          - NC
          - ND
          - OH
          - OK
          - OR
          - PA
          - PR
          - RI
          - SC
          - SD
          - TN
          - TX
          - VI
          - UT
          - VT
          - VA
          - WA
          - WV
          - WI
          - WY
          type: string
          x-spec-enum-id: 8e4326db20afcae0
        streetAddress:
          type: string
          default: ''
          maxLength: 200
        emergencyContactName:
          type: string
          default: ''
          maxLength: 100
        emergencyContactPhone:
          type: string
          default: ''
          maxLength: 32
      required:
      - state
    VisitLocationRequest:
      type: object
      properties:
        state:
          enum:
          - AL
          - AK
          - AZ
          - AR
          - CA
          - CO
          - CT
          - DE
          - DC
          - FL
          - GA
          - GU
          - HI
          - ID
          - IL
          - IN
          - IA
          - KS
          - KY
          - LA
          - ME
          - MD
          - MA
          - MI
          - MN
          - MS
          - MO
          - MT
          - NE
          - NV
          - NH
          - NJ
          - NM
          - NY
          - NC
          - ND
          - OH
          - OK
          - OR
          - PA
          - PR
          - RI
          - SC
          - SD
          - TN
          - TX
          - VI
          - UT
          - VT
          - VA
          - WA
          - WV
          - WI
          - WY
          type: string
          x-spec-enum-id: 8e4326db20afcae0
        streetAddress:
          type: string
          default: ''
          maxLength: 200
        emergencyContactName:
          type: string
          default: ''
          maxLength: 100
        emergencyContactPhone:
          type: string
          default: ''
          maxLength: 32
      required:
      - state
    VisitNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the appointment.
        visit:
          $ref: '#/components/schemas/Visit'
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        body:
          type: string
        nextSteps:
          type: string
        signedAt:
          type: string
          format: date-time
          nullable: true
        addenda:
          type: array
          items:
            $ref: '#/components/schemas/Addendum'
        isUnread:
          type: boolean
          description: Whether the patient has yet to open it.
        patient:
          $ref: '#/components/schemas/PatientSummary'
        revision:
          type: integer
        canSign:
          type: boolean
      required:
      - addenda
      - body
      - canSign
      - clinician
      - id
      - isUnread
      - nextSteps
      - patient
      - revision
      - signedAt
      - visit
    VisitReminder:
      type: object
      properties:
        kind:
          enum:
          - visit_tomorrow
          - visit_soon
          type: string
          x-spec-enum-id: a85ab04088824f4d
        remindAt:
          type: string
          format: date-time
      required:
      - kind
      - remindAt
    VisitRoom:
      type: object
      properties:
        appointment:
          $ref: '#/components/schemas/Appointment'
        isPeerPresent:
          type: boolean
        careTeamOfferAt:
          type: string
          format: date-time
          nullable: true
          description: When a patient who is still waiting is offered the care team.
        location:
          allOf:
          - $ref: '#/components/schemas/VisitLocation'
          nullable: true
          description: 'Until confirmed: the remembered one for the patient, null
            for the clinician.'
        licensedStates:
          type: array
          items:
            type: string
        patientPhone:
          type: string
      required:
      - appointment
      - careTeamOfferAt
      - isPeerPresent
      - licensedStates
      - location
      - patientPhone
    VisitSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the appointment.
        visit:
          $ref: '#/components/schemas/Visit'
        clinician:
          $ref: '#/components/schemas/ClinicianSummary'
        body:
          type: string
        nextSteps:
          type: string
        signedAt:
          type: string
          format: date-time
        addenda:
          type: array
          items:
            $ref: '#/components/schemas/Addendum'
        isUnread:
          type: boolean
          description: Whether the patient has yet to open it.
      required:
      - addenda
      - body
      - clinician
      - id
      - isUnread
      - nextSteps
      - signedAt
      - visit
    WeeklyHours:
      type: object
      properties:
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/HoursBlock'
          maxItems: 100
        visitDurations:
          type: array
          items:
            $ref: '#/components/schemas/VisitDuration'
          readOnly: true
      required:
      - blocks
      - visitDurations
    WeeklyHoursRequest:
      type: object
      properties:
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/HoursBlockRequest'
          maxItems: 100
      required:
      - blocks
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
