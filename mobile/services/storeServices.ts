import type {
  AccountSettings,
  AccountSettingsChange,
  ChangePage,
  IdentifyReply,
  PhotoReply,
  RemoteFind,
  SharedFind,
  Tombstone,
  VerifyReply,
  WithdrawalReason,
} from '@leafmark/domain/api';
import type { ByteSource, PhotoBytes } from '@leafmark/domain/backup';
import type { Recognizer } from './recognizer/types';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  /** A key whose value cannot be read maps to `null`. */
  readAll(): Promise<Map<string, string | null>>;
  /** An absent key gives `undefined`. Rejects if a value cannot be read. */
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** An `undefined` value removes its key. Each key is written atomically. */
  write(entries: ReadonlyMap<string, string | undefined>): Promise<void>;
  /** Reports the keys that another browser tab has written. */
  subscribe(listener: (keys: string[]) => void): Unsubscribe;
}

export type PhotoSize = 'full' | 'thumbnail';

/** JPEGs that the system may delete: `file:` URIs on phones, `blob:` URIs on web. */
export interface TemporaryPhoto {
  uri: string;
  thumbnailUri: string;
}

export interface PhotoHandle {
  uri: string;
  release(): void;
}

/** One `name` covers a photo and its thumbnail. */
export interface PhotoStorage {
  /** The URIs in `source` must not be used after this has succeeded. */
  move(name: string, source: TemporaryPhoto): Promise<void>;
  /** Creates the thumbnail if `bytes` has none. */
  write(name: string, bytes: PhotoBytes): Promise<void>;
  /** The result is valid as a `FormData` part. An absent photo gives `undefined`. */
  read(name: string, size: PhotoSize): Promise<Blob | undefined>;
  readBytes(name: string, size: PhotoSize): Promise<Uint8Array<ArrayBuffer> | undefined>;
  has(name: string): Promise<boolean>;
  open(name: string, size: PhotoSize): Promise<PhotoHandle | undefined>;
  remove(name: string): Promise<void>;
  listNames(): Promise<string[]>;
}

/** Every method rejects with ApiError, and a write with a stale `baseRevision` with ConflictError. */
export interface ApiClient {
  identify(photo: Blob): Promise<IdentifyReply>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<VerifyReply>;
  logOut(token: string): Promise<void>;
  putFind(token: string, findId: string, find: SharedFind): Promise<RemoteFind>;
  uploadPhoto(token: string, findId: string, photo: Blob, baseRevision: number): Promise<PhotoReply>;
  listChanges(token: string, since: number): Promise<ChangePage>;
  downloadPhoto(token: string, findId: string): Promise<Uint8Array<ArrayBuffer>>;
  withdrawFind(
    token: string,
    findId: string,
    reason: WithdrawalReason,
    baseRevision: number,
  ): Promise<Tombstone>;
  updateSettings(token: string, change: AccountSettingsChange): Promise<AccountSettings>;
  deleteAccount(token: string): Promise<void>;
}

/** The token is stored with its `userId`, so that it cannot be used for another account's work. */
export interface Session {
  userId: string;
  token: string;
}

export interface SessionStorage {
  read(): Promise<Session | undefined>;
  write(session: Session): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** A hint: it can be wrong in either direction. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
}

interface PickedFile extends ByteSource {
  /** Deletes the temporary copy, if there is one. */
  release?(): void;
}

/** Writes a file's chunks in order, awaiting each. It is run again if the first destination is full. */
export type FileProducer = (
  write: (chunk: Uint8Array<ArrayBuffer>) => Promise<void> | void,
) => Promise<void> | void;

export interface FileTransfer {
  /** Builds a file from the chunks that `produce` writes, then opens the share sheet or downloads it. */
  save(file: { name: string; mimeType: string }, produce: FileProducer): Promise<void>;
  /** Gives `undefined` if the user cancels. */
  pickZip(): Promise<PickedFile | undefined>;
}

export interface Locks {
  /** Excludes other browser tabs too. Not reentrant. */
  runExclusive<T>(name: string, task: () => Promise<T>): Promise<T>;
}

export interface Clock {
  getTimeMs(): number;
  getUtcOffsetMinutes(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface StoreServices {
  keyValueStorage: KeyValueStorage;
  photoStorage: PhotoStorage;
  sessionStorage: SessionStorage;
  api: ApiClient;
  connectivity: Connectivity;
  recognizer: Recognizer;
  fileTransfer: FileTransfer;
  locks: Locks;
  clock: Clock;
  createId: () => string;
  deleteAllTemporaryFiles: () => Promise<void> | void;
  /** Receives the errors of background work, which has no caller to reject to. */
  logError: (error: unknown) => void;
}
