import * as z from 'zod/mini';
import { backupRecordSchema, migrateVersion1Find } from '../sync/index.ts';

export const MANIFEST_PATH = 'leafmark.json';
export const BACKUP_FORMAT = 'leafmark-backup';
export const BACKUP_VERSION = 2;

/** What every version of the manifest has. */
export const manifestHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const manifestSchema = z.object({
  records: z.array(backupRecordSchema),
  bestScores: z.record(z.string(), z.object({ best: z.int(), playedAt: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function migrateVersion1Manifest(value: unknown) {
  const { finds, ...manifest } = z.looseObject({ finds: z.array(z.unknown()) }).parse(value);
  return { ...manifest, records: finds.map(migrateVersion1Find) };
}

export interface PhotoBytes {
  full: Uint8Array<ArrayBuffer>;
  thumbnail?: Uint8Array<ArrayBuffer>;
}

export function getPhotoPath(name: string, size: keyof PhotoBytes): string {
  return `${size === 'full' ? 'photos' : 'thumbnails'}/${name}`;
}
