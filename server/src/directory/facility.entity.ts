import { Column, Entity, Index, PrimaryGeneratedColumn, VirtualColumn } from 'typeorm';

export const LICENSE_STATUSES = ['active', 'expired', 'revoked', 'unknown'] as const;
export const SPECIALTIES = ['ecc', 'lns', 'lmh', 'memory_care'] as const;
export const MAX_BED_COUNT = 9999;
export type LicenseStatus = (typeof LICENSE_STATUSES)[number];
export type Specialty = (typeof SPECIALTIES)[number];

/** SQL for a facility's expiry date: while the license is active, the later of the listed and the verified date. */
export function buildLicenseExpiresSql(alias: string): string {
  return `CASE WHEN ${alias}.license_status = 'active'
    THEN GREATEST(${alias}.listed_license_expires, ${alias}.verified_license_expires)
    ELSE ${alias}.listed_license_expires END`;
}

/** Imports write the `listed` columns and moderators the `verified` ones. */
@Entity('facilities')
@Index(['isImported', 'listAsOf'])
export class Facility {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  ahcaFileNumber!: string;

  @Column('text')
  name!: string;

  @Column('text')
  street!: string;

  @Column('text')
  city!: string;

  @Column('text')
  county!: string;

  @Column('text')
  zip!: string;

  /** Ten digits. */
  @Column('text', { nullable: true })
  phone!: string | null;

  @Column('int')
  beds!: number;

  @Column('text')
  licenseNumber!: string;

  /** AHCA's own status text, such as `IN REVIEW`. */
  @Column('text')
  ahcaStatus!: string;

  @Column('enum', { enum: LICENSE_STATUSES })
  licenseStatus!: LicenseStatus;

  @Column('date', { nullable: true })
  listedLicenseExpires!: string | null;

  @Column('date', { nullable: true })
  verifiedLicenseExpires!: string | null;

  @VirtualColumn('date', { query: buildLicenseExpiresSql })
  licenseExpires!: string | null;

  /** Null means not recorded; an empty array means none. */
  @Column('text', { array: true, nullable: true })
  listedSpecialties!: Specialty[] | null;

  @Column('text', { array: true, nullable: true })
  verifiedSpecialties!: Specialty[] | null;

  /** False once a later state list no longer has the facility. */
  @Column('boolean', { default: true })
  isListed!: boolean;

  /** False for rows that no import created. An import leaves those alone. */
  @Column('boolean', { default: false })
  isImported!: boolean;

  /** The date of the last state list that had the facility. */
  @Column('date')
  listAsOf!: string;

  /** From buildSearchText. The C collation sorts it as JavaScript compares strings. */
  @Column({ type: 'text', default: '', collation: 'C' })
  searchText!: string;
}
