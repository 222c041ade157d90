import { z } from 'zod';
import { contentIdSchema, idSchema } from '../common/schemas.js';
import { REPORT_REASONS, REPORT_TARGET_TYPES } from '../reports/report.entity.js';

export const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES).meta({ id: 'ReportTargetType' });
export const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });

export const submitReportRequestSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: contentIdSchema.describe('A lower-case UUID, or the content id of a question.'),
    reason: reportReasonSchema,
  })
  .refine(({ targetType, targetId }) => targetType === 'question' || idSchema.safeParse(targetId).success, {
    path: ['targetId'],
  })
  .meta({ id: 'SubmitReportRequest' });

export type SubmitReportRequest = z.infer<typeof submitReportRequestSchema>;
