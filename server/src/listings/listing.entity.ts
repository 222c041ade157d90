import { Column, Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';
import { ListingAccessRequest } from './listing-access-request.entity.js';

export const LISTING_LANGUAGES = [
  'english',
  'spanish',
  'haitian_creole',
  'portuguese',
  'french',
  'tagalog',
  'russian',
  'sign_language',
] as const;
export const PAYMENT_TYPES = [
  'private_pay',
  'medicaid',
  'long_term_care_insurance',
  'veterans_benefits',
  'state_supplement',
] as const;

/** What a facility says about itself, beside the state's record. */
@Entity('listings')
export class Listing {
  @PrimaryColumn('uuid')
  facilityId!: string;

  @ManyToOne(() => Facility, { nullable: false })
  facility!: Relation<Facility>;

  /** The access of the user who last saved the listing. Purging that user cascades to the listing. */
  @Index()
  @Column('uuid')
  accessRequestId!: string;

  @ManyToOne(() => ListingAccessRequest, { onDelete: 'CASCADE', nullable: false })
  accessRequest!: Relation<ListingAccessRequest>;

  @Column('text')
  description!: string;

  /** Ten digits. */
  @Column('text', { nullable: true })
  phone!: string | null;

  @Column('text', { nullable: true })
  website!: string | null;

  @Column('text', { array: true })
  languages!: (typeof LISTING_LANGUAGES)[number][];

  @Column('text', { array: true })
  paymentTypes!: (typeof PAYMENT_TYPES)[number][];

  @TimestampColumn()
  updatedAt!: Date;
}
