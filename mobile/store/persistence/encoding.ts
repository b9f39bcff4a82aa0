import type * as z from 'zod/mini';

const STORAGE_VERSION = 1;

/** Every read-modify-write holds this lock and starts from storage, so that tabs cannot overwrite each other. */
export const STORAGE_LOCK = 'storage';

export function encodeValue(value: object): string {
  return JSON.stringify({ version: STORAGE_VERSION, ...value });
}

/** Returns `undefined` if `text` is absent, corrupt or of an unknown version. */
export function decodeValue<T>(text: string | null | undefined, schema: z.ZodMiniType<T>): T | undefined {
  if (!text) return undefined;
  try {
    const value = JSON.parse(text) as { version?: unknown };
    return value.version === STORAGE_VERSION ? schema.safeParse(value).data : undefined;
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
