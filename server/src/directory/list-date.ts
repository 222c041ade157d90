import type { EntityManager } from 'typeorm';

/** Returns the date of the newest imported state list or, before any import, that of the newest other row. */
export async function findListDate(manager: EntityManager): Promise<string | null> {
  const [row] = await manager.query<{ date: string }[]>(
    `SELECT to_char(list_as_of, 'YYYY-MM-DD') AS date FROM facilities ORDER BY is_imported DESC, list_as_of DESC LIMIT 1`,
  );
  return row?.date ?? null;
}
