import type { EntityManager } from 'typeorm';
import type { DirectoryVersion } from './directory.schemas.js';

/**
 * `version` changes with each write to a facility, and not with the date: the app derives a passed date itself.
 * `listAsOf` is the date of the newest imported state list or, before any import, that of the newest other row.
 */
export async function readDirectoryVersion(manager: EntityManager): Promise<DirectoryVersion> {
  const [directoryVersion] = await manager.query<[DirectoryVersion]>(
    `SELECT array_to_string(ARRAY(SELECT id FROM directory_revisions ORDER BY id), ',') AS version,
      (SELECT to_char(list_as_of, 'YYYY-MM-DD') FROM facilities
       ORDER BY is_imported DESC, list_as_of DESC LIMIT 1) AS "listAsOf"`,
  );
  return directoryVersion;
}
