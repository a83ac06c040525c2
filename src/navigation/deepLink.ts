export interface DeepLink {
  jobId?: string;
  referralCode?: string;
}

// The phone's URL class misparses custom schemes, so links are matched as text.
const ORIGIN = String.raw`^(?:aaspaas://|https?://[^/?#]+/)`;
const END = String.raw`/?(?:[?#]|$)`;
const CODE = '([a-z0-9]{8})';

const JOB_PATTERN = new RegExp(
  `${ORIGIN}(?:j|jobs)/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})${END}`,
  'i',
);
const REFERRAL_PATTERN = new RegExp(`${ORIGIN}r/${CODE}${END}`, 'i');
const REFERRAL_PARAMETER_PATTERN = new RegExp(`[?&]ref=${CODE}(?:[&#]|$)`, 'i');

/** Reads a job link with an optional `ref`, or a referral link. Returns null for any other URL. */
export function parseDeepLink(url: string): DeepLink | null {
  const jobId = JOB_PATTERN.exec(url)?.[1];
  if (jobId) {
    return {
      jobId: jobId.toLowerCase(),
      referralCode: REFERRAL_PARAMETER_PATTERN.exec(url)?.[1].toUpperCase(),
    };
  }
  const referralCode = REFERRAL_PATTERN.exec(url)?.[1];
  return referralCode ? { referralCode: referralCode.toUpperCase() } : null;
}
