import type { RemoteFind, WithdrawalReason } from '@leafmark/domain/api';
import type { LocationPrecision } from '@leafmark/domain/location';
import type { TreeDetails } from '@leafmark/domain/observation';
import type { Generated, Kysely } from 'kysely';

type NullableColumns<Field extends keyof RemoteFind> = {
  [Column in Field]: NonNullable<RemoteFind[Column]> | null;
};

interface FindsTable
  extends
    NullableColumns<'lat' | 'lng' | 'accuracyM' | 'pinRemovalRevision' | 'utcOffsetMinutes'>,
    NullableColumns<'confidence' | 'modelVersion' | 'identificationMethod' | 'photoId' | 'skippedRevisions'>,
    NullableColumns<keyof TreeDetails | 'site' | 'label' | 'notes'> {
  ownerId: string;
  id: string;
  revision: number;
  speciesId: string;
  locationPrecision: LocationPrecision;
  /** `createdAt` and `updatedAt` come from the device's clock. */
  createdAt: Date;
  updatedAt: Date;
  /** `receivedAt` and `modifiedAt` come from the database's clock. */
  receivedAt: Generated<Date>;
  modifiedAt: Generated<Date>;
}

interface UsersTable {
  id: Generated<string>;
  email: string;
  maxFinds: number;
  /** The last revision that a write to this account took. */
  revision: Generated<number>;
  /** Null until the user chooses one. */
  locationPrecision: LocationPrecision | null;
  precisionRevision: Generated<number>;
  recorderName: string | null;
}

/** An id has a row here or in `finds`, never in both. */
interface FindTombstonesTable {
  ownerId: string;
  findId: string;
  revision: number;
  reason: WithdrawalReason;
  /** False if the id was withdrawn before any PUT of it arrived. */
  hadRecord: boolean;
}

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables {
  users: UsersTable;
  sessions: { tokenHash: Buffer; userId: string; expiresAt: Date };
  signInCodes: { email: string; codeHash: Buffer; salt: Buffer; guessCount: number; expiresAt: Date };
  rateLimits: { key: string; expire: number | null };
  finds: FindsTable;
  findPhotos: { ownerId: string; findId: string; photoKey: Generated<string>; jpeg: Buffer };
  findTombstones: FindTombstonesTable;
  deletionReceipts: { tokenHash: Buffer };
}

export type QueryBuilder = Kysely<Tables>;
