import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { StoreServices } from '../../services/storeServices';
import type { Backoff } from './backoff';

export interface CoreContext extends StoreServices {
  backoff: Backoff;
}

/** Each layer names only the state and context that it uses, so that it imports no layer above it. */
export type Thunk<Result = void, State = object, Context = CoreContext> = ThunkAction<
  Promise<Result>,
  State,
  Context,
  UnknownAction
>;
