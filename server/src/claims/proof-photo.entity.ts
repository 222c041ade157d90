import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn, type Relation } from 'typeorm';
import { Claim } from './claim.entity.js';

/** A table of its own, so that no query of claims loads an image. */
@Entity('proof_photos')
export class ProofPhoto {
  @PrimaryColumn('uuid')
  claimId!: string;

  @OneToOne(() => Claim, { onDelete: 'CASCADE', nullable: false })
  @JoinColumn()
  claim!: Relation<Claim>;

  @Column('bytea')
  jpeg!: Buffer;
}
