import { STATUS_CODES } from 'node:http';
import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { isConnectionError } from '../database/connection-error.js';
import { ApiError, type Problem } from './api-error.js';
import { describeError } from './describe-error.js';
import type { ProblemCode } from './problem-codes.js';

const CODES_BY_STATUS: Partial<Record<number, ProblemCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** Nest throws HttpException; Express and its body parser throw errors with a `status` property. */
function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error && typeof error.status === 'number' ? error.status : 500;
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  private readonly logger = new Logger(ProblemFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, code, message, fieldErrors } = this.convertToApiError(error);
    const problem: Problem = { status, code, title: STATUS_CODES[status] ?? 'Error', detail: message, fieldErrors };
    host.switchToHttp().getResponse<Response>().status(status).type('application/problem+json').json(problem);
  }

  private convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    const status = getHttpStatus(error);
    if (status < 500) {
      return new ApiError(status, CODES_BY_STATUS[status] ?? 'malformed_request', STATUS_CODES[status] ?? 'Error');
    }
    if (isConnectionError(error)) {
      this.logger.warn({ event: 'database_unreachable', ...describeError(error) });
      return new ApiError(503, 'service_unavailable', 'The database is unreachable');
    }
    this.logger.error({ event: 'request_failed', ...describeError(error) });
    return new ApiError(500, 'internal_error', 'The request failed unexpectedly');
  }
}
