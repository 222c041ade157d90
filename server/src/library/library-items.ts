import { IsNull, type EntityManager } from 'typeorm';
import { NotFoundError } from '../common/api-error.js';
import { LibraryItem } from './library-item.entity.js';

/** The items that are not retired, in display order. */
export function createLibraryItemsQuery(manager: EntityManager) {
  return manager
    .createQueryBuilder(LibraryItem, 'item')
    .where({ retiredAt: IsNull() })
    .orderBy('item.section')
    .addOrderBy("(item.checklist_group ->> 'position')::int")
    .addOrderBy("item.checklist_group ->> 'id'")
    .addOrderBy('item.position')
    .addOrderBy('item.id');
}

export async function loadLibraryItem(
  manager: EntityManager,
  section: LibraryItem['section'],
  id: string,
): Promise<LibraryItem> {
  const item = await manager.findOneBy(LibraryItem, { id, section, retiredAt: IsNull() });
  if (!item) throw new NotFoundError(`Library item of section ${section}`, id);
  return item;
}
