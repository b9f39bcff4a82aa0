import CRC32 from 'crc-32';
import type * as z from 'zod/mini';

const STORAGE_VERSION = 1;
const CHECKSUM_PREFIX = ',"checksum":';

/** Every read-modify-write holds this lock and starts from storage, so that tabs cannot overwrite each other. */
export const STORAGE_LOCK = 'storage';

/** Throws if `value` does not match `schema`. The last property is the checksum of the text before it. */
export function encodeValue<T extends object>(value: T, schema: z.ZodMiniType<T>): string {
  const body = JSON.stringify({ version: STORAGE_VERSION, ...schema.parse(value) }).slice(0, -1);
  return `${body}${CHECKSUM_PREFIX}${CRC32.str(body)}}`;
}

/** Returns `undefined` if `text` is absent, corrupt or of an unknown version. */
export function decodeValue<T>(text: string | null | undefined, schema: z.ZodMiniType<T>): T | undefined {
  if (!text) return undefined;
  try {
    const { version, checksum, ...value } = JSON.parse(text) as Record<string, unknown>;
    if (version !== STORAGE_VERSION) return undefined;
    // Intact text was validated when it was written. Validating it again would be most of start-up.
    const isIntact = checksum === CRC32.str(text.slice(0, text.lastIndexOf(CHECKSUM_PREFIX)));
    return isIntact ? (value as T) : schema.safeParse(value).data;
  } catch {
    return undefined;
  }
}

/** An undecodable value is copied to this key before its own key is overwritten. */
export function getCorruptCopyKey(key: string): string {
  return `corrupt:${key}`;
}

export function isCorruptCopyKey(key: string): boolean {
  return key.startsWith(getCorruptCopyKey(''));
}
