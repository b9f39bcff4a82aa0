import { combineReducers } from '@reduxjs/toolkit';
import { profileDocument } from './account/profile';
import { isOnlineReducer } from './core/connectivitySlice';
import { findsReducer } from './finds/findsSlice';
import { gamesDocument } from './games/gameProgress';
import { recognitionSettingsDocument } from './recognition/recognitionSettings';
import { recognitionReducer } from './recognition/recognitionSlice';
import { sharingReducer } from './sharing/sharingSlice';
import { hydrationReducer } from './storage/hydration';
import { backupReminderDocument } from './transfer/backupReminder';
import { transferReducer } from './transfer/transferSlice';

export const rootReducer = combineReducers({
  hydration: hydrationReducer,
  isOnline: isOnlineReducer,
  profile: profileDocument.reducer,
  finds: findsReducer,
  recognition: recognitionReducer,
  recognitionSettings: recognitionSettingsDocument.reducer,
  sharing: sharingReducer,
  games: gamesDocument.reducer,
  transfer: transferReducer,
  backupReminder: backupReminderDocument.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
