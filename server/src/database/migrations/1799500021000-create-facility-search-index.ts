import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFacilitySearchIndex1799500021000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE INDEX facilities_search_text_trigrams ON facilities
       USING gin ((' ' || search_text || ' ') gin_trgm_ops)`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX facilities_search_text_trigrams');
  }
}
