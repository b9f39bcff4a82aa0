import CRC32 from 'crc-32';
import type * as z from 'zod/mini';

const CHECKSUM_PREFIX = ',"checksum":';

export interface StoredFormat<T> {
  schema: z.ZodMiniType<T>;
  /** The entry at index n converts version n + 1 to n + 2, or throws. Any change to `schema` needs one. */
  migrations: readonly ((value: unknown) => unknown)[];
}

function getVersion({ migrations }: StoredFormat<unknown>): number {
  return migrations.length + 1;
}

/** Throws if `value` does not match the schema. The last property is the checksum of the text before it. */
export function encodeValue<T extends object>(value: T, format: StoredFormat<T>): string {
  const body = JSON.stringify({ version: getVersion(format), ...format.schema.parse(value) }).slice(0, -1);
  return `${body}${CHECKSUM_PREFIX}${CRC32.str(body)}}`;
}

/** Migrates an earlier version. Returns `undefined` if `text` is absent, corrupt or of a later version. */
export function decodeValue<T>(text: string | null | undefined, format: StoredFormat<T>): T | undefined {
  if (!text) return undefined;
  try {
    const { version, checksum, ...value } = JSON.parse(text) as Record<string, unknown>;
    if (typeof version !== 'number' || version < 1 || version > getVersion(format)) return undefined;
    const migrations = format.migrations.slice(version - 1);
    // Intact text of this version was validated when it was written. Validating it again would be most of start-up.
    const isValid =
      migrations.length === 0 && checksum === CRC32.str(text.slice(0, text.lastIndexOf(CHECKSUM_PREFIX)));
    if (isValid) return value as T;
    return format.schema.parse(migrations.reduce<unknown>((older, migrate) => migrate(older), value));
  } catch {
    return undefined;
  }
}

export function hasCurrentVersion(text: string, format: StoredFormat<unknown>): boolean {
  return text.startsWith(`{"version":${getVersion(format)},`);
}

/** An undecodable value is copied to this key before its own key is overwritten. */
export function getCorruptCopyKey(key: string): string {
  return `corrupt:${key}`;
}
