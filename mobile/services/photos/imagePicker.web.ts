import type { ImagePicker, PickedImage } from './picker';
import { readTagSets } from './readTags';

/** Bounds the read of a file that is no photo, such as a video. */
const MAX_TAG_SEARCH_BYTES = 64 * 1024 * 1024;

// expo-image-picker rejects the whole selection if one file has no MIME type, as HEIC has none on Windows.
function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', multiple, hidden: true });
  // Safari can drop the events of a detached input.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    for (const eventType of ['change', 'cancel'])
      input.addEventListener(eventType, () => resolve(Array.from(input.files ?? [])));
    input.click();
  }).finally(() => input.remove());
}

export const imagePicker: ImagePicker = {
  async pickImages(allowsMultipleSelection) {
    const images: PickedImage[] = [];
    for (const file of await chooseFiles(allowsMultipleSelection)) {
      const tagSets = await readTagSets(() => file.slice(0, MAX_TAG_SEARCH_BYTES).arrayBuffer());
      images.push({ uri: URL.createObjectURL(file), tagSets });
    }
    return images;
  },
  recoverImages: () => Promise.resolve([]),
};
