import * as z from 'zod/mini';
import { defineDocument, DEVICE_KEY_PREFIX, updateDocument } from '../storage/document';
import type { StorageThunk } from '../storage/storageLock';

const recognitionSettingsSchema = z.object({
  /** No photo is sent to `POST /identify`. */
  isDeviceOnly: z.boolean(),
});
export type RecognitionSettings = z.infer<typeof recognitionSettingsSchema>;

/** Belongs to the device, whoever is signed in. Resetting it would start sending photos without notice. */
export const recognitionSettingsDocument = defineDocument<RecognitionSettings>({
  key: `${DEVICE_KEY_PREFIX}recognition`,
  schema: recognitionSettingsSchema,
  migrations: [],
  defaultValue: { isDeviceOnly: false },
  unreadableValue: { isDeviceOnly: true },
});

export function setDeviceOnlyRecognition(isDeviceOnly: boolean): StorageThunk<unknown> {
  return updateDocument(recognitionSettingsDocument, () => ({ isDeviceOnly }));
}
