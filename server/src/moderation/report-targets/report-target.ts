import type { EntityManager } from 'typeorm';
import type { User } from '../../users/user.entity.js';

interface ReportedContent {
  /** Null for content that no user wrote. */
  authorId: string | null;
  text: string;
}

/** How reports read and hide one type of content. */
export interface ReportTarget {
  /** Returns null unless `reporter` may see the target, so that nobody can pull private content into the queue. */
  readContent(manager: EntityManager, targetId: string, reporter: User): Promise<ReportedContent | null>;
  /** Hides the target from everyone. Absent for a type that cannot be hidden. */
  hideContent?(manager: EntityManager, targetId: string): Promise<unknown>;
}
