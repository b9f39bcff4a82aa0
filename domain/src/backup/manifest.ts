import * as z from 'zod/mini';
import { bestScoresSchema } from '../bestScores/index.ts';
import { validateFindEdit } from '../finds/index.ts';
import { backupRecordSchema, migrateVersion1Find, type BackupRecord } from '../sync/index.ts';
import { BackupError } from './backupError.ts';
import { BACKUP_FORMAT } from './format.ts';

/** Records are converted one at a time, so that an invalid one costs only itself. Both functions may throw. */
interface Migration {
  migratePart: (part: unknown) => unknown;
  migrateRecord: (record: unknown) => unknown;
}

/** The entry at index n converts version n + 1 to n + 2. */
const MIGRATIONS: readonly Migration[] = [
  {
    migratePart(part) {
      const { finds, bestScores } = z.looseObject({ finds: z.array(z.unknown()) }).parse(part);
      return { records: finds, recordCount: finds.length, bestScores };
    },
    migrateRecord: migrateVersion1Find,
  },
];
const BACKUP_VERSION = MIGRATIONS.length + 1;

/** What every version has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().check(z.positive()) });

const partSchema = z.object({
  /** Of all parts together. */
  recordCount: z.int(),
  bestScores: z.catch(bestScoresSchema, {}),
  records: z.array(z.unknown()),
});

/** `records` are still in the format of `version`. */
export type ManifestPart = z.infer<typeof partSchema> & { version: number };

export function encodeManifestPart(part: z.infer<typeof partSchema>): Uint8Array {
  return new TextEncoder().encode(
    JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...part }),
  );
}

/** Gives `undefined` if `bytes` is damaged. Throws BackupError if it is of a later version. */
export function decodeManifestPart(bytes: Uint8Array): ManifestPart | undefined {
  try {
    const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
    const { version } = headerSchema.parse(json);
    if (version > BACKUP_VERSION) throw new BackupError('tooNew');
    const migrated = MIGRATIONS.slice(version - 1).reduce((part, { migratePart }) => migratePart(part), json);
    return { ...partSchema.parse(migrated), version };
  } catch (error) {
    if (error instanceof BackupError) throw error;
    return undefined;
  }
}

/** Gives `undefined` if `value` is not a valid record of `version`. */
export function decodeRecord(value: unknown, version: number): BackupRecord | undefined {
  try {
    const record = backupRecordSchema.parse(
      MIGRATIONS.slice(version - 1).reduce((older, { migrateRecord }) => migrateRecord(older), value),
    );
    const { label, notes, site, otherName } = record.find;
    return Object.keys(validateFindEdit({ label, notes, site, otherName })).length === 0 ? record : undefined;
  } catch {
    return undefined;
  }
}
