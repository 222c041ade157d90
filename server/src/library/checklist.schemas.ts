import { z } from 'zod';
import { queuedEditSchema } from '../common/queued-edit.js';
import { calendarDateSchema, createListSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';
import { CHECKLIST_FIELDS } from './checklist-edit.entity.js';

const checklistChangeSchema = z
  .discriminatedUnion('field', [
    z.object({ field: z.literal('done'), value: z.boolean() }),
    z.object({ field: z.literal('not_applicable'), value: z.boolean() }),
    z.object({ field: z.literal('due_date'), value: calendarDateSchema.nullable() }),
  ])
  .meta({ id: 'ChecklistChange' });

export const checklistEditRequestSchema = queuedEditSchema
  .extend({
    change: checklistChangeSchema,
    previousEditId: idSchema
      .optional()
      .describe("The phone's last edit of this field, if unsent when this one was made."),
  })
  .meta({ id: 'ChecklistEditRequest' });

const editorSchema = publicUserSchema.nullable().describe('Null for a deleted account.');

export const checklistProgressSchema = z
  .object({
    itemId: z.string(),
    isTicked: z.boolean().describe('The tick of a recurring item lapses on dueOn.'),
    isNotApplicable: z.boolean(),
    dueOn: calendarDateSchema.nullable(),
    editor: editorSchema,
    editedAt: timestampSchema.nullable().describe('When editor set "Does not apply", or else last ticked or unticked.'),
  })
  .meta({ id: 'ChecklistProgress' });

export const checklistProgressListSchema = createListSchema(checklistProgressSchema).meta({
  id: 'ChecklistProgressList',
});

const checklistEventSchema = z
  .object({
    id: idSchema,
    field: z.enum(CHECKLIST_FIELDS),
    isSet: z.boolean(),
    dueOn: calendarDateSchema.nullable(),
    editor: editorSchema,
    editedAt: timestampSchema,
  })
  .meta({ id: 'ChecklistEvent' });

export const checklistHistorySchema = createListSchema(checklistEventSchema).meta({ id: 'ChecklistHistory' });

export type ChecklistEditRequest = z.infer<typeof checklistEditRequestSchema>;
export type ChecklistProgress = z.infer<typeof checklistProgressSchema>;
export type ChecklistProgressList = z.infer<typeof checklistProgressListSchema>;
export type ChecklistEvent = z.infer<typeof checklistEventSchema>;
export type ChecklistHistory = z.infer<typeof checklistHistorySchema>;
