import { createHash } from 'node:crypto';
import { Column, Entity, PrimaryColumn } from 'typeorm';

const PURCHASE_STATUSES = ['paid', 'cancelled', 'refunded'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

/** An exam-prep order. An e-mail address has access while one of its orders is paid. */
@Entity('purchases')
export class Purchase {
  @PrimaryColumn('text')
  emailHash!: string;

  /** The shop's order number; empty for a file without order numbers. */
  @PrimaryColumn('text', { default: '' })
  orderId!: string;

  @Column('enum', { enum: PURCHASE_STATUSES, default: 'paid' })
  status!: PurchaseStatus;
}

/** Returns the hexadecimal SHA-256 of an address that emailSchema has normalized. */
export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}
