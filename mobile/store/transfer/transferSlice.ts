import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getVisibleOwnerId, type Profile } from '../account/profile';
import type { Thunk } from '../core/thunk';
import type { FindsContext, FindsState } from '../finds/types';

export interface Transfer {
  kind: 'backup' | 'restore';
  percent: number;
  isCancelled: boolean;
}

interface TransferState extends FindsState {
  /** The backup or restore that is running in this tab. */
  transfer: Transfer | null;
}

export type TransferThunk<Result = void> = Thunk<Result, TransferState, FindsContext>;

export interface TransferControl {
  reportProgress: (fraction: number) => void;
  /** Throws TransferStoppedError after Cancel, or if the account has changed. */
  throwIfStopped: () => void;
  /** For the profile in storage, which another tab may have changed ahead of the state. */
  throwIfAccountChanged: (profile: Profile) => void;
}

export class TransferStoppedError extends Error {
  override readonly name = 'TransferStoppedError';
}

const TRANSFER_LOCK = 'transfer';

const { actions, reducer } = createSlice({
  name: 'transfer',
  initialState: null as Transfer | null,
  reducers: {
    started: (_, { payload }: PayloadAction<Transfer['kind']>) => ({
      kind: payload,
      percent: 0,
      isCancelled: false,
    }),
    progressed: (transfer, { payload }: PayloadAction<number>) =>
      transfer && { ...transfer, percent: payload },
    cancelled: (transfer) => transfer && { ...transfer, isCancelled: true },
    ended: () => null,
  },
});

export const transferReducer = reducer;
export const cancelTransfer = actions.cancelled;
export const selectTransfer = (state: TransferState) => state.transfer;

function hasSameAccount(first: Profile, second: Profile): boolean {
  return (
    first.session?.userId === second.session?.userId && getVisibleOwnerId(first) === getVisibleOwnerId(second)
  );
}

/** Gives `undefined` without running `task` if this tab already has a transfer. */
export function runTransfer<T>(
  kind: Transfer['kind'],
  task: (control: TransferControl) => Promise<T>,
): TransferThunk<T | undefined> {
  return async (dispatch, getState, { locks }) => {
    const { transfer, profile: initialProfile } = getState();
    if (transfer) return undefined;

    const control: TransferControl = {
      reportProgress(fraction) {
        const percent = Math.floor(Math.min(fraction, 1) * 100);
        if (percent !== getState().transfer?.percent) dispatch(actions.progressed(percent));
      },
      throwIfStopped() {
        if (getState().transfer?.isCancelled) throw new TransferStoppedError(`The ${kind} was cancelled`);
        control.throwIfAccountChanged(getState().profile);
      },
      throwIfAccountChanged(profile) {
        if (!hasSameAccount(profile, initialProfile))
          throw new TransferStoppedError(`The account changed during the ${kind}`);
      },
    };
    dispatch(actions.started(kind));
    return locks.runExclusive(TRANSFER_LOCK, () => task(control)).finally(() => dispatch(actions.ended()));
  };
}

/** Cancels this tab's transfer, and runs `task` once no tab has one. */
export function runWithoutTransfer<T>(task: () => Promise<T>): TransferThunk<T> {
  return (dispatch, _getState, { locks }) => {
    dispatch(cancelTransfer());
    return locks.runExclusive(TRANSFER_LOCK, task);
  };
}
