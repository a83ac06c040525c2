openapi: 3.0.3
info:
  title: Aaspaas API
  version: 0.1.0
  description: '`x-access` names who may call an operation: `public`, any signed-in `account`, a `seeker` or an `employer`.'
security:
  - bearerAuth: []
paths:
  /auth/otp/request:
    post:
      operationId: requestOtp
      tags: [account]
      summary: Send a one-time code by SMS
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OtpChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      tags: [account]
      summary: Exchange a code for a session, creating the account if it is new
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Revoke the token
      x-access: account
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Read the signed-in user
      x-access: account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      x-access: account
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /account/role:
    put:
      operationId: setRole
      tags: [account]
      summary: Choose the role, once
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoleChoice' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /account/deletion-preview:
    get:
      operationId: getDeletionPreview
      tags: [account]
      summary: Read what deletion would remove, and whether it is blocked
      x-access: account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Error' }
  /account/settings:
    get:
      operationId: getAccountSettings
      tags: [account]
      summary: Read the language and notification switches
      x-access: account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountSettings' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccountSettings
      tags: [account]
      summary: Change the language or notification switches
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountSettingsPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountSettings' }
        default: { $ref: '#/components/responses/Error' }
  /account/email-confirmation:
    post:
      operationId: resendEmailConfirmation
      tags: [account]
      summary: Send the confirmation e-mail again
      x-access: account
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /profile:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Read the profile
      x-access: seeker
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveProfile
      tags: [profile]
      summary: Create or replace the profile
      x-access: seeker
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      tags: [profile]
      summary: Change some profile fields
      x-access: seeker
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfilePatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /profile/photo:
    put:
      operationId: setProfilePhoto
      tags: [profile]
      summary: Upload the photo
      x-access: seeker
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImageUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProfilePhoto
      tags: [profile]
      summary: Remove the photo
      x-access: seeker
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}:
    get:
      operationId: getUpload
      tags: [profile]
      summary: Read a photo or logo
      x-access: public
      security: []
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '200':
          description: OK
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /skills:
    get:
      operationId: suggestSkills
      tags: [catalogue]
      summary: Suggest skills
      x-access: public
      security: []
      parameters:
        - { $ref: '#/components/parameters/QueryParam' }
        - name: selected
          in: query
          description: Left out of the result. Without `q`, related skills come first.
          schema: { $ref: '#/components/schemas/JobSkills' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SkillList' }
        default: { $ref: '#/components/responses/Error' }
  /places:
    get:
      operationId: searchPlaces
      tags: [catalogue]
      summary: Search the gazetteer
      description: '`lat` and `lng` bias the order.'
      x-access: public
      security: []
      parameters:
        - name: q
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SearchText' }
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Error' }
  /places/reverse:
    get:
      operationId: reversePlace
      tags: [catalogue]
      summary: Name a position
      description: The response keeps the requested coordinates.
      x-access: public
      security: []
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Error' }
  /tiles/{theme}/{z}/{x}/{y}:
    get:
      operationId: getTile
      tags: [catalogue]
      summary: Read a 512-pixel Web Mercator tile
      x-access: public
      security: []
      parameters:
        - name: theme
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TileTheme' }
        - name: z
          in: path
          required: true
          schema: { type: integer, minimum: 3, maximum: 18 }
        - name: x
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 262143 }
        - name: y
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 262143 }
      responses:
        '200':
          description: OK
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /jobs:
    get:
      operationId: searchJobs
      tags: [search]
      summary: Search open jobs within a radius
      description: '`bounds` keeps the jobs of one map cluster.'
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
        - { $ref: '#/components/parameters/RadiusKmParam' }
        - name: sort
          in: query
          schema: { $ref: '#/components/schemas/JobSort' }
        - { $ref: '#/components/parameters/TypeParam' }
        - { $ref: '#/components/parameters/MinSalaryParam' }
        - { $ref: '#/components/parameters/QueryParam' }
        - { $ref: '#/components/parameters/BoundsParam' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobSearchPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createJob
      tags: [hiring]
      summary: Save a draft or publish a job; a repeated key returns the job that it created
      x-access: employer
      parameters:
        - name: Idempotency-Key
          in: header
          schema: { type: string, pattern: '^[!-~]{1,100}$' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobInput' }
      responses:
        '200':
          description: The job that an earlier request with this key created. The body was ignored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/histogram:
    get:
      operationId: getJobHistogram
      tags: [search]
      summary: Count jobs for every radius
      description: Works before the profile exists.
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
        - { $ref: '#/components/parameters/TypeParam' }
        - { $ref: '#/components/parameters/MinSalaryParam' }
        - { $ref: '#/components/parameters/QueryParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobHistogram' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/clusters:
    get:
      operationId: getJobClusters
      tags: [search]
      summary: Group every job in range for the map
      description: '`bounds` is the viewport. Jobs outside it are grouped coarsely, so the counts always add up to `total_count`.'
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
        - { $ref: '#/components/parameters/RadiusKmParam' }
        - { $ref: '#/components/parameters/TypeParam' }
        - { $ref: '#/components/parameters/MinSalaryParam' }
        - { $ref: '#/components/parameters/QueryParam' }
        - name: zoom
          in: query
          required: true
          schema: { type: integer, minimum: 3, maximum: 18 }
        - { $ref: '#/components/parameters/BoundsParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobClusterList' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/cards:
    get:
      operationId: getJobCards
      tags: [search]
      summary: Read cards by id
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/JobIDsParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobCardPage' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/details:
    get:
      operationId: getJobDetails
      tags: [search]
      summary: Read several job details, for the offline cache
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/JobIDsParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetailList' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}:
    get:
      operationId: getJobDetail
      tags: [search]
      summary: Read a job with its match, rank and commute
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateJob
      tags: [hiring]
      summary: Edit, publish or close a job
      x-access: employer
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDraftJob
      tags: [hiring]
      summary: Delete a draft
      x-access: employer
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /saved-jobs:
    get:
      operationId: listSavedJobs
      tags: [search]
      summary: List saved jobs, closed ones included
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobCardPage' }
        default: { $ref: '#/components/responses/Error' }
  /saved-jobs/{id}:
    put:
      operationId: saveJob
      tags: [search]
      summary: Save a job
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unsaveJob
      tags: [search]
      summary: Remove a saved job
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /talent:
    get:
      operationId: searchTalent
      tags: [search]
      summary: Search discoverable seekers
      description: Needs `skills` or `job_id`. The centre defaults to the office.
      x-access: employer
      parameters:
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
        - { $ref: '#/components/parameters/RadiusKmParam' }
        - { $ref: '#/components/parameters/SkillsParam' }
        - name: job_id
          in: query
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TalentPage' }
        default: { $ref: '#/components/responses/Error' }
  /talent/counts:
    get:
      operationId: getTalentCounts
      tags: [search]
      summary: Count discoverable seekers with one of the skills
      x-access: employer
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: skills
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Skills' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TalentCounts' }
        default: { $ref: '#/components/responses/Error' }
  /company:
    post:
      operationId: createCompany
      tags: [hiring]
      summary: Create the company, pending verification
      x-access: employer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getCompany
      tags: [hiring]
      summary: Read the company
      x-access: employer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCompany
      tags: [hiring]
      summary: Edit the company
      description: A new name or GSTIN sends a verified company back to pending. Any edit resubmits a returned company.
      x-access: employer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
  /company/logo:
    put:
      operationId: setCompanyLogo
      tags: [hiring]
      summary: Upload the logo
      x-access: employer
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImageUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
  /company/jobs:
    get:
      operationId: listCompanyJobs
      tags: [hiring]
      summary: 'List the jobs of the company: open, draft, then closed'
      x-access: employer
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/JobStatus' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobPage' }
        default: { $ref: '#/components/responses/Error' }
  /company/jobs/{id}:
    get:
      operationId: getCompanyJob
      tags: [hiring]
      summary: Read a job of the company
      x-access: employer
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}/applications:
    get:
      operationId: listJobApplications
      tags: [hiring]
      summary: List the applicants of a job
      x-access: employer
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
        - name: stage
          in: query
          schema: { $ref: '#/components/schemas/Stage' }
        - name: sort
          in: query
          schema: { $ref: '#/components/schemas/ApplicantSort' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationPage' }
        default: { $ref: '#/components/responses/Error' }
  /applications:
    post:
      operationId: createApplication
      tags: [hiring]
      summary: Apply; a repeat returns the existing application with 200
      x-access: seeker
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listApplications
      tags: [hiring]
      summary: List the applications of the seeker
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationPage' }
        default: { $ref: '#/components/responses/Error' }
  /applications/{id}:
    get:
      operationId: getApplication
      tags: [hiring]
      summary: Read an application, as its seeker or recruiter
      x-access: account
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: changeApplicationStage
      tags: [hiring]
      summary: Withdraw, or move an applicant to a stage
      x-access: account
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StageChange' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
  /feedback:
    post:
      operationId: createFeedback
      tags: [hiring]
      summary: Record interview feedback, once
      x-access: employer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeedbackInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Feedback' }
        default: { $ref: '#/components/responses/Error' }
  /invites:
    post:
      operationId: createInvite
      tags: [hiring]
      summary: Invite a seeker to apply; a repeat returns the existing invite with 200
      x-access: employer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listInvites
      tags: [hiring]
      summary: List unanswered invites to visible jobs
      description: Applying for the job accepts the invite.
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePage' }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}/decline:
    post:
      operationId: declineInvite
      tags: [hiring]
      summary: Decline an invite
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /referral-codes/check:
    post:
      operationId: checkReferralCode
      tags: [money]
      summary: Check a referral code before the first profile save
      x-access: seeker
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReferralCodeCheck' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /referrals:
    get:
      operationId: listReferrals
      tags: [money]
      summary: List the referrals of the seeker
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReferralPage' }
        default: { $ref: '#/components/responses/Error' }
  /wallet:
    get:
      operationId: getWallet
      tags: [money]
      summary: Read the balance and the payout limits
      x-access: seeker
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/entries:
    get:
      operationId: listWalletEntries
      tags: [money]
      summary: List the ledger
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletEntryPage' }
        default: { $ref: '#/components/responses/Error' }
  /payouts/preview:
    post:
      operationId: previewPayout
      tags: [money]
      summary: Check a payout without making it
      x-access: seeker
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutPreview' }
        default: { $ref: '#/components/responses/Error' }
  /payouts:
    post:
      operationId: createPayout
      tags: [money]
      summary: Request a payout; a repeated key returns the existing payout with 200
      x-access: seeker
      parameters:
        - name: Idempotency-Key
          in: header
          required: true
          schema: { type: string, pattern: '^[!-~]{1,100}$' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listPayouts
      tags: [money]
      summary: List payouts
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutPage' }
        default: { $ref: '#/components/responses/Error' }
  /payouts/{id}:
    get:
      operationId: getPayout
      tags: [money]
      summary: Read a payout
      x-access: seeker
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List notifications
      x-access: account
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [notifications]
      summary: Mark every notification read
      x-access: account
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [notifications]
      summary: Mark one notification read
      x-access: account
      parameters:
        - { $ref: '#/components/parameters/IDParam' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      tags: [notifications]
      summary: Open the live event WebSocket
      description: Offer the subprotocols `bearer` and the token, in that order, in place of the Authorization header.
      x-access: account
      responses:
        '101': { description: A WebSocket of LiveEvent messages }
        default: { $ref: '#/components/responses/Error' }
  /disputes:
    post:
      operationId: createDispute
      tags: [trust]
      summary: Report a job, referral or payout
      x-access: seeker
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DisputeInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispute' }
        default: { $ref: '#/components/responses/Error' }
  /error-reports:
    post:
      operationId: createErrorReport
      tags: [trust]
      summary: Record an app error, linked to no user
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ErrorReport' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /health:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Check that the process is serving
      x-access: public
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /ready:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Check that the replica can reach PostgreSQL
      x-access: public
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    IDParam:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    CursorParam:
      name: cursor
      in: query
      schema: { type: string, maxLength: 300 }
    LimitParam:
      name: limit
      in: query
      description: Page size. The default is 20.
      schema: { type: integer, minimum: 1, maximum: 100 }
    LatParam:
      name: lat
      in: query
      description: With `lng`. A job route defaults to the home of the seeker.
      schema: { $ref: '#/components/schemas/Latitude' }
    LngParam:
      name: lng
      in: query
      schema: { $ref: '#/components/schemas/Longitude' }
    RadiusKmParam:
      name: radius_km
      in: query
      description: Defaults to the radius of the seeker, or 10.
      schema: { $ref: '#/components/schemas/RadiusKm' }
    TypeParam:
      name: type
      in: query
      schema: { $ref: '#/components/schemas/JobTypes' }
    MinSalaryParam:
      name: min_salary
      in: query
      description: Keeps jobs whose `salary_max` is at or above it.
      schema: { $ref: '#/components/schemas/SalaryInr' }
    QueryParam:
      name: q
      in: query
      schema: { $ref: '#/components/schemas/SearchText' }
    BoundsParam:
      name: bounds
      in: query
      description: south,west,north,east
      explode: false
      schema:
        type: array
        minItems: 4
        maxItems: 4
        items: { type: number, format: double }
    JobIDsParam:
      name: id
      in: query
      required: true
      schema:
        type: array
        minItems: 1
        maxItems: 100
        items: { type: string, format: uuid }
    SkillsParam:
      name: skills
      in: query
      schema: { $ref: '#/components/schemas/JobSkills' }
  responses:
    Error:
      description: A refusal or failure
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: Stable identifier of the cause.
        message:
          type: string
          description: For the user, in the Accept-Language language.
        field:
          type: string
          description: The request field or parameter at fault.
    NextCursor:
      type: string
      nullable: true
      description: Pass as `cursor` for the next page. Null on the last page.
    Language:
      type: string
      enum: [en, hi, mr, kn]
    Role:
      type: string
      enum: [seeker, employer]
    JobType:
      type: string
      enum: [full_time, part_time, internship, contract]
    JobStatus:
      type: string
      enum: [draft, open, closed]
    JobSort:
      type: string
      enum: [best, nearest, newest]
    CompanyStatus:
      type: string
      enum: [pending, verified, suspended]
    TravelMode:
      type: string
      enum: [walk, cycle, two_wheeler, auto, bus]
    Stage:
      type: string
      enum:
        [
          applied,
          shortlisted,
          interview_scheduled,
          interviewed,
          offered,
          hired,
          rejected,
          withdrawn,
        ]
    FixedPerk:
      type: string
      description: Perk ids that the app translates. Any other perk is custom text.
      enum:
        [
          provident_fund,
          health_cover,
          esi,
          meals,
          transport,
          accommodation,
          fuel_allowance,
          incentives,
          annual_bonus,
          overtime_pay,
          paid_leave,
          weekly_off,
          day_shift,
          flexible_hours,
          training,
          uniform,
          mobile_allowance,
          childcare,
        ]
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    RadiusKm:
      type: integer
      minimum: 1
      maximum: 50
    ExperienceYears:
      type: integer
      minimum: 0
      maximum: 50
    SalaryInr:
      type: integer
      description: Whole rupees a month.
      minimum: 0
      maximum: 10000000
    Openings:
      type: integer
      minimum: 1
      maximum: 500
    Rating:
      type: integer
      minimum: 1
      maximum: 5
    CommuteMinutes:
      type: integer
      description: One way. 0 means not given.
      minimum: 0
      maximum: 300
    Name:
      type: string
      maxLength: 100
    Email:
      type: string
      description: An empty string means none.
      maxLength: 254
    PlaceLabel:
      type: string
      maxLength: 200
    JobTitle:
      type: string
      maxLength: 100
    JobDescription:
      type: string
      maxLength: 5000
    Note:
      type: string
      maxLength: 1000
    ShortInput:
      type: string
      description: A number or code as the user typed it. The server normalises it.
      maxLength: 40
    SearchText:
      type: string
      maxLength: 100
    SkillName:
      type: string
      description: Requests take a catalogue id, label, alias or custom name. Responses hold the label in the request language.
      maxLength: 60
    Skills:
      type: array
      minItems: 1
      maxItems: 20
      items: { $ref: '#/components/schemas/SkillName' }
    PerkName:
      type: string
      description: A FixedPerk id or custom text.
      maxLength: 40
    Perks:
      type: array
      maxItems: 10
      items: { $ref: '#/components/schemas/PerkName' }
    JobTypes:
      type: array
      maxItems: 4
      items: { $ref: '#/components/schemas/JobType' }
    ImageUpload:
      type: object
      required: [image]
      properties:
        image:
          type: string
          format: binary
          description: JPEG or PNG, at most 5 MB.
    OtpRequest:
      type: object
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/ShortInput' }
    OtpChallenge:
      type: object
      required: [phone, resend_after_seconds]
      properties:
        phone: { type: string, description: E.164. }
        resend_after_seconds: { type: integer }
    OtpVerification:
      type: object
      required: [phone, code]
      properties:
        phone: { $ref: '#/components/schemas/ShortInput' }
        code: { $ref: '#/components/schemas/ShortInput' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, phone, is_email_confirmed, is_onboarded, created_at]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string }
        email: { type: string }
        is_email_confirmed: { type: boolean }
        role: { $ref: '#/components/schemas/Role' }
        is_onboarded:
          type: boolean
          description: True once the profile or company exists.
        created_at: { type: string, format: date-time }
    RoleChoice:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    AccountSettings:
      type: object
      required:
        [
          language,
          notify_new_jobs,
          notify_applications,
          notify_invites,
          notify_money,
        ]
      properties:
        language: { $ref: '#/components/schemas/Language' }
        notify_new_jobs: { type: boolean }
        notify_applications:
          type: boolean
          description: Stage changes, interview reminders, new applicants and withdrawals.
        notify_invites: { type: boolean }
        notify_money:
          type: boolean
          description: Referral rewards and payout results.
    AccountSettingsPatch:
      type: object
      properties:
        language: { $ref: '#/components/schemas/Language' }
        notify_new_jobs: { type: boolean }
        notify_applications: { type: boolean }
        notify_invites: { type: boolean }
        notify_money: { type: boolean }
    DeletionPreview:
      type: object
      required:
        [
          forfeited_balance_inr,
          has_pending_payout,
          active_application_count,
          open_job_count,
        ]
      properties:
        forfeited_balance_inr: { type: integer }
        has_pending_payout: { type: boolean }
        active_application_count: { type: integer }
        open_job_count: { type: integer }
    ProfileInput:
      type: object
      description: 'Defaults: radius 10 km, not discoverable, two_wheeler. `referrer_code` counts on the first save only.'
      required: [name, skills, experience_years, expected_salary]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        skills: { $ref: '#/components/schemas/Skills' }
        experience_years: { $ref: '#/components/schemas/ExperienceYears' }
        expected_salary: { $ref: '#/components/schemas/SalaryInr' }
        job_types: { $ref: '#/components/schemas/JobTypes' }
        home_lat: { $ref: '#/components/schemas/Latitude' }
        home_lng: { $ref: '#/components/schemas/Longitude' }
        home_label: { $ref: '#/components/schemas/PlaceLabel' }
        radius_km: { $ref: '#/components/schemas/RadiusKm' }
        discoverable: { type: boolean }
        travel_mode: { $ref: '#/components/schemas/TravelMode' }
        current_commute_minutes: { $ref: '#/components/schemas/CommuteMinutes' }
        referrer_code: { $ref: '#/components/schemas/ShortInput' }
    ProfilePatch:
      type: object
      description: An absent field keeps its value.
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        skills: { $ref: '#/components/schemas/Skills' }
        experience_years: { $ref: '#/components/schemas/ExperienceYears' }
        expected_salary: { $ref: '#/components/schemas/SalaryInr' }
        job_types: { $ref: '#/components/schemas/JobTypes' }
        home_lat: { $ref: '#/components/schemas/Latitude' }
        home_lng: { $ref: '#/components/schemas/Longitude' }
        home_label: { $ref: '#/components/schemas/PlaceLabel' }
        radius_km: { $ref: '#/components/schemas/RadiusKm' }
        discoverable: { type: boolean }
        travel_mode: { $ref: '#/components/schemas/TravelMode' }
        current_commute_minutes: { $ref: '#/components/schemas/CommuteMinutes' }
    Profile:
      type: object
      required:
        [
          user_id,
          name,
          skills,
          experience_years,
          expected_salary,
          job_types,
          radius_km,
          discoverable,
          travel_mode,
          referral_code,
        ]
      properties:
        user_id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        photo_url:
          type: string
          description: Relative to the API address.
        skills:
          type: array
          items: { type: string }
        experience_years: { type: integer }
        expected_salary: { type: integer }
        job_types:
          type: array
          items: { $ref: '#/components/schemas/JobType' }
        home_lat: { type: number, format: double }
        home_lng: { type: number, format: double }
        home_label: { type: string }
        radius_km: { type: integer }
        discoverable: { type: boolean }
        travel_mode: { $ref: '#/components/schemas/TravelMode' }
        current_commute_minutes: { type: integer }
        referral_code: { type: string }
        referred_by: { type: string, format: uuid }
    ReferralCodeCheck:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/ShortInput' }
    Skill:
      type: object
      required: [id, label]
      properties:
        id: { type: string }
        label: { type: string }
    SkillList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Skill' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Place:
      type: object
      required: [label, name, lat, lng, is_city_fallback]
      properties:
        label:
          type: string
          description: '"Locality, City, State".'
        name:
          type: string
          description: The first part of the label.
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        is_city_fallback:
          type: boolean
          description: True when the locality is unknown and this is its city.
    PlaceList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Commute:
      type: object
      description: A one-way estimate. The mode is `walk` when walking is quicker than the chosen mode.
      required: [minutes, travel_mode]
      properties:
        minutes: { type: integer }
        travel_mode: { $ref: '#/components/schemas/TravelMode' }
    CompanySummary:
      type: object
      required: [id, name, is_verified, feedback_count]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        logo_url: { type: string }
        is_verified: { type: boolean }
        feedback_score:
          type: number
          format: double
          description: Mean rating of the last 180 days. Absent below 5 records.
        feedback_count: { type: integer }
    JobCard:
      type: object
      description: A job as one seeker sees it. A job of a company that is not verified has status `closed`.
      required:
        [
          id,
          title,
          company,
          status,
          job_type,
          salary_min,
          salary_max,
          lat,
          lng,
          location_label,
          match_pct,
          perks,
          published_at,
          is_saved,
          has_applied,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        company: { $ref: '#/components/schemas/CompanySummary' }
        status: { $ref: '#/components/schemas/JobStatus' }
        job_type: { $ref: '#/components/schemas/JobType' }
        salary_min: { type: integer }
        salary_max: { type: integer }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        location_label: { type: string }
        distance_km:
          type: number
          format: double
          description: Absent when the seeker has no home.
        commute: { $ref: '#/components/schemas/Commute' }
        match_pct: { type: integer }
        perks:
          type: array
          items: { type: string }
        published_at: { type: string, format: date-time }
        is_saved: { type: boolean }
        has_applied: { type: boolean }
    JobSearchPage:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JobCard' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_count: { type: integer }
    JobCardPage:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JobCard' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_count: { type: integer }
    MatchBreakdown:
      type: object
      required:
        [
          matched_skills,
          missing_skills,
          experience_years,
          min_experience,
          meets_experience,
          expected_salary,
          meets_salary,
        ]
      properties:
        matched_skills:
          type: array
          items: { type: string }
        missing_skills:
          type: array
          items: { type: string }
        experience_years: { type: integer }
        min_experience: { type: integer }
        meets_experience: { type: boolean }
        expected_salary: { type: integer }
        meets_salary: { type: boolean }
    RankBreakdown:
      type: object
      required: [match_points, feedback_points, distance_points, radius_km]
      properties:
        match_points:
          type: number
          format: double
          description: Of 50.
        feedback_points:
          type: number
          format: double
          description: Of 30.
        distance_points:
          type: number
          format: double
          description: Of 20.
        radius_km: { type: integer }
    MonthlyCommute:
      type: object
      required: [travel_hours, cost_inr]
      properties:
        travel_hours: { type: number, format: double }
        cost_inr: { type: integer }
        current_commute_minutes: { type: integer }
        hours_saved:
          type: number
          format: double
          description: Present only when positive.
    JobDetail:
      type: object
      required: [card, description, openings, match, share_url]
      properties:
        card: { $ref: '#/components/schemas/JobCard' }
        description: { type: string }
        openings: { type: integer }
        match: { $ref: '#/components/schemas/MatchBreakdown' }
        rank: { $ref: '#/components/schemas/RankBreakdown' }
        monthly_commute: { $ref: '#/components/schemas/MonthlyCommute' }
        application_id: { type: string, format: uuid }
        share_url:
          type: string
          description: The public page, with the referral code of the seeker.
    JobDetailList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JobDetail' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    RadiusStep:
      type: object
      required: [radius_km, total_count]
      properties:
        radius_km: { type: integer }
        total_count:
          type: integer
          description: Jobs within radius_km, so the counts accumulate.
    CommuteTable:
      type: object
      required: [travel_mode, estimates]
      properties:
        travel_mode: { $ref: '#/components/schemas/TravelMode' }
        estimates:
          type: array
          items: { $ref: '#/components/schemas/Commute' }
          description: One for each radius from 1 to 50 km.
    JobHistogram:
      type: object
      required: [steps, commute_tables]
      properties:
        steps:
          type: array
          items: { $ref: '#/components/schemas/RadiusStep' }
          description: One for each radius from 1 to 50 km.
        nearest_km:
          type: number
          format: double
          description: Absent with no job within 50 km.
        commute_tables:
          type: array
          items: { $ref: '#/components/schemas/CommuteTable' }
    Bounds:
      type: object
      required: [south, west, north, east]
      properties:
        south: { type: number, format: double }
        west: { type: number, format: double }
        north: { type: number, format: double }
        east: { type: number, format: double }
    JobCluster:
      type: object
      required: [lat, lng, job_count, bounds, is_single_spot, salary_max]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        job_count: { type: integer }
        bounds: { $ref: '#/components/schemas/Bounds' }
        is_single_spot:
          type: boolean
          description: True when zooming cannot separate its jobs.
        job_id:
          type: string
          format: uuid
          description: Present when job_count is 1.
        salary_max:
          type: integer
          description: The highest in the cluster.
    JobClusterList:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JobCluster' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_count: { type: integer }
    CompanyInput:
      type: object
      description: An absent or empty office_label becomes the name of the nearest locality.
      required: [name, office_lat, office_lng, recruiter_name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        gstin: { $ref: '#/components/schemas/ShortInput' }
        office_lat: { $ref: '#/components/schemas/Latitude' }
        office_lng: { $ref: '#/components/schemas/Longitude' }
        office_label: { $ref: '#/components/schemas/PlaceLabel' }
        recruiter_name: { $ref: '#/components/schemas/Name' }
    Company:
      type: object
      required:
        [
          id,
          name,
          office_lat,
          office_lng,
          office_label,
          recruiter_name,
          status,
          feedback_count,
          open_job_count,
          unreviewed_applicant_count,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        gstin: { type: string }
        logo_url: { type: string }
        office_lat: { type: number, format: double }
        office_lng: { type: number, format: double }
        office_label: { type: string }
        recruiter_name: { type: string }
        status: { $ref: '#/components/schemas/CompanyStatus' }
        return_reason: { type: string }
        feedback_score: { type: number, format: double }
        feedback_count: { type: integer }
        open_job_count: { type: integer }
        unreviewed_applicant_count: { type: integer }
    JobSkills:
      type: array
      maxItems: 20
      items: { $ref: '#/components/schemas/SkillName' }
    JobInput:
      type: object
      description: 'A draft needs only a title; publishing also needs a description, a skill and a salary. Defaults: draft, full_time, one opening, the office location.'
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/JobTitle' }
        description: { $ref: '#/components/schemas/JobDescription' }
        skills: { $ref: '#/components/schemas/JobSkills' }
        min_experience: { $ref: '#/components/schemas/ExperienceYears' }
        salary_min: { $ref: '#/components/schemas/SalaryInr' }
        salary_max: { $ref: '#/components/schemas/SalaryInr' }
        job_type: { $ref: '#/components/schemas/JobType' }
        openings: { $ref: '#/components/schemas/Openings' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        location_label: { $ref: '#/components/schemas/PlaceLabel' }
        perks: { $ref: '#/components/schemas/Perks' }
        status: { $ref: '#/components/schemas/JobStatus' }
    JobPatch:
      type: object
      description: An absent field keeps its value. Status moves from draft to open to closed.
      properties:
        title: { $ref: '#/components/schemas/JobTitle' }
        description: { $ref: '#/components/schemas/JobDescription' }
        skills: { $ref: '#/components/schemas/JobSkills' }
        min_experience: { $ref: '#/components/schemas/ExperienceYears' }
        salary_min: { $ref: '#/components/schemas/SalaryInr' }
        salary_max: { $ref: '#/components/schemas/SalaryInr' }
        job_type: { $ref: '#/components/schemas/JobType' }
        openings: { $ref: '#/components/schemas/Openings' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        location_label: { $ref: '#/components/schemas/PlaceLabel' }
        perks: { $ref: '#/components/schemas/Perks' }
        status: { $ref: '#/components/schemas/JobStatus' }
    StageCounts:
      type: object
      required:
        [
          applied,
          shortlisted,
          interview_scheduled,
          interviewed,
          offered,
          hired,
          rejected,
          withdrawn,
        ]
      properties:
        applied: { type: integer }
        shortlisted: { type: integer }
        interview_scheduled: { type: integer }
        interviewed: { type: integer }
        offered: { type: integer }
        hired: { type: integer }
        rejected: { type: integer }
        withdrawn: { type: integer }
    Job:
      type: object
      description: A job as its recruiter sees it.
      required:
        [
          id,
          company_id,
          title,
          description,
          skills,
          min_experience,
          salary_min,
          salary_max,
          job_type,
          openings,
          lat,
          lng,
          location_label,
          perks,
          status,
          updated_at,
          stage_counts,
        ]
      properties:
        id: { type: string, format: uuid }
        company_id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        skills:
          type: array
          items: { type: string }
        min_experience: { type: integer }
        salary_min: { type: integer }
        salary_max: { type: integer }
        job_type: { $ref: '#/components/schemas/JobType' }
        openings: { type: integer }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        location_label: { type: string }
        perks:
          type: array
          items: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        published_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        stage_counts: { $ref: '#/components/schemas/StageCounts' }
    JobPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Job' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ApplicationInput:
      type: object
      required: [job_id]
      properties:
        job_id: { type: string, format: uuid }
    StageChange:
      type: object
      description: '`interview_scheduled` takes the time and the note. Sending that stage again reschedules.'
      required: [stage]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        interview_at: { type: string, format: date-time }
        interview_note: { $ref: '#/components/schemas/Note' }
    StageEvent:
      type: object
      required: [stage, created_at]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        created_at: { type: string, format: date-time }
    Feedback:
      type: object
      required: [id, application_id, attended, rating, created_at]
      properties:
        id: { type: string, format: uuid }
        application_id: { type: string, format: uuid }
        attended: { type: boolean }
        rating: { type: integer }
        note: { type: string }
        created_at: { type: string, format: date-time }
    FeedbackInput:
      type: object
      required: [application_id, attended, rating]
      properties:
        application_id: { type: string, format: uuid }
        attended: { type: boolean }
        rating: { $ref: '#/components/schemas/Rating' }
        note: { $ref: '#/components/schemas/Note' }
    ApplicationJob:
      type: object
      required: [title, status, company_name, location_label]
      properties:
        title: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        company_name: { type: string }
        company_logo_url: { type: string }
        location_label: { type: string }
    Applicant:
      type: object
      required:
        [
          name,
          is_deleted,
          skills,
          matched_skills,
          experience_years,
          expected_salary,
          job_types,
        ]
      properties:
        name:
          type: string
          description: Empty once the account is deleted.
        is_deleted: { type: boolean }
        phone: { type: string }
        photo_url: { type: string }
        skills:
          type: array
          items: { type: string }
        matched_skills:
          type: array
          items: { type: string }
        experience_years: { type: integer }
        expected_salary: { type: integer }
        job_types:
          type: array
          items: { $ref: '#/components/schemas/JobType' }
    RecruiterContact:
      type: object
      required: [name, phone]
      properties:
        name: { type: string }
        phone: { type: string }
    Application:
      type: object
      description: '`recruiter` goes to the seeker once shortlisted. `applicant` and `feedback` go to the recruiter only.'
      required:
        [
          id,
          job_id,
          stage,
          allowed_stages,
          match_pct,
          distance_km,
          created_at,
          updated_at,
          events,
          job,
          can_record_feedback,
        ]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        seeker_id: { type: string, format: uuid }
        stage: { $ref: '#/components/schemas/Stage' }
        allowed_stages:
          type: array
          items: { $ref: '#/components/schemas/Stage' }
          description: The stages that the caller may set next.
        match_pct: { type: integer }
        distance_km:
          type: number
          format: double
          description: For a recruiter, measured from the centre of the privacy cell.
        interview_at: { type: string, format: date-time }
        interview_note: { type: string }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        events:
          type: array
          items: { $ref: '#/components/schemas/StageEvent' }
        job: { $ref: '#/components/schemas/ApplicationJob' }
        recruiter: { $ref: '#/components/schemas/RecruiterContact' }
        applicant: { $ref: '#/components/schemas/Applicant' }
        feedback: { $ref: '#/components/schemas/Feedback' }
        can_record_feedback: { type: boolean }
    ApplicationPage:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Application' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_count: { type: integer }
    Talent:
      type: object
      required:
        [
          user_id,
          name,
          skills,
          matched_skills,
          experience_years,
          expected_salary,
          job_types,
          distance_km,
          match_pct,
          is_invited,
          has_applied,
        ]
      properties:
        user_id: { type: string, format: uuid }
        name: { type: string }
        photo_url: { type: string }
        skills:
          type: array
          items: { type: string }
        matched_skills:
          type: array
          items: { type: string }
        experience_years: { type: integer }
        expected_salary: { type: integer }
        job_types:
          type: array
          items: { $ref: '#/components/schemas/JobType' }
        distance_km: { type: number, format: double }
        match_pct: { type: integer }
        is_invited: { type: boolean, description: For job_id. }
        has_applied: { type: boolean, description: For job_id. }
    TalentPage:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Talent' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_count: { type: integer }
    TalentCounts:
      type: object
      required: [within_5_km, within_10_km]
      properties:
        within_5_km: { type: integer }
        within_10_km: { type: integer }
    InviteStatus:
      type: string
      enum: [sent, applied, ignored]
    InviteInput:
      type: object
      required: [job_id, seeker_id]
      properties:
        job_id: { type: string, format: uuid }
        seeker_id: { type: string, format: uuid }
    Invite:
      type: object
      required: [id, job_id, seeker_id, status, created_at]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        seeker_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/InviteStatus' }
        created_at: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/JobCard' }
    InvitePage:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Invite' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_count: { type: integer }
    ReferralStatus:
      type: string
      enum: [joined, qualified, rewarded, void]
    Referral:
      type: object
      required: [id, referee_name, status, reward_inr, created_at]
      properties:
        id: { type: string, format: uuid }
        referee_name:
          type: string
          description: First name. Empty once the account is deleted.
        status: { $ref: '#/components/schemas/ReferralStatus' }
        reward_inr: { type: integer }
        reward_at:
          type: string
          format: date-time
          description: When the reward is due or was credited.
        created_at: { type: string, format: date-time }
    ReferralPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Referral' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Wallet:
      type: object
      required:
        [
          balance_inr,
          pending_inr,
          withdrawable_inr,
          min_payout_inr,
          daily_remaining_inr,
          reward_inr,
          reward_delay_days,
          referrals_until_payout,
          referral_code,
          share_url,
        ]
      properties:
        balance_inr: { type: integer }
        pending_inr: { type: integer }
        withdrawable_inr: { type: integer }
        min_payout_inr: { type: integer }
        daily_remaining_inr: { type: integer }
        reward_inr: { type: integer }
        reward_delay_days: { type: integer }
        referrals_until_payout:
          type: integer
          description: Further rewards needed to reach min_payout_inr.
        referral_code: { type: string }
        share_url: { type: string }
    WalletEntryKind:
      type: string
      enum: [referral, payout, reversal]
    WalletEntry:
      type: object
      required: [id, amount_inr, kind, ref_id, created_at]
      properties:
        id: { type: string, format: uuid }
        amount_inr: { type: integer }
        kind: { $ref: '#/components/schemas/WalletEntryKind' }
        ref_id: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
    WalletEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/WalletEntry' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PayoutMethod:
      type: string
      enum: [upi, bank]
    PayoutStatus:
      type: string
      enum: [requested, processing, paid, failed]
    UpiId:
      type: string
      maxLength: 100
    PayoutAmountInr:
      type: integer
      minimum: 0
      maximum: 10000000
    PayoutInput:
      type: object
      required: [amount_inr, method]
      properties:
        amount_inr: { $ref: '#/components/schemas/PayoutAmountInr' }
        method: { $ref: '#/components/schemas/PayoutMethod' }
        upi_id: { $ref: '#/components/schemas/UpiId' }
        account_holder: { $ref: '#/components/schemas/Name' }
        account_number: { $ref: '#/components/schemas/ShortInput' }
        ifsc: { $ref: '#/components/schemas/ShortInput' }
    PayoutPreview:
      type: object
      required: [amount_inr, method, destination_masked]
      properties:
        amount_inr: { type: integer }
        method: { $ref: '#/components/schemas/PayoutMethod' }
        destination_masked: { type: string }
    Payout:
      type: object
      required: [id, amount_inr, method, destination_masked, status, created_at]
      properties:
        id: { type: string, format: uuid }
        amount_inr: { type: integer }
        method: { $ref: '#/components/schemas/PayoutMethod' }
        destination_masked: { type: string }
        status: { $ref: '#/components/schemas/PayoutStatus' }
        provider_ref: { type: string }
        failure_reason: { type: string }
        created_at: { type: string, format: date-time }
        approved_at: { type: string, format: date-time }
        settled_at: { type: string, format: date-time }
    PayoutPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Payout' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    NotificationType:
      type: string
      enum:
        [
          new_job,
          status_change,
          interview_reminder,
          invite,
          referral_reward,
          payout_result,
          new_applicant,
          application_withdrawn,
          company_status,
          dispute_result,
        ]
    NotificationPayload:
      type: object
      description: The records that a tap opens.
      properties:
        job_id: { type: string, format: uuid }
        application_id: { type: string, format: uuid }
        invite_id: { type: string, format: uuid }
        referral_id: { type: string, format: uuid }
        payout_id: { type: string, format: uuid }
    Notification:
      type: object
      required: [id, type, title, body, payload, read, created_at]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        title: { type: string }
        body: { type: string }
        payload: { $ref: '#/components/schemas/NotificationPayload' }
        read: { type: boolean }
        created_at: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, next_cursor, unread_count]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        unread_count: { type: integer }
    LiveEvent:
      type: object
      description: One WebSocket text message.
      required: [notification, is_muted]
      properties:
        notification: { $ref: '#/components/schemas/Notification' }
        is_muted:
          type: boolean
          description: 'True when a notification switch is off: refresh data and show nothing.'
    DisputeSubject:
      type: string
      enum: [job, referral, payout]
    DisputeReason:
      type: string
      enum:
        [
          asks_for_money,
          fake,
          filled,
          abusive,
          interview_did_not_happen,
          reward_missing,
          payout_missing,
          other,
        ]
    DisputeInput:
      type: object
      required: [subject_type, subject_id, reason]
      properties:
        subject_type: { $ref: '#/components/schemas/DisputeSubject' }
        subject_id: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/DisputeReason' }
        note: { $ref: '#/components/schemas/Note' }
    Dispute:
      type: object
      required: [id, created_at]
      properties:
        id: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
    Platform:
      type: string
      enum: [android, ios]
    ErrorMessage:
      type: string
      maxLength: 500
    ErrorStack:
      type: string
      maxLength: 8000
    ErrorReport:
      type: object
      required: [platform, app_version, message]
      properties:
        platform: { $ref: '#/components/schemas/Platform' }
        app_version: { $ref: '#/components/schemas/ShortInput' }
        message: { $ref: '#/components/schemas/ErrorMessage' }
        stack: { $ref: '#/components/schemas/ErrorStack' }
    TileTheme:
      type: string
      enum: [light, dark]
    ApplicantSort:
      type: string
      enum: [match, distance]
