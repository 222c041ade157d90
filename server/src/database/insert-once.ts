import type { EntityManager, EntityTarget, FindOptionsWhere, QueryDeepPartialEntity } from 'typeorm';
import { ConflictError } from '../common/api-error.js';
import { insertMissing } from './insert-missing.js';

/**
 * Inserts a row with a client-generated id, so that a retry is safe. A replay returns the stored row only when it
 * matches `creatorCondition`, such as `{ authorId: user.id }`.
 */
export async function insertOnce<Row extends { id: string }>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  values: QueryDeepPartialEntity<Row> & { id: string },
  creatorCondition: FindOptionsWhere<Row>,
): Promise<{ row: Row; isCreated: boolean }> {
  const insertedCount = await insertMissing(manager, entity, values);
  const row = await manager.findOneBy(entity, { ...creatorCondition, id: values.id });
  if (!row) throw new ConflictError('id_conflict', `id ${values.id} conflicts with an existing row`);
  return { row, isCreated: insertedCount > 0 };
}
