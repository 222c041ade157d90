import type { EntityManager } from 'typeorm';

/**
 * Sets `completedAt` on each unfinished assignment whose lessons are all done. Without `assignmentId` it checks every
 * assignment, for after a content import: removing a lesson can leave an assignment with nothing to do.
 */
export async function completeFinishedAssignments(manager: EntityManager, assignmentId?: string): Promise<void> {
  await manager.query(
    `UPDATE assignments assignment
     SET completed_at = (SELECT max(completed_at) FROM lesson_completions WHERE assignment_id = assignment.id)
     FROM training_modules module
     WHERE module.id = assignment.module_id
       AND assignment.completed_at IS NULL
       AND ($1::uuid IS NULL OR assignment.id = $1)
       AND NOT EXISTS (
         SELECT lesson ->> 'id' FROM jsonb_array_elements(module.lessons) lesson
         EXCEPT SELECT lesson_id FROM lesson_completions WHERE assignment_id = assignment.id)`,
    [assignmentId ?? null],
  );
}
