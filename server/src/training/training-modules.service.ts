import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, type FindOptionsWhere } from 'typeorm';
import { SourcesService } from '../sources/sources.service.js';
import { TrainingModule } from './training-module.entity.js';
import type { TrainingModuleList, TrainingModuleResponse } from './training.schemas.js';

export const ASSIGNABLE_MODULE: FindOptionsWhere<TrainingModule> = { status: 'published', retiredAt: IsNull() };

@Injectable()
export class TrainingModulesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly sourcesService: SourcesService,
  ) {}

  async listAssignableModules(): Promise<TrainingModuleList> {
    return { items: await this.findModules(ASSIGNABLE_MODULE) };
  }

  async findModules(where: FindOptionsWhere<TrainingModule>): Promise<TrainingModuleResponse[]> {
    const modules = await this.manager.find(TrainingModule, { where, order: { position: 'ASC', id: 'ASC' } });
    const citations = await this.sourcesService.resolveCitations(modules);
    return modules.map(({ id, title, summary, lessons }, index) => ({
      id,
      title,
      summary,
      lessons,
      citations: citations[index] ?? [],
    }));
  }
}
