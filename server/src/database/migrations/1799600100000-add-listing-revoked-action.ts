import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddListingRevokedAction1799600100000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      "ALTER TYPE decisions_action_enum ADD VALUE IF NOT EXISTS 'listing_revoked' AFTER 'listing_rejected'",
    );
  }

  /** PostgreSQL cannot drop an enum value, so only its rows are deleted. */
  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DELETE FROM decisions WHERE action = 'listing_revoked'");
  }
}
