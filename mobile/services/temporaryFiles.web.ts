export function deleteTemporaryFile(uri: string): void {
  if (uri.startsWith('blob:')) URL.revokeObjectURL(uri);
}

/** A `blob:` URL does not outlive its page. */
export function deleteAllTemporaryFiles(): void {}
