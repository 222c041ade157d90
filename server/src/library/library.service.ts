import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { insertMissing } from '../database/insert-missing.js';
import { Membership } from '../members/membership.entity.js';
import { SourcesService } from '../sources/sources.service.js';
import type { User } from '../users/user.entity.js';
import { LawWatchRead } from './law-watch-read.entity.js';
import type { AccessTier } from './library-item.entity.js';
import { createLibraryItemsQuery, loadLibraryItem } from './library-items.js';
import type { Library, LibraryQuery, LibraryVersion } from './library.schemas.js';
import { listReadableTiers } from './readable-tiers.js';

// PostgreSQL changes a row's xmin with every write, so the version needs no read of the text itself.
const VERSION_SQL = `
  SELECT md5(concat_ws('/', $1::text,
    (SELECT string_agg(id || ':' || xmin, ',' ORDER BY id) FROM library_items),
    (SELECT string_agg(citation || ':' || xmin, ',' ORDER BY citation) FROM legal_sections)
  )) AS version`;

@Injectable()
export class LibraryService {
  constructor(
    private readonly manager: EntityManager,
    private readonly sourcesService: SourcesService,
  ) {}

  async getLibraryVersion(user: User, query: LibraryQuery): Promise<LibraryVersion> {
    return this.computeVersion(await this.findReadableTiers(user, query));
  }

  async downloadLibrary(user: User, query: LibraryQuery): Promise<Library> {
    const tiers = await this.findReadableTiers(user, query);
    // Read first: an import during this request then leaves an old version, which causes another download.
    const { version } = await this.computeVersion(tiers);
    const items = await createLibraryItemsQuery(this.manager).getMany();
    const citationsByIndex = await this.sourcesService.resolveCitations(items);
    return {
      version,
      items: items.map(({ body, ...item }, index) => ({
        ...item,
        content: tiers.includes(item.tier) ? { body, citations: citationsByIndex[index] ?? [] } : null,
      })),
    };
  }

  async markLawWatchRead(userId: string, itemId: string): Promise<void> {
    await loadLibraryItem(this.manager, 'lawwatch', itemId);
    await insertMissing(this.manager, LawWatchRead, { userId, itemId });
  }

  private async findReadableTiers(user: User, { workspaceId }: LibraryQuery): Promise<AccessTier[]> {
    const membership = workspaceId
      ? await this.manager.findOneBy(Membership, { workspaceId, userId: user.id, status: 'active' })
      : null;
    return listReadableTiers(user, membership?.role ?? null);
  }

  private async computeVersion(tiers: AccessTier[]): Promise<LibraryVersion> {
    const [row] = await this.manager.query<[LibraryVersion]>(VERSION_SQL, [tiers.join()]);
    return row;
  }
}
