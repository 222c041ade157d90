import { Column } from 'typeorm';

/** Millisecond precision matches JavaScript's Date, so a keyset cursor compares equal to the stored value. */
export function TimestampColumn({ nullable = false } = {}): PropertyDecorator {
  return Column({ type: 'timestamptz', precision: 3, nullable });
}
