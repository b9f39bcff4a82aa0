import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { SIGN_IN_CODE_LENGTH } from '@leafmark/domain/api';

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function generateSalt(): Buffer {
  return randomBytes(16);
}

/** Uses scrypt: a fast hash of six digits could be searched exhaustively within the code's lifetime. */
export function hashSignInCode(code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, 32);
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
