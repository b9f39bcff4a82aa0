export type { PhotoBytes } from './format.ts';
export { BackupError, openBackup, type Backup, type ByteSource } from './openBackup.ts';
export { writeBackup } from './writeBackup.ts';
