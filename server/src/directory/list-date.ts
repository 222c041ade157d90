import type { EntityManager } from 'typeorm';
import { Facility } from './facility.entity.js';

/** Returns the date of the newest imported state list or, before any import, that of the newest other row. */
export async function findListDate(manager: EntityManager): Promise<string | null> {
  const [facility] = await manager.find(Facility, {
    select: { listAsOf: true },
    order: { isImported: 'DESC', listAsOf: 'DESC' },
    take: 1,
  });
  return facility?.listAsOf ?? null;
}
