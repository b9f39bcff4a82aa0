import { v4 } from 'uuid';

/** expo-crypto calls `crypto.randomUUID`, which a page served over plain HTTP lacks. */
export function createId(): string {
  return v4();
}
