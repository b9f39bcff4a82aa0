import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@leafmark/domain/api';

const INSTRUCTION = 'Enter this code in Leafmark to sign in:';
const VALIDITY = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you asked for more than one code, use the newest.`;
const UNREQUESTED_NOTICE =
  "Didn't ask for a code? You can ignore this email. Nobody can sign in without the code, so please don't pass it on.";

/** `code` must be digits only: it is not escaped. */
export function composeSignInMessage(code: string) {
  return {
    subject: `${code} is your Leafmark sign-in code`,
    text: [INSTRUCTION, code, VALIDITY, UNREQUESTED_NOTICE].join('\n\n'),
    html: `<!doctype html>
<html lang="en-GB">
<body style="margin:0;padding:24px;background:#F1F6F1;color:#1B2A1C;font:16px/1.5 Helvetica,Arial,sans-serif">
<div style="max-width:440px;margin:0 auto;padding:28px;background:#FFFFFF;border-radius:16px">
<h1 style="margin:0 0 16px;font-size:22px;color:#2E7D32">Leafmark</h1>
<p>${INSTRUCTION}</p>
<p style="padding:16px;background:#E8F5E9;border-radius:12px;text-align:center;font-size:32px;font-weight:bold;letter-spacing:6px">${code}</p>
<p>${VALIDITY}</p>
<p style="margin-bottom:0;font-size:14px;color:#4F5F50">${UNREQUESTED_NOTICE}</p>
</div>
</body>
</html>`,
  };
}
