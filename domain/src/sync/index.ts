export * from './backupRecord.ts';
export * from './localChanges.ts';
export * from './ownership.ts';
export * from './record.ts';
export * from './remoteChanges.ts';
export { createUpload } from './remoteFind.ts';
export * from './settings.ts';
export * from './version1.ts';
