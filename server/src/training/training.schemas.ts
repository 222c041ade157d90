import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { calendarDateSchema, contentIdSchema, createListSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { MAX_MEMBER_COUNT } from '../members/invites.service.js';
import { citationSchema } from '../sources/sources.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

const localizedTextSchema = z.object({ en: z.string(), es: z.string() }).meta({ id: 'LocalizedText' });

const lessonSchema = z
  .object({ id: z.string(), title: localizedTextSchema, body: localizedTextSchema })
  .meta({ id: 'Lesson' });

const trainingModuleSchema = z
  .object({
    id: z.string(),
    title: localizedTextSchema,
    summary: localizedTextSchema,
    lessons: z.array(lessonSchema),
    citations: z.array(citationSchema),
  })
  .meta({ id: 'TrainingModule' });

export const trainingModuleListSchema = createListSchema(trainingModuleSchema).meta({ id: 'TrainingModuleList' });

const lessonProgressSchema = z
  .object({ id: z.string(), title: localizedTextSchema, completedAt: timestampSchema.nullable() })
  .meta({ id: 'LessonProgress' });

export const assignmentSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    moduleId: z.string(),
    moduleTitle: localizedTextSchema,
    assignee: publicUserSchema.nullable().describe('Null for a deleted account.'),
    status: z.enum(['assigned', 'in_progress', 'complete']).meta({ id: 'AssignmentStatus' }),
    isOverdue: z.boolean(),
    dueDate: calendarDateSchema,
    assignedAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    lessons: z.array(lessonProgressSchema),
  })
  .meta({ id: 'Assignment' });

export const assignmentPageSchema = createPageSchema(assignmentSchema).meta({ id: 'AssignmentPage' });

const assignmentFilterSchema = z.enum(['complete', 'on_schedule', 'overdue']).meta({ id: 'AssignmentFilter' });

export const assignmentQuerySchema = pageQuerySchema.extend({ filter: assignmentFilterSchema.optional() });

export const assignmentCountsSchema = z
  .object({ completeCount: z.int(), onScheduleCount: z.int(), overdueCount: z.int() })
  .meta({ id: 'AssignmentCounts' });

export const assignModuleRequestSchema = z
  .object({
    id: idSchema,
    moduleId: contentIdSchema,
    userIds: z.array(idSchema).min(1).max(MAX_MEMBER_COUNT),
    dueDate: calendarDateSchema,
  })
  .meta({ id: 'AssignModuleRequest' });

export const assignModuleResultSchema = z
  .object({
    assignedCount: z.int(),
    skippedCount: z.int().describe('Members who already have an unfinished assignment of the module.'),
  })
  .meta({ id: 'AssignModuleResult' });

export const dueDateUpdateSchema = z.object({ dueDate: calendarDateSchema }).meta({ id: 'AssignmentDueDateUpdate' });

export const ownTrainingSchema = z
  .object({ assignments: z.array(assignmentSchema), modules: z.array(trainingModuleSchema) })
  .meta({ id: 'OwnTraining' });

export type TrainingModuleResponse = z.infer<typeof trainingModuleSchema>;
export type TrainingModuleList = z.infer<typeof trainingModuleListSchema>;
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
export type AssignmentResponse = z.infer<typeof assignmentSchema>;
export type AssignmentPage = z.infer<typeof assignmentPageSchema>;
export type AssignmentFilter = z.infer<typeof assignmentFilterSchema>;
export type AssignmentQuery = z.infer<typeof assignmentQuerySchema>;
export type AssignmentCounts = z.infer<typeof assignmentCountsSchema>;
export type AssignModuleRequest = z.infer<typeof assignModuleRequestSchema>;
export type AssignModuleResult = z.infer<typeof assignModuleResultSchema>;
export type DueDateUpdate = z.infer<typeof dueDateUpdateSchema>;
export type OwnTraining = z.infer<typeof ownTrainingSchema>;
