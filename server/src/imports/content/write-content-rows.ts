import { isDeepStrictEqual } from 'node:util';
import { In, type EntityManager, type EntityTarget } from 'typeorm';
import type { ContentEntity } from '../../database/content-entity.js';
import { upsertInBatches } from '../../database/upsert-in-batches.js';
import type { ImportSummary } from '../import-summary.js';
import type { ContentValues } from './read-content-directory.js';

export function hasValues(row: ContentEntity, values: object): boolean {
  return Object.entries(values).every(([key, value]) => isDeepStrictEqual(Reflect.get(row, key), value));
}

/** Makes the imported rows of `entity` equal `items`, retiring the others at `now`. */
export async function writeContentRows(
  manager: EntityManager,
  entity: EntityTarget<ContentEntity>,
  items: ContentValues<ContentEntity>[],
  now: Date,
): Promise<ImportSummary> {
  const { name: kind, columns } = manager.getRepository(entity).metadata;
  // Naming the columns includes those declared with `select: false`, such as a recording's audio.
  const storedRows = await manager
    .createQueryBuilder(entity, 'item')
    .select(columns.map(({ propertyName }) => `item.${propertyName}`))
    .getMany();
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));

  const rejectedItems = items.filter(({ id }) => storedRowsById.get(id)?.isImported === false);
  const rows = items
    .filter(({ id }) => storedRowsById.get(id)?.isImported !== false)
    .map((item) => ({ ...item, isImported: true, retiredAt: null }));
  const createdRows = rows.filter(({ id }) => !storedRowsById.has(id));
  const updatedRows = rows.filter((row) => {
    const storedRow = storedRowsById.get(row.id);
    return storedRow && !hasValues(storedRow, row);
  });
  const itemIds = new Set(items.map(({ id }) => id));
  const retiredRows = storedRows.filter(
    ({ id, isImported, retiredAt }) => isImported && !retiredAt && !itemIds.has(id),
  );

  await upsertInBatches(manager, entity, [...createdRows, ...updatedRows]);
  await manager.update(entity, { id: In(retiredRows.map(({ id }) => id)) }, { retiredAt: now });
  return {
    createdCount: createdRows.length,
    updatedCount: updatedRows.length,
    unchangedCount: rows.length - createdRows.length - updatedRows.length,
    removedCount: retiredRows.length,
    rejectedCount: rejectedItems.length,
    problems: rejectedItems.map(({ id }) => ({
      location: `${kind} ${id}`,
      message: 'the id belongs to a row that no import created',
    })),
  };
}
