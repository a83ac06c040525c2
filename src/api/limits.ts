// Code generated from server/openapi.yaml by `npm run generate`. DO NOT EDIT.

export const limits = {
  "Language": {
    "enum": [
      "en",
      "hi",
      "mr",
      "kn"
    ]
  },
  "Role": {
    "enum": [
      "seeker",
      "employer"
    ]
  },
  "JobType": {
    "enum": [
      "full_time",
      "part_time",
      "internship",
      "contract"
    ]
  },
  "JobStatus": {
    "enum": [
      "draft",
      "open",
      "closed"
    ]
  },
  "JobSort": {
    "enum": [
      "best",
      "nearest",
      "newest"
    ]
  },
  "CompanyStatus": {
    "enum": [
      "pending",
      "verified",
      "suspended"
    ]
  },
  "TravelMode": {
    "enum": [
      "walk",
      "cycle",
      "two_wheeler",
      "auto",
      "bus"
    ]
  },
  "Stage": {
    "enum": [
      "applied",
      "shortlisted",
      "interview_scheduled",
      "interviewed",
      "offered",
      "hired",
      "rejected",
      "withdrawn"
    ]
  },
  "FixedPerk": {
    "enum": [
      "provident_fund",
      "health_cover",
      "esi",
      "meals",
      "transport",
      "accommodation",
      "fuel_allowance",
      "incentives",
      "annual_bonus",
      "overtime_pay",
      "paid_leave",
      "weekly_off",
      "day_shift",
      "flexible_hours",
      "training",
      "uniform",
      "mobile_allowance",
      "childcare"
    ]
  },
  "Latitude": {
    "minimum": -90,
    "maximum": 90
  },
  "Longitude": {
    "minimum": -180,
    "maximum": 180
  },
  "RadiusKm": {
    "minimum": 1,
    "maximum": 50
  },
  "ExperienceYears": {
    "minimum": 0,
    "maximum": 50
  },
  "SalaryInr": {
    "minimum": 0,
    "maximum": 10000000
  },
  "Openings": {
    "minimum": 1,
    "maximum": 500
  },
  "Rating": {
    "minimum": 1,
    "maximum": 5
  },
  "CommuteMinutes": {
    "minimum": 0,
    "maximum": 300
  },
  "Name": {
    "maxLength": 100
  },
  "Email": {
    "maxLength": 254
  },
  "PlaceLabel": {
    "maxLength": 200
  },
  "JobTitle": {
    "maxLength": 100
  },
  "JobDescription": {
    "maxLength": 5000
  },
  "Note": {
    "maxLength": 1000
  },
  "ShortInput": {
    "maxLength": 40
  },
  "SearchText": {
    "maxLength": 100
  },
  "SkillName": {
    "maxLength": 60
  },
  "Skills": {
    "minItems": 1,
    "maxItems": 20
  },
  "PerkName": {
    "maxLength": 40
  },
  "Perks": {
    "maxItems": 10
  },
  "JobTypes": {
    "maxItems": 4
  },
  "JobSkills": {
    "maxItems": 20
  },
  "InviteStatus": {
    "enum": [
      "sent",
      "applied",
      "ignored"
    ]
  },
  "ReferralStatus": {
    "enum": [
      "joined",
      "qualified",
      "rewarded",
      "void"
    ]
  },
  "WalletEntryKind": {
    "enum": [
      "referral",
      "payout",
      "reversal"
    ]
  },
  "PayoutMethod": {
    "enum": [
      "upi",
      "bank"
    ]
  },
  "PayoutStatus": {
    "enum": [
      "requested",
      "processing",
      "paid",
      "failed"
    ]
  },
  "UpiId": {
    "maxLength": 100
  },
  "PayoutAmountInr": {
    "minimum": 0,
    "maximum": 10000000
  },
  "NotificationType": {
    "enum": [
      "new_job",
      "status_change",
      "interview_reminder",
      "invite",
      "referral_reward",
      "payout_result",
      "new_applicant",
      "application_withdrawn",
      "company_status",
      "dispute_result"
    ]
  },
  "DisputeSubject": {
    "enum": [
      "job",
      "referral",
      "payout"
    ]
  },
  "DisputeReason": {
    "enum": [
      "asks_for_money",
      "fake",
      "filled",
      "abusive",
      "interview_did_not_happen",
      "reward_missing",
      "payout_missing",
      "other"
    ]
  },
  "Platform": {
    "enum": [
      "android",
      "ios"
    ]
  },
  "ErrorMessage": {
    "maxLength": 500
  },
  "ErrorStack": {
    "maxLength": 8000
  },
  "TileTheme": {
    "enum": [
      "light",
      "dark"
    ]
  },
  "ApplicantSort": {
    "enum": [
      "match",
      "distance"
    ]
  }
} as const;
