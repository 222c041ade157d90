import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { addToDate } from '../../src/common/calendar-date.js';
import { Assignment } from '../../src/training/assignment.entity.js';
import { completeFinishedAssignments } from '../../src/training/complete-assignments.js';
import { LessonCompletion } from '../../src/training/lesson-completion.entity.js';
import { TrainingModule } from '../../src/training/training-module.entity.js';
import type { SeedContext } from './seed-context.js';

const ASSIGNMENTS = [
  { account: 'staff', moduleId: 'infection-control', dueInDays: 12, completedCount: Infinity },
  { account: 'secondStaff', moduleId: 'infection-control', dueInDays: 12, completedCount: 2 },
  { account: 'staff', moduleId: 'dementia-care', dueInDays: 6, completedCount: 1 },
  { account: 'secondStaff', moduleId: 'elopement-response', dueInDays: -4, completedCount: 1 },
  { account: 'staff', moduleId: 'elopement-response', dueInDays: -4, completedCount: Infinity },
  { account: 'staff', moduleId: 'resident-rights', dueInDays: -30, completedCount: Infinity },
  { account: 'secondStaff', moduleId: 'resident-rights', dueInDays: -30, completedCount: Infinity },
  { account: 'manager', moduleId: 'resident-rights', dueInDays: -30, completedCount: Infinity },
] as const;

export async function seedTraining({ manager, now, today, users, workspaces }: SeedContext): Promise<void> {
  for (const { account, moduleId, dueInDays, completedCount } of ASSIGNMENTS) {
    const ageDays = 21 - dueInDays;
    const assignment = await manager.save(Assignment, {
      requestId: randomUUID(),
      workspaceId: workspaces.casaMirasol.workspace.id,
      moduleId,
      userId: users[account].id,
      dueDate: addToDate(today, { days: dueInDays }),
      assignedAt: subDays(now, ageDays),
    });
    const { lessons } = await manager.findOneByOrFail(TrainingModule, { id: moduleId });
    const completions = lessons.slice(0, completedCount).map((lesson, index) => ({
      assignmentId: assignment.id,
      lessonId: lesson.id,
      lessonTitle: lesson.title,
      completedAt: subDays(now, ageDays - index - 2),
    }));
    await manager.insert(LessonCompletion, completions);
  }
  await completeFinishedAssignments(manager);
}
