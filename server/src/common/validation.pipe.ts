import { StandardSchemaValidationPipe, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import type { z } from 'zod';
import { ApiError, InvalidFieldError, type FieldError } from './api-error.js';
import type { ProblemCode } from './problem-codes.js';
import { findUnstorablePath } from './storable-text.js';

const MAX_FIELD_ERROR_COUNT = 20;
const CODES_BY_ISSUE: Partial<Record<z.core.$ZodIssue['code'], ProblemCode>> = {
  too_small: 'too_small',
  too_big: 'too_large',
};

function convertToFieldError(issue: z.core.$ZodIssue): FieldError {
  return { field: issue.path.join('.'), code: CODES_BY_ISSUE[issue.code] ?? 'invalid' };
}

function createValidationError(issues: readonly z.core.$ZodIssue[]): ApiError {
  const reportedIssues = issues.slice(0, MAX_FIELD_ERROR_COUNT);
  const detail = reportedIssues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  return new ApiError(422, 'validation_failed', detail, reportedIssues.map(convertToFieldError));
}

/** Parses every body, query and path parameter with its zod schema. */
export class ValidationPipe implements PipeTransform {
  private readonly schemaPipe = new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => createValidationError(issues as readonly z.core.$ZodIssue[]),
  });

  async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (metadata.type === 'custom') return value;
    const parsedValue: unknown = await this.schemaPipe.transform(value, metadata);
    const field = findUnstorablePath(parsedValue, metadata.data ? [metadata.data] : [])?.join('.');
    if (field !== undefined) {
      throw new InvalidFieldError(field, 'invalid', `${field} contains a NUL character or an unpaired surrogate`);
    }
    return parsedValue;
  }
}
