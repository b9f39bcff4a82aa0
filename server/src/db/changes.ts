import type { ChangePage, FindChange } from '@leafmark/domain/api';
import type { Pool } from 'pg';
import { REMOTE_FIND_SQL, TOMBSTONE_SQL } from './findJson.ts';
import { SETTINGS_SQL } from './settings.ts';

/** One statement, so that the changes, the revision and the settings come from one snapshot. */
const SELECT_CHANGES = {
  name: 'select-changes',
  text: `
    select revision, ${SETTINGS_SQL} as settings, (
      select coalesce(json_agg(change order by revision), '[]') from (
        (select revision, ${REMOTE_FIND_SQL} as change from finds
         where owner_id = $1 and revision > $2 order by revision limit $3)
        union all
        (select revision, ${TOMBSTONE_SQL} from find_tombstones
         where owner_id = $1 and revision > $2 order by revision limit $3)
        order by revision limit $3
      ) as page
    ) as changes
    from users where id = $1`,
};

const SELECT_CURRENT_CHANGE = {
  name: 'select-current-change',
  text: `
    select ${REMOTE_FIND_SQL} as change from finds where owner_id = $1 and id = $2
    union all
    select ${TOMBSTONE_SQL} from find_tombstones where owner_id = $1 and find_id = $2`,
};

export function createChangeRepository(pool: Pool) {
  return {
    async listChanges(
      ownerId: string,
      since: number,
      pageSize: number,
    ): Promise<ChangePage | 'ownerMissing'> {
      const { rows } = await pool.query<Omit<ChangePage, 'hasMore'>>({
        ...SELECT_CHANGES,
        values: [ownerId, since, pageSize + 1],
      });
      const [account] = rows;
      if (!account) return 'ownerMissing';
      const changes = account.changes.slice(0, pageSize);
      const hasMore = account.changes.length > pageSize;
      const revision = hasMore ? (changes.at(-1)?.revision ?? since) : account.revision;
      return { changes, revision, hasMore, settings: account.settings };
    },

    async getCurrentChange(ownerId: string, findId: string): Promise<FindChange | null> {
      const { rows } = await pool.query<{ change: FindChange }>({
        ...SELECT_CURRENT_CHANGE,
        values: [ownerId, findId],
      });
      return rows[0]?.change ?? null;
    },
  };
}
