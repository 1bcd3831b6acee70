import { customAlphabet } from 'nanoid';

const generateId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);

/** Returns 119 cryptographically random bits, so an id can also serve as a link token. */
export function createId(): string {
  return generateId();
}
