export * from './assessScores.ts';
export * from './candidates.ts';
export * from './combinePhotoScores.ts';
export * from './probableGenus.ts';
