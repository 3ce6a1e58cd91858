import { createHash } from 'node:crypto';

/** Returns the SHA-256 of the JSON form of `value`, in hexadecimal. The order of object keys is significant. */
export function computeHash(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}
