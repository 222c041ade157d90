import { createHash } from 'node:crypto';
import { Entity, PrimaryColumn } from 'typeorm';

/** An e-mail address that holds an exam-prep purchase. */
@Entity('purchases')
export class Purchase {
  @PrimaryColumn('text')
  emailHash!: string;
}

/** Returns the hexadecimal SHA-256 of an address that emailSchema has normalized. */
export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}
