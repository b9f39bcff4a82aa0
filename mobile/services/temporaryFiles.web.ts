export function deleteTemporaryFile(uri: string): void {
  if (uri.startsWith('blob:')) URL.revokeObjectURL(uri);
}

// A photo's `blob:` URL does not outlive its page, so only exports need deleting.
export { deleteAllExports as deleteAllTemporaryFiles } from './browserExports';
