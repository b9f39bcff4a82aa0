import * as z from 'zod/mini';
import { findSchema } from '../finds/index.ts';

export const MANIFEST_PATH = 'leafmark.json';
export const BACKUP_FORMAT = 'leafmark-backup';
export const BACKUP_VERSION = 1;

/** What every version of the manifest has. */
export const manifestHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const manifestSchema = z.object({
  finds: z.array(findSchema),
  bestScores: z.record(z.string(), z.object({ best: z.int(), playedAt: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface PhotoBytes {
  full: Uint8Array<ArrayBuffer>;
  thumbnail?: Uint8Array<ArrayBuffer>;
}

export function getPhotoPath(name: string, size: keyof PhotoBytes): string {
  return `${size === 'full' ? 'photos' : 'thumbnails'}/${name}`;
}
