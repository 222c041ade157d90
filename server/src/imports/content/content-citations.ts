import type { EntityManager } from 'typeorm';
import { DraftTemplate } from '../../assistant/draft-template.entity.js';
import { LibraryItem } from '../../library/library-item.entity.js';
import { Question } from '../../study/question.entity.js';
import { Recording } from '../../study/recording.entity.js';
import { TrainingModule } from '../../training/training-module.entity.js';

const CONTENT_ENTITIES = [LibraryItem, Question, Recording, TrainingModule, DraftTemplate];

export interface ContentCitation {
  /** The entity's name, such as `Question`. */
  kind: string;
  id: string;
  citation: string;
}

/** Returns every citation of the imported content that is not retired. */
export async function listContentCitations(manager: EntityManager): Promise<ContentCitation[]> {
  const contentCitations: ContentCitation[] = [];
  for (const entity of CONTENT_ENTITIES) {
    const rows = await manager
      .createQueryBuilder(entity, 'item')
      .select(['item.id AS id', 'unnest(item.citations) AS citation'])
      .where('item.isImported AND item.retiredAt IS NULL')
      .orderBy('item.id')
      .getRawMany<Omit<ContentCitation, 'kind'>>();
    contentCitations.push(...rows.map((row) => ({ kind: entity.name, ...row })));
  }
  return contentCitations;
}
