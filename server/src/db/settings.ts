import { type AccountSettings, type AccountSettingsChange, enforcePrecision } from '@leafmark/domain/api';
import { sql } from 'kysely';
import { lockAccount } from './revisions.ts';
import type { QueryBuilder } from './schema.ts';
import { runWriteTransaction } from './transaction.ts';

export const SETTINGS_SQL = `json_strip_nulls(json_build_object(
  'locationPrecision', location_precision,
  'precisionRevision', precision_revision,
  'recorderName', recorder_name
))`;

/**
 * Gives each exact record a km1 position and a revision after `lastRevision`. Returns their number.
 * The rounding is not done in SQL, which resolves ties such as 51.475 differently from the devices.
 */
async function roundFinds(transaction: QueryBuilder, ownerId: string, lastRevision: number): Promise<number> {
  const exactFinds = await transaction
    .selectFrom('finds')
    .select(['id', 'lat', 'lng', 'accuracyM'])
    .where((eb) => eb.and({ ownerId, locationPrecision: 'exact' }))
    .orderBy('revision')
    .execute();
  const roundedFinds = exactFinds.map(({ id, lat, lng, accuracyM }, index) => {
    const position = { lat: lat ?? undefined, lng: lng ?? undefined, accuracyM: accuracyM ?? undefined };
    return { ...enforcePrecision(position, 'km1'), id, revision: lastRevision + index + 1 };
  });
  await sql`
    update finds
    set location_precision = 'km1', lat = rounded.lat, lng = rounded.lng, accuracy_m = rounded."accuracyM",
        revision = rounded.revision, modified_at = now()
    from json_to_recordset(${JSON.stringify(roundedFinds)})
      as rounded(id uuid, revision bigint, lat float8, lng float8, "accuracyM" float8)
    where owner_id = ${ownerId} and finds.id = rounded.id`.execute(transaction);
  return roundedFinds.length;
}

export function createSettingsRepository(db: QueryBuilder) {
  return {
    updateSettings(userId: string, change: AccountSettingsChange): Promise<AccountSettings | 'ownerMissing'> {
      const { locationPrecision, baseRevision, roundExisting, recorderName } = change;
      return runWriteTransaction(db, async (transaction) => {
        const account = await lockAccount(transaction, userId);
        if (!account) return 'ownerMissing';
        let { revision } = account;
        if (locationPrecision === 'km1' || roundExisting)
          revision += await roundFinds(transaction, userId, revision);
        const isPrecisionAccepted =
          locationPrecision === 'km1' ||
          (locationPrecision === 'exact' && baseRevision >= account.precisionRevision);
        if (isPrecisionAccepted) revision += 1;

        const { settings } = await transaction
          .updateTable('users')
          .set({
            revision,
            ...(isPrecisionAccepted && { locationPrecision, precisionRevision: revision }),
            ...(recorderName !== undefined && { recorderName: recorderName?.trim() || null }),
          })
          .where('id', '=', userId)
          .returning(sql.raw<AccountSettings>(SETTINGS_SQL).as('settings'))
          .executeTakeFirstOrThrow();
        return settings;
      });
    },
  };
}
