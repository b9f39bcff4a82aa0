import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type * as z from 'zod/mini';
import { decodeValue } from './encoding';

/** A small state slice that is stored whole under one key. */
export interface StoredDocument<T> {
  key: string;
  schema: z.ZodMiniType<T>;
  defaultValue: T;
  /** Creates the action that sets the slice from its stored text. */
  createLoadAction: (text: string | null | undefined) => UnknownAction;
  reducer: (state: T | undefined, action: UnknownAction) => T;
}

export function defineDocument<T>(key: string, schema: z.ZodMiniType<T>, defaultValue: T): StoredDocument<T> {
  const loaded = createAction(`${key}/loaded`, (text: string | null | undefined) => ({
    payload: decodeValue(text, schema) ?? defaultValue,
  }));
  return {
    key,
    schema,
    defaultValue,
    createLoadAction: loaded,
    reducer: (state = defaultValue, action) =>
      // An unchanged value keeps its identity, so that reloading it renders nothing.
      loaded.match(action) && JSON.stringify(action.payload) !== JSON.stringify(state)
        ? action.payload
        : state,
  };
}
