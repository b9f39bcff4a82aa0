export { BackupError } from './backupError.ts';
export type { ByteSource } from './bytes.ts';
export type { PhotoBytes } from './format.ts';
export { openBackup, type Backup } from './openBackup.ts';
export { writeBackup } from './writeBackup.ts';
