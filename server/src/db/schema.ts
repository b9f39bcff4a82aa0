import type { LocationPrecision } from '@leafmark/domain/location';
import type { Generated, Kysely } from 'kysely';

interface FindsTable {
  ownerId: string;
  id: string;
  speciesId: string;
  /** `createdAt` and `updatedAt` come from the device's clock. */
  createdAt: Date;
  updatedAt: Date;
  utcOffsetMinutes: number | null;
  locationPrecision: LocationPrecision;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  confidence: number | null;
  label: string | null;
  notes: string | null;
  /** `receivedAt` and `modifiedAt` come from the database's clock. */
  receivedAt: Generated<Date>;
  modifiedAt: Generated<Date>;
}

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables {
  users: { id: Generated<string>; email: string; maxFinds: number };
  sessions: { tokenHash: Buffer; userId: string; expiresAt: Date };
  signInCodes: { email: string; codeHash: Buffer; salt: Buffer; guessCount: number; expiresAt: Date };
  rateLimits: { key: string; expire: number | null };
  finds: FindsTable;
  findPhotos: { ownerId: string; findId: string; photoKey: Generated<string>; jpeg: Buffer };
  findTombstones: { ownerId: string; findId: string; updatedAt: Date; expiresAt: Date };
}

export type QueryBuilder = Kysely<Tables>;
