import * as z from 'zod/mini';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
/** Zero-width and direction marks, which contacts apps and mail clients add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Parsing normalizes: case and surrounding spaces are ignored. */
export const emailSchema = z.string().check(
  // iOS smart punctuation types the apostrophe of o'brien as U+2019.
  z.overwrite((email) =>
    normalizePastedText(email)
      .replace(/\u2019/g, "'")
      .toLowerCase(),
  ),
  z.maxLength(MAX_EMAIL_LENGTH, { error: `must be at most ${MAX_EMAIL_LENGTH} characters`, abort: true }),
  z.refine((email) => z.regexes.html5Email.test(email) && /@.+\./.test(email), 'must be an email address'),
);

/** Parsing normalizes: "123 456" and "123-456" become "123456". */
export const signInCodeSchema = z.string().check(
  z.overwrite((code) => normalizePastedText(code).replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`),
);

export const emailRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const verifyReplySchema = z.object({
  token: z.string(),
  userId: z.string(),
  displayLabel: z.string(),
});
export type VerifyReply = z.infer<typeof verifyReplySchema>;
