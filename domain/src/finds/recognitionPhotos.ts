import type { IdentifyReply } from '../api/identify.ts';
import { MAX_NAME_LENGTH } from '../limits/index.ts';
import { combinePhotoScores, toPhotoScores } from '../recognition/index.ts';
import { applyNewPhoto } from './edits.ts';
import { getPhotoName } from './find.ts';
import {
  INITIAL_RECOGNITION,
  isAwaitingServer,
  type Recognition,
  type RecognitionPhoto,
  type RecognitionRecord,
  type RecognitionSource,
} from './recognitionState.ts';

const MAX_RECOGNITION_PHOTOS = 3;

export type PhotoId = RecognitionPhoto['photoId'];

/** The photos that identify a Find, oldest first. A record without a list has only the Find's own. */
export function listRecognitionPhotos({ find, recognition }: RecognitionRecord): RecognitionPhoto[] {
  if (recognition?.photos) return recognition.photos;
  if (!recognition?.candidates.length) return [{ photoId: find?.photoId }];
  const { modelVersion, retryCount } = recognition;
  const source = retryCount === undefined ? 'server' : 'device';
  return [{ photoId: find?.photoId, result: { ...toPhotoScores(recognition), modelVersion, source } }];
}

/** Every file that `record` refers to. */
export function listRecordPhotoNames({ find, recognition }: RecognitionRecord): string[] {
  if (!find) return [];
  const names = recognition?.photos?.map(({ photoId }) => getPhotoName(find.id, photoId)) ?? [];
  return names.filter((name) => name !== find.photoLocalUri).concat(find.photoLocalUri ?? []);
}

/** Returns the next photo for `source` to score. The device skips a photo that the server has scored. */
export function findUnscoredPhoto(
  record: RecognitionRecord,
  source: RecognitionSource,
): RecognitionPhoto | undefined {
  if (!isAwaitingServer(record)) return undefined;
  return listRecognitionPhotos(record).find(
    ({ result }) => result?.source !== 'server' && result?.source !== source,
  );
}

function setPhotos<T extends RecognitionRecord>(
  record: T,
  photos: RecognitionPhoto[],
  retryCount = record.recognition?.retryCount ?? 0,
): T {
  const results = photos.flatMap(({ result }) => result ?? []);
  const modelVersions = new Set(results.flatMap(({ modelVersion }) => modelVersion ?? []));
  const recognition: Recognition = {
    ...combinePhotoScores(results),
    modelVersion: [...modelVersions].join('+').slice(0, MAX_NAME_LENGTH) || undefined,
    retryCount: photos.every(({ result }) => result?.source === 'server') ? undefined : retryCount,
    photos,
  };
  return { ...record, recognition };
}

/** Ignores a reply that follows the user's own choice, or the server's reply for the same photo. */
export function applyRecognitionReply<T extends RecognitionRecord>(
  record: T,
  photoId: PhotoId,
  reply: IdentifyReply,
  source: RecognitionSource,
): T {
  const photos = listRecognitionPhotos(record);
  const photo = photos.find((other) => other.photoId === photoId);
  if (!isAwaitingServer(record) || !photo || photo.result?.source === 'server') return record;
  // The server's "no match" does not erase the device's answer.
  const scores =
    reply.candidates.length === 0 && photo.result
      ? photo.result
      : { ...toPhotoScores(reply), modelVersion: reply.modelVersion };
  const scoredPhoto = { photoId, result: { ...scores, source } };
  return setPhotos(
    record,
    photos.map((other) => (other === photo ? scoredPhoto : other)),
  );
}

export function canAddPhoto(record: RecognitionRecord): boolean {
  return (
    record.find?.status === 'pending' && (record.recognition?.photos?.length ?? 1) < MAX_RECOGNITION_PHOTOS
  );
}

export function applyAddedPhoto<T extends RecognitionRecord>(record: T, photoId: string): T {
  return canAddPhoto(record) ? setPhotos(record, [...listRecognitionPhotos(record), { photoId }], 0) : record;
}

/** Makes one of a pending Find's photos the one that it keeps. */
export function applyKeptPhoto<T extends RecognitionRecord>(record: T, photoId: PhotoId, nowMs: number): T {
  const { find, recognition } = record;
  if (find?.status !== 'pending' || !recognition?.photos?.some((photo) => photo.photoId === photoId))
    return record;
  return { ...record, find: applyNewPhoto(find, photoId, nowMs) };
}

/** The last photo cannot be removed. */
export function applyRemovedPhoto<T extends RecognitionRecord>(
  record: T,
  photoId: PhotoId,
  nowMs: number,
): T {
  const photos = listRecognitionPhotos(record).filter((photo) => photo.photoId !== photoId);
  if (record.find?.status !== 'pending' || !photos[0]) return record;
  const next = setPhotos(record, photos);
  return record.find.photoId === photoId ? applyKeptPhoto(next, photos[0].photoId, nowMs) : next;
}

/** True once the Find is not pending, or its photo has been replaced by one outside the list. */
export function hasObsoletePhotos({ find, recognition }: RecognitionRecord): boolean {
  if (!find || !recognition?.photos) return false;
  return find.status !== 'pending' || recognition.photos.every(({ photoId }) => photoId !== find.photoId);
}

export function omitRecognitionPhotos({ photos: _photos, ...recognition }: Recognition): Recognition {
  return recognition;
}

/** A pending Find is then recognized again, from its new photo. */
export function dropObsoletePhotos<T extends RecognitionRecord>(record: T): T {
  const { find, recognition } = record;
  if (!recognition || !hasObsoletePhotos(record)) return record;
  return {
    ...record,
    recognition: find?.status === 'pending' ? INITIAL_RECOGNITION : omitRecognitionPhotos(recognition),
  };
}
