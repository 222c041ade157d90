const ALLOWED_URL_PATTERN = /^(https:\/\/|tel:|mailto:)\S/i;

export function isAllowedUrl(url: string): boolean {
  return ALLOWED_URL_PATTERN.test(url);
}
