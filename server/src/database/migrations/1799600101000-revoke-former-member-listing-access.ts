import type { MigrationInterface, QueryRunner } from 'typeorm';

/**
 * A membership has no end time, so this also revokes a request that was made after the membership ended. Archived
 * workspaces are left out: archiving revoked the requests that were open then.
 */
export class RevokeFormerMemberListingAccess1799600101000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `UPDATE listing_access_requests SET status = 'revoked'
       WHERE status IN ('pending', 'approved') AND (facility_id, user_id) IN (
         SELECT workspace.facility_id, membership.user_id
         FROM memberships membership JOIN workspaces workspace ON workspace.id = membership.workspace_id
         WHERE workspace.archived_at IS NULL
         GROUP BY workspace.facility_id, membership.user_id
         HAVING bool_and(membership.status = 'revoked')
       )`,
    );
    await queryRunner.query(
      `UPDATE listings SET access_request_id = owner_request.id
       FROM listing_access_requests owner_request
       JOIN workspaces workspace ON workspace.facility_id = owner_request.facility_id
       JOIN memberships membership ON membership.workspace_id = workspace.id AND membership.user_id = owner_request.user_id
       WHERE owner_request.facility_id = listings.facility_id AND owner_request.status = 'approved'
         AND membership.role = 'owner' AND membership.status = 'active'
         AND listings.access_request_id IN (
           SELECT request.id FROM listing_access_requests request JOIN users author ON author.id = request.user_id
           WHERE request.status = 'revoked' AND author.suspended_at IS NULL AND author.deletion_requested_at IS NULL
         )`,
    );
    await queryRunner.query(
      "DELETE FROM listings WHERE access_request_id IN (SELECT id FROM listing_access_requests WHERE status = 'revoked')",
    );
  }

  /** The earlier schema accepts the revoked rows, and their earlier statuses are not recorded. */
  down(): Promise<void> {
    return Promise.resolve();
  }
}
