/** Validates the `API_BASE_URL` setting and removes any trailing slash. */
export function parseApiBaseUrl(
  value: string | undefined,
  isRelease: boolean,
): string {
  const url = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/.test(url)) {
    throw new Error(
      `API_BASE_URL must be an HTTP or HTTPS URL, but is "${url}". Set it in .env and rebuild.`,
    );
  }
  if (isRelease && !url.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must use HTTPS in a release build, but is "${url}".`,
    );
  }
  return url;
}
