import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDirectoryRevisionTrigger1799500022000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // With SKIP LOCKED no writer waits for another here, so the trigger cannot cause a deadlock.
    await queryRunner.query(
      `CREATE FUNCTION replace_directory_revision() RETURNS trigger LANGUAGE plpgsql AS $$
       BEGIN
         DELETE FROM directory_revisions WHERE id IN (SELECT id FROM directory_revisions FOR UPDATE SKIP LOCKED);
         INSERT INTO directory_revisions DEFAULT VALUES;
         RETURN NULL;
       END $$`,
    );
    await queryRunner.query(
      `CREATE TRIGGER facilities_replace_directory_revision AFTER INSERT OR UPDATE OR DELETE ON facilities
       FOR EACH STATEMENT EXECUTE FUNCTION replace_directory_revision()`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP FUNCTION replace_directory_revision CASCADE');
  }
}
