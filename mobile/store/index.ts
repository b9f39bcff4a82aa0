export type { AccountSession } from './account/profile';
export { updateSettings } from './account/profileUpdates';
export { selectAccount, selectExpiredEmail, selectSettings } from './account/selectors';
export { deleteAllData, exportBackup, restoreBackup } from './backups';
export { describeError, StoreError } from './core/errors';
export { createStore, type AppDispatch } from './createStore';
export { addManualFind, addSimilarTree, addVisit } from './finds/creation';
export { deleteFind, deleteFinds, discardCapture, undoDeletion } from './finds/deletion';
export {
  attachPosition,
  editFind,
  editFinds,
  markUnidentified,
  replacePhoto,
  separateTree,
} from './finds/editing';
export { openPhoto } from './finds/photos';
export * from './finds/selectors';
export { selectBestScore, selectBestScores, selectMissCounts } from './games/gameProgress';
export { recordGameAnswer, recordGameScore } from './games/gameResults';
export { captureFind } from './recognition/capture';
export { confirmSpecies } from './recognition/confirmation';
export { addRecognitionPhoto, keepRecognitionPhoto, removeRecognitionPhoto } from './recognition/extraPhotos';
export { retryRecognition } from './recognition/recognitionJobs';
export { setDeviceOnlyRecognition } from './recognition/recognitionSettings';
export {
  displayedResultChanged,
  displayedResultClosed,
  positionRequestChanged,
  type PositionRequestStatus,
} from './recognition/recognitionSlice';
export * from './recognition/selectors';
export type { RootState } from './rootReducer';
export { dismissUnconfirmedDeletion } from './sharing/deleteAllData';
export { checkHeldFinds, listAddedDoubts } from './sharing/doubtChecks';
export { moveHiddenFinds } from './sharing/otherAccounts';
export { refreshFinds, retrySharing } from './sharing/retry';
export * from './sharing/selectors';
export { requestSignInCode, verifySignInCode } from './sharing/signIn';
export { signOut } from './sharing/signOut';
export { startApp } from './startApp';
export { selectHydrationStatus } from './storage/hydration';
export { dismissBackupReminder, selectIsBackupDue } from './transfer/backupReminder';
export { exportFinds } from './transfer/exportFinds';
export type { RestoreSummary } from './transfer/restoreBackupFile';
export { cancelTransfer, selectTransfer, type Transfer } from './transfer/transferSlice';
