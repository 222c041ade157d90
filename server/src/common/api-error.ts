import { z } from 'zod';
import { PROBLEM_CODES, type ProblemCode } from './problem-codes.js';

const problemCodeSchema = z.enum(PROBLEM_CODES).meta({ id: 'ProblemCode' });
const fieldErrorSchema = z.object({ field: z.string(), code: problemCodeSchema }).meta({ id: 'FieldError' });

export const problemSchema = z
  .object({
    status: z.int(),
    code: problemCodeSchema,
    title: z.string(),
    detail: z.string(),
    fieldErrors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });

export type FieldError = z.infer<typeof fieldErrorSchema>;
export type Problem = z.infer<typeof problemSchema>;

/** An expected failure, sent as application/problem+json. `detail` is for developers; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    detail: string,
    readonly fieldErrors?: FieldError[],
  ) {
    super(detail);
  }
}

export class ForbiddenError extends ApiError {
  constructor(detail: string) {
    super(403, 'forbidden', detail);
  }
}

export class NotFoundError extends ApiError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} ${id} does not exist`);
  }
}

/** A rule refuses an action that the user otherwise has access to. */
export class ConflictError extends ApiError {
  constructor(code: ProblemCode, detail: string) {
    super(409, code, detail);
  }
}

export class InvalidFieldError extends ApiError {
  constructor(field: string, code: ProblemCode, detail: string) {
    super(422, 'validation_failed', detail, [{ field, code }]);
  }
}
