/** The header is a count of seconds or an HTTP date. */
export function getRetryAfterMs({ headers }: Response): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}
