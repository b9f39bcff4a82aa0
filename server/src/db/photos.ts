import type { PhotoReply } from '@leafmark/domain/api';
import { NOW } from './expiry.ts';
import { lockFind, takeRevision, type WriteRefusal } from './revisions.ts';
import type { QueryBuilder } from './schema.ts';
import { runWriteTransaction } from './transaction.ts';

export function createPhotoRepository(db: QueryBuilder) {
  const photos = db.selectFrom('findPhotos').select('jpeg');

  return {
    /** Gives the record a new revision. A repeated upload keeps the photo's key. */
    savePhoto(
      ownerId: string,
      findId: string,
      jpeg: Buffer,
      baseRevision: number | undefined,
    ): Promise<PhotoReply | WriteRefusal> {
      return runWriteTransaction(db, async (transaction) => {
        const state = await lockFind(transaction, ownerId, findId, baseRevision);
        if (typeof state === 'string') return state;
        if (!state.record) return 'recordMissing';
        const revision = await takeRevision(transaction, ownerId);
        await transaction
          .updateTable('finds')
          .set({ revision, modifiedAt: NOW })
          .where((eb) => eb.and({ ownerId, id: findId }))
          .execute();
        const { photoKey } = await transaction
          .insertInto('findPhotos')
          .values({ ownerId, findId, jpeg })
          .onConflict((conflict) =>
            conflict.columns(['ownerId', 'findId']).doUpdateSet((eb) => ({ jpeg: eb.ref('excluded.jpeg') })),
          )
          .returning('photoKey')
          .executeTakeFirstOrThrow();
        return { photoRemoteKey: photoKey, revision };
      });
    },

    async getPhoto(ownerId: string, findId: string): Promise<Buffer | undefined> {
      const row = await photos.where('ownerId', '=', ownerId).where('findId', '=', findId).executeTakeFirst();
      return row?.jpeg;
    },

    async getPhotoByKey(photoKey: string): Promise<Buffer | undefined> {
      const row = await photos.where('photoKey', '=', photoKey).executeTakeFirst();
      return row?.jpeg;
    },
  };
}
