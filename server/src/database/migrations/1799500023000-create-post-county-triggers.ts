import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Keeps `county` of each room post and network post equal to that of its facility. */
export class CreatePostCountyTriggers1799500023000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // A statement that copies a facility with its posts may insert a post first, which then keeps its given county.
    await queryRunner.query(
      `CREATE FUNCTION set_room_post_county() RETURNS trigger LANGUAGE plpgsql AS $$
       BEGIN
         NEW.county := COALESCE((SELECT county FROM facilities WHERE id = NEW.facility_id), NEW.county);
         RETURN NEW;
       END $$`,
    );
    await queryRunner.query(
      `CREATE TRIGGER room_posts_set_county BEFORE INSERT OR UPDATE OF facility_id ON room_posts
       FOR EACH ROW EXECUTE FUNCTION set_room_post_county()`,
    );
    await queryRunner.query(
      `CREATE FUNCTION set_network_post_county() RETURNS trigger LANGUAGE plpgsql AS $$
       BEGIN
         NEW.county := COALESCE(
           (SELECT county FROM facilities WHERE id = (SELECT facility_id FROM workspaces WHERE id = NEW.workspace_id)),
           NEW.county
         );
         RETURN NEW;
       END $$`,
    );
    await queryRunner.query(
      `CREATE TRIGGER network_posts_set_county BEFORE INSERT OR UPDATE OF workspace_id ON network_posts
       FOR EACH ROW EXECUTE FUNCTION set_network_post_county()`,
    );
    // The lock orders a county change and concurrent new posts, so that the later one sees the earlier. Such a change
    // is rare, whereas a lock on the facility would make every new post wait for a running import.
    await queryRunner.query(
      `CREATE FUNCTION update_post_counties() RETURNS trigger LANGUAGE plpgsql AS $$
       BEGIN
         LOCK TABLE room_posts, network_posts IN SHARE ROW EXCLUSIVE MODE;
         UPDATE room_posts SET county = NEW.county WHERE facility_id = NEW.id;
         UPDATE network_posts SET county = NEW.county
         WHERE workspace_id IN (SELECT id FROM workspaces WHERE facility_id = NEW.id);
         RETURN NULL;
       END $$`,
    );
    await queryRunner.query(
      `CREATE TRIGGER facilities_update_post_counties AFTER UPDATE OF county ON facilities
       FOR EACH ROW WHEN (OLD.county <> NEW.county) EXECUTE FUNCTION update_post_counties()`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP FUNCTION set_room_post_county, set_network_post_county, update_post_counties CASCADE',
    );
  }
}
