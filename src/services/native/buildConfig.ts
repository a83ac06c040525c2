/** The settings that Gradle and Xcode compile into the app. */
export interface BuildConfig {
  apiUrl: string;
  appVersion: string;
  /** Android only. */
  hasGoogleMapsKey?: boolean;
}

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** Returns apiUrl without a trailing slash. Throws unless it is an HTTPS address. */
export function parseReleaseApiUrl(apiUrl: string): string {
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `AASPAAS_API_URL must be an https:// address in a release build, but is "${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
