import type { EntityManager, EntityTarget, ObjectLiteral } from 'typeorm';

// PostgreSQL takes at most 65,535 parameters in one statement.
const BATCH_SIZE = 1000;

/** Inserts `rows`, or updates those whose `uniqueKey` exists. It defaults to the primary key. */
export async function upsertInBatches<Entity extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  rows: Partial<Entity>[],
  uniqueKey?: (keyof Entity & string)[],
): Promise<void> {
  const repository = manager.getRepository<ObjectLiteral>(entity);
  const primaryKey = repository.metadata.primaryColumns.map(({ propertyName }) => propertyName);
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    await repository.upsert(rows.slice(startIndex, startIndex + BATCH_SIZE), uniqueKey ?? primaryKey);
  }
}
