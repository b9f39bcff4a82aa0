import { createAction, type UnknownAction } from '@reduxjs/toolkit';

export const connectivityChanged = createAction<boolean>('connectivityChanged');

export function isOnlineReducer(isOnline = true, action: UnknownAction): boolean {
  return connectivityChanged.match(action) ? action.payload : isOnline;
}
