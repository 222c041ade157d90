import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { User } from '../users/user.entity.js';
import { mapProfile } from '../users/users.schemas.js';
import type { AccountExport } from './account.schemas.js';
import { EXPORT_QUERIES } from './export-queries.js';

@Injectable()
export class ExportService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  async exportAccount(user: User): Promise<AccountExport> {
    const records: AccountExport['records'] = {};
    for (const [name, findRows] of Object.entries(EXPORT_QUERIES))
      records[name] = await findRows(this.manager, user.id);
    return { exportedAt: this.clock.getNow().toISOString(), profile: mapProfile(user), records };
  }
}
