// Code generated from server/openapi.yaml by `npm run generate`. DO NOT EDIT.

export interface paths {
    "/auth/otp/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a one-time code by SMS */
        post: operations["requestOtp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/otp/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a code for a session, creating the account if it is new */
        post: operations["verifyOtp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the token */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the signed-in user */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete the account */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Choose the role, once */
        put: operations["setRole"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read what deletion would remove, and whether it is blocked */
        get: operations["getDeletionPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the language and notification switches */
        get: operations["getAccountSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the language or notification switches */
        patch: operations["updateAccountSettings"];
        trace?: never;
    };
    "/account/email-confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send the confirmation e-mail again */
        post: operations["resendEmailConfirmation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the profile */
        get: operations["getProfile"];
        /** Create or replace the profile */
        put: operations["saveProfile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change some profile fields */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/profile/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upload the photo */
        put: operations["setProfilePhoto"];
        post?: never;
        /** Remove the photo */
        delete: operations["deleteProfilePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a photo or logo */
        get: operations["getUpload"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/skills": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest skills */
        get: operations["suggestSkills"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search the gazetteer
         * @description `lat` and `lng` bias the order.
         */
        get: operations["searchPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Name a position
         * @description The response keeps the requested coordinates.
         */
        get: operations["reversePlace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tiles/{theme}/{z}/{x}/{y}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a 512-pixel Web Mercator tile */
        get: operations["getTile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search open jobs within a radius
         * @description `bounds` keeps the jobs of one map cluster.
         */
        get: operations["searchJobs"];
        put?: never;
        /** Save a draft or publish a job; a repeated key returns the job that it created */
        post: operations["createJob"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/histogram": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count jobs for every radius
         * @description Works before the profile exists.
         */
        get: operations["getJobHistogram"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/clusters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Group every job in range for the map
         * @description `bounds` is the viewport. Jobs outside it are grouped coarsely, so the counts always add up to `total_count`.
         */
        get: operations["getJobClusters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read cards by id */
        get: operations["getJobCards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/details": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read several job details, for the offline cache */
        get: operations["getJobDetails"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a job with its match, rank and commute */
        get: operations["getJobDetail"];
        put?: never;
        post?: never;
        /** Delete a draft */
        delete: operations["deleteDraftJob"];
        options?: never;
        head?: never;
        /** Edit, publish or close a job */
        patch: operations["updateJob"];
        trace?: never;
    };
    "/saved-jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List saved jobs, closed ones included */
        get: operations["listSavedJobs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-jobs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save a job */
        put: operations["saveJob"];
        post?: never;
        /** Remove a saved job */
        delete: operations["unsaveJob"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/talent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search discoverable seekers
         * @description Needs `skills` or `job_id`. The centre defaults to the office.
         */
        get: operations["searchTalent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/talent/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count discoverable seekers with one of the skills */
        get: operations["getTalentCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the company */
        get: operations["getCompany"];
        /**
         * Edit the company
         * @description A new name or GSTIN sends a verified company back to pending. Any edit resubmits a returned company.
         */
        put: operations["updateCompany"];
        /** Create the company, pending verification */
        post: operations["createCompany"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/logo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upload the logo */
        put: operations["setCompanyLogo"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the jobs of the company: open, draft, then closed */
        get: operations["listCompanyJobs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/jobs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a job of the company */
        get: operations["getCompanyJob"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}/applications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the applicants of a job */
        get: operations["listJobApplications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the applications of the seeker */
        get: operations["listApplications"];
        put?: never;
        /** Apply; a repeat returns the existing application with 200 */
        post: operations["createApplication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applications/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an application, as its seeker or recruiter */
        get: operations["getApplication"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Withdraw, or move an applicant to a stage */
        patch: operations["changeApplicationStage"];
        trace?: never;
    };
    "/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record interview feedback, once */
        post: operations["createFeedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List unanswered invites to visible jobs
         * @description Applying for the job accepts the invite.
         */
        get: operations["listInvites"];
        put?: never;
        /** Invite a seeker to apply; a repeat returns the existing invite with 200 */
        post: operations["createInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an invite */
        post: operations["declineInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/referral-codes/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check a referral code before the first profile save */
        post: operations["checkReferralCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/referrals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the referrals of the seeker */
        get: operations["listReferrals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the balance and the payout limits */
        get: operations["getWallet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the ledger */
        get: operations["listWalletEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payouts/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check a payout without making it */
        post: operations["previewPayout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payouts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List payouts */
        get: operations["listPayouts"];
        put?: never;
        /** Request a payout; a repeated key returns the existing payout with 200 */
        post: operations["createPayout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payouts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a payout */
        get: operations["getPayout"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List notifications */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark every notification read */
        post: operations["markAllNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark one notification read */
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Open the live event WebSocket
         * @description Offer the subprotocols `bearer` and the token, in that order, in place of the Authorization header.
         */
        get: operations["streamEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/disputes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a job, referral or payout */
        post: operations["createDispute"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/error-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record an app error, linked to no user */
        post: operations["createErrorReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the process is serving */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the replica can reach PostgreSQL */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Error: {
            /** @description Stable identifier of the cause. */
            code: string;
            /** @description For the user, in the Accept-Language language. */
            message: string;
            /** @description The request field or parameter at fault. */
            field?: string;
        };
        /** @description Pass as `cursor` for the next page. Null on the last page. */
        NextCursor: string | null;
        /** @enum {string} */
        Language: "en" | "hi" | "mr" | "kn";
        /** @enum {string} */
        Role: "seeker" | "employer";
        /** @enum {string} */
        JobType: "full_time" | "part_time" | "internship" | "contract";
        /** @enum {string} */
        JobStatus: "draft" | "open" | "closed";
        /** @enum {string} */
        JobSort: "best" | "nearest" | "newest";
        /** @enum {string} */
        CompanyStatus: "pending" | "verified" | "suspended";
        /** @enum {string} */
        TravelMode: "walk" | "cycle" | "two_wheeler" | "auto" | "bus";
        /** @enum {string} */
        Stage: "applied" | "shortlisted" | "interview_scheduled" | "interviewed" | "offered" | "hired" | "rejected" | "withdrawn";
        /**
         * @description Perk ids that the app translates. Any other perk is custom text.
         * @enum {string}
         */
        FixedPerk: "provident_fund" | "health_cover" | "esi" | "meals" | "transport" | "accommodation" | "fuel_allowance" | "incentives" | "annual_bonus" | "overtime_pay" | "paid_leave" | "weekly_off" | "day_shift" | "flexible_hours" | "training" | "uniform" | "mobile_allowance" | "childcare";
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        RadiusKm: number;
        ExperienceYears: number;
        /** @description Whole rupees a month. */
        SalaryInr: number;
        Openings: number;
        Rating: number;
        /** @description One way. 0 means not given. */
        CommuteMinutes: number;
        Name: string;
        /** @description An empty string means none. */
        Email: string;
        PlaceLabel: string;
        JobTitle: string;
        JobDescription: string;
        Note: string;
        /** @description A number or code as the user typed it. The server normalises it. */
        ShortInput: string;
        SearchText: string;
        /** @description Requests take a catalogue id, label, alias or custom name. Responses hold the label in the request language. */
        SkillName: string;
        Skills: components["schemas"]["SkillName"][];
        /** @description A FixedPerk id or custom text. */
        PerkName: string;
        Perks: components["schemas"]["PerkName"][];
        JobTypes: components["schemas"]["JobType"][];
        ImageUpload: {
            /**
             * Format: binary
             * @description JPEG or PNG, at most 5 MB.
             */
            image: string;
        };
        OtpRequest: {
            phone: components["schemas"]["ShortInput"];
        };
        OtpChallenge: {
            /** @description E.164. */
            phone: string;
            resend_after_seconds: number;
        };
        OtpVerification: {
            phone: components["schemas"]["ShortInput"];
            code: components["schemas"]["ShortInput"];
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            phone: string;
            email?: string;
            is_email_confirmed: boolean;
            role?: components["schemas"]["Role"];
            /** @description True once the profile or company exists. */
            is_onboarded: boolean;
            /** Format: date-time */
            created_at: string;
        };
        RoleChoice: {
            role: components["schemas"]["Role"];
        };
        AccountSettings: {
            language: components["schemas"]["Language"];
            notify_new_jobs: boolean;
            /** @description Stage changes, interview reminders, new applicants and withdrawals. */
            notify_applications: boolean;
            notify_invites: boolean;
            /** @description Referral rewards and payout results. */
            notify_money: boolean;
        };
        AccountSettingsPatch: {
            language?: components["schemas"]["Language"];
            notify_new_jobs?: boolean;
            notify_applications?: boolean;
            notify_invites?: boolean;
            notify_money?: boolean;
        };
        DeletionPreview: {
            forfeited_balance_inr: number;
            has_pending_payout: boolean;
            active_application_count: number;
            open_job_count: number;
        };
        /** @description Defaults: radius 10 km, not discoverable, two_wheeler. `referrer_code` counts on the first save only. */
        ProfileInput: {
            name: components["schemas"]["Name"];
            email?: components["schemas"]["Email"];
            skills: components["schemas"]["Skills"];
            experience_years: components["schemas"]["ExperienceYears"];
            expected_salary: components["schemas"]["SalaryInr"];
            job_types?: components["schemas"]["JobTypes"];
            home_lat?: components["schemas"]["Latitude"];
            home_lng?: components["schemas"]["Longitude"];
            home_label?: components["schemas"]["PlaceLabel"];
            radius_km?: components["schemas"]["RadiusKm"];
            discoverable?: boolean;
            travel_mode?: components["schemas"]["TravelMode"];
            current_commute_minutes?: components["schemas"]["CommuteMinutes"];
            referrer_code?: components["schemas"]["ShortInput"];
        };
        /** @description An absent field keeps its value. */
        ProfilePatch: {
            name?: components["schemas"]["Name"];
            email?: components["schemas"]["Email"];
            skills?: components["schemas"]["Skills"];
            experience_years?: components["schemas"]["ExperienceYears"];
            expected_salary?: components["schemas"]["SalaryInr"];
            job_types?: components["schemas"]["JobTypes"];
            home_lat?: components["schemas"]["Latitude"];
            home_lng?: components["schemas"]["Longitude"];
            home_label?: components["schemas"]["PlaceLabel"];
            radius_km?: components["schemas"]["RadiusKm"];
            discoverable?: boolean;
            travel_mode?: components["schemas"]["TravelMode"];
            current_commute_minutes?: components["schemas"]["CommuteMinutes"];
        };
        Profile: {
            /** Format: uuid */
            user_id: string;
            name: string;
            email?: string;
            /** @description Relative to the API address. */
            photo_url?: string;
            skills: string[];
            experience_years: number;
            expected_salary: number;
            job_types: components["schemas"]["JobType"][];
            /** Format: double */
            home_lat?: number;
            /** Format: double */
            home_lng?: number;
            home_label?: string;
            radius_km: number;
            discoverable: boolean;
            travel_mode: components["schemas"]["TravelMode"];
            current_commute_minutes?: number;
            referral_code: string;
            /** Format: uuid */
            referred_by?: string;
        };
        ReferralCodeCheck: {
            code: components["schemas"]["ShortInput"];
        };
        Skill: {
            id: string;
            label: string;
        };
        SkillList: {
            items: components["schemas"]["Skill"][];
            next_cursor: components["schemas"]["NextCursor"];
        };
        Place: {
            /** @description "Locality, City, State". */
            label: string;
            /** @description The first part of the label. */
            name: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** @description True when the locality is unknown and this is its city. */
            is_city_fallback: boolean;
        };
        PlaceList: {
            items: components["schemas"]["Place"][];
            next_cursor: components["schemas"]["NextCursor"];
        };
        /** @description A one-way estimate. The mode is `walk` when walking is quicker than the chosen mode. */
        Commute: {
            minutes: number;
            travel_mode: components["schemas"]["TravelMode"];
        };
        CompanySummary: {
            /** Format: uuid */
            id: string;
            name: string;
            logo_url?: string;
            is_verified: boolean;
            /**
             * Format: double
             * @description Mean rating of the last 180 days. Absent below 5 records.
             */
            feedback_score?: number;
            feedback_count: number;
        };
        /** @description A job as one seeker sees it. A job of a company that is not verified has status `closed`. */
        JobCard: {
            /** Format: uuid */
            id: string;
            title: string;
            company: components["schemas"]["CompanySummary"];
            status: components["schemas"]["JobStatus"];
            job_type: components["schemas"]["JobType"];
            salary_min: number;
            salary_max: number;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            location_label: string;
            /**
             * Format: double
             * @description Absent when the seeker has no home.
             */
            distance_km?: number;
            commute?: components["schemas"]["Commute"];
            match_pct: number;
            perks: string[];
            /** Format: date-time */
            published_at: string;
            is_saved: boolean;
            has_applied: boolean;
        };
        JobSearchPage: {
            items: components["schemas"]["JobCard"][];
            next_cursor: components["schemas"]["NextCursor"];
            total_count: number;
        };
        JobCardPage: {
            items: components["schemas"]["JobCard"][];
            next_cursor: components["schemas"]["NextCursor"];
            total_count: number;
        };
        MatchBreakdown: {
            matched_skills: string[];
            missing_skills: string[];
            experience_years: number;
            min_experience: number;
            meets_experience: boolean;
            expected_salary: number;
            meets_salary: boolean;
        };
        RankBreakdown: {
            /**
             * Format: double
             * @description Of 50.
             */
            match_points: number;
            /**
             * Format: double
             * @description Of 30.
             */
            feedback_points: number;
            /**
             * Format: double
             * @description Of 20.
             */
            distance_points: number;
            radius_km: number;
        };
        MonthlyCommute: {
            /** Format: double */
            travel_hours: number;
            cost_inr: number;
            current_commute_minutes?: number;
            /**
             * Format: double
             * @description Present only when positive.
             */
            hours_saved?: number;
        };
        JobDetail: {
            card: components["schemas"]["JobCard"];
            description: string;
            openings: number;
            match: components["schemas"]["MatchBreakdown"];
            rank?: components["schemas"]["RankBreakdown"];
            monthly_commute?: components["schemas"]["MonthlyCommute"];
            /** Format: uuid */
            application_id?: string;
            /** @description The public page, with the referral code of the seeker. */
            share_url: string;
        };
        JobDetailList: {
            items: components["schemas"]["JobDetail"][];
            next_cursor: components["schemas"]["NextCursor"];
        };
        RadiusStep: {
            radius_km: number;
            /** @description Jobs within radius_km, so the counts accumulate. */
            total_count: number;
        };
        CommuteTable: {
            travel_mode: components["schemas"]["TravelMode"];
            /** @description One for each radius from 1 to 50 km. */
            estimates: components["schemas"]["Commute"][];
        };
        JobHistogram: {
            /** @description One for each radius from 1 to 50 km. */
            steps: components["schemas"]["RadiusStep"][];
            /**
             * Format: double
             * @description Absent with no job within 50 km.
             */
            nearest_km?: number;
            commute_tables: components["schemas"]["CommuteTable"][];
        };
        Bounds: {
            /** Format: double */
            south: number;
            /** Format: double */
            west: number;
            /** Format: double */
            north: number;
            /** Format: double */
            east: number;
        };
        JobCluster: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            job_count: number;
            bounds: components["schemas"]["Bounds"];
            /** @description True when zooming cannot separate its jobs. */
            is_single_spot: boolean;
            /**
             * Format: uuid
             * @description Present when job_count is 1.
             */
            job_id?: string;
            /** @description The highest in the cluster. */
            salary_max: number;
        };
        JobClusterList: {
            items: components["schemas"]["JobCluster"][];
            next_cursor: components["schemas"]["NextCursor"];
            total_count: number;
        };
        /** @description An absent or empty office_label becomes the name of the nearest locality. */
        CompanyInput: {
            name: components["schemas"]["Name"];
            gstin?: components["schemas"]["ShortInput"];
            office_lat: components["schemas"]["Latitude"];
            office_lng: components["schemas"]["Longitude"];
            office_label?: components["schemas"]["PlaceLabel"];
            recruiter_name: components["schemas"]["Name"];
        };
        Company: {
            /** Format: uuid */
            id: string;
            name: string;
            gstin?: string;
            logo_url?: string;
            /** Format: double */
            office_lat: number;
            /** Format: double */
            office_lng: number;
            office_label: string;
            recruiter_name: string;
            status: components["schemas"]["CompanyStatus"];
            return_reason?: string;
            /** Format: double */
            feedback_score?: number;
            feedback_count: number;
            open_job_count: number;
            unreviewed_applicant_count: number;
        };
        JobSkills: components["schemas"]["SkillName"][];
        /** @description A draft needs only a title; publishing also needs a description, a skill and a salary. Defaults: draft, full_time, one opening, the office location. */
        JobInput: {
            title: components["schemas"]["JobTitle"];
            description?: components["schemas"]["JobDescription"];
            skills?: components["schemas"]["JobSkills"];
            min_experience?: components["schemas"]["ExperienceYears"];
            salary_min?: components["schemas"]["SalaryInr"];
            salary_max?: components["schemas"]["SalaryInr"];
            job_type?: components["schemas"]["JobType"];
            openings?: components["schemas"]["Openings"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
            location_label?: components["schemas"]["PlaceLabel"];
            perks?: components["schemas"]["Perks"];
            status?: components["schemas"]["JobStatus"];
        };
        /** @description An absent field keeps its value. Status moves from draft to open to closed. */
        JobPatch: {
            title?: components["schemas"]["JobTitle"];
            description?: components["schemas"]["JobDescription"];
            skills?: components["schemas"]["JobSkills"];
            min_experience?: components["schemas"]["ExperienceYears"];
            salary_min?: components["schemas"]["SalaryInr"];
            salary_max?: components["schemas"]["SalaryInr"];
            job_type?: components["schemas"]["JobType"];
            openings?: components["schemas"]["Openings"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
            location_label?: components["schemas"]["PlaceLabel"];
            perks?: components["schemas"]["Perks"];
            status?: components["schemas"]["JobStatus"];
        };
        StageCounts: {
            applied: number;
            shortlisted: number;
            interview_scheduled: number;
            interviewed: number;
            offered: number;
            hired: number;
            rejected: number;
            withdrawn: number;
        };
        /** @description A job as its recruiter sees it. */
        Job: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            company_id: string;
            title: string;
            description: string;
            skills: string[];
            min_experience: number;
            salary_min: number;
            salary_max: number;
            job_type: components["schemas"]["JobType"];
            openings: number;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            location_label: string;
            perks: string[];
            status: components["schemas"]["JobStatus"];
            /** Format: date-time */
            published_at?: string;
            /** Format: date-time */
            updated_at: string;
            stage_counts: components["schemas"]["StageCounts"];
        };
        JobPage: {
            items: components["schemas"]["Job"][];
            next_cursor: components["schemas"]["NextCursor"];
        };
        ApplicationInput: {
            /** Format: uuid */
            job_id: string;
        };
        /** @description `interview_scheduled` takes the time and the note. Sending that stage again reschedules. */
        StageChange: {
            stage: components["schemas"]["Stage"];
            /** Format: date-time */
            interview_at?: string;
            interview_note?: components["schemas"]["Note"];
        };
        StageEvent: {
            stage: components["schemas"]["Stage"];
            /** Format: date-time */
            created_at: string;
        };
        Feedback: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            application_id: string;
            attended: boolean;
            rating: number;
            note?: string;
            /** Format: date-time */
            created_at: string;
        };
        FeedbackInput: {
            /** Format: uuid */
            application_id: string;
            attended: boolean;
            rating: components["schemas"]["Rating"];
            note?: components["schemas"]["Note"];
        };
        ApplicationJob: {
            title: string;
            status: components["schemas"]["JobStatus"];
            company_name: string;
            company_logo_url?: string;
            location_label: string;
        };
        Applicant: {
            /** @description Empty once the account is deleted. */
            name: string;
            is_deleted: boolean;
            phone?: string;
            photo_url?: string;
            skills: string[];
            matched_skills: string[];
            experience_years: number;
            expected_salary: number;
            job_types: components["schemas"]["JobType"][];
        };
        RecruiterContact: {
            name: string;
            phone: string;
        };
        /** @description `recruiter` goes to the seeker once shortlisted. `applicant` and `feedback` go to the recruiter only. */
        Application: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            job_id: string;
            /** Format: uuid */
            seeker_id?: string;
            stage: components["schemas"]["Stage"];
            /** @description The stages that the caller may set next. */
            allowed_stages: components["schemas"]["Stage"][];
            match_pct: number;
            /**
             * Format: double
             * @description For a recruiter, measured from the centre of the privacy cell.
             */
            distance_km: number;
            /** Format: date-time */
            interview_at?: string;
            interview_note?: string;
            /** Format: date-time */
            created_at: string;
            /** Format: date-time */
            updated_at: string;
            events: components["schemas"]["StageEvent"][];
            job: components["schemas"]["ApplicationJob"];
            recruiter?: components["schemas"]["RecruiterContact"];
            applicant?: components["schemas"]["Applicant"];
            feedback?: components["schemas"]["Feedback"];
            can_record_feedback: boolean;
        };
        ApplicationPage: {
            items: components["schemas"]["Application"][];
            next_cursor: components["schemas"]["NextCursor"];
            total_count: number;
        };
        Talent: {
            /** Format: uuid */
            user_id: string;
            name: string;
            photo_url?: string;
            skills: string[];
            matched_skills: string[];
            experience_years: number;
            expected_salary: number;
            job_types: components["schemas"]["JobType"][];
            /** Format: double */
            distance_km: number;
            match_pct: number;
            /** @description For job_id. */
            is_invited: boolean;
            /** @description For job_id. */
            has_applied: boolean;
        };
        TalentPage: {
            items: components["schemas"]["Talent"][];
            next_cursor: components["schemas"]["NextCursor"];
            total_count: number;
        };
        TalentCounts: {
            within_5_km: number;
            within_10_km: number;
        };
        /** @enum {string} */
        InviteStatus: "sent" | "applied" | "ignored";
        InviteInput: {
            /** Format: uuid */
            job_id: string;
            /** Format: uuid */
            seeker_id: string;
        };
        Invite: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            job_id: string;
            /** Format: uuid */
            seeker_id: string;
            status: components["schemas"]["InviteStatus"];
            /** Format: date-time */
            created_at: string;
            job?: components["schemas"]["JobCard"];
        };
        InvitePage: {
            items: components["schemas"]["Invite"][];
            next_cursor: components["schemas"]["NextCursor"];
            total_count: number;
        };
        /** @enum {string} */
        ReferralStatus: "joined" | "qualified" | "rewarded" | "void";
        Referral: {
            /** Format: uuid */
            id: string;
            /** @description First name. Empty once the account is deleted. */
            referee_name: string;
            status: components["schemas"]["ReferralStatus"];
            reward_inr: number;
            /**
             * Format: date-time
             * @description When the reward is due or was credited.
             */
            reward_at?: string;
            /** Format: date-time */
            created_at: string;
        };
        ReferralPage: {
            items: components["schemas"]["Referral"][];
            next_cursor: components["schemas"]["NextCursor"];
        };
        Wallet: {
            balance_inr: number;
            pending_inr: number;
            withdrawable_inr: number;
            min_payout_inr: number;
            daily_remaining_inr: number;
            reward_inr: number;
            reward_delay_days: number;
            /** @description Further rewards needed to reach min_payout_inr. */
            referrals_until_payout: number;
            referral_code: string;
            share_url: string;
        };
        /** @enum {string} */
        WalletEntryKind: "referral" | "payout" | "reversal";
        WalletEntry: {
            /** Format: uuid */
            id: string;
            amount_inr: number;
            kind: components["schemas"]["WalletEntryKind"];
            /** Format: uuid */
            ref_id: string;
            /** Format: date-time */
            created_at: string;
        };
        WalletEntryPage: {
            items: components["schemas"]["WalletEntry"][];
            next_cursor: components["schemas"]["NextCursor"];
        };
        /** @enum {string} */
        PayoutMethod: "upi" | "bank";
        /** @enum {string} */
        PayoutStatus: "requested" | "processing" | "paid" | "failed";
        UpiId: string;
        PayoutAmountInr: number;
        PayoutInput: {
            amount_inr: components["schemas"]["PayoutAmountInr"];
            method: components["schemas"]["PayoutMethod"];
            upi_id?: components["schemas"]["UpiId"];
            account_holder?: components["schemas"]["Name"];
            account_number?: components["schemas"]["ShortInput"];
            ifsc?: components["schemas"]["ShortInput"];
        };
        PayoutPreview: {
            amount_inr: number;
            method: components["schemas"]["PayoutMethod"];
            destination_masked: string;
        };
        Payout: {
            /** Format: uuid */
            id: string;
            amount_inr: number;
            method: components["schemas"]["PayoutMethod"];
            destination_masked: string;
            status: components["schemas"]["PayoutStatus"];
            provider_ref?: string;
            failure_reason?: string;
            /** Format: date-time */
            created_at: string;
            /** Format: date-time */
            approved_at?: string;
            /** Format: date-time */
            settled_at?: string;
        };
        PayoutPage: {
            items: components["schemas"]["Payout"][];
            next_cursor: components["schemas"]["NextCursor"];
        };
        /** @enum {string} */
        NotificationType: "new_job" | "status_change" | "interview_reminder" | "invite" | "referral_reward" | "payout_result" | "new_applicant" | "application_withdrawn" | "company_status" | "dispute_result";
        /** @description The records that a tap opens. */
        NotificationPayload: {
            /** Format: uuid */
            job_id?: string;
            /** Format: uuid */
            application_id?: string;
            /** Format: uuid */
            invite_id?: string;
            /** Format: uuid */
            referral_id?: string;
            /** Format: uuid */
            payout_id?: string;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["NotificationType"];
            title: string;
            body: string;
            payload: components["schemas"]["NotificationPayload"];
            read: boolean;
            /** Format: date-time */
            created_at: string;
        };
        NotificationPage: {
            items: components["schemas"]["Notification"][];
            next_cursor: components["schemas"]["NextCursor"];
            unread_count: number;
        };
        /** @description One WebSocket text message. */
        LiveEvent: {
            notification: components["schemas"]["Notification"];
            /** @description True when a notification switch is off: refresh data and show nothing. */
            is_muted: boolean;
        };
        /** @enum {string} */
        DisputeSubject: "job" | "referral" | "payout";
        /** @enum {string} */
        DisputeReason: "asks_for_money" | "fake" | "filled" | "abusive" | "interview_did_not_happen" | "reward_missing" | "payout_missing" | "other";
        DisputeInput: {
            subject_type: components["schemas"]["DisputeSubject"];
            /** Format: uuid */
            subject_id: string;
            reason: components["schemas"]["DisputeReason"];
            note?: components["schemas"]["Note"];
        };
        Dispute: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
        };
        /** @enum {string} */
        Platform: "android" | "ios";
        ErrorMessage: string;
        ErrorStack: string;
        ErrorReport: {
            platform: components["schemas"]["Platform"];
            app_version: components["schemas"]["ShortInput"];
            message: components["schemas"]["ErrorMessage"];
            stack?: components["schemas"]["ErrorStack"];
        };
        /** @enum {string} */
        TileTheme: "light" | "dark";
        /** @enum {string} */
        ApplicantSort: "match" | "distance";
    };
    responses: {
        /** @description A refusal or failure */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: {
        IDParam: string;
        CursorParam: string;
        /** @description Page size. The default is 20. */
        LimitParam: number;
        /** @description With `lng`. A job route defaults to the home of the seeker. */
        LatParam: components["schemas"]["Latitude"];
        LngParam: components["schemas"]["Longitude"];
        /** @description Defaults to the radius of the seeker, or 10. */
        RadiusKmParam: components["schemas"]["RadiusKm"];
        TypeParam: components["schemas"]["JobTypes"];
        /** @description Keeps jobs whose `salary_max` is at or above it. */
        MinSalaryParam: components["schemas"]["SalaryInr"];
        QueryParam: components["schemas"]["SearchText"];
        /** @description south,west,north,east */
        BoundsParam: number[];
        JobIDsParam: string[];
        SkillsParam: components["schemas"]["JobSkills"];
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Error = components['schemas']['Error'];
export type NextCursor = components['schemas']['NextCursor'];
export type Language = components['schemas']['Language'];
export type Role = components['schemas']['Role'];
export type JobType = components['schemas']['JobType'];
export type JobStatus = components['schemas']['JobStatus'];
export type JobSort = components['schemas']['JobSort'];
export type CompanyStatus = components['schemas']['CompanyStatus'];
export type TravelMode = components['schemas']['TravelMode'];
export type Stage = components['schemas']['Stage'];
export type FixedPerk = components['schemas']['FixedPerk'];
export type Latitude = components['schemas']['Latitude'];
export type Longitude = components['schemas']['Longitude'];
export type RadiusKm = components['schemas']['RadiusKm'];
export type ExperienceYears = components['schemas']['ExperienceYears'];
export type SalaryInr = components['schemas']['SalaryInr'];
export type Openings = components['schemas']['Openings'];
export type Rating = components['schemas']['Rating'];
export type CommuteMinutes = components['schemas']['CommuteMinutes'];
export type Name = components['schemas']['Name'];
export type Email = components['schemas']['Email'];
export type PlaceLabel = components['schemas']['PlaceLabel'];
export type JobTitle = components['schemas']['JobTitle'];
export type JobDescription = components['schemas']['JobDescription'];
export type Note = components['schemas']['Note'];
export type ShortInput = components['schemas']['ShortInput'];
export type SearchText = components['schemas']['SearchText'];
export type SkillName = components['schemas']['SkillName'];
export type Skills = components['schemas']['Skills'];
export type PerkName = components['schemas']['PerkName'];
export type Perks = components['schemas']['Perks'];
export type JobTypes = components['schemas']['JobTypes'];
export type ImageUpload = components['schemas']['ImageUpload'];
export type OtpRequest = components['schemas']['OtpRequest'];
export type OtpChallenge = components['schemas']['OtpChallenge'];
export type OtpVerification = components['schemas']['OtpVerification'];
export type Session = components['schemas']['Session'];
export type User = components['schemas']['User'];
export type RoleChoice = components['schemas']['RoleChoice'];
export type AccountSettings = components['schemas']['AccountSettings'];
export type AccountSettingsPatch = components['schemas']['AccountSettingsPatch'];
export type DeletionPreview = components['schemas']['DeletionPreview'];
export type ProfileInput = components['schemas']['ProfileInput'];
export type ProfilePatch = components['schemas']['ProfilePatch'];
export type Profile = components['schemas']['Profile'];
export type ReferralCodeCheck = components['schemas']['ReferralCodeCheck'];
export type Skill = components['schemas']['Skill'];
export type SkillList = components['schemas']['SkillList'];
export type Place = components['schemas']['Place'];
export type PlaceList = components['schemas']['PlaceList'];
export type Commute = components['schemas']['Commute'];
export type CompanySummary = components['schemas']['CompanySummary'];
export type JobCard = components['schemas']['JobCard'];
export type JobSearchPage = components['schemas']['JobSearchPage'];
export type JobCardPage = components['schemas']['JobCardPage'];
export type MatchBreakdown = components['schemas']['MatchBreakdown'];
export type RankBreakdown = components['schemas']['RankBreakdown'];
export type MonthlyCommute = components['schemas']['MonthlyCommute'];
export type JobDetail = components['schemas']['JobDetail'];
export type JobDetailList = components['schemas']['JobDetailList'];
export type RadiusStep = components['schemas']['RadiusStep'];
export type CommuteTable = components['schemas']['CommuteTable'];
export type JobHistogram = components['schemas']['JobHistogram'];
export type Bounds = components['schemas']['Bounds'];
export type JobCluster = components['schemas']['JobCluster'];
export type JobClusterList = components['schemas']['JobClusterList'];
export type CompanyInput = components['schemas']['CompanyInput'];
export type Company = components['schemas']['Company'];
export type JobSkills = components['schemas']['JobSkills'];
export type JobInput = components['schemas']['JobInput'];
export type JobPatch = components['schemas']['JobPatch'];
export type StageCounts = components['schemas']['StageCounts'];
export type Job = components['schemas']['Job'];
export type JobPage = components['schemas']['JobPage'];
export type ApplicationInput = components['schemas']['ApplicationInput'];
export type StageChange = components['schemas']['StageChange'];
export type StageEvent = components['schemas']['StageEvent'];
export type Feedback = components['schemas']['Feedback'];
export type FeedbackInput = components['schemas']['FeedbackInput'];
export type ApplicationJob = components['schemas']['ApplicationJob'];
export type Applicant = components['schemas']['Applicant'];
export type RecruiterContact = components['schemas']['RecruiterContact'];
export type Application = components['schemas']['Application'];
export type ApplicationPage = components['schemas']['ApplicationPage'];
export type Talent = components['schemas']['Talent'];
export type TalentPage = components['schemas']['TalentPage'];
export type TalentCounts = components['schemas']['TalentCounts'];
export type InviteStatus = components['schemas']['InviteStatus'];
export type InviteInput = components['schemas']['InviteInput'];
export type Invite = components['schemas']['Invite'];
export type InvitePage = components['schemas']['InvitePage'];
export type ReferralStatus = components['schemas']['ReferralStatus'];
export type Referral = components['schemas']['Referral'];
export type ReferralPage = components['schemas']['ReferralPage'];
export type Wallet = components['schemas']['Wallet'];
export type WalletEntryKind = components['schemas']['WalletEntryKind'];
export type WalletEntry = components['schemas']['WalletEntry'];
export type WalletEntryPage = components['schemas']['WalletEntryPage'];
export type PayoutMethod = components['schemas']['PayoutMethod'];
export type PayoutStatus = components['schemas']['PayoutStatus'];
export type UpiId = components['schemas']['UpiId'];
export type PayoutAmountInr = components['schemas']['PayoutAmountInr'];
export type PayoutInput = components['schemas']['PayoutInput'];
export type PayoutPreview = components['schemas']['PayoutPreview'];
export type Payout = components['schemas']['Payout'];
export type PayoutPage = components['schemas']['PayoutPage'];
export type NotificationType = components['schemas']['NotificationType'];
export type NotificationPayload = components['schemas']['NotificationPayload'];
export type Notification = components['schemas']['Notification'];
export type NotificationPage = components['schemas']['NotificationPage'];
export type LiveEvent = components['schemas']['LiveEvent'];
export type DisputeSubject = components['schemas']['DisputeSubject'];
export type DisputeReason = components['schemas']['DisputeReason'];
export type DisputeInput = components['schemas']['DisputeInput'];
export type Dispute = components['schemas']['Dispute'];
export type Platform = components['schemas']['Platform'];
export type ErrorMessage = components['schemas']['ErrorMessage'];
export type ErrorStack = components['schemas']['ErrorStack'];
export type ErrorReport = components['schemas']['ErrorReport'];
export type TileTheme = components['schemas']['TileTheme'];
export type ApplicantSort = components['schemas']['ApplicantSort'];
export type ResponseError = components['responses']['Error'];
export type ParameterIdParam = components['parameters']['IDParam'];
export type ParameterCursorParam = components['parameters']['CursorParam'];
export type ParameterLimitParam = components['parameters']['LimitParam'];
export type ParameterLatParam = components['parameters']['LatParam'];
export type ParameterLngParam = components['parameters']['LngParam'];
export type ParameterRadiusKmParam = components['parameters']['RadiusKmParam'];
export type ParameterTypeParam = components['parameters']['TypeParam'];
export type ParameterMinSalaryParam = components['parameters']['MinSalaryParam'];
export type ParameterQueryParam = components['parameters']['QueryParam'];
export type ParameterBoundsParam = components['parameters']['BoundsParam'];
export type ParameterJobIDsParam = components['parameters']['JobIDsParam'];
export type ParameterSkillsParam = components['parameters']['SkillsParam'];
export type $defs = Record<string, never>;
export interface operations {
    requestOtp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OtpRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OtpChallenge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    verifyOtp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OtpVerification"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    setRole: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleChoice"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDeletionPreview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getAccountSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateAccountSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountSettingsPatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    resendEmailConfirmation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    saveProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfilePatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setProfilePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImageUpload"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteProfilePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getUpload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    "Cache-Control": string;
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    suggestSkills: {
        parameters: {
            query?: {
                q?: components["parameters"]["QueryParam"];
                /** @description Left out of the result. Without `q`, related skills come first. */
                selected?: components["schemas"]["JobSkills"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SkillList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchPlaces: {
        parameters: {
            query: {
                q: components["schemas"]["SearchText"];
                /** @description With `lng`. A job route defaults to the home of the seeker. */
                lat?: components["parameters"]["LatParam"];
                lng?: components["parameters"]["LngParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reversePlace: {
        parameters: {
            query: {
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Place"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                theme: components["schemas"]["TileTheme"];
                z: number;
                x: number;
                y: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    "Cache-Control": string;
                    [name: string]: unknown;
                };
                content: {
                    "image/png": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchJobs: {
        parameters: {
            query?: {
                /** @description With `lng`. A job route defaults to the home of the seeker. */
                lat?: components["parameters"]["LatParam"];
                lng?: components["parameters"]["LngParam"];
                /** @description Defaults to the radius of the seeker, or 10. */
                radius_km?: components["parameters"]["RadiusKmParam"];
                sort?: components["schemas"]["JobSort"];
                type?: components["parameters"]["TypeParam"];
                /** @description Keeps jobs whose `salary_max` is at or above it. */
                min_salary?: components["parameters"]["MinSalaryParam"];
                q?: components["parameters"]["QueryParam"];
                /** @description south,west,north,east */
                bounds?: components["parameters"]["BoundsParam"];
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobSearchPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createJob: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JobInput"];
            };
        };
        responses: {
            /** @description The job that an earlier request with this key created. The body was ignored. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getJobHistogram: {
        parameters: {
            query?: {
                /** @description With `lng`. A job route defaults to the home of the seeker. */
                lat?: components["parameters"]["LatParam"];
                lng?: components["parameters"]["LngParam"];
                type?: components["parameters"]["TypeParam"];
                /** @description Keeps jobs whose `salary_max` is at or above it. */
                min_salary?: components["parameters"]["MinSalaryParam"];
                q?: components["parameters"]["QueryParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobHistogram"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getJobClusters: {
        parameters: {
            query: {
                /** @description With `lng`. A job route defaults to the home of the seeker. */
                lat?: components["parameters"]["LatParam"];
                lng?: components["parameters"]["LngParam"];
                /** @description Defaults to the radius of the seeker, or 10. */
                radius_km?: components["parameters"]["RadiusKmParam"];
                type?: components["parameters"]["TypeParam"];
                /** @description Keeps jobs whose `salary_max` is at or above it. */
                min_salary?: components["parameters"]["MinSalaryParam"];
                q?: components["parameters"]["QueryParam"];
                zoom: number;
                /** @description south,west,north,east */
                bounds?: components["parameters"]["BoundsParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobClusterList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getJobCards: {
        parameters: {
            query: {
                id: components["parameters"]["JobIDsParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobCardPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getJobDetails: {
        parameters: {
            query: {
                id: components["parameters"]["JobIDsParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobDetailList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getJobDetail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteDraftJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JobPatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSavedJobs: {
        parameters: {
            query?: {
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobCardPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    saveJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    unsaveJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    searchTalent: {
        parameters: {
            query?: {
                /** @description With `lng`. A job route defaults to the home of the seeker. */
                lat?: components["parameters"]["LatParam"];
                lng?: components["parameters"]["LngParam"];
                /** @description Defaults to the radius of the seeker, or 10. */
                radius_km?: components["parameters"]["RadiusKmParam"];
                skills?: components["parameters"]["SkillsParam"];
                job_id?: string;
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TalentPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTalentCounts: {
        parameters: {
            query: {
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
                skills: components["schemas"]["Skills"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TalentCounts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setCompanyLogo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImageUpload"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCompanyJobs: {
        parameters: {
            query?: {
                status?: components["schemas"]["JobStatus"];
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCompanyJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listJobApplications: {
        parameters: {
            query?: {
                stage?: components["schemas"]["Stage"];
                sort?: components["schemas"]["ApplicantSort"];
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApplicationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listApplications: {
        parameters: {
            query?: {
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApplicationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createApplication: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApplicationInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    changeApplicationStage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StageChange"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedbackInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Feedback"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listInvites: {
        parameters: {
            query?: {
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    declineInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    checkReferralCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReferralCodeCheck"];
            };
        };
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listReferrals: {
        parameters: {
            query?: {
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReferralPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getWallet: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Wallet"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listWalletEntries: {
        parameters: {
            query?: {
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WalletEntryPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewPayout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayoutInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayoutPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPayouts: {
        parameters: {
            query?: {
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayoutPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createPayout: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayoutInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payout"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPayout: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: components["parameters"]["CursorParam"];
                /** @description Page size. The default is 20. */
                limit?: components["parameters"]["LimitParam"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    markAllNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["IDParam"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    streamEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A WebSocket of LiveEvent messages */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createDispute: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DisputeInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dispute"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createErrorReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ErrorReport"];
            };
        };
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
}
