import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Drops the facility indexes that no query reads, and lets the review queue page and count from its indexes. */
export class UpdateSearchAndQueueIndexes1799600000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `DROP INDEX facilities_search_text_trigrams, "IDX_6b599256189e4425013c82bd7c", "IDX_c9226083e93edf2ecb4c12130f"`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_a0d358a8bf0a82807eaa177692" ON "reports" ("created_at", "id") WHERE status = 'open'`,
    );
    await queryRunner.query(`DROP INDEX "IDX_64ca08919855f1fe4959c63906", "IDX_6a8591904f52a60925930dfbb7"`);
    await queryRunner.query(
      `CREATE INDEX "IDX_4119e43b84911620eb105e8baa" ON "license_checks" ("created_at", "id", "user_id")
       WHERE status = 'pending'`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d7d6e567008020d983e82f825a" ON "listing_access_requests" ("created_at", "id", "user_id")
       WHERE status = 'pending'`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "IDX_4119e43b84911620eb105e8baa", "IDX_d7d6e567008020d983e82f825a"`);
    await queryRunner.query(
      `CREATE INDEX "IDX_64ca08919855f1fe4959c63906" ON "license_checks" ("created_at", "id") WHERE status = 'pending'`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_6a8591904f52a60925930dfbb7" ON "listing_access_requests" ("created_at", "id")
       WHERE status = 'pending'`,
    );
    await queryRunner.query(`DROP INDEX "IDX_a0d358a8bf0a82807eaa177692"`);
    await queryRunner.query(
      `CREATE INDEX "IDX_c9226083e93edf2ecb4c12130f" ON "facilities" ("search_text", "id") WHERE is_listed`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_6b599256189e4425013c82bd7c" ON "facilities" ("county", "is_listed", "beds")`,
    );
    await queryRunner.query(
      `CREATE INDEX facilities_search_text_trigrams ON facilities USING gin ((' ' || search_text || ' ') gin_trgm_ops)`,
    );
  }
}
