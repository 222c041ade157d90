import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Formats a number below 1,000,000 as six digits. */
export function formatCode(value: number): string {
  return String(value).padStart(6, '0');
}

/** A code has only a million values, so its hash is a slow, salted one. */
export function hashCode(code: string, salt: string): Promise<Buffer> {
  return deriveKey(code, salt, 32);
}
