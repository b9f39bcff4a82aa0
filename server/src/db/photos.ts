import { getViolatedConstraint } from './constraints.ts';
import type { QueryBuilder } from './schema.ts';

export function createPhotoRepository(db: QueryBuilder) {
  const photos = db.selectFrom('findPhotos').select('jpeg');

  return {
    /** Returns the photo's key, which a repeated upload keeps, or undefined if the Find is absent. */
    async savePhoto(ownerId: string, findId: string, jpeg: Buffer): Promise<string | undefined> {
      try {
        const { photoKey } = await db
          .insertInto('findPhotos')
          .values({ ownerId, findId, jpeg })
          .onConflict((conflict) =>
            conflict.columns(['ownerId', 'findId']).doUpdateSet((eb) => ({ jpeg: eb.ref('excluded.jpeg') })),
          )
          .returning('photoKey')
          .executeTakeFirstOrThrow();
        return photoKey;
      } catch (error) {
        if (getViolatedConstraint(error) === 'find_photos_owner_id_find_id_fkey') return undefined;
        throw error;
      }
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
