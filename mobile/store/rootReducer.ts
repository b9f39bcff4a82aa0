import { combineReducers } from '@reduxjs/toolkit';
import { profileDocument } from './account/profile';
import { activityReducer } from './activitySlice';
import { findsReducer } from './finds/findsSlice';
import { gamesDocument } from './games/gameProgress';

export const rootReducer = combineReducers({
  activity: activityReducer,
  finds: findsReducer,
  profile: profileDocument.reducer,
  games: gamesDocument.reducer,
});
