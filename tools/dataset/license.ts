const RESTRICTION_PATTERN = /\b(nc|nd|sa)\b|non ?commercial|no ?deriv|share ?alike/;
const CC0_PATTERN = /\bcc ?0\b|creativecommons\.org publicdomain zero\b/;
const CC_BY_PATTERN =
  /(?:\bcc by|creativecommons\.org licenses by|creative commons attribution)\b(?: (\d)[. ](\d))?/;

/** The short name of a CC0 or CC BY licence given as a URL, code or title; undefined for any other. */
export function parseOpenLicense(text = ''): string | undefined {
  const words = text.toLowerCase().replaceAll(/[\s/_-]+/g, ' ');
  if (RESTRICTION_PATTERN.test(words)) return undefined;
  if (CC0_PATTERN.test(words)) return 'CC0 1.0';
  const [match, major, minor] = CC_BY_PATTERN.exec(words) ?? [];
  return match && (major ? `CC BY ${major}.${minor}` : 'CC BY');
}
