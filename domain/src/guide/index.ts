export { getDiseases, REPORTING_URLS } from './diseases.ts';
export { findDifference, getGuideEntry, getStoredEntry, isCommon } from './guideEntries.ts';
export type { GuideEntry } from './guideEntrySchema.ts';
export * from './leafRetention.ts';
export * from './monthlyTrees.ts';
export * from './organTerms.ts';
export * from './sortAlbum.ts';
export * from './splitParagraphs.ts';
export * from './vocabulary.ts';
